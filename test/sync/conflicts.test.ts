import { DAY_MS } from '@/constants/time';
import { removeExpiredData } from '@/services/cleanup';
import { setCheckIn } from '@/services/goals/check-ins';
import { moveItem } from '@/services/items/move';
import { saveItem } from '@/services/items/save';
import { updateItem } from '@/test/support/records';
import { shiftClock } from '@/test/support/retention';

import {
  createSignedInDevice,
  createSyncedPair,
  DAY,
  ENTRY,
  eraseItem,
  GOAL,
  listTrashed,
  PHOTO_BYTES,
  readItem,
  readPhoto,
  syncInOrder,
} from './support/devices';

/** Applies `earlier` on the phone and `later` on the tablet, then syncs both. */
async function editConcurrently(ref, earlier, later) {
  const pair = await createSyncedPair();
  await updateItem(pair.phone, ref, earlier);
  await pair.advanceClocks();
  await updateItem(pair.tablet, ref, later);
  await syncInOrder(pair.phone, pair.tablet, pair.phone);
  return pair;
}

test('the later of two concurrent texts wins, and the earlier is in the Trash', async () => {
  const { phone, tablet } = await editConcurrently(DAY, { title: 'Kyoto' }, { title: 'Osaka' });
  for (const device of [phone, tablet]) {
    expect(await readItem(device, DAY)).toMatchObject({ title: 'Osaka', state: 'active' });
    expect(await listTrashed(device, 'day')).toMatchObject([{ title: 'Kyoto' }]);
  }
});

test('an edit that loses its title and its note in separate merges keeps both in the Trash', async () => {
  const { phone, tablet, cloud } = await createSyncedPair();
  const computer = await createSignedInDevice(cloud);
  await syncInOrder(computer);
  await updateItem(phone, DAY, { title: 'Kyoto', note: 'By bus' });
  for (const device of [tablet, computer]) shiftClock(device, 1);
  await updateItem(tablet, DAY, { title: 'Osaka' });
  // Archiving restamps the second copy, so it would replace a first one with the same id.
  await updateItem(computer, DAY, { note: 'By train', state: 'archived' });
  await syncInOrder(tablet, phone, computer, phone);
  expect(await listTrashed(phone, 'day')).toContainEqual(
    expect.objectContaining({ title: 'Kyoto', note: 'By bus' }),
  );
});

test('both devices report the conflict', async () => {
  const { phone, tablet } = await editConcurrently(DAY, { title: 'Kyoto' }, { title: 'Osaka' });
  expect([phone, tablet].map(({ sync }) => sync.getStatus().conflictCount)).toEqual([1, 1]);
});

test('equal concurrent texts leave no copy', async () => {
  const { phone } = await editConcurrently(DAY, { title: 'Kyoto' }, { title: 'Kyoto' });
  expect(await listTrashed(phone, 'day')).toEqual([]);
});

test('a later drag on a stale device reverts neither text nor date', async () => {
  const edit = { title: 'Kyoto', date: '2027-04-01' };
  const { phone } = await editConcurrently(DAY, edit, { sortIndex: 5 });
  expect(await phone.library.select('day')).toMatchObject([{ ...edit, sortIndex: 5 }]);
});

test('a later edit on a stale device leaves the item in the Archive', async () => {
  const { tablet } = await editConcurrently(DAY, { state: 'archived' }, { title: 'Osaka' });
  expect(await readItem(tablet, DAY)).toMatchObject({ state: 'archived', title: 'Osaka' });
});

test('the conflict copy of an archived item belongs to the Archive', async () => {
  const { phone } = await editConcurrently(
    DAY,
    { title: 'Kyoto' },
    { title: 'Osaka', state: 'archived' },
  );
  expect(await listTrashed(phone, 'day')).toMatchObject([
    { title: 'Kyoto', trashedFrom: 'archived' },
  ]);
});

test('archiving an item later puts its conflict copy behind the lock on every device', async () => {
  const { phone, tablet } = await editConcurrently(DAY, { title: 'Kyoto' }, { title: 'Osaka' });
  await moveItem(phone, DAY, 'archive');
  await syncInOrder(phone, tablet);
  for (const device of [phone, tablet]) {
    expect(await listTrashed(device, 'day')).toMatchObject([{ trashedFrom: 'archived' }]);
  }
});

