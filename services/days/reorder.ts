import type { Sortable } from '@/domain/ordering';
import { planReorder } from '@/domain/reorder';
import type { Core } from '@/services/core';
import { requireItem } from '@/services/items/move';
import type { Transaction } from '@/services/library/transaction';

import { readCategories } from './categories';

async function saveSortIndexes(
  tx: Transaction,
  kind: 'day' | 'category',
  updates: readonly Sortable[],
): Promise<void> {
  const records = await tx.getMany(
    kind,
    updates.map(({ id }) => id),
  );
  await tx.saveAll(
    kind,
    updates.map(({ id, sortIndex }) => ({ ...records.get(id)!, sortIndex })),
  );
}

/** Moves a Day to the position of `targetId`, stopping at the edge of the pinned group. */
export function reorderDay({ library }: Core, id: string, targetId: string): Promise<void> {
  return library.write(async (tx) => {
    const { pinned } = await requireItem(tx, { kind: 'day', id });
    const group = await tx.all<Sortable>(
      "SELECT id, sortIndex FROM days WHERE state = 'active' AND pinned = ? ORDER BY sortIndex, id",
      [Number(pinned)],
    );
    const ids = group.map((day) => day.id);
    const edgeIndex = pinned ? ids.length - 1 : 0;
    const toIndex = ids.includes(targetId) ? ids.indexOf(targetId) : edgeIndex;
    await saveSortIndexes(tx, 'day', planReorder(group, ids.indexOf(id), toIndex));
  });
}

/** Moves a category to the position of `targetId`. */
export function reorderCategory({ library }: Core, id: string, targetId: string): Promise<void> {
  return library.write(async (tx) => {
    const categories = await readCategories(tx);
    const ids = categories.map((category) => category.id);
    if (!ids.includes(targetId)) return;
    const updates = planReorder(categories, ids.indexOf(id), ids.indexOf(targetId));
    await saveSortIndexes(tx, 'category', updates);
  });
}
