import { buildDayCandidate } from '@/domain/import/day-candidate';
import { ImportError, parseOrSkip } from '@/domain/import/errors';
import type { DayCandidate, OccasionType, ParseContext, ParserOutput } from '@/domain/import/types';

import { findAmbiguousDate, inferDateOrder } from './date-order';
import { listCsvRecords, type CsvRecord } from './records';
import { isLunarRecord, parseCsvSchedule } from './schedule';
import { getCell, listUnusedColumns, parseCsvTable, type CsvTable } from './table';

const OCCASION_BY_BIRDAY_TYPE = new Map<string, OccasionType>([
  ['BIRTHDAY', 'birthday'],
  ['ANNIVERSARY', 'anniversary'],
  ['NAME_DAY', 'nameDay'],
  ['DEATH', 'memorial'],
]);

function parseRecord(table: CsvTable, record: CsvRecord, context: ParseContext): DayCandidate {
  const { row, title, note } = record;
  if (record.hasExtraCells) throw new ImportError('extraCells');
  if (!title) throw new ImportError('missingTitle');
  const occasion = OCCASION_BY_BIRDAY_TYPE.get(getCell(table, row, 'birdayType').toUpperCase());
  return buildDayCandidate({
    title: occasion ? context.formatOccasionTitle(occasion, title) : title,
    sourceName: occasion ? `${title}|${occasion}` : title,
    note,
    categoryName: getCell(table, row, 'category'),
    schedule: parseCsvSchedule(table, record, context.options),
  });
}

/** Parses a spreadsheet of Days, or an export of the Birday app. */
export function* parseCsv(text: string, context: ParseContext): Generator<ParserOutput> {
  const table = parseCsvTable(text);
  const records = listCsvRecords(table);
  const dateTexts = records.map(({ dateText }) => dateText);
  const dateOrder = context.options.dateOrder ?? inferDateOrder(dateTexts);
  const question = dateOrder ? undefined : findAmbiguousDate(dateTexts);
  if (question) {
    yield question;
    return;
  }

  const recordContext = { ...context, options: { ...context.options, dateOrder } };
  for (const record of records) {
    const label = `#${record.rowNumber} ${record.title}`.trim();
    yield parseOrSkip(label, () => parseRecord(table, record, recordContext));
  }

  if (records.some((record) => isLunarRecord(table, record))) {
    yield { kind: 'notice', message: { code: 'lunarRowsFound' } };
  }
  const unusedColumns = listUnusedColumns(table);
  if (unusedColumns.length > 0) {
    yield { kind: 'notice', message: { code: 'columnsOmitted', value: unusedColumns.join(', ') } };
  }
}
