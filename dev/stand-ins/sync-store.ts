import type { SyncStore } from '@/services/ports/sync-store';

import type { Basics } from './basics';

// TODO: not built yet.
export function createDevSyncStore(_: Basics): SyncStore {
  return {};
}
