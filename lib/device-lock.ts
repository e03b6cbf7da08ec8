import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { DeviceLock } from '@/services/ports/device-lock';

const MAX_BLUR_INTENSITY = 1;

const CANCELLATION_ERRORS: readonly LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
];

export function createDeviceLock(): DeviceLock {
  return {
    hasPasscode: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
    async authenticate({ message, cancelLabel }) {
      const result = await authenticateAsync({
        promptMessage: message,
        cancelLabel,
        disableDeviceFallback: false,
      });
      if (result.success) return 'authenticated';
      return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
    },
    setScreenProtection(isEnabled) {
      // Android has no separate switcher API: FLAG_SECURE also blanks the preview in Recents.
      if (Platform.OS === 'android') {
        return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
      }
      return isEnabled
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    },
  };
}
