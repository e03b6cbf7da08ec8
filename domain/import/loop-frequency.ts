import { DAYS_PER_WEEK } from '@/constants/time';
import type { ScheduleRule } from '@/domain/goals/schedule';

/** The intervals that Loop shows as "times per month". */
const MONTH_INTERVALS = [30, 31];
const SHORTEST_MONTH_DAYS = 28;
const LONGEST_MONTH_DAYS = 31;

/** Loop's frequency: `times` check-ins in every `dayCount` days. */
export interface LoopFrequency {
  readonly times: number;
  readonly dayCount: number;
}

/** Returns the same schedule if there is one, else the nearest easier one, else once a month. */
export function mapLoopFrequency(
  { times, dayCount }: LoopFrequency,
  weekStart: number,
): { rule: ScheduleRule; isExact: boolean } {
  if (times >= dayCount) return { rule: { kind: 'daily' }, isExact: true };
  if (MONTH_INTERVALS.includes(dayCount))
    return { rule: { kind: 'monthly', times }, isExact: true };

  const weeklyTimes = Math.floor((times * DAYS_PER_WEEK) / dayCount);
  const monthlyTimes = Math.max(1, Math.floor((times * SHORTEST_MONTH_DAYS) / dayCount));
  const isWeeklyNearer = weeklyTimes / DAYS_PER_WEEK >= monthlyTimes / LONGEST_MONTH_DAYS;
  return {
    rule: isWeeklyNearer
      ? { kind: 'weekly', times: weeklyTimes, weekStart }
      : { kind: 'monthly', times: monthlyTimes },
    isExact: dayCount === DAYS_PER_WEEK,
  };
}
