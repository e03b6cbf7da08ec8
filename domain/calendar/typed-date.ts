import { PLACEHOLDER_YEAR } from '@/domain/days/schedule';

import { dateParts, isIsoDate, type IsoDate } from './iso-date';
import { readWrittenDate, type DateOrder } from './written-date';

const MAX_YEARS_BETWEEN_LEAP_DAYS = 8;

interface TypedDate {
  readonly date: IsoDate;
  readonly isYearless: boolean;
}

function findNextDate(monthAndDay: string, today: IsoDate): IsoDate | undefined {
  const { year } = dateParts(today);
  return Array.from(
    { length: MAX_YEARS_BETWEEN_LEAP_DAYS + 1 },
    (_, offset) => `${year + offset}-${monthAndDay}`,
  ).find((date) => date >= today && isIsoDate(date));
}

/** A date without a year, such as "9 May", "9/5" or 5月9日, is the next such date from `today`. */
export function parseTypedDate(text: string, order: DateOrder, today: IsoDate): TypedDate | null {
  const fullDate = readWrittenDate(text)?.[order];
  if (fullDate) return { date: fullDate, isYearless: false };

  const readings = readWrittenDate(`${text} ${PLACEHOLDER_YEAR}`);
  const monthAndDay = readings?.[text.includes('月') ? 'monthFirst' : order].slice(5);
  const date = monthAndDay && findNextDate(monthAndDay, today);
  return date ? { date, isYearless: true } : null;
}
