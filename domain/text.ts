import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

// No emoji or script needs more; without a bound, one "character" could fill the disk.
const MOST_UNITS_PER_CHARACTER = 20;
const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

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

/** The form in which search compares text: no case, no accents, and straight quotes. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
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
