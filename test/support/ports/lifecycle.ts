import type { Presence } from '@/services/ports/lifecycle';

export function createTestLifecycle() {
  let presence: Presence = 'active';
  const listeners = new Set<(presence: Presence) => void>();
  return {
    presence: () => presence,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    runWithBackgroundTime: (work) => work(),
    runWithScreenOn: (work) => work(),
    become(next: Presence) {
      presence = next;
      [...listeners].forEach((listener) => listener(next));
    },
  };
}
