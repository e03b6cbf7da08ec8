import type { EditSource } from '@/domain/records/history';
import type { ItemKind, ItemRef } from '@/domain/records/kinds';
import type { Core } from '@/services/core';
import type { WriteStep } from '@/services/library';
import type { Origin } from '@/services/library/changes';
import { IN_LIST, selectValues, type Reader } from '@/services/library/reader';
import { TABLES } from '@/services/library/tables';
import type { AccessGrant } from '@/services/lock/session';

/** The records that one step changes, which holds the database queue for a few frames. */
export const STEP_SIZE = 150;

interface BulkWriteOptions {
  readonly origin?: Origin;
  readonly source?: EditSource;
  /** The result of `authenticateBulkWrite`. */
  readonly isAuthenticated?: boolean;
}

/** The ids of each step. A Goal has its own, because its tombstone sums its check-ins. */
export function groupRefsByStep(refs: readonly ItemRef[]) {
  const steps: { kind: ItemKind; ids: string[] }[] = [];
  for (const { kind, id } of refs) {
    const step = steps.at(-1);
    if (step?.kind === kind && kind !== 'goal' && step.ids.length < STEP_SIZE) step.ids.push(id);
    else steps.push({ kind, ids: [id] });
  }
  return steps;
}

/** Those of `ids` that are stored and match the SQL `condition`. */
export function filterMatchingIds(
  reader: Reader,
  kind: ItemKind,
  ids: readonly string[],
  condition: string,
  params: readonly string[] = [],
): Promise<string[]> {
  // The unary plus makes SQLite look up each id, instead of scanning an index for `condition`.
  const source = `${TABLES[kind]} WHERE id ${IN_LIST} AND +(${condition})`;
  return selectValues(reader, 'id', source, [JSON.stringify(ids), ...params]);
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
