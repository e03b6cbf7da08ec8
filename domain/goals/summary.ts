import { dayOrdinal, type IsoDate } from '@/domain/calendar/iso-date';
import type { TimeOfDay } from '@/domain/calendar/local-time';
import type { Goal } from '@/domain/records/kinds';
import type { Schedule } from '@/domain/records/schedule-schema';

import { getAmount, meetsTarget, type CheckInValue } from './check-in-value';
import { getSpan, RECENT_DAY_COUNT, type GoalHistory } from './history';
import { computePeriodProgress, isDueOn, isOpenOn, type PeriodProgress } from './requirement';
import { computeStreak } from './streak';

const LATE_CHECK_IN_END: TimeOfDay = '04:00';

/** A Goal's state on one day, for every screen, card, reminder and widget. */
export interface GoalSummary {
  /** Has the title, icon, `color` and `unit`. */
  readonly goal: Goal;
  readonly day: IsoDate;
  /** The schedule that governs `day`. Its `target` is set if the Goal counts an amount. */
  readonly schedule: Schedule;
  readonly value: CheckInValue | undefined;
  readonly amount: number;
  readonly isStarted: boolean;
  /** Stays true once the day is completed. */
  readonly isDue: boolean;
  readonly isCompleted: boolean;
  /** The day before was due, and is not completed. */
  readonly isPreviousDayOpen: boolean;
  readonly streak: number;
  /** Null unless the schedule is `weekly` or `monthly`. */
  readonly period: PeriodProgress | null;
}

/** `open` is a required day without progress, and `rest` a day that is not required. */
export type DayStatus = 'completed' | 'partial' | 'skipped' | 'paused' | 'open' | 'rest';

function hasPeriods({ kind }: Schedule): boolean {
  return kind === 'weekly' || kind === 'monthly';
}

export function summarizeGoal(history: GoalHistory, day: IsoDate): GoalSummary {
  const { goal, values } = history;
  const ordinal = dayOrdinal(day);
  const { schedule } = getSpan(history, ordinal);
  const value = values.get(ordinal);
  return {
    goal,
    day,
    schedule,
    value,
    amount: getAmount(value, schedule),
    isStarted: goal.startDate <= day,
    isDue: isDueOn(history, ordinal),
    isCompleted: meetsTarget(value, schedule),
    isPreviousDayOpen: isOpenOn(history, ordinal - 1),
    streak: computeStreak(history, ordinal).streak,
    period: hasPeriods(schedule) ? computePeriodProgress(history, ordinal) : null,
  };
}

/** Whether a check-in at the local `time` may have been meant for the day before. */
export function isLateCheckIn({ isPreviousDayOpen }: GoalSummary, time: TimeOfDay): boolean {
  return isPreviousDayOpen && time < LATE_CHECK_IN_END;
}

/** The two numbers of "1 of 3 today". */
export function countDueGoals(summaries: readonly Pick<GoalSummary, 'isDue' | 'isCompleted'>[]) {
  const due = summaries.filter(({ isDue }) => isDue);
  return {
    checkedCount: due.filter(({ isCompleted }) => isCompleted).length,
    goalCount: due.length,
  };
}

export function getDayStatus(
  history: GoalHistory,
  ordinal: number,
  todayOrdinal: number,
): DayStatus {
  if (ordinal < history.firstOrdinal || ordinal > todayOrdinal) return 'rest';
  const { schedule } = getSpan(history, ordinal);
  const value = history.values.get(ordinal);
  if (value === 'skipped') return 'skipped';
  if (meetsTarget(value, schedule)) return 'completed';
  if (getAmount(value, schedule) > 0) return 'partial';
  if (schedule.kind === 'paused') return 'paused';
  // A week or month requires no particular past day.
  if (hasPeriods(schedule) && ordinal < todayOrdinal) return 'rest';
  return isDueOn(history, ordinal) ? 'open' : 'rest';
}

/** The status of each of the last seven days, oldest first. */
export function listRecentStatuses(history: GoalHistory, today: IsoDate): DayStatus[] {
  const todayOrdinal = dayOrdinal(today);
  return Array.from({ length: RECENT_DAY_COUNT }, (_, index) =>
    getDayStatus(history, todayOrdinal + 1 - RECENT_DAY_COUNT + index, todayOrdinal),
  );
}
