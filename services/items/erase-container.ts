import type { ItemKind } from '@/domain/records/kinds';
import type { Core } from '@/services/core';
import type { WriteStep } from '@/services/library';
import type { GetPatch } from '@/services/library/patch';
import { TABLES } from '@/services/library/tables';
import type { Transaction } from '@/services/library/transaction';
import { createTask, processInBatches, type Task } from '@/services/task';

import { runBulkWrite, STEP_SIZE } from './bulk-write';
import type { RestoreJournal } from './restore-journal';

interface Container<K extends ItemKind> {
  readonly kind: 'timeline' | 'category';
  readonly id: string;
  readonly itemKind: K;
  /** The SQL condition for its items. Its parameter is `id`. */
  readonly itemCondition: string;
  /** Makes an item stop matching `itemCondition`. */
  readonly getRemovalPatch: GetPatch<K>;
  readonly getReversePatch: GetPatch<K>;
  /** For a removal that moves the items to the Trash. */
  readonly journal?: RestoreJournal;
}

/**
 * Removes the items of a container in steps, and erases it in the step that finds no more, so it
 * survives a kill. A failure or a cancellation reverts the finished steps. Returns the items' ids.
 */
export async function eraseContainer<K extends ItemKind>(
  core: Core,
  { kind, id, itemKind, itemCondition, getRemovalPatch, getReversePatch, journal }: Container<K>,
  task: Task,
  { isAuthenticated = false } = {},
): Promise<string[]> {
  const removedIds: string[] = [];

  async function removeNextItems(tx: Transaction): Promise<string[]> {
    const query = `SELECT id FROM ${TABLES[itemKind]} WHERE ${itemCondition} LIMIT ${STEP_SIZE}`;
    const ids = (await tx.all<{ id: string }>(query, [id])).map((row) => row.id);
    const isLast = ids.length < STEP_SIZE;
    await tx.patchAll(itemKind, ids, getRemovalPatch);
    await journal?.recordStep(tx, { isLast });
    if (isLast) await tx.erase(kind, [id]);
    return ids;
  }

  async function removeAllItems(writeStep: WriteStep): Promise<void> {
    const itemCount = await core.library.count(itemKind, `WHERE ${itemCondition}`, [id]);
    for (;;) {
      const ids = await writeStep(removeNextItems);
      removedIds.push(...ids);
      if (ids.length < STEP_SIZE) return;
      await task.reportProgress(Math.min(1, removedIds.length / itemCount));
    }
  }

  async function removeOrRevert(writeStep: WriteStep): Promise<void> {
    try {
      await removeAllItems(writeStep);
    } catch (error) {
      await processInBatches(removedIds, STEP_SIZE, createTask(), (batch) =>
        writeStep((tx) => tx.patchAll(itemKind, batch, getReversePatch)),
      );
      throw error;
    }
  }

  await runBulkWrite(core, removeOrRevert, { origin: 'cascade', isAuthenticated });
  return removedIds;
}
