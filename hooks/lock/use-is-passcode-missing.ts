import { useQuery } from '@/hooks/use-query';
import { PASSCODE_MISSING_QUERY } from '@/stores/lock-queries';

/** Whether a lock is on but has no effect, because the device has no passcode. */
export function useIsPasscodeMissing(isLockEnabled: boolean): boolean {
  return useQuery(PASSCODE_MISSING_QUERY, isLockEnabled).data ?? false;
}
