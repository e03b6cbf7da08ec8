import { dateParts, isIsoDate, type IsoDate } from '@/domain/calendar/iso-date';
import { findLunarMonth, fromLunar, toLunar } from '@/domain/lunar/lunar-date';

import type { DatedDay } from './anniversary';
import { lunarAnchor } from './occurrences';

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

/** On such a date, a lunar repeat can mean either day 29 or day 30. */
export function isEndOfShortLunarMonth(date: IsoDate): boolean {
  const lunarDate = toLunar(date);
  if (lunarDate?.day !== SHORT_LUNAR_MONTH) return false;
  const { year, month, leap } = lunarDate;
  return findLunarMonth(year, month, leap)?.length === SHORT_LUNAR_MONTH;
}

/**
 * The `date` to store. A repeat never falls before `date`, so when the year is unknown a future
 * placeholder moves to a past year.
 */
export function resolveStartDate(day: DatedDay, today: IsoDate): IsoDate {
  if (day.yearKnown || day.date <= today) return day.date;
  const anchor = lunarAnchor(day);
  if (anchor) {
    const lunarToday = toLunar(today);
    return (lunarToday && fromLunar({ ...anchor, year: lunarToday.year - 1 })) ?? day.date;
  }
  const monthAndDay = day.date.slice(5);
  let year = dateParts(today).year - 1;
  // 29 February needs a leap year.
  while (monthAndDay === '02-29' && !isIsoDate(`${year}-02-29`)) year--;
  return `${year}-${monthAndDay}`;
}
