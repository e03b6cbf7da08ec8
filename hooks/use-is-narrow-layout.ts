import { useColumnWidth } from '@/hooks/navigation/use-split-pane';
import { useTextScale } from '@/hooks/use-text-scale';

// At the default text size.
const MIN_SIDE_BY_SIDE_WIDTH = 290;

/** True when the text is so large for the column that two blocks of it do not fit side by side. */
export function useIsNarrowLayout(): boolean {
  return useColumnWidth() / useTextScale() < MIN_SIDE_BY_SIDE_WIDTH;
}
