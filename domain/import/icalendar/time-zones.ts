import ICAL from 'ical.js';

import { SECOND_MS } from '@/constants/time';
import { instantAt, type LocalTime } from '@/domain/calendar/local-time';
import { findNamedZone } from '@/domain/calendar/named-zone';
import { unescapeText, type Component } from '@/domain/import/content-lines';

/** Returns the instant of `wallClock` in the zone `zoneId`, or null when the zone is unknown. */
export type InstantResolver = (wallClock: LocalTime, zoneId: string) => number | null;

// ical.js expands every transition up to the requested year, so the rules and the year are bounded.
const TRANSITION_RULE_PART =
  /^(FREQ=YEARLY|INTERVAL=1|WKST=\w\w|UNTIL=\w+|COUNT=\d+|BY(MONTH|HOUR|MINUTE|SECOND)=\d\d?|BYDAY=([+-]?[1-5])?[A-Z]{2}|BYMONTHDAY=\d\d?(,\d\d?){0,6}|)$/;
const MAX_DEFINITION_LINE_COUNT = 200;
const MAX_RESOLVED_DATE = '2200-01-01';

function isYearlyTransitionRule(line: string): boolean {
  const parts = line.trim().toUpperCase().slice('RRULE:'.length).split(';');
  return parts.includes('FREQ=YEARLY') && parts.every((part) => TRANSITION_RULE_PART.test(part));
}

function parseDefinition({ lines }: Component): ICAL.Timezone | null {
  const hasOnlyYearlyRules = lines.every(
    (line) => !/^RRULE/i.test(line) || isYearlyTransitionRule(line),
  );
  const hasOffset = lines.some((line) => /^TZOFFSETTO:/i.test(line));
  if (!hasOnlyYearlyRules || !hasOffset || lines.length > MAX_DEFINITION_LINE_COUNT) return null;
  const source = ['BEGIN:VTIMEZONE', ...lines, 'END:VTIMEZONE'].join('\n');
  return new ICAL.Timezone(ICAL.Component.fromString(source));
}

/** Resolves IANA names through the engine, and other names through the file's VTIMEZONEs. */
export function createInstantResolver(timeZones: readonly Component[]): InstantResolver {
  const definitions = new Map<string, Component>();
  for (const component of timeZones) {
    const idLine = component.lines.find((line) => /^TZID:/i.test(line));
    if (idLine) definitions.set(unescapeText(idLine.slice('TZID:'.length)), component);
  }
  const timezoneCache = new Map<string, ICAL.Timezone | null>();

  return ({ date, time }, zoneId) => {
    const namedZone = findNamedZone(zoneId);
    if (namedZone) return instantAt(date, time, namedZone);

    const definition = definitions.get(zoneId);
    if (!definition || date > MAX_RESOLVED_DATE) return null;
    if (!timezoneCache.has(zoneId)) timezoneCache.set(zoneId, parseDefinition(definition));
    const timezone = timezoneCache.get(zoneId);
    if (!timezone) return null;
    const offsetSeconds = timezone.utcOffset(ICAL.Time.fromDateTimeString(`${date}T${time}`));
    return instantAt(date, time, () => offsetSeconds * SECOND_MS);
  };
}
