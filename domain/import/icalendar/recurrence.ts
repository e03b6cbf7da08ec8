import { dateParts, type IsoDate } from '@/domain/calendar/iso-date';
import { buildRecurrenceRule } from '@/domain/calendar/recurrence-rule';
import { buildLunarSchedule, buildSchedule, requireLunarDate } from '@/domain/import/day-candidate';
import { ImportError } from '@/domain/import/errors';
import type { ImportedSchedule } from '@/domain/import/types';

type RuleParts = Readonly<Partial<Record<string, string>>>;
type Repeat = 'yearly' | 'monthly';

const UNSUPPORTED_PARTS = ['BYDAY', 'BYYEARDAY', 'BYWEEKNO'];

// ical.js rejects RFC 7529 values such as `BYMONTH=5L`, so the rule is split here.
function splitRule(rule: string): RuleParts {
  const parts = rule.trim().toUpperCase().split(';');
  return Object.fromEntries(parts.map((part) => part.split('=')));
}

function getRepeat({ FREQ, INTERVAL = '1', BYMONTH }: RuleParts): Repeat {
  if (FREQ === 'YEARLY' && INTERVAL === '1') return 'yearly';
  if (FREQ === 'MONTHLY' && INTERVAL === '12') return 'yearly';
  if (FREQ === 'MONTHLY' && INTERVAL === '1' && !BYMONTH) return 'monthly';
  throw new ImportError(FREQ === 'WEEKLY' ? 'weeklyRule' : 'unsupportedRule');
}

function parseGregorianRule(parts: RuleParts, start: IsoDate, repeat: Repeat): ImportedSchedule {
  const schedule = buildSchedule(start, repeat);
  const { month, day } = dateParts(start);
  const expected = splitRule(buildRecurrenceRule(schedule));
  const matchesStartMonth = Number(parts.BYMONTH ?? month) === month;
  const matchesStartDay = Number(parts.BYMONTHDAY ?? day) === day;
  const matchesMonthEnd =
    parts.BYMONTHDAY === expected.BYMONTHDAY && parts.BYSETPOS === expected.BYSETPOS;
  if (matchesStartMonth && (matchesStartDay || matchesMonthEnd)) return schedule;
  throw new ImportError('unsupportedRule');
}

function parseChineseRule(parts: RuleParts, start: IsoDate, repeat: Repeat): ImportedSchedule {
  const lunarStart = requireLunarDate(start);
  const monthText = parts.BYMONTH ?? `${lunarStart.month}${lunarStart.leap ? 'L' : ''}`;
  const dayText = parts.BYMONTHDAY ?? String(lunarStart.day);
  if (!/^\d+L?$/.test(monthText) || !/^(\d+|-1)$/.test(dayText)) {
    throw new ImportError('unsupportedRule');
  }
  const anchor = {
    year: lunarStart.year,
    month: parseInt(monthText, 10),
    leap: monthText.endsWith('L'),
    // Day 30 falls on the last day of a 29-day month, which is what -1 means.
    day: dayText === '-1' ? 30 : Number(dayText),
  };
  const schedule = buildLunarSchedule(anchor, repeat);
  if (schedule.date !== start) throw new ImportError('unsupportedRule');
  return schedule;
}

/** Some exporters give a single event a rule with `COUNT=1`. */
export function isSingleOccurrenceRule(rule: string): boolean {
  return splitRule(rule).COUNT === '1' && !/\bBY/i.test(rule);
}

/** Converts an RRULE value to a schedule. Throws when a Day cannot repeat on the same dates. */
export function parseRecurrenceRule(rule: string, start: IsoDate): ImportedSchedule {
  const parts = splitRule(rule);
  const calendar = parts.RSCALE?.toLowerCase() ?? 'gregorian';
  if (calendar !== 'gregorian' && calendar !== 'chinese') {
    throw new ImportError('unsupportedCalendar', calendar);
  }
  const repeat = getRepeat(parts);
  if (parts.UNTIL || parts.COUNT) throw new ImportError('finiteRule');
  if (UNSUPPORTED_PARTS.some((name) => name in parts)) throw new ImportError('unsupportedRule');
  return calendar === 'chinese'
    ? parseChineseRule(parts, start, repeat)
    : parseGregorianRule(parts, start, repeat);
}
