import { useQuery } from '@/hooks/use-query';
import { PASSCODE_MISSING_QUERY } from '@/stores/lock-queries';

/** Whether Archive Lock is on but has no effect, because the device has no passcode. */
export function useIsPasscodeMissing(): boolean {
  return useQuery(PASSCODE_MISSING_QUERY).data ?? false;
}
