import { dateParts } from '@/domain/calendar/iso-date';
import { readWrittenDate, type DateOrder } from '@/domain/calendar/written-date';
import { createDateError, parseYearlessDate } from '@/domain/import/date-text';
import {
  buildLunarSchedule,
  buildSchedule,
  buildYearlessLunarSchedule,
  buildYearlessSchedule,
  requireLunarDate,
} from '@/domain/import/day-candidate';
import { ImportError } from '@/domain/import/errors';
import { isPersonalOccasion } from '@/domain/import/occasions';
import type { ImportedSchedule, ParseOptions } from '@/domain/import/types';
import type { Day } from '@/domain/records/kinds';

import { isHijriDate, readNumericMonthAndDay } from './date-cell';
import type { CsvDate, CsvRecord } from './records';
import { parseRepeatCell, type CsvRepeat } from './repeat';
import type { CsvRow } from './rows';
import { getCell, isBirdayTable, type CsvTable } from './table';

const TRUE_VALUE = /^(true|t|yes|y|1|x|✓|✔|lunar|wahr|vrai|verdadero|是|农历|阴历)$/i;
const FALSE_VALUE = /^(false|f|no|n|0|-|n\/a|solar|gregorian|falsch|faux|falso|否|公历|阳历|)$/i;
const LUNAR_DATE_MARKER = /\(?(?:农历|阴历|農曆|陰曆|lunar)\)?|闰|閏/i;
const LEAP_MONTH_MARKER = /闰|閏/;

function parseBoolean(cell: string): boolean {
  if (TRUE_VALUE.test(cell)) return true;
  if (FALSE_VALUE.test(cell)) return false;
  throw new ImportError('invalidBoolean', cell);
}

export function isLunarRecord(table: CsvTable, { row }: CsvRecord): boolean {
  return TRUE_VALUE.test(getCell(table, row, 'lunar'));
}

function parseRepeat(table: CsvTable, row: CsvRow, occasion: Day['occasion']): CsvRepeat {
  const cell = getCell(table, row, 'repeat');
  if (!FALSE_VALUE.test(cell)) return parseRepeatCell(cell);
  const isYearly = cell === '' && (isBirdayTable(table) || isPersonalOccasion(occasion));
  return { repeat: isYearly ? 'yearly' : 'none', repeatInterval: 1 };
}

function parseMonthAndDay(dateText: string, dateOrder: DateOrder) {
  return readNumericMonthAndDay(dateText)?.[dateOrder] ?? parseYearlessDate(dateText);
}

/** Parses a `dateText` whose numbers are a lunar year, month and day. */
function parseLunarSchedule(
  dateText: string,
  dateOrder: DateOrder,
  repeat: Day['repeat'],
): ImportedSchedule {
  const numericText = dateText.split(LUNAR_DATE_MARKER).join('').trim();
  const leap = LEAP_MONTH_MARKER.test(dateText);
  const fullDate = readWrittenDate(numericText)?.[dateOrder];
  if (fullDate) return buildLunarSchedule({ ...dateParts(fullDate), leap }, repeat);
  const yearlessDate = parseMonthAndDay(numericText, dateOrder);
  if (yearlessDate) return buildYearlessLunarSchedule({ ...dateParts(yearlessDate), leap });

  // Days 29 and 30 of lunar month 2 are valid, although February usually lacks them.
  const numbers = numericText.match(/\d+/g)?.map(Number) ?? [];
  const [month, day, year, extraNumber] = numbers.sort((left, right) => left - right);
  if (month !== 2 || (day !== 29 && day !== 30) || extraNumber) throw createDateError(dateText);
  return year
    ? buildLunarSchedule({ year, month, day, leap }, repeat)
    : buildYearlessLunarSchedule({ month, day, leap });
}

function parseDate(
  table: CsvTable,
  row: CsvRow,
  { text, column }: CsvDate,
  repeat: Day['repeat'],
  { dateOrder = 'dayFirst', lunarRowCalendar }: ParseOptions,
): ImportedSchedule {
  if (isHijriDate(text)) throw new ImportError('unsupportedCalendar', 'Hijri');
  const isLunarRow = parseBoolean(getCell(table, row, 'lunar'));
  if (
    column.isLunar ||
    LUNAR_DATE_MARKER.test(text) ||
    (isLunarRow && lunarRowCalendar === 'lunar')
  ) {
    return parseLunarSchedule(text, dateOrder, repeat);
  }

  const fullDate = readWrittenDate(text)?.[dateOrder];
  const date = fullDate ?? parseMonthAndDay(text, dateOrder);
  if (!date) throw createDateError(text);
  if (!fullDate) {
    // Unless the row is known to be yearly, 12/27 may be a month and a year.
    const needsYearlyRepeat =
      getCell(table, row, 'repeat') !== '' || readNumericMonthAndDay(text) !== null;
    if (isLunarRow || (needsYearlyRepeat && repeat !== 'yearly'))
      throw new ImportError('missingYear', text);
    return buildYearlessSchedule(date);
  }
  if (isBirdayTable(table) && !parseBoolean(getCell(table, row, 'birdayYearKnown'))) {
    return buildYearlessSchedule(date);
  }
  return isLunarRow
    ? buildLunarSchedule(requireLunarDate(date), repeat)
    : buildSchedule(date, repeat);
}

export function parseCsvSchedule(
  table: CsvTable,
  row: CsvRow,
  date: CsvDate & Pick<Day, 'occasion'>,
  options: ParseOptions,
): ImportedSchedule {
  const { repeat, repeatInterval } = parseRepeat(table, row, date.occasion);
  const schedule = parseDate(table, row, date, repeat, options);
  const isCustomRepeat = repeatInterval > 1 || repeat === 'daily' || repeat === 'weekly';
  if (isCustomRepeat && schedule.isLunar) throw new ImportError('unsupportedLunarRule');
  if (isCustomRepeat && !schedule.yearKnown) throw new ImportError('missingYear', date.text);
  return { ...schedule, repeatInterval };
}
