import { dateParts, type IsoDate } from '@/domain/calendar/iso-date';
import { toLunar } from '@/domain/lunar/lunar-date';
import type { Day } from '@/domain/records/kinds';

import type { DaySchedule } from './occurrences';

export type DatedDay = DaySchedule & Pick<Day, 'yearKnown'>;

/** Which anniversary a yearly Day's occurrence is. Null for the original date or an unknown year. */
export function anniversaryAt(day: DatedDay, occurrence: IsoDate): number | null {
  if (day.repeat !== 'yearly' || !day.yearKnown) return null;
  // Lunar month 11 falls now in December and now in January, so Gregorian years would miscount.
  const yearOf = (date: IsoDate) => ((day.isLunar && toLunar(date)) || dateParts(date)).year;
  const years = yearOf(occurrence) - yearOf(day.date);
  return years > 0 ? years : null;
}
