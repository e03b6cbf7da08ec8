import { LIMITS } from '@/constants/limits';
import { DAY_MS } from '@/constants/time';

export const TRASH_RETENTION_MS = LIMITS.trashDays * DAY_MS;

/** Rounds up, so 0 means that the next launch purges the item. */
export function countRemainingDays(trashedAt: string, now: number): number {
  const remainingDays = Math.ceil((Date.parse(trashedAt) + TRASH_RETENTION_MS - now) / DAY_MS);
  return Math.min(LIMITS.trashDays, Math.max(0, remainingDays));
}
