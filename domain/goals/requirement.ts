import { DAYS_PER_WEEK } from '@/constants/time';
import { dateOfOrdinal, dayOrdinal, monthEnd, monthStart } from '@/domain/calendar/iso-date';
import type { Schedule } from '@/domain/records/schedule-schema';

import { meetsTarget } from './check-in-value';
import { getSpan, type GoalHistory } from './history';
import { getWeekday, getWeekFirstOrdinal } from './schedule';

/** The state of one week or month of a `weekly` or `monthly` schedule. */
export interface PeriodProgress {
  readonly completedCount: number;
  readonly requiredCount: number;
}

function getPeriod({ kind, weekStart = 1 }: Schedule, ordinal: number) {
  if (kind === 'monthly') {
    const date = dateOfOrdinal(ordinal);
    return { first: dayOrdinal(monthStart(date)), last: dayOrdinal(monthEnd(date)) };
  }
  const first = getWeekFirstOrdinal(ordinal, weekStart);
  return { first, last: first + DAYS_PER_WEEK - 1 };
}

/**
 * Counts the completed days of the period around `ordinal`, up to `countedUntil`. The requirement
 * is prorated to the days that are in the history, under the same schedule and not skipped.
 */
export function computePeriodProgress(
  history: GoalHistory,
  ordinal: number,
  countedUntil = ordinal,
): PeriodProgress {
  const { schedule, firstOrdinal, lastOrdinal } = getSpan(history, ordinal);
  const period = getPeriod(schedule, ordinal);
  const first = Math.max(period.first, firstOrdinal, history.firstOrdinal);
  const last = Math.min(period.last, lastOrdinal);
  let openCount = 0;
  let completedCount = 0;
  for (let day = first; day <= last; day++) {
    const value = history.values.get(day);
    if (value !== 'skipped') openCount++;
    if (day <= countedUntil && meetsTarget(value, schedule)) completedCount++;
  }
  const dayCount = period.last - period.first + 1;
  // February cannot hold 30 check-ins.
  const times = Math.min(schedule.times ?? 0, dayCount);
  return { completedCount, requiredCount: Math.floor((times * openCount) / dayCount) };
}

function countShortfall({ completedCount, requiredCount }: PeriodProgress): number {
  return Math.max(0, requiredCount - completedCount);
}

function isListedDay({ kind, weekdays = [] }: Schedule, ordinal: number): boolean {
  return kind === 'daily' || weekdays.includes(getWeekday(ordinal));
}

export function isCompletedOn(history: GoalHistory, ordinal: number): boolean {
  return meetsTarget(history.values.get(ordinal), getSpan(history, ordinal).schedule);
}

/** How many required check-ins are lacking once day `ordinal` has ended. Any is a miss. */
export function countMissedCheckIns(history: GoalHistory, ordinal: number): number {
  if (ordinal < history.firstOrdinal) return 0;
  const { schedule } = getSpan(history, ordinal);
  switch (schedule.kind) {
    case 'daily':
    case 'weekdays': {
      const value = history.values.get(ordinal);
      if (value === 'skipped' || meetsTarget(value, schedule)) return 0;
      return isListedDay(schedule, ordinal) ? 1 : 0;
    }
    case 'weekly':
      if (getWeekday(ordinal + 1) !== schedule.weekStart) return 0;
      return countShortfall(computePeriodProgress(history, ordinal));
    case 'monthly':
      if (!dateOfOrdinal(ordinal + 1).endsWith('-01')) return 0;
      return countShortfall(computePeriodProgress(history, ordinal));
    case 'paused':
      return 0;
  }
}

/** Does not depend on whether day `ordinal` itself is completed. */
export function isDueOn(history: GoalHistory, ordinal: number): boolean {
  if (ordinal < dayOrdinal(history.goal.startDate)) return false;
  if (history.values.get(ordinal) === 'skipped') return false;
  const { schedule } = getSpan(history, ordinal);
  switch (schedule.kind) {
    case 'daily':
    case 'weekdays':
      return isListedDay(schedule, ordinal);
    case 'weekly':
    case 'monthly':
      return countShortfall(computePeriodProgress(history, ordinal, ordinal - 1)) > 0;
    case 'paused':
      return false;
  }
}

export function isOpenOn(history: GoalHistory, ordinal: number): boolean {
  return isDueOn(history, ordinal) && !isCompletedOn(history, ordinal);
}

/** The first day from `fromOrdinal` that is due and not completed. Null if paused until resumed. */
export function findNextOpenDay(history: GoalHistory, fromOrdinal: number): number | null {
  let ordinal = Math.max(fromOrdinal, dayOrdinal(history.goal.startDate));
  while (Number.isFinite(ordinal)) {
    if (isOpenOn(history, ordinal)) return ordinal;
    const { schedule, lastOrdinal } = getSpan(history, ordinal);
    ordinal = (schedule.kind === 'paused' ? lastOrdinal : ordinal) + 1;
  }
  return null;
}
