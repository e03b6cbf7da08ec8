import type { SyncStore } from '@/services/ports/sync-store';

// TODO: not built yet.
export function createSyncStore(_: unknown): SyncStore {
  return {};
}
