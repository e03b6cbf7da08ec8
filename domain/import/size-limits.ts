import { ImportError } from './errors';

const MEGABYTE = 1024 * 1024;

/** Together these keep an import within a 256 MB heap. `importing.messages` states them. */
export const IMPORT_LIMITS = {
  fileBytes: 128 * MEGABYTE,
  /** Without the photos and attachments that contacts and calendars embed. */
  textBytes: 32 * MEGABYTE,
  fieldLength: 500_000,
  recordCount: 50_000,
  checkInCount: 100_000,
  /** CSV cells or JSON values. */
  valueCount: 2_000_000,
  /** Unfolded lines of a vCard or iCalendar file. */
  lineCount: 1_000_000,
} as const;

export function assertTextSize(byteCount: number): void {
  if (byteCount > IMPORT_LIMITS.textBytes) throw new ImportError('textTooLarge');
}

export function assertFieldLength(length: number): void {
  if (length > IMPORT_LIMITS.fieldLength) throw new ImportError('fieldTooLong');
}

export function assertRecordCount(count: number): void {
  if (count > IMPORT_LIMITS.recordCount) throw new ImportError('tooManyRecords');
}

/** Bounds what a parser would allocate for `text` by counting the `separators` of its values. */
export function assertValueCount(text: string, separators: readonly string[]): void {
  let count = 0;
  for (const separator of separators) {
    let index = text.indexOf(separator);
    while (index >= 0) {
      if (++count > IMPORT_LIMITS.valueCount) throw new ImportError('tooManyValues');
      index = text.indexOf(separator, index + 1);
    }
  }
}
