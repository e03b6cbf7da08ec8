import { DAYS_PER_WEEK, MONTHS_PER_YEAR } from '@/constants/time';
import { breakdown } from '@/domain/calendar/breakdown';
import { daysBetween, type IsoDate } from '@/domain/calendar/iso-date';
import type { Day } from '@/domain/records/kinds';

import { anniversaryAt, toYearlySchedule, type DatedDay } from './anniversary';
import { lastOccurrence, nextOccurrence } from './occurrences';

const MONTHS_COUNTED_IN_WEEKS = 6;
const YEARS_COUNTED_IN_MONTHS = 2;

export type OccasionDay = DatedDay & Pick<Day, 'occasion'>;

export type OccasionAge =
  /** The date completes `years`. */
  | { readonly type: 'anniversary'; readonly years: number }
  /** The date lies between two birthdays. */
  | { readonly type: 'years'; readonly years: number }
  | { readonly type: 'weeks' | 'months'; readonly amount: number; readonly days: number };

function findAnniversaryOn(day: DatedDay, date: IsoDate): number | null {
  const yearly = day.repeat === 'yearly' ? day : toYearlySchedule(day);
  return nextOccurrence(yearly, date) === date ? anniversaryAt(yearly, date) : null;
}

function countWholeYears(day: DatedDay, date: IsoDate): number {
  const yearly = { ...toYearlySchedule(day), repeatUntil: date };
  return anniversaryAt(yearly, lastOccurrence(yearly)) ?? 0;
}

function computePersonAge(day: DatedDay, date: IsoDate): OccasionAge {
  const years = countWholeYears(day, date);
  if (years >= YEARS_COUNTED_IN_MONTHS) return { type: 'years', years };
  const elapsed = breakdown(day.date, date);
  const months = elapsed.years * MONTHS_PER_YEAR + elapsed.months;
  if (months >= MONTHS_COUNTED_IN_WEEKS) {
    return { type: 'months', amount: months, days: elapsed.days };
  }
  const days = daysBetween(day.date, date);
  return { type: 'weeks', amount: Math.floor(days / DAYS_PER_WEEK), days: days % DAYS_PER_WEEK };
}

/** Whether the time since the Day's first date means anything. */
export function countsFromStart({
  occasion,
  yearKnown,
}: Pick<Day, 'occasion' | 'yearKnown'>): boolean {
  switch (occasion) {
    case 'event':
    case 'birthday':
    case 'anniversary':
    case 'memorial':
      return yearKnown;
    case 'deadline':
    case 'holiday':
      return false;
  }
}

/** What the Day's occasion counts on `date`. Null when it counts nothing then. */
export function computeOccasionAge(day: OccasionDay, date: IsoDate): OccasionAge | null {
  if (!day.yearKnown || date <= day.date) return null;
  const years = findAnniversaryOn(day, date);
  const anniversary = years === null ? null : ({ type: 'anniversary', years } as const);
  switch (day.occasion) {
    case 'birthday':
      return anniversary ?? computePersonAge(day, date);
    case 'anniversary':
    case 'memorial':
      return anniversary;
    case 'event':
      return day.repeat === 'none' || day.repeat === 'yearly' ? anniversary : null;
    case 'deadline':
    case 'holiday':
      return null;
  }
}
