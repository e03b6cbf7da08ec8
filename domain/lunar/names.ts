import type { LunarDate } from './lunar-date';

// Lunar calendars print these names in every language.
const MONTHS = '正二三四五六七八九十冬腊';
const TENS = '初十廿';
const UNITS = '一二三四五六七八九十';

export function lunarMonthName({ month, leap }: Pick<LunarDate, 'month' | 'leap'>): string {
  return `${leap ? '闰' : ''}${MONTHS.charAt(month - 1)}月`;
}

export function lunarDayName(day: number): string {
  if (day === 20 || day === 30) return `${UNITS.charAt(day / 10 - 1)}十`;
  return TENS.charAt(Math.floor((day - 1) / 10)) + UNITS.charAt((day - 1) % 10);
}

/** What a calendar prints under a day: the month on its first day, the day on the others. */
export function lunarCellName(date: LunarDate): string {
  return date.day === 1 ? lunarMonthName(date) : lunarDayName(date.day);
}
