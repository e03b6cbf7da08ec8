import { clampedDate, dateParts, type IsoDate } from '@/domain/calendar/iso-date';

import { EARLIEST_TERM_DAYS, SOLAR_TERM_YEARS } from './solar-term-table';

export const FIRST_SOLAR_TERM_YEAR = 1900;
export const LAST_SOLAR_TERM_YEAR = 2100;

/** In calendar order: each Gregorian month has two. */
// prettier-ignore
export const SOLAR_TERMS = [
  'minorCold', 'majorCold',
  'startOfSpring', 'rainWater',
  'awakeningOfInsects', 'springEquinox',
  'pureBrightness', 'grainRain',
  'startOfSummer', 'grainBuds',
  'grainInEar', 'summerSolstice',
  'minorHeat', 'majorHeat',
  'startOfAutumn', 'endOfHeat',
  'whiteDew', 'autumnEquinox',
  'coldDew', 'frostDescent',
  'startOfWinter', 'minorSnow',
  'majorSnow', 'winterSolstice',
] as const;

export type SolarTerm = (typeof SOLAR_TERMS)[number];

function findDayOfMonth(year: number, termIndex: number): number | null {
  const packed = SOLAR_TERM_YEARS[year - FIRST_SOLAR_TERM_YEAR];
  const earliestDay = EARLIEST_TERM_DAYS[termIndex];
  if (packed === undefined || earliestDay === undefined) return null;
  return earliestDay + (Math.floor(packed / 4 ** termIndex) % 4);
}

/** The date of `term` in China, whatever the device's time zone. Null outside the table. */
export function findSolarTermDate(year: number, term: SolarTerm): IsoDate | null {
  const termIndex = SOLAR_TERMS.indexOf(term);
  const day = findDayOfMonth(year, termIndex);
  return day === null ? null : clampedDate(year, Math.floor(termIndex / 2) + 1, day);
}

/** Null when no term falls on `date`, and outside the table. */
export function findSolarTermOn(date: IsoDate): SolarTerm | null {
  const { year, month, day } = dateParts(date);
  const termIndex = (month - 1) * 2 + (day > 15 ? 1 : 0);
  return findDayOfMonth(year, termIndex) === day ? (SOLAR_TERMS[termIndex] ?? null) : null;
}
