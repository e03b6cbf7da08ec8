import { anniversaryAt, type DatedDay } from '@/domain/days/anniversary';
import type { DayCount } from '@/domain/days/count';
import type { DaySummary } from '@/domain/days/list';
import { lunarAnchor } from '@/domain/days/occurrences';
import type { LunarDate } from '@/domain/lunar/lunar-date';
import { lunarDayName, lunarMonthName, lunarName } from '@/domain/lunar/names';
import type { Language } from '@/services/language';
import { countText } from '@/services/language/wording';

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
  if (!anchor) return language.format.date(day.date, day.yearKnown ? 'full' : 'dayAndMonth');
  const lunarText = formatLunarDate(language, anchor);
  return day.yearKnown ? `${lunarText} · ${language.format.date(day.date, 'medium')}` : lunarText;
}

/** "11th". */
export function formatAnniversary({ t, code }: Language, years: number): string {
  const rule = new Intl.PluralRules(code, { type: 'ordinal' }).select(years);
  const form = rule === 'one' || rule === 'two' || rule === 'few' ? rule : 'other';
  return t(`days.anniversary.${form}`, { years });
}

/** "7, 3 days before, on the day". */
export function formatReminderOffsets({ t }: Language, offsets: readonly number[]): string {
  const earlyOffsets = offsets.filter((offset) => offset > 0).sort((a, b) => b - a);
  const [largestOffset] = earlyOffsets;
  if (largestOffset === undefined) {
    return t(offsets.length > 0 ? 'days.reminders.onTheDay' : 'days.reminders.none');
  }
  const before = t('days.reminders.before', {
    count: largestOffset,
    days: earlyOffsets.join(t('days.reminders.separator')),
  });
  return offsets.includes(0) ? t('days.reminders.beforeAndOnTheDay', { before }) : before;
}

/** The line under a card's title, and the sentence that a screen reader announces for the card. */
export function describeDay(
  language: Language,
  day: DaySummary,
  count: DayCount,
  categoryName?: string,
) {
  const { t, format } = language;
  const anchor = lunarAnchor(day);
  const years = anniversaryAt(day, count.target);
  const anniversary = years && t('days.card.turns', { years });
  const isUpcomingRepeat = day.repeat !== 'none' && count.direction !== 'since' && count.days < 365;
  return {
    subtitle: [
      format.date(count.target, isUpcomingRepeat ? 'noYear' : 'full'),
      anchor && lunarName(anchor),
      anniversary,
    ]
      .filter(Boolean)
      .join(' · '),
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
