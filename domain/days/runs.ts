import { daysBetween, type IsoDate } from '@/domain/calendar/iso-date';
import type { Day } from '@/domain/records/kinds';

/** A count that ended when its Day was restarted. */
export interface Run {
  readonly start: IsoDate;
  readonly end: IsoDate;
  readonly days: number;
}

export function canRestart(day: Day, today: IsoDate): boolean {
  return day.occasion === 'event' && day.repeat === 'none' && day.yearKnown && day.date < today;
}

/** Oldest first. Editing `date` to an earlier one cancels the restarts after it. */
export function listEarlierRuns(day: Pick<Day, 'date' | 'previousStarts'>): Run[] {
  const starts = [...new Set(day.previousStarts)].filter((start) => start < day.date).sort();
  return starts.map((start, index) => {
    const end = starts[index + 1] ?? day.date;
    return { start, end, days: daysBetween(start, end) };
  });
}
