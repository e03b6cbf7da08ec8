import type { ImportMessage, SkippedRecord } from './types';

/** Invalid input. It skips one record inside `parseOrSkip`, and rejects the file elsewhere. */
export class ImportError extends Error {
  readonly reason: ImportMessage;

  constructor(code: ImportMessage['code'], value?: string) {
    super(`Invalid import input: code=${code}, value=${value}`);
    this.reason = { code, value };
  }
}

export function createSkippedRecord(label: string, error: unknown): SkippedRecord {
  const reason: ImportMessage =
    error instanceof ImportError ? error.reason : { code: 'malformedRecord' };
  return { kind: 'skipped', label, reason };
}

/** Runs `parseRecord` and converts its failure to a skipped record, so that parsing continues. */
export function parseOrSkip<Result>(
  label: string,
  parseRecord: () => Result,
): Result | SkippedRecord {
  try {
    return parseRecord();
  } catch (error) {
    return createSkippedRecord(label, error);
  }
}
