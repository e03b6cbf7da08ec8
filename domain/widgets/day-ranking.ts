import type { IsoDate } from '@/domain/calendar/iso-date';
import { countDay } from '@/domain/days/count';
import type { DaySummary } from '@/domain/days/list';
import { bySortIndex } from '@/domain/ordering';

export interface DayTarget {
  readonly day: DaySummary;
  readonly target: IsoDate;
  /** True once the Day has no further occurrence. */
  readonly isPast: boolean;
}

/** Returns the Days in widget order. `today` must not decrease between calls. */
export type DayRanker = (today: IsoDate) => readonly DayTarget[];

function findTarget(day: DaySummary, today: IsoDate): DayTarget {
  const { target, direction } = countDay(day, today);
  return { day, target, isPast: direction === 'since' };
}

function compareTargets(first: DayTarget, second: DayTarget): number {
  if (first.day.pinned !== second.day.pinned) return first.day.pinned ? -1 : 1;
  if (first.isPast !== second.isPast) return first.isPast ? 1 : -1;
  if (first.target === second.target) return bySortIndex(first.day, second.day);
  const chronologicalOrder = first.target < second.target ? -1 : 1;
  return first.isPast ? -chronologicalOrder : chronologicalOrder;
}

/**
 * Ranks like the list's `soonest` order. Sorting afresh for each date of a timeline would compute
 * every occurrence 60 times, so a target is recomputed only after it has passed.
 */
export function createDayRanker(days: readonly DaySummary[]): DayRanker {
  let ranking: readonly DayTarget[] | undefined;
  return (today) => {
    const isExpired = ({ target, isPast }: DayTarget) => !isPast && target < today;
    ranking ??= days.map((day) => findTarget(day, today)).sort(compareTargets);
    if (ranking.some(isExpired)) {
      ranking = ranking
        .map((entry) => (isExpired(entry) ? findTarget(entry.day, today) : entry))
        .sort(compareTargets);
    }
    return ranking;
  };
}
