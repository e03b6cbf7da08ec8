import {
  parseProperty,
  unescapeText,
  type Component,
  type Property,
} from '@/domain/import/content-lines';

export interface CalendarEvent extends Component {
  /** The unparsed line of each of the event's own properties, by lower-case name. */
  readonly lineByName: ReadonlyMap<string, string>;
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
  return { lines, lineByName, isComplete: isComplete && nestingDepth === 0 };
}

export function findProperty(event: CalendarEvent, name: string): Property | undefined {
  const line = event.lineByName.get(name);
  return line === undefined ? undefined : parseProperty(line);
}

export function getPropertyText(event: CalendarEvent, name: string): string {
  return unescapeText(findProperty(event, name)?.value ?? '');
}
