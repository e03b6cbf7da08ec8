import { Tokenizer, TokenParser, TokenType } from '@streamparser/json';

import { MAX_FIELD_MEGABYTES, MAX_FIELD_SIZE, MAX_RECORD_COUNT } from '@/domain/backup/format';
import type { Task } from '@/services/task';

import { InvalidBackupError } from './errors';

const CHUNK_SIZE = 32 * 1024;
const MAX_DEPTH = 1024;
/** The root object, a collection and a record. */
const RECORD_DEPTH = 3;
/** An object or array takes about as much heap as this many other tokens. */
const CONTAINER_WEIGHT = 9;
/** Bounds the heap of a file of tiny values. The largest export stays below it. */
const MAX_TOTAL_WEIGHT = 30_000_000;
const MAX_INTERNED_LENGTH = 64;
const MAX_INTERNED_COUNT = 50_000;
const BOM = '\uFEFF';
const BOM_SIZE = 3;
const ESCAPED_BOM = '\\ufeff';
const BACKSLASH = 0x5c;

function hasBomAt(bytes: Uint8Array, offset: number): boolean {
  return bytes[offset] === 0xef && bytes[offset + 1] === 0xbb && bytes[offset + 2] === 0xbf;
}

function hasEscapedBomAt(bytes: Uint8Array, offset: number): boolean {
  if (bytes[offset] !== BACKSLASH) return false;
  const sequence = String.fromCharCode(...bytes.subarray(offset, offset + ESCAPED_BOM.length));
  return sequence.toLowerCase() === ESCAPED_BOM;
}

/** The tokenizer decodes each string separately, and TextDecoder strips a leading U+FEFF. */
function restoreLeadingBom(text: string, bytes: Uint8Array, tokenOffset: number): string {
  // `tokenOffset` is that of the opening quote, and does not count the file's own BOM.
  const offset = (hasBomAt(bytes, 0) ? BOM_SIZE : 0) + tokenOffset + 1;
  return hasBomAt(bytes, offset) || hasEscapedBomAt(bytes, offset) ? BOM + text : text;
}

/** Returns one instance for equal short strings: ids, dates and device names repeat in each record. */
function createStringInterner() {
  const strings = new Map<string, string>();
  return (text: string): string => {
    if (text.length > MAX_INTERNED_LENGTH) return text;
    const interned = strings.get(text);
    if (interned !== undefined) return interned;
    if (strings.size === MAX_INTERNED_COUNT) strings.clear();
    strings.set(text, text);
    return text;
  };
}

/** The returned function throws at the first token that exceeds a limit. */
function createLimitChecker() {
  let depth = 0;
  let recordCount = 0;
  let totalWeight = 0;
  return (token: TokenType): void => {
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) {
      depth++;
      totalWeight += CONTAINER_WEIGHT;
      if (depth === RECORD_DEPTH) recordCount++;
    } else if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) {
      depth--;
    } else if (token !== TokenType.COLON) {
      totalWeight++;
    }
    if (depth > MAX_DEPTH) throw new InvalidBackupError('nesting');
    if (recordCount > MAX_RECORD_COUNT || totalWeight > MAX_TOTAL_WEIGHT) {
      throw new InvalidBackupError('tooManyRecords', { limit: MAX_RECORD_COUNT });
    }
  };
}

function translateParseErrors(parse: () => void): void {
  try {
    parse();
  } catch (error) {
    if (error instanceof InvalidBackupError) throw error;
    throw new InvalidBackupError((error as Error).name === 'TypeError' ? 'encoding' : 'syntax');
  }
}

/** Parses in chunks, so that the text is never one string and a limit stops the parser at once. */
export async function parseJson(bytes: Uint8Array, task: Task): Promise<unknown> {
  // A string that exceeded the buffer would be decoded in parts, and each could lose a U+FEFF.
  const tokenizer = new Tokenizer({ stringBufferSize: MAX_FIELD_SIZE });
  const parser = new TokenParser({ paths: ['$'] });
  const checkLimits = createLimitChecker();
  const internString = createStringInterner();
  let root: unknown;
  let sizeSinceLastToken = 0;

  parser.onValue = ({ value }) => (root = value);
  tokenizer.onToken = ({ token, value, offset }) => {
    sizeSinceLastToken = 0;
    checkLimits(token);
    parser.write({
      token,
      value:
        token === TokenType.STRING
          ? internString(restoreLeadingBom(value as string, bytes, offset))
          : value,
    });
  };

  // The tokenizer would report a UTF-16 byte order mark as a syntax error.
  translateParseErrors(() =>
    new TextDecoder('utf-8', { fatal: true }).decode(bytes.subarray(0, 1), { stream: true }),
  );
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE) {
    sizeSinceLastToken += CHUNK_SIZE;
    translateParseErrors(() => tokenizer.write(bytes.subarray(offset, offset + CHUNK_SIZE)));
    if (sizeSinceLastToken > MAX_FIELD_SIZE) {
      throw new InvalidBackupError('fieldTooLong', { limit: MAX_FIELD_MEGABYTES });
    }
    await task.reportProgress(offset / bytes.length);
  }
  translateParseErrors(() => tokenizer.end());
  if (!parser.isEnded) throw new InvalidBackupError('syntax');
  return root;
}
