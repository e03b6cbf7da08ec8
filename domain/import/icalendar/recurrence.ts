import { LIMITS } from '@/constants/limits';
import { DAYS_PER_WEEK, MONTHS_PER_YEAR } from '@/constants/time';
import {
  addDays,
  dateParts,
  daysBetween,
  monthEnd,
  monthStart,
  type IsoDate,
} from '@/domain/calendar/iso-date';
import { getWeekdayCode } from '@/domain/calendar/recurrence-rule';
import { getWeekdayOrdinal, MAX_WEEKDAY_ORDINAL } from '@/domain/days/gregorian-series';
import { listNextOccurrences, nextOccurrence } from '@/domain/days/occurrences';
import type { Frequency } from '@/domain/days/schedule';
import { buildLunarSchedule, buildSchedule, requireLunarDate } from '@/domain/import/day-candidate';
import { ImportError } from '@/domain/import/errors';
import type { ImportedSchedule } from '@/domain/import/types';

import { parseUntilDate, type EventStart } from './event-start';

type RuleParts = Readonly<Partial<Record<string, string>>>;

const FREQUENCIES: readonly Frequency[] = ['daily', 'weekly', 'monthly', 'yearly'];
const WORKING_DAYS = 'MO,TU,WE,TH,FR';

// ical.js rejects RFC 7529 values such as `BYMONTH=5L`, so the rule is split here.
function splitRule(rule: string): RuleParts {
  const parts = rule.trim().toUpperCase().replaceAll('+', '').split(';');
  return Object.fromEntries(parts.map((part) => part.split('=')));
}

function parseFrequency({ FREQ, INTERVAL = '1' }: RuleParts) {
  const repeat = FREQUENCIES.find((frequency) => frequency.toUpperCase() === FREQ);
  if (!repeat) throw new ImportError('unsupportedRule');
  const interval = Number(INTERVAL);
  if (!Number.isInteger(interval) || interval < 1 || interval > LIMITS.repeatInterval) {
    throw new ImportError('invalidInterval', INTERVAL);
  }
  return repeat === 'monthly' && interval % MONTHS_PER_YEAR === 0
    ? { repeat: 'yearly' as const, repeatInterval: interval / MONTHS_PER_YEAR }
    : { repeat, repeatInterval: interval };
}

/** Outlook writes `BYDAY=2SU` as `BYDAY=SU;BYSETPOS=2`. */
function findWeekdayAnchor({ BYDAY, BYSETPOS = '' }: RuleParts, start: IsoDate) {
  const ordinalWeekday = BYSETPOS + BYDAY;
  const weekday = getWeekdayCode(start);
  const ordinal = getWeekdayOrdinal(start);
  if (ordinalWeekday === `${ordinal}${weekday}` && ordinal <= MAX_WEEKDAY_ORDINAL) return 'weekday';
  const isLastWeek = daysBetween(start, monthEnd(start)) < DAYS_PER_WEEK;
  return ordinalWeekday === `-1${weekday}` && isLastWeek ? 'lastWeekday' : null;
}

function findMonthDayAnchor(
  { BYMONTHDAY, BYSETPOS }: RuleParts,
  start: IsoDate,
  repeat: Frequency,
) {
  const { month, day } = dateParts(start);
  if (Number(BYMONTHDAY ?? day) === day) return 'date';
  // "The last of days 28, 29 and 30" is the 30th, or the last day of a shorter month.
  const clampedDays = [28, 29, 30, 31].filter((monthDay) => monthDay <= day).join();
  if (BYMONTHDAY === clampedDays && BYSETPOS === '-1') return 'date';
  if (BYMONTHDAY !== '-1' || start !== monthEnd(start)) return null;
  const isAlwaysLastDay = day === 31 || (repeat === 'yearly' && month === 2 && day === 29);
  return isAlwaysLastDay ? 'date' : 'lastDay';
}

/** Returns null unless the rule selects one date in each period, and `start` is such a date. */
function findAnchor(
  parts: RuleParts,
  start: IsoDate,
  repeat: Frequency,
): ImportedSchedule['repeatOn'] | null {
  const { FREQ, BYDAY, BYMONTH, BYMONTHDAY } = parts;
  if (BYMONTH && (repeat !== 'yearly' || Number(BYMONTH) !== dateParts(start).month)) return null;
  switch (repeat) {
    case 'daily':
      return BYDAY || BYMONTHDAY ? null : 'date';
    case 'weekly':
      return (BYDAY && BYDAY !== getWeekdayCode(start)) || BYMONTHDAY ? null : 'date';
    case 'monthly':
    case 'yearly':
      if (!BYDAY) return findMonthDayAnchor(parts, start, repeat);
      // Without BYMONTH, a yearly rule counts the weekdays of the whole year.
      return BYMONTHDAY || (FREQ === 'YEARLY' && !BYMONTH) ? null : findWeekdayAnchor(parts, start);
  }
}

