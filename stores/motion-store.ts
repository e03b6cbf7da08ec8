import { AccessibilityInfo } from 'react-native';

import { defineStore } from './define-store';

export const motionStore = defineStore<{ readonly reduced: boolean }>((_, set) => {
  const follow = (reduced: boolean) => set({ reduced });
  AccessibilityInfo.addEventListener('reduceMotionChanged', follow);
  void AccessibilityInfo.isReduceMotionEnabled().then(follow);
  return { reduced: false };
});
