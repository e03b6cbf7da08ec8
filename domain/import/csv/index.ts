import { buildDayCandidate, buildDayIdentity } from '@/domain/import/day-candidate';
import { parseOrSkip } from '@/domain/import/errors';
import { findIncrementally } from '@/domain/import/incremental';
import type {
  DayCandidate,
  ImportMessage,
  ParseContext,
  ParserOutput,
} from '@/domain/import/types';

import { findAmbiguousDate, inferDateOrder } from './date-order';
import { listCsvRecords, type CsvDate, type CsvRecord } from './records';
import { isLunarRecord, parseCsvSchedule } from './schedule';
import { getCell, listUnusedColumns, parseCsvTable, type CsvTable } from './table';
import { buildCsvTitle, getCsvOccasion, getVersion1SourceName } from './title';

function findRecordError(record: CsvRecord): ImportMessage['code'] | undefined {
  if (record.hasExtraCells) return 'extraCells';
  if (!record.title && !record.personName) return 'missingTitle';
  return record.dates.length === 0 ? 'missingDate' : undefined;
}

function parseRecordDate(
  table: CsvTable,
  record: CsvRecord,
  date: CsvDate,
  context: ParseContext,
): DayCandidate {
  const { row, note, personName } = record;
  const occasion = getCsvOccasion(table, record, date.column);
  const schedule = parseCsvSchedule(table, row, { ...date, occasion }, context.options);
  // Version 1 read only the first date column, and a row's occasion did not make it repeat.
  const version1Name = date.column === table.dateColumns[0] && getVersion1SourceName(table, record);
  const version1Repeats =
    occasion === date.column.occasion ? [schedule.repeat] : [schedule.repeat, 'none' as const];
  return buildDayCandidate({
    ...buildCsvTitle(table, record, date.column, context),
    personName,
    note,
    occasion,
    schedule,
    categoryName: getCell(table, row, 'category'),
    listAliases: () =>
      version1Name
        ? version1Repeats.map((repeat) => buildDayIdentity(version1Name, { ...schedule, repeat }))
        : [],
  });
}

/** Parses a spreadsheet of Days, or an export of the Birday app. */
export function* parseCsv(text: string, context: ParseContext): Generator<ParserOutput> {
  const table = yield* parseCsvTable(text);
  const records = yield* listCsvRecords(table);
  const dateTexts = records.flatMap(({ dates }) => dates.map((date) => date.text));
  const dateOrder = context.options.dateOrder ?? (yield* inferDateOrder(dateTexts));
  const question = dateOrder ? undefined : yield* findAmbiguousDate(dateTexts);
  if (question) {
    yield question;
    return;
  }

  const recordContext = { ...context, options: { ...context.options, dateOrder } };
  for (const record of records) {
    const label = `#${record.rowNumber} ${record.personName || record.title}`.trim();
    const code = findRecordError(record);
    if (code) {
      yield { kind: 'skipped', label, reason: { code } };
      continue;
    }
    for (const date of record.dates) {
      yield parseOrSkip(label, () => parseRecordDate(table, record, date, recordContext));
    }
  }

  if (yield* findIncrementally(records, (record) => isLunarRecord(table, record))) {
    yield { kind: 'notice', message: { code: 'lunarRowsFound' } };
  }
  const unusedColumns = yield* listUnusedColumns(table);
  if (unusedColumns.length > 0) {
    yield { kind: 'notice', message: { code: 'columnsOmitted', value: unusedColumns.join(', ') } };
  }
}
