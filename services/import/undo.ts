import { getHistory } from '@/domain/records/history';
import { ITEM_KINDS, type Kind } from '@/domain/records/kinds';
import type { Services } from '@/services';
import { authenticateBulkWrite, runBulkWrite } from '@/services/items/bulk-write';
import { IN_LIST, selectValues, type Reader } from '@/services/library/reader';
import { BELONGS_TO_ARCHIVE, TABLES } from '@/services/library/tables';
import type { Transaction } from '@/services/library/transaction';
import { removeOrphanFiles } from '@/services/photos/orphans';
import { createTask, type Task } from '@/services/task';

import type { ImportResult } from './commit';
import { planRemovalSteps } from './removal-steps';
import { runSteps, type Step } from './steps';

/**
 * A tombstone would also erase another device's record with the same id, so a record in
 * `unverifiedIds` that was never uploaded gets none.
 */
async function dropUnsyncedRecords(
  tx: Transaction,
  kind: Kind,
  ids: readonly string[],
  unverifiedIds: ReadonlySet<string>,
): Promise<void> {
  const queuedRows = await tx.all<{ id: string }>(
    `SELECT id FROM outbox WHERE kind = ? AND id ${IN_LIST}`,
    [kind, JSON.stringify(ids.filter((id) => unverifiedIds.has(id)))],
  );
  const queuedIds = queuedRows.map(({ id }) => id);
  await tx.drop(kind, queuedIds);
}

function planUndoSteps(result: ImportResult): Step[] {
  const { unverifiedIds } = result;
  return planRemovalSteps(result, {
    // It has merged with another device's record.
    isKept: (tx, record) =>
      unverifiedIds.has(record.id) &&
      Object.keys(getHistory(record).seen).some((deviceId) => deviceId !== tx.author.deviceId),
    async removeRows(tx, kind, ids) {
      await dropUnsyncedRecords(tx, kind, ids, unverifiedIds);
      await tx.erase(kind, ids);
    },
  });
}

async function affectsArchive(
  reader: Reader,
  { records, addedCheckIns, extendedEntries }: ImportResult,
) {
  const archivedIds = new Set<string>();
  for (const kind of ITEM_KINDS) {
    const source = `${TABLES[kind]} WHERE ${BELONGS_TO_ARCHIVE}`;
    for (const id of await selectValues(reader, 'id', source)) archivedIds.add(id);
  }
  const isArchived = ({ id }: { id: string }) => archivedIds.has(id);
  return (
    ITEM_KINDS.some((kind) => records[kind].some(isArchived)) ||
    extendedEntries.some(isArchived) ||
    addedCheckIns.some(({ goalId }) => archivedIds.has(goalId))
  );
}

async function removeImport(
  services: Services,
  result: ImportResult,
  task: Task,
): Promise<boolean> {
  const { library, lock } = services;
  // Asked before the first step, so that a cancelled prompt leaves the whole import.
  const needsAuthentication = lock.isLocked() && (await affectsArchive(library, result));
  if (needsAuthentication && !(await authenticateBulkWrite(services))) return false;

  const steps = planUndoSteps(result);
  await runBulkWrite(services, (writeStep) => runSteps(steps, writeStep, task), {
    origin: 'undo',
    source: 'import',
    isAuthenticated: needsAuthentication,
  });
  const photoIds = result.records.photo.map(({ id }) => id);
  await removeOrphanFiles(services, photoIds);
  return true;
}

/**
 * Permanently deletes the records and photo files that the import added, in short transactions.
 * False on a cancelled prompt. After a failure, another call removes the rest.
 */
export async function undoImport(
  services: Services,
  result: ImportResult,
  task = createTask(),
): Promise<boolean> {
  if (result.unverifiedIds.size === 0) return removeImport(services, result, task);
  // The outbox tells what was never uploaded only while no push is running.
  const pull = services.sync.pullNow();
  const resumeSync = services.sync.pause();
  await pull;
  return removeImport(services, result, task).finally(resumeSync);
}
