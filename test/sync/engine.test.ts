import { createMemoryCloud } from '@/dev/cloud/memory-cloud';
import { DEFAULT_DAY } from '@/domain/records/defaults';
import { setCheckIn } from '@/services/goals/check-ins';
import { SyncError } from '@/services/ports/sync-store';
import { updateItem } from '@/test/support/records';

import {
  createSignedInDevice,
  createSyncedPair,
  DAY,
  eraseItem,
  GOAL,
  LIBRARY,
  putBatch,
  readCloudText,
  readItem,
  syncInOrder,
} from './support/devices';

test('offline changes wait with their count and reason', async () => {
  const { phone } = await createSyncedPair();
  phone.ports.syncStore.condition = 'offline';
  await updateItem(phone, DAY, { title: 'Kyoto' });
  await syncInOrder(phone);
  expect(phone.sync.getStatus()).toMatchObject({
    state: 'waiting',
    pendingChangeCount: 1,
    error: { key: 'sync.errors.offline' },
  });
});

test('the queue survives a restart', async () => {
  const { phone, tablet } = await createSyncedPair();
  await updateItem(phone, DAY, { title: 'Kyoto' });
  await syncInOrder(await phone.relaunch(), tablet);
  expect(await readItem(tablet, DAY)).toMatchObject({ title: 'Kyoto' });
});

test('an edit made during a push stays queued', async () => {
  const { phone, tablet } = await createSyncedPair();
  const { push } = phone.ports.syncStore;
  jest.spyOn(phone.ports.syncStore, 'push').mockImplementationOnce(async (...args) => {
    await updateItem(phone, DAY, { title: 'Osaka' });
    return push(...args);
  });
  await updateItem(phone, DAY, { title: 'Kyoto' });
  await syncInOrder(phone, phone, tablet);
  expect(await readItem(tablet, DAY)).toMatchObject({ title: 'Osaka' });
});

test('a page that fails to commit is pulled again', async () => {
  const { phone, tablet } = await createSyncedPair();
  await updateItem(phone, DAY, { title: 'Kyoto' });
  const failWrites = jest
    .spyOn(tablet.ports.database, 'beforeStatement')
    .mockImplementation((sql) => {
      if (sql.startsWith('REPLACE INTO days')) throw new Error('database or disk is full');
    });
  await syncInOrder(phone, tablet);
  failWrites.mockRestore();
  await syncInOrder(tablet);
  expect(await readItem(tablet, DAY)).toMatchObject({ title: 'Kyoto' });
});

describe('a full account', () => {
  async function syncTabletWithFullAccount() {
    const { phone, tablet } = await createSyncedPair();
    await updateItem(phone, DAY, { title: 'Kyoto' });
    await updateItem(tablet, GOAL, { title: 'Swim' });
    tablet.ports.syncStore.condition = 'full';
    await syncInOrder(phone, tablet);
    return tablet;
  }

  test('still receives changes', async () => {
    const tablet = await syncTabletWithFullAccount();
    expect(await readItem(tablet, DAY)).toMatchObject({ title: 'Kyoto' });
  });

  test('is reported in the status', async () => {
    const tablet = await syncTabletWithFullAccount();
    expect(tablet.sync.getStatus().error).toMatchObject({ key: 'sync.errors.quotaExceeded' });
  });
});

test('one check-in uploads under 2 KB', async () => {
  const { phone, cloud } = await createSyncedPair();
  const sizeBefore = readCloudText(cloud).length;
  await setCheckIn(phone, GOAL.id, '2027-01-07', true);
  await syncInOrder(phone);
  const uploadedText = readCloudText(cloud).slice(sizeBefore);
  expect(uploadedText).toContain('run_2027-01-07');
  expect(uploadedText.length).toBeLessThan(2000);
});

test('a restored database gets a new device id and lists the cloud again', async () => {
  const { phone } = await createSyncedPair();
  await phone.ports.files.remove('cache/device-id');
  const clone = await phone.relaunch();
  const pull = jest.spyOn(clone.ports.syncStore, 'pull');
  await syncInOrder(clone);
  expect(pull).toHaveBeenNthCalledWith(1, null, expect.any(Function));
});

function failAfterFirstPage({ ports: { syncStore } }) {
  const { pull } = syncStore;
  jest
    .spyOn(syncStore, 'pull')
    .mockImplementationOnce(async (since) => ({ ...(await pull(since)), hasMore: true }))
    .mockRejectedValueOnce(new SyncError('offline'));
}

test('the Archive is locked until the first pull completes', async () => {
  const { cloud } = await createSyncedPair({ days: [{ ...LIBRARY.days[0], state: 'archived' }] });
  const device = await createSignedInDevice(cloud);
  failAfterFirstPage(device);
  await syncInOrder(device);
  expect(device.lock.isLocked()).toBe(true);
  await syncInOrder(device);
  expect(device.lock.isLocked()).toBe(false);
});

