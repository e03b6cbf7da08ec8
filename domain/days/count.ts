import { daysBetween, type IsoDate } from '@/domain/calendar/iso-date';

import { lastOccurrence, nextOccurrence, type DaySchedule } from './occurrences';

export interface DayCount {
  readonly target: IsoDate;
  /** Never negative. */
  readonly days: number;
  readonly direction: 'left' | 'today' | 'since';
}

export function countToDate(target: IsoDate, today: IsoDate): DayCount {
  const ahead = daysBetween(today, target);
  if (ahead === 0) return { target, days: 0, direction: 'today' };
  return { target, days: Math.abs(ahead), direction: ahead > 0 ? 'left' : 'since' };
}

/** The one count behind the list, the detail, cards, widgets and reminders. */
export function countDay(day: DaySchedule, today: IsoDate): DayCount {
  return countToDate(nextOccurrence(day, today) ?? lastOccurrence(day), today);
}
