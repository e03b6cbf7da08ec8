import { monthEnd, monthsApart, type IsoDate } from '@/domain/calendar/iso-date';
import { findSolarTermOn } from '@/domain/lunar/solar-terms';
import { REPEAT_ANCHORS } from '@/domain/records/kinds';

import {
  countDaysFromEaster,
  findLastWeekday,
  getEffectiveAnchor,
  getWeekdayOrdinal,
  MAX_WEEKDAY_ORDINAL,
} from './gregorian-series';
import type { DaySchedule } from './schedule';

type RepeatAnchor = DaySchedule['repeatOn'];

/** Days from Easter of the movable feasts, from Shrove Tuesday to Corpus Christi. */
const FEAST_OFFSETS = [-47, -46, -21, -7, -3, -2, -1, 0, 1, 39, 49, 50, 60];

/** True for a rule that None, Yearly and Monthly cannot express. */
export function isCustomRepeat(day: DaySchedule): boolean {
  const hasOptions =
    day.repeatInterval !== 1 || day.repeatUntil !== null || day.weekendShift !== null;
  switch (day.repeat) {
    case 'none':
      return false;
    case 'daily':
    case 'weekly':
      return true;
    case 'monthly':
      return hasOptions || (day.repeatOn !== 'date' && day.repeatOn !== 'lastDay');
    case 'yearly':
      return hasOptions || day.repeatOn !== 'date';
  }
}

/** `repeatOn`, or the closest anchor that describes `day.date`. */
export function fitAnchorToDate(day: DaySchedule): RepeatAnchor {
  const { date } = day;
  const anchor = getEffectiveAnchor(day);
  switch (anchor) {
    case 'date':
    case 'easter':
      return anchor;
    case 'weekday':
      return getWeekdayOrdinal(date) > MAX_WEEKDAY_ORDINAL ? 'lastWeekday' : anchor;
    case 'lastWeekday':
      return date === findLastWeekday(date, date) ? anchor : 'weekday';
    case 'lastDay':
      return date === monthEnd(date) ? anchor : 'date';
    case 'solarTerm':
      return findSolarTermOn(date) ? anchor : 'date';
  }
}

/** In a month with no 31st the owner can only pick next month's, yet means this month's end too. */
function findFirstMonthEnd({ date, repeat, repeatInterval }: DaySchedule, today: IsoDate): IsoDate {
  const isMissingThisMonth =
    monthsApart(today, date) === 1 && date.slice(8) > monthEnd(today).slice(8);
  return monthEnd(
    repeat === 'monthly' && repeatInterval === 1 && isMissingThisMonth ? today : date,
  );
}

/** Sets `repeatOn`, and moves `date` to the end of its month when that anchor requires it. */
export function buildAnchorFields(day: DaySchedule, repeatOn: RepeatAnchor, today: IsoDate) {
  if (repeatOn === 'lastDay') return { repeatOn, date: findFirstMonthEnd(day, today) };
  if (repeatOn === 'lastWeekday') return { repeatOn, date: findLastWeekday(day.date, day.date) };
  return { repeatOn, date: day.date };
}

/** The anchors that the editor offers for `day.date`. */
export function listRepeatAnchors(day: DaySchedule, today: IsoDate): RepeatAnchor[] {
  const isFeast = FEAST_OFFSETS.includes(countDaysFromEaster(day.date));
  return REPEAT_ANCHORS.filter((anchor) => {
    if (anchor === day.repeatOn) return true;
    if (anchor === 'easter' && !isFeast) return false;
    return fitAnchorToDate({ ...day, ...buildAnchorFields(day, anchor, today) }) === anchor;
  });
}

/** True when every occurrence has the same weekday, so that a weekend shift is of no use. */
export function hasFixedWeekday({ repeat, repeatOn }: DaySchedule): boolean {
  return repeat === 'weekly' || ['weekday', 'lastWeekday', 'easter'].includes(repeatOn);
}
