import { boolean, number, string } from 'yup';

import { isIsoDate } from '@/domain/calendar/iso-date';
import { isHexColor, isTimeOfDay } from '@/domain/stored-value';
import { fitsLimit } from '@/domain/text';

// A failed rule's message is a key of the `invalid` strings, then its limit if it has one.

const INSTANT = /^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

const passing = (message: string, rule: (text: string) => boolean) =>
  string().defined('required').test({ name: message, message, skipAbsent: true, test: rule });

export const isInstant = (text: string) => INSTANT.test(text) && isIsoDate(text.slice(0, 10));

/** Ids name files and links, so they hold nothing that a path could misread. */
export const id = () => passing('format', (text) => /^[\w-]{1,64}$/.test(text));
export const symbolKey = () => passing('format', (text) => /^[^\0]{1,64}$/.test(text));
export const date = () => passing('date', isIsoDate);
/** Always UTC with milliseconds, so that instants sort as text. */
export const instant = () => passing('date', isInstant);
export const timeOfDay = () => passing('time', isTimeOfDay);
export const hexColor = () => passing('format', isHexColor);
export const flag = () => boolean().defined('required');

export const whole = (
  min = Number.MIN_SAFE_INTEGER,
  max = Number.MAX_SAFE_INTEGER,
  message = 'format',
) =>
  number()
    .defined('required')
    .test({
      name: 'whole',
      message,
      skipAbsent: true,
      test: (value) => Number.isInteger(value) && value >= min && value <= max,
    });

export const choice = <Value extends string>(values: readonly Value[]) =>
  string<Value>().defined('required').oneOf(values, 'format');

export const prose = (limit: number) =>
  passing(`tooLong:${limit}`, (text) => fitsLimit(text, limit)).test(
    'noNul',
    'format',
    (text) => !text?.includes('\0'),
  );

export const title = (limit: number) =>
  prose(limit)
    .transform((text: string) => text.trim())
    .test('filled', 'required', (text) => Boolean(text?.trim()));
