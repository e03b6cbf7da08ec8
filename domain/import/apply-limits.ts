import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { LIMITS } from '@/constants/limits';
import { isIsoDate } from '@/domain/calendar/iso-date';
import { chunks } from '@/domain/chunks';
import { characterCount, fitsLimit, truncateText, withoutNul } from '@/domain/text';

import { ImportError } from './errors';
import type { Candidate, DayCandidate, EntryCandidate, MomentCandidate } from './types';

/** How far before the limit a split may move to fall on whitespace, in graphemes. */
const WORD_BREAK_RANGE = 200;
const MIN_SHORTENED_NAME_LENGTH = 12;

function assertWithinLimit(text: string, limit: number): string {
  // Only a grapheme with an abnormal number of combining marks can fail this check.
  if (!fitsLimit(text, limit)) throw new ImportError('malformedRecord');
  return text;
}

function assertValidDate(date: string): void {
  // A zone conversion can move a date at either end of the supported range outside it.
  if (!isIsoDate(date)) throw new ImportError('invalidDate', date);
}

function truncateToLimit(text: string, limit: number): string {
  if (fitsLimit(text, limit)) return text;
  return assertWithinLimit(truncateText(text, limit - 1), limit);
}

/** Shortens `name` inside `title`, so that the words that tell a person's Days apart remain. */
function shortenPersonName(title: string, name: string, limit: number): string {
  if (name === '' || fitsLimit(title, limit)) return title;
  const nameLimit = limit - (characterCount(title) - characterCount(name));
  return title.replace(name, () =>
    truncateToLimit(name, Math.max(nameLimit, MIN_SHORTENED_NAME_LENGTH)),
  );
}

function normalizeLine(text: string): string {
  return withoutNul(text).replace(/\s+/g, ' ').trim();
}

/** Splits `text` into parts of at most `limit` graphemes whose concatenation equals `text`. */
function splitText(text: string, limit: number): string[] {
  if (fitsLimit(text, limit)) return [text];
  const graphemes = [...splitGraphemes(text)];
  const parts: string[] = [];
  let startIndex = 0;
  while (startIndex < graphemes.length) {
    const part = graphemes.slice(startIndex, startIndex + limit);
    const isLastPart = startIndex + limit >= graphemes.length;
    const breakIndex = part.findLastIndex((grapheme) => /\s/.test(grapheme));
    const length = !isLastPart && breakIndex >= limit - WORD_BREAK_RANGE ? breakIndex + 1 : limit;
    parts.push(assertWithinLimit(part.slice(0, length).join(''), limit));
    startIndex += length;
  }
  return parts;
}

type EntryPart = Pick<EntryCandidate, 'text' | 'photoPaths'>;

/** Distributes the text and photos of `entry` over as many entries as the limits require. */
export function splitEntry(entry: EntryCandidate): EntryPart[] {
  const texts = splitText(entry.text, LIMITS.entryText);
  const photoGroups = chunks(entry.photoPaths, LIMITS.entryPhotos);
  return Array.from({ length: Math.max(texts.length, photoGroups.length) }, (_, index) => ({
    text: texts[index] ?? '',
    photoPaths: photoGroups[index] ?? [],
  }));
}

function limitTitle(sourceTitle: string, limit: number, personName = '') {
  const fullTitle = normalizeLine(sourceTitle);
  if (!fullTitle) throw new ImportError('missingTitle');
  const shortenedTitle = shortenPersonName(fullTitle, normalizeLine(personName), limit);
  const title = truncateToLimit(shortenedTitle, limit);
  return { title, fullTitle, isTruncated: title !== fullTitle };
}

function limitTitleAndNote(candidate: DayCandidate | MomentCandidate, titleLimit: number) {
  const personName = candidate.kind === 'day' ? candidate.personName : undefined;
  const { title, fullTitle, isTruncated } = limitTitle(candidate.title, titleLimit, personName);
  const sourceNote = withoutNul(candidate.note);
  const fullNote = (isTruncated ? `${fullTitle}\n${sourceNote}` : sourceNote).trim();
  const note = truncateToLimit(fullNote, LIMITS.note);
  const warnings = [...candidate.warnings];
  if (isTruncated) warnings.push({ code: 'titleMovedToNote' });
  if (note !== fullNote) warnings.push({ code: 'noteTruncated' });
  return { title, note, warnings };
}

/** Returns `candidate` adjusted to the record limits, with a warning for each adjustment. */
export function applyLimits(candidate: Candidate): Candidate {
  const warnings = [...candidate.warnings];
  switch (candidate.kind) {
    case 'day':
      assertValidDate(candidate.schedule.date);
      return {
        ...candidate,
        ...limitTitleAndNote(candidate, LIMITS.dayTitle),
        categoryName: truncateToLimit(normalizeLine(candidate.categoryName), LIMITS.categoryName),
      };
    case 'moment':
      assertValidDate(candidate.targetAt.slice(0, 10));
      return { ...candidate, ...limitTitleAndNote(candidate, LIMITS.momentTitle) };
    case 'goal': {
      const { title, fullTitle, isTruncated } = limitTitle(candidate.title, LIMITS.goalTitle);
      if (isTruncated) warnings.push({ code: 'titleTruncated', value: fullTitle });
      return { ...candidate, title, warnings };
    }
    case 'entry': {
      assertValidDate(candidate.date);
      const journalName = truncateToLimit(
        normalizeLine(candidate.journalName),
        LIMITS.timelineName,
      );
      const entry = { ...candidate, journalName, warnings, text: withoutNul(candidate.text) };
      const partCount = splitEntry(entry).length;
      if (partCount > 1) warnings.push({ code: 'entrySplit', value: String(partCount) });
      return entry;
    }
  }
}
