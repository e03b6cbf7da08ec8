import { MONTHS_PER_YEAR } from '@/constants/time';
import type { IsoDate } from '@/domain/calendar/iso-date';
import type { Day } from '@/domain/records/kinds';

const DAYS_PER_YEAR = 365;
const WEEKS_PER_YEAR = 52;

/** The fields that refine `repeat`. They have no effect when it is `none`. */
export type RepeatOptions = Pick<
  Day,
  'repeatInterval' | 'repeatOn' | 'repeatUntil' | 'weekendShift'
>;

export type DaySchedule = RepeatOptions &
  Pick<Day, 'date' | 'repeat' | 'isLunar' | 'lunarMonth' | 'lunarDay' | 'lunarLeap'>;

/** The fields of `DaySchedule`, and `yearKnown`. */
export const SCHEDULE_FIELD_NAMES = [
  'date',
  'yearKnown',
  'isLunar',
  'lunarMonth',
  'lunarDay',
  'lunarLeap',
  'repeat',
  'repeatInterval',
  'repeatOn',
  'repeatUntil',
  'weekendShift',
] as const;

/** The year in which a Day with no known year starts. A leap year, so that 29 February is valid. */
export const PLACEHOLDER_YEAR = 2000;

export type Frequency = Exclude<Day['repeat'], 'none'>;

export const DEFAULT_REPEAT_OPTIONS: RepeatOptions = {
  repeatInterval: 1,
  repeatOn: 'date',
  repeatUntil: null,
  weekendShift: null,
};

/** Such a repeat counts lunar months or years, and ignores `repeatInterval` and `repeatOn`. */
export function isLunarRepeat({ isLunar, repeat }: DaySchedule): boolean {
  return isLunar && (repeat === 'monthly' || repeat === 'yearly');
}

/** Whether the Day repeats more often than yearly. */
export function repeatsWithinYear(day: DaySchedule): boolean {
  switch (day.repeat) {
    case 'none':
    case 'yearly':
      return false;
    case 'monthly':
      return isLunarRepeat(day) || day.repeatInterval < MONTHS_PER_YEAR;
    case 'weekly':
      return day.repeatInterval < WEEKS_PER_YEAR;
    case 'daily':
      return day.repeatInterval < DAYS_PER_YEAR;
  }
}

/** The dates of a rule before `repeatUntil` and `weekendShift` apply. */
export interface DateSeries {
  findOnOrAfter(date: IsoDate): IsoDate | null;
  findOnOrBefore(date: IsoDate): IsoDate | null;
}
