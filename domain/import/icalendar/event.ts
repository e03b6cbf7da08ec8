import { LIMITS } from '@/constants/limits';
import { isoInstant, localTime } from '@/domain/calendar/local-time';
import { findNamedZone } from '@/domain/calendar/named-zone';
import { nextOccurrence } from '@/domain/days/occurrences';
import { EXTENSION_PROPERTIES, VERSION_1_PROPERTIES } from '@/domain/export/icalendar-extensions';
import { unescapeText } from '@/domain/import/content-lines';
import { buildDayCandidate, buildDayIdentity, buildSchedule } from '@/domain/import/day-candidate';
import { ImportError } from '@/domain/import/errors';
import { convertDescriptionToText } from '@/domain/import/markup/html';
import { findCalendarOccasion, findOccasion } from '@/domain/import/occasions';
import type {
  DayCandidate,
  ImportMessage,
  MomentCandidate,
  ParseContext,
  SourceIdentity,
} from '@/domain/import/types';

import { listAlertMinutes } from './alerts';
import { findProperty, getPropertyText, type CalendarEvent } from './calendar-event';
import { parseEventStart, type EventStart } from './event-start';
import {
  applyStatedYear,
  findContactOccasion,
  findExportedDayFields,
  findExportedId,
} from './extensions';
import { isSingleOccurrenceRule, parseRecurrenceRule } from './recurrence';
import type { InstantResolver } from './time-zones';

export interface CalendarContext extends ParseContext {
  readonly resolveInstant: InstantResolver;
  readonly calendarNameLine: string;
  /** The UID lines of the events that have an RRULE. */
  readonly recurringUidLines: ReadonlySet<string | undefined>;
  /** The UID lines that several events have, apart from changes to one occurrence. */
  readonly reusedUidLines: ReadonlySet<string | undefined>;
}

type SharedFields = Pick<DayCandidate, 'title' | 'note' | 'warnings' | 'stableKey' | 'exportedId'>;

interface EventTiming {
  readonly start: EventStart;
  /** Empty for a single event. */
  readonly rule: string;
  /** Undefined for an all-day event, and null for a time in an unknown zone. */
  readonly instant?: number | null;
}

/** Some generators number their events, so two files can use one short UID for different events. */
const GLOBALLY_UNIQUE_UID = /^[^@]{16}/;

function assertImportable(event: CalendarEvent, { recurringUidLines }: CalendarContext): void {
  const { lineByName, isComplete } = event;
  if (!isComplete) throw new ImportError('truncatedRecord');
  if (getPropertyText(event, 'status').toUpperCase() === 'CANCELLED') {
    throw new ImportError('cancelledEvent');
  }
  if (lineByName.has('recurrence-id') && recurringUidLines.has(lineByName.get('uid'))) {
    throw new ImportError('occurrenceOverride');
  }
}

function findStableKey(event: CalendarEvent, title: string, context: CalendarContext) {
  const { lineByName } = event;
  const uid = getPropertyText(event, 'uid');
  if (!uid || context.reusedUidLines.has(lineByName.get('uid'))) return undefined;
  const qualifier = GLOBALLY_UNIQUE_UID.test(uid) ? '' : title;
  return ['uid', uid, getPropertyText(event, 'recurrence-id'), qualifier].join('|');
}

function parseSharedFields(event: CalendarEvent, context: CalendarContext): SharedFields {
  const title = getPropertyText(event, 'summary');
  if (!title) throw new ImportError('missingTitle');
  const exportedId = findExportedId(event);
  const description = getPropertyText(event, 'description');
  const noteParts = [
    exportedId ? description : convertDescriptionToText(description),
    getPropertyText(event, 'location'),
  ];
  const hasExceptions = event.lineByName.has('rdate') || event.lineByName.has('exdate');
  return {
    title,
    exportedId,
    stableKey: findStableKey(event, title, context),
    note: noteParts.filter(Boolean).join('\n'),
    warnings: hasExceptions ? [{ code: 'exceptionsOmitted' }] : [],
  };
}

