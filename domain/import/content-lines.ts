// The line format that vCard and iCalendar share. ical.js rejects a whole file for one invalid
// line, so the text is split into components here and each required line is parsed separately.
import ICAL from 'ical.js';

import { forEachIncrementally, type Incremental } from './incremental';

export interface Property {
  /** Lower case, without the group prefix. */
  readonly name: string;
  /** Keys are lower case. `group` holds the prefix of a name such as `item1.X-ABDATE`. */
  readonly parameters: Readonly<Partial<Record<string, string>>>;
  /** Still escaped. */
  readonly value: string;
}

export interface Component {
  /** The lines between BEGIN and END, including those of nested components. */
  readonly lines: readonly string[];
  /** False when the END line is missing, as in a truncated file. */
  readonly isComplete: boolean;
}

// With no value types declared, ical.js returns each value as written instead of converting it.
const RAW_VALUE_DESIGN = { value: {}, param: {}, property: {}, propertyGroups: true };

/** The lazy equivalent of `text.split('\n')`. */
export function* splitLines(text: string): Generator<string> {
  let start = 0;
  for (let end = text.indexOf('\n'); end >= 0; end = text.indexOf('\n', start)) {
    yield text.slice(start, end);
    start = end + 1;
  }
  yield text.slice(start);
}

export function* splitComponents(lines: Iterable<string>, name: string): Incremental<Component[]> {
  const boundaryPattern = new RegExp(`^\\s*(?:(BEGIN)|END):${name}\\s*$`, 'i');
  const components: Component[] = [];
  let openComponent: { lines: string[]; isComplete: boolean } | undefined;
  yield* forEachIncrementally(lines, (line) => {
    const boundary = boundaryPattern.exec(line);
    if (!boundary) {
      openComponent?.lines.push(line);
    } else if (boundary[1]) {
      openComponent = { lines: [], isComplete: false };
      components.push(openComponent);
    } else if (openComponent) {
      openComponent.isComplete = true;
      openComponent = undefined;
    }
  });
  return components;
}

export function parseProperty(line: string): Property {
  const [name, parameters, , value] = ICAL.parse.property(line, RAW_VALUE_DESIGN);
  return { name, parameters, value };
}

export function unescapeText(value: string): string {
  const { text } = ICAL.design.icalendar.value as { text: { fromICAL(value: string): string } };
  return text.fromICAL(value).trim();
}
