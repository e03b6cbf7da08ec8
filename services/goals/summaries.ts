import { addDays, daysBetween, type IsoDate } from '@/domain/calendar/iso-date';
import { RECENT_DAY_COUNT, type RecentCheckIns } from '@/domain/goals/streak';
import type { Goal } from '@/domain/records/kinds';
import type { Reader } from '@/services/library/reader';

export interface GoalSummary {
  readonly goal: Goal;
  /** The last seven days and any later ones. */
  readonly recent: RecentCheckIns;
}

// `runStart` scans the index backwards from ?2 and stops at the first missing day.
const RECENT_CHECK_INS_SQL = `
SELECT
  (SELECT group_concat(day) FROM check_ins WHERE goalId = goal.value AND day >= ?2) AS days,
  CASE WHEN EXISTS (SELECT 1 FROM check_ins WHERE goalId = goal.value AND day = date(?2, '-1 day'))
  THEN (
    SELECT day FROM check_ins AS first
    WHERE goalId = goal.value AND day < ?2 AND NOT EXISTS (
      SELECT 1 FROM check_ins WHERE goalId = goal.value AND day = date(first.day, '-1 day'))
    ORDER BY day DESC LIMIT 1)
  END AS runStart
FROM json_each(?1) AS goal ORDER BY goal.key`;

export function readActiveGoals(reader: Reader): Promise<Goal[]> {
  return reader.select('goal', "WHERE state = 'active' ORDER BY sortIndex, id");
}

/** Returns one result for each of `goalIds`, in the same order. */
export async function readRecentCheckIns(
  reader: Reader,
  goalIds: readonly string[],
  today: IsoDate,
): Promise<RecentCheckIns[]> {
  const from = addDays(today, 1 - RECENT_DAY_COUNT);
  const rows = await reader.all<{ days: string | null; runStart: IsoDate | null }>(
    RECENT_CHECK_INS_SQL,
    [JSON.stringify(goalIds), from],
  );
  return rows.map(({ days, runStart }) => ({
    from,
    days: days?.split(',') ?? [],
    runBefore: runStart ? daysBetween(runStart, from) : 0,
  }));
}

export async function readGoalSummaries(
  reader: Reader,
  goals: readonly Goal[],
  today: IsoDate,
): Promise<GoalSummary[]> {
  const goalIds = goals.map(({ id }) => id);
  const recentCheckIns = await readRecentCheckIns(reader, goalIds, today);
  return goals.map((goal, index) => ({ goal, recent: recentCheckIns[index]! }));
}
