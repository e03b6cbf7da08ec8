import { DAYS_PER_WEEK, MONTHS_PER_YEAR } from '@/constants/time';
import { computeEaster } from '@/domain/calendar/easter';
import {
  addDays,
  addMonths,
  clampedDate,
  dateParts,
  daysBetween,
  getIsoWeekday,
  LAST_DATE,
  monthEnd,
  monthsApart,
  monthStart,
  type IsoDate,
} from '@/domain/calendar/iso-date';
import {
  findSolarTermDate,
  findSolarTermOn,
  LAST_SOLAR_TERM_YEAR,
} from '@/domain/lunar/solar-terms';

import type { DateSeries, DaySchedule, Frequency } from './schedule';

/** Numbers the occurrences of a rule from 0, so that a search takes constant time. */
interface IndexedRule {
  /** Null past the last supported date. */
  getDate(index: number): IsoDate | null;
  /** The index of the period that contains `date`. */
  getIndex(date: IsoDate): number;
}

/** Most months have no fifth Thursday, so a fifth counts as the last. */
export const MAX_WEEKDAY_ORDINAL = 4;

/** 2 for the second Thursday of a month. */
export function getWeekdayOrdinal(date: IsoDate): number {
  return Math.ceil(dateParts(date).day / DAYS_PER_WEEK);
}

/** Negative before Easter Sunday of the same year. */
export function countDaysFromEaster(date: IsoDate): number {
  return daysBetween(computeEaster(dateParts(date).year), date);
}

function addDaysWithinRange(date: IsoDate, days: number): IsoDate | null {
  return days <= daysBetween(date, LAST_DATE) ? addDays(date, days) : null;
}

/** The first date on or after `start` that has the weekday of `anchor`. */
function alignWeekday(start: IsoDate, anchor: IsoDate): IsoDate {
  const weekdayGap = getIsoWeekday(anchor) - getIsoWeekday(start);
  return addDays(start, (weekdayGap + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

/** The last date in the month of `month` that has the weekday of `anchor`. */
export function findLastWeekday(month: IsoDate, anchor: IsoDate): IsoDate {
  return alignWeekday(addDays(monthEnd(month), 1 - DAYS_PER_WEEK), anchor);
}

/** The occurrence in the month of `sameDate`, which is the anchor's day number in that month. */
export function applyAnchor({ date, repeatOn }: DaySchedule, sameDate: IsoDate): IsoDate | null {
  switch (repeatOn) {
    case 'date':
      return sameDate;
    case 'weekday': {
      const earlierWeeks = getWeekdayOrdinal(date) - 1;
      if (earlierWeeks === MAX_WEEKDAY_ORDINAL) return findLastWeekday(sameDate, date);
      return alignWeekday(addDays(monthStart(sameDate), earlierWeeks * DAYS_PER_WEEK), date);
    }
    case 'lastWeekday':
      return findLastWeekday(sameDate, date);
    case 'lastDay':
      return monthEnd(sameDate);
    case 'solarTerm': {
      const term = findSolarTermOn(date);
      return term ? findSolarTermDate(dateParts(sameDate).year, term) : sameDate;
    }
    case 'easter':
      return addDaysWithinRange(computeEaster(dateParts(sameDate).year), countDaysFromEaster(date));
  }
}

/** The date of a yearly rule in `year`, which may precede `day.date`. Null in a skipped year. */
export function findYearlyDate(day: DaySchedule, year: number): IsoDate | null {
  const yearOffset = year - dateParts(day.date).year;
  if (yearOffset % day.repeatInterval !== 0) return null;
  return applyAnchor(day, addMonths(day.date, yearOffset * MONTHS_PER_YEAR));
}

function createDayRule({ date: start }: DaySchedule, stepDays: number): IndexedRule {
  return {
    getDate: (index) => addDaysWithinRange(start, index * stepDays),
    getIndex: (date) => Math.floor(daysBetween(start, date) / stepDays),
  };
}

function createMonthRule(day: DaySchedule, stepMonths: number): IndexedRule {
  const lastDate =
    day.repeatOn === 'solarTerm' ? clampedDate(LAST_SOLAR_TERM_YEAR, 12, 31) : LAST_DATE;
  const getIndex = (date: IsoDate) =>
    Math.floor(monthsApart(day.date, date < lastDate ? date : lastDate) / stepMonths);
  return {
    getIndex,
    getDate: (index) =>
      index > getIndex(lastDate) ? null : applyAnchor(day, addMonths(day.date, index * stepMonths)),
  };
}

/** `repeatOn`, or `date` when `repeat` cannot use it. */
export function getEffectiveAnchor({ repeat, repeatOn }: DaySchedule): DaySchedule['repeatOn'] {
  if (repeat === 'yearly') return repeatOn;
  return repeat === 'monthly' && repeatOn !== 'solarTerm' && repeatOn !== 'easter'
    ? repeatOn
    : 'date';
}

function createIndexedRule(day: DaySchedule, frequency: Frequency): IndexedRule {
  switch (frequency) {
    case 'daily':
      return createDayRule(day, day.repeatInterval);
    case 'weekly':
      return createDayRule(day, day.repeatInterval * DAYS_PER_WEEK);
    case 'monthly':
      return createMonthRule({ ...day, repeatOn: getEffectiveAnchor(day) }, day.repeatInterval);
    case 'yearly':
      return createMonthRule(day, day.repeatInterval * MONTHS_PER_YEAR);
  }
}

export function createGregorianSeries(day: DaySchedule, frequency: Frequency): DateSeries {
  const rule = createIndexedRule(day, frequency);
  const getDate = (index: number) => (index <= 0 ? day.date : rule.getDate(index));
  // A date far from Easter can fall in the year before or after its own.
  const overlap = day.repeatOn === 'easter' ? 1 : 0;
  return {
    findOnOrAfter(from) {
      for (let index = rule.getIndex(from) - overlap; ; index++) {
        const date = getDate(index);
        if (date === null || date >= from) return date;
      }
    },
    findOnOrBefore(until) {
      for (let index = rule.getIndex(until) + overlap; index >= 0; index--) {
        const date = getDate(index);
        if (date !== null && date <= until) return date;
      }
      return null;
    },
  };
}
