import { SCHEDULE_FIELD_NAMES } from '@/domain/days/schedule';

// What this app adds to an iCalendar event, so that its item can be imported unchanged.

export const UID_SUFFIX = '@countdown-memory';

export const EXTENSION_PROPERTIES = {
  /** A JSON object with those of `EXPORTED_DAY_FIELDS` that differ from their defaults. */
  dayFields: 'x-countdown-memory-day',
  /** A Moment's IANA zone. A TZID parameter would require a VTIMEZONE. */
  timeZone: 'x-countdown-memory-time-zone',
} as const;

/** Version 1 wrote these in place of `dayFields`. */
export const VERSION_1_PROPERTIES = {
  originalStart: 'x-countdown-memory-dtstart',
  originalRule: 'x-countdown-memory-rrule',
  yearUnknown: 'x-countdown-memory-year-unknown',
} as const;

export const EXPORTED_DAY_FIELDS = ['occasion', ...SCHEDULE_FIELD_NAMES] as const;
