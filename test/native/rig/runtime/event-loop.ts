/** Stops a task that reschedules itself without a delay from hanging the test. */
const MAX_TASKS_PER_INSTANT = 200_000;

/** A task queue on a virtual clock. Nothing runs until a test advances it. */
export function createEventLoop(startTime, meter) {
  const tasks = new Set();
  let now = startTime;

  function findNextTask(endTime) {
    let next;
    for (const task of tasks) {
      const isEarliest = next ? task.dueAt < next.dueAt : task.dueAt <= endTime;
      if (isEarliest && !task.isBlocked?.()) next = task;
    }
    return next;
  }

  function advance(durationMs) {
    const endTime = now + durationMs;
    let taskCount = 0;
    for (let task = findNextTask(endTime); task; task = findNextTask(endTime)) {
      if (task.dueAt > now) taskCount = 0;
      if (++taskCount > MAX_TASKS_PER_INSTANT) {
        throw new Error(`More than ${MAX_TASKS_PER_INSTANT} tasks ran without time passing.`);
      }
      tasks.delete(task);
      now = Math.max(now, task.dueAt);
      task.run();
    }
    now = Math.max(now, endTime);
  }

  return {
    now: () => now + Math.floor(meter.getTaskTime()),
    /** Runs every task that is due within `durationMs`, each at its own time. */
    advance,
    /** Sets the clock to `time` at once. Overdue tasks run at the next `advance`. */
    jumpTo(time) {
      now = Math.max(now, time);
    },
    /** Sets the clock back to `time`. Pending tasks keep their remaining delays. */
    rewindTo(time) {
      for (const task of tasks) task.dueAt -= now - time;
      now = time;
    },
    /** A task waits past its delay for as long as `isBlocked` returns true. Returns its canceller. */
    schedule(run, delayMs = 0, isBlocked?) {
      const task = { run, dueAt: now + delayMs, isBlocked };
      tasks.add(task);
      return () => void tasks.delete(task);
    },
  };
}
