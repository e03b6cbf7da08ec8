import { splitComponents, splitUnfoldedLines } from '@/domain/import/content-lines';
import { parseOrSkip } from '@/domain/import/errors';
import type { DayCandidate, ParseContext, ParserOutput } from '@/domain/import/types';

import { getPropertyText, indexEvent, parseEvent, type CalendarEvent } from './event';
import { createInstantResolver } from './time-zones';
import { mergeYearlySeries } from './yearly-series';

function getEventLabel(event: CalendarEvent, index: number): string {
  const summary = parseOrSkip('', () => getPropertyText(event, 'summary'));
  return typeof summary === 'string' && summary !== '' ? summary : `#${index + 1}`;
}

export function* parseICalendar(text: string, context: ParseContext): Generator<ParserOutput> {
  const lines = splitUnfoldedLines(text);
  const events = Array.from(splitComponents(lines, 'VEVENT'), indexEvent);
  const recurringEvents = events.filter(({ lineByName }) => lineByName.has('rrule'));
  const calendarContext = {
    ...context,
    resolveInstant: createInstantResolver(lines),
    recurringUidLines: new Set(recurringEvents.map(({ lineByName }) => lineByName.get('uid'))),
  };

  const singleDays: DayCandidate[] = [];
  for (const [index, event] of events.entries()) {
    const output = parseOrSkip(getEventLabel(event, index), () =>
      parseEvent(event, calendarContext),
    );
    if (output.kind === 'day' && output.schedule.repeat === 'none') singleDays.push(output);
    else yield output;
  }
  yield* mergeYearlySeries(singleDays);

  const taskCount = lines.filter((line) => /^BEGIN:(VTODO|VJOURNAL)/i.test(line)).length;
  if (taskCount > 0) {
    yield { kind: 'notice', message: { code: 'tasksOmitted', value: String(taskCount) } };
  }
}
