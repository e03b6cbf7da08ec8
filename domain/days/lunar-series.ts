import {
  dateInLunarMonth,
  findLunarMonth,
  LAST_LUNAR_YEAR,
  lunarMonthsOf,
  toLunar,
  type LunarDate,
  type LunarMonth,
} from '@/domain/lunar/lunar-date';

import type { DateSeries, Frequency } from './schedule';

export type LunarAnchor = Omit<LunarDate, 'year'>;

export function createLunarSeries(anchor: LunarAnchor, frequency: Frequency): DateSeries {
  function listMonths(year: number): readonly LunarMonth[] {
    if (frequency === 'monthly') return lunarMonthsOf(year);
    const month = findLunarMonth(year, anchor.month, anchor.leap);
    return month ? [month] : [];
  }

  return {
    findOnOrAfter(from) {
      const start = toLunar(from);
      if (!start) return null;
      for (const year of [start.year, start.year + 1]) {
        for (const month of listMonths(year)) {
          if (year === start.year && month.month < start.month) continue;
          const date = dateInLunarMonth(month, anchor.day);
          if (date >= from) return date;
        }
      }
      return null;
    },
    findOnOrBefore(until) {
      const year = toLunar(until)?.year ?? LAST_LUNAR_YEAR;
      const dates = [year - 1, year]
        .flatMap(listMonths)
        .map((month) => dateInLunarMonth(month, anchor.day));
      return dates.filter((date) => date <= until).at(-1) ?? null;
    },
  };
}
