import { dateParts } from '@/domain/calendar/iso-date';
import { readWrittenDate, type DateOrder } from '@/domain/calendar/written-date';
import { createDateError, parseYearlessDate } from '@/domain/import/date-text';
import {
  buildLunarSchedule,
  buildSchedule,
  buildYearlessSchedule,
  requireLunarDate,
} from '@/domain/import/day-candidate';
import { ImportError } from '@/domain/import/errors';
import type { ImportedSchedule, ParseOptions } from '@/domain/import/types';
import type { Day } from '@/domain/records/kinds';

import type { CsvRecord } from './records';
import { getCell, isBirdayTable, isYearlyByDefault, type CsvTable } from './table';

const TRUE_VALUE = /^(true|t|yes|y|1|x|✓|✔|lunar|wahr|vrai|verdadero|是|农历|阴历)$/i;
const FALSE_VALUE = /^(false|f|no|n|0|-|n\/a|solar|gregorian|falsch|faux|falso|否|公历|阳历|)$/i;
const YEARLY_VALUE = /^(yearly|year|annual|annually|every year|每年)$/i;
const MONTHLY_VALUE = /^(monthly|month|every month|每月)$/i;
const NO_REPEAT_VALUE = /^(none|never|once|无|不重复)$/i;
const LUNAR_DATE_MARKER = /农历|阴历|農曆|陰曆|闰|閏/;
const LEAP_MONTH_MARKER = /闰|閏/;

function parseBoolean(cell: string): boolean {
  if (TRUE_VALUE.test(cell)) return true;
  if (FALSE_VALUE.test(cell)) return false;
  throw new ImportError('invalidBoolean', cell);
}

export function isLunarRecord(table: CsvTable, { row }: CsvRecord): boolean {
  return TRUE_VALUE.test(getCell(table, row, 'lunar'));
}

function parseRepeat(table: CsvTable, { row }: CsvRecord): Day['repeat'] {
  const cell = getCell(table, row, 'repeat');
  if (cell === '') return isYearlyByDefault(table) ? 'yearly' : 'none';
  if (YEARLY_VALUE.test(cell)) return 'yearly';
  if (MONTHLY_VALUE.test(cell)) return 'monthly';
  if (NO_REPEAT_VALUE.test(cell) || FALSE_VALUE.test(cell)) return 'none';
  throw new ImportError('invalidRepeat', cell);
}

/** Parses a `dateText` whose numbers are a lunar year, month and day. */
function parseLunarSchedule(
  dateText: string,
  dateOrder: DateOrder,
  repeat: Day['repeat'],
): ImportedSchedule {
  const numericText = dateText.split(LUNAR_DATE_MARKER).join('').trim();
  const fullDate = readWrittenDate(numericText)?.[dateOrder];
  const date = fullDate ?? parseYearlessDate(numericText);
  // Days 29 and 30 of lunar month 2 are valid, although February usually lacks them.
  const [, year, day] = /^(\d{4})\D0?2\D(29|30)\D?$/.exec(numericText) ?? [];
  if (!date && !year) throw createDateError(dateText);

  const parts = date ? dateParts(date) : { year: Number(year), month: 2, day: Number(day) };
  const leap = LEAP_MONTH_MARKER.test(dateText);
  const yearKnown = Boolean(fullDate ?? year);
  return { ...buildLunarSchedule({ ...parts, leap }, yearKnown ? repeat : 'yearly'), yearKnown };
}

export function parseCsvSchedule(
  table: CsvTable,
  record: CsvRecord,
  { dateOrder = 'dayFirst', lunarRowCalendar }: ParseOptions,
): ImportedSchedule {
  const { row, dateText } = record;
  const repeat = parseRepeat(table, record);
  const isLunar = parseBoolean(getCell(table, row, 'lunar'));
  if (LUNAR_DATE_MARKER.test(dateText) || (isLunar && lunarRowCalendar === 'lunar')) {
    return parseLunarSchedule(dateText, dateOrder, repeat);
  }

  const fullDate = readWrittenDate(dateText)?.[dateOrder];
  const date = fullDate ?? parseYearlessDate(dateText);
  if (!date) throw createDateError(dateText);
  if (!fullDate) {
    const hasOtherRepeat = getCell(table, row, 'repeat') !== '' && repeat !== 'yearly';
    if (isLunar || hasOtherRepeat) throw new ImportError('missingYear', dateText);
    return buildYearlessSchedule(date);
  }
  if (isBirdayTable(table) && !parseBoolean(getCell(table, row, 'birdayYearKnown'))) {
    return buildYearlessSchedule(date);
  }
  return isLunar ? buildLunarSchedule(requireLunarDate(date), repeat) : buildSchedule(date, repeat);
}
