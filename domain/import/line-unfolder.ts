// RFC 5545 and RFC 6350 allow a fold inside a UTF-8 sequence, so lines are unfolded as bytes.
import { ImportError } from './errors';
import { assertFieldLength, assertRecordCount, assertTextSize, IMPORT_LIMITS } from './size-limits';

const TAB = 0x09;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const SPACE = 0x20;
const LINE_HEAD_LENGTH = 32;

/** No importer reads these, and they make up most of a large file. */
const UNUSED_PROPERTY =
  /^([\w-]+\.)?(PHOTO|LOGO|SOUND|KEY|X-MS-CARDPICTURE|ATTACH|ATTENDEE|X-ALT-DESC|X-APPLE-STRUCTURED-LOCATION)[;:]/i;
const RECORD_START = /^BEGIN:(VCARD|VEVENT)/i;

/**
 * Unfolds the lines of a vCard or iCalendar file that arrives in chunks, ends each with LF, and
 * omits unused properties. `capacity` must exceed the text limit by a chunk, or the file's size.
 */
export function createLineUnfolder(capacity: number) {
  const output = new Uint8Array(capacity);
  let length = 0;
  let lineStart = 0;
  let lineCount = 0;
  let recordCount = 0;
  let isAfterLineBreak = false;
  let lineBreak: number | undefined;

  function readLineHead(): string {
    const end = Math.min(length, lineStart + LINE_HEAD_LENGTH);
    return String.fromCharCode(...output.subarray(lineStart, end));
  }

  function appendToLine(bytes: Uint8Array): void {
    output.set(bytes, length);
    length += bytes.length;
    if (length - lineStart > IMPORT_LIMITS.fieldLength && UNUSED_PROPERTY.test(readLineHead())) {
      length = lineStart + LINE_HEAD_LENGTH;
    }
    assertFieldLength(length - lineStart);
    assertTextSize(length);
  }

  function endLine(): void {
    const head = readLineHead();
    if (UNUSED_PROPERTY.test(head)) {
      length = lineStart;
      return;
    }
    if (RECORD_START.test(head)) assertRecordCount(++recordCount);
    if (++lineCount > IMPORT_LIMITS.lineCount) throw new ImportError('tooManyValues');
    output[length++] = LINE_FEED;
    lineStart = length;
  }

  return {
    pushChunk(chunk: Uint8Array): void {
      lineBreak ??= chunk.includes(LINE_FEED) ? LINE_FEED : CARRIAGE_RETURN;
      let offset = 0;
      while (offset < chunk.length) {
        if (isAfterLineBreak) {
          if (chunk[offset] === SPACE || chunk[offset] === TAB) offset++;
          else endLine();
        }
        const breakIndex = chunk.indexOf(lineBreak, offset);
        isAfterLineBreak = breakIndex >= 0;
        appendToLine(chunk.subarray(offset, isAfterLineBreak ? breakIndex : chunk.length));
        if (!isAfterLineBreak) return;
        while (output[length - 1] === CARRIAGE_RETURN) length--;
        offset = breakIndex + 1;
      }
    },
    finish(): Uint8Array {
      endLine();
      return output.subarray(0, length);
    },
  };
}
