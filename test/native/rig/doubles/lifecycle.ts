import { settleLater } from '../runtime/native-module';

/** iOS suspends a background app that holds no background task almost at once. */
const IOS_SUSPENSION_DELAY_MS = 100;
const IOS_BACKGROUND_TIME_MS = 30_000;
const SYSTEM_SHEET_MS = 200;

/**
 * `AppState`, expo-keep-awake, our background time module, and what each system does to a process
 * in the background.
 */
export function createLifecycleDouble(device) {
  const { platform, loop } = device;
  /** Running Android headless tasks and iOS background tasks. */
  const backgroundTasks = new Set();
  const keepAwakeTags = new Set();
  let lastTaskId = 0;
  let state = 'background';
  let changedAt = loop.now();

  function setState(nextState) {
    if (state === nextState) return;
    state = nextState;
    changedAt = loop.now();
    device.runtime?.emitDeviceEvent('appStateDidChange', { app_state: state });
  }

  function beginBackgroundTask() {
    backgroundTasks.add(++lastTaskId);
    return lastTaskId;
  }

  return {
    backgroundTasks,
    isScreenKeptOn: () => keepAwakeTags.size > 0,
    setState,
    getState: () => state,
    enterBackground() {
      if (platform === 'ios') setState('inactive');
      setState('background');
    },
    /** iOS resumes a suspended app to run its scheduled task. */
    renewBackgroundTime: () => void (changedAt = loop.now()),
    isSuspended() {
      const allowedMs = backgroundTasks.size > 0 ? IOS_BACKGROUND_TIME_MS : IOS_SUSPENSION_DELAY_MS;
      return platform === 'ios' && state === 'background' && loop.now() - changedAt >= allowedMs;
    },
    /** `JavaTimerManager.kt` fires no timer while the activity is paused, except for a headless task. */
    areTimersPaused: () => state === 'background' && backgroundTasks.size === 0,

    /**
     * The result of a picker or share sheet, which arrives `resultDelayMs` after it closes. On
     * Android it is another activity, so the app is in the background meanwhile. With
     * `usesResultRegistry`, the result is dropped if the app's activity was destroyed behind it
     * (`AppContextActivityResultRegistry.kt`).
     */
    presentSystemSheet: (getResult, { resultDelayMs = 0, usesResultRegistry = false } = {}) =>
      settleLater((resolve, reject) => {
        const { rootTag } = device;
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
          if (usesResultRegistry && device.rootTag !== rootTag) return;
          loop.schedule(settle, resultDelayMs);
        }, SYSTEM_SHEET_MS);
      }),

    install(runtime) {
      backgroundTasks.clear();
      keepAwakeTags.clear();
      runtime.defineExpoModule('ExpoKeepAwake', {
        asyncFunctions: {
          activate: (tag) => void keepAwakeTags.add(tag),
          deactivate: (tag) => void keepAwakeTags.delete(tag),
        },
      });
      runtime.defineExpoModule('BackgroundTime', {
        platform: 'ios',
        asyncFunctions: {
          beginTask: beginBackgroundTask,
          endTask: (taskId) => void backgroundTasks.delete(taskId),
        },
      });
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
