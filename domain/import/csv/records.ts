import { forEachIncrementally, type Incremental } from '@/domain/import/incremental';

import { readDateText, type DateColumn } from './date-columns';
import { getPersonName } from './person-name';
import { isBlankRow, type CsvRow } from './rows';
import { getCell, isBirdayTable, isHeaderRow, type CsvTable } from './table';

export interface CsvDate {
  readonly column: DateColumn;
  readonly text: string;
}

/** One data row, with the fields that can span several cells or lines already joined. */
export interface CsvRecord {
  readonly row: CsvRow;
  readonly rowNumber: number;
  readonly title: string;
  readonly personName: string;
  /** Omits the date columns that are empty in this row. */
  readonly dates: readonly CsvDate[];
  readonly note: string;
  /** True when the row has cells beyond the header that are not part of the note. */
  readonly hasExtraCells: boolean;
}

function buildRecord(table: CsvTable, row: CsvRow, rowNumber: number): CsvRecord {
  const lastIndex = table.header.length - 1;
  const overflowsHeader = !isBlankRow(row.slice(lastIndex + 1));
  // An unquoted delimiter in a trailing note splits it into several cells.
  const isNoteSplit = overflowsHeader && table.columnIndexes.get('note') === lastIndex;
  return {
    row,
    rowNumber,
    title: getCell(table, row, 'title') || getCell(table, row, 'event'),
    personName: getPersonName(table, row),
    dates: table.dateColumns
      .map((column) => ({ column, text: readDateText(row, column) }))
      .filter(({ text }) => text !== ''),
    note: isNoteSplit ? row.slice(lastIndex).join(table.delimiter) : getCell(table, row, 'note'),
    hasExtraCells: overflowsHeader && !isNoteSplit,
  };
}

/** Omits blank rows and repeated header rows. */
export function* listCsvRecords(table: CsvTable): Incremental<CsvRecord[]> {
  const records: CsvRecord[] = [];
  yield* forEachIncrementally(table.rows, (row, index) => {
    if (isBlankRow(row)) return;
    const record = buildRecord(table, row, table.firstRowNumber + index);
    const hasOnlyWordsAsDates =
      record.dates.length > 0 && record.dates.every(({ text }) => !/\d/.test(text));
    if (hasOnlyWordsAsDates && isHeaderRow(row)) return;

    // Birday does not quote notes, so each further line of a note is a row with one cell.
    const isNoteContinuation = isBirdayTable(table) && isBlankRow(row.slice(1));
    const previous = isNoteContinuation ? records.pop() : undefined;
    records.push(previous ? { ...previous, note: `${previous.note}\n${row[0]}` } : record);
  });
  return records;
}
