import { getHistory, hasManualEdit } from '@/domain/records/history';
import {
  ITEM_KINDS,
  type Item,
  type ItemKind,
  type Kind,
  type RecordOf,
} from '@/domain/records/kinds';
import type { Services } from '@/services';
import { eraseItems } from '@/services/items/erase';
import { IN_LIST } from '@/services/library/reader';
import type { Transaction } from '@/services/library/transaction';
import { removeOrphanFiles } from '@/services/photos/orphans';
import { writeTrashCopy } from '@/services/sync/unseen-work';

import { removeAddedPhotos } from './additions';
import type { ImportResult } from './commit';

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

/** Puts in the Trash a copy of each item that was edited or checked in since its import. */
async function keepEditedItems(tx: Transaction, kind: ItemKind, items: readonly Item[]) {
  for (const item of items) {
    const checkIns =
      kind === 'goal' ? await tx.select('checkIn', 'WHERE goalId = ?', [item.id]) : [];
    if ([item, ...checkIns].some(hasManualEdit)) {
      await writeTrashCopy(tx, kind, item, { includeCheckIns: checkIns.length > 0 });
    }
  }
}

async function removeImportedRecords(
  tx: Transaction,
  { records, additions, unverifiedIds }: ImportResult,
) {
  const isMergedWithRemote = (item: RecordOf<Kind>) =>
    unverifiedIds.has(item.id) &&
    Object.keys(getHistory(item).seen).some((deviceId) => deviceId !== tx.author.deviceId);

  const storedCheckIns = await tx.getMany(
    'checkIn',
    additions.checkIns.map(({ id }) => id),
  );
  const checkInIds = [...storedCheckIns.values()]
    .filter((checkIn) => !isMergedWithRemote(checkIn) && !hasManualEdit(checkIn))
    .map(({ id }) => id);
  await dropUnsyncedRecords(tx, 'checkIn', checkInIds, unverifiedIds);
  await tx.erase('checkIn', checkInIds);
  await removeAddedPhotos(tx, additions.extendedEntries);

  for (const kind of ITEM_KINDS) {
    const importedIds = records[kind].map(({ id }) => id);
    const storedItems = await tx.getMany(kind, importedIds);
    const items = [...storedItems.values()].filter((item) => !isMergedWithRemote(item));
    const itemIds = items.map(({ id }) => id);
    await keepEditedItems(tx, kind, items);
    await dropUnsyncedRecords(tx, kind, itemIds, unverifiedIds);
    await eraseItems(tx, kind, items);
  }
  for (const { id } of records.category) {
    const dayCount = await tx.count('day', 'WHERE categoryId = ?', [id]);
    if (dayCount > 0) continue;
    await dropUnsyncedRecords(tx, 'category', [id], unverifiedIds);
    await tx.erase('category', [id]);
  }
  for (const { id } of records.timeline) {
    const entryCount = await tx.count('entry', 'WHERE timelineId = ?', [id]);
    if (entryCount > 0) continue;
    await dropUnsyncedRecords(tx, 'timeline', [id], unverifiedIds);
    await tx.erase('timeline', [id]);
  }
}

/** Permanently deletes the records and photo files that the import added. False on a cancelled prompt. */
export async function undoImport(services: Services, result: ImportResult): Promise<boolean> {
  // The pull also waits for a running push, whose records are in the outbox until it ends.
  if (result.unverifiedIds.size > 0) await services.sync.pullNow();
  const removeRecords = () =>
    services.library.write(
      (tx) => removeImportedRecords(tx, result),
      'undo',
      /* source */ 'import',
    );
  if ((await services.lock.authenticateOnRefusal(removeRecords)) === 'cancelled') return false;
  const photoIds = result.records.photo.map(({ id }) => id);
  await removeOrphanFiles(services, photoIds);
  return true;
}
