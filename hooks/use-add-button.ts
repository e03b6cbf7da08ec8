import { useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { SIZE } from '@/constants/tokens';
import { addButtonStore } from '@/stores/add-button-store';
import { screenReaderStore } from '@/stores/screen-reader-store';

import { useAppStore } from './use-services';

/** A finger emits scroll events faster than this. A jump to a saved item emits only one. */
const MAX_EVENT_INTERVAL_MS = 100;

/** Always false with a screen reader, which scrolls as its focus moves and skips a hidden view. */
export function useIsAddButtonHidden(): boolean {
  const { key } = useRoute();
  const isScreenReaderEnabled = useAppStore(screenReaderStore, (state) => state.isEnabled);
  const isHidden = useAppStore(addButtonStore, (state) => state.hiddenRouteKey === key);
  return isHidden && !isScreenReaderEnabled;
}

/**
 * Returns an `onScroll` handler that hides the screen's add button on a downward scroll, and shows
 * it on an upward scroll and near either end.
 */
export function useAddButtonScrollHandler() {
  const { key } = useRoute();
  const setHidden = useAppStore(addButtonStore, (state) => state.setHidden);
  const previousRef = useRef({ offset: 0, timeStamp: -Infinity });

  useEffect(() => () => setHidden(key, false), [setHidden, key]);

  return ({ nativeEvent, timeStamp }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const offset = nativeEvent.contentOffset.y;
    const maxOffset = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    const isNearEnd = Math.min(offset, maxOffset - offset) < SIZE.touch;
    const previous = previousRef.current;
    const isContinuous = timeStamp - previous.timeStamp < MAX_EVENT_INTERVAL_MS;
    previousRef.current = { offset, timeStamp };

    if (isNearEnd || offset < previous.offset) setHidden(key, false);
    else if (isContinuous && offset > previous.offset) setHidden(key, true);
  };
}
