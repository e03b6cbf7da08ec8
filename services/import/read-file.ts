import { toAsciiDigits } from '@/domain/digits';
import { parseCsv } from '@/domain/import/csv';
import { parseDayOne } from '@/domain/import/day-one';
import { ImportError } from '@/domain/import/errors';
import { parseICalendar } from '@/domain/import/icalendar';
import { isLoopCheckmarks, parseLoopHabits } from '@/domain/import/loop-habits';
import type { ParseContext, ParserOutput } from '@/domain/import/types';
import { parseVCards } from '@/domain/import/vcard';
import { decodeUtf8 } from '@/services/documents';
import type { ByteSource } from '@/services/ports/files';
import { CancellationError, type Task } from '@/services/task';
import { hasZipSignature, listZipEntries, readZipEntry, type ZipEntry } from '@/services/zip';

export const MAX_TEXT_BYTES = 128 * 1024 * 1024;

const LOOP_HABITS_PATH = /(^|\/)Habits\.csv$/i;
const LOOP_CHECKMARKS_PATH = /^(\d+)[^/]*\/Checkmarks\.csv$/i;
const DAY_ONE_PHOTO_PATH = /(?:^|\/)photos\/(\w+)(?:\.\w*)?$/i;
const BACKUP_DATA_PATH = /(^|\/)data\.json$/;
const TEXT_FILE_PATH = /\.(json|ics|vcf)$/i;

type Parser = (context: ParseContext) => Iterable<ParserOutput>;

/** A decoded file in a recognized format. `source` stays open, since photos are read on commit. */
export interface ImportFile {
  readonly name: string;
  readonly source: ByteSource;
  readonly zipEntries: readonly ZipEntry[];
  readonly parse: Parser;
}

function assertTextSize(byteCount: number): void {
  if (byteCount > MAX_TEXT_BYTES) throw new ImportError('fileTooLarge');
}

/** Decodes UTF-8 and converts all line breaks to `\n`. */
async function decodeText(bytes: Uint8Array, task: Task): Promise<string> {
  try {
    return (await decodeUtf8(bytes, task)).replace(/\r{1,2}\n|\r/g, '\n');
  } catch (error) {
    throw error instanceof CancellationError ? error : new ImportError('notUtf8');
  }
}

function selectParser(
  path: string,
  text: string,
  photoPathByMd5: ReadonlyMap<string, string>,
): Parser {
  const leadingText = text.trimStart().slice(0, 200);
  if (leadingText === '') throw new ImportError('emptyFile');
  if (/^BEGIN:VCARD/im.test(leadingText)) return (context) => parseVCards(text, context);
  if (/^BEGIN:VCALENDAR/im.test(leadingText)) return (context) => parseICalendar(text, context);
  if (!leadingText.startsWith('{')) {
    if (isLoopCheckmarks(path, leadingText)) throw new ImportError('loneCheckmarks');
    return (context) => parseCsv(text, context);
  }
  const name = path.replace(/^.*\//, '').replace(/\.json$/i, '');
  return (context) => parseDayOne({ name, json: text, photoPathByMd5 }, context);
}

async function readZipTexts(source: ByteSource, entries: readonly ZipEntry[], task: Task) {
  assertTextSize(entries.reduce((total, { size }) => total + size, 0));
  const textByPath = new Map<string, string>();
  for (const [index, entry] of entries.entries()) {
    const entryTask = task.createStep(index, entries.length);
    const bytes = await readZipEntry(source, entry, MAX_TEXT_BYTES, entryTask);
    textByPath.set(entry.name, await decodeText(bytes, entryTask));
  }
  return textByPath;
}

async function readLoopZip(
  source: ByteSource,
  entries: readonly ZipEntry[],
  habitsEntry: ZipEntry,
  task: Task,
): Promise<Parser> {
  const rootLength = habitsEntry.name.lastIndexOf('/') + 1;
  const checkmarksEntries = entries.filter(({ name }) =>
    LOOP_CHECKMARKS_PATH.test(toAsciiDigits(name.slice(rootLength))),
  );
  const textByPath = await readZipTexts(source, [habitsEntry, ...checkmarksEntries], task);
  const checkmarksByPosition = new Map<number, string>();
  for (const { name } of checkmarksEntries) {
    checkmarksByPosition.set(
      parseInt(toAsciiDigits(name.slice(rootLength)), 10),
      textByPath.get(name) ?? '',
    );
  }
  return (context) =>
    parseLoopHabits(textByPath.get(habitsEntry.name) ?? '', checkmarksByPosition, context);
}

/** Reports a file that `parse` rejects as one skipped record, so that the zip's other files import. */
function* skipUnreadableFile(
  path: string,
  parse: Parser,
  context: ParseContext,
): Generator<ParserOutput> {
  try {
    yield* parse(context);
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    const isUnknown = error.reason.code === 'unknownFormat';
    yield {
      kind: 'skipped',
      label: path,
      reason: isUnknown ? { code: 'unknownFile' } : error.reason,
    };
  }
}

async function readZip(source: ByteSource, entries: readonly ZipEntry[], task: Task) {
  const habitsEntry = entries.find(({ name }) => LOOP_HABITS_PATH.test(name));
  if (habitsEntry) return readLoopZip(source, entries, habitsEntry, task);

  const textEntries = entries.filter(({ name }) => TEXT_FILE_PATH.test(name));
  if (textEntries.length === 0) throw new ImportError('unknownZip');
  const photoPathByMd5 = new Map<string, string>();
  for (const { name } of entries) {
    const md5 = DAY_ONE_PHOTO_PATH.exec(name)?.[1];
    if (md5) photoPathByMd5.set(md5.toLowerCase(), name);
  }

  const parsers: Parser[] = [];
  for (const [path, text] of await readZipTexts(source, textEntries, task)) {
    if (BACKUP_DATA_PATH.test(path) && /"format"\s*:\s*"daymark"/.test(text)) {
      throw new ImportError('isBackup');
    }
    const parse: Parser = (context) => selectParser(path, text, photoPathByMd5)(context);
    if (textEntries.length === 1) return parse;
    parsers.push((context) => skipUnreadableFile(path, parse, context));
  }
  return function* parseAll(context: ParseContext) {
    for (const parse of parsers) yield* parse(context);
  };
}

/** Detects the format from the content of `source`. `name` only supplies a journal's name. */
export async function readImportFile(
  name: string,
  source: ByteSource,
  task: Task,
): Promise<ImportFile> {
  if (await hasZipSignature(source)) {
    const zipEntries = await listZipEntries(source, task.createSubtask(0, 0.1));
    const parse = await readZip(source, zipEntries, task.createSubtask(0.1, 1));
    return { name, source, zipEntries, parse };
  }
  assertTextSize(source.size);
  const text = await decodeText(await source.read(0, source.size), task);
  return { name, source, zipEntries: [], parse: selectParser(name, text, new Map()) };
}
