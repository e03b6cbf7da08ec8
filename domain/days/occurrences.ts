import {
  addDays,
  dateParts,
  getIsoWeekday,
  LAST_DATE,
  type IsoDate,
} from '@/domain/calendar/iso-date';
import { fromLunar, toLunar } from '@/domain/lunar/lunar-date';

import { createGregorianSeries, findYearlyDate } from './gregorian-series';
import { createLunarSeries, type LunarAnchor } from './lunar-series';
import { isLunarRepeat, type DateSeries, type DaySchedule, type Frequency } from './schedule';

export type { DaySchedule };

const FRIDAY = 5;
const NEXT_MONDAY = 8;

/** The lunar month and day that a Day keeps, or null for a Gregorian Day. */
export function lunarAnchor(day: DaySchedule): LunarAnchor | null {
  if (!day.isLunar || day.lunarMonth === null || day.lunarDay === null) return null;
  return { month: day.lunarMonth, day: day.lunarDay, leap: day.lunarLeap };
}

/** The lunar date to show beside `occurrence`. A yearly Day keeps its day 30 and its leap month. */
export function getLunarDateAt(day: DaySchedule, occurrence: IsoDate): LunarAnchor | null {
  if (!day.isLunar) return null;
  return day.repeat === 'yearly' ? lunarAnchor(day) : toLunar(occurrence);
}

function createSeries(day: DaySchedule, frequency: Frequency): DateSeries {
  const anchor = lunarAnchor(day);
  return anchor && isLunarRepeat(day)
    ? createLunarSeries(anchor, frequency)
    : createGregorianSeries(day, frequency);
}

function shiftOffWeekend(date: IsoDate, shift: DaySchedule['weekendShift']): IsoDate {
  if (!shift) return date;
  const weekday = getIsoWeekday(date);
  if (weekday <= FRIDAY) return date;
  return addDays(date, (shift === 'before' ? FRIDAY : NEXT_MONDAY) - weekday);
}

/** The earliest date that is on or after `from` once it has been shifted. */
function getSearchStart(from: IsoDate, shift: DaySchedule['weekendShift']): IsoDate {
  if (shift === 'before') return shiftOffWeekend(from, 'after');
  if (shift === 'after') return addDays(shiftOffWeekend(addDays(from, -1), 'before'), 1);
  return from;
}

/** The first occurrence on or after `from`, or null when there are no more. */
export function nextOccurrence(day: DaySchedule, from: IsoDate): IsoDate | null {
  if (day.repeat === 'none') return from <= day.date ? day.date : null;
  const start = getSearchStart(from, day.weekendShift);
  const date = start <= day.date ? day.date : createSeries(day, day.repeat).findOnOrAfter(start);
  if (date === null || date > (day.repeatUntil ?? LAST_DATE)) return null;
  return shiftOffWeekend(date, day.weekendShift);
}

/** What a Day counts since once it has no next occurrence. */
export function lastOccurrence(day: DaySchedule): IsoDate {
  if (day.repeat === 'none') return day.date;
  const date = createSeries(day, day.repeat).findOnOrBefore(day.repeatUntil ?? LAST_DATE);
  return shiftOffWeekend(date && date > day.date ? date : day.date, day.weekendShift);
}

/** The occurrences from `first` to `last`, both included, up to `maxCount` of them. */
export function listOccurrences(
  day: DaySchedule,
  first: IsoDate,
  last: IsoDate,
  maxCount = Infinity,
): IsoDate[] {
  const dates: IsoDate[] = [];
  let date = nextOccurrence(day, first);
  while (date !== null && date <= last) {
    dates.push(date);
    if (day.repeat === 'none' || date === last || dates.length === maxCount) break;
    date = nextOccurrence(day, addDays(date, 1));
  }
  return dates;
}

export function listNextOccurrences(day: DaySchedule, from: IsoDate, count: number): IsoDate[] {
  return listOccurrences(day, from, LAST_DATE, count);
}

/** The dates from `first` to `last` on which a yearly rule would have fallen before `day.date`. */
export function listYearlyDatesBeforeStart(
  day: DaySchedule,
  first: IsoDate,
  last: IsoDate,
): IsoDate[] {
  const anchor = lunarAnchor(day);
  // The last months of a lunar year fall in the next Gregorian year.
  const firstYear = dateParts(first).year - (anchor ? 1 : 0);
  const lastYear = dateParts(last < day.date ? last : day.date).year;
  const dates: IsoDate[] = [];
  for (let year = firstYear; year <= lastYear; year++) {
    const date = anchor ? fromLunar({ ...anchor, year }) : findYearlyDate(day, year);
    if (date && date < day.date) dates.push(shiftOffWeekend(date, day.weekendShift));
  }
  return dates.filter((date) => date >= first && date <= last);
}
