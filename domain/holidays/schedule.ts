import { DAYS_PER_WEEK } from '@/constants/time';
import { computeEaster } from '@/domain/calendar/easter';
import { addDays, clampedDate, getIsoWeekday, type IsoDate } from '@/domain/calendar/iso-date';
import { countDay, type DayCount } from '@/domain/days/count';
import { DEFAULT_REPEAT_OPTIONS, PLACEHOLDER_YEAR, type DaySchedule } from '@/domain/days/schedule';
import { fromLunar, toLunar } from '@/domain/lunar/lunar-date';
import { findSolarTermDate, findSolarTermOn } from '@/domain/lunar/solar-terms';

import {
  HOLIDAY_RULES,
  LUNAR_FESTIVALS,
  MOURNING_HOLIDAYS,
  type Holiday,
  type HolidayRule,
} from './catalogue';

export interface UpcomingHoliday {
  readonly holiday: Holiday;
  readonly schedule: DaySchedule;
  readonly count: DayCount;
}

/** `year` is a lunar year for a lunar rule. Null outside the lunar and solar term tables. */
function findDateInYear(rule: HolidayRule, year: number): IsoDate | null {
  switch (rule.type) {
    case 'date':
      return clampedDate(year, rule.month, rule.day);
    case 'lunar':
      return fromLunar({ year, month: rule.month, day: rule.day, leap: false });
    case 'weekday': {
      const earliestDate = clampedDate(year, rule.month, 1 + (rule.ordinal - 1) * DAYS_PER_WEEK);
      const weekdayGap = rule.weekday - getIsoWeekday(earliestDate);
      return addDays(earliestDate, (weekdayGap + DAYS_PER_WEEK) % DAYS_PER_WEEK);
    }
    case 'easter':
      return addDays(computeEaster(year), rule.offsetDays);
    case 'solarTerm':
      return findSolarTermDate(year, rule.term);
  }
}

function buildSchedule(rule: HolidayRule): DaySchedule | null {
  const date = findDateInYear(rule, PLACEHOLDER_YEAR);
  if (date === null) return null;
  const isLunar = rule.type === 'lunar';
  return {
    ...DEFAULT_REPEAT_OPTIONS,
    date,
    repeat: 'yearly',
    repeatOn: rule.type === 'lunar' ? 'date' : rule.type,
    isLunar,
    lunarMonth: isLunar ? rule.month : null,
    lunarDay: isLunar ? rule.day : null,
    lunarLeap: false,
  };
}

/** Compares schedules, since a holiday's title can be edited. */
export function isMourningHoliday({ date, repeatOn, isLunar }: DaySchedule): boolean {
  return MOURNING_HOLIDAYS.some((holiday) => {
    const schedule = buildSchedule(HOLIDAY_RULES[holiday]);
    return (
      schedule?.date === date && schedule.repeatOn === repeatOn && schedule.isLunar === isLunar
    );
  });
}

/** Soonest first. */
export function listUpcomingHolidays(
  holidays: readonly Holiday[],
  today: IsoDate,
): UpcomingHoliday[] {
  return holidays
    .flatMap((holiday) => {
      const schedule = buildSchedule(HOLIDAY_RULES[holiday]);
      return schedule ? [{ holiday, schedule, count: countDay(schedule, today) }] : [];
    })
    .filter(({ count }) => count.direction !== 'since')
    .sort((first, second) => first.count.days - second.count.days);
}

/** The Chinese festival on `date`, then the solar term. Either can be absent. */
export function listFestivalsOn(date: IsoDate): Holiday[] {
  const lunarDate = toLunar(date);
  const festivals = LUNAR_FESTIVALS.filter((holiday) => {
    const rule = HOLIDAY_RULES[holiday];
    const isInMonth = rule.type === 'lunar' && rule.month === lunarDate?.month;
    return isInMonth && findDateInYear(rule, lunarDate.year) === date;
  });
  const term = findSolarTermOn(date);
  return term ? [...festivals, term] : festivals;
}