test('several losing edits from one device leave one copy, of the last', async () => {
  const { phone, tablet, advanceClocks } = await createSyncedPair();
  for (const title of ['K', 'Kyo', 'Kyoto']) {
    await updateItem(phone, DAY, { title });
    await syncInOrder(phone);
  }
  await advanceClocks();
  await updateItem(tablet, DAY, { title: 'Osaka' });
  await syncInOrder(tablet);
  expect(await listTrashed(tablet, 'day')).toMatchObject([{ title: 'Kyoto' }]);
});

test('two devices that detect the same conflict leave one copy', async () => {
  const { phone, tablet } = await createSyncedPair();
  await updateItem(phone, DAY, { title: 'Kyoto' });
  await updateItem(tablet, DAY, { title: 'Osaka' });
  for (let round = 0; round < 3; round++)
    await Promise.all([phone.sync.syncNow(), tablet.sync.syncNow()]);
  expect(await listTrashed(phone, 'day')).toHaveLength(1);
});

test('an edit made after seeing the other wins without a copy, even on a slow clock', async () => {
  const { phone, tablet } = await createSyncedPair();
  tablet.ports.clock.set('2020-01-01T00:00:00Z');
  await updateItem(tablet, DAY, { title: 'Osaka' });
  await syncInOrder(tablet, phone);
  expect(await phone.library.select('day')).toMatchObject([{ title: 'Osaka' }]);
});

test('a conflict copy keeps its photos', async () => {
  const { tablet } = await editConcurrently(
    ENTRY,
    { text: 'Lake' },
    { text: 'Hill', photoIds: [] },
  );
  await removeExpiredData(tablet);
  expect(await readPhoto(tablet, 'lake')).toEqual(PHOTO_BYTES);
});

test('a later drag on a stale device does not bring back an erased item', async () => {
  const { phone, tablet, advanceClocks } = await createSyncedPair();
  await eraseItem(phone, DAY);
  await advanceClocks();
  await updateItem(tablet, DAY, { sortIndex: 5 });
  await syncInOrder(tablet, phone, tablet);
  expect(await tablet.library.select('day')).toEqual([]);
});

test('text written concurrently with an erasure is kept in the Trash', async () => {
  const { phone, tablet } = await createSyncedPair();
  await updateItem(tablet, DAY, { note: 'Book the tea house' });
  await eraseItem(phone, DAY);
  await syncInOrder(phone, tablet, phone);
  expect(await listTrashed(phone, 'day')).toMatchObject([{ note: 'Book the tea house' }]);
});

test('text written into an item trashed long ago elsewhere survives the next purge', async () => {
  const { phone, tablet, advanceClocks } = await createSyncedPair();
  await moveItem(phone, DAY, 'trash');
  await syncInOrder(phone);
  await advanceClocks(40 * DAY_MS);
  await updateItem(tablet, DAY, { title: 'Osaka' });
  await removeExpiredData(tablet);
  expect(await listTrashed(tablet, 'day')).toMatchObject([{ title: 'Osaka' }]);
});

test('the same check-in on two devices is one record', async () => {
  const { phone, tablet } = await createSyncedPair();
  for (const device of [phone, tablet]) await setCheckIn(device, GOAL.id, '2027-01-07', true);
  await syncInOrder(phone, tablet, phone);
  expect(await phone.library.count('checkIn', "WHERE day = '2027-01-07'")).toBe(1);
});

describe('a title syncs in while the editor is open', () => {
  async function saveAfterSync(edited) {
    const { phone, tablet } = await createSyncedPair();
    const opened = await readItem(phone, DAY);
    await updateItem(tablet, DAY, { title: 'Osaka' });
    await syncInOrder(tablet, phone);
    await saveItem(phone, { kind: 'day', opened, edited });
    return listTrashed(phone, 'day');
  }

  test('saving another title keeps the synced one in the Trash', async () => {
    expect(await saveAfterSync({ title: 'Kyoto' })).toMatchObject([{ title: 'Osaka' }]);
  });

  test('saving only a note leaves no copy', async () => {
    expect(await saveAfterSync({ title: 'Trip', note: 'By train' })).toEqual([]);
  });
});
