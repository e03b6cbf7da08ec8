import { removeTimeSuffix } from '@/domain/import/date-text';

import { isBlankRow, type CsvRow } from './rows';
import { getCell, isBirdayTable, isHeaderRow, type CsvTable } from './table';

/** One data row, with the fields that can span several cells or lines already joined. */
export interface CsvRecord {
  readonly row: CsvRow;
  readonly rowNumber: number;
  readonly title: string;
  readonly dateText: string;
  readonly note: string;
  /** True when the row has cells beyond the header that are not part of the note. */
  readonly hasExtraCells: boolean;
}

function buildRecord(table: CsvTable, row: CsvRow, rowNumber: number): CsvRecord {
  const lastIndex = table.header.length - 1;
  const overflowsHeader = !isBlankRow(row.slice(lastIndex + 1));
  // An unquoted delimiter in a trailing note splits it into several cells.
  const isNoteSplit = overflowsHeader && table.columnIndexes.get('note') === lastIndex;
  const personName = `${getCell(table, row, 'name')} ${getCell(table, row, 'surname')}`.trim();
  return {
    row,
    rowNumber,
    title: getCell(table, row, 'title') || personName,
    dateText: removeTimeSuffix(getCell(table, row, 'date')),
    note: isNoteSplit ? row.slice(lastIndex).join(table.delimiter) : getCell(table, row, 'note'),
    hasExtraCells: overflowsHeader && !isNoteSplit,
  };
}

/** Omits blank rows and repeated header rows. */
export function listCsvRecords(table: CsvTable): CsvRecord[] {
  const records: CsvRecord[] = [];
  for (const [index, row] of table.rows.entries()) {
    if (isBlankRow(row)) continue;
    const record = buildRecord(table, row, table.firstRowNumber + index);
    if (!/\d/.test(record.dateText) && isHeaderRow(row)) continue;

    // Birday does not quote notes, so each further line of a note is a row with one cell.
    const isNoteContinuation = isBirdayTable(table) && isBlankRow(row.slice(1));
    const previous = isNoteContinuation ? records.pop() : undefined;
    records.push(previous ? { ...previous, note: `${previous.note}\n${row[0]}` } : record);
  }
  return records;
}
