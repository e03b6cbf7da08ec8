import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createDeviceLock } from '@/lib/device-lock';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

const PROMPT = { message: 'Unlock your Archive', cancelLabel: 'Cancel' };

beforeEach(() => jest.resetAllMocks());

test.each([
  [0, false],
  [1, true],
  [3, true],
])('hasPasscode maps security level %i to %s', async (level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(level);
  expect(await createDeviceLock().hasPasscode()).toBe(expected);
});

test('the prompt falls back to the device passcode', async () => {
  authenticateAsync.mockResolvedValue({ success: true });
  await createDeviceLock().authenticate(PROMPT);
  expect(authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({ disableDeviceFallback: false }),
  );
});

test.each([
  [{ success: true }, 'authenticated'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'system_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'failed'],
  [{ success: false, error: 'unknown: -1004, User interaction required.' }, 'failed'],
])('authenticate maps %j to %s', async (result, expected) => {
  authenticateAsync.mockResolvedValue(result);
  expect(await createDeviceLock().authenticate(PROMPT)).toBe(expected);
});

test.each([
  ['ios', true, 'enableAppSwitcherProtectionAsync'],
  ['ios', false, 'disableAppSwitcherProtectionAsync'],
  ['android', true, 'preventScreenCaptureAsync'],
  ['android', false, 'allowScreenCaptureAsync'],
])('on %s, setScreenProtection(%s) calls %s', async (platform, isEnabled, functionName) => {
  Platform.OS = platform;
  await createDeviceLock().setScreenProtection(isEnabled);
  expect(ScreenCapture[functionName]).toHaveBeenCalledTimes(1);
});

test('protects a new Android activity after a protected one was destroyed', async () => {
  Platform.OS = 'android';
  let hasActiveRequest = true;
  let isWindowSecure = false;
  ScreenCapture.allowScreenCaptureAsync.mockImplementation(async () => {
    hasActiveRequest = false;
  });
  ScreenCapture.preventScreenCaptureAsync.mockImplementation(async () => {
    if (!hasActiveRequest) isWindowSecure = true;
  });

  await createDeviceLock().setScreenProtection(true);
  expect(isWindowSecure).toBe(true);
});
