import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

// At the default text size.
const MIN_SIDE_BY_SIDE_WIDTH = 290;

/** True when the text is so large for the window that two blocks of it do not fit side by side. */
export function useIsNarrowLayout(): boolean {
  const { textScale } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  return width / (textScale * fontScale) < MIN_SIDE_BY_SIDE_WIDTH;
}
