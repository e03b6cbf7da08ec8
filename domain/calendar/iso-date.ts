import { CalendarDate, endOfMonth } from '@internationalized/date';

import { DAY_MS, DAYS_PER_WEEK } from '@/constants/time';

/** A calendar day, `YYYY-MM-DD`. It has no time and no zone, and sorts as text. */
export type IsoDate = string;

interface DateParts {
  readonly year: number;
  readonly month: number;
  readonly day: number;
}

export const FIRST_DATE: IsoDate = '0001-01-01';
export const LAST_DATE: IsoDate = '9999-12-31';

export function dateParts(date: IsoDate): DateParts {
  return { year: +date.slice(0, 4), month: +date.slice(5, 7), day: +date.slice(8, 10) };
}

function toCalendarDate(date: IsoDate): CalendarDate {
  const { year, month, day } = dateParts(date);
  return new CalendarDate(year, month, day);
}

/** A day past the month's end becomes its last day. */
export function clampedDate(year: number, month: number, day: number): IsoDate {
  return new CalendarDate(year, month, day).toString();
}

export function isIsoDate(text: string): boolean {
  if (!/^(?!0000)\d{4}-(0[1-9]|1[0-2])-(?!00)\d\d$/.test(text)) return false;
  return text.slice(8) <= '28' || text <= monthEnd(text);
}

/** Days since 1970-01-01. */
export function dayOrdinal(date: IsoDate): number {
  return Date.parse(date) / DAY_MS;
}

export function dateOfOrdinal(ordinal: number): IsoDate {
  return new Date(ordinal * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: IsoDate, to: IsoDate): number {
  return dayOrdinal(to) - dayOrdinal(from);
}

export function addDays(date: IsoDate, days: number): IsoDate {
  return dateOfOrdinal(dayOrdinal(date) + days);
}

/** 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay() || DAYS_PER_WEEK;
}

/** 31 January plus one month is the last day of February. */
export function addMonths(date: IsoDate, months: number): IsoDate {
  return toCalendarDate(date).add({ months }).toString();
}

/** How many month boundaries lie between two dates. */
export function monthsApart(from: IsoDate, to: IsoDate): number {
  const [start, end] = [dateParts(from), dateParts(to)];
  return (end.year - start.year) * 12 + end.month - start.month;
}

export function monthStart(date: IsoDate): IsoDate {
  return `${date.slice(0, 8)}01`;
}

export function monthEnd(date: IsoDate): IsoDate {
  return endOfMonth(toCalendarDate(date)).toString();
}
