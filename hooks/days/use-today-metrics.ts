import { MAX_TEXT_SCALE_WITH_ICON, SIZE, SPACE } from '@/constants/tokens';
import { useLineHeight } from '@/hooks/use-line-height';
import { useTextScale } from '@/hooks/use-text-scale';

/** Today's rows have fixed heights, so that they are fitted to the window without a layout pass. */
export function useTodayMetrics() {
  const lineCount = useTextScale() > MAX_TEXT_SCALE_WITH_ICON ? 2 : 1;
  const captionHeight = useLineHeight('caption');
  const bodyHeight = lineCount * useLineHeight('body');
  const headlineHeight = lineCount * useLineHeight('headline');
  return {
    /** How many lines a title or an excerpt may take. */
    lineCount,
    bannerHeight: captionHeight + headlineHeight + SPACE.xl,
    rowHeight: Math.max(SIZE.row, bodyHeight + SPACE.lg),
    memoryHeight: Math.max(SIZE.touch, captionHeight + bodyHeight) + SPACE.xl,
  };
}
