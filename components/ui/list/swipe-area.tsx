import { createContext, use, useState, type ReactNode } from 'react';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { useAddButtonScrollHandler } from '@/hooks/use-add-button';

import ListGestureDetector from './list-gesture-detector';
import { createSwipeController, type SwipeController } from './swipe-controller';

export const SwipeControllerContext = createContext<SwipeController | null>(null);

/** Returns `onScroll` for the list in a `SwipeArea`. */
export function useListScrollHandler() {
  const controller = use(SwipeControllerContext);
  const updateAddButton = useAddButtonScrollHandler();
  return (event: NativeSyntheticEvent<NativeScrollEvent>) => {
    // A recycling list would reuse the open row for another item.
    controller?.closeOpenRow();
    updateAddButton(event);
  };
}

/**
 * Hosts the gesture of every `SwipeRow` in a list. A horizontal scroll view inside it must be
 * Gesture Handler's `ScrollView`, or this gesture can take its touches.
 */
export default function SwipeArea({ children }: { readonly children: ReactNode }) {
  const [hasOpenRow, setHasOpenRow] = useState(false);
  const [controller] = useState(() => createSwipeController(setHasOpenRow));

  // The touched row's own capture handler runs after this one.
  function resetTouchedRow() {
    controller.setTouchedRow(undefined);
    return false;
  }

  return (
    <SwipeControllerContext value={controller}>
      <ListGestureDetector gesture={controller.createGesture(hasOpenRow)}>
        <View
          collapsable={false}
          onStartShouldSetResponderCapture={resetTouchedRow}
          style={styles.area}
        >
          {children}
        </View>
      </ListGestureDetector>
    </SwipeControllerContext>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
