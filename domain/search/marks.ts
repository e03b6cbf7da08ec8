import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { foldForSearch } from '@/domain/text';

export interface TextRun {
  readonly text: string;
  readonly marked: boolean;
}

const LEAD_IN = 24;
const EXCERPT_LENGTH = 140;
const ELLIPSIS: TextRun = { text: '…', marked: false };

/** Folding changes a text's length, so each folded unit remembers the character it came from. */
function markCharacters(text: string, terms: readonly string[]): TextRun[] {
  const characters = [...splitGraphemes(text)];
  const foldedByCharacter = new Map(
    [...new Set(characters)].map((character) => [character, foldForSearch(character)]),
  );
  const pieces = characters.map((character) => foldedByCharacter.get(character)!);
  const origins = pieces.flatMap((piece, index) => Array<number>(piece.length).fill(index));
  const folded = pieces.join('');
  const marked = new Set<number>();
  for (const term of terms) {
    for (let at = folded.indexOf(term); at >= 0; at = folded.indexOf(term, at + term.length)) {
      for (const origin of origins.slice(at, at + term.length)) marked.add(origin);
    }
  }
  return characters.map((character, index) => ({ text: character, marked: marked.has(index) }));
}

function joinRuns(characters: readonly TextRun[]): TextRun[] {
  const runs: TextRun[] = [];
  for (const { text, marked } of characters) {
    const before = runs.at(-1)?.marked === marked ? runs.pop()?.text : '';
    runs.push({ text: before + text, marked });
  }
  return runs;
}

export function markMatches(text: string, terms: readonly string[]): TextRun[] {
  return joinRuns(markCharacters(text, terms));
}

/** Returns an index shortly before the first match, at the start of a word where there is one. */
function findExcerptStart(characters: readonly TextRun[]): number {
  const matchIndex = characters.findIndex(({ marked }) => marked);
  const earliestStart = matchIndex - LEAD_IN;
  if (earliestStart <= 0) return 0;
  const leadIn = characters.slice(earliestStart - 1, matchIndex - 1);
  const spaceIndex = leadIn.findIndex(({ text }) => text === ' ');
  return spaceIndex === -1 ? earliestStart : earliestStart + spaceIndex;
}

/** The part of a long text that starts just before its first match, on one line. */
export function markExcerpt(text: string, terms: readonly string[]): TextRun[] {
  const characters = markCharacters(text.trim().replace(/\s+/g, ' '), terms);
  const start = findExcerptStart(characters);
  const end = start + EXCERPT_LENGTH;
  return joinRuns([
    ...(start > 0 ? [ELLIPSIS] : []),
    ...characters.slice(start, end),
    ...(end < characters.length ? [ELLIPSIS] : []),
  ]);
}
