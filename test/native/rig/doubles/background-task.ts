const EXECUTE_EVENT = 'TaskManager.executeTask';
const STATUS_AVAILABLE = 2;

/** expo-background-task and expo-task-manager. */
export function createBackgroundTaskDouble(device) {
  let lastEventId = 0;

  function finishTask(_taskName, { eventId, result }) {
    device.lifecycle.backgroundTasks.delete(eventId);
    backgroundTask.results.push(result);
  }

  const backgroundTask = {
    /** The options of each registered task, by name. */
    registrations: new Map(),
    /** The `BackgroundTaskResult` of each finished run. */
    results: [],

    /** Runs the registered tasks, on Android in a new process without a surface if none is running. */
    run() {
      // `ExpoAppSceneDelegate.swift` starts JavaScript only when a scene connects.
      if (device.platform === 'ios' && !device.runtime) return;
      for (const taskName of backgroundTask.registrations.keys()) {
        const eventId = `event-${++lastEventId}`;
        if (!device.runtime) device.startProcess();
        device.lifecycle.backgroundTasks.add(eventId);
        device.lifecycle.renewBackgroundTime();
        const body = { data: {}, error: null, executionInfo: { eventId, taskName } };
        device.runtime.emitModuleEvent('ExpoTaskManager', EXECUTE_EVENT, body);
      }
    },

    install(runtime) {
      const { registrations } = backgroundTask;
      runtime.defineExpoModule('ExpoTaskManager', {
        constants: { EVENT_NAME: EXECUTE_EVENT },
        asyncFunctions: {
          isTaskRegisteredAsync: (taskName) => registrations.has(taskName),
          notifyTaskFinishedAsync: finishTask,
        },
      });
      runtime.defineExpoModule('ExpoBackgroundTask', {
        asyncFunctions: {
          getStatusAsync: () => STATUS_AVAILABLE,
          registerTaskAsync: (taskName, options) => void registrations.set(taskName, options),
        },
      });
    },
  };
  return backgroundTask;
}
