import { useWindowDimensions } from 'react-native';

import { useTheme } from './use-theme';

/** The text size setting multiplied by the system's font scale. */
export function useTextScale(): number {
  const { textScale } = useTheme();
  const { fontScale } = useWindowDimensions();
  return textScale * fontScale;
}
