export const FRAME_MS = 16;

const IMMEDIATE_PRIORITY = 1;
const NORMAL_PRIORITY = 3;

/** `RuntimeSchedulerBinding.cpp`. Without it, React would schedule through microtasks. */
function createRuntimeScheduler(runtime, getUptime) {
  function scheduleCallback(priority, callback) {
    const task = {};
    function postStep(step) {
      task.cancel = runtime.post(() => {
        const continuation = step(priority === IMMEDIATE_PRIORITY);
        if (typeof continuation === 'function') postStep(continuation);
      });
    }
    postStep(callback);
    return task;
  }

  return {
    unstable_ImmediatePriority: IMMEDIATE_PRIORITY,
    unstable_UserBlockingPriority: 2,
    unstable_NormalPriority: NORMAL_PRIORITY,
    unstable_LowPriority: 4,
    unstable_IdlePriority: 5,
    unstable_scheduleCallback: scheduleCallback,
    unstable_cancelCallback: (task) => task.cancel(),
    unstable_getCurrentPriorityLevel: () => NORMAL_PRIORITY,
    unstable_shouldYield: () => false,
    unstable_requestPaint() {},
    unstable_now: getUptime,
  };
}

/** `TimerManager.cpp`, and React Native's microtask and idle callback modules. */
export function installTimers(runtime, { loop, lifecycle }) {
  const { realm } = runtime;
  const launchTime = loop.now();
  const cancellers = new Map();
  let lastTimerId = 0;

  const getUptime = () => loop.now() - launchTime;

  function startTimer(callback, delayMs, isRepeating = false) {
    const id = ++lastTimerId;
    const postTimer = () =>
      cancellers.set(id, runtime.post(fire, Math.max(0, delayMs || 0), lifecycle.areTimersPaused));
    function fire() {
      if (isRepeating) postTimer();
      else cancellers.delete(id);
      callback();
    }
    postTimer();
    return id;
  }

  function cancelTimer(id) {
    cancellers.get(id)?.();
    cancellers.delete(id);
  }

  Object.assign(realm.global, {
    setTimeout: (callback, delayMs, ...args) => startTimer(() => callback(...args), delayMs),
    setInterval: (callback, delayMs, ...args) => startTimer(() => callback(...args), delayMs, true),
    requestAnimationFrame: (callback) => startTimer(() => callback(getUptime()), FRAME_MS),
    clearTimeout: cancelTimer,
    clearInterval: cancelTimer,
    cancelAnimationFrame: cancelTimer,
    nativePerformanceNow: getUptime,
    nativeRuntimeScheduler: createRuntimeScheduler(runtime, getUptime),
  });

  // V8 queues a promise reaction in the realm of its handler, so both handlers are created there.
  const createMicrotaskQueue = realm.evaluate(
    `(onError) => (callback) =>
      void Promise.resolve().then(() => { callback(); }).catch((error) => onError(error))`,
  );
  runtime.defineTurboModule('NativeMicrotasksCxx', {
    jsiFunctions: { queueMicrotask: createMicrotaskQueue(runtime.reportError) },
  });
  runtime.defineTurboModule('NativeIdleCallbacksCxx', {
    jsiFunctions: {
      requestIdleCallback: (callback) =>
        startTimer(() => callback({ didTimeout: false, timeRemaining: () => 50 }), 1),
      cancelIdleCallback: cancelTimer,
    },
  });
  return { getUptime };
}
