import { hasManualEdit } from '@/domain/records/history';
import {
  ITEM_KINDS,
  type Item,
  type ItemKind,
  type Kind,
  type RecordOf,
} from '@/domain/records/kinds';
import { dropDependents } from '@/services/items/erase';
import { IN_LIST, selectValues } from '@/services/library/reader';
import { TABLES } from '@/services/library/tables';
import type { Transaction } from '@/services/library/transaction';
import { writeTrashCopy } from '@/services/sync/unseen-work';

import { removeAddedPhotos } from './additions';
import { RECORDS_PER_STEP, splitIntoSteps, type Step } from './steps';
import type { ImportLog } from './store-steps';

const PARENT_KINDS = [
  { kind: 'category', childKind: 'day', column: 'categoryId' },
  { kind: 'timeline', childKind: 'entry', column: 'timelineId' },
] as const;

interface RemovalRules {
  removeRows(tx: Transaction, kind: Kind, ids: readonly string[]): Promise<void>;
  isKept?(tx: Transaction, record: RecordOf<Kind>): boolean;
}

const listIds = (records: readonly { id: string }[]) => records.map(({ id }) => id);

/** Puts in the Trash a copy of each item that was edited or checked in since its import. */
async function keepEditedItems(tx: Transaction, kind: ItemKind, items: readonly Item[]) {
  for (const item of items) {
    // One check-in stands for all those with its history, which each step of an import shares.
    const checkIns =
      kind === 'goal'
        ? await tx.select('checkIn', 'WHERE goalId = ? GROUP BY history', [item.id])
        : [];
    if ([item, ...checkIns].some(hasManualEdit)) {
      await writeTrashCopy(tx, kind, item, { includeCheckIns: checkIns.length > 0 });
    }
  }
}

/** Returns the steps that remove what an import added, children first. They can be run again. */
export function planRemovalSteps(
  { records, addedCheckIns, extendedEntries }: ImportLog,
  { removeRows, isKept }: RemovalRules,
): Step[] {
  async function readRemovable<K extends Kind>(tx: Transaction, kind: K, ids: readonly string[]) {
    const storedRecords = await tx.getMany(kind, ids);
    return [...storedRecords.values()].filter((record) => !isKept?.(tx, record));
  }

  async function removeCheckIns(tx: Transaction, ids: readonly string[]) {
    const checkIns = await readRemovable(tx, 'checkIn', ids);
    await removeRows(tx, 'checkIn', listIds(checkIns.filter((checkIn) => !hasManualEdit(checkIn))));
  }

  function planItemSteps(kind: ItemKind): Step[] {
    async function removeItems(tx: Transaction, ids: readonly string[]) {
      const items = await readRemovable(tx, kind, ids);
      await keepEditedItems(tx, kind, items);
      await removeRows(tx, kind, listIds(items));
      await dropDependents(tx, items);
    }
    // A Goal's tombstone describes its check-ins, so they go in one step with it.
    return splitIntoSteps(
      listIds(records[kind]),
      removeItems,
      kind === 'goal' ? 1 : RECORDS_PER_STEP,
    );
  }

  function planParentSteps({ kind, childKind, column }: (typeof PARENT_KINDS)[number]): Step[] {
    return splitIntoSteps(listIds(records[kind]), async (tx, ids) => {
      const source = `${TABLES[childKind]} WHERE ${column} ${IN_LIST}`;
      const usedIds = await selectValues(tx, `DISTINCT ${column}`, source, [JSON.stringify(ids)]);
      const parents = await readRemovable(tx, kind, ids);
      const unusedIds = listIds(parents).filter((id) => !usedIds.includes(id));
      await removeRows(tx, kind, unusedIds);
    });
  }

  return [
    ...splitIntoSteps(listIds(addedCheckIns), removeCheckIns),
    ...splitIntoSteps(extendedEntries, removeAddedPhotos),
    ...ITEM_KINDS.flatMap(planItemSteps),
    ...PARENT_KINDS.flatMap(planParentSteps),
  ];
}
