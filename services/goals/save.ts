import { SORT_GAP } from '@/domain/ordering';
import type { Unstamped } from '@/domain/records/kinds';
import type { Core } from '@/services/core';
import { saveItem } from '@/services/items/save';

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
      const [lastGoal] = await tx.select('goal', 'ORDER BY sortIndex DESC LIMIT 1');
      return { ...goal, sortIndex: (lastGoal?.sortIndex ?? 0) + SORT_GAP };
    },
  });
}
