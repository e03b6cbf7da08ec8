import { useEffect, useRef, useState } from 'react';

import { CancellationError, createTask, type Task } from '@/services/task';

import { useServices } from './use-services';

export interface TaskProgress {
  readonly title: string;
  readonly percent: number;
  readonly isCancelling: boolean;
  readonly onCancel: () => void;
}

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

/** Runs one cancellable task at a time; pass `progress` to ProgressDialog. Unmounting cancels. */
export function useTask() {
  const { lifecycle } = useServices().ports;
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const activeController = useRef<AbortController>(null);

  useEffect(() => () => activeController.current?.abort(), []);

  async function runTask<Value>(
    title: string,
    work: (task: Task) => Promise<Value>,
  ): Promise<TaskResult<Value>> {
    activeController.current?.abort();
    const controller = new AbortController();
    activeController.current = controller;

    function onCancel() {
      controller.abort();
      setProgress((current) => current && { ...current, isCancelling: true });
    }
    const onProgress = (percent: number) =>
      setProgress((current) => current && { ...current, percent });

    setProgress({ title, percent: 0, isCancelling: false, onCancel });
    const task = createTask({ signal: controller.signal, onProgress });
    const result = await lifecycle.runWithBackgroundTime(() =>
      lifecycle.runWithScreenOn(() => getTaskResult(work, task)),
    );
    if (activeController.current === controller) setProgress(null);
    return result;
  }

  return { progress, runTask };
}
