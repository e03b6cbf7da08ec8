import { addMonths, daysBetween, monthsApart, type IsoDate } from './iso-date';

interface Breakdown {
  readonly years: number;
  readonly months: number;
  readonly days: number;
}

/** Whole years, then whole months, then days, counted from the earlier date. */
export function breakdown(one: IsoDate, other: IsoDate): Breakdown {
  const [from, to] = one <= other ? [one, other] : [other, one];
  const apart = monthsApart(from, to);
  const months = addMonths(from, apart) > to ? apart - 1 : apart;
  return {
    years: Math.floor(months / 12),
    months: months % 12,
    days: daysBetween(addMonths(from, months), to),
  };
}
