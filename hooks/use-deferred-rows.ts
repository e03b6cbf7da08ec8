import { useDeferredValue } from 'react';
import { useWindowDimensions } from 'react-native';

import { SIZE } from '@/constants/tokens';

/**
 * On mount, returns only the rows that can be in the window, and all of them in a later pass.
 * `minTop` is a lower bound of the first row's distance from the window's top.
 */
export function useDeferredRows<Row>(rows: readonly Row[], minTop: number): readonly Row[] {
  const isFirstPass = useDeferredValue(false, true);
  const visibleCount = Math.ceil((useWindowDimensions().height - minTop) / SIZE.row);
  return isFirstPass && rows.length > visibleCount
    ? rows.slice(0, Math.max(0, visibleCount))
    : rows;
}
