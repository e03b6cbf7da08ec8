import type { Query } from './query';

export const PASSCODE_MISSING_QUERY: Query<boolean, [isLockEnabled: boolean]> = {
  kinds: [],
  // `time` is also emitted on each return to the foreground, such as from the device's settings.
  events: ['lock', 'time'],
  read: async ({ ports }, isLockEnabled) =>
    isLockEnabled && !(await ports.deviceLock.hasPasscode()),
};
