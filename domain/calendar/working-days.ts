import { DAYS_PER_WEEK } from '@/constants/time';

import { daysBetween, FIRST_DATE, type IsoDate } from './iso-date';

const WORKING_DAYS_PER_WEEK = 5;

/** Among the first `dayCount` days from `FIRST_DATE`, which is a Monday. */
function countWorkingDaysAmongFirst(dayCount: number): number {
  const wholeWeeks = Math.floor(dayCount / DAYS_PER_WEEK);
  return (
    wholeWeeks * WORKING_DAYS_PER_WEEK + Math.min(dayCount % DAYS_PER_WEEK, WORKING_DAYS_PER_WEEK)
  );
}

/** Mondays to Fridays, excluding `from` and including `to`, whichever of them is earlier. */
export function countWorkingDays(from: IsoDate, to: IsoDate): number {
  const fromIndex = daysBetween(FIRST_DATE, from);
  const toIndex = daysBetween(FIRST_DATE, to);
  return to >= from
    ? countWorkingDaysAmongFirst(toIndex + 1) - countWorkingDaysAmongFirst(fromIndex + 1)
    : countWorkingDaysAmongFirst(fromIndex) - countWorkingDaysAmongFirst(toIndex);
}
