import type { Core } from '@/services/core';
import type { Stop } from '@/services/ports/clock';

export interface Widgets {
  start(): Stop;
}

// TODO: not built yet.
export function createWidgets(_: Core): Widgets {
  return { start: () => () => undefined };
}
