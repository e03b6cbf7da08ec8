import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { useServices } from './use-services';

/**
 * Has VoiceOver speak `message` when it appears or changes, because iOS ignores `aria-live`.
 * On Android, a plain View with `aria-live` needs `collapsable={false}`, or it is flattened away.
 */
export function useAnnouncement(message: string | undefined): void {
  const { appLock } = useServices();
  useEffect(() => {
    // Screens stay mounted behind App Lock.
    if (Platform.OS !== 'ios' || !message || appLock.isLocked()) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [appLock, message]);
}
