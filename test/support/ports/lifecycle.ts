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
    become(next: Presence) {
      presence = next;
      [...listeners].forEach((listener) => listener(next));
    },
  };
}
