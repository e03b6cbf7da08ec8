import { isIsoDate } from '@/domain/calendar/iso-date';
import { readWrittenDate, type DateOrder } from '@/domain/calendar/written-date';
import {
  findIncrementally,
  forEachIncrementally,
  type Incremental,
} from '@/domain/import/incremental';
import type { DateOrderQuestion } from '@/domain/import/types';

import { readNumericMonthAndDay } from './date-cell';

const YEAR_LAST_DATE = /^(\d{1,2})[^\da-z]+(\d{1,2})(?:[^\da-z]+\d{4}|\.)?$/i;

/** Returns the order that every unambiguous date in `dateTexts` uses, if there is exactly one. */
export function* inferDateOrder(dateTexts: readonly string[]): Incremental<DateOrder | undefined> {
  const orders = new Set<DateOrder>();
  yield* forEachIncrementally(dateTexts, (dateText) => {
    const match = YEAR_LAST_DATE.exec(dateText);
    if (!match || !(readWrittenDate(dateText) ?? readNumericMonthAndDay(dateText))) return;
    if (Number(match[1]) > 12) orders.add('dayFirst');
    if (Number(match[2]) > 12) orders.add('monthFirst');
  });
  return orders.size === 1 ? [...orders][0] : undefined;
}

function buildQuestion(dateText: string): DateOrderQuestion | undefined {
  if (isIsoDate(dateText)) return undefined;
  const fullDate = readWrittenDate(dateText);
  const interpretations = fullDate ?? readNumericMonthAndDay(dateText);
  if (!interpretations || interpretations.dayFirst === interpretations.monthFirst) return undefined;
  return { kind: 'question', dateText, interpretations, yearKnown: fullDate !== null };
}

export function* findAmbiguousDate(
  dateTexts: readonly string[],
): Incremental<DateOrderQuestion | undefined> {
  const dateText = yield* findIncrementally(dateTexts, buildQuestion);
  return dateText === undefined ? undefined : buildQuestion(dateText);
}
