import { addDays, type IsoDate } from '@/domain/calendar/iso-date';

/** The number of days, ending today, that a Goal's row shows. */
export const RECENT_DAY_COUNT = 7;

/** As much of a Goal's check-ins as its streak needs, on any day after `from`. */
export interface RecentCheckIns {
  readonly from: IsoDate;
  /** Every checked day from `from` on, those dated after today included. */
  readonly days: readonly IsoDate[];
  /** The length of the unbroken run that ends on the day before `from`. */
  readonly runBefore: number;
}

/** Consecutive checked days that end on `today` or the day before. */
export function streakOn({ from, days, runBefore }: RecentCheckIns, today: IsoDate): number {
  let day = days.includes(today) ? today : addDays(today, -1);
  let streak = 0;
  for (; days.includes(day); day = addDays(day, -1)) streak++;
  return day < from ? streak + runBefore : streak;
}
