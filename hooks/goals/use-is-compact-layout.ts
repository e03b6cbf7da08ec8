import { useColumnWidth } from '@/hooks/navigation/use-split-pane';
import { useTextScale } from '@/hooks/use-text-scale';

/** A row's margins, padding, check button and dots. */
const FIXED_CONTENT_WIDTH = 270;
/** The streak caption at a text scale of 1. */
const STREAK_COLUMN_WIDTH = 86;

/** True when the streak does not fit beside a Goal's title and must go under it. */
export function useIsCompactLayout(): boolean {
  const columnWidth = useColumnWidth();
  const textScale = useTextScale();
  return columnWidth < FIXED_CONTENT_WIDTH + STREAK_COLUMN_WIDTH * textScale;
}
