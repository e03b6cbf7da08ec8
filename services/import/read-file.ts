import { toAsciiDigits } from '@/domain/digits';
import { parseCsv } from '@/domain/import/csv';
import { parseDayOne, parseEntryList } from '@/domain/import/day-one';
import { ImportError } from '@/domain/import/errors';
import { parseICalendar } from '@/domain/import/icalendar';
import { isLoopExportPart, parseLoopHabits } from '@/domain/import/loop-habits';
import { IMPORT_LIMITS } from '@/domain/import/size-limits';
import type { ParseContext, ParserOutput, SkippedRecord } from '@/domain/import/types';
import { parseVCards } from '@/domain/import/vcard';
import type { ByteSource } from '@/services/ports/files';
import type { Task } from '@/services/task';
import { hasZipSignature, listZipEntries, readZipEntry, type ZipEntry } from '@/services/zip';

import { readTextFile, type TextFile } from './read-text';

const LOOP_HABITS_PATH = /(^|\/)Habits\.csv$/i;
const LOOP_CHECKMARKS_PATH = /^(\d+)[^/]*\/Checkmarks\.csv$/i;
const DAY_ONE_PHOTO_PATH = /(?:^|\/)photos\/(\w+)(?:\.\w*)?$/i;
const BACKUP_DATA_PATH = /(^|\/)data\.json$/;
const TEXT_FILE_PATH = /\.(json|ics|vcf)$/i;

type Parser = (context: ParseContext) => Iterable<ParserOutput>;

/** A decoded file in a recognized format, or the device's contacts. */
export interface ImportFile {
  readonly name: string;
  /** It stays open, since photos are read on commit. Null for the device's contacts. */
  readonly source: ByteSource | null;
  readonly zipEntries: readonly ZipEntry[];
  readonly parse: Parser;
}

function assertFileSize(byteCount: number): void {
  if (byteCount > IMPORT_LIMITS.fileBytes) throw new ImportError('fileTooLarge');
}

/** A function of its own, so that the returned closure does not retain the JSON text. */
function createJournalParser(
  path: string,
  entries: unknown[],
  photoPathByMd5: ReadonlyMap<string, string>,
): Parser {
  const name = path.replace(/^.*\//, '').replace(/\.json$/i, '');
  return (context) => parseDayOne({ name, entries, photoPathByMd5 }, context);
}

function selectParser(
  path: string,
  { format, text }: TextFile,
  photoPathByMd5: ReadonlyMap<string, string>,
): Parser {
  if (!/\S/.test(text)) throw new ImportError('emptyFile');
  switch (format) {
    case 'vcard':
      return (context) => parseVCards(text, context);
    case 'icalendar':
      return (context) => parseICalendar(text, context);
    case 'csv':
      if (isLoopExportPart(path, text.slice(0, 200))) throw new ImportError('loopExportPart');
      return (context) => parseCsv(text, context);
    case 'json':
      return createJournalParser(path, parseEntryList(text), photoPathByMd5);
  }
}

async function readZipTexts(source: ByteSource, entries: readonly ZipEntry[], task: Task) {
  assertFileSize(entries.reduce((total, { size }) => total + size, 0));
  const fileByPath = new Map<string, TextFile>();
  let textByteCount = 0;
  for (const [index, entry] of entries.entries()) {
    const entryTask = task.createStep(index, entries.length);
    const bytes = await readZipEntry(source, entry, IMPORT_LIMITS.fileBytes, entryTask);
    const read = async (offset: number, length: number) => bytes.subarray(offset, offset + length);
    const file = await readTextFile({ size: bytes.length, read }, entryTask, textByteCount);
    textByteCount += file.byteCount;
    fileByPath.set(entry.name, file);
  }
  return fileByPath;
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
  const fileByPath = await readZipTexts(source, [habitsEntry, ...checkmarksEntries], task);
  const checkmarksByPosition = new Map<number, string>();
  for (const { name } of checkmarksEntries) {
    checkmarksByPosition.set(
      parseInt(toAsciiDigits(name.slice(rootLength)), 10),
      fileByPath.get(name)?.text ?? '',
    );
  }
  return (context) =>
    parseLoopHabits(fileByPath.get(habitsEntry.name)?.text ?? '', checkmarksByPosition, context);
}

/** Converts the rejection of one file to a skipped record, so that the zip's other files import. */
function describeUnreadableFile(path: string, error: unknown): SkippedRecord {
  if (!(error instanceof ImportError)) throw error;
  const isUnknown = error.reason.code === 'unknownFormat';
  return {
    kind: 'skipped',
    label: path,
    reason: isUnknown ? { code: 'unknownFile' } : error.reason,
  };
}

function createLenientParser(path: string, createParser: () => Parser): Parser {
  let parse: Parser;
  try {
    parse = createParser();
  } catch (error) {
    const skippedFile = describeUnreadableFile(path, error);
    return () => [skippedFile];
  }
  return function* parseOrSkipFile(context) {
    try {
      yield* parse(context);
    } catch (error) {
      yield describeUnreadableFile(path, error);
    }
  };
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
  for (const [path, file] of await readZipTexts(source, textEntries, task)) {
    if (BACKUP_DATA_PATH.test(path) && /"format"\s*:\s*"daymark"/.test(file.text)) {
      throw new ImportError('isBackup');
    }
    const createParser = () => selectParser(path, file, photoPathByMd5);
    if (textEntries.length === 1) return createParser();
    parsers.push(createLenientParser(path, createParser));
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
  assertFileSize(source.size);
  const file = await readTextFile(source, task);
  return { name, source, zipEntries: [], parse: selectParser(name, file, new Map()) };
}
