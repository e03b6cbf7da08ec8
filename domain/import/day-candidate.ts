import type { IsoDate } from '@/domain/calendar/iso-date';
import { resolveStartDate } from '@/domain/days/edit-date';
import { getOccasionDefaults } from '@/domain/days/occasion-defaults';
import { DEFAULT_REPEAT_OPTIONS, PLACEHOLDER_YEAR } from '@/domain/days/schedule';
import { fromLunar, toLunar, type LunarDate } from '@/domain/lunar/lunar-date';
import type { Day } from '@/domain/records/kinds';

import { ImportError } from './errors';
import type { DayCandidate, ImportedSchedule } from './types';

/** Apple's applications write this year when the real one is unknown. */
const APPLE_UNKNOWN_YEAR = '1604';

export function buildSchedule(date: IsoDate, repeat: Day['repeat']): ImportedSchedule {
  if (date.startsWith(APPLE_UNKNOWN_YEAR) && repeat === 'yearly') {
    return buildYearlessSchedule(date);
  }
  return {
    date,
    repeat,
    ...DEFAULT_REPEAT_OPTIONS,
    yearKnown: true,
    isLunar: false,
    lunarMonth: null,
    lunarDay: null,
    lunarLeap: false,
  };
}

/** Builds a yearly schedule from the month and day of `date`, ignoring its year. */
export function buildYearlessSchedule(date: IsoDate): ImportedSchedule {
  return { ...buildSchedule(`${PLACEHOLDER_YEAR}${date.slice(4)}`, 'yearly'), yearKnown: false };
}

export function buildLunarSchedule(lunarDate: LunarDate, repeat: Day['repeat']): ImportedSchedule {
  const { year, month, day, leap } = lunarDate;
  if (month < 1 || month > 12 || day < 1 || day > 30) {
    throw new ImportError('invalidDate', `${year}-${month}-${day}`);
  }
  const date = fromLunar(lunarDate);
  if (!date) throw new ImportError('lunarRange');
  return {
    ...buildSchedule(date, repeat),
    isLunar: true,
    lunarMonth: month,
    lunarDay: day,
    lunarLeap: leap,
  };
}

export function buildYearlessLunarSchedule(anchor: Omit<LunarDate, 'year'>): ImportedSchedule {
  return {
    ...buildLunarSchedule({ ...anchor, year: PLACEHOLDER_YEAR }, 'yearly'),
    yearKnown: false,
  };
}

export function requireLunarDate(date: IsoDate): LunarDate {
  const lunarDate = toLunar(date);
  if (!lunarDate) throw new ImportError('lunarRange');
  return lunarDate;
}

interface DayFields extends Partial<Omit<DayCandidate, 'kind' | 'sourceKey'>> {
  readonly title: string;
  readonly schedule: ImportedSchedule;
  /** Replaces `title` in the source key when the title depends on the app's language. */
  readonly sourceName?: string;
}

/** A schedule that version 1 could import has the key that version 1 gave it. */
export function buildDayIdentity(sourceName: string, schedule: ImportedSchedule) {
  const { date, repeat, isLunar, repeatInterval, repeatOn, weekendShift } = schedule;
  const parts: unknown[] = [sourceName, date, repeat, isLunar];
  if (repeatInterval !== 1 || repeatOn !== 'date' || weekendShift) {
    parts.push(repeatInterval, repeatOn, weekendShift);
  }
  return { kind: 'day', sourceKey: parts.join('|') } as const;
}

export function buildDayCandidate({ sourceName, ...fields }: DayFields): DayCandidate {
  const {
    title,
    schedule,
    note = '',
    categoryName = '',
    occasion = 'event',
    warnings = [],
  } = fields;
  const identity = buildDayIdentity(sourceName ?? title, schedule);
  return { ...fields, ...identity, note, categoryName, occasion, warnings };
}

/** Calendars and spreadsheets give a birthday without a year the year of its next occurrence. */
export function discardFutureYear(day: DayCandidate, today: IsoDate): DayCandidate {
  const { occasion, schedule, exportedId } = day;
  if (exportedId || schedule.repeat !== 'yearly') return day;
  if (getOccasionDefaults({ occasion, date: schedule.date }, today).yearKnown) return day;
  const yearless = { ...schedule, yearKnown: false };
  return { ...day, schedule: { ...yearless, date: resolveStartDate(yearless) } };
}
