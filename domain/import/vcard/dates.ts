import { readWrittenDate } from '@/domain/calendar/written-date';
import { unescapeText, type Property } from '@/domain/import/content-lines';
import { createDateError, parseYearlessDate, removeTimeSuffix } from '@/domain/import/date-text';
import {
  buildLunarSchedule,
  buildSchedule,
  buildYearlessLunarSchedule,
  buildYearlessSchedule,
} from '@/domain/import/day-candidate';
import { ImportError } from '@/domain/import/errors';
import type { ImportedSchedule } from '@/domain/import/types';

// Apple writes a Chinese date as a 60-year cycle, the year in that cycle, the month and the day.
const CHINESE_DATE = /^(?:(\d{4})?(\d{4}))?(\d\d)(L?)(\d\d)$/;
const CYCLE_YEAR_COUNT = 60;
/** The Gregorian year before year 1 of cycle 1. */
const CYCLE_EPOCH_YEAR = -2637;

function parseChineseDate(dateText: string): ImportedSchedule {
  const match = CHINESE_DATE.exec(dateText.replaceAll('-', ''));
  if (!match) throw createDateError(dateText);
  const [, cycle, year, month, leapMarker, day] = match;
  const yearOffset = cycle ? CYCLE_EPOCH_YEAR + (Number(cycle) - 1) * CYCLE_YEAR_COUNT : 0;
  const anchor = { month: Number(month), day: Number(day), leap: leapMarker === 'L' };
  if (year === undefined) return buildYearlessLunarSchedule(anchor);
  return buildLunarSchedule({ ...anchor, year: yearOffset + Number(year) }, 'yearly');
}

export function parseContactDate({ parameters, value }: Property): ImportedSchedule {
  const dateText = removeTimeSuffix(unescapeText(value));
  const calendar = parameters.calscale?.toLowerCase() ?? 'gregorian';
  if (calendar === 'chinese') return parseChineseDate(dateText);
  if (calendar !== 'gregorian') throw new ImportError('unsupportedCalendar', calendar);

  const yearlessDate = parseYearlessDate(dateText.replace(/^0000-?/, '--'));
  if (yearlessDate) return buildYearlessSchedule(yearlessDate);

  const interpretations = readWrittenDate(dateText);
  if (!interpretations) throw createDateError(dateText);
  const date = interpretations.dayFirst;
  if (date !== interpretations.monthFirst) throw new ImportError('ambiguousDate', dateText);
  const isYearOmitted = parameters['x-apple-omit-year'] === date.slice(0, 4);
  return isYearOmitted ? buildYearlessSchedule(date) : buildSchedule(date, 'yearly');
}
