import { moveItem } from '@/services/items/move';
import { openItem } from '@/services/items/open';
import { listTrash } from '@/services/items/trash';
import { updateItem } from '@/test/support/records';
import { DAYS_UNTIL_PURGE, launchWeekly, runLaunch, shiftClock } from '@/test/support/retention';
import {
  createSyncedPair,
  DAY,
  ENTRY,
  eraseItem,
  GOAL,
  PHOTO_BYTES,
  readCloudText,
  readItem,
  readPhoto,
  syncInOrder,
} from '@/test/sync/support/devices';

let phone, tablet, cloud;

beforeEach(async () => {
  ({ phone, tablet, cloud } = await createSyncedPair());
  for (const device of [phone, tablet]) await runLaunch(device);
});

async function listRemainingDays(device) {
  return (await listTrash(device)).items.map(({ remainingDays }) => remainingDays);
}

async function launchAfterShift(device, dayCount) {
  shiftClock(device, dayCount);
  await runLaunch(device);
}

describe('a launch with the clock two months ahead, on day 25 in the Trash', () => {
  beforeEach(async () => {
    await moveItem(phone, ENTRY, 'trash');
    await launchWeekly(phone, 25);
    await launchAfterShift(phone, 60);
  });

  test('takes the item out of the Trash', async () => {
    expect(await listRemainingDays(phone)).toEqual([]);
    expect(await openItem(phone, ENTRY)).toEqual({ status: 'missing' });
  });

  test('leaves it in the Trash of another device', async () => {
    await launchAfterShift(tablet, 25);
    expect(await listRemainingDays(tablet)).toEqual([5]);
  });

  test('is undone, photo included, when the clock is corrected days later', async () => {
    for (let day = 0; day < 4; day++) await launchAfterShift(phone, 1);
    await launchAfterShift(phone, -60);
    expect(await listRemainingDays(phone)).toEqual([1]);
    expect(await readPhoto(phone, 'lake')).toEqual(PHOTO_BYTES);
  });

  test('is undone without a connection', async () => {
    phone.ports.syncStore.condition = 'offline';
    await launchAfterShift(phone, -60);
    expect(await listRemainingDays(phone)).toEqual([5]);
  });
});

describe.each([-60, 60])('an item trashed with the clock off by %d days', (skewDays) => {
  beforeEach(async () => {
    await launchAfterShift(phone, skewDays);
    await moveItem(phone, ENTRY, 'trash');
    await runLaunch(phone);
    shiftClock(phone, -skewDays);
  });

  test('is in the Trash of both devices for 30 days', async () => {
    for (const device of [phone, tablet]) {
      await launchWeekly(device, 29);
      expect(await listRemainingDays(device)).toEqual([1]);
      await launchAfterShift(device, 1);
      expect(await listRemainingDays(device)).toEqual([]);
    }
  });

  test('is erased once launches confirm its expiry', async () => {
    await launchWeekly(phone, DAYS_UNTIL_PURGE);
    expect(await readItem(phone, ENTRY)).toBeUndefined();
  });
});

test('a conflict copy made with the clock two months behind has 30 days', async () => {
  await updateItem(tablet, DAY, { title: 'Osaka' });
  shiftClock(phone, -60);
  await updateItem(phone, DAY, { title: 'Kyoto' });
  await syncInOrder(tablet, phone);
  shiftClock(phone, 60);
  for (const device of [phone, tablet]) {
    await runLaunch(device);
    expect(await listRemainingDays(device)).toEqual([30]);
  }
});

test('an item that is restored and trashed again starts a new period', async () => {
  await moveItem(phone, ENTRY, 'trash');
  await launchWeekly(phone, 28);
  for (const move of ['restore', 'trash'] as const) await moveItem(phone, ENTRY, move);
  await launchWeekly(phone, 14);
  expect(await listRemainingDays(phone)).toEqual([16]);
});

test('a sync with the clock ahead keeps the check-ins of an erased Goal in the cloud', async () => {
  await eraseItem(phone, GOAL);
  await launchWeekly(phone, 6);
  await launchAfterShift(phone, 60);
  expect(readCloudText(cloud)).toContain('"checkIn"');
});

test('a sync with the clock ahead keeps the photos of an erased entry in the cloud', async () => {
  await eraseItem(phone, ENTRY);
  await launchWeekly(phone, 29);
  await launchAfterShift(phone, 60);
  expect(cloud.blobs.has('photo-lake')).toBe(true);
});
