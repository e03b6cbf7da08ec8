import { useQuery } from '@/hooks/use-query';
import type { Query } from '@/stores/query';

const PASSCODE_MISSING_QUERY: Query<boolean> = {
  kinds: [],
  // `time` is also emitted on each return to the foreground, such as from the device's settings.
  events: ['lock', 'time'],
  read: async ({ ports, settings }) =>
    settings.current().archiveLock && !(await ports.deviceLock.hasPasscode()),
};

/** Whether Archive Lock is on but has no effect, because the device has no passcode. */
export function useIsPasscodeMissing(): boolean {
  return useQuery(PASSCODE_MISSING_QUERY).data ?? false;
}
