import { hasUnseenCheckInEdit, hasUnseenContent } from '@/domain/backup/replacement';
import { groupBy } from '@/domain/group-by';
import { ITEM_KINDS, type Item, type ItemKind, type RecordOf } from '@/domain/records/kinds';
import type { Reader } from '@/services/library/reader';
import type { Transaction } from '@/services/library/transaction';
import { writeTrashCopy } from '@/services/sync/unseen-work';

import type { MergePlan } from './merge-plan';

/** A stored item that an import changes, or whose check-ins it changes. */
export interface ReplacedItem {
  readonly kind: ItemKind;
  readonly stored: Item;
  readonly importedState: Item['state'];
  /** What the backup has not seen, and so goes to the Trash as a copy. */
  readonly copyScope: 'none' | 'item' | 'itemAndCheckIns';
}

function listReplacements<K extends ItemKind | 'checkIn'>(plan: MergePlan, kind: K) {
  const replacements = plan.flatMap((batch) => (batch.kind === kind ? batch.replaced : []));
  return replacements as { stored: RecordOf<K>; record: RecordOf<K> }[];
}

/** Items that get a copy come first. */
export async function listReplacedItems(reader: Reader, plan: MergePlan): Promise<ReplacedItem[]> {
  const itemsByKey = new Map<string, ReplacedItem>();
  for (const kind of ITEM_KINDS) {
    for (const { stored, record } of listReplacements(plan, kind)) {
      const copyScope = hasUnseenContent(stored, record) ? 'item' : 'none';
      const importedState = record.state;
      itemsByKey.set(`${kind} ${stored.id}`, { kind, stored, importedState, copyScope });
    }
  }

  const checkInsByGoal = groupBy(listReplacements(plan, 'checkIn'), ({ stored }) => stored.goalId);
  for (const [id, goal] of await reader.getMany('goal', [...checkInsByGoal.keys()])) {
    const key = `goal ${id}`;
    const { importedState = goal.state, copyScope = 'none' } = itemsByKey.get(key) ?? {};
    const losesCheckIns = checkInsByGoal
      .get(id)
      ?.some(({ stored, record }) => hasUnseenCheckInEdit(stored, record));
    itemsByKey.set(key, {
      kind: 'goal',
      stored: goal,
      importedState,
      copyScope: losesCheckIns ? 'itemAndCheckIns' : copyScope,
    });
  }
  return [...itemsByKey.values()].sort(
    (a, b) => Number(a.copyScope === 'none') - Number(b.copyScope === 'none'),
  );
}

/** Call before the import overwrites the check-ins of `items`. */
export async function writeTrashCopies(tx: Transaction, items: readonly ReplacedItem[]) {
  for (const { kind, stored, copyScope } of items) {
    if (copyScope === 'none') continue;
    await writeTrashCopy(tx, kind, stored, { includeCheckIns: copyScope === 'itemAndCheckIns' });
  }
}
