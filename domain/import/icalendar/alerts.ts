import ICAL from 'ical.js';

import { LIMITS } from '@/constants/limits';
import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { parseProperty } from '@/domain/import/content-lines';

import type { CalendarEvent } from './calendar-event';

/** Apple marks "no alert" with an absolute trigger in 1976, so only relative ones are read. */
const TRIGGER_BEFORE_START = /^TRIGGER(;(VALUE=DURATION|RELATED=START))*:-P(T?\d+[WDHMS])+\s*$/i;

/** Returns the minutes before its start at which `event` alerts, nearest first. */
export function listAlertMinutes(event: CalendarEvent): number[] {
  const offsets = event.lines
    .filter((line) => TRIGGER_BEFORE_START.test(line))
    .map((line) => ICAL.Duration.fromString(parseProperty(line).value.trim().toUpperCase()))
    .map((duration) => Math.round((-duration.toSeconds() * SECOND_MS) / MINUTE_MS))
    .filter((minutes) => minutes >= 1 && minutes <= LIMITS.alertMinutes);
  return [...new Set(offsets)].sort((left, right) => left - right);
}
