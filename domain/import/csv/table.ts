import { ImportError } from '@/domain/import/errors';
import { findIncrementally, type Incremental } from '@/domain/import/incremental';
import { findOccasion } from '@/domain/import/occasions';

import { findDateColumns, type DateColumn } from './date-columns';
import { normalizeHeader, splitAtHeader, type HeaderAndRows } from './header';
import type { CsvRow } from './rows';

/** Normalized header names for each column, in order of preference. */
const COLUMN_HEADERS = {
  title: ['title', '标题', '名称'],
  event: ['event', 'eventname', 'subject', 'summary', '事件'],
  name: ['name', 'fullname', '姓名', '名字'],
  givenName: ['firstname', 'givenname'],
  surname: ['surname', 'lastname', 'familyname'],
  displayName: ['displayname'],
  occasion: ['occasion', 'eventtype', 'type', '类型', '场合'],
  category: ['category', 'categories', 'group', '分类', '类别'],
  repeat: ['repeat', 'repeats', 'recurrence', '重复'],
  lunar: ['lunar', 'islunar', '农历'],
  note: ['note', 'notes', 'description', 'comment', 'comments', '备注'],
  birdayYearKnown: ['yearmatter'],
};

export type ColumnName = keyof typeof COLUMN_HEADERS;

const TITLE_COLUMNS: readonly ColumnName[] = ['title', 'event', 'name', 'givenName', 'displayName'];

export interface CsvTable extends HeaderAndRows {
  readonly dateColumns: readonly DateColumn[];
  readonly columnIndexes: ReadonlyMap<ColumnName, number>;
}

function findColumnIndexes(header: CsvRow): Map<ColumnName, number> {
  const headerNames = header.map(normalizeHeader);
  const columnIndexes = new Map<ColumnName, number>();
  for (const [column, aliases] of Object.entries(COLUMN_HEADERS)) {
    const alias = aliases.find((name) => headerNames.includes(name));
    if (alias) columnIndexes.set(column as ColumnName, headerNames.indexOf(alias));
  }
  // Next to a surname column, "Title" is an honorific, as in Outlook's contact export.
  if (columnIndexes.has('surname')) columnIndexes.delete('title');
  if (columnIndexes.has('title')) columnIndexes.delete('event');
  return columnIndexes;
}

export function isHeaderRow(row: CsvRow): boolean {
  const columnIndexes = findColumnIndexes(row);
  return TITLE_COLUMNS.some((name) => columnIndexes.has(name)) && findDateColumns(row).length > 0;
}

export function* parseCsvTable(text: string): Incremental<CsvTable> {
  const table = yield* splitAtHeader(text, isHeaderRow);
  if (!table) throw new ImportError('unknownFormat');
  const columnIndexes = findColumnIndexes(table.header);
  const csvTable = { ...table, columnIndexes, dateColumns: findDateColumns(table.header) };
  if (!columnIndexes.has('occasion') || isBirdayTable(csvTable)) return csvTable;

  // A "Type" column can hold anything, and is then listed among the unused ones.
  const occasionRow = yield* findIncrementally(table.rows, (row) =>
    findOccasion(getCell(csvTable, row, 'occasion')),
  );
  if (!occasionRow) columnIndexes.delete('occasion');
  return csvTable;
}

export function getCell({ columnIndexes }: CsvTable, row: CsvRow, column: ColumnName): string {
  const index = columnIndexes.get(column);
  return index === undefined ? '' : (row[index]?.trim() ?? '');
}

export function isBirdayTable({ columnIndexes }: CsvTable): boolean {
  return columnIndexes.has('birdayYearKnown');
}

/** Returns the headers of the columns that hold data but are not imported. */
export function* listUnusedColumns({
  header,
  columnIndexes,
  dateColumns,
  rows,
}: CsvTable): Incremental<string[]> {
  const usedIndexes = new Set([
    ...columnIndexes.values(),
    ...dateColumns.flatMap(({ index, monthIndex, yearIndex }) => [index, monthIndex, yearIndex]),
  ]);
  const unusedNames: string[] = [];
  for (const [index, name] of header.entries()) {
    if (usedIndexes.has(index)) continue;
    const filledRow = yield* findIncrementally(rows, (row) => row[index]?.trim());
    if (filledRow) unusedNames.push(name.trim() || `#${index + 1}`);
  }
  return unusedNames;
}
