import type { IsoDate } from '@/domain/calendar/iso-date';
import { isSameJson } from '@/domain/canonical-json';
import {
  getCheckInContent,
  getCheckInValue,
  type CheckInContent,
} from '@/domain/goals/check-in-value';
import {
  applyCheckInChanges,
  canApplyChange,
  type CheckInChange,
  type GoalHistory,
} from '@/domain/goals/history';
import { groupBy } from '@/domain/group-by';
import { bySortIndex } from '@/domain/ordering';
import { checkInId, splitCheckInId } from '@/domain/records/ids';
import type { Goal } from '@/domain/records/kinds';
import { readGoalHistory } from '@/services/goals/history';
import { readMonthNotes, type DayNote } from '@/services/goals/notes';
import { readActiveHistories } from '@/services/goals/summaries';
import { requireItem } from '@/services/items/move';
import { listsAllCheckIns, type ChangeSet } from '@/services/library/changes';

import { defineQueryStore, type Query } from './query';

function groupChangesByGoal({ records }: ChangeSet): Map<string, CheckInChange[]> {
  const changes = Array.from(records.checkIn ?? [], ([id, checkIn]) => ({
    ...splitCheckInId(id),
    value: checkIn ? getCheckInValue(checkIn) : undefined,
  }));
  return groupBy(changes, ({ goalId }) => goalId);
}

function hasSameRules(before: Goal | undefined, after: Goal | null): boolean {
  if (!before || !after) return false;
  return (
    before.state === after.state &&
    before.startDate === after.startDate &&
    isSameJson(before.schedules, after.schedules)
  );
}

/** Unchanged histories keep their identity, so a check-in renders only its own row. */
function patchHistories(histories: readonly GoalHistory[], changeSet: ChangeSet) {
  if (!listsAllCheckIns(changeSet)) return undefined;
  for (const [id, goal] of changeSet.records.goal ?? []) {
    const before = histories.find((history) => history.goal.id === id);
    if (!hasSameRules(before?.goal, goal)) return undefined;
  }
  const changesByGoal = groupChangesByGoal(changeSet);
  const patched: GoalHistory[] = [];
  for (const history of histories) {
    const changes = changesByGoal.get(history.goal.id) ?? [];
    if (!changes.every((change) => canApplyChange(history, change))) return undefined;
    const goal = changeSet.records.goal?.get(history.goal.id);
    patched.push(applyCheckInChanges(goal ? { ...history, goal } : history, changes));
  }
  return patched.sort((first, second) => bySortIndex(first.goal, second.goal));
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

export const MONTH_NOTES_QUERY: Query<DayNote[], [goalId: string, month: IsoDate]> = {
  kinds: ['checkIn'],
  read: ({ library }, goalId, month) => readMonthNotes(library, goalId, month),
};

export const CHECK_IN_QUERY: Query<CheckInContent, [goalId: string, day: IsoDate]> = {
  kinds: ['checkIn'],
  read: async ({ library }, goalId, day) =>
    getCheckInContent(await library.get('checkIn', checkInId(goalId, day))),
};
