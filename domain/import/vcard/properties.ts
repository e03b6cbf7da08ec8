// ical.js does not support two vCard 2.1 features: unnamed parameters and quoted-printable values.
import { parseProperty, splitLines, type Property } from '@/domain/import/content-lines';
import { ImportError } from '@/domain/import/errors';

const QUOTED_PRINTABLE_LINE = /^[^:]*QUOTED-PRINTABLE/i;

/** Also joins quoted-printable soft line breaks, which are marked by a trailing `=`. */
export function* splitVCardLines(unfoldedText: string): Generator<string> {
  let unfinishedLine: string | undefined;
  for (const line of splitLines(unfoldedText)) {
    if (unfinishedLine !== undefined && /^END:VCARD/i.test(line)) {
      yield unfinishedLine;
      unfinishedLine = undefined;
    }
    const hasSoftBreak: boolean =
      line.trimEnd().endsWith('=') &&
      (unfinishedLine !== undefined || QUOTED_PRINTABLE_LINE.test(line));
    if (hasSoftBreak) {
      unfinishedLine = (unfinishedLine ?? '') + line.trimEnd().slice(0, -1);
    } else {
      yield (unfinishedLine ?? '') + line;
      unfinishedLine = undefined;
    }
  }
  if (unfinishedLine !== undefined) yield unfinishedLine;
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
