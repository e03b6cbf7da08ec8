import { AccessibilityInfo } from 'react-native';

import { defineStore } from './define-store';

export const screenReaderStore = defineStore<{ readonly isEnabled: boolean }>((_services, set) => {
  const setEnabled = (isEnabled: boolean) => set({ isEnabled });
  AccessibilityInfo.addEventListener('screenReaderChanged', setEnabled);
  void AccessibilityInfo.isScreenReaderEnabled().then(setEnabled);
  return { isEnabled: false };
});
