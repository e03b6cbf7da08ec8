import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { photoPath } from '@/services/photos/paths';
import { SyncError } from '@/services/ports/sync-store';

import {
  createSignedInDevice,
  createSyncedPair,
  LIBRARY,
  listBlobNames,
  PHOTO_BYTES,
  readCloudText,
  readPhoto,
  syncInOrder,
} from './support/devices';

const PHOTO_IDS = Array.from({ length: 30 }, (_, index) => `p${100 + index}`);
const ALBUM = {
  photos: PHOTO_IDS.map((id) => ({ id })),
  entries: PHOTO_IDS.map((id) => ({ date: '2026-06-01', photoIds: [id] })),
};

async function createDeviceWithRecordsOnly() {
  const device = await createSignedInDevice((await createSyncedPair(ALBUM)).cloud);
  await device.sync.pullNow();
  return device;
}

async function createDeviceWithFailedUpload() {
  const device = await createSignedInDevice();
  await device.seed(LIBRARY, [PHOTO_BYTES]);
  jest.spyOn(device.ports.syncStore, 'uploadPhoto').mockRejectedValueOnce(new SyncError('offline'));
  await syncInOrder(device);
  return device;
}

test('every photo reaches the other device without being requested', async () => {
  const { tablet } = await createSyncedPair(ALBUM);
  expect(await tablet.ports.files.list('photos')).toHaveLength(PHOTO_IDS.length);
});

test('the status is waiting until photos are uploaded too', async () => {
  const { sync } = await createDeviceWithFailedUpload();
  expect(sync.getStatus()).toMatchObject({
    state: 'waiting',
    pendingChangeCount: 0,
    pendingUploadCount: 1,
  });
});

test('one failing upload blocks no other photo', async () => {
  const device = await createSignedInDevice();
  await device.seed(ALBUM, [PHOTO_BYTES]);
  jest.spyOn(device.ports.syncStore, 'uploadPhoto').mockRejectedValueOnce(new Error('Rejected'));
  await syncInOrder(device);
  expect(listBlobNames(device.ports.syncStore.cloud, 'photo')).toHaveLength(PHOTO_IDS.length - 1);
});

test('a visible photo is downloaded ahead of the background queue', async () => {
  const device = await createDeviceWithRecordsOnly();
  const arrivedIds = [];
  device.events.on('photoArrived', (id) => arrivedIds.push(id));
  device.ports.syncStore.condition = 'slow';
  device.sync.start();
  await device.ports.clock.advance(13 * SECOND_MS);
  await device.photos.uri(PHOTO_IDS.at(-1), 'thumbnail');
  await device.ports.clock.advance(MINUTE_MS);
  // Only the three downloads that had already started precede it.
  expect(arrivedIds.indexOf(PHOTO_IDS.at(-1))).toBe(3);
});

test('a visible photo arrives when the other device finishes uploading it', async () => {
  const phone = await createDeviceWithFailedUpload();
  const tablet = await createSignedInDevice(phone.ports.syncStore.cloud);
  tablet.sync.start();
  await tablet.ports.clock.advance(0);
  await tablet.photos.uri('lake', 'thumbnail');
  await syncInOrder(phone);
  await tablet.ports.clock.advance(MINUTE_MS);
  expect(await readPhoto(tablet, 'lake')).toEqual(PHOTO_BYTES);
});

describe('a record added during a long photo upload', () => {
  let device;

  beforeEach(async () => {
    device = await createSignedInDevice();
    const { clock, syncStore } = device.ports;
    await device.seed(ALBUM, [PHOTO_BYTES]);
    syncStore.condition = 'slow';
    device.sync.start();
    await clock.advance(21 * SECOND_MS);
    await device.seed({ categories: [{ name: 'Family' }] });
    await clock.advance(20 * SECOND_MS);
  });

  test('is pushed before the upload ends', () => {
    expect(readCloudText(device.ports.syncStore.cloud)).toContain('Family');
    expect(device.sync.getStatus().pendingUploadCount).toBeGreaterThan(0);
  });

  test('does not prevent the upload from resuming', async () => {
    await device.ports.clock.advance(MINUTE_MS);
    expect(listBlobNames(device.ports.syncStore.cloud, 'photo')).toHaveLength(PHOTO_IDS.length);
  });
});

test('a download truncated by a full disk is repeated by the next run', async () => {
  const device = await createSignedInDevice((await createSyncedPair()).cloud);
  await device.sync.pullNow();
  const { write } = device.ports.files;
  jest.spyOn(device.ports.files, 'write').mockImplementationOnce(async (path, bytes) => {
    await write(path, bytes.subarray(0, 1));
    throw new Error('ENOSPC');
  });
  await syncInOrder(device, device);
  expect(await readPhoto(device, 'lake')).toEqual(PHOTO_BYTES);
});

test('fetchPhoto downloads a photo that is not here yet', async () => {
  const device = await createDeviceWithRecordsOnly();
  expect(await device.sync.fetchPhoto(PHOTO_IDS[0])).toBe(true);
  expect(await readPhoto(device, PHOTO_IDS[0])).toEqual(PHOTO_BYTES);
});

test('fetchPhoto resolves to false while offline', async () => {
  const device = await createDeviceWithRecordsOnly();
  device.ports.syncStore.condition = 'offline';
  expect(await device.sync.fetchPhoto(PHOTO_IDS[0])).toBe(false);
  expect(await device.ports.files.exists(photoPath(PHOTO_IDS[0]))).toBe(false);
});
