import { DAY_MS } from '@/constants/time';
import { createMemoryCloud } from '@/dev/cloud/memory-cloud';
import { moveItem } from '@/services/items/move';

import {
  createSignedInDevice,
  createSyncedPair,
  DAY,
  readCloudText,
  syncInOrder,
} from './support/devices';

const buildDays = (count, fields = {}) =>
  Array.from({ length: count }, () => ({ title: 'Meeting', date: '2027-03-01', ...fields }));

/** Calls `listener` whenever `device` is about to write Days, with the number of that write. */
function onDayWrite({ ports: { database } }, listener) {
  let writeCount = 0;
  database.beforeStatement = (sql) => {
    if (sql.startsWith('REPLACE INTO days')) listener(++writeCount);
  };
}

describe('a page of 400 Days', () => {
  let tablet;

  beforeEach(async () => {
    const pair = await createSyncedPair({});
    await pair.phone.seed({ days: buildDays(400) });
    await syncInOrder(pair.phone);
    tablet = pair.tablet;
  });

  test('lets a read run before it is fully applied', async () => {
    let dayCount;
    onDayWrite(tablet, () => (dayCount ??= tablet.library.count('day')));
    await syncInOrder(tablet);
    expect(await dayCount).toBeLessThan(400);
  });

  test.each([
    ['an incremental pull', () => {}],
    ['a full listing', (cloud) => cloud.expireCursors()],
  ])('is completed after %s failed between two steps', async (_name, prepareCloud) => {
    prepareCloud(tablet.ports.syncStore.cloud);
    onDayWrite(tablet, (writeNumber) => {
      if (writeNumber === 2) throw new Error('database or disk is full');
    });
    await syncInOrder(tablet, tablet);
    expect(await tablet.library.count('day')).toBe(400);
  });
});

describe('the Archive is locked before a pulled archived item can be read', () => {
  test.each([
    ['on a new device', ({ cloud }) => createSignedInDevice(cloud)],
    ['on a synced device', ({ tablet }) => tablet],
  ])('%s', async (_name, getDevice) => {
    const pair = await createSyncedPair();
    await moveItem(pair.phone, DAY, 'archive');
    await pair.phone.lock.enable();
    await syncInOrder(pair.phone);
    const device = await getDevice(pair);
    let isLocked;
    onDayWrite(
      device,
      () => (isLocked ??= device.library.read(async () => device.lock.isLocked())),
    );
    await syncInOrder(device);
    expect(await isLocked).toBe(true);
  });
});

test('the text of 600 erased Days leaves the cloud', async () => {
  const { phone, cloud, advanceClocks } = await createSyncedPair({ days: buildDays(600) });
  const ids = (await phone.library.select('day')).map(({ id }) => id);
  await phone.library.write((tx) => tx.erase('day', ids));
  await advanceClocks(15 * DAY_MS);
  await syncInOrder(phone);
  expect(readCloudText(cloud)).not.toContain('Meeting');
});

test('a confirmed upload sends all of 1,100 Days to another account', async () => {
  const phone = await createSignedInDevice();
  await phone.seed({ days: buildDays(1100) });
  await syncInOrder(phone);
  const otherCloud = createMemoryCloud({ accountId: 'second' });
  phone.ports.syncStore.signIn(otherCloud);
  await syncInOrder(phone);
  await phone.sync.confirmUpload();
  await syncInOrder(phone);
  expect(readCloudText(otherCloud).match(/Meeting/g)).toHaveLength(1100);
});

test('all of 250 Days move out of a duplicate category in one run', async () => {
  const { phone, tablet } = await createSyncedPair({});
  await tablet.seed({ categories: [{ id: 'a', name: 'Work' }] });
  await phone.seed({
    categories: [{ id: 'b', name: 'Work' }],
    days: buildDays(250, { categoryId: 'b' }),
  });
  await syncInOrder(tablet, phone);
  expect(await phone.library.count('day', "WHERE categoryId = 'a'")).toBe(250);
});
