import { settleLater } from '../runtime/native-module';

/** iOS suspends a background app that holds no background task almost at once. */
const IOS_SUSPENSION_DELAY_MS = 100;
const SYSTEM_SHEET_MS = 200;

/** `AppState`, and what each system does to a process in the background. */
export function createLifecycleDouble(device) {
  const { platform, loop } = device;
  /** Running Android headless tasks and iOS background tasks. */
  const backgroundTasks = new Set();
  let state = 'background';
  let changedAt = loop.now();

  function setState(nextState) {
    if (state === nextState) return;
    state = nextState;
    changedAt = loop.now();
    device.runtime?.emitDeviceEvent('appStateDidChange', { app_state: state });
  }

  return {
    backgroundTasks,
    setState,
    getState: () => state,
    enterBackground() {
      if (platform === 'ios') setState('inactive');
      setState('background');
    },
    isSuspended: () =>
      platform === 'ios' &&
      state === 'background' &&
      backgroundTasks.size === 0 &&
      loop.now() - changedAt >= IOS_SUSPENSION_DELAY_MS,
    /** `JavaTimerManager.kt` fires no timer while the activity is paused, except for a headless task. */
    areTimersPaused: () => state === 'background' && backgroundTasks.size === 0,

    /**
     * The result of a picker or share sheet, which arrives `resultDelayMs` after it closes. On
     * Android it is another activity, so the app is in the background meanwhile.
     */
    presentSystemSheet: (getResult, resultDelayMs = 0) =>
      settleLater((resolve, reject) => {
        function settle() {
          try {
            resolve(getResult());
          } catch (error) {
            reject(error);
          }
        }
        if (platform === 'android') setState('background');
        loop.schedule(() => {
          setState('active');
          loop.schedule(settle, resultDelayMs);
        }, SYSTEM_SHEET_MS);
      }),

    install(runtime) {
      backgroundTasks.clear();
      runtime.defineTurboModule('AppState', {
        constants: { initialAppState: state },
        functions: { getCurrentAppState: (onSuccess) => onSuccess({ app_state: state }) },
      });
      runtime.defineTurboModule('DeviceEventManager', {
        platform: 'android',
        functions: { invokeDefaultBackPressHandler: () => setState('background') },
      });
      runtime.defineTurboModule('HeadlessJsTaskSupport', {
        platform: 'android',
        functions: { notifyTaskFinished: (taskId) => void backgroundTasks.delete(taskId) },
      });
    },
  };
}
