import { AppError } from '@/services/errors';

type ZipErrorReason =
  | 'notZip'
  | 'truncated'
  | 'corrupt'
  | 'encrypted'
  | 'unsupportedMethod'
  | 'tooManyEntries'
  | 'entryTooLarge';

/** The archive itself is invalid. I/O errors are never wrapped in this class. */
export class ZipError extends AppError {
  constructor(
    readonly reason: ZipErrorReason,
    { limit, cause }: { limit?: number; cause?: unknown } = {},
  ) {
    super(`backup.zip.${reason}`, limit === undefined ? undefined : { limit }, { cause });
  }
}
