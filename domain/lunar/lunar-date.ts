import { dateOfOrdinal, dateParts, dayOrdinal, type IsoDate } from '@/domain/calendar/iso-date';

import { LUNAR_YEARS } from './table';

export const FIRST_LUNAR_YEAR = 1900;
export const LAST_LUNAR_YEAR = 2100;
const FIRST_LUNAR_DATE: IsoDate = '1900-01-31';

export interface LunarDate {
  readonly year: number;
  readonly month: number;
  readonly leap: boolean;
  readonly day: number;
}

export interface LunarMonth extends Omit<LunarDate, 'day'> {
  readonly firstOrdinal: number;
  readonly length: number;
}

function unpackYears(): LunarMonth[][] {
  let firstOrdinal = dayOrdinal(FIRST_LUNAR_DATE);
  return LUNAR_YEARS.map((packed, index) => {
    const leapMonth = packed & 0xf;
    const months: LunarMonth[] = [];
    for (let place = 0; place < (leapMonth ? 13 : 12); place++) {
      const length = 29 + ((packed >> (4 + place)) & 1);
      const month = leapMonth && place >= leapMonth ? place : place + 1;
      const leap = leapMonth > 0 && place === leapMonth;
      months.push({ year: FIRST_LUNAR_YEAR + index, month, leap, firstOrdinal, length });
      firstOrdinal += length;
    }
    return months;
  });
}

const MONTHS_BY_YEAR = unpackYears();

/** Empty outside the table. */
export function lunarMonthsOf(year: number): readonly LunarMonth[] {
  return MONTHS_BY_YEAR[year - FIRST_LUNAR_YEAR] ?? [];
}

/** A leap month that the year lacks gives the regular month. */
export function findLunarMonth(year: number, month: number, leap: boolean): LunarMonth | undefined {
  const [regular, twin] = lunarMonthsOf(year).filter((candidate) => candidate.month === month);
  return leap && twin ? twin : regular;
}

/** Day 30 of a 29-day month falls on day 29. */
export function dateInLunarMonth(month: LunarMonth, day: number): IsoDate {
  return dateOfOrdinal(month.firstOrdinal + Math.min(day, month.length) - 1);
}

/** Null outside the table. */
export function fromLunar({ year, month, leap, day }: LunarDate): IsoDate | null {
  const found = findLunarMonth(year, month, leap);
  return found ? dateInLunarMonth(found, day) : null;
}

/** Null outside the table. */
export function toLunar(date: IsoDate): LunarDate | null {
  const ordinal = dayOrdinal(date);
  const holdsDate = ({ firstOrdinal, length }: LunarMonth) =>
    ordinal >= firstOrdinal && ordinal < firstOrdinal + length;
  const { year } = dateParts(date);
  const found = lunarMonthsOf(year).find(holdsDate) ?? lunarMonthsOf(year - 1).find(holdsDate);
  if (!found) return null;
  const day = ordinal - found.firstOrdinal + 1;
  return { year: found.year, month: found.month, leap: found.leap, day };
}
