import { useDeferredValue } from 'react';
import { useWindowDimensions } from 'react-native';

import { SPACE, TYPE } from '@/constants/tokens';

/** A title over one small line. */
const MIN_ROW_HEIGHT = TYPE.label.lineHeight + TYPE.small.lineHeight + 2 * SPACE.sm;

/**
 * On mount, returns only the rows that can be in the window, and all of them in a later pass.
 * `minTop` is a lower bound of the first row's distance from the window's top.
 */
export function useDeferredRows<Row>(rows: readonly Row[], minTop: number): readonly Row[] {
  const isFirstPass = useDeferredValue(false, true);
  const { height } = useWindowDimensions();
  const visibleCount = Math.max(1, Math.ceil((height - minTop) / MIN_ROW_HEIGHT));
  return isFirstPass && rows.length > visibleCount ? rows.slice(0, visibleCount) : rows;
}
