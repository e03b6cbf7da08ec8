/** For tests: it measures nothing, so their clock is independent of the machine's speed. */
export const DISABLED_METER = {
  measureTask: (run) => run(),
  exclude: (run) => run(),
  getTaskTime: () => 0,
};

export function getCpuTime() {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1000;
}

/** Measures the CPU milliseconds that a phone would spend on its JavaScript thread. */
export function createMeter() {
  let taskStartTime = null;

  const meter = {
    /** The duration of every finished task, in order. */
    taskTimes: [],
    /** How long the current task has run. */
    getTaskTime: () => (taskStartTime === null ? 0 : getCpuTime() - taskStartTime),
    measureTask(run) {
      taskStartTime = getCpuTime();
      run();
      meter.taskTimes.push(meter.getTaskTime());
      taskStartTime = null;
    },
    /** Leaves out work that a phone does in native code or on another thread. */
    exclude(run) {
      if (taskStartTime === null) return run();
      const elapsedTime = meter.getTaskTime();
      taskStartTime = null;
      try {
        return run();
      } finally {
        taskStartTime = getCpuTime() - elapsedTime;
      }
    },
  };
  return meter;
}
