import { isoInstant } from '@/domain/calendar/local-time';
import { EXTENSION_PROPERTIES } from '@/domain/calendar/recurrence-rule';
import {
  parseProperty,
  unescapeText,
  type Component,
  type Property,
} from '@/domain/import/content-lines';
import { buildDayCandidate, buildSchedule } from '@/domain/import/day-candidate';
import { ImportError } from '@/domain/import/errors';
import type {
  DayCandidate,
  ImportMessage,
  MomentCandidate,
  ParseContext,
} from '@/domain/import/types';

import { parseEventStart } from './event-start';
import { isSingleOccurrenceRule, parseRecurrenceRule } from './recurrence';
import type { InstantResolver } from './time-zones';

export interface CalendarEvent {
  /** The unparsed line of each property, by lower-case name. */
  readonly lineByName: ReadonlyMap<string, string>;
  readonly isComplete: boolean;
}

interface CalendarContext extends ParseContext {
  readonly resolveInstant: InstantResolver;
  /** The UID lines of the events that have an RRULE. */
  readonly recurringUidLines: ReadonlySet<string | undefined>;
}

/** Indexes the event's own lines. A nested VALARM has its own SUMMARY and DESCRIPTION. */
export function indexEvent({ lines, isComplete }: Component): CalendarEvent {
  const lineByName = new Map<string, string>();
  let nestingDepth = 0;
  for (const line of lines) {
    const name = /^[\w-]+(?=[;:])/.exec(line)?.[0].toLowerCase();
    if (name === 'begin') nestingDepth++;
    else if (name === 'end') nestingDepth--;
    else if (name && nestingDepth === 0) lineByName.set(name, line);
  }
  return { lineByName, isComplete: isComplete && nestingDepth === 0 };
}

function findProperty(event: CalendarEvent, name: string): Property | undefined {
  const line = event.lineByName.get(name);
  return line === undefined ? undefined : parseProperty(line);
}

export function getPropertyText(event: CalendarEvent, name: string): string {
  return unescapeText(findProperty(event, name)?.value ?? '');
}

function getFirstCategory(event: CalendarEvent): string {
  const [firstCategory = ''] = findProperty(event, 'categories')?.value.split(/(?<!\\),/) ?? [];
  return unescapeText(firstCategory);
}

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

export function parseEvent(
  event: CalendarEvent,
  context: CalendarContext,
): DayCandidate | MomentCandidate {
  assertImportable(event, context);
  const title = getPropertyText(event, 'summary');
  if (!title) throw new ImportError('missingTitle');
  const startProperty =
    findProperty(event, EXTENSION_PROPERTIES.originalStart) ?? findProperty(event, 'dtstart');
  if (!startProperty) throw new ImportError('missingDate');

  const start = parseEventStart(startProperty, context.resolveInstant, context);
  const isAllDay = getPropertyText(event, 'x-microsoft-cdo-alldayevent').toUpperCase() === 'TRUE';
  const rule =
    getPropertyText(event, EXTENSION_PROPERTIES.originalRule) || getPropertyText(event, 'rrule');
  const isRecurring = rule !== '' && !isSingleOccurrenceRule(rule);
  const note = [getPropertyText(event, 'description'), getPropertyText(event, 'location')]
    .filter(Boolean)
    .join('\n');
  const warnings: ImportMessage[] = [];
  if (event.lineByName.has('rdate') || event.lineByName.has('exdate')) {
    warnings.push({ code: 'exceptionsOmitted' });
  }

  if (start.futureInstant !== undefined && !isAllDay && !isRecurring) {
    const targetAt = isoInstant(start.futureInstant);
    return { kind: 'moment', sourceKey: `${title}|${targetAt}`, title, note, targetAt, warnings };
  }

  if (start.dayWarning && !isAllDay) warnings.push(start.dayWarning);
  if (/SKIP=FORWARD/i.test(rule)) warnings.push({ code: 'skipForwardOmitted' });
  const schedule = isRecurring
    ? parseRecurrenceRule(rule, start.date)
    : buildSchedule(start.date, 'none');
  const isYearUnknown = event.lineByName.has(EXTENSION_PROPERTIES.yearUnknown);
  return buildDayCandidate({
    title,
    note,
    warnings,
    categoryName: getFirstCategory(event),
    schedule: isYearUnknown ? { ...schedule, yearKnown: false } : schedule,
  });
}
