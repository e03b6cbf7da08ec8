import { addDays, daysBetween, FIRST_DATE, LAST_DATE, type IsoDate } from './iso-date';

export const SHIFT_DIRECTIONS = ['after', 'before'] as const;
export type ShiftDirection = (typeof SHIFT_DIRECTIONS)[number];

export type Shifted =
  | { readonly status: 'date'; readonly date: IsoDate }
  | { readonly status: 'empty' | 'notWhole' }
  | { readonly status: 'outOfRange'; readonly most: number };

// A separator counts only between groups of three, so "1.5" is refused and never read as 15.
const WHOLE_NUMBER = /^([+\-−]?)\s*(\d+|[1-9]\d{0,2}(?:[,. ']\d{3})+)$/;

/** Moves a date by a typed number of days. A minus sign always means before. */
export function shiftDate(start: IsoDate, typed: string, direction: ShiftDirection): Shifted {
  const text = typed.normalize('NFKC').trim();
  if (/^[+\-−]?$/.test(text)) return { status: 'empty' };
  const [, sign, digits] = WHOLE_NUMBER.exec(text) ?? [];
  if (!digits) return { status: 'notWhole' };

  const days = Number(digits.replace(/\D/g, ''));
  const backwards = direction === 'before' || (sign !== '' && sign !== '+');
  const most = backwards ? daysBetween(FIRST_DATE, start) : daysBetween(start, LAST_DATE);
  if (days > most) return { status: 'outOfRange', most };
  return { status: 'date', date: addDays(start, backwards ? -days : days) };
}
