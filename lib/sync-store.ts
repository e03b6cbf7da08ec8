import { Platform } from 'react-native';

import { loadCloudKitModule } from '@/modules/cloud-kit';
import { loadGoogleAuthorizationModule } from '@/modules/google-authorization';
import type { Ports } from '@/services/ports';
import type { SyncStore } from '@/services/ports/sync-store';

import { createBlobSyncStore } from './sync/blob-sync-store';
import { createCloudKitDriver } from './sync/cloud-kit-driver';
import { createDriveDriver } from './sync/drive-driver';

const GOOGLE_API_ORIGIN = 'https://www.googleapis.com';

export function createSyncStore({
  clock,
  device,
  keyValue,
}: Pick<Ports, 'clock' | 'device' | 'keyValue'>): SyncStore {
  const driver =
    Platform.OS === 'ios'
      ? createCloudKitDriver(loadCloudKitModule(), clock)
      : createDriveDriver({
          origin: GOOGLE_API_ORIGIN,
          authorization: loadGoogleAuthorizationModule(),
          clock,
          keyValue,
        });
  return createBlobSyncStore(driver, () => device.randomId());
}
