import { addDays, clampedDate, type IsoDate } from './iso-date';

/** Western Easter Sunday, by Gauss's algorithm in Lichtenberg's form. */
export function computeEaster(year: number): IsoDate {
  const century = Math.floor(year / 100);
  const skippedLeapDays = Math.floor((3 * century + 3) / 4);
  const lunarCorrection = 15 + skippedLeapDays - Math.floor((8 * century + 13) / 25);
  const metonicYear = year % 19;
  const fullMoonOffset = (19 * metonicYear + lunarCorrection) % 30;
  // Both are days of March, and can exceed 31.
  const fullMoon =
    21 + fullMoonOffset - Math.floor((fullMoonOffset + Math.floor(metonicYear / 11)) / 29);
  const firstSunday = 7 - ((year + Math.floor(year / 4) + 2 - skippedLeapDays) % 7);
  const easter = fullMoon + 7 - ((fullMoon - firstSunday) % 7);
  return addDays(clampedDate(year, 3, 1), easter - 1);
}
