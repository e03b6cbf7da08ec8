import { LIMITS } from '@/constants/limits';
import type { IsoDate } from '@/domain/calendar/iso-date';
import type { CheckInValue } from '@/domain/goals/check-in-value';

const YES_MANUAL = 2;
const SKIP = 3;
const AMOUNT_SCALE = 1000;

// From version 2.3.1, Loop writes these values by name, also for numeric habits.
const CODE_BY_NAME = new Map([
  ['UNKNOWN', -1],
  ['NO', 0],
  ['YES_AUTO', 1],
  ['YES_MANUAL', YES_MANUAL],
  ['SKIP', SKIP],
]);

/** One row of a habit's Checkmarks.csv. */
export interface Checkmark {
  readonly day: IsoDate;
  /** A state, or an amount in thousandths. */
  readonly code: number;
  readonly note: string;
}

/** Returns undefined for text that is neither a state nor an amount within the limit. */
export function parseCheckmarkCode(text: string): number | undefined {
  const code = CODE_BY_NAME.get(text.toUpperCase()) ?? (/^-?\d+$/.test(text) ? Number(text) : NaN);
  return code <= LIMITS.goalAmount * AMOUNT_SCALE ? code : undefined;
}

export function hasAmount({ code }: Checkmark): boolean {
  return code > SKIP;
}

/** Undefined for a day without an answer, or one that Loop filled in automatically. */
export function getCheckmarkValue(
  { code }: Checkmark,
  isNumeric: boolean,
): CheckInValue | undefined {
  if (code === SKIP) return 'skipped';
  if (isNumeric) return code < 0 ? undefined : code / AMOUNT_SCALE;
  return code === YES_MANUAL ? 'done' : undefined;
}
