import { toAsciiDigits } from '@/domain/digits';

import { isIsoDate, type IsoDate } from './iso-date';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The two readings differ only where day and month could be swapped, as in 03/04/2027. */
export type WrittenDate = Readonly<Record<DateOrder, IsoDate>>;

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const FILLER = /^(st|nd|rd|th|of|the|(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?)$/;

function dateOf(year: string, month: string, day: string): IsoDate | null {
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isIsoDate(date) ? date : null;
}

function readings(dayFirst: IsoDate | null, monthFirst = dayFirst): WrittenDate | null {
  const either = dayFirst ?? monthFirst;
  return either ? { dayFirst: either, monthFirst: monthFirst ?? either } : null;
}

function monthNamed(word: string): number {
  return word.length < 3 ? 0 : MONTHS.findIndex((month) => month.startsWith(word)) + 1;
}

/** Reads 2027-01-17, 20270117, 17/1/2027, Jan 17th 2027 or 2027年1月17日. Years have four digits. */
export function readWrittenDate(text: string): WrittenDate | null {
  const words = toAsciiDigits(text)
    .normalize('NFKC')
    .toLowerCase()
    .trim()
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .match(/\d+|[a-z]+/g)
    ?.filter((word) => !FILLER.test(word));
  if (words?.length !== 3) return null;

  const [first = '', second = '', third = ''] = words.map((word) => `${monthNamed(word) || word}`);
  const namedAt = words.findIndex(monthNamed);
  if (first.length === 4) {
    return readings(namedAt === 2 ? dateOf(first, third, second) : dateOf(first, second, third));
  }
  const dayFirst = namedAt === 0 ? null : dateOf(third, second, first);
  const monthFirst = namedAt === 1 ? null : dateOf(third, first, second);
  return readings(dayFirst, monthFirst);
}
