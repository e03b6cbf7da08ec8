import { installFabric } from '../views/fabric';
import { installModuleRegistries } from './module-registries';
import { createHermesRealm } from './realm';
import { installTimers } from './timers';

const WARNING_LOG_LEVEL = 2;
const MAX_ERROR_LINES = 8;

/** One process of the app: its JavaScript realm, task queue, module registries and view tree. */
export function createRuntime(device) {
  const { loop, lifecycle, meter, platform } = device;
  const realm = createHermesRealm(loop);
  const exitListeners = [];
  let hasExited = false;

  function reportError(error) {
    const lines = String(error?.stack ?? error).split('\n');
    device.errors.add(lines.slice(0, MAX_ERROR_LINES).join('\n'));
  }

  /** Runs `callback` on a native thread of the process. */
  function postNative(callback, delayMs = 0, isBlocked?) {
    return loop.schedule(
      () => {
        if (!hasExited) callback();
      },
      delayMs,
      () => !hasExited && (lifecycle.isSuspended() || isBlocked?.()),
    );
  }

  /** Runs `callback` as a JavaScript task. Fabric mounts what it committed when the task ends. */
  function post(callback, delayMs = 0, isBlocked?) {
    function runTask() {
      try {
        callback();
      } catch (error) {
        reportError(error);
      }
      realm.drainMicrotasks();
      // Adds the time that the task took, when a benchmark measures it.
      loop.jumpTo(loop.now());
    }
    function runAndMount() {
      meter.measureTask(runTask);
      runtime.views.mount();
    }
    return postNative(runAndMount, delayMs, isBlocked);
  }

  const runtime = {
    platform,
    meter,
    realm,
    post,
    postNative,
    reportError,
    /** How long each asynchronous native call takes. Raise it to observe work in progress. */
    asyncCallDelayMs: 0,
    onExit: (listener) => void exitListeners.push(listener),
    exit() {
      hasExited = true;
      for (const listener of exitListeners) listener();
    },
  };
  Object.assign(realm.global, {
    window: realm.global.globalThis,
    RN$Bridgeless: true,
    nativeLoggingHook(message, level) {
      if (level >= WARNING_LOG_LEVEL) reportError(message);
      else if (!message.startsWith('Running "')) console.log(message);
    },
  });
  Object.assign(runtime, installModuleRegistries(runtime));
  Object.assign(runtime, installTimers(runtime, device));
  runtime.views = installFabric(runtime, device.display);
  return runtime;
}
