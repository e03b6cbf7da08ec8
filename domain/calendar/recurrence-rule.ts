import { lunarAnchor, type DaySchedule } from '@/domain/days/occurrences';

import { dateParts } from './iso-date';

/** iCalendar extension properties that let an exported Day be imported unchanged. */
export const EXTENSION_PROPERTIES = {
  originalStart: 'x-countdown-memory-dtstart',
  originalRule: 'x-countdown-memory-rrule',
  yearUnknown: 'x-countdown-memory-year-unknown',
} as const;

const SHORTEST_MONTH_LENGTH = 28;

/** iCalendar skips a month that lacks `day`, whereas a Day falls on that month's last day. */
function buildMonthlyRule(day: number): string {
  if (day <= SHORTEST_MONTH_LENGTH) return 'FREQ=MONTHLY';
  if (day === 31) return 'FREQ=MONTHLY;BYMONTHDAY=-1';
  return `FREQ=MONTHLY;BYMONTHDAY=${day === 29 ? '28,29' : '28,29,30'};BYSETPOS=-1`;
}

/** Returns the RRULE value (RFC 5545 and RFC 7529) for a repeating `schedule`. */
export function buildRecurrenceRule(schedule: DaySchedule): string {
  const anchor = lunarAnchor(schedule);
  if (anchor) {
    const frequency =
      schedule.repeat === 'yearly'
        ? `YEARLY;BYMONTH=${anchor.month}${anchor.leap ? 'L' : ''}`
        : 'MONTHLY';
    return `RSCALE=CHINESE;FREQ=${frequency};BYMONTHDAY=${anchor.day};SKIP=BACKWARD`;
  }
  const { month, day } = dateParts(schedule.date);
  if (schedule.repeat === 'monthly') return buildMonthlyRule(day);
  return month === 2 && day === 29 ? 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1' : 'FREQ=YEARLY';
}
