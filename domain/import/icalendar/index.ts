import { splitComponents, splitLines, type Component } from '@/domain/import/content-lines';
import { parseOrSkip } from '@/domain/import/errors';
import { forEachIncrementally, YIELD_POINT, type Incremental } from '@/domain/import/incremental';
import type { DayCandidate, ParseContext, ParserOutput } from '@/domain/import/types';

import { getPropertyText, indexEvent, type CalendarEvent } from './calendar-event';
import { parseEvent, type CalendarContext } from './event';
import { findExportedId } from './extensions';
import { createInstantResolver } from './time-zones';
import { mergeYearlySeries } from './yearly-series';

interface Calendar {
  readonly events: readonly Component[];
  readonly timeZones: readonly Component[];
  readonly nameLine: string;
  readonly taskCount: number;
}

function* splitCalendar(unfoldedText: string): Incremental<Calendar> {
  const lines: string[] = [];
  let nameLine = '';
  let taskCount = 0;
  yield* forEachIncrementally(splitLines(unfoldedText), (line) => {
    lines.push(line);
    if (/^X-WR-CALNAME[;:]/i.test(line)) nameLine ||= line;
    if (/^BEGIN:(VTODO|VJOURNAL)/i.test(line)) taskCount++;
  });
  const events = yield* splitComponents(lines, 'VEVENT');
  const timeZones = yield* splitComponents(lines, 'VTIMEZONE');
  return { events, timeZones, nameLine, taskCount };
}

function getEventLabel(event: CalendarEvent, eventNumber: number): string {
  const summary = parseOrSkip('', () => getPropertyText(event, 'summary'));
  return typeof summary === 'string' && summary !== '' ? summary : `#${eventNumber}`;
}

function* createCalendarContext(
  { events, timeZones, nameLine }: Calendar,
  context: ParseContext,
): Incremental<CalendarContext> {
  const uidLines = new Set<string | undefined>();
  const reusedUidLines = new Set<string | undefined>();
  const recurringUidLines = new Set<string | undefined>();
  yield* forEachIncrementally(events, (component) => {
    const { lineByName } = indexEvent(component);
    const uidLine = lineByName.get('uid');
    if (lineByName.has('rrule')) recurringUidLines.add(uidLine);
    if (lineByName.has('recurrence-id')) return;
    if (uidLines.has(uidLine)) reusedUidLines.add(uidLine);
    uidLines.add(uidLine);
  });
  return {
    ...context,
    reusedUidLines,
    recurringUidLines,
    resolveInstant: createInstantResolver(timeZones),
    calendarNameLine: nameLine,
  };
}

export function* parseICalendar(
  unfoldedText: string,
  context: ParseContext,
): Generator<ParserOutput> {
  const calendar = yield* splitCalendar(unfoldedText);
  const calendarContext = yield* createCalendarContext(calendar, context);
  const { events, taskCount } = calendar;
  const singleDays: DayCandidate[] = [];
  const exportedIds = new Set<string | undefined>();

  for (const [index, component] of events.entries()) {
    const event = indexEvent(component);
    // This app writes some Days as one event per occurrence, and each describes the whole Day.
    const output = parseOrSkip(getEventLabel(event, index + 1), () =>
      exportedIds.has(findExportedId(event)) ? null : parseEvent(event, calendarContext),
    );
    if (!output) {
      yield YIELD_POINT;
    } else if (output.kind !== 'skipped' && output.exportedId) {
      exportedIds.add(output.exportedId);
      yield output;
    } else if (output.kind === 'day' && output.schedule.repeat === 'none') {
      singleDays.push(output);
      yield YIELD_POINT;
    } else {
      yield output;
    }
  }
  yield* mergeYearlySeries(singleDays);

  if (taskCount > 0) {
    yield { kind: 'notice', message: { code: 'tasksOmitted', value: String(taskCount) } };
  }
}
