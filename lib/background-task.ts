import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '@/services/ports/background-task';

// The system stores both values at the first registration.
const TASK_NAME = 'refresh';
const MINIMUM_INTERVAL_MINUTES = 60;

/** Call it at the entry's top level, because a background launch mounts no component. */
export function defineBackgroundTask(work: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export function createBackgroundTask(): BackgroundTask {
  return {
    register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  };
}
