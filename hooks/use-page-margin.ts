import { SIZE, SPACE } from '@/constants/tokens';
import { useColumnWidth } from '@/hooks/navigation/use-split-pane';

/** The side margin in a `ScrollScreen`. It shrinks where a page could not hold a calendar week. */
export function usePageMargin(): number {
  return useColumnWidth() < SIZE.week + SIZE.spine + 2 * SPACE.lg ? SPACE.xs : SPACE.lg;
}
