import deburr from 'lodash/deburr';
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

// No emoji or script needs more; without a bound, one "character" could fill the disk.
const MOST_UNITS_PER_CHARACTER = 20;
const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
// `normalize` sorts each run of combining marks in quadratic time, so it gets bounded chunks.
const NORMALIZATION_CHUNK = /[\s\S]{1,512}[\uDC00-\uDFFF]?/g;
const ARABIC_VOWEL_MARKS = /[\u0610-\u061A\u064B-\u065F\u0670\u06D6-\u06ED\u0640]/g;
const HEBREW_POINTS = /[\u0591-\u05BD\u05BF\u05C1\u05C2\u05C4\u05C5\u05C7]/g;
/** Variation selectors, the soft hyphen, zero-width characters and direction marks. */
const INVISIBLE_CHARACTERS = /[\uFE00-\uFE0F\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** Characters as people see them: a family emoji is one. */
export function characterCount(text: string): number {
  return countGraphemes(text);
}

export function fitsLimit(text: string, limit: number): boolean {
  if (text.length <= limit) return true;
  return text.length <= limit * MOST_UNITS_PER_CHARACTER && characterCount(text) <= limit;
}

/** SQLite would cut a string short at a NUL. */
export function withoutNul(text: string): string {
  return text.replaceAll('\0', '');
}

/** Replaces each unpaired surrogate, such as half of an emoji, with U+FFFD. */
export function toWellFormed(text: string): string {
  return text.replace(SURROGATES, (match) => (match.length === 2 ? match : '\uFFFD'));
}

/** The form in which search compares text: no case, diacritics or invisible characters. */
export function foldForSearch(text: string): string {
  const decomposed = text.replace(NORMALIZATION_CHUNK, (chunk) => chunk.normalize('NFKD'));
  return deburr(decomposed.toLowerCase())
    .replace(ARABIC_VOWEL_MARKS, '')
    .replace(HEBREW_POINTS, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replaceAll('ς', 'σ');
}

/** Returns the first line that is not blank, or an empty string. */
export function getFirstLine(text: string): string {
  return text.trim().split('\n', 1)[0] ?? '';
}

/** Cuts `text` to `limit` graphemes, and marks a cut with an ellipsis. */
export function truncateText(text: string, limit: number): string {
  const graphemes: string[] = [];
  for (const grapheme of splitGraphemes(text)) {
    if (graphemes.length === limit) return `${graphemes.join('').trimEnd()}…`;
    graphemes.push(grapheme);
  }
  return text;
}
