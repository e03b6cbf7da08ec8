import { moveItem } from '@/services/items/move';
import { deleteForever, readTrashedContent } from '@/services/items/trash';
import { listConflictNotices } from '@/services/sync/conflict-notices';
import { describeConflicts } from '@/services/sync/describe-conflicts';
import { updateItem } from '@/test/support/records';
import { launchWeekly } from '@/test/support/retention';

import {
  createSignedInDevice,
  createSyncedPair,
  DAY,
  ENTRY,
  LIBRARY,
  listTrashed,
  syncInOrder,
} from './support/devices';

let phone, tablet, cloud, advanceClocks, copyRef;

async function editConcurrently(ref, earlier, later) {
  await updateItem(phone, ref, earlier);
  await advanceClocks();
  await updateItem(tablet, ref, later);
  await syncInOrder(phone, tablet, phone);
}

const describeNotices = async (device) =>
  describeConflicts(device.language(), await listConflictNotices(device));

beforeEach(async () => {
  ({ phone, tablet, cloud, advanceClocks } = await createSyncedPair());
  await editConcurrently(DAY, { title: 'Kyoto' }, { title: 'Osaka' });
  copyRef = { kind: 'day', id: (await listTrashed(phone, 'day'))[0].id };
});

test('a notice names the original', async () => {
  expect(await describeNotices(phone)).toBe(
    '“Osaka” was changed in two places. The other version is in the Trash.',
  );
});

test('an archived item is counted but not named', async () => {
  await editConcurrently(ENTRY, { text: 'Lake' }, { text: 'Hill' });
  await moveItem(phone, DAY, 'archive');
  expect(await describeNotices(phone)).toMatch(/^Changed in two places: “Hill” and 1 more\./);
});

test('the copy of a locked item cannot be read', async () => {
  await phone.lock.enable();
  await moveItem(phone, DAY, 'archive');
  expect(await readTrashedContent(phone, copyRef)).toBeNull();
});

test.each([
  ['is restored', () => moveItem(phone, copyRef, 'restore')],
  ['is erased', () => deleteForever(phone, [copyRef])],
  ['expires', () => launchWeekly(phone, 30)],
])('the notice is removed when its copy %s', async (_name, removeCopy) => {
  await removeCopy();
  expect(await listConflictNotices(phone)).toEqual([]);
});

test('a new device gets a past copy without a notice', async () => {
  const newDevice = await createSignedInDevice(cloud);
  await syncInOrder(newDevice);
  expect(await listTrashed(newDevice, 'day')).toHaveLength(1);
  expect(await listConflictNotices(newDevice)).toEqual([]);
});

test('a new device is told of a conflict with its own version', async () => {
  const newDevice = await createSignedInDevice(cloud);
  await newDevice.seed({ goals: [{ ...LIBRARY.goals[0], title: 'Walk' }] });
  await syncInOrder(newDevice);
  expect(await listConflictNotices(newDevice)).toMatchObject([{ item: { kind: 'goal' } }]);
});
