import { dayOrdinal, daysBetween, LAST_DATE, type IsoDate } from '@/domain/calendar/iso-date';
import { bySortIndex } from '@/domain/ordering';
import type { Category, Day } from '@/domain/records/kinds';
import type { Settings } from '@/domain/settings';

import { countDay, type DayCount } from './count';
import { nextMilestones } from './milestones';
import type { OccasionDay } from './occasion-age';

/** The fields of a Day that the list renders and sorts by. */
export type DaySummary = OccasionDay &
  Pick<Day, 'id' | 'title' | 'categoryId' | 'coverImageId' | 'pinned' | 'sortIndex'>;

export interface DayOrder {
  readonly sort: Settings['daySort'];
  readonly today: IsoDate;
}

interface RankedDay {
  readonly day: DaySummary;
  /** Cached, so that one edit does not recompute the next occurrence of every Day. */
  readonly rank: number;
}

/** The active Days in display order: all of them, or a prefix when `isComplete` is false. */
export interface SortedDays {
  readonly order: DayOrder;
  readonly entries: readonly RankedDay[];
  readonly isComplete: boolean;
}

/** Filter values beside category ids. An id cannot contain a colon. */
export const ALL_CATEGORIES = ':all';
export const UNCATEGORISED = ':uncategorised';

/**
 * The ordinal of the Day's next occurrence, or of a count-up's next milestone. Days with neither
 * rank after those, the most recent first.
 */
export function computeSoonestRank(day: OccasionDay, count: DayCount, today: IsoDate): number {
  if (count.direction !== 'since') return dayOrdinal(count.target);
  const [milestone] = nextMilestones(day, today, 1);
  if (milestone) return dayOrdinal(milestone.date);
  return dayOrdinal(LAST_DATE) + daysBetween(count.target, LAST_DATE);
}

export function rankDay(day: DaySummary, { sort, today }: DayOrder): RankedDay {
  return { day, rank: sort === 'own' ? 0 : computeSoonestRank(day, countDay(day, today), today) };
}

export function compareDays(first: RankedDay, second: RankedDay): number {
  return (
    Number(second.day.pinned) - Number(first.day.pinned) ||
    first.rank - second.rank ||
    bySortIndex(first.day, second.day)
  );
}

/** Applies committed changes in memory. A null value in `changedDays` is a deletion. */
export function applyDayChanges(
  list: SortedDays,
  changedDays: ReadonlyMap<string, Day | null>,
): SortedDays {
  const lastEntry = list.entries.at(-1);
  const entries = list.entries.filter(({ day }) => !changedDays.has(day.id));
  for (const day of changedDays.values()) {
    if (day?.state !== 'active') continue;
    const entry = rankDay(day, list.order);
    // Past the end of a prefix, rows that are not loaded could precede this one.
    if (list.isComplete || (lastEntry && compareDays(entry, lastEntry) <= 0)) entries.push(entry);
  }
  return { ...list, entries: entries.sort(compareDays) };
}

/** A Day whose category is missing counts as uncategorised. */
export function filterDays(
  { entries }: SortedDays,
  filter: string,
  categories: readonly Category[],
): DaySummary[] {
  const days = entries.map(({ day }) => day);
  if (filter === ALL_CATEGORIES) return days;
  if (filter !== UNCATEGORISED) return days.filter((day) => day.categoryId === filter);
  return days.filter((day) => !categories.some(({ id }) => id === day.categoryId));
}
