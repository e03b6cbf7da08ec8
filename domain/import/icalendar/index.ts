import { splitComponents } from '@/domain/import/content-lines';
import { parseOrSkip } from '@/domain/import/errors';
import type { DayCandidate, ParseContext, ParserOutput } from '@/domain/import/types';

import { getPropertyText, indexEvent, type CalendarEvent } from './calendar-event';
import { parseEvent, type CalendarContext } from './event';
import { findExportedId } from './extensions';
import { createInstantResolver } from './time-zones';
import { mergeYearlySeries } from './yearly-series';

function getEventLabel(event: CalendarEvent, eventNumber: number): string {
  const summary = parseOrSkip('', () => getPropertyText(event, 'summary'));
  return typeof summary === 'string' && summary !== '' ? summary : `#${eventNumber}`;
}

function createCalendarContext(lines: readonly string[], context: ParseContext): CalendarContext {
  const uidLines = new Set<string | undefined>();
  const reusedUidLines = new Set<string | undefined>();
  const recurringUidLines = new Set<string | undefined>();
  for (const component of splitComponents(lines, 'VEVENT')) {
    const { lineByName } = indexEvent(component);
    const uidLine = lineByName.get('uid');
    if (lineByName.has('rrule')) recurringUidLines.add(uidLine);
    if (lineByName.has('recurrence-id')) continue;
    if (uidLines.has(uidLine)) reusedUidLines.add(uidLine);
    uidLines.add(uidLine);
  }
  return {
    ...context,
    reusedUidLines,
    recurringUidLines,
    resolveInstant: createInstantResolver(lines),
    calendarNameLine: lines.find((line) => /^X-WR-CALNAME[;:]/i.test(line)) ?? '',
  };
}

export function* parseICalendar(
  unfoldedText: string,
  context: ParseContext,
): Generator<ParserOutput> {
  const lines = unfoldedText.split('\n');
  const calendarContext = createCalendarContext(lines, context);
  const singleDays: DayCandidate[] = [];
  const exportedIds = new Set<string | undefined>();
  let eventCount = 0;

  for (const component of splitComponents(lines, 'VEVENT')) {
    const event = indexEvent(component);
    // This app writes some Days as one event per occurrence, and each describes the whole Day.
    const output = parseOrSkip(getEventLabel(event, ++eventCount), () =>
      exportedIds.has(findExportedId(event)) ? null : parseEvent(event, calendarContext),
    );
    if (!output) continue;
    if (output.kind !== 'skipped' && output.exportedId) {
      exportedIds.add(output.exportedId);
      yield output;
    } else if (output.kind === 'day' && output.schedule.repeat === 'none') {
      singleDays.push(output);
      yield { kind: 'deferred' };
    } else {
      yield output;
    }
  }
  yield* mergeYearlySeries(singleDays);

  const taskCount = lines.filter((line) => /^BEGIN:(VTODO|VJOURNAL)/i.test(line)).length;
  if (taskCount > 0) {
    yield { kind: 'notice', message: { code: 'tasksOmitted', value: String(taskCount) } };
  }
}
