import type { Core } from '@/services/core';
import type { AccessGrant } from '@/services/lock/session';
import { CancellationError } from '@/services/task';

/** Authenticates if Archive Lock requires it. Dismissing the prompt cancels the surrounding task. */
export async function runAfterAuthentication<Result>(
  { lock }: Core,
  job: () => Promise<Result>,
  grant?: AccessGrant,
) {
  const result = await lock.runAuthenticated(job, grant);
  if (result === 'cancelled') throw new CancellationError();
  return result;
}
