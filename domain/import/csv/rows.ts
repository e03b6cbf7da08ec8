import Papa from 'papaparse';

import { ImportError } from '@/domain/import/errors';
import { YIELD_POINT, type Incremental } from '@/domain/import/incremental';
import {
  assertFieldLength,
  assertRecordCount,
  assertValueCount,
} from '@/domain/import/size-limits';

export type CsvRow = readonly string[];

// Each unbalanced quote costs one more parse of the remaining text.
const MAX_UNBALANCED_QUOTE_COUNT = 50;
const ROWS_PER_SLICE = 1000;
/** Shared, because a spreadsheet can save a million of them. */
const BLANK_ROW: CsvRow = [];

function removeTrailingBlankRows(text: string, delimiter: string): string {
  let end = text.length;
  while (text[end - 1] === delimiter || text[end - 1] === '\n') end--;
  const lineEnd = text.indexOf('\n', end);
  return lineEnd < 0 ? text : text.slice(0, lineEnd);
}

interface SliceEnd {
  /** The index of the next row, or of the unbalanced quote. */
  readonly index: number;
  readonly isQuoteError: boolean;
}

/** Calls `onRow` for at most `ROWS_PER_SLICE` rows, and stops at an unbalanced quote. */
function parseSlice(text: string, delimiter: string, onRow: (row: CsvRow) => void): SliceEnd {
  let end: SliceEnd = { index: text.length, isQuoteError: false };
  let rowCount = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text into lines before it reports the first row.
    fastMode: false,
    step({ data, errors, meta }, parser) {
      const quoteError = errors.find(({ type }) => type === 'Quotes');
      if (quoteError) {
        end = { index: (quoteError.index ?? 1) - 1, isQuoteError: true };
        return parser.abort();
      }
      onRow(data);
      if (++rowCount < ROWS_PER_SLICE) return;
      end = { index: meta.cursor, isQuoteError: false };
      parser.abort();
    },
  });
  return end;
}

/**
 * Parses `text`, whose line breaks are `\n`. An unbalanced quote would absorb the following rows,
 * so its line is split without quoting and parsing resumes on the next line.
 */
export function* parseCsvRows(text: string, delimiter: string): Incremental<CsvRow[]> {
  const rows: CsvRow[] = [];
  // The header is not a record.
  let recordCount = -1;
  function addRow(row: CsvRow): void {
    const isBlank = isBlankRow(row);
    if (!isBlank) assertRecordCount(++recordCount);
    for (const cell of row) assertFieldLength(cell.length);
    rows.push(isBlank ? BLANK_ROW : row);
  }

  let remainingText = removeTrailingBlankRows(text, delimiter).trimEnd();
  assertValueCount(remainingText, [delimiter, '\n']);
  let quoteErrorCount = 0;
  while (remainingText !== '') {
    yield YIELD_POINT;
    const { index, isQuoteError } = parseSlice(remainingText, delimiter, addRow);
    if (!isQuoteError) {
      remainingText = remainingText.slice(index);
      continue;
    }

    const textFromLine = remainingText.slice(remainingText.lastIndexOf('\n', index) + 1);
    const [line = ''] = textFromLine.split('\n', 1);
    addRow(line.split(delimiter));
    remainingText = textFromLine.slice(line.length + 1);
    if (++quoteErrorCount > MAX_UNBALANCED_QUOTE_COUNT) {
      throw new ImportError('unbalancedQuotes', String(rows.length));
    }
  }
  return rows;
}

export function isBlankRow(row: CsvRow): boolean {
  return row.every((cell) => cell.trim() === '');
}
