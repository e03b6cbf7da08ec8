import type { IsoDate } from '@/domain/calendar/iso-date';
import type { Day } from '@/domain/records/kinds';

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

/** The dates of a rule before `repeatUntil` and `weekendShift` apply. */
export interface DateSeries {
  findOnOrAfter(date: IsoDate): IsoDate | null;
  findOnOrBefore(date: IsoDate): IsoDate | null;
}
