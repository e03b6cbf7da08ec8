// ical.js does not support two vCard 2.1 features: unnamed parameters and quoted-printable values.
import { parseProperty, type Property } from '@/domain/import/content-lines';
import { ImportError } from '@/domain/import/errors';

const QUOTED_PRINTABLE_LINE = /^[^:]*QUOTED-PRINTABLE/i;

/** Also joins quoted-printable soft line breaks, which are marked by a trailing `=`. */
export function splitVCardLines(unfoldedText: string): string[] {
  const lines: string[] = [];
  let isContinuation = false;
  for (const line of unfoldedText.split('\n')) {
    if (/^END:VCARD/i.test(line)) isContinuation = false;
    const hasSoftBreak: boolean =
      line.trimEnd().endsWith('=') && (isContinuation || QUOTED_PRINTABLE_LINE.test(line));
    const content = hasSoftBreak ? line.trimEnd().slice(0, -1) : line;
    lines.push(isContinuation ? lines.pop() + content : content);
    isContinuation = hasSoftBreak;
  }
  return lines;
}

function decodeQuotedPrintable(value: string): string {
  try {
    return decodeURIComponent(value.replaceAll('%', '%25').replace(/=([\da-f]{2})/gi, '%$1'));
  } catch {
    throw new ImportError('contactsNotUtf8');
  }
}

export function parseVCardProperty(line: string): Property {
  const withoutUnnamedParameters = line.replace(/^[^:"]*:/, (head) =>
    head.replace(/;[^;:=]*(?=[;:])/g, ''),
  );
  const property = parseProperty(withoutUnnamedParameters);
  if (!QUOTED_PRINTABLE_LINE.test(line)) return property;
  return { ...property, value: decodeQuotedPrintable(property.value) };
}
