import { addMonths, LAST_DATE, monthsApart, type IsoDate } from '@/domain/calendar/iso-date';
import {
  dateInLunarMonth,
  findLunarMonth,
  LAST_LUNAR_YEAR,
  lunarMonthsOf,
  toLunar,
  type LunarDate,
  type LunarMonth,
} from '@/domain/lunar/lunar-date';
import type { Day } from '@/domain/records/kinds';

export type DaySchedule = Pick<
  Day,
  'date' | 'repeat' | 'isLunar' | 'lunarMonth' | 'lunarDay' | 'lunarLeap'
>;

type LunarAnchor = Omit<LunarDate, 'year'>;

/** The lunar month and day that a Day keeps, or null for a Gregorian Day. */
export function lunarAnchor(day: DaySchedule): LunarAnchor | null {
  if (!day.isLunar || day.lunarMonth === null || day.lunarDay === null) return null;
  return { month: day.lunarMonth, day: day.lunarDay, leap: day.lunarLeap };
}

function repeatMonths(day: DaySchedule, anchor: LunarAnchor, year: number): readonly LunarMonth[] {
  if (day.repeat === 'monthly') return lunarMonthsOf(year);
  const month = findLunarMonth(year, anchor.month, anchor.leap);
  return month ? [month] : [];
}

function nextLunar(day: DaySchedule, anchor: LunarAnchor, from: IsoDate): IsoDate | null {
  const start = toLunar(from);
  if (!start) return null;
  for (const year of [start.year, start.year + 1]) {
    for (const month of repeatMonths(day, anchor, year)) {
      if (year === start.year && month.month < start.month) continue;
      const date = dateInLunarMonth(month, anchor.day);
      if (date >= from) return date;
    }
  }
  return null;
}

function nextGregorian({ date, repeat }: DaySchedule, from: IsoDate): IsoDate | null {
  const step = repeat === 'yearly' ? 12 : 1;
  // Always counted from the original date, so 31 January returns to the 31st after February.
  const after = (months: number) =>
    months <= monthsApart(date, LAST_DATE) ? addMonths(date, months) : null;
  const months = Math.ceil(monthsApart(date, from) / step) * step;
  const candidate = after(months);
  return candidate && candidate < from ? after(months + step) : candidate;
}

/** The first occurrence on or after `from`, or null when there are no more. */
export function nextOccurrence(day: DaySchedule, from: IsoDate): IsoDate | null {
  if (from <= day.date) return day.date;
  if (day.repeat === 'none') return null;
  const anchor = lunarAnchor(day);
  return anchor ? nextLunar(day, anchor, from) : nextGregorian(day, from);
}

/** What a Day counts since once it has no next occurrence. */
export function lastOccurrence(day: DaySchedule): IsoDate {
  const anchor = lunarAnchor(day);
  if (!anchor || day.repeat === 'none') return day.date;
  const month = repeatMonths(day, anchor, LAST_LUNAR_YEAR).at(-1);
  return month ? dateInLunarMonth(month, anchor.day) : day.date;
}
