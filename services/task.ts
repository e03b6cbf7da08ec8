import { chunks } from '@/domain/chunks';

import { yieldToScreen } from './time';

const YIELD_INTERVAL_MS = 32;

export class CancellationError extends Error {}

/** Passed to long-running work. `reportProgress` and `waitFor` reject once it is cancelled. */
export interface Task {
  /** `fraction` is from 0 to 1. Call it often: it also yields to the UI when a frame is due. */
  reportProgress(fraction: number): Promise<void>;
  /** Awaits an operation that cannot be aborted, without delaying cancellation. */
  waitFor<Value>(operation: Promise<Value>): Promise<Value>;
  /** Maps the subtask's progress from 0–1 onto `start`–`end` of this task. */
  createSubtask(start: number, end: number): Task;
  /** The subtask for step `index` of `count` equal steps. */
  createStep(index: number, count: number): Task;
}

export interface TaskProgress {
  readonly title: string;
  readonly percent: number;
  readonly isCancelling: boolean;
  /** Absent when the task cannot be cancelled. */
  readonly onCancel?: () => void;
}

interface TaskOptions {
  readonly signal?: AbortSignal;
  /** Called each time the whole percentage increases. */
  readonly onProgress?: (percent: number) => void;
}

export function createTask({ signal, onProgress }: TaskOptions = {}): Task {
  let lastYieldTime = performance.now();
  let lastPercent = 0;

  async function reportProgress(fraction: number): Promise<void> {
    const percent = Math.round(fraction * 100);
    if (percent > lastPercent) {
      lastPercent = percent;
      onProgress?.(percent);
    }
    if (performance.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      await yieldToScreen();
      lastYieldTime = performance.now();
    }
    if (signal?.aborted) throw new CancellationError();
  }

  function waitFor<Value>(operation: Promise<Value>): Promise<Value> {
    return new Promise((resolve, reject) => {
      const onAbort = () => reject(new CancellationError());
      if (signal?.aborted) onAbort();
      signal?.addEventListener('abort', onAbort);
      void operation
        .then(resolve, reject)
        .finally(() => signal?.removeEventListener('abort', onAbort));
    });
  }

  function createScaledTask(offset: number, scale: number): Task {
    const createSubtask = (start: number, end: number) =>
      createScaledTask(offset + start * scale, (end - start) * scale);
    return {
      waitFor,
      createSubtask,
      createStep: (index, count) => createSubtask(index / count, (index + 1) / count),
      reportProgress: (fraction) => reportProgress(offset + fraction * scale),
    };
  }

  return createScaledTask(0, 1);
}

/** Calls `processBatch` on `values`, `batchSize` at a time, and reports progress between batches. */
export async function processInBatches<Value>(
  values: readonly Value[],
  batchSize: number,
  task: Task,
  processBatch: (batch: Value[]) => unknown,
): Promise<void> {
  const batches = chunks(values, batchSize);
  for (const [index, batch] of batches.entries()) {
    // Not after the last batch, where a cancellation would report finished work as cancelled.
    await task.reportProgress(index / batches.length);
    await processBatch(batch);
  }
}

/** `values.map`, which yields to the UI between batches when a frame is due. */
export async function mapInBatches<Value, Result>(
  values: readonly Value[],
  batchSize: number,
  mapValue: (value: Value) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await processInBatches(values, batchSize, createTask(), (batch) =>
    results.push(...batch.map(mapValue)),
  );
  return results;
}
