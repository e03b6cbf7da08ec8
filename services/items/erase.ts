import { photoIdsOf } from '@/domain/records/items';
import { ITEM_KINDS, type Item, type ItemKind } from '@/domain/records/kinds';
import type { WriteStep } from '@/services/library';
import { IN_LIST } from '@/services/library/reader';
import type { Transaction } from '@/services/library/transaction';
import { filterUnreferencedPhotos } from '@/services/photos/orphans';

import { filterMatchingIds } from './bulk-write';

const CHECK_INS_PER_STEP = 1000;

/** Returns those of `itemIds` that have an item tombstone. Absent ids are ignored. */
export async function findErasedItemIds<Id extends string | null | undefined>(
  tx: Transaction,
  itemIds: readonly Id[],
): Promise<Set<Id>> {
  const rows = await tx.all<{ id: Id }>(
    `SELECT id FROM tombstones WHERE kind ${IN_LIST} AND id ${IN_LIST}`,
    [JSON.stringify(ITEM_KINDS), JSON.stringify([...new Set(itemIds)])],
  );
  return new Set(rows.map(({ id }) => id));
}

function dropCheckIns(tx: Transaction, goalIds: readonly string[]) {
  return tx.dropWhere('checkIn', `goalId ${IN_LIST}`, [JSON.stringify(goalIds)]);
}

function dropCardStyles(tx: Transaction, itemIds: readonly string[]) {
  return tx.dropWhere('cardStyle', `id ${IN_LIST}`, [JSON.stringify(itemIds)]);
}

/** Removes the check-ins and card styles of `itemIds` locally, without tombstones. */
export async function dropChildRecords(tx: Transaction, itemIds: readonly string[]): Promise<void> {
  await dropCheckIns(tx, itemIds);
  await dropCardStyles(tx, itemIds);
}

/** Removes the check-ins of the Goals that this device has erased. Sync removes those of others. */
export async function dropErasedCheckIns(writeStep: WriteStep): Promise<void> {
  const isInNextStep = `rowid IN (
    SELECT checkIn.rowid FROM tombstones CROSS JOIN check_ins AS checkIn
    WHERE kind = 'goal' AND tombstones.updatedBy = ? AND goalId = tombstones.id
    LIMIT ${CHECK_INS_PER_STEP})`;
  let droppedCount: number;
  do {
    droppedCount = await writeStep((tx) =>
      tx.dropWhere('checkIn', isInNextStep, [tx.author.deviceId]),
    );
  } while (droppedCount === CHECK_INS_PER_STEP);
}

async function dropStylesDraftsAndPhotos(tx: Transaction, erasedItems: readonly Item[]) {
  if (erasedItems.length === 0) return;
  const itemIds = erasedItems.map(({ id }) => id);
  await dropCardStyles(tx, itemIds);
  await tx.run(`DELETE FROM drafts WHERE key ${IN_LIST}`, [JSON.stringify(itemIds)]);
  await tx.drop('photo', await filterUnreferencedPhotos(tx, erasedItems.flatMap(photoIdsOf)));
}

/**
 * Removes the child records, drafts and unshared photo records of `erasedItems`, whose rows must
 * be deleted already. None gets a tombstone, so sync can restore them with their item.
 */
export async function dropDependents(tx: Transaction, erasedItems: readonly Item[]): Promise<void> {
  const itemIds = erasedItems.map(({ id }) => id);
  await dropCheckIns(tx, itemIds);
  await dropStylesDraftsAndPhotos(tx, erasedItems);
}

/** Replaces `items` with tombstones and removes their dependents. */
export async function eraseItems(
  tx: Transaction,
  kind: ItemKind,
  items: readonly Item[],
): Promise<void> {
  const ids = items.map(({ id }) => id);
  await tx.erase(kind, ids);
  await dropDependents(tx, items);
}

/**
 * Like `eraseItems`, for those of `ids` that match the SQL `condition`, but leaves their check-ins to
 * `dropErasedCheckIns`. Returns the erased items.
 */
export async function eraseMatchingItems(
  tx: Transaction,
  kind: ItemKind,
  ids: readonly string[],
  condition: string,
  params: readonly string[] = [],
): Promise<Item[]> {
  const items = await tx.erase(kind, await filterMatchingIds(tx, kind, ids, condition, params));
  await dropStylesDraftsAndPhotos(tx, items);
  return items;
}
