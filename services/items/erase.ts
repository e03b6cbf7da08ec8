import { photoIdsOf } from '@/domain/records/items';
import type { Item } from '@/domain/records/kinds';
import { IN_LIST } from '@/services/library/reader';
import { TABLES } from '@/services/library/tables';
import type { Transaction } from '@/services/library/transaction';
import { filterUnreferencedPhotos } from '@/services/photos/orphans';

const DEPENDENTS = [
  { kind: 'checkIn', itemIdColumn: 'goalId' },
  { kind: 'cardStyle', itemIdColumn: 'id' },
] as const;

/**
 * Removes the check-ins, card styles, drafts and unshared photo records of `erasedItems`, whose
 * rows must be gone already. None gets a tombstone, so sync can bring them back with their item.
 */
export async function dropDependents(tx: Transaction, erasedItems: readonly Item[]): Promise<void> {
  if (erasedItems.length === 0) return;
  const itemIds = JSON.stringify(erasedItems.map(({ id }) => id));
  for (const { kind, itemIdColumn } of DEPENDENTS) {
    const query = `SELECT id FROM ${TABLES[kind]} WHERE ${itemIdColumn} ${IN_LIST}`;
    const ids = (await tx.all<{ id: string }>(query, [itemIds])).map(({ id }) => id);
    await tx.drop(kind, ids);
  }
  await tx.run(`DELETE FROM drafts WHERE key ${IN_LIST}`, [itemIds]);
  await tx.drop('photo', await filterUnreferencedPhotos(tx, erasedItems.flatMap(photoIdsOf)));
}