function parseTiming(event: CalendarEvent, context: CalendarContext): EventTiming {
  const property =
    findProperty(event, VERSION_1_PROPERTIES.originalStart) ?? findProperty(event, 'dtstart');
  if (!property) throw new ImportError('missingDate');
  const start = parseEventStart(property, context.resolveInstant, context.deviceZone);
  const isAllDay = getPropertyText(event, 'x-microsoft-cdo-alldayevent').toUpperCase() === 'TRUE';
  const rule =
    getPropertyText(event, VERSION_1_PROPERTIES.originalRule) || getPropertyText(event, 'rrule');
  return {
    start,
    rule: isSingleOccurrenceRule(rule) ? '' : rule,
    instant: isAllDay ? undefined : start.findInstantOn?.(start.date),
  };
}

function getFirstCategory(event: CalendarEvent): string {
  const [firstCategory = ''] = findProperty(event, 'categories')?.value.split(/(?<!\\),/) ?? [];
  return unescapeText(firstCategory);
}

function buildMomentIdentity(title: string, instant: number) {
  return { kind: 'moment', sourceKey: `${title}|${isoInstant(instant)}` } as const;
}

/** A timed event becomes a Moment before its time and a Day after it, and is recognized as either. */
function createAliasLister(
  { title, stableKey }: SharedFields,
  { start: { date }, rule, instant }: EventTiming,
) {
  return () => {
    const aliases: SourceIdentity[] = [];
    if (stableKey) {
      aliases.push({ kind: 'moment', sourceKey: stableKey }, { kind: 'day', sourceKey: stableKey });
    }
    if (!rule && typeof instant === 'number') {
      const singleDate = buildSchedule(date, 'none');
      aliases.push(buildMomentIdentity(title, instant), buildDayIdentity(title, singleDate));
    }
    return aliases;
  };
}

function buildMoment(
  event: CalendarEvent,
  fields: SharedFields,
  start: EventStart,
  instant: number,
): MomentCandidate {
  const zoneId = getPropertyText(event, EXTENSION_PROPERTIES.timeZone) || start.zoneId;
  const alertMinutes = listAlertMinutes(event);
  const warnings = [...fields.warnings];
  if (alertMinutes.length > LIMITS.momentAlerts) warnings.push({ code: 'alertsOmitted' });
  return {
    ...fields,
    ...buildMomentIdentity(fields.title, instant),
    warnings,
    targetAt: isoInstant(instant),
    timeZone: zoneId && findNamedZone(zoneId) ? zoneId : null,
    alertMinutes: alertMinutes.slice(0, LIMITS.momentAlerts),
  };
}

function buildDay(
  event: CalendarEvent,
  fields: SharedFields,
  { start, rule, instant }: EventTiming,
  context: CalendarContext,
): DayCandidate {
  const schedule = rule ? parseRecurrenceRule(rule, start) : buildSchedule(start.date, 'none');
  const warnings: ImportMessage[] = [...fields.warnings];
  if (instant === null) warnings.push({ code: 'unknownZone', value: start.zoneId });
  else if (instant !== undefined) warnings.push({ code: 'timeOmitted' });
  if (/SKIP=FORWARD/i.test(rule)) warnings.push({ code: 'skipForwardOmitted' });
  if (
    schedule.repeatUntil &&
    !nextOccurrence(schedule, localTime(context.now, context.deviceZone).date)
  ) {
    warnings.push({ code: 'repeatEnded' });
  }
  const occasion =
    findContactOccasion(event) ??
    findOccasion(getPropertyText(event, 'categories')) ??
    findCalendarOccasion(context.calendarNameLine, fields.title);
  const categoryName = getFirstCategory(event);
  return {
    // The source key uses the written start, as in version 1.
    ...buildDayCandidate({ ...fields, warnings, occasion, categoryName, schedule }),
    schedule: applyStatedYear(event, schedule),
  };
}

export function parseEvent(
  event: CalendarEvent,
  context: CalendarContext,
): DayCandidate | MomentCandidate {
  assertImportable(event, context);
  const fields = parseSharedFields(event, context);
  const timing = parseTiming(event, context);
  const { start, rule, instant } = timing;
  const exportedFields = findExportedDayFields(event, start.date);
  if (exportedFields) {
    return buildDayCandidate({
      ...fields,
      ...exportedFields,
      categoryName: getFirstCategory(event),
    });
  }

  const listAliases = createAliasLister(fields, timing);
  const isMoment =
    !rule &&
    typeof instant === 'number' &&
    (instant > context.now || fields.exportedId !== undefined);
  const candidate = isMoment
    ? buildMoment(event, fields, start, instant)
    : buildDay(event, fields, timing, context);
  return { ...candidate, listAliases };
}
