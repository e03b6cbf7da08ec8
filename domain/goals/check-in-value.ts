import { LIMITS } from '@/constants/limits';
import type { CheckIn } from '@/domain/records/kinds';
import type { Schedule } from '@/domain/records/schedule-schema';

/** What a check-in records. A number is an amount; `done` completes the day whatever its target. */
export type CheckInValue = 'done' | 'skipped' | number;

export interface CheckInContent {
  readonly value: CheckInValue | undefined;
  readonly note: string | null;
}

type ValueFields = Pick<CheckIn, 'amount' | 'isSkipped'>;
type Target = Pick<Schedule, 'target'>;

export const AMOUNT_DECIMALS = 3;

export function getCheckInValue({ amount, isSkipped }: ValueFields): CheckInValue {
  return isSkipped ? 'skipped' : (amount ?? 'done');
}

export function getCheckInContent(checkIn: CheckIn | undefined): CheckInContent {
  return { value: checkIn && getCheckInValue(checkIn), note: checkIn?.note ?? null };
}

export function getValueFields(value: CheckInValue): ValueFields {
  return { amount: typeof value === 'number' ? value : null, isSkipped: value === 'skipped' };
}

export function meetsTarget(value: CheckInValue | undefined, { target = 1 }: Target): boolean {
  return value === 'done' || (typeof value === 'number' && value >= target);
}

export function getAmount(value: CheckInValue | undefined, { target = 1 }: Target): number {
  if (value === 'done') return target;
  return typeof value === 'number' ? value : 0;
}

/** Rounds away binary fractions, so that 0.57 + 1 meets a target of 1.57. */
export function addToAmount(amount: number, step: number): number {
  const sum = Number((amount + step).toFixed(AMOUNT_DECIMALS));
  return Math.min(Math.max(sum, 0), LIMITS.goalAmount);
}

/** Completes the day, or clears it if it is completed. */
export function toggleValue(
  value: CheckInValue | undefined,
  schedule: Target,
): CheckInValue | undefined {
  return meetsTarget(value, schedule) ? undefined : (schedule.target ?? 'done');
}

/** One tap on a Goal's ring adds one if the schedule has a target, and toggles the day otherwise. */
export function getValueAfterTap(
  value: CheckInValue | undefined,
  schedule: Target,
): CheckInValue | undefined {
  if (schedule.target === undefined) return toggleValue(value, schedule);
  return addToAmount(getAmount(value, schedule), 1);
}
