import {
  addDays,
  clampedDate,
  dateParts,
  daysBetween,
  LAST_DATE,
  type IsoDate,
} from '@/domain/calendar/iso-date';
import type { Day } from '@/domain/records/kinds';

import { toYearlySchedule } from './anniversary';
import { countDay } from './count';
import { countsFromStart, type OccasionDay } from './occasion-age';
import { listOccurrences, listYearlyDatesBeforeStart } from './occurrences';
import { listEarlierRuns } from './runs';
import { repeatsWithinYear } from './schedule';

export interface MemoryCount {
  /** `elapsed` counts from the Day's start, and the others from its nearest occurrence. */
  readonly type: 'elapsed' | 'before' | 'after';
  readonly days: number;
}

function isObservedYearly({ occasion }: OccasionDay): boolean {
  switch (occasion) {
    case 'birthday':
    case 'anniversary':
    case 'memorial':
      return true;
    case 'event':
    case 'deadline':
    case 'holiday':
      return false;
  }
}

/** The dates from `first` to `last` whose entries belong to `day` without a link. */
export function listMemoryDates(day: OccasionDay, first: IsoDate, last: IsoDate): IsoDate[] {
  if (repeatsWithinYear(day)) return [];
  const schedule = day.repeat === 'none' && isObservedYearly(day) ? toYearlySchedule(day) : day;
  const hasArbitraryStart =
    day.repeat === 'yearly' && (day.occasion === 'holiday' || !day.yearKnown);
  return [
    ...(hasArbitraryStart ? listYearlyDatesBeforeStart(day, first, last) : []),
    ...listOccurrences(schedule, first, last),
  ];
}

/** Searches back only as far as the next occurrence is ahead, since a daily repeat has many. */
function findNearestFrequentOccurrence(day: OccasionDay, date: IsoDate): IsoDate {
  const { target, days } = countDay(day, date);
  if (date < day.date) return target;
  return listOccurrences(day, addDays(date, -days), date).at(-1) ?? target;
}

function findNearestOccurrence(day: OccasionDay, date: IsoDate): IsoDate {
  if (repeatsWithinYear(day)) return findNearestFrequentOccurrence(day, date);
  const { year } = dateParts(date);
  const first = clampedDate(Math.max(year - 1, 1), 1, 1);
  const last = clampedDate(Math.min(year + 1, dateParts(LAST_DATE).year), 12, 31);
  const getDistance = (other: IsoDate) => Math.abs(daysBetween(date, other));
  const [nearest] = listMemoryDates(day, first, last).sort(
    (one, other) => getDistance(one) - getDistance(other),
  );
  return nearest ?? countDay(day, date).target;
}

/** The count of `day` on an entry's `date`. Null when it is zero. */
export function computeMemoryCount(day: Day, date: IsoDate): MemoryCount | null {
  const run = listEarlierRuns(day).find(({ start, end }) => start <= date && date < end);
  const elapsedDays = daysBetween(run?.start ?? day.date, date);
  const isFrequentEvent = day.occasion === 'event' && repeatsWithinYear(day);
  if (countsFromStart(day) && !isFrequentEvent && elapsedDays >= 0) {
    return elapsedDays === 0 ? null : { type: 'elapsed', days: elapsedDays };
  }
  const offset = daysBetween(findNearestOccurrence(day, date), date);
  return offset === 0 ? null : { type: offset < 0 ? 'before' : 'after', days: Math.abs(offset) };
}
