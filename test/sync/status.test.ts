import { RECORD_VERSION } from '@/domain/records/upgrade';
import { SyncError } from '@/services/ports/sync-store';
import { getStatusHintKey } from '@/services/sync/describe-status';

import {
  createSignedInDevice,
  createSyncedPair,
  LIBRARY,
  PHOTO_BYTES,
  putBatch,
  syncInOrder,
} from './support/devices';

describe('a photo that another device has not uploaded', () => {
  let phone, tablet;

  beforeEach(async () => {
    phone = await createSignedInDevice();
    tablet = await createSignedInDevice(phone.ports.syncStore.cloud);
    await phone.seed(LIBRARY, [PHOTO_BYTES]);
    jest
      .spyOn(phone.ports.syncStore, 'uploadPhoto')
      .mockRejectedValueOnce(new SyncError('offline'));
    await syncInOrder(phone, tablet);
  });

  test('is reported as missing', () => {
    expect(tablet.sync.getStatus()).toMatchObject({ state: 'photosMissing', missingPhotoCount: 1 });
  });

  test('ends up to date once it arrives', async () => {
    await syncInOrder(phone, tablet);
    expect(tablet.sync.getStatus().state).toBe('upToDate');
  });
});

test('a listed photo that vanished without a removal event is reported as missing', async () => {
  const { cloud } = await createSyncedPair();
  const device = await createSignedInDevice(cloud);
  await device.sync.pullNow();
  cloud.blobs.delete('photo-lake');
  await syncInOrder(device);
  expect(device.sync.getStatus().state).toBe('photosMissing');
});

test('a pull that downloads no photos is not reported as up to date', async () => {
  const { phone, tablet } = await createSyncedPair({});
  await phone.seed(LIBRARY, [PHOTO_BYTES]);
  await syncInOrder(phone);
  await tablet.sync.pullNow();
  expect(tablet.sync.getStatus().state).toBe('syncing');
});

test('an unreadable change requires an update', async () => {
  const { phone, cloud } = await createSyncedPair();
  putBatch(cloud, [{ kind: 'day', record: { id: 'new' } }], RECORD_VERSION + 1);
  await syncInOrder(phone);
  expect(phone.sync.getStatus().state).toBe('updateRequired');
});

test.each([
  [new SyncError('offline'), 'sync.waitingHint'],
  [new SyncError('unavailable'), 'sync.waitingHint'],
  [new SyncError('quotaExceeded'), 'sync.storageFullHint'],
  [new SyncError('signedOut'), 'sync.failedHint'],
  [new Error('domainPolicy'), 'sync.failedHint'],
])('the hint after %s is %s', async (error, hintKey) => {
  const { sync, ports } = await createSignedInDevice();
  jest.spyOn(ports.syncStore, 'pull').mockRejectedValue(error);
  await sync.syncNow();
  expect(getStatusHintKey(sync.getStatus(), ports.syncStore)).toBe(hintKey);
});
