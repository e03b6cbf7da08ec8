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

/** Android has no separate switcher API: FLAG_SECURE also blanks the preview in Recents. */
async function setSecureWindowFlag(isEnabled: boolean): Promise<void> {
  // Always cleared first: the library skips a repeated request, even for a new activity's window.
  await allowScreenCaptureAsync();
  if (isEnabled) await preventScreenCaptureAsync();
}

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
      if (Platform.OS === 'android') return setSecureWindowFlag(isEnabled);
      return isEnabled
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    },
  };
}
