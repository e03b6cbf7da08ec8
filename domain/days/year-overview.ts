import { dateParts, daysBetween, type IsoDate } from '@/domain/calendar/iso-date';

import type { DaySummary } from './list';

export interface DayOccurrences {
  readonly day: DaySummary;
  readonly dates: readonly IsoDate[];
}

export interface OverviewRow {
  readonly day: DaySummary;
  /** The first of the `occurrenceCount` dates that the row stands for. */
  readonly date: IsoDate;
  readonly occurrenceCount: number;
}

export interface DateMark {
  readonly categoryId: string | null;
  readonly isFrequent: boolean;
}

const isFrequent = ({ repeat }: DaySummary) => repeat !== 'none' && repeat !== 'yearly';

/** In date order, for `month` (1 to 12) or the whole year. A frequent repeat has one row. */
export function listOverviewRows(
  occurrences: readonly DayOccurrences[],
  month: number | null,
): OverviewRow[] {
  const rows = occurrences.flatMap(({ day, dates }) => {
    const listedDates = dates.filter((date) => month === null || dateParts(date).month === month);
    return isFrequent(day)
      ? listedDates.slice(0, 1).map((date) => ({ day, date, occurrenceCount: listedDates.length }))
      : listedDates.map((date) => ({ day, date, occurrenceCount: 1 }));
  });
  return rows.sort((first, second) => daysBetween(second.date, first.date));
}

/** The first Day on a date sets its mark, and frequent repeats come after all other Days. */
export function buildDateMarks(occurrences: readonly DayOccurrences[]): Map<IsoDate, DateMark> {
  const marks = new Map<IsoDate, DateMark>();
  for (const { day, dates } of occurrences) {
    const mark = { categoryId: day.categoryId, isFrequent: isFrequent(day) };
    for (const date of dates) {
      const current = marks.get(date);
      if (!current || (current.isFrequent && !mark.isFrequent)) marks.set(date, mark);
    }
  }
  return marks;
}
