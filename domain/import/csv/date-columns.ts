import { PERSONAL_OCCASIONS } from '@/domain/import/occasions';
import type { Day } from '@/domain/records/kinds';

import { normalizeDateCell } from './date-cell';
import { normalizeHeader } from './header';
import type { CsvRow } from './rows';

export interface DateColumn {
  readonly occasion: Exclude<Day['occasion'], 'holiday'>;
  /** The whole date, or only its day when `monthIndex` is set. */
  readonly index: number;
  readonly monthIndex?: number;
  readonly yearIndex?: number;
  /** True when the header says that the column's numbers are lunar. */
  readonly isLunar: boolean;
}

/** Normalized header names, in order of preference. */
const DATE_HEADERS: Readonly<Record<DateColumn['occasion'], readonly string[]>> = {
  event: ['date', 'startdate', 'eventdate', 'targetdate', '日期'],
  deadline: ['duedate', 'deadline', '截止日期'],
  birthday: [
    'birthday',
    'birthdate',
    'dateofbirth',
    'dob',
    'bday',
    'born',
    '生日',
    '出生日期',
    '出生年月日',
    '生日日期',
  ],
  anniversary: [
    'anniversary',
    'anniversarydate',
    'weddinganniversary',
    '纪念日',
    '紀念日',
    '结婚纪念日',
  ],
  memorial: ['dateofdeath', 'deathdate', '忌日'],
};

/** The headers of a date that is split into year, month and day columns. */
const SPLIT_DATE_HEADERS = [
  ['event', 'year', 'month', 'day'],
  ['event', '年', '月', '日'],
  ['birthday', 'birthyear', 'birthmonth', 'birthday'],
  ['birthday', '出生年', '出生月', '出生日'],
  ['anniversary', 'anniversaryyear', 'anniversarymonth', 'anniversaryday'],
] as const;

const LUNAR_NAME = /lunar|农历|阴历|農曆|陰曆/i;
const GREGORIAN_NAME = /solar|gregorian|公历|阳历|公曆|陽曆|國曆/i;

/** Returns the one general date column of `header`, or else each personal one. */
export function findDateColumns(header: CsvRow): DateColumn[] {
  const cells = header.map((cell, index) => ({
    index,
    name: normalizeHeader(cell).replace(LUNAR_NAME, '').replace(GREGORIAN_NAME, ''),
    isLunar: LUNAR_NAME.test(cell) && !GREGORIAN_NAME.test(cell),
  }));
  const findCells = (headerName: string) => cells.filter(({ name }) => name === headerName);

  function findColumns(occasion: DateColumn['occasion']): DateColumn[] {
    const matches = DATE_HEADERS[occasion].flatMap(findCells);
    for (const [splitOccasion, ...names] of SPLIT_DATE_HEADERS) {
      if (splitOccasion !== occasion) continue;
      const [year, month, day] = names.map((name) => findCells(name)[0]);
      // "Birth Day" also matches as a whole date. Beside a real one, "Day" may be the weekday.
      if (month && day && matches.every((cell) => cell === day)) {
        return [{ ...day, occasion, monthIndex: month.index, yearIndex: year?.index }];
      }
    }
    return [
      matches.find(({ isLunar }) => !isLunar),
      matches.find(({ isLunar }) => isLunar),
    ].flatMap((cell) => (cell ? { ...cell, occasion } : []));
  }

  const generalColumn = findColumns('event')[0] ?? findColumns('deadline')[0];
  return generalColumn ? [generalColumn] : PERSONAL_OCCASIONS.flatMap(findColumns);
}

/** Returns an empty string when `row` has no date in `column`. */
export function readDateText(row: CsvRow, { index, monthIndex, yearIndex }: DateColumn): string {
  const readCell = (cellIndex = -1) => normalizeDateCell(row[cellIndex] ?? '');
  if (monthIndex === undefined) return readCell(index);

  // Data tools write the whole numbers of a column that has gaps as 1990.0.
  const [year, month, day] = [yearIndex, monthIndex, index].map((partIndex) =>
    readCell(partIndex).replace(/\.0+$/, ''),
  );
  if (!month || !day) return [year, month, day].filter(Boolean).join(' ');
  if (year) return year.length === 4 ? `${year}-${month}-${day}` : `${day}/${month}/${year}`;
  const isMonthName = /[a-z]/i.test(month);
  return isMonthName ? `${day} ${month}` : `--${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}
