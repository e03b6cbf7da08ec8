import { LIMITS } from '@/constants/limits';
import { DAY_MS } from '@/constants/time';

import { MAX_CLOCK_STEP_MS } from './retention-clock';

const TRASH_RETENTION_MS = LIMITS.trashDays * DAY_MS;

export interface TrashPeriod {
  readonly trashedAt: string;
  /** Whether `trashedAt` came from a clock that was behind. */
  readonly isBackdated: boolean;
  /** The time on the retention clock since a launch first found the item in the Trash. */
  readonly countedMs: number;
}

/** Whether `trashedAt` is well before `checkedAt`, at which the item was not in the Trash. */
export function isBackdated(trashedAt: string, checkedAt: number): boolean {
  return Date.parse(trashedAt) < checkedAt - DAY_MS;
}

/** Rounds up, so 0 means that the item leaves the Trash at the next launch. */
export function countRemainingDays(period: TrashPeriod, now: number): number {
  const datedAgeMs = period.isBackdated ? 0 : now - Date.parse(period.trashedAt);
  const ageMs = Math.max(datedAgeMs, period.countedMs);
  return Math.max(0, Math.ceil((TRASH_RETENTION_MS - ageMs) / DAY_MS));
}

/** The margin of one clock step means that a jump of the device clock cannot shorten the period. */
export function isExpiryConfirmed({ trashedAt, countedMs }: TrashPeriod, now: number): boolean {
  const datedAgeMs = now - Date.parse(trashedAt);
  const isWithinDatedPeriod = datedAgeMs >= 0 && datedAgeMs < TRASH_RETENTION_MS;
  return !isWithinDatedPeriod && countedMs >= TRASH_RETENTION_MS + MAX_CLOCK_STEP_MS;
}