test('the Archive of a restored database is locked until its own first pull completes', async () => {
  const { phone, tablet } = await createSyncedPair();
  await tablet.seed({ goals: [{ title: 'Secret', state: 'archived' }] });
  await syncInOrder(tablet);
  await phone.ports.files.remove('cache/device-id');
  const clone = await phone.relaunch();
  failAfterFirstPage(clone);
  await syncInOrder(clone);
  expect(clone.lock.isLocked()).toBe(true);
});

describe('after signing out during the first pull', () => {
  async function interruptFirstPull(state) {
    const { cloud } = await createSyncedPair({ days: [{ ...LIBRARY.days[0], state }] });
    const device = await createSignedInDevice(cloud);
    failAfterFirstPage(device);
    await syncInOrder(device);
    device.ports.syncStore.condition = 'signed out';
    await syncInOrder(device);
    return device;
  }

  test('pulled archived items stay locked', async () => {
    const { lock } = await interruptFirstPull('archived');
    expect(lock.isLocked()).toBe(true);
  });

  test('authenticating turns the lock off', async () => {
    const { lock } = await interruptFirstPull('archived');
    await lock.disable();
    expect(lock.isLocked()).toBe(false);
  });

  test('an empty Archive is not locked', async () => {
    const { lock } = await interruptFirstPull('active');
    expect(lock.isLocked()).toBe(false);
  });
});

test('erased items that return on many pages cause one full listing', async () => {
  const cloud = createMemoryCloud({ pageSize: 1 });
  const [phone, tablet] = [await createSignedInDevice(cloud), await createSignedInDevice(cloud)];
  const days = ['a', 'b', 'c', 'd', 'e'].map((id) => ({ ...LIBRARY.days[0], id }));
  await phone.seed({ days });
  for (const { id } of days) await eraseItem(phone, { kind: 'day', id });
  await syncInOrder(phone, tablet);
  for (const day of days) {
    await phone.library.write((tx) => tx.save('day', { ...DEFAULT_DAY, ...day }));
    await syncInOrder(phone);
  }
  const pull = jest.spyOn(tablet.ports.syncStore, 'pull');

  expect(await tablet.sync.pullNow()).toBe('pulled');
  expect(pull.mock.calls.filter(([cursor]) => cursor === null)).toHaveLength(1);
});

test.each([
  ['online', 'pulled'],
  ['offline', 'failed'],
  ['signed out', 'localOnly'],
])('pullNow on a device that is %s resolves to %s', async (condition, expected) => {
  const device = await createSignedInDevice();
  device.ports.syncStore.condition = condition;
  expect(await device.sync.pullNow()).toBe(expected);
});

describe('data that this version cannot read', () => {
  test('an unknown field survives an edit', async () => {
    const { phone, tablet } = await createSyncedPair({
      days: [{ ...LIBRARY.days[0], mood: { level: 3 } }],
    });
    await updateItem(tablet, DAY, { date: '2027-04-01' });
    await syncInOrder(tablet, phone);
    expect(await readItem(phone, DAY)).toMatchObject({ date: '2027-04-01', mood: { level: 3 } });
  });

  test('invalid changes block no valid change in their batch', async () => {
    const { phone, cloud } = await createSyncedPair();
    const day = await readItem(phone, DAY);
    putBatch(cloud, [
      null,
      'text',
      { kind: 'day' },
      { kind: 'day', record: null },
      { kind: 'day', tombstone: { id: day.id } },
      { kind: 'day', record: { ...day, id: 'lunar', isLunar: true, date: 7 } },
      { kind: 'day', record: { ...day, id: 'path', coverImageId: '../library' } },
      { kind: 'sticker', record: { id: 'sticker' } },
      { kind: 'day', record: { ...day, id: 'valid' } },
    ]);
    await syncInOrder(phone);
    expect(await phone.library.select('day', 'ORDER BY id')).toMatchObject([
      { id: 'trip' },
      { id: 'valid' },
    ]);
  });

  test('a truncated batch blocks no later batch', async () => {
    const { phone, tablet, cloud } = await createSyncedPair();
    cloud.putBlob('batch-truncated', Buffer.from('{"format":1,"changes":[{"ki'));
    await updateItem(phone, DAY, { title: 'Kyoto' });
    await syncInOrder(phone, tablet);
    expect(await readItem(tablet, DAY)).toMatchObject({ title: 'Kyoto' });
  });

  test('a batch in a newer format is reported in the status', async () => {
    const { phone, cloud } = await createSyncedPair();
    putBatch(cloud, [{ kind: 'day', record: await readItem(phone, DAY) }], 99);
    await syncInOrder(phone);
    expect(phone.sync.getStatus()).toMatchObject({ error: null, hasSkippedRecords: true });
  });
});
