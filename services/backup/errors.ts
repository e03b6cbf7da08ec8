import type { backup as strings } from '@/constants/strings/en/backup';
import { AppError } from '@/services/errors';
import type { TextValues } from '@/services/language/translate';
import { ZipError } from '@/services/zip/zip-error';

export class InvalidBackupError extends AppError {
  constructor(
    readonly reason: keyof (typeof strings)['invalid'],
    values?: TextValues,
  ) {
    super(`backup.invalid.${reason}`, values);
  }
}

/** True for an invalid file, and false for an I/O or database error. */
export function isUnreadableBackup(error: unknown): boolean {
  return error instanceof InvalidBackupError || error instanceof ZipError;
}
