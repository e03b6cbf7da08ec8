import { readWrittenDate } from '@/domain/calendar/written-date';
import type { IsoDate } from '@/domain/calendar/iso-date';
import { PLACEHOLDER_YEAR } from '@/domain/days/schedule';
import { ImportError } from './errors';

const MAX_DATE_TEXT_LENGTH = 80;

/** Removes a trailing time of day and zone, so that the date stays as written. */
export function removeTimeSuffix(dateText: string): string {
  return dateText
    .slice(0, MAX_DATE_TEXT_LENGTH)
    .replace(/(\d)T\d\d.*$/i, '$1')
    .replace(/,?\s+(at\s+)?\d{1,2}:\d\d(:\d\d(\.\d+)?)?\s*([ap]m)?\s*([a-z]+)?([+-][\d:]+)?$/i, '')
    .trim();
}

/** Parses `--0509`, `--05-09`, `5月9日`, `9 May` or `May 9` to a date in the placeholder year. */
export function parseYearlessDate(dateText: string): IsoDate | null {
  const numeric = /^--(\d\d)-?(\d\d)$/.exec(dateText) ?? /^(\d+)月(\d+)[日号]?$/.exec(dateText);
  if (numeric) {
    return readWrittenDate(`${PLACEHOLDER_YEAR}-${numeric[1]}-${numeric[2]}`)?.dayFirst ?? null;
  }
  // Spreadsheets write May 2009 as "May-09", so that form is not accepted.
  const hasMonthName = /[a-z]{3}/i.test(dateText) && !/^[a-z]+-\d\d$/i.test(dateText);
  if (!hasMonthName) return null;
  return readWrittenDate(`${dateText} ${PLACEHOLDER_YEAR}`)?.dayFirst ?? null;
}

/** Returns the error that names the most specific cause for an unparsable `dateText`. */
export function createDateError(dateText: string): ImportError {
  if (!dateText) return new ImportError('missingDate');
  if (/^\d{5}([.,]\d+)?$/.test(dateText)) return new ImportError('serialDate', dateText);
  if (/^\w+[-/. ]+\w+[-/., ]+\d\d$/.test(dateText) && !/\d{4}/.test(dateText)) {
    return new ImportError('twoDigitYear', dateText);
  }
  return new ImportError('invalidDate', dateText);
}
