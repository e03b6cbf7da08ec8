import { createMemoryCloud } from '@/dev/cloud/memory-cloud';
import { createMemoryDriver } from '@/dev/cloud/memory-driver';
import { createBlobSyncStore } from '@/lib/sync/blob-sync-store';

/** Signed out until a test calls `signIn`. Devices that sign in to one `cloud` sync together. */
export function createTestSyncStore({ clock, device }) {
  const driver = createMemoryDriver({
    clock,
    getCloud: () => store.cloud,
    getCondition: () => store.condition,
  });
  const store = {
    ...createBlobSyncStore(driver, device.randomId),
    driver,
    cloud: createMemoryCloud(),
    /** One of `CLOUD_CONDITIONS`. */
    condition: 'signed out',
    signIn(cloud = store.cloud) {
      store.cloud = cloud;
      store.condition = 'online';
    },
  };
  return store;
}
