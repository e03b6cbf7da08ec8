import { monthEnd, monthStart, type IsoDate } from '@/domain/calendar/iso-date';
import type { Reader } from '@/services/library/reader';

export interface GoalTotals {
  readonly bestStreak: number;
  readonly checkInCount: number;
}

// Consecutive days share the same difference between day number and row number.
const TOTALS_SQL = `
SELECT coalesce(max(dayCount), 0) AS bestStreak, coalesce(sum(dayCount), 0) AS checkInCount
FROM (
  SELECT count(*) AS dayCount
  FROM (
    SELECT julianday(day) - row_number() OVER (ORDER BY day) AS streakKey
    FROM check_ins WHERE goalId = ? AND day <= ?)
  GROUP BY streakKey)`;

/** Excludes check-ins after `today`, which a time zone change can produce. */
export async function readGoalTotals(
  reader: Reader,
  goalId: string,
  today: IsoDate,
): Promise<GoalTotals> {
  const [totals] = await reader.all<GoalTotals>(TOTALS_SQL, [goalId, today]);
  return totals!;
}

/** The checked days in the month that contains `month`. */
export async function readMonthCheckIns(
  reader: Reader,
  goalId: string,
  month: IsoDate,
): Promise<IsoDate[]> {
  const rows = await reader.all<{ day: IsoDate }>(
    'SELECT day FROM check_ins WHERE goalId = ? AND day BETWEEN ? AND ?',
    [goalId, monthStart(month), monthEnd(month)],
  );
  return rows.map(({ day }) => day);
}
