// A kill or a full disk can stop a bulk move to the Trash, or its Undo, between two steps. The user
// then believes that the items are kept, so the next launch restores them before they can expire.
import { isoInstant } from '@/domain/calendar/local-time';
import type { ItemKind } from '@/domain/records/kinds';
import type { Core } from '@/services/core';
import type { WriteStep } from '@/services/library';
import { createMovePatch } from '@/services/library/patch';
import { getReadOnlyCondition } from '@/services/library/read-only';
import { IN_LIST, selectValues } from '@/services/library/reader';
import type { Transaction } from '@/services/library/transaction';
import { yieldToScreen } from '@/services/time';

import { filterMatchingIds, groupRefsByStep } from './bulk-write';
import { MOVED_AT, selectItemRefs } from './summaries';

/** Each step has a row in `meta`, whose value is the `trashedAt` of its items. */
const KEY_PREFIX = 'trash.pendingRestore.';
const JOURNAL_ROWS = `meta WHERE key GLOB '${KEY_PREFIX}*'`;
const IS_JOURNALLED = `state = 'trashed' AND ${MOVED_AT} IN (SELECT value FROM ${JOURNAL_ROWS})`;

export interface RestoreJournal {
  /** Call in each step of the move. The last also clears earlier attempts with the same scope. */
  recordStep(tx: Transaction, step: { isLast: boolean }): Promise<void>;
  /** Call in the first step of the Undo. */
  recordUndo(tx: Transaction): Promise<void>;
}

/** `scope` is the id of the timeline, or the kind of the selected items. */
export function createRestoreJournal(scope: string): RestoreJournal {
  const scopePrefix = `${KEY_PREFIX}${scope}.`;
  const stepInstants: string[] = [];

  const addInstants = (tx: Transaction, instants: readonly string[]) =>
    tx.run('REPLACE INTO meta (key, value) SELECT ? || value, value FROM json_each(?)', [
      scopePrefix,
      JSON.stringify(instants),
    ]);

  return {
    recordStep(tx, { isLast }) {
      const instant = isoInstant(tx.author.now);
      stepInstants.push(instant);
      if (isLast) return tx.run('DELETE FROM meta WHERE key GLOB ?', [`${scopePrefix}*`]);
      return addInstants(tx, [instant]);
    },
    recordUndo: (tx) => addInstants(tx, stepInstants),
  };
}

async function restoreItems(tx: Transaction, kind: ItemKind, ids: readonly string[]) {
  const isRestorable = `${IS_JOURNALLED} AND NOT ${getReadOnlyCondition(kind)}`;
  const restorableIds = await filterMatchingIds(tx, kind, ids, isRestorable);
  await tx.patchAll(kind, restorableIds, createMovePatch('restore'));
}

/** Restores the journalled items that are still in the Trash, locked ones included. */
export async function replayRestoreJournal({ library }: Core): Promise<void> {
  const keys = await selectValues(library, 'key', JOURNAL_ROWS);
  if (keys.length === 0) return;

  async function restoreAndClear(writeStep: WriteStep) {
    for (const { kind, ids } of groupRefsByStep(await selectItemRefs(library, IS_JOURNALLED))) {
      await writeStep((tx) => restoreItems(tx, kind, ids));
      await yieldToScreen();
    }
    await writeStep((tx) =>
      tx.run(`DELETE FROM meta WHERE key ${IN_LIST}`, [JSON.stringify(keys)]),
    );
  }

  await library.writeInSteps(restoreAndClear, 'upkeep', /* source */ 'owner');
}
