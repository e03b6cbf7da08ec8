import type { Core } from '@/services/core';
import type { Stop } from '@/services/ports/clock';

export interface Pack {
  start(): Stop;
  owned(): Promise<boolean>;
}

// TODO: not built yet.
export function createPack(_: Core): Pack {
  return { start: () => () => undefined, owned: async () => false };
}
