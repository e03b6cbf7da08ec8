import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useServices } from '@/hooks/use-services';

/** Keeps an unlocked Archive open while the screen is focused and `canShowArchive` is true. */
export function useLockSession(canShowArchive = true): void {
  const { lock } = useServices();
  useFocusEffect(
    useCallback(() => (canShowArchive ? lock.retainSession() : undefined), [lock, canShowArchive]),
  );
}

/** Relocks on unmount, even if a detail pane underneath would retain the session. */
export function useRelockOnUnmount(): void {
  const { library, lock } = useServices();
  // Queued, so that pending writes pass the guard.
  useEffect(
    () => () => void library.read(async () => lock.relock()).catch(lock.relock),
    [library, lock],
  );
}
