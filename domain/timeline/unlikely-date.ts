import { monthsApart, type IsoDate } from '@/domain/calendar/iso-date';

const MAX_MONTHS_AHEAD = 11;
const MAX_MONTHS_AGO = 100 * 12;

/** Whether an entry's `date` is so far from `today` that its year is probably mistyped. */
export function isUnlikelyEntryDate(date: IsoDate, today: IsoDate): boolean {
  const monthsAhead = monthsApart(today, date);
  return monthsAhead > MAX_MONTHS_AHEAD || monthsAhead < -MAX_MONTHS_AGO;
}
