import type { TextKey, TextValues, Translate } from '@/services/language/translate';
import { PickerResultLostError } from '@/services/ports/device';

/** A refusal or failure whose explanation is in the string catalogue. */
export class AppError extends Error {
  constructor(
    readonly key: TextKey,
    readonly values?: TextValues,
    options?: ErrorOptions,
  ) {
    super(key, options);
  }
}

// How SQLite, Android and iOS each report it.
const DISK_FULL = /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space/i;

export function isDiskFullError(error: unknown): boolean {
  return DISK_FULL.test(String(error));
}

/** Words a failed schema rule, such as `tooLong:40`. */
export function describeInvalid(t: Translate, rule: string): string {
  const [name, limit = 0] = rule.split(':');
  return t(`invalid.${name}` as TextKey, { limit: +limit, defaultValue: t('invalid.format') });
}

export function describeError(t: Translate, error: unknown): string {
  if (error instanceof AppError) return t(error.key, error.values);
  if (error instanceof PickerResultLostError) return t('errors.pickerLost');
  if (isDiskFullError(error)) return t('errors.diskFull');
  if (!(error instanceof Error)) return String(error);
  return error.name === 'ValidationError' ? describeInvalid(t, error.message) : error.message;
}
