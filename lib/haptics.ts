import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { Cue } from '@/constants/sounds';

export function playHaptic(cue: Cue): Promise<void> {
  switch (cue) {
    case 'tap':
      return selectionAsync();
    case 'save':
    case 'check':
      return notificationAsync(NotificationFeedbackType.Success);
    case 'undo':
      return impactAsync(ImpactFeedbackStyle.Light);
    case 'remove':
      return impactAsync(ImpactFeedbackStyle.Medium);
    case 'error':
      return notificationAsync(NotificationFeedbackType.Error);
  }
}
