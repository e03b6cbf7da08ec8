import { getCheckInValue } from '@/domain/goals/check-in-value';
import {
  applyCheckInChanges,
  canApplyChange,
  type CheckInChange,
  type GoalHistory,
} from '@/domain/goals/history';
import { groupBy } from '@/domain/group-by';
import { splitCheckInId } from '@/domain/records/ids';
import { readGoalHistory } from '@/services/goals/history';
import { readActiveHistories } from '@/services/goals/summaries';
import { requireItem } from '@/services/items/move';
import type { ChangeSet } from '@/services/library/changes';

import { defineQueryStore, type Query } from './query';

function groupChangesByGoal({ records }: ChangeSet): Map<string, CheckInChange[]> {
  const changes = Array.from(records.checkIn ?? [], ([id, checkIn]) => ({
    ...splitCheckInId(id),
    value: checkIn ? getCheckInValue(checkIn) : undefined,
  }));
  return groupBy(changes, ({ goalId }) => goalId);
}

/** Unchanged histories keep their identity, so a check-in renders only its own row. */
function patchHistories(histories: readonly GoalHistory[], changeSet: ChangeSet) {
  if (changeSet.records.goal) return undefined;
  const changesByGoal = groupChangesByGoal(changeSet);
  const patched: GoalHistory[] = [];
  for (const history of histories) {
    const changes = changesByGoal.get(history.goal.id) ?? [];
    if (!changes.every((change) => canApplyChange(history, change))) return undefined;
    patched.push(applyCheckInChanges(history, changes));
  }
  return patched;
}

export const goalListStore = defineQueryStore<readonly GoalHistory[]>({
  kinds: ['goal', 'checkIn'],
  events: ['time'],
  read: ({ library, time }) => library.read((reader) => readActiveHistories(reader, time.today())),
  patch: patchHistories,
  isEmpty: (goalSummaries) => goalSummaries.length === 0,
});

/** Every check-in of one Goal. */
export const GOAL_HISTORY_QUERY: Query<GoalHistory, [goalId: string]> = {
  kinds: ['goal', 'checkIn'],
  read: ({ library }, id) =>
    library.read(async (reader) =>
      readGoalHistory(reader, await requireItem(reader, { kind: 'goal', id })),
    ),
  patch: (history, changeSet) => patchHistories([history], changeSet)?.[0],
};
