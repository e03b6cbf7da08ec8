import type { Incremental } from '@/domain/import/incremental';

import { parseCsvRows, type CsvRow } from './rows';

const DELIMITERS = [',', ';', '\t', '|', '，'];
const HEADER_SEARCH_LINE_COUNT = 50;

export interface HeaderAndRows {
  readonly delimiter: string;
  readonly header: CsvRow;
  /** The rows after the header. */
  readonly rows: readonly CsvRow[];
  /** The 1-based spreadsheet row number of `rows[0]`. */
  readonly firstRowNumber: number;
}

/** Ignores case, spacing, punctuation and a parenthesized suffix, as in `Date (dd/mm/yyyy)`. */
export function normalizeHeader(cell: string): string {
  return cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\(.*/, '')
    .replace(/[\s_\-.:*?"]/g, '');
}

function* findDelimiter(
  text: string,
  isHeaderRow: (row: CsvRow) => boolean,
): Incremental<string | undefined> {
  const leadingText = text.split('\n', HEADER_SEARCH_LINE_COUNT).join('\n');
  for (const delimiter of DELIMITERS) {
    const rows = yield* parseCsvRows(leadingText, delimiter);
    if (rows.some(isHeaderRow)) return delimiter;
  }
  return undefined;
}

/** Finds the delimiter and the header row, which may follow title rows. */
export function* splitAtHeader(
  text: string,
  isHeaderRow: (row: CsvRow) => boolean,
): Incremental<HeaderAndRows | null> {
  const delimiter = yield* findDelimiter(text, isHeaderRow);
  if (!delimiter) return null;

  const rows = yield* parseCsvRows(text, delimiter);
  const headerIndex = rows.findIndex(isHeaderRow);
  const header = rows[headerIndex];
  if (!header) return null;
  return { delimiter, header, rows: rows.slice(headerIndex + 1), firstRowNumber: headerIndex + 2 };
}
