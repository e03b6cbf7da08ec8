import { SECOND_MS } from '@/constants/time';
import type { BlobDriver } from '@/lib/sync/blob-driver';
import type { Clock } from '@/services/ports/clock';
import { SyncError } from '@/services/ports/sync-store';

import type { MemoryCloud } from './memory-cloud';

export const CLOUD_CONDITIONS = ['signed out', 'online', 'slow', 'offline', 'full'] as const;
export type CloudCondition = (typeof CLOUD_CONDITIONS)[number];

const SLOW_LATENCY_MS = 4 * SECOND_MS;

interface MemoryDriverOptions {
  readonly clock: Clock;
  getCondition(): CloudCondition;
  getCloud(): MemoryCloud | Promise<MemoryCloud>;
}

/** One device's connection to a `MemoryCloud`. */
export function createMemoryDriver({
  clock,
  getCondition,
  getCloud,
}: MemoryDriverOptions): BlobDriver {
  async function connectToCloud(): Promise<MemoryCloud> {
    if (getCondition() === 'slow') {
      await new Promise<void>((resolve) => clock.after(SLOW_LATENCY_MS, resolve));
    }
    if (getCondition() === 'signed out') throw new SyncError('signedOut');
    if (getCondition() === 'offline') throw new SyncError('offline');
    return getCloud();
  }

  return {
    providerName: 'Dev Cloud',
    getAccount: async () => ({
      accountId: getCondition() === 'signed out' ? null : (await connectToCloud()).accountId,
      canConnect: true,
    }),
    listChanges: async (cursor) => (await connectToCloud()).listChanges(cursor),
    async putBlob(name, bytes) {
      const cloud = await connectToCloud();
      if (getCondition() === 'full') throw new SyncError('quotaExceeded');
      cloud.putBlob(name, bytes);
      return name;
    },
    getBlob: async (ref) => (await connectToCloud()).blobs.get(ref) ?? null,
    removeBlob: async (ref) => (await connectToCloud()).removeBlob(ref),
  };
}
