import type { PropsWithChildren } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useAppStore } from '@/hooks/use-services';
import { idleStore } from '@/stores/idle-store';
import { touchStore } from '@/stores/touch-store';

/** Fills the window, hosts the gesture handlers and reports every touch to the stores. */
export default function TouchRoot({ children }: PropsWithChildren) {
  const reportInteraction = useAppStore(idleStore, (state) => state.reportInteraction);
  const reportTouchStart = useAppStore(touchStore, (state) => state.reportTouchStart);
  function observeTouch({ nativeEvent }: GestureResponderEvent) {
    reportTouchStart(nativeEvent);
    reportInteraction();
    return false;
  }
  return (
    <GestureHandlerRootView onStartShouldSetResponderCapture={observeTouch}>
      {children}
    </GestureHandlerRootView>
  );
}
