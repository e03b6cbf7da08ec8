import { AppState, type AppStateStatus } from 'react-native';

import type { Lifecycle, Presence } from '@/services/ports/lifecycle';

function toPresence(status: AppStateStatus): Presence {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createLifecycle(): Lifecycle {
  return {
    presence: () => toPresence(AppState.currentState),
    onChange(listener) {
      const subscription = AppState.addEventListener('change', (status) =>
        listener(toPresence(status)),
      );
      return () => subscription.remove();
    },
  };
}
