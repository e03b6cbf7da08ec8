/** Answers each prompt with `nextResult`. As on iOS, a prompt makes the app inactive. */
export function createTestDeviceLock({ lifecycle }) {
  const deviceLock = {
    isPasscodeSet: true,
    isScreenProtected: false,
    /** 'authenticated', 'cancelled' or 'failed'. */
    nextResult: 'authenticated',
    promptCount: 0,
    hasPasscode: async () => deviceLock.isPasscodeSet,
    async authenticate() {
      deviceLock.promptCount++;
      lifecycle.become('inactive');
      lifecycle.become('active');
      return deviceLock.nextResult;
    },
    async setScreenProtection(isEnabled) {
      deviceLock.isScreenProtected = isEnabled;
    },
  };
  return deviceLock;
}
