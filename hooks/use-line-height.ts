import { getScaledType } from '@/constants/theme';
import type { TypeVariant } from '@/constants/tokens';

import { useTextScale } from './use-text-scale';

/** Returns the height of one line of `variant` at the current text scale. */
export function useLineHeight(variant: TypeVariant): number {
  return getScaledType(variant, useTextScale()).lineHeight;
}
