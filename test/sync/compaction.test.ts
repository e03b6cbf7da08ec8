import { HOUR_MS } from '@/constants/time';
import { moveItem } from '@/services/items/move';
import { SyncError } from '@/services/ports/sync-store';
import { updateItem } from '@/test/support/records';
import { DAYS_UNTIL_PURGE, launchWeekly } from '@/test/support/retention';

import {
  compactNow,
  createSignedInDevice,
  createSyncedPair,
  DAY,
  ENTRY,
  GOAL,
  listBlobNames,
  listTrashed,
  PHOTO_BYTES,
  putBatch,
  readCloudText,
  readItem,
  readPhoto,
  syncInOrder,
} from './support/devices';

test('small batches are merged once they accumulate', async () => {
  const { phone, tablet, cloud, advanceClocks } = await createSyncedPair();
  for (let index = 0; index < 70; index++) {
    await updateItem(phone, DAY, { title: `Trip ${index}` });
    await syncInOrder(phone);
  }
  await advanceClocks(HOUR_MS);
  await syncInOrder(phone, tablet);
  expect(listBlobNames(cloud, 'batch')).toHaveLength(1);
  expect(await readItem(tablet, DAY)).toMatchObject({ title: 'Trip 69' });
});

test('a failed upload leaves every batch in place', async () => {
  const { phone, cloud } = await createSyncedPair();
  putBatch(cloud, []);
  await syncInOrder(phone);
  const cloudBefore = readCloudText(cloud);
  phone.ports.syncStore.condition = 'full';
  await expect(compactNow(phone)).rejects.toThrow(SyncError);
  expect(readCloudText(cloud)).toBe(cloudBefore);
});

test('a losing version survives until its conflict copy is uploaded', async () => {
  const { phone, tablet, cloud, advanceClocks } = await createSyncedPair();
  await updateItem(phone, DAY, { title: 'Kyoto' });
  await advanceClocks();
  await updateItem(tablet, DAY, { title: 'Osaka' });
  for (const device of [phone, tablet])
    putBatch(cloud, [{ kind: 'day', record: await readItem(device, DAY) }]);
  await tablet.sync.pullNow();
  await compactNow(tablet);
  const newDevice = await createSignedInDevice(cloud);
  await syncInOrder(newDevice);
  expect(await listTrashed(newDevice, 'day')).toMatchObject([{ title: 'Kyoto' }]);
});

test('a device stops when another has compacted the same batches', async () => {
  const { phone, tablet, cloud } = await createSyncedPair();
  await updateItem(phone, DAY, { title: 'Kyoto' });
  await syncInOrder(phone, tablet);
  await compactNow(phone);
  await compactNow(tablet);
  expect(listBlobNames(cloud, 'batch')).toHaveLength(1);
});

test.each([
  ['an unknown kind', 1],
  ['a batch in a newer format', 99],
])('%s survives', async (_name, format) => {
  const { phone, cloud } = await createSyncedPair();
  putBatch(cloud, [{ kind: 'sticker', record: { id: 'star' } }], format);
  putBatch(cloud, []);
  await syncInOrder(phone);
  await compactNow(phone);
  expect(readCloudText(cloud)).toContain('sticker');
});

describe('the check-ins and photos of purged items', () => {
  /** The tablet holds both items in its Trash and has not seen the purge. */
  async function purgeOnPhone() {
    const pair = await createSyncedPair();
    for (const ref of [GOAL, ENTRY]) await moveItem(pair.phone, ref, 'trash');
    await syncInOrder(pair.phone, pair.tablet);
    await launchWeekly(pair.phone, DAYS_UNTIL_PURGE);
    return pair;
  }

  test.each([
    [13, { hasCheckIns: true, hasPhoto: true }],
    [36, { hasCheckIns: false, hasPhoto: true }],
    [43, { hasCheckIns: false, hasPhoto: false }],
  ])('after %d days, the cloud has %j', async (dayCount, { hasCheckIns, hasPhoto }) => {
    const { phone, cloud } = await purgeOnPhone();
    await launchWeekly(phone, dayCount);
    expect(readCloudText(cloud).includes('"checkIn"')).toBe(hasCheckIns);
    expect(cloud.blobs.has('photo-lake')).toBe(hasPhoto);
  });

  test.each([1, 45])('return with a restore that syncs %d days later', async (dayCount) => {
    const { phone, tablet } = await purgeOnPhone();
    for (const ref of [GOAL, ENTRY]) await moveItem(tablet, ref, 'restore');
    await launchWeekly(phone, dayCount);
    await syncInOrder(phone, tablet, phone);
    expect(await phone.library.count('checkIn')).toBe(1);
    expect(await phone.library.count('photo')).toBe(1);
    expect(await readPhoto(phone, 'lake')).toEqual(PHOTO_BYTES);
  });
});
