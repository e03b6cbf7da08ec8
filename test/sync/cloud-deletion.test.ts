import { RECORD_VERSION } from '@/domain/records/upgrade';
import { SyncError } from '@/services/ports/sync-store';
import { CancellationError, createTask } from '@/services/task';

import {
  createSignedInDevice,
  createSyncedPair,
  PHOTO_BYTES,
  putBatch,
  readCloudText,
  readPhoto,
  syncInOrder,
} from './support/devices';

let phone, tablet, cloud;

const deleteCloudData = ({ sync }, options?) => sync.deleteCloudData(createTask(options));

beforeEach(async () => {
  ({ phone, tablet, cloud } = await createSyncedPair());
});

test('a photo that exists only in the cloud is downloaded first', async () => {
  const device = await createSignedInDevice(cloud);
  await deleteCloudData(device);
  expect(await readPhoto(device, 'lake')).toEqual(PHOTO_BYTES);
});

test('nothing is deleted when a photo cannot be stored', async () => {
  const device = await createSignedInDevice(cloud);
  jest.spyOn(device.ports.files, 'write').mockRejectedValue(new Error('ENOSPC'));
  await expect(deleteCloudData(device)).rejects.toThrow('ENOSPC');
  expect(cloud.blobs.has('photo-lake')).toBe(true);
});

test('nothing is deleted while the cloud holds unreadable changes', async () => {
  putBatch(cloud, [{ kind: 'day', record: { id: 'new' } }], RECORD_VERSION + 1);
  await expect(deleteCloudData(phone)).rejects.toThrow('sync.deletion.unreadable');
  expect(readCloudText(cloud)).toContain('Picnic');
});

test('nothing is deleted after an early cancellation', async () => {
  await expect(deleteCloudData(phone, { signal: AbortSignal.abort() })).rejects.toThrow(
    CancellationError,
  );
  expect(readCloudText(cloud)).toContain('Picnic');
});

test("a different account's data is not deleted", async () => {
  cloud.accountId = 'second';
  await expect(deleteCloudData(phone)).rejects.toThrow('sync.accountChanged.reason');
  expect(readCloudText(cloud)).toContain('Picnic');
});

test('the deleting device stays local only without asking', async () => {
  await deleteCloudData(phone);
  await syncInOrder(phone);
  expect(phone.sync.getStatus()).toMatchObject({
    state: 'localOnly',
    isConfirmationPending: false,
  });
});

test('the data can be deleted while sync is off', async () => {
  await phone.sync.setEnabled(false);
  await deleteCloudData(phone);
  expect(cloud.blobs.size).toBe(0);
});

test('a blob that arrives during the deletion is deleted too', async () => {
  jest.spyOn(phone.ports.syncStore.driver, 'removeBlob').mockImplementationOnce(async (ref) => {
    cloud.removeBlob(ref);
    cloud.putBlob('photo-late', PHOTO_BYTES);
  });
  await deleteCloudData(phone);
  expect(cloud.blobs.size).toBe(0);
});

test("another device's long photo upload stops after the deletion", async () => {
  const ids = Array.from({ length: 60 }, (_, index) => `p${index}`);
  const entries = ids.map((id) => ({ date: '2026-06-01', photoIds: [id] }));
  await tablet.seed({ photos: ids.map((id) => ({ id })), entries }, [PHOTO_BYTES]);
  const { uploadPhoto } = tablet.ports.syncStore;
  jest.spyOn(tablet.ports.syncStore, 'uploadPhoto').mockImplementationOnce((id, bytes) => {
    cloud.removeAllBlobs();
    return uploadPhoto(id, bytes);
  });
  await syncInOrder(tablet);
  expect(cloud.blobs.size).toBeLessThan(15);
});

describe('an interrupted deletion', () => {
  beforeEach(async () => {
    jest
      .spyOn(phone.ports.syncStore.driver, 'removeBlob')
      .mockImplementationOnce(async (ref) => cloud.removeBlob(ref))
      .mockRejectedValueOnce(new SyncError('offline'));
    await expect(deleteCloudData(phone)).rejects.toThrow('sync.errors.offline');
    await syncInOrder(phone);
    phone = await phone.relaunch();
    await syncInOrder(phone, tablet);
  });

  test('is reported after a restart', () => {
    expect(phone.sync.getStatus()).toMatchObject({
      isDeletionPending: true,
      isConfirmationPending: false,
    });
  });

  test('already stops the other devices', () => {
    expect(tablet.sync.getStatus().link).toBe('cloudWiped');
  });

  test('can be finished', async () => {
    await deleteCloudData(phone);
    expect(cloud.blobs.size).toBe(0);
  });

  test('is not resumed after another device uploaded again', async () => {
    await tablet.sync.confirmUpload();
    await syncInOrder(tablet);
    await expect(deleteCloudData(phone)).rejects.toThrow('sync.deletion.changedElsewhere');
    expect(cloud.blobs.has('photo-lake')).toBe(true);
  });
});
