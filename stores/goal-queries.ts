import { monthStart, type IsoDate } from '@/domain/calendar/iso-date';
import {
  applyCheckInChanges,
  updateRecentCheckIns,
  type CheckInChange,
} from '@/domain/goals/check-in-changes';
import type { RecentCheckIns } from '@/domain/goals/streak';
import { groupBy } from '@/domain/group-by';
import { splitCheckInId } from '@/domain/records/ids';
import { readGoalTotals, readMonthCheckIns, type GoalTotals } from '@/services/goals/history';
import {
  readActiveGoals,
  readRecentCheckIns,
  readGoalSummaries,
  type GoalSummary,
} from '@/services/goals/summaries';
import type { ChangeSet } from '@/services/library/changes';

import { defineQueryStore, type Query } from './query';

function groupChangesByGoal({ records }: ChangeSet): Map<string, CheckInChange[]> {
  const changes = Array.from(records.checkIn ?? [], ([id, checkIn]) => ({
    ...splitCheckInId(id),
    isChecked: checkIn !== null,
  }));
  return groupBy(changes, ({ goalId }) => goalId);
}

/** Returns undefined when a change precedes `recent.from`, which requires a new read. */
function patchRecentCheckIns(recent: RecentCheckIns, changes: readonly CheckInChange[] = []) {
  if (changes.some(({ day }) => day < recent.from)) return undefined;
  return updateRecentCheckIns(recent, changes);
}

/** Unchanged summaries keep their identity, so a check-in renders only its own row. */
function patchGoalSummaries(goalSummaries: readonly GoalSummary[], changeSet: ChangeSet) {
  if (changeSet.records.goal) return undefined;
  const changesByGoal = groupChangesByGoal(changeSet);
  const patched: GoalSummary[] = [];
  for (const goalSummary of goalSummaries) {
    const recent = patchRecentCheckIns(goalSummary.recent, changesByGoal.get(goalSummary.goal.id));
    if (!recent) return undefined;
    patched.push(recent === goalSummary.recent ? goalSummary : { ...goalSummary, recent });
  }
  return patched;
}

export const goalListStore = defineQueryStore<readonly GoalSummary[]>({
  kinds: ['goal', 'checkIn'],
  events: ['time'],
  read: ({ library, time }) =>
    library.read(async (reader) =>
      readGoalSummaries(reader, await readActiveGoals(reader), time.today()),
    ),
  patch: patchGoalSummaries,
});

interface GoalRecentCheckIns {
  readonly goalId: string;
  readonly recent: RecentCheckIns;
}

export const RECENT_CHECK_INS_QUERY: Query<GoalRecentCheckIns, [goalId: string]> = {
  kinds: ['checkIn'],
  events: ['time'],
  async read({ library, time }, goalId) {
    const [recent] = await readRecentCheckIns(library, [goalId], time.today());
    return { goalId, recent: recent! };
  },
  patch({ goalId, recent }, changeSet) {
    const patched = patchRecentCheckIns(recent, groupChangesByGoal(changeSet).get(goalId));
    return patched && { goalId, recent: patched };
  },
};

export const GOAL_TOTALS_QUERY: Query<GoalTotals, [goalId: string]> = {
  kinds: ['checkIn'],
  events: ['time'],
  read: ({ library, time }, goalId) => readGoalTotals(library, goalId, time.today()),
};

interface MonthCheckIns {
  readonly goalId: string;
  /** The first day of the month. */
  readonly month: IsoDate;
  readonly days: readonly IsoDate[];
}

export const MONTH_CHECK_INS_QUERY: Query<MonthCheckIns, [goalId: string, month: IsoDate]> = {
  kinds: ['checkIn'],
  async read({ library }, goalId, month) {
    return { goalId, month, days: await readMonthCheckIns(library, goalId, month) };
  },
  patch({ goalId, month, days }, changeSet) {
    const changes = groupChangesByGoal(changeSet).get(goalId) ?? [];
    const changesInMonth = changes.filter(({ day }) => monthStart(day) === month);
    return { goalId, month, days: applyCheckInChanges(days, changesInMonth) };
  },
};
