// The line format that vCard and iCalendar share. ical.js rejects a whole file for one invalid
// line, so the text is split into components here and each required line is parsed separately.
import ICAL from 'ical.js';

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

export function* splitComponents(lines: readonly string[], name: string): Generator<Component> {
  const boundaryPattern = new RegExp(`^\\s*(?:(BEGIN)|END):${name}\\s*$`, 'i');
  let componentLines: string[] | null = null;
  for (const line of lines) {
    const boundary = boundaryPattern.exec(line);
    if (!boundary) {
      componentLines?.push(line);
      continue;
    }
    const isBegin = boundary[1] !== undefined;
    if (componentLines) yield { lines: componentLines, isComplete: !isBegin };
    componentLines = isBegin ? [] : null;
  }
  if (componentLines) yield { lines: componentLines, isComplete: false };
}

export function parseProperty(line: string): Property {
  const [name, parameters, , value] = ICAL.parse.property(line, RAW_VALUE_DESIGN);
  return { name, parameters, value };
}

export function unescapeText(value: string): string {
  const { text } = ICAL.design.icalendar.value as { text: { fromICAL(value: string): string } };
  return text.fromICAL(value).trim();
}
