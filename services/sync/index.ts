import type { Core } from '@/services/core';
import type { Stop } from '@/services/ports/clock';

export interface Sync {
  start(): Stop;
  /** Takes in the cloud's changes now. Never rejects. */
  pullNow(): Promise<'pulled' | 'localOnly' | 'failed'>;
  /** Brings a photo's file from the cloud. False when it cannot be had now. */
  fetchPhoto(id: string): Promise<boolean>;
}

// TODO: not built yet.
export function createSync(_: Core): Sync {
  return {
    start: () => () => undefined,
    pullNow: async () => 'localOnly',
    fetchPhoto: async () => false,
  };
}
