import Papa from 'papaparse';

import { ImportError } from '@/domain/import/errors';

export type CsvRow = readonly string[];

// Each unbalanced quote costs one more parse of the remaining text.
const MAX_UNBALANCED_QUOTE_COUNT = 50;

/**
 * Parses `text`, whose line breaks are `\n`. An unbalanced quote would absorb the following rows,
 * so its line is split without quoting and parsing resumes on the next line.
 */
export function parseCsvRows(text: string, delimiter: string): CsvRow[] {
  let rows: CsvRow[] = [];
  let remainingText = `${text}\n`;
  for (let errorCount = 0; errorCount <= MAX_UNBALANCED_QUOTE_COUNT; errorCount++) {
    const { data, errors } = Papa.parse<string[]>(remainingText, { delimiter, newline: '\n' });
    const quoteError = errors.find(({ type }) => type === 'Quotes');
    if (!quoteError) return rows.concat(data);

    const quoteIndex = (quoteError.index ?? 1) - 1;
    const lineStart = remainingText.lastIndexOf('\n', quoteIndex) + 1;
    const lineEnd = remainingText.indexOf('\n', quoteIndex);
    const unquotedRow = remainingText.slice(lineStart, lineEnd).split(delimiter);
    rows = rows.concat(data.slice(0, quoteError.row), [unquotedRow]);
    remainingText = remainingText.slice(lineEnd + 1);
  }
  throw new ImportError('unbalancedQuotes', String(rows.length));
}

export function isBlankRow(row: CsvRow): boolean {
  return row.every((cell) => cell.trim() === '');
}
