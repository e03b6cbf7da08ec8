import { ImportError } from '@/domain/import/errors';
import { createLineUnfolder } from '@/domain/import/line-unfolder';
import { assertTextSize, IMPORT_LIMITS } from '@/domain/import/size-limits';
import type { ImportMessage } from '@/domain/import/types';
import type { ByteSource } from '@/services/ports/files';
import { CancellationError, type Task } from '@/services/task';
import { yieldToScreen } from '@/services/time';

const HEAD_SIZE = 1024;
const CHUNK_SIZE = 128 * 1024;
const DECODE_CHUNK_SIZE = 64 * 1024;
/** Matches the start of a PDF, or a control character, as images and workbooks contain. */
const BINARY_HEAD = /^%PDF|[\x01-\x08\x0e-\x19]/;
/** The bytes of UTF-16 text outside ASCII also look like control characters. */
const UTF_16_BYTE_ORDER_MARK = /^(\xff\xfe|\xfe\xff)/;

type TextFormat = 'vcard' | 'icalendar' | 'json' | 'csv';
type ReadableBytes = Pick<ByteSource, 'size' | 'read'>;

export interface TextFile {
  readonly format: TextFormat;
  /** Its line breaks are `\n`. The lines of a vCard or iCalendar file are unfolded. */
  readonly text: string;
  readonly byteCount: number;
}

const ENCODING_ERROR_BY_FORMAT: Record<TextFormat, ImportMessage['code']> = {
  vcard: 'contactsNotUtf8',
  icalendar: 'calendarNotUtf8',
  json: 'invalidJson',
  csv: 'notUtf8',
};

/** `head` has one character for each byte. Its ASCII ones are enough to tell the formats apart. */
function detectFormat(head: string): TextFormat {
  const asciiHead = head.replace(/[^\x01-\x7f]/g, '').trimStart();
  if (/^BEGIN:VCARD/im.test(asciiHead)) return 'vcard';
  if (/^BEGIN:VCALENDAR/im.test(asciiHead)) return 'icalendar';
  return asciiHead.startsWith('{') ? 'json' : 'csv';
}

async function readUnfoldedBytes(source: ReadableBytes, task: Task): Promise<Uint8Array> {
  const unfolder = createLineUnfolder(
    Math.min(source.size, IMPORT_LIMITS.textBytes + CHUNK_SIZE) + 1,
  );
  for (let offset = 0; offset < source.size; offset += CHUNK_SIZE) {
    unfolder.pushChunk(await source.read(offset, CHUNK_SIZE));
    await task.reportProgress(offset / source.size);
  }
  return unfolder.finish();
}

function readTextBytes(source: ReadableBytes, format: TextFormat, task: Task): Promise<Uint8Array> {
  if (format === 'vcard' || format === 'icalendar') return readUnfoldedBytes(source, task);
  assertTextSize(source.size);
  return source.read(0, source.size);
}

function normalizeLineBreaks(text: string): string {
  return text.includes('\r') ? text.replace(/\r{1,2}\n|\r/g, '\n') : text;
}

/**
 * Strips a byte order mark, and throws a TypeError on invalid UTF-8. Decodes in chunks because
 * TextDecoder is implemented in JavaScript on phones.
 */
async function decodeText(bytes: Uint8Array, task: Task): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];
  let pendingReturns = '';
  for (let offset = 0; offset < bytes.length; offset += DECODE_CHUNK_SIZE) {
    const chunk = bytes.subarray(offset, offset + DECODE_CHUNK_SIZE);
    const text = pendingReturns + decoder.decode(chunk, { stream: true });
    // Their line feed may be in the next chunk.
    pendingReturns = /\r*$/.exec(text.slice(-2))![0];
    parts.push(normalizeLineBreaks(text.slice(0, text.length - pendingReturns.length)));
    await task.reportProgress(offset / bytes.length);
  }
  parts.push(normalizeLineBreaks(pendingReturns + decoder.decode()));
  await yieldToScreen();
  return parts.join('');
}

/** `earlierByteCount` is the text already read from the same zip, which counts towards the limit. */
export async function readTextFile(
  source: ReadableBytes,
  task: Task,
  earlierByteCount = 0,
): Promise<TextFile> {
  const head = String.fromCharCode(...(await source.read(0, HEAD_SIZE)));
  const isBinary = BINARY_HEAD.test(head) && !UTF_16_BYTE_ORDER_MARK.test(head);
  if (isBinary && source.size > IMPORT_LIMITS.textBytes) throw new ImportError('notText');
  const format = detectFormat(head);
  const bytes = await readTextBytes(source, format, task.createSubtask(0, 0.5));
  assertTextSize(earlierByteCount + bytes.length);
  try {
    const text = await decodeText(bytes, task.createSubtask(0.5, 1));
    return { format, text, byteCount: bytes.length };
  } catch (error) {
    if (error instanceof CancellationError) throw error;
    throw new ImportError(isBinary ? 'notText' : ENCODING_ERROR_BY_FORMAT[format]);
  }
}
