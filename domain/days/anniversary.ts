import { daysBetween, type IsoDate } from '@/domain/calendar/iso-date';
import type { Day } from '@/domain/records/kinds';

import { DEFAULT_REPEAT_OPTIONS, type DaySchedule } from './schedule';

const MEAN_DAYS_PER_YEAR = 365.2425;

export type DatedDay = DaySchedule & Pick<Day, 'yearKnown'>;

/** Which anniversary a yearly Day's occurrence is. Null for the original date or an unknown year. */
export function anniversaryAt(day: DatedDay, occurrence: IsoDate): number | null {
  if (day.repeat !== 'yearly' || !day.yearKnown) return null;
  // A lunar date or a weekend shift can cross 1 January, so subtracting years would miscount.
  const years = Math.round(daysBetween(day.date, occurrence) / MEAN_DAYS_PER_YEAR);
  return years > 0 ? years : null;
}

/** A schedule whose occurrences are the whole years since `day.date`, in the Day's own calendar. */
export function toYearlySchedule(day: DatedDay): DatedDay {
  return { ...day, ...DEFAULT_REPEAT_OPTIONS, repeat: 'yearly' };
}
