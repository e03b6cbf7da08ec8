import { DAY_MS } from '@/constants/time';
import {
  addDays,
  daysBetween,
  isIsoDate,
  LAST_DATE,
  type IsoDate,
} from '@/domain/calendar/iso-date';
import { instantAt, localTime, type Zone } from '@/domain/calendar/local-time';
import type { Property } from '@/domain/import/content-lines';
import { ImportError } from '@/domain/import/errors';

import type { InstantResolver } from './time-zones';

export interface EventStart {
  /** The date in the event's own zone. For a UTC time, the date in the device's zone. */
  readonly date: IsoDate;
  /** Set when there is a time of day. Returns that time on `date`, or null in an unknown zone. */
  readonly findInstantOn?: (date: IsoDate) => number | null;
  readonly zoneId?: string;
}

const DATE_TIME_VALUE = /^(\d{4})(\d\d)(\d\d)(?:T([01]\d|2[0-3])([0-5]\d)([0-5]\d)?)?(Z)?$/i;

/** `time` is set for a value with a time of day, and `utcInstant` when that time is in UTC. */
function parseDateTime(value: string) {
  const match = DATE_TIME_VALUE.exec(value.replace(/[-:\s]/g, ''));
  const [, year, month, day, hour, minute, second = '00', utcMarker] = match ?? [];
  const date = `${year}-${month}-${day}`;
  if (!isIsoDate(date)) throw new ImportError('invalidDate', value);
  const time = hour && `${hour}:${minute}:${second}`;
  return { date, time, utcInstant: time && utcMarker ? Date.parse(`${date}T${time}Z`) : undefined };
}

export function parseEventStart(
  { value, parameters: { tzid: zoneId } }: Property,
  resolveInstant: InstantResolver,
  deviceZone: Zone,
): EventStart {
  const { date, time, utcInstant } = parseDateTime(value);
  if (!time) return { date };
  if (utcInstant !== undefined) {
    const localDate = localTime(utcInstant, deviceZone).date;
    return {
      date: localDate,
      findInstantOn: (day) => utcInstant + daysBetween(localDate, day) * DAY_MS,
    };
  }
  if (!zoneId) return { date, findInstantOn: (day) => instantAt(day, time, deviceZone) };
  return { date, zoneId, findInstantOn: (day) => resolveInstant({ date: day, time }, zoneId) };
}

/** Calendars end an all-day series at the first or last second of a local day, written in UTC. */
function findAllDayUntilDate(utcDate: IsoDate, utcTime: string): IsoDate {
  const dateAtNearestMidnight = addDays(utcDate, utcTime > '12:00:00' ? 1 : 0);
  return addDays(dateAtNearestMidnight, utcTime.includes(':59') ? -1 : 0);
}

/** Returns the last date on which an occurrence starts no later than the UNTIL `value`. */
export function parseUntilDate(value: string, { findInstantOn }: EventStart): IsoDate {
  const { date, time, utcInstant } = parseDateTime(value);
  if (!time || utcInstant === undefined || date === LAST_DATE) return date;
  if (!findInstantOn) return findAllDayUntilDate(date, time);
  const nearbyDates = [addDays(date, 1), date, addDays(date, -1)];
  return nearbyDates.find((day) => (findInstantOn(day) ?? Infinity) <= utcInstant) ?? date;
}
