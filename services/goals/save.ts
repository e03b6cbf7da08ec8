import type { Unstamped } from '@/domain/records/kinds';
import type { Core } from '@/services/core';
import { saveItem } from '@/services/items/save';
import { readNextSortIndex } from '@/services/library/sort-index';

/** A new Goal is appended to the list. */
export function saveGoal(
  core: Core,
  opened: Unstamped<'goal'>,
  edited: Partial<Unstamped<'goal'>>,
): Promise<void> {
  return saveItem(core, {
    kind: 'goal',
    opened,
    edited,
    async finish(goal, tx, isNew) {
      if (!isNew) return goal;
      return { ...goal, sortIndex: await readNextSortIndex(tx, 'goal') };
    },
  });
}
