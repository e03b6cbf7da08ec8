import { daysBetween, dateParts, type IsoDate } from '@/domain/calendar/iso-date';
import { omitSeconds, type LocalTime, type TimeOfDay } from '@/domain/calendar/local-time';
import type { Language } from '@/services/language';

const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

export function formatRelativeDate({ t, format }: Language, date: IsoDate, today: IsoDate): string {
  const dayOffset = daysBetween(today, date);
  if (dayOffset === 0) return t('count.today');
  if (dayOffset === 1) return t('moments.tomorrow');
  if (dayOffset === -1) return t('moments.yesterday');
  return format.date(date, dateParts(date).year === dateParts(today).year ? 'noYear' : 'full');
}

/** "18:42:30", or "07:25" when the seconds are zero. */
export function formatTargetTime({ format }: Language, time: TimeOfDay): string {
  return format.time(time.endsWith(':00') ? omitSeconds(time) : time);
}

/** "Today 18:42:30" or "Sun 17 Jan 07:25". */
export function formatRelativeTarget(
  language: Language,
  target: LocalTime,
  today: IsoDate,
): string {
  return `${formatRelativeDate(language, target.date, today)} ${formatTargetTime(language, target.time)}`;
}

/** "Sun, 17 Jan 2027 · 07:25:00". */
export function formatAbsoluteTarget({ format }: Language, target: LocalTime): string {
  return `${format.date(target.date, 'full')} · ${format.time(target.time)}`;
}

/** "9 days 12 hours 43 minutes", omitting units that are zero. */
export function formatDuration({ t }: Language, totalMinutes: number): string {
  if (totalMinutes === 0) return t('moments.underOneMinute');
  const totalHours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const units = [
    { key: 'count.days', count: Math.floor(totalHours / HOURS_PER_DAY) },
    { key: 'moments.hours', count: totalHours % HOURS_PER_DAY },
    { key: 'moments.minutes', count: totalMinutes % MINUTES_PER_HOUR },
  ] as const;
  return units
    .filter(({ count }) => count > 0)
    .map(({ key, count }) => t(key, { count }))
    .join(' ');
}
