import { dayOrdinal, type IsoDate } from '@/domain/calendar/iso-date';
import type { Goal } from '@/domain/records/kinds';
import type { Schedule } from '@/domain/records/schedule-schema';

import type { CheckInValue } from './check-in-value';

/** The number of days, ending today, that a Goal's row shows. */
export const RECENT_DAY_COUNT = 7;

/** A schedule with the day ordinals that it governs, both inclusive. */
export interface ScheduleSpan {
  readonly schedule: Schedule;
  readonly firstOrdinal: number;
  readonly lastOrdinal: number;
}

/** The streak as it stood on one day, which replaces the check-ins that led to it. */
export interface StreakCheckpoint {
  readonly ordinal: number;
  readonly streak: number;
}

/** A Goal and its check-ins. Days are ordinals, since date strings are too slow to iterate. */
export interface GoalHistory {
  readonly goal: Goal;
  readonly spans: readonly ScheduleSpan[];
  /** With a `checkpoint`, this can omit days before the week or month that contains it. */
  readonly values: ReadonlyMap<number, CheckInValue>;
  /** The earlier of `goal.startDate` and the first check-in. */
  readonly firstOrdinal: number;
  readonly checkpoint?: StreakCheckpoint;
}

export interface CheckInChange {
  readonly day: IsoDate;
  /** Undefined removes the day's check-in. */
  readonly value: CheckInValue | undefined;
}

/** Pass `firstCheckInOrdinal` when `values` omits the earliest check-ins. */
export function createHistory(
  goal: Goal,
  values: GoalHistory['values'],
  firstCheckInOrdinal = findFirstOrdinal(values),
): GoalHistory {
  const spans = goal.schedules.map((schedule, index) => {
    const next = goal.schedules[index + 1];
    return {
      schedule,
      firstOrdinal: index === 0 ? -Infinity : dayOrdinal(schedule.from),
      lastOrdinal: next ? dayOrdinal(next.from) - 1 : Infinity,
    };
  });
  const firstOrdinal = Math.min(dayOrdinal(goal.startDate), firstCheckInOrdinal);
  return { goal, spans, values, firstOrdinal };
}

function findFirstOrdinal(values: GoalHistory['values']): number {
  let firstOrdinal = Infinity;
  for (const ordinal of values.keys()) firstOrdinal = Math.min(firstOrdinal, ordinal);
  return firstOrdinal;
}

export function getSpan({ spans }: GoalHistory, ordinal: number): ScheduleSpan {
  let index = spans.length - 1;
  while (spans[index]!.firstOrdinal > ordinal) index--;
  return spans[index]!;
}

/** False for a day that the checkpoint covers, whose change requires a new read. */
export function canApplyChange({ checkpoint }: GoalHistory, { day }: CheckInChange): boolean {
  return !checkpoint || dayOrdinal(day) > checkpoint.ordinal;
}

/** Applies the applicable `changes` in order. Returns `history` itself when there are none. */
export function applyCheckInChanges(
  history: GoalHistory,
  changes: readonly CheckInChange[],
): GoalHistory {
  const applicable = changes.filter((change) => canApplyChange(history, change));
  if (applicable.length === 0) return history;

  const values = new Map(history.values);
  for (const { day, value } of applicable) {
    if (value === undefined) values.delete(dayOrdinal(day));
    else values.set(dayOrdinal(day), value);
  }
  const isStartAffected = applicable.some(({ day }) => dayOrdinal(day) <= history.firstOrdinal);
  return isStartAffected ? createHistory(history.goal, values) : { ...history, values };
}
