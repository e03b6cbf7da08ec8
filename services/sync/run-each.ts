import { SyncError } from '@/services/ports/sync-store';

import { SyncDisabledError } from './enabled';

function isCloudUnreachable(error: unknown): boolean {
  if (error instanceof SyncDisabledError) return true;
  return error instanceof SyncError && error.code !== 'quotaExceeded';
}

interface RunOptions {
  readonly concurrency?: number;
  /** Whether `error` would also fail the remaining tasks. */
  readonly isFatal?: (error: unknown) => boolean;
  /** Checked before each task. */
  readonly isCancelled?: () => boolean;
}

/**
 * Runs `task` for each value in order, so that one failure blocks no other task.
 * Rejects with the first error after all started tasks have settled.
 */
export async function runEach<Value>(
  values: readonly Value[],
  task: (value: Value) => Promise<unknown>,
  { concurrency = 1, isFatal = isCloudUnreachable, isCancelled }: RunOptions = {},
): Promise<void> {
  const errors: unknown[] = [];
  let nextIndex = 0;
  let hasFatalError = false;

  async function runWorker() {
    while (nextIndex < values.length && !hasFatalError && !isCancelled?.()) {
      try {
        await task(values[nextIndex++] as Value);
      } catch (error) {
        errors.push(error);
        hasFatalError ||= isFatal(error);
      }
    }
  }

  await Promise.all(Array.from({ length: concurrency }, runWorker));
  if (errors.length > 0) throw errors[0];
}