/** The first or last working day of a month is its first or last day, moved off the weekend. */
function findWorkingDaySchedule(parts: RuleParts, start: IsoDate): ImportedSchedule | null {
  const { BYDAY, BYSETPOS, BYMONTH, BYMONTHDAY } = parts;
  if (BYDAY !== WORKING_DAYS || BYMONTH || BYMONTHDAY) return null;
  if (BYSETPOS !== '1' && BYSETPOS !== '-1') return null;
  const schedule: ImportedSchedule =
    BYSETPOS === '1'
      ? { ...buildSchedule(monthStart(start), 'monthly'), weekendShift: 'after' }
      : {
          ...buildSchedule(monthEnd(start), 'monthly'),
          repeatOn: 'lastDay',
          weekendShift: 'before',
        };
  return nextOccurrence(schedule, start) === start ? schedule : null;
}

function parseGregorianRule(parts: RuleParts, start: IsoDate, repeat: Frequency): ImportedSchedule {
  const repeatOn = findAnchor(parts, start, repeat);
  if (repeatOn) return { ...buildSchedule(start, repeat), repeatOn };
  const schedule = repeat === 'monthly' ? findWorkingDaySchedule(parts, start) : null;
  if (!schedule) throw new ImportError('unsupportedRule');
  return schedule;
}

function parseChineseRule(parts: RuleParts, start: IsoDate, repeat: Frequency): ImportedSchedule {
  const { INTERVAL = '1', BYDAY, BYMONTH } = parts;
  const isSupported = repeat === 'yearly' || (repeat === 'monthly' && !BYMONTH);
  if (!isSupported || INTERVAL !== '1' || BYDAY) throw new ImportError('unsupportedLunarRule');
  const lunarStart = requireLunarDate(start);
  const monthText = BYMONTH ?? `${lunarStart.month}${lunarStart.leap ? 'L' : ''}`;
  const dayText = parts.BYMONTHDAY ?? String(lunarStart.day);
  if (!/^\d+L?$/.test(monthText) || !/^(\d+|-1)$/.test(dayText)) {
    throw new ImportError('unsupportedLunarRule');
  }
  const anchor = {
    year: lunarStart.year,
    month: parseInt(monthText, 10),
    leap: monthText.endsWith('L'),
    // Day 30 falls on the last day of a 29-day month, which is what -1 means.
    day: dayText === '-1' ? 30 : Number(dayText),
  };
  const schedule = buildLunarSchedule(anchor, repeat);
  if (schedule.date !== start) throw new ImportError('unsupportedLunarRule');
  return schedule;
}

/** The unshifted date of occurrence number `count`, or null when it is beyond every date. */
function findNthOccurrence(schedule: ImportedSchedule, count: number): IsoDate | null {
  if (!Number.isSafeInteger(count) || count < 1) throw new ImportError('unsupportedRule');
  if (count === 1) return schedule.date;
  if (schedule.isLunar)
    return listNextOccurrences(schedule, schedule.date, count)[count - 1] ?? null;
  const repeatInterval = schedule.repeatInterval * (count - 1);
  return nextOccurrence(
    { ...schedule, repeatInterval, weekendShift: null },
    addDays(schedule.date, 1),
  );
}

function findEndDate(
  { COUNT, UNTIL }: RuleParts,
  schedule: ImportedSchedule,
  start: EventStart,
): IsoDate | null {
  if (COUNT) return findNthOccurrence(schedule, Number(COUNT));
  if (!UNTIL) return null;
  const endDate = parseUntilDate(UNTIL, start);
  if (!schedule.weekendShift) return endDate;
  // UNTIL bounds the working day, whereas `repeatUntil` bounds the date before it is moved.
  const workingDay = nextOccurrence(schedule, monthStart(endDate));
  return workingDay && workingDay <= endDate ? monthEnd(endDate) : addDays(monthStart(endDate), -1);
}

/** Some exporters give a single event a rule with `COUNT=1`. */
export function isSingleOccurrenceRule(rule: string): boolean {
  return splitRule(rule).COUNT === '1' && !/\bBY/i.test(rule);
}

/** Converts an RRULE value to a schedule. Throws when a Day cannot repeat on the same dates. */
export function parseRecurrenceRule(rule: string, start: EventStart): ImportedSchedule {
  const parts = splitRule(rule);
  const calendar = parts.RSCALE?.toLowerCase() ?? 'gregorian';
  if (calendar !== 'gregorian' && calendar !== 'chinese') {
    throw new ImportError('unsupportedCalendar', calendar);
  }
  if (parts.BYYEARDAY || parts.BYWEEKNO) throw new ImportError('unsupportedRule');
  const { repeat, repeatInterval } = parseFrequency(parts);
  const parseRule = calendar === 'chinese' ? parseChineseRule : parseGregorianRule;
  const schedule = { ...parseRule(parts, start.date, repeat), repeatInterval };
  const repeatUntil = findEndDate(parts, schedule, start);
  if (repeatUntil && repeatUntil < schedule.date) throw new ImportError('endBeforeStart');
  return { ...schedule, repeatUntil };
}
