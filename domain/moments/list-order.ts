import { MINUTE_MS } from '@/constants/time';
import { isoInstant } from '@/domain/calendar/local-time';
import type { Moment } from '@/domain/records/kinds';

export type MomentSummary = Pick<
  Moment,
  | 'id'
  | 'title'
  | 'targetAt'
  | 'startedAt'
  | 'timeZone'
  | 'timerSeconds'
  | 'alertMinutes'
  | 'ignoresDnd'
>;

/** A reached Moment keeps its position this long, so its row does not move as it hits zero. */
const REORDER_DELAY_MS = MINUTE_MS;

/** The number of leading `moments`, sorted by `targetAt`, that belong after the upcoming ones. */
export function countPastMoments(moments: readonly MomentSummary[], now: number): number {
  const cutoff = isoInstant(now - REORDER_DELAY_MS);
  const firstUpcomingIndex = moments.findIndex(({ targetAt }) => targetAt > cutoff);
  return firstUpcomingIndex === -1 ? moments.length : firstUpcomingIndex;
}

/** Upcoming Moments, soonest first, then past ones, latest first. */
export function orderMoments(
  moments: readonly MomentSummary[],
  pastCount: number,
): MomentSummary[] {
  return [...moments.slice(pastCount), ...moments.slice(0, pastCount).reverse()];
}
