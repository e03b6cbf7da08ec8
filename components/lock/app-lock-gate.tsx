import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppLockDelayMinutes, useIsAppLocked } from '@/hooks/lock/use-app-lock';
import { useOpening } from '@/hooks/start-up/use-opening';
import { useServices } from '@/hooks/use-services';

import AppLockScreen from './app-lock-screen';

/** Text that is laid out before the fonts have loaded would keep the system font. */
function DeferredLockScreen() {
  return useOpening().status === 'loading' ? null : <AppLockScreen />;
}

/**
 * Wraps the whole content of a window. While locked, `children` stay mounted but invisible, so
 * unsaved edits survive and a link shows its screen after the unlock.
 */
export default function AppLockGate({ children }: PropsWithChildren) {
  const { appLock, events } = useServices();
  const isLocked = useIsAppLocked();
  const isEnabled = useAppLockDelayMinutes() !== null;

  useEffect(() => {
    if (!isEnabled) return;
    appLock
      .protectWindow()
      .catch((error: unknown) =>
        events.emit('problem', { title: 'lock.app.protectionFailed', error }),
      );
  }, [appLock, events, isEnabled]);

  return (
    <>
      <View
        // A flattened view would reparent its native children when these properties change.
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && <DeferredLockScreen />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // `display: 'none'` would destroy the native views, and with them every scroll position.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
