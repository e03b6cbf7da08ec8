import { settleLater } from '../runtime/native-module';

const SECURITY_LEVEL = { none: 0, secret: 1, biometricStrong: 3 };
const PROMPT_MS = 200;

/** expo-local-authentication and expo-screen-capture. */
export function createDeviceLockDouble({ lifecycle, loop, platform }) {
  function getPromptResult({ disableDeviceFallback }) {
    if (!deviceLock.hasPasscode) {
      return { success: false, error: platform === 'ios' ? 'passcode_not_set' : 'not_enrolled' };
    }
    if (!deviceLock.hasBiometrics && disableDeviceFallback) {
      return { success: false, error: 'not_enrolled' };
    }
    const { answer } = deviceLock;
    return answer === 'success' ? { success: true } : { success: false, error: answer };
  }

  function getSecurityLevel() {
    if (!deviceLock.hasPasscode) return SECURITY_LEVEL.none;
    return deviceLock.hasBiometrics ? SECURITY_LEVEL.biometricStrong : SECURITY_LEVEL.secret;
  }

  // The iOS prompt makes the app inactive, and answers before the app is active again.
  const authenticate = (options) =>
    settleLater((resolve) => {
      deviceLock.promptCount++;
      if (platform === 'ios') lifecycle.setState('inactive');
      loop.schedule(() => {
        resolve(getPromptResult(options));
        loop.schedule(() => lifecycle.setState('active'), PROMPT_MS);
      }, PROMPT_MS);
    });

  const protectScreen = () => void (deviceLock.isScreenProtected = true);
  const exposeScreen = () => void (deviceLock.isScreenProtected = false);

  const deviceLock = {
    hasPasscode: true,
    hasBiometrics: true,
    /** `success`, or a `LocalAuthenticationError` such as `user_cancel`. */
    answer: 'success',
    promptCount: 0,
    /** Whether the app switcher hides the app's content. */
    isScreenProtected: false,
    install(runtime) {
      runtime.onExit(exposeScreen);
      runtime.defineExpoModule('ExpoLocalAuthentication', {
        asyncFunctions: {
          authenticateAsync: authenticate,
          getEnrolledLevelAsync: getSecurityLevel,
        },
      });
      runtime.defineExpoModule('ExpoScreenCapture', {
        asyncFunctions:
          platform === 'ios'
            ? {
                enableAppSwitcherProtection: protectScreen,
                disableAppSwitcherProtection: exposeScreen,
              }
            : { preventScreenCapture: protectScreen, allowScreenCapture: exposeScreen },
      });
    },
  };
  return deviceLock;
}
