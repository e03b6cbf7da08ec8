import { photoIdsOf } from '@/domain/records/items';
import { ITEM_KINDS, type Item, type ItemKind } from '@/domain/records/kinds';
import { IN_LIST, selectValues } from '@/services/library/reader';
import { TABLES } from '@/services/library/tables';
import type { Transaction } from '@/services/library/transaction';
import { filterUnreferencedPhotos } from '@/services/photos/orphans';

const CHILD_KINDS = [
  { kind: 'checkIn', itemIdColumn: 'goalId' },
  { kind: 'cardStyle', itemIdColumn: 'id' },
] as const;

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

/** Removes the check-ins and card styles of `itemIds` locally, without tombstones. */
export async function dropChildRecords(tx: Transaction, itemIds: readonly string[]): Promise<void> {
  for (const { kind, itemIdColumn } of CHILD_KINDS) {
    await tx.dropWhere(kind, `${itemIdColumn} ${IN_LIST}`, [JSON.stringify(itemIds)]);
  }
}

/**
 * Removes the child records, drafts and unshared photo records of `erasedItems`, whose rows must
 * be deleted already. None gets a tombstone, so sync can restore them with their item.
 */
export async function dropDependents(tx: Transaction, erasedItems: readonly Item[]): Promise<void> {
  if (erasedItems.length === 0) return;
  const itemIds = erasedItems.map(({ id }) => id);
  await dropChildRecords(tx, itemIds);
  await tx.run(`DELETE FROM drafts WHERE key ${IN_LIST}`, [JSON.stringify(itemIds)]);
  await tx.drop('photo', await filterUnreferencedPhotos(tx, erasedItems.flatMap(photoIdsOf)));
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

/** Like `eraseItems`, for those of `ids` that match the SQL `condition`. Returns the erased items. */
export async function eraseMatchingItems(
  tx: Transaction,
  kind: ItemKind,
  ids: readonly string[],
  condition: string,
  params: readonly string[] = [],
): Promise<Item[]> {
  // The unary plus makes SQLite look up each id, instead of scanning an index for `condition`.
  const source = `${TABLES[kind]} WHERE id ${IN_LIST} AND +(${condition})`;
  const matchingIds = await selectValues(tx, 'id', source, [JSON.stringify(ids), ...params]);
  const items = await tx.erase(kind, matchingIds);
  await dropDependents(tx, items);
  return items;
}
