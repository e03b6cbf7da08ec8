import type { IsoDate } from '@/domain/calendar/iso-date';
import type { DatedDay } from '@/domain/days/anniversary';
import { getIntendedDate } from '@/domain/days/edit-date';
import { lunarAnchor } from '@/domain/days/occurrences';
import type { LunarDate } from '@/domain/lunar/lunar-date';
import { lunarDayName, lunarMonthName } from '@/domain/lunar/names';
import type { Language } from '@/services/language';

// Chinese uses the traditional names of lunar months and days; English numbers them.

/** "Leap month 4", or 闰四月. */
export function formatLunarMonth(
  { t, code }: Language,
  { month, leap }: Pick<LunarDate, 'month' | 'leap'>,
): string {
  if (code === 'zh') return lunarMonthName({ month, leap });
  return t(leap ? 'days.lunar.leapMonthValue' : 'days.lunar.monthValue', { month });
}

/** "Day 1", or 初一. */
export function formatLunarDay({ t, code }: Language, day: number): string {
  return t('days.lunar.dayValue', { day: code === 'zh' ? lunarDayName(day) : day });
}

/** "Month 1, day 1", or 正月初一. */
export function formatLunarDate(language: Language, lunarDate: Omit<LunarDate, 'year'>): string {
  return language.t('days.lunar.dateValue', {
    month: formatLunarMonth(language, lunarDate),
    day: language.code === 'zh' ? lunarDayName(lunarDate.day) : lunarDate.day,
  });
}

/** "Lunar month 1, day 1", or 农历正月初一. */
export function formatLunarCaption(language: Language, lunarDate: Omit<LunarDate, 'year'>): string {
  return language.t('days.card.lunar', {
    date: formatLunarDate(language, lunarDate).toLowerCase(),
  });
}

/** A Day's own date, with its lunar date if it has one, and without the year if that is unknown. */
export function formatDayDate(language: Language, day: DatedDay, today: IsoDate): string {
  const anchor = lunarAnchor(day);
  if (!anchor) {
    // A rule such as Easter has another month and day in the placeholder year.
    const date = day.repeatOn === 'date' ? day.date : getIntendedDate(day, today);
    return language.format.date(date, day.yearKnown ? 'full' : 'longMonthAndDay');
  }
  const lunarText = formatLunarDate(language, anchor);
  return day.yearKnown ? `${lunarText} · ${language.format.date(day.date, 'medium')}` : lunarText;
}

/** "6 months, 7 days before, on the day". */
export function formatReminderOffsets(
  { t }: Language,
  offsets: readonly number[],
  months: readonly number[] = [],
): string {
  const sortDescending = (values: readonly number[]) => [...values].sort((a, b) => b - a);
  const periods = [
    ...sortDescending(months).map((count) => t('days.period.monthly', { count })),
    ...sortDescending(offsets.filter((offset) => offset > 0)).map((count) =>
      t('count.days', { count }),
    ),
  ];
  if (periods.length === 0) {
    return t(offsets.length > 0 ? 'days.reminders.onTheDay' : 'days.reminders.none');
  }
  const before = t('days.reminders.before', { days: periods.join(t('days.reminders.separator')) });
  return offsets.includes(0) ? t('days.reminders.beforeAndOnTheDay', { before }) : before;
}
