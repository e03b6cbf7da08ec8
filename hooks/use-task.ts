import throttle from 'lodash/throttle';

import { CancellationError, createTask, type Task, type TaskProgress } from '@/services/task';

import { useRetainedRef, useRetainedState } from './use-retained-state';
import { useServices } from './use-services';

/** Rendering every percent would take longer than a short task's own work. */
const PROGRESS_INTERVAL_MS = 100;

type TaskResult<Value> =
  | { readonly status: 'completed'; readonly value: Value }
  | { readonly status: 'failed'; readonly error: unknown }
  | { readonly status: 'cancelled' };

async function getTaskResult<Value>(
  work: (task: Task) => Promise<Value>,
  task: Task,
): Promise<TaskResult<Value>> {
  try {
    return { status: 'completed', value: await work(task) };
  } catch (error) {
    return error instanceof CancellationError
      ? { status: 'cancelled' }
      : { status: 'failed', error };
  }
}

/**
 * Runs one cancellable task at a time; pass `progress` to ProgressDialog. Closing the screen cancels
 * the task, and a recreated activity continues it. `name` must be unique within the screen.
 */
export function useTask(name: string) {
  const { lifecycle } = useServices().ports;
  const [progress, setProgress] = useRetainedState<TaskProgress | null>(`progress:${name}`, null);
  const controllerRef = useRetainedRef<AbortController>(`controller:${name}`, (controller) =>
    controller.abort(),
  );

  async function runTask<Value>(
    title: string,
    work: (task: Task) => Promise<Value>,
  ): Promise<TaskResult<Value>> {
    controllerRef.current?.abort();
    const controller = new AbortController();
    controllerRef.current = controller;

    function onCancel() {
      controller.abort();
      setProgress((current) => current && { ...current, isCancelling: true });
    }
    const onProgress = throttle(
      (percent: number) => setProgress((current) => current && { ...current, percent }),
      PROGRESS_INTERVAL_MS,
    );

    setProgress({ title, percent: 0, isCancelling: false, onCancel });
    const task = createTask({ signal: controller.signal, onProgress });
    const result = await lifecycle.runWithBackgroundTime(() =>
      lifecycle.runWithScreenOn(() => getTaskResult(work, task)),
    );
    onProgress.cancel();
    if (controllerRef.current === controller) setProgress(null);
    return result;
  }

  return { progress, runTask };
}
