import { useColumnWidth } from '@/hooks/navigation/use-split-pane';
import { useLongestWordWidth } from '@/hooks/use-longest-word-width';
import { useTextScale } from '@/hooks/use-text-scale';

/** A row's margins, padding, check button and drag handle. */
const FIXED_CONTENT_WIDTH = 150;
const DOTS_WIDTH = 122;
/** The streak caption at a text scale of 1. */
const STREAK_COLUMN_WIDTH = 86;

/** True when the streak does not fit beside a Goal's title and must go under it. */
export function useIsCompactLayout(title: string): boolean {
  const columnWidth = useColumnWidth();
  const textScale = useTextScale();
  const titleWidth = Math.max(DOTS_WIDTH, useLongestWordWidth(title));
  return columnWidth < FIXED_CONTENT_WIDTH + titleWidth + STREAK_COLUMN_WIDTH * textScale;
}
