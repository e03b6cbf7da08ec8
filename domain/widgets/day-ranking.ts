import { dayOrdinal, type IsoDate } from '@/domain/calendar/iso-date';
import { countDay } from '@/domain/days/count';
import { computeSoonestRank, type DaySummary } from '@/domain/days/list';
import { bySortIndex } from '@/domain/ordering';

export interface DayTarget {
  readonly day: DaySummary;
  readonly target: IsoDate;
  /** True once the Day has no further occurrence. */
  readonly isPast: boolean;
  readonly rank: number;
}

/** Returns the Days in widget order. `today` must not decrease between calls. */
export type DayRanker = (today: IsoDate) => readonly DayTarget[];

export function findTarget(day: DaySummary, today: IsoDate): DayTarget {
  const count = countDay(day, today);
  const rank = computeSoonestRank(day, count, today);
  return { day, target: count.target, isPast: count.direction === 'since', rank };
}

function compareTargets(first: DayTarget, second: DayTarget): number {
  if (first.day.pinned !== second.day.pinned) return first.day.pinned ? -1 : 1;
  return first.rank - second.rank || bySortIndex(first.day, second.day);
}

/**
 * Ranks like the list's `soonest` order. Sorting afresh for each date of a timeline would compute
 * every occurrence 60 times, so a target is recomputed only after it has passed.
 */
export function createDayRanker(currentTargets: readonly DayTarget[]): DayRanker {
  let ranking = [...currentTargets].sort(compareTargets);
  return (today) => {
    const todayOrdinal = dayOrdinal(today);
    const isExpired = ({ rank }: DayTarget) => rank < todayOrdinal;
    if (ranking.some(isExpired)) {
      ranking = ranking
        .map((entry) => (isExpired(entry) ? findTarget(entry.day, today) : entry))
        .sort(compareTargets);
    }
    return ranking;
  };
}
