import { array, number, object, string, type InferType } from 'yup';

import { isIsoDate, type IsoDate } from '@/domain/calendar/iso-date';
import { localTime } from '@/domain/calendar/local-time';
import { findNamedZone } from '@/domain/calendar/named-zone';

import { ImportError, parseOrSkip } from './errors';
import type { EntryCandidate, ImportMessage, ParseContext, ParserOutput } from './types';

interface DayOneJournal {
  readonly name: string;
  readonly json: string;
  /** Zip paths by lower-case MD5. A photo's `type`, and so its file extension, can be absent. */
  readonly photoPathByMd5: ReadonlyMap<string, string>;
}

const ENTRY_SCHEMA = object({
  uuid: string().nullable(),
  creationDate: string().nullable(),
  timeZone: string().nullable(),
  text: string().nullable(),
  richText: string().nullable(),
  tags: array(string().defined()).nullable(),
  photos: array(object({ md5: string().nullable(), orderInEntry: number().nullable() })).nullable(),
  videos: array().nullable(),
  audios: array().nullable(),
  pdfAttachments: array().nullable(),
}).required();

const RICH_TEXT_SCHEMA = object({ contents: array(object({ text: string() })).default([]) }).json();

type DayOneEntry = InferType<typeof ENTRY_SCHEMA>;

const ATTACHMENT_REFERENCE = /!\[[^\]\n]{0,200}\]\(dayone-moment:\/(\w*)\/[\w-]*\)/g;
const HEADING_MARKER = /^#{1,6} +/gm;
const EMPHASIS = /(?<![\w\\*])(\*{1,3}|_{1,3})(?!\s)([^*_\n]+)(?<![\s\\])\1(?![\w*])/g;
const ESCAPED_PUNCTUATION = /\\([!-/:-@[-`{-~])/g;

function convertMarkdown(markdown: string, context: ParseContext): string {
  return markdown
    .replace(ATTACHMENT_REFERENCE, (_reference, type: string) => {
      if (type === '') return '';
      return context.formatAttachmentLabel(type === 'video' || type === 'audio' ? type : 'file');
    })
    .replace(HEADING_MARKER, '')
    .replace(EMPHASIS, '$2')
    .replace(ESCAPED_PUNCTUATION, '$1')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

function getEntryText({ text, richText }: DayOneEntry, context: ParseContext): string {
  if (text) return convertMarkdown(text, context);
  if (!richText) return '';
  const { contents } = RICH_TEXT_SCHEMA.validateSync(richText);
  return contents
    .map((span) => span.text ?? '')
    .join('')
    .trim();
}

function getEntryDate({ creationDate, timeZone }: DayOneEntry, context: ParseContext): IsoDate {
  if (!creationDate) throw new ImportError('missingDate');
  const instant = Date.parse(creationDate);
  const writtenDate = creationDate.slice(0, 10);
  if (Number.isNaN(instant) || !isIsoDate(writtenDate)) {
    throw new ImportError('invalidDate', creationDate);
  }
  // A timestamp that is not in UTC already shows the local date.
  if (!creationDate.endsWith('Z')) return writtenDate;
  const entryZone = timeZone ? findNamedZone(timeZone) : null;
  return localTime(instant, entryZone ?? context.deviceZone).date;
}

function parseEntry(
  source: unknown,
  journal: DayOneJournal,
  context: ParseContext,
): EntryCandidate {
  const entry = ENTRY_SCHEMA.validateSync(source, { strict: true });
  const date = getEntryDate(entry, context);
  const tagLine = entry.tags?.map((tag) => `#${tag}`).join(' ');
  const text = [getEntryText(entry, context), tagLine].filter(Boolean).join('\n\n');
  const photos = [...(entry.photos ?? [])].sort(
    (left, right) => (left.orderInEntry ?? 0) - (right.orderInEntry ?? 0),
  );
  const photoPaths = photos.flatMap(
    ({ md5 }) => journal.photoPathByMd5.get(md5?.toLowerCase() ?? '') ?? [],
  );

  const warnings: ImportMessage[] = [];
  const missingCount = photos.length - photoPaths.length;
  if (missingCount > 0) warnings.push({ code: 'photosMissing', value: String(missingCount) });
  if (entry.videos?.length || entry.audios?.length || entry.pdfAttachments?.length) {
    warnings.push({ code: 'attachmentsOmitted' });
  }
  if (text === '' && photoPaths.length === 0) {
    throw new ImportError(warnings[0]?.code ?? 'emptyEntry', warnings[0]?.value);
  }
  const sourceKey = entry.uuid || `${entry.creationDate}|${entry.text}`;
  return { kind: 'entry', sourceKey, journalName: journal.name, date, text, photoPaths, warnings };
}

function parseEntryList(json: string): unknown[] {
  let document: { entries?: unknown } | null;
  try {
    document = JSON.parse(json);
  } catch {
    throw new ImportError('invalidJson');
  }
  if (!Array.isArray(document?.entries)) throw new ImportError('unknownFormat');
  return document.entries;
}

export function* parseDayOne(
  journal: DayOneJournal,
  context: ParseContext,
): Generator<ParserOutput> {
  for (const [index, source] of parseEntryList(journal.json).entries()) {
    yield parseOrSkip(`${journal.name} #${index + 1}`, () => parseEntry(source, journal, context));
  }
  yield { kind: 'notice', message: { code: 'journalMetadataOmitted' } };
}
