import { clampedDate, dateParts, type IsoDate } from '@/domain/calendar/iso-date';
import { findLunarMonth, fromLunar, toLunar, type LunarDate } from '@/domain/lunar/lunar-date';

import type { DatedDay } from './anniversary';
import { fitAnchorToDate, isCustomRepeat } from './edit-repeat';
import { applyAnchor } from './gregorian-series';
import { lunarAnchor, nextOccurrence } from './occurrences';
import { DEFAULT_REPEAT_OPTIONS, isLunarRepeat, PLACEHOLDER_YEAR } from './schedule';

export const SHORT_LUNAR_MONTH = 29;
export const LONG_LUNAR_MONTH = 30;

/** The stored fields for a Gregorian `date`. The lunar ones are null outside the lunar table. */
export function buildDateFields(date: IsoDate, isLunar: boolean) {
  const lunarDate = isLunar && date ? toLunar(date) : null;
  return {
    date,
    isLunar,
    lunarMonth: lunarDate?.month ?? null,
    lunarDay: lunarDate?.day ?? null,
    lunarLeap: lunarDate?.leap ?? false,
  };
}

/** Day 30 stays stored in a 29-day month. A leap month that the year lacks becomes regular. */
export function buildLunarDateFields(lunarDate: LunarDate): Partial<DatedDay> {
  const date = fromLunar(lunarDate);
  return date ? { ...buildDateFields(date, true), lunarDay: lunarDate.day } : {};
}

/** Replaces the placeholder year of a yearless Day. */
export function buildYearFields(day: DatedDay, year: number): Partial<DatedDay> {
  const anchor = lunarAnchor(day);
  if (anchor) return { ...buildLunarDateFields({ ...anchor, year }), yearKnown: true };
  const parts = dateParts(day.date);
  const sameDate = clampedDate(year, parts.month, parts.day);
  return { date: applyAnchor(day, sameDate) ?? sameDate, yearKnown: true };
}

/** Only a yearly Day can omit its year. */
export function isYearless({ repeat, yearKnown }: DatedDay): boolean {
  return repeat === 'yearly' && !yearKnown;
}

/** The date that the owner means: for a yearless Day, its next occurrence. */
export function getIntendedDate(day: DatedDay, today: IsoDate): IsoDate {
  if (!day.date || !isYearless(day)) return day.date;
  const yearly = { ...day, ...DEFAULT_REPEAT_OPTIONS, repeatOn: day.repeatOn };
  return nextOccurrence(yearly, today) ?? day.date;
}

/** Switches between the two calendars and keeps the day. A lunar Day has no custom repeat. */
export function buildCalendarFields(
  day: DatedDay,
  isLunar: boolean,
  today: IsoDate,
): Partial<DatedDay> {
  const fields = buildDateFields(getIntendedDate(day, today), isLunar);
  if (!isLunar || !isCustomRepeat(day)) return { ...fields, repeatOn: 'date' };
  const repeat = isLunarRepeat({ ...day, isLunar }) ? day.repeat : 'none';
  return { ...fields, ...DEFAULT_REPEAT_OPTIONS, repeat };
}

/** Applies an edit, and corrects the fields that depend on the edited ones. */
export function applyScheduleChanges(
  current: DatedDay,
  changes: Partial<DatedDay>,
  today: IsoDate,
): DatedDay {
  let day = { ...current, ...changes };
  if (!day.date) return day;
  const isYearNeeded =
    day.repeat !== 'yearly' || (current.repeatInterval === 1 && day.repeatInterval !== 1);
  if (isYearless(current) && isYearNeeded) day.date = getIntendedDate(current, today);
  // Only a repeat can keep a lunar day 30 that its own month lacks.
  if (day.repeat === 'none') day = { ...day, ...buildDateFields(day.date, day.isLunar) };
  return { ...day, repeatOn: fitAnchorToDate(day) };
}

/** On such a date, a lunar repeat can mean either day 29 or day 30. */
export function isEndOfShortLunarMonth(date: IsoDate): boolean {
  const lunarDate = toLunar(date);
  if (lunarDate?.day !== SHORT_LUNAR_MONTH) return false;
  const { year, month, leap } = lunarDate;
  return findLunarMonth(year, month, leap)?.length === SHORT_LUNAR_MONTH;
}

/** The `date` to store. A repeat never falls before it, so a yearless Day starts long ago. */
export function resolveStartDate(day: DatedDay): IsoDate {
  // A custom rule takes its weekday and its first period from the date as it is.
  if (day.yearKnown || isCustomRepeat(day)) return day.date;
  return buildYearFields(day, PLACEHOLDER_YEAR).date ?? day.date;
}
