import { getScaledType } from '@/constants/theme';
import { estimateTextWidth } from '@/domain/cards/text-fit';

import { useTextScale } from './use-text-scale';

/** A line can break at white space, after a hyphen, and between CJK characters or emoji. */
const LINE_BREAK_OPPORTUNITY = /[\s\-\u2e80-\uffff]/;

/** Estimates the width that a heading needs so that none of the words in `text` is split. */
export function useLongestWordWidth(text: string): number {
  const { fontSize } = getScaledType('heading', useTextScale());
  return fontSize * Math.max(...text.split(LINE_BREAK_OPPORTUNITY).map(estimateTextWidth));
}
