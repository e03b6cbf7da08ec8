export interface TextSegment {
  readonly text: string;
  /** Present when `text` is an http or https address. */
  readonly url?: string;
}

// Latin, Greek and Cyrillic letters continue an address. Chinese follows one without a space.
const ADDRESS = /\bhttps?:\/\/[\w\u00C0-\u052F][\w\u00C0-\u052F\-.~:/?#[\]@!$&'()*+,;=%]*/gi;
const SENTENCE_PUNCTUATION = ".,;:!?'*([";

/** Cuts `candidate` at a closing bracket that it did not open, and drops trailing punctuation. */
function trimAddress(candidate: string): string {
  let end = 0;
  let bracketDepth = 0;
  for (const character of candidate) {
    if ('(['.includes(character)) bracketDepth++;
    if (')]'.includes(character)) bracketDepth--;
    if (bracketDepth < 0) break;
    end++;
  }
  while (SENTENCE_PUNCTUATION.includes(candidate.charAt(end - 1))) end--;
  return candidate.slice(0, end);
}

/** Splits `text` into web addresses and the text between them. */
export function splitWebAddresses(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let position = 0;
  for (const match of text.matchAll(ADDRESS)) {
    const address = trimAddress(match[0]);
    // Android matches a scheme case-sensitively, and keyboards capitalize the start of a line.
    const url = address.replace(/^https?/i, (scheme) => scheme.toLowerCase());
    segments.push({ text: text.slice(position, match.index) }, { text: address, url });
    position = match.index + address.length;
  }
  segments.push({ text: text.slice(position) });
  return segments.filter((segment) => segment.text !== '');
}
