import { useAppStore } from '@/hooks/use-services';
import { appLockStore } from '@/stores/lock-store';

export function useIsAppLocked(): boolean {
  return useAppStore(appLockStore, ({ isLocked }) => isLocked);
}

/** Null while App Lock is off. */
export function useAppLockDelayMinutes(): number | null {
  return useAppStore(appLockStore, ({ delayMinutes }) => delayMinutes);
}
