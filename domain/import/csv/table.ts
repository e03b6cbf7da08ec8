import { ImportError } from '@/domain/import/errors';

import { normalizeHeader, splitAtHeader, type HeaderAndRows } from './header';
import type { CsvRow } from './rows';

const YEARLY_DATE_HEADERS = ['birthday', 'birthdate', 'dateofbirth', 'dob', 'anniversary', '生日'];

/** Normalized header names for each column, in order of preference. */
const COLUMN_HEADERS = {
  title: ['title', 'event', 'eventname', 'subject', 'summary', '标题', '名称', '事件'],
  name: ['name', 'fullname', 'firstname', 'givenname', '姓名', '名字'],
  surname: ['surname', 'lastname', 'familyname'],
  date: ['date', 'startdate', 'eventdate', 'targetdate', 'duedate', '日期', ...YEARLY_DATE_HEADERS],
  category: ['category', 'categories', 'group', '分类', '类别'],
  repeat: ['repeat', 'repeats', 'recurrence', '重复'],
  lunar: ['lunar', 'islunar', '农历'],
  note: ['note', 'notes', 'description', 'comment', 'comments', '备注'],
  birdayYearKnown: ['yearmatter'],
  birdayType: ['type'],
};

export type ColumnName = keyof typeof COLUMN_HEADERS;

export interface CsvTable extends HeaderAndRows {
  readonly columnIndexes: ReadonlyMap<ColumnName, number>;
}

function findColumnIndexes(header: CsvRow): Map<ColumnName, number> {
  const headerNames = header.map(normalizeHeader);
  const columnIndexes = new Map<ColumnName, number>();
  for (const [column, aliases] of Object.entries(COLUMN_HEADERS)) {
    const alias = aliases.find((name) => headerNames.includes(name));
    if (alias) columnIndexes.set(column as ColumnName, headerNames.indexOf(alias));
  }
  if (!columnIndexes.has('birdayYearKnown')) columnIndexes.delete('birdayType');
  if (columnIndexes.has('title')) {
    // Next to a surname column, "Title" is an honorific, as in Outlook's contact export.
    columnIndexes.delete(columnIndexes.has('surname') ? 'title' : 'name');
  }
  return columnIndexes;
}

export function isHeaderRow(row: CsvRow): boolean {
  const columnIndexes = findColumnIndexes(row);
  return columnIndexes.has('date') && (columnIndexes.has('title') || columnIndexes.has('name'));
}

export function parseCsvTable(text: string): CsvTable {
  const table = splitAtHeader(text, isHeaderRow);
  if (!table) throw new ImportError('unknownFormat');
  return { ...table, columnIndexes: findColumnIndexes(table.header) };
}

export function getCell({ columnIndexes }: CsvTable, row: CsvRow, column: ColumnName): string {
  const index = columnIndexes.get(column);
  return index === undefined ? '' : (row[index]?.trim() ?? '');
}

export function isBirdayTable({ columnIndexes }: CsvTable): boolean {
  return columnIndexes.has('birdayType');
}

export function isYearlyByDefault(table: CsvTable): boolean {
  const dateHeader = normalizeHeader(getCell(table, table.header, 'date'));
  return isBirdayTable(table) || YEARLY_DATE_HEADERS.includes(dateHeader);
}

/** Returns the headers of the columns that hold data but are not imported. */
export function listUnusedColumns({ header, columnIndexes, rows }: CsvTable): string[] {
  const usedIndexes = new Set(columnIndexes.values());
  return header.flatMap((name, index) => {
    const isUnused = !usedIndexes.has(index) && rows.some((row) => row[index]?.trim());
    return isUnused ? [name.trim() || `#${index + 1}`] : [];
  });
}
