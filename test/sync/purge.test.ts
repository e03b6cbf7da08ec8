import { DAY_MS } from '@/constants/time';
import { DEFAULT_CARD_STYLE } from '@/domain/records/defaults';
import { checkInId } from '@/domain/records/ids';
import { updateItem } from '@/test/support/records';
import { launchWeekly, shiftClock } from '@/test/support/retention';

import { createDailyUse, USAGE_PATTERNS } from './support/daily-use';
import {
  createSignedInDevice,
  createSyncedPair,
  DAY,
  ENTRY,
  eraseItem,
  GOAL,
  putBatch,
  readCloudText,
  readItem,
  syncInOrder,
} from './support/devices';

const PROMISED_DAYS = 30;
const CHECK_IN = { kind: 'checkIn', id: checkInId(GOAL.id, '2027-01-01') };

/** Syncs `device` every `intervalDays`, for no longer than the privacy policy allows. */
async function syncUntilDeadline(device, intervalDays = 7) {
  for (let day = intervalDays; day <= PROMISED_DAYS; day += intervalDays) {
    shiftClock(device, intervalDays);
    await syncInOrder(device);
  }
}

describe('erased text leaves the cloud within 30 days', () => {
  let phone, tablet, cloud;

  beforeEach(async () => {
    ({ phone, tablet, cloud } = await createSyncedPair());
  });

  test.each([1, 14, 30])('with a run every %d days', async (intervalDays) => {
    await eraseItem(phone, ENTRY);
    await syncInOrder(phone);
    await syncUntilDeadline(phone, intervalDays);
    expect(readCloudText(cloud)).not.toContain('Picnic');
  });

  test('when only another device is used afterwards', async () => {
    await eraseItem(phone, ENTRY);
    await syncInOrder(phone);
    await syncUntilDeadline(tablet);
    expect(readCloudText(cloud)).not.toContain('Picnic');
  });

  test("when the erasing device's clock is a year ahead", async () => {
    shiftClock(phone, 365);
    await eraseItem(phone, ENTRY);
    await syncInOrder(phone);
    await syncUntilDeadline(tablet);
    expect(readCloudText(cloud)).not.toContain('Picnic');
  });

  test('when an old version is uploaded again after the purge', async () => {
    const record = await readItem(phone, DAY);
    await eraseItem(phone, DAY);
    await syncUntilDeadline(phone);
    putBatch(cloud, [{ kind: 'day', record }]);
    await syncUntilDeadline(phone);
    expect(readCloudText(cloud)).not.toContain('Trip');
  });

  test('when it is the note of a check-in', async () => {
    await updateItem(phone, CHECK_IN, { note: 'Sore knee' });
    await syncInOrder(phone);
    await phone.library.write((tx) => tx.erase('checkIn', [CHECK_IN.id]));
    await syncUntilDeadline(phone);
    expect(readCloudText(cloud)).not.toContain('Sore knee');
  });

  test.each([
    ['the erasing device', () => phone],
    ['another device', () => tablet],
  ])(
    "when it is a note of an erased Goal's check-in, and only %s syncs",
    async (_name, getDevice) => {
      await updateItem(phone, CHECK_IN, { note: 'Sore knee' });
      await syncInOrder(phone);
      await eraseItem(phone, GOAL);
      await syncInOrder(phone);
      await syncUntilDeadline(getDevice());
      expect(readCloudText(cloud)).not.toContain('Sore knee');
    },
  );

  test("when it is the line on an erased item's card", async () => {
    const style = {
      ...DEFAULT_CARD_STYLE,
      id: DAY.id,
      layout: 'split',
      textColor: '#FFFFFF',
      message: 'See you there',
    };
    await phone.library.write((tx) => tx.save('cardStyle', style));
    await syncInOrder(phone);
    expect(readCloudText(cloud)).toContain('See you there');
    await eraseItem(phone, DAY);
    await syncUntilDeadline(phone);
    expect(readCloudText(cloud)).not.toContain('See you there');
  });
});

test('on no day of heavy use does the cloud hold text erased 30 days before', async () => {
  const { cloud, devices, erasures, runDay } = await createDailyUse(USAGE_PATTERNS.heavy);
  let overdueTexts = [];
  for (let day = 0; day < 60; day++) {
    await runDay();
    const deadline = devices.phone.time.now() - PROMISED_DAYS * DAY_MS;
    overdueTexts = erasures.filter(({ erasedAt }) => erasedAt <= deadline).map(({ text }) => text);
    const cloudText = readCloudText(cloud);
    expect(overdueTexts.filter((text) => cloudText.includes(text))).toEqual([]);
  }
  expect(overdueTexts.length).toBeGreaterThan(10);
});

test('a device that was offline during the purge still learns of the erasure', async () => {
  const { phone, tablet } = await createSyncedPair();
  await eraseItem(phone, ENTRY);
  await syncUntilDeadline(phone);
  await syncInOrder(tablet);
  expect(await readItem(tablet, ENTRY)).toBeUndefined();
});

test('a purge keeps the other records of a batch', async () => {
  const { phone, cloud } = await createSyncedPair();
  await eraseItem(phone, ENTRY);
  await syncUntilDeadline(phone);
  const newDevice = await createSignedInDevice(cloud);
  await syncInOrder(newDevice);
  expect(await readItem(newDevice, DAY)).toEqual(await readItem(phone, DAY));
});

test('check-ins stay while their erased Goal has a change from a newer version', async () => {
  const { phone, cloud } = await createSyncedPair();
  await eraseItem(phone, GOAL);
  putBatch(cloud, [{ kind: 'goal', record: { id: GOAL.id } }], 99);
  await launchWeekly(phone, 60);
  expect(readCloudText(cloud)).toContain('"checkIn"');
});
