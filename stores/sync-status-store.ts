import type { SyncStatus } from '@/services/sync/status';

import { defineStore } from './define-store';

export const syncStatusStore = defineStore<SyncStatus>(({ events, sync }, set) => {
  events.on('sync', () => set(sync.getStatus()));
  return sync.getStatus();
});
