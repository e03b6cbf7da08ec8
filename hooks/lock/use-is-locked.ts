import { useAppStore } from '@/hooks/use-services';
import { lockStore } from '@/stores/lock-store';

/** Changes synchronously on a relock, so a screen hides archived items before its query reruns. */
export function useIsLocked(): boolean {
  return useAppStore(lockStore, ({ isLocked }) => isLocked);
}
