import { array, number, object, string, type InferType } from 'yup';

import { isIsoDate } from '@/domain/calendar/iso-date';
import { localTime } from '@/domain/calendar/local-time';
import { findNamedZone } from '@/domain/calendar/named-zone';

import { ImportError, parseOrSkip } from './errors';
import { convertMarkdownToText } from './markup/markdown';
import { assertFieldLength, assertRecordCount, assertValueCount } from './size-limits';
import type { EntryCandidate, ImportMessage, ParseContext, ParserOutput } from './types';

interface DayOneJournal {
  readonly name: string;
  readonly entries: readonly unknown[];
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
  photos: array(
    object({
      identifier: string().nullable(),
      md5: string().nullable(),
      orderInEntry: number().nullable(),
    }),
  ).nullable(),
  videos: array().nullable(),
  audios: array().nullable(),
  pdfAttachments: array().nullable(),
}).required();

const RICH_TEXT_SCHEMA = object({ contents: array(object({ text: string() })).default([]) }).json();

type DayOneEntry = InferType<typeof ENTRY_SCHEMA>;

const OFFSET_SUFFIX = /[+-]\d\d:?\d\d$/;
/** Captures the attachment's type, which is empty for a photo, and its identifier. */
const ATTACHMENT_REFERENCE = /!\[[^\]\n]{0,200}\]\(dayone-moment:\/(\w*)\/([\w-]*)\)/g;

function convertMarkdown(markdown: string, context: ParseContext): string {
  assertFieldLength(markdown.length);
  return convertMarkdownToText(
    markdown.replace(ATTACHMENT_REFERENCE, (_reference, type: string) => {
      if (type === '') return '';
      return context.formatAttachmentLabel(type === 'video' || type === 'audio' ? type : 'file');
    }),
  );
}

/** Counts the photos that the text shows but the entry's `photos` omits. */
function countUnlistedPhotos({ text, photos }: DayOneEntry): number {
  const listedIds = photos?.map(({ identifier }) => identifier) ?? [];
  const unlistedIds = [...(text ?? '').matchAll(ATTACHMENT_REFERENCE)]
    .filter(([, type, id]) => type === '' && !listedIds.includes(id))
    .map(([, , id]) => id);
  const anonymousCount = listedIds.filter((id) => !id).length;
  return Math.max(0, new Set(unlistedIds).size - anonymousCount);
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

function parseCreationTime({ creationDate, timeZone }: DayOneEntry, context: ParseContext) {
  if (!creationDate) throw new ImportError('missingDate');
  const instant = Date.parse(creationDate);
  const writtenDate = creationDate.slice(0, 10);
  if (Number.isNaN(instant) || !isIsoDate(writtenDate)) {
    throw new ImportError('invalidDate', creationDate);
  }
  const entryZone = timeZone ? findNamedZone(timeZone) : null;
  // Any other timestamp already shows the local date.
  const needsConversion =
    creationDate.endsWith('Z') || (entryZone && OFFSET_SUFFIX.test(creationDate));
  const date = needsConversion
    ? localTime(instant, entryZone ?? context.deviceZone).date
    : writtenDate;
  return { date, createdAt: instant };
}

function parseEntry(
  source: unknown,
  journal: DayOneJournal,
  context: ParseContext,
): EntryCandidate {
  const entry = ENTRY_SCHEMA.validateSync(source, { strict: true });
  const creationTime = parseCreationTime(entry, context);
  const tagLine = entry.tags?.map((tag) => `#${tag}`).join(' ');
  const text = [getEntryText(entry, context), tagLine].filter(Boolean).join('\n\n');
  const photos = [...(entry.photos ?? [])].sort(
    (left, right) => (left.orderInEntry ?? 0) - (right.orderInEntry ?? 0),
  );
  const photoPaths = photos.flatMap(
    ({ md5 }) => journal.photoPathByMd5.get(md5?.toLowerCase() ?? '') ?? [],
  );

  const warnings: ImportMessage[] = [];
  const missingCount = photos.length - photoPaths.length + countUnlistedPhotos(entry);
  if (missingCount > 0) warnings.push({ code: 'photosMissing', value: String(missingCount) });
  if (entry.videos?.length || entry.audios?.length || entry.pdfAttachments?.length) {
    warnings.push({ code: 'attachmentsOmitted' });
  }
  if (text === '' && photoPaths.length === 0) {
    throw new ImportError(warnings[0]?.code ?? 'emptyEntry', warnings[0]?.value);
  }
  const sourceKey = entry.uuid || `${entry.creationDate}|${entry.text}`;
  return {
    kind: 'entry',
    sourceKey,
    journalName: journal.name,
    ...creationTime,
    text,
    photoPaths,
    warnings,
  };
}

export function parseEntryList(json: string): unknown[] {
  assertValueCount(json, [',', '{', '[']);
  let document: { entries?: unknown } | null;
  try {
    document = JSON.parse(json);
  } catch {
    throw new ImportError('invalidJson');
  }
  if (!Array.isArray(document?.entries)) throw new ImportError('unknownFormat');
  assertRecordCount(document.entries.length);
  return document.entries;
}

export function* parseDayOne(
  journal: DayOneJournal,
  context: ParseContext,
): Generator<ParserOutput> {
  for (const [index, source] of journal.entries.entries()) {
    yield parseOrSkip(`${journal.name} #${index + 1}`, () => parseEntry(source, journal, context));
  }
  yield { kind: 'notice', message: { code: 'journalMetadataOmitted' } };
}
