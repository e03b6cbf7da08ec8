import {
  buildContactDay,
  formatFullName,
  listUndatedContactNotices,
} from '@/domain/import/contact-day';
import {
  splitComponents,
  unescapeText,
  type Component,
  type Property,
} from '@/domain/import/content-lines';
import { ImportError, parseOrSkip } from '@/domain/import/errors';
import { YIELD_POINT } from '@/domain/import/incremental';
import type { DayCandidate, ParseContext, ParserOutput } from '@/domain/import/types';

import { parseContactDate } from './dates';
import { parseVCardProperty, splitVCardLines } from './properties';

const DATE_LINE = /^([\w-]+\.)?(BDAY|X-ALTBDAY|X-ABDATE|(X-[\w-]*)?ANNIVERSARY)[;:]/i;
const ANDROID_EVENT_LINE = /^X-ANDROID-CUSTOM[^:]*:vnd\.android\.cursor\.item\/contact_event;/i;
const NAME_LINE = /^([\w-]+\.)?(FN|N|NICKNAME|ORG)[;:]/i;
const LABEL_LINE = /^[\w-]+\.X-ABLABEL[;:]/i;

/** Android's `ContactsContract.CommonDataKinds.Event` type codes. */
const ANDROID_EVENT_LABELS = new Map([
  ['1', 'anniversary'],
  ['3', 'birthday'],
]);

function findProperties(card: Component, linePattern: RegExp): Property[] {
  return card.lines.filter((line) => linePattern.test(line)).map(parseVCardProperty);
}

function splitStructuredValue(value: string): string[] {
  return value.split(/(?<!\\);/).map(unescapeText);
}

function getContactName(card: Component): string {
  const properties = findProperties(card, NAME_LINE);
  const getValue = (name: string) => properties.find((entry) => entry.name === name)?.value ?? '';
  const [familyName = '', givenName = ''] = splitStructuredValue(getValue('n'));
  const contactName =
    unescapeText(getValue('fn')) ||
    formatFullName(familyName, givenName) ||
    unescapeText(getValue('nickname')) ||
    splitStructuredValue(getValue('org'))[0];
  if (!contactName) throw new ImportError('missingTitle');
  return contactName;
}

function parseDateLine(line: string, card: Component): { property: Property; label: string } {
  const property = parseVCardProperty(line);
  if (property.name.endsWith('bday')) return { property, label: 'birthday' };
  if (property.name.endsWith('anniversary')) return { property, label: 'anniversary' };
  if (property.name === 'x-android-custom') {
    const [, value = '', typeCode = '', customLabel = ''] = splitStructuredValue(property.value);
    const label = ANDROID_EVENT_LABELS.get(typeCode) ?? customLabel;
    return { property: { ...property, value }, label };
  }
  const labelProperty = findProperties(card, LABEL_LINE).find(
    ({ parameters }) => parameters.group === property.parameters.group,
  );
  // Apple wraps its built-in labels, as in `_$!<Anniversary>!$_`.
  const label = unescapeText(labelProperty?.value ?? '').replace(/^_\$!<(.*)>!\$_$/, '$1');
  return { property, label };
}

function parseOccasion(
  line: string,
  card: Component,
  contactName: string,
  context: ParseContext,
): DayCandidate {
  if (!card.isComplete) throw new ImportError('truncatedRecord');
  const { property, label } = parseDateLine(line, card);
  return buildContactDay(contactName, label, parseContactDate(property), context);
}

export function* parseVCards(unfoldedText: string, context: ParseContext): Generator<ParserOutput> {
  const cards = yield* splitComponents(splitVCardLines(unfoldedText), 'VCARD');
  let undatedCardCount = 0;
  for (const [index, card] of cards.entries()) {
    const dateLines = card.lines.filter(
      (line) => DATE_LINE.test(line) || ANDROID_EVENT_LINE.test(line),
    );
    if (dateLines.length === 0) {
      undatedCardCount++;
      yield YIELD_POINT;
      continue;
    }
    const nameOrSkipped = parseOrSkip(`#${index + 1}`, () => getContactName(card));
    if (typeof nameOrSkipped !== 'string') {
      yield nameOrSkipped;
      continue;
    }
    for (const line of dateLines) {
      yield parseOrSkip(nameOrSkipped, () => parseOccasion(line, card, nameOrSkipped, context));
    }
  }
  yield* listUndatedContactNotices(undatedCardCount, cards.length);
}
