import type { EditSource } from '@/domain/records/history';
import type { Core } from '@/services/core';
import type { WriteStep } from '@/services/library';
import type { Origin } from '@/services/library/changes';
import type { AccessGrant } from '@/services/lock/session';

/** The records that one step changes, which holds the database queue for a few frames. */
export const STEP_SIZE = 150;

interface BulkWriteOptions {
  readonly origin?: Origin;
  readonly source?: EditSource;
  /** The result of `authenticateBulkWrite`. */
  readonly isAuthenticated?: boolean;
}

/** Prompts if the Archive is locked and `grant` is not valid. False on cancel. */
export async function authenticateBulkWrite({ lock }: Core, grant?: AccessGrant): Promise<boolean> {
  return (await lock.runAuthenticated(async () => undefined, grant)) !== 'cancelled';
}

/**
 * `library.writeInSteps`, with access to the Archive decided at the start. A relock does not stop
 * the work half way, and a write between two steps does not share the access.
 */
export function runBulkWrite<Result>(
  { library, lock }: Core,
  work: (writeStep: WriteStep) => Promise<Result>,
  { origin, source, isAuthenticated = false }: BulkWriteOptions = {},
): Promise<Result> {
  if (lock.isLocked() && !isAuthenticated) return library.writeInSteps(work, origin, source);
  return library.writeInSteps(
    (writeStep) => work((step) => writeStep((tx) => lock.bypassGuard(() => step(tx)))),
    origin,
    source,
  );
}
