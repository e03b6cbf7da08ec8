import { useWindowDimensions } from 'react-native';

import { TYPE, type TypeVariant } from '@/constants/tokens';

import { useTheme } from './use-theme';

/** The height of one line on screen, after the owner's and the system's text sizes. */
export function useLineHeight(variant: TypeVariant): number {
  const { textScale } = useTheme();
  const { fontScale } = useWindowDimensions();
  return Math.round(TYPE[variant].lineHeight * textScale) * fontScale;
}
