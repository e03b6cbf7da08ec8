import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Has VoiceOver speak `message` when it appears or changes, because iOS ignores `aria-live`.
 * On Android, a plain View with `aria-live` needs `collapsable={false}`, or it is flattened away.
 */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (Platform.OS !== 'ios' || !message) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
