import { fromAbsolute } from '@internationalized/date';
import fc from 'fast-check';

import { dateOfOrdinal, dayOrdinal } from '@/domain/calendar/iso-date';

export const anyDate = fc
  .integer({ min: dayOrdinal('1900-01-31'), max: dayOrdinal('2099-12-31') })
  .map(dateOfOrdinal);

export const anyInstant = fc.integer({
  min: Date.parse('1996-01-01'),
  max: Date.parse('2060-01-01'),
});

// Among them: both ends of the date line, a half-hour change, and changes at midnight.
export const anyZoneName = fc.constantFrom(
  'UTC',
  'Europe/London',
  'America/New_York',
  'America/Santiago',
  'America/Havana',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

export const zoneNamed = (name) => (instant) => fromAbsolute(instant, name).offset;
