import { addDays, type IsoDate } from '@/domain/calendar/iso-date';
import { isMourningHoliday } from '@/domain/holidays/schedule';
import type { Day, Entry } from '@/domain/records/kinds';

import { listMemoryDates } from './memory-dates';
import { nextMilestones, type Milestone } from './milestones';
import type { OccasionDay } from './occasion-age';
import { listOccurrences } from './occurrences';
import { repeatsWithinYear } from './schedule';

/** How many days after an arrival its memory is still offered. */
const OFFER_DAY_COUNT = 3;
/** A round count and a whole year can fall in the same offer period. */
const MAX_RECENT_MILESTONES = 2;

/** A date on which a Day occurs or reaches a milestone. */
export interface Arrival {
  readonly date: IsoDate;
  /** Null for an occurrence. */
  readonly milestone: Milestone | null;
}

export interface DayArrival extends Arrival {
  readonly day: Day;
}

export type EntryLink = Pick<Entry, 'date' | 'dayId'>;

/** The earliest arrival whose memory is still offered on `today`. */
export function getOfferStart(today: IsoDate): IsoDate {
  return addDays(today, -OFFER_DAY_COUNT);
}

/** The latest arrival from `getOfferStart(today)` to `today`. An occurrence wins a tie. */
export function findRecentArrival(day: OccasionDay, today: IsoDate): Arrival | null {
  const start = getOfferStart(today);
  const occurrence = listOccurrences(day, start, today).at(-1);
  const milestone = nextMilestones(day, start, MAX_RECENT_MILESTONES)
    .filter(({ date }) => date <= today)
    .at(-1);
  if (milestone && (!occurrence || milestone.date > occurrence)) {
    return { date: milestone.date, milestone };
  }
  return occurrence ? { date: occurrence, milestone: null } : null;
}

/** Null for an archived or trashed Day. */
export function findDayArrival(day: Day, today: IsoDate): DayArrival | null {
  const arrival = day.state === 'active' ? findRecentArrival(day, today) : null;
  return arrival && { ...arrival, day };
}

/** False for a frequent repeat, and for the date on which a count-up was restarted. */
export function canOfferMemory({ day, date }: DayArrival): boolean {
  const isRestart = date === day.date && day.previousStarts.length > 0;
  return !isRestart && !repeatsWithinYear(day);
}

export function isCelebratedOn(arrival: DayArrival, today: IsoDate): boolean {
  if (arrival.date !== today || !canOfferMemory(arrival)) return false;
  switch (arrival.day.occasion) {
    case 'event':
    case 'birthday':
    case 'anniversary':
      return true;
    case 'holiday':
      return !isMourningHoliday(arrival.day);
    case 'memorial':
    case 'deadline':
      return false;
  }
}

/**
 * True if an entry is linked to the Day since its arrival, or has that date and no link. An
 * unlinked entry counts only where Through the years lists it, which excludes a round day count.
 */
export function hasMemory({ day, date }: DayArrival, entries: readonly EntryLink[]): boolean {
  if (entries.some((entry) => entry.dayId === day.id && entry.date >= date)) return true;
  const hasUnlinkedEntry = entries.some((entry) => entry.dayId === null && entry.date === date);
  return hasUnlinkedEntry && listMemoryDates(day, date, date).includes(date);
}
