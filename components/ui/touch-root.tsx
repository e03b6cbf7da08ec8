import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useAppStore } from '@/hooks/use-services';
import { idleStore } from '@/stores/idle-store';

/** Fills the window, hosts the gesture handlers and reports every touch to `idleStore`. */
export default function TouchRoot({ children }: PropsWithChildren) {
  const reportInteraction = useAppStore(idleStore, (state) => state.reportInteraction);
  function observeTouch() {
    reportInteraction();
    return false;
  }
  return (
    <GestureHandlerRootView onStartShouldSetResponderCapture={observeTouch}>
      {children}
    </GestureHandlerRootView>
  );
}
