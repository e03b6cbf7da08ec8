import type { Core } from '@/services/core';
import { CancellationError } from '@/services/task';

/** Runs `job` behind Archive Lock. Dismissing the prompt cancels the surrounding task. */
export async function runBehindLock<Result>({ lock }: Core, job: () => Promise<Result>) {
  const result = await lock.runAuthenticated(job);
  if (result === 'cancelled') throw new CancellationError();
  return result;
}
