import Papa from 'papaparse';

import { ImportError } from '@/domain/import/errors';
import {
  assertFieldLength,
  assertRecordCount,
  assertValueCount,
} from '@/domain/import/size-limits';

export type CsvRow = readonly string[];

// Each unbalanced quote costs one more parse of the remaining text.
const MAX_UNBALANCED_QUOTE_COUNT = 50;
/** Shared, because a spreadsheet can save a million of them. */
const BLANK_ROW: CsvRow = [];

function removeTrailingBlankRows(text: string, delimiter: string): string {
  let end = text.length;
  while (text[end - 1] === delimiter || text[end - 1] === '\n') end--;
  const lineEnd = text.indexOf('\n', end);
  return lineEnd < 0 ? text : text.slice(0, lineEnd);
}

/** Calls `onRow` for each row before the first unbalanced quote. Returns its index, or null. */
function parseUntilQuoteError(
  text: string,
  delimiter: string,
  onRow: (row: CsvRow) => void,
): number | null {
  let quoteIndex: number | null = null;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text into lines before it reports the first row.
    fastMode: false,
    step({ data, errors }, parser) {
      const quoteError = errors.find(({ type }) => type === 'Quotes');
      if (!quoteError) return onRow(data);
      quoteIndex = (quoteError.index ?? 1) - 1;
      parser.abort();
    },
  });
  return quoteIndex;
}

/**
 * Parses `text`, whose line breaks are `\n`. An unbalanced quote would absorb the following rows,
 * so its line is split without quoting and parsing resumes on the next line.
 */
export function parseCsvRows(text: string, delimiter: string): CsvRow[] {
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
  for (let errorCount = 0; errorCount <= MAX_UNBALANCED_QUOTE_COUNT; errorCount++) {
    const quoteIndex = parseUntilQuoteError(remainingText, delimiter, addRow);
    if (quoteIndex === null) return rows;

    const textFromLine = remainingText.slice(remainingText.lastIndexOf('\n', quoteIndex) + 1);
    const [line = ''] = textFromLine.split('\n', 1);
    addRow(line.split(delimiter));
    remainingText = textFromLine.slice(line.length + 1);
  }
  throw new ImportError('unbalancedQuotes', String(rows.length));
}

export function isBlankRow(row: CsvRow): boolean {
  return row.every((cell) => cell.trim() === '');
}
