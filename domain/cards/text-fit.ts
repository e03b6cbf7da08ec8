import { splitGraphemes } from 'unicode-segmenter/grapheme';

// Widths are estimated, not measured, so that a card is final after a single layout pass.

/** The usable fraction of a line. The rest absorbs word wrapping and estimation error. */
const LINE_FILL_RATIO = 0.9;

/** In ems, typical of Figtree and of the system's CJK and emoji fonts. */
function estimateGraphemeWidth(grapheme: string): number {
  if (/^[ .,:;'’!]$/.test(grapheme)) return 0.32;
  if (/^[mwMW]$/.test(grapheme)) return 0.95;
  if (/^[A-Z\d]$/.test(grapheme)) return 0.66;
  if (/^[\u0000-\u052f]+$/.test(grapheme)) return 0.53;
  return grapheme.length === 1 ? 1 : 1.3;
}

/** The width of `text` on one line, in ems. */
export function estimateTextWidth(text: string): number {
  let width = 0;
  for (const grapheme of splitGraphemes(text)) width += estimateGraphemeWidth(grapheme);
  return width;
}

/** The largest font size at which `text` fits in `lineCount` lines of `lineWidth`. */
export function fitFontSize(text: string, lineWidth: number, lineCount = 1): number {
  return Math.floor((lineWidth * lineCount * LINE_FILL_RATIO) / estimateTextWidth(text));
}

interface TextBox {
  readonly lineWidth: number;
  readonly lineCount: number;
  readonly fontSize: number;
}

function appendEllipsis(text: string): string {
  const withoutPartialWord = text.replace(/\s+[\w'’\u00c0-\u052f]{0,20}$/, '');
  return `${withoutPartialWord.replace(/[.,;:，。、；：]$/, '')}…`;
}

/** Returns `text` if it fits in the box, or else its start and an ellipsis. */
export function truncateText(text: string, { lineWidth, lineCount, fontSize }: TextBox): string {
  const lineCapacity = (lineWidth / fontSize) * LINE_FILL_RATIO;
  let visibleText = '';
  let lineNumber = 1;
  let usedWidth = 0;
  for (const grapheme of splitGraphemes(text)) {
    const graphemeWidth = estimateGraphemeWidth(grapheme);
    if (grapheme === '\n' || usedWidth + graphemeWidth > lineCapacity) {
      const isWordEnd = /\s/.test(grapheme);
      if (lineNumber === lineCount)
        return appendEllipsis(isWordEnd ? `${visibleText} ` : visibleText);
      lineNumber++;
      usedWidth = 0;
    }
    usedWidth += graphemeWidth;
    visibleText += grapheme;
  }
  return text;
}
