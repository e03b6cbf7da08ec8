import type { Sortable } from '@/domain/ordering';
import { planReorder } from '@/domain/reorder';
import type { Core } from '@/services/core';
import { STEP_SIZE } from '@/services/items/bulk-write';
import { requireItem } from '@/services/items/move';
import type { Transaction } from '@/services/library/transaction';
import { createTask, processInBatches } from '@/services/task';

import { readCategories } from './categories';

function saveSortIndexes(
  tx: Transaction,
  kind: 'day' | 'category',
  updates: readonly Sortable[],
): Promise<void> {
  const sortIndexes = new Map(updates.map(({ id, sortIndex }) => [id, sortIndex]));
  return tx.patchAll(kind, [...sortIndexes.keys()], ({ id }) => ({
    sortIndex: sortIndexes.get(id),
  }));
}

async function planDayReorder(tx: Transaction, id: string, targetId: string): Promise<Sortable[]> {
  const { pinned } = await requireItem(tx, { kind: 'day', id });
  const group = await tx.all<Sortable>(
    "SELECT id, sortIndex FROM days WHERE state = 'active' AND pinned = ? ORDER BY sortIndex, id",
    [Number(pinned)],
  );
  const ids = group.map((day) => day.id);
  const edgeIndex = pinned ? ids.length - 1 : 0;
  const toIndex = ids.includes(targetId) ? ids.indexOf(targetId) : edgeIndex;
  return planReorder(group, ids.indexOf(id), toIndex);
}

/** Moves a Day to the position of `targetId`, stopping at the edge of the pinned group. */
export function reorderDay({ library }: Core, id: string, targetId: string): Promise<void> {
  return library.writeInSteps(async (writeStep) => {
    const remainingUpdates = await writeStep(async (tx) => {
      const updates = await planDayReorder(tx, id, targetId);
      await saveSortIndexes(tx, 'day', updates.slice(0, STEP_SIZE));
      return updates.slice(STEP_SIZE);
    });
    await processInBatches(remainingUpdates, STEP_SIZE, createTask(), (batch) =>
      writeStep((tx) => saveSortIndexes(tx, 'day', batch)),
    );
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
