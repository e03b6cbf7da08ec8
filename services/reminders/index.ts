import type { Core } from '@/services/core';
import type { Stop } from '@/services/ports/clock';

export interface Reminders {
  start(): Stop;
  refresh(): Promise<void>;
  requestPermission(): Promise<unknown>;
}

// TODO: not built yet.
export function createReminders(_: Core): Reminders {
  return {
    start: () => () => undefined,
    refresh: async () => undefined,
    requestPermission: async () => undefined,
  };
}
