import type { DatedDay } from '@/domain/days/anniversary';
import type { DayCount } from '@/domain/days/count';
import type { DaySummary } from '@/domain/days/list';
import { lunarAnchor } from '@/domain/days/occurrences';
import type { LunarDate } from '@/domain/lunar/lunar-date';
import { lunarDayName, lunarMonthName, lunarName } from '@/domain/lunar/names';
import type { Language } from '@/services/language';
import type { DateStyle } from '@/services/language/format';
import { countText } from '@/services/language/wording';

import { describeOccasion } from './occasion-wording';

const DAYS_PER_YEAR = 365;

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

/** A Day's own date, with its lunar date if it has one, and without the year if that is unknown. */
export function formatDayDate(language: Language, day: DatedDay): string {
  const anchor = lunarAnchor(day);
  if (!anchor) return language.format.date(day.date, day.yearKnown ? 'full' : 'longMonthAndDay');
  const lunarText = formatLunarDate(language, anchor);
  return day.yearKnown ? `${lunarText} · ${language.format.date(day.date, 'medium')}` : lunarText;
}

/** "7 days, 1 day before, on the day". */
export function formatReminderOffsets({ t }: Language, offsets: readonly number[]): string {
  const earlyOffsets = offsets.filter((offset) => offset > 0).sort((a, b) => b - a);
  if (earlyOffsets.length === 0) {
    return t(offsets.length > 0 ? 'days.reminders.onTheDay' : 'days.reminders.none');
  }
  const before = t('days.reminders.before', {
    days: earlyOffsets
      .map((count) => t('count.days', { count }))
      .join(t('days.reminders.separator')),
  });
  return offsets.includes(0) ? t('days.reminders.beforeAndOnTheDay', { before }) : before;
}

/** A near repeat omits its year, and a date over a year ago omits its weekday. */
function chooseDateStyle({ repeat }: DatedDay, { days, direction }: DayCount): DateStyle {
  const isWithinYear = days < DAYS_PER_YEAR;
  if (direction === 'since') return isWithinYear ? 'full' : 'medium';
  return isWithinYear && repeat !== 'none' ? 'noYear' : 'full';
}

/** The text under a card's title, and the sentence that a screen reader announces for the card. */
export function describeDay(
  language: Language,
  day: DaySummary,
  count: DayCount,
  categoryName?: string,
) {
  const { t, format } = language;
  const anchor = lunarAnchor(day);
  const anniversary = describeOccasion(language, day, count.target, count.target).label;
  const dateText = format.date(count.target, chooseDateStyle(day, count));
  // Word joiners keep the lunar date on one line.
  const lunarText = anchor && [...lunarName(anchor)].join('\u2060');
  const details = [lunarText, anniversary].filter(Boolean);
  return {
    // The date and both details do not fit on one line.
    subtitle:
      details.length > 1
        ? `${dateText}\n${details.join(' · ')}`
        : [dateText, ...details].join(' · '),
    sentence: [
      day.title,
      countText(language, count),
      format.date(count.target, 'spoken'),
      anchor && t('days.card.lunar', { date: formatLunarDate(language, anchor) }),
      anniversary,
      categoryName,
      day.pinned && t('days.card.pinned'),
    ]
      .filter(Boolean)
      .join(', '),
  };
}
