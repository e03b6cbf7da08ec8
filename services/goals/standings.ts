import { addDays, daysBetween, type IsoDate } from '@/domain/calendar/iso-date';
import type { RecentCheckIns } from '@/domain/goals/streak';
import type { Goal } from '@/domain/records/kinds';
import type { Reader } from '@/services/library/reader';

export interface GoalStanding {
  readonly goal: Goal;
  /** The last seven days and any later ones. */
  readonly recent: RecentCheckIns;
}

// The run is walked back through the index only until its first gap.
const STANDINGS = `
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

export async function readStandings(
  reader: Reader,
  goals: readonly Goal[],
  today: IsoDate,
): Promise<GoalStanding[]> {
  const from = addDays(today, -6);
  const rows = await reader.all<{ days: string | null; runStart: IsoDate | null }>(STANDINGS, [
    JSON.stringify(goals.map(({ id }) => id)),
    from,
  ]);
  return goals.map((goal, index) => {
    const { days, runStart } = rows[index] ?? {};
    const runBefore = runStart ? daysBetween(runStart, from) : 0;
    return { goal, recent: { from, days: days?.split(',') ?? [], runBefore } };
  });
}
