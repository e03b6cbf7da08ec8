import {
  getEffectiveAnchor,
  getWeekdayOrdinal,
  MAX_WEEKDAY_ORDINAL,
} from '@/domain/days/gregorian-series';
import type { DaySchedule } from '@/domain/days/schedule';

import { dateParts, getIsoWeekday, type IsoDate } from './iso-date';

const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
const SHORTEST_MONTH_LENGTH = 28;

export function getWeekdayCode(date: IsoDate): string {
  return WEEKDAY_CODES[getIsoWeekday(date) - 1]!;
}

/** iCalendar skips a month that lacks the day, whereas a Day falls on that month's last day. */
function listSameDateParts({ date, repeat }: DaySchedule): string[] | null {
  const { month, day } = dateParts(date);
  if (repeat === 'yearly') return month === 2 && day === 29 ? ['BYMONTHDAY=-1'] : [];
  if (repeat !== 'monthly' || day <= SHORTEST_MONTH_LENGTH) return [];
  return day === 31 ? ['BYMONTHDAY=-1'] : null;
}

function listAnchorParts(schedule: DaySchedule): string[] | null {
  const { date } = schedule;
  switch (getEffectiveAnchor(schedule)) {
    case 'date':
      return listSameDateParts(schedule);
    case 'weekday': {
      const ordinal = getWeekdayOrdinal(date);
      return [`BYDAY=${ordinal > MAX_WEEKDAY_ORDINAL ? -1 : ordinal}${getWeekdayCode(date)}`];
    }
    case 'lastWeekday':
      return [`BYDAY=-1${getWeekdayCode(date)}`];
    case 'lastDay':
      return ['BYMONTHDAY=-1'];
    case 'solarTerm':
    case 'easter':
      return null;
  }
}

/**
 * Returns the RRULE value (RFC 5545) for `schedule`. Returns null when it does not repeat, when no
 * rule expresses it, or when the rule needs RSCALE or BYSETPOS, which not all calendars support.
 */
export function buildRecurrenceRule(schedule: DaySchedule): string | null {
  const { date, repeat, repeatInterval, repeatUntil } = schedule;
  if (repeat === 'none' || schedule.isLunar || schedule.weekendShift) return null;
  const anchorParts = listAnchorParts(schedule);
  if (!anchorParts) return null;

  const parts = [`FREQ=${repeat.toUpperCase()}`];
  if (repeatInterval > 1) parts.push(`INTERVAL=${repeatInterval}`);
  if (repeatUntil) parts.push(`UNTIL=${repeatUntil.replaceAll('-', '')}`);
  if (repeat === 'yearly' && anchorParts.length > 0) parts.push(`BYMONTH=${dateParts(date).month}`);
  return [...parts, ...anchorParts].join(';');
}
