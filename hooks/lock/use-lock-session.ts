import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '@/hooks/use-services';

/** Keeps an unlocked Archive open while the screen is focused and `canShowArchive` is true. */
export function useLockSession(canShowArchive = true): void {
  const { lock } = useServices();
  useFocusEffect(
    useCallback(() => (canShowArchive ? lock.retainSession() : undefined), [lock, canShowArchive]),
  );
}
