import { DAYS_PER_WEEK } from '@/constants/time';

import { addDays, dateParts, getIsoWeekday, monthEnd, type IsoDate } from './iso-date';

/**
 * A month's dates as seven weekday columns, starting with `firstWeekday` (0 is Sunday). A cell
 * before the first of the month is null.
 */
export function buildMonthColumns(firstDate: IsoDate, firstWeekday: number): (IsoDate | null)[][] {
  const blankCount = (getIsoWeekday(firstDate) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const cells = Array.from(
    { length: blankCount + dateParts(monthEnd(firstDate)).day },
    (_, index) => (index < blankCount ? null : addDays(firstDate, index - blankCount)),
  );
  return Array.from({ length: DAYS_PER_WEEK }, (_, column) =>
    cells.filter((_cell, index) => index % DAYS_PER_WEEK === column),
  );
}
