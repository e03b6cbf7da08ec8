import { monthEnd, type IsoDate } from '@/domain/calendar/iso-date';
import { readWrittenDate, type DateOrder } from '@/domain/calendar/written-date';

/** As in "sat 8th of august 2026". */
const MAX_DATE_TERM_COUNT = 5;
// `readWrittenDate` skips words in other scripts, which must stay search terms.
const DATE_CHARACTERS = /^[a-z\d年月日号,./ -]+$/;

interface DateRange {
  readonly from: IsoDate;
  readonly to: IsoDate;
}

export interface DateFilter extends DateRange {
  /** The terms that are not part of the date. */
  readonly otherTerms: readonly string[];
}

function parseDateRange(text: string, order: DateOrder): DateRange | null {
  if (!DATE_CHARACTERS.test(text)) return null;
  const date = readWrittenDate(text)?.[order];
  if (date) return { from: date, to: date };
  const startsWithYear = /^\d{4}/.test(text);
  const firstOfMonth = readWrittenDate(startsWithYear ? `${text} 1` : `1 ${text}`)?.dayFirst;
  return firstOfMonth ? { from: firstOfMonth, to: monthEnd(firstOfMonth) } : null;
}

/** Finds the longest run of `terms` that is a full date, or a month and its year. */
export function findDateFilter(
  terms: readonly string[],
  getDateOrder: () => DateOrder,
): DateFilter | null {
  for (let length = MAX_DATE_TERM_COUNT; length > 0; length--) {
    for (let start = 0, end = length; end <= terms.length; start++, end++) {
      const text = terms.slice(start, end).join(' ');
      const range = /\d{4}/.test(text) && parseDateRange(text, getDateOrder());
      if (range) return { ...range, otherTerms: [...terms.slice(0, start), ...terms.slice(end)] };
    }
  }
  return null;
}
