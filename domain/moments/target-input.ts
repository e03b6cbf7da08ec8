import type { IsoDate } from '@/domain/calendar/iso-date';
import {
  instantAt,
  localTime,
  omitSeconds,
  type TimeOfDay,
  type Zone,
} from '@/domain/calendar/local-time';

export interface TargetFields {
  /** Empty while the typed text is not a date. */
  readonly date: IsoDate;
  /** `HH:mm`. */
  readonly time: TimeOfDay;
  /** As typed. Empty means zero. */
  readonly seconds: string;
}

export interface TargetInput extends TargetFields {
  /**
   * Null while a field is invalid. Recomputed only when a field is edited, because the fields
   * are ambiguous in an hour that daylight saving repeats and after a time zone change.
   */
  readonly instant: number | null;
}

const SECONDS_PATTERN = /^([0-5]?\d)?$/;

export function createTargetInput(instant: number, zone: Zone): TargetInput {
  const { date, time } = localTime(instant, zone);
  return { date, time: omitSeconds(time), seconds: time.slice(6), instant };
}

export function parseTargetFields({ date, time, seconds }: TargetFields, zone: Zone): TargetInput {
  const secondsDigits = seconds.trim();
  const isValid = date !== '' && SECONDS_PATTERN.test(secondsDigits);
  const instant = isValid
    ? instantAt(date, `${time}:${secondsDigits.padStart(2, '0')}`, zone)
    : null;
  return { date, time, seconds, instant };
}

/** Returns the time that replaces `time` if daylight saving skips it on `date`, otherwise null. */
export function findSkippedTimeReplacement(
  { date, time }: TargetFields,
  zone: Zone,
): TimeOfDay | null {
  if (date === '') return null;
  const resolvedTime = omitSeconds(localTime(instantAt(date, time, zone), zone).time);
  return resolvedTime === time ? null : resolvedTime;
}
