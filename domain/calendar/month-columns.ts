import { DAYS_PER_WEEK } from '@/constants/time';

import { dateParts, getIsoWeekday, monthEnd, type IsoDate } from './iso-date';

/**
 * A month's dates as seven weekday columns, starting with `firstWeekday` (0 is Sunday). A cell
 * before the first of the month is null.
 */
export function buildMonthColumns(firstDate: IsoDate, firstWeekday: number): (IsoDate | null)[][] {
  const blankCount = (getIsoWeekday(firstDate) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const monthPrefix = firstDate.slice(0, 8);
  const cells = Array.from(
    { length: blankCount + dateParts(monthEnd(firstDate)).day },
    (_, index) =>
      index < blankCount ? null : monthPrefix + String(index - blankCount + 1).padStart(2, '0'),
  );
  return Array.from({ length: DAYS_PER_WEEK }, (_, column) =>
    cells.filter((_cell, index) => index % DAYS_PER_WEEK === column),
  );
}
