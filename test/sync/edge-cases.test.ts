import { DAY_MS } from '@/constants/time';
import { createMemoryCloud } from '@/dev/cloud/memory-cloud';
import { setCheckIn } from '@/services/goals/check-ins';
import { moveItem } from '@/services/items/move';
import { SyncError } from '@/services/ports/sync-store';
import { DAYS_UNTIL_PURGE, launchWeekly } from '@/test/support/retention';

import {
  createSignedInDevice,
  createSyncedPair,
  DAY,
  eraseItem,
  readCloudText,
  syncInOrder,
} from './support/devices';

const countDays = (...devices) => Promise.all(devices.map(({ library }) => library.count('day')));

test('an item deleted forever does not return at the next sync', async () => {
  const { phone, tablet } = await createSyncedPair();
  await eraseItem(phone, DAY);
  await syncInOrder(phone, tablet, phone);
  expect(await countDays(phone, tablet)).toEqual([0, 0]);
});

test('an item purged on day 37 does not return from a device that syncs on day 45', async () => {
  const { phone, tablet, advanceClocks } = await createSyncedPair();
  await moveItem(phone, DAY, 'trash');
  await launchWeekly(phone, DAYS_UNTIL_PURGE);
  await tablet.ports.clock.advance(DAYS_UNTIL_PURGE * DAY_MS);
  await advanceClocks(8 * DAY_MS);
  await syncInOrder(tablet, phone);
  expect(await countDays(phone, tablet)).toEqual([0, 0]);
});

test('a failed pull followed by an empty listing deletes nothing', async () => {
  const days = Array.from({ length: 10 }, (_, index) => ({
    title: `Day ${index}`,
    date: '2027-03-01',
  }));
  const { phone, cloud } = await createSyncedPair({ days });
  await phone.library.write((tx) => tx.setMeta('sync.cursor', null));
  jest
    .spyOn(phone.ports.syncStore.driver, 'listChanges')
    .mockRejectedValueOnce(new SyncError('offline'))
    .mockResolvedValue({ added: [], removedRefs: [], cursor: null, hasMore: false });
  await syncInOrder(phone, phone);
  expect(await countDays(phone)).toEqual([10]);
  expect(readCloudText(cloud)).not.toContain('tombstone');
});

test('a new device whose second page fails is not up to date until both years are back', async () => {
  const cloud = createMemoryCloud({ pageSize: 2 });
  const oldPhone = await createSignedInDevice(cloud);
  const newPhone = await createSignedInDevice(cloud);
  for (const date of ['2025-12-31', '2026-01-01']) {
    await oldPhone.seed({ entries: [{ date }] });
    await syncInOrder(oldPhone);
  }
  const cloudBefore = readCloudText(cloud);
  const { syncStore } = newPhone.ports;
  const { pull } = syncStore;
  jest
    .spyOn(syncStore, 'pull')
    .mockImplementationOnce(pull)
    .mockRejectedValueOnce(new SyncError('offline'));
  const readProgress = async () => [
    await newPhone.library.count('entry'),
    newPhone.sync.getStatus().state,
  ];

  await syncInOrder(newPhone);
  expect(await readProgress()).toEqual([1, 'waiting']);
  await syncInOrder(newPhone);
  expect(await readProgress()).toEqual([2, 'upToDate']);
  expect(readCloudText(cloud)).toBe(cloudBefore);
});

describe('a check-in that arrives by sync', () => {
  async function getNextReminderDate(checkedDay) {
    const goals = [{ id: 'read', title: 'Read', reminderTime: '21:00', startDate: '2027-01-01' }];
    const { phone, tablet } = await createSyncedPair({ goals });
    await setCheckIn(tablet, 'read', checkedDay, true);
    await syncInOrder(tablet, phone);
    await phone.reminders.refresh();
    const fireTimes = (await phone.ports.notifier.pending()).map(({ fireAt }) => +fireAt);
    return new Date(Math.min(...fireTimes)).toISOString().slice(0, 10);
  }

  test("for yesterday keeps today's reminder", async () => {
    expect(await getNextReminderDate('2027-01-06')).toBe('2027-01-07');
  });

  test("for today cancels today's reminder", async () => {
    expect(await getNextReminderDate('2027-01-07')).toBe('2027-01-08');
  });
});
