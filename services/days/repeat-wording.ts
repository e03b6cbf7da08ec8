import { dateParts, type IsoDate } from '@/domain/calendar/iso-date';
import {
  countDaysFromEaster,
  getEffectiveAnchor,
  getWeekdayOrdinal,
  MAX_WEEKDAY_ORDINAL,
} from '@/domain/days/gregorian-series';
import { lastOccurrence, listNextOccurrences } from '@/domain/days/occurrences';
import { isLunarRepeat, type DaySchedule } from '@/domain/days/schedule';
import type { Language } from '@/services/language';

import { formatOrdinal } from './occasion-wording';

const PREVIEW_DATE_COUNT = 3;

function formatEasterOffset({ t }: Language, offset: number): string {
  if (offset === 0) return t('days.repeatOn.easter');
  return t(offset < 0 ? 'days.repeatOn.beforeEaster' : 'days.repeatOn.afterEaster', {
    count: Math.abs(offset),
  });
}

/** "the 2nd Thursday", "the last day" or "the 2nd Sunday of May". */
export function formatRepeatAnchor(language: Language, day: DaySchedule): string {
  const { t, format } = language;
  const { date, repeat } = day;
  const addMonth = (position: string) =>
    repeat === 'yearly'
      ? t('days.repeatOn.ofMonth', { position, month: format.date(date, 'month') })
      : position;
  switch (day.repeatOn) {
    case 'date':
      if (repeat === 'yearly') return format.date(date, 'longMonthAndDay');
      return t('days.repeatOn.date', { nth: formatOrdinal(language, dateParts(date).day) });
    case 'weekday': {
      const ordinal = getWeekdayOrdinal(date);
      if (ordinal > MAX_WEEKDAY_ORDINAL) {
        return formatRepeatAnchor(language, { ...day, repeatOn: 'lastWeekday' });
      }
      const nth = formatOrdinal(language, ordinal);
      return addMonth(t('days.repeatOn.weekday', { nth, weekday: format.date(date, 'weekday') }));
    }
    case 'lastWeekday':
      return addMonth(t('days.repeatOn.lastWeekday', { weekday: format.date(date, 'weekday') }));
    case 'lastDay':
      return addMonth(t('days.repeatOn.lastDay'));
    case 'solarTerm':
      return t('days.repeatOn.solarTerm');
    case 'easter':
      return formatEasterOffset(language, countDaysFromEaster(date));
  }
}

/** "Yearly", "Every 2 weeks" or "Monthly, the last day". It omits the end and the weekend shift. */
export function formatRepeat(language: Language, day: DaySchedule): string {
  const { t } = language;
  const { repeat, repeatInterval: count } = day;
  if (repeat === 'none' || isLunarRepeat(day)) return t(`days.repeat.${repeat}`);
  const frequency =
    count === 1
      ? t(`days.repeat.${repeat}`)
      : t('days.custom.everyPeriod', { period: t(`days.period.${repeat}`, { count }) });
  if (getEffectiveAnchor(day) === 'date') return frequency;
  return t('days.custom.withAnchor', { frequency, anchor: formatRepeatAnchor(language, day) });
}

/** "Next: 14 Jan, 11 Feb, 11 Mar", with the years when a date is not in this one. */
export function formatRepeatPreview(
  { t, format }: Language,
  day: DaySchedule,
  today: IsoDate,
): string {
  const dates = listNextOccurrences(day, today, PREVIEW_DATE_COUNT);
  if (dates.length === 0) {
    return t('days.custom.ended', { date: format.date(lastOccurrence(day), 'medium') });
  }
  const isThisYear = dates.every((date) => dateParts(date).year === dateParts(today).year);
  const texts = dates.map((date) => format.date(date, isThisYear ? 'shortMonthAndDay' : 'medium'));
  // A date with its year can contain a comma.
  return t('days.custom.preview', {
    dates: texts.join(isThisYear ? t('days.reminders.separator') : ' · '),
  });
}
