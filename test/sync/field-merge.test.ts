import { DAY_MS } from '@/constants/time';
import { deleteCategory } from '@/services/days/categories';
import { setCheckIn } from '@/services/goals/check-ins';
import { moveItem } from '@/services/items/move';
import { updateItem } from '@/test/support/records';

import { createSyncedPair, DAY, GOAL, LIBRARY, readItem, syncInOrder } from './support/devices';

const CATEGORY = { kind: 'category', id: 'family' };
const MOMENT = { kind: 'moment', id: 'launch' };
const CHECK_IN = { kind: 'checkIn', id: 'run_2027-01-01' };

let phone, tablet, advanceClocks;

beforeEach(async () => {
  ({ phone, tablet, advanceClocks } = await createSyncedPair({
    ...LIBRARY,
    categories: [{ id: CATEGORY.id, name: 'Family' }],
    days: [{ ...LIBRARY.days[0], categoryId: CATEGORY.id }],
    moments: [{ id: MOMENT.id, title: 'Launch', targetAt: '2027-02-01T10:00:00.000Z' }],
  }));
});

/** Applies `earlier` on the phone and `later` on the tablet, then syncs both. */
async function editConcurrently(ref, earlier, later) {
  await updateItem(phone, ref, earlier);
  await advanceClocks();
  await updateItem(tablet, ref, later);
  await syncInOrder(phone, tablet, phone);
}

test.each([
  [DAY, { date: '2027-04-01' }, { reminderOffsets: [7] }],
  [DAY, { date: '2027-04-01' }, { categoryId: null }],
  [DAY, { pinned: true, sortIndex: 5 }, { note: 'By train' }],
  [DAY, { note: 'By train' }, { coverImageId: 'lake' }],
  [DAY, { title: 'Kyoto' }, { note: 'By train' }],
  [MOMENT, { targetAt: '2027-02-02T10:00:00.000Z' }, { sound: 'harp' }],
  [CATEGORY, { name: 'Kin' }, { color: '#B52F5B' }],
  [GOAL, { unit: 'km' }, { reminderTime: '07:00' }],
  [CHECK_IN, { note: 'Windy' }, { amount: 5 }],
])('%j keeps both %j and a later %j, without a copy', async (ref, earlier, later) => {
  await editConcurrently(ref, earlier, later);
  for (const { library } of [phone, tablet]) {
    expect(await library.select(ref.kind)).toMatchObject([{ ...earlier, ...later }]);
  }
});

test("deleting a Day's category keeps its new date", async () => {
  await updateItem(phone, DAY, { date: '2027-04-01' });
  await advanceClocks();
  await deleteCategory(tablet, CATEGORY.id);
  await syncInOrder(phone, tablet, phone);
  expect(await readItem(phone, DAY)).toMatchObject({ date: '2027-04-01', categoryId: null });
});

test('a date and its repeat come from the same edit', async () => {
  await editConcurrently(DAY, { repeat: 'yearly' }, { date: '2027-04-01' });
  expect(await readItem(phone, DAY)).toMatchObject({ date: '2027-04-01', repeat: 'none' });
});

test('a stale device that deletes an archived item leaves it behind the lock', async () => {
  await moveItem(phone, DAY, 'archive');
  await advanceClocks();
  await moveItem(tablet, DAY, 'trash');
  await syncInOrder(phone, tablet, phone);
  expect(await readItem(phone, DAY)).toMatchObject({ state: 'trashed', trashedFrom: 'archived' });
});

test('a stale device that deletes and restores an archived item leaves it archived', async () => {
  await moveItem(phone, DAY, 'archive');
  for (const move of ['trash', 'restore']) {
    await advanceClocks();
    await moveItem(tablet, DAY, move);
    await syncInOrder(tablet);
    await phone.sync.pullNow();
  }
  expect(await readItem(phone, DAY)).toMatchObject({ state: 'archived' });
});

describe('a check-in', () => {
  test('keeps two concurrent notes', async () => {
    await editConcurrently(CHECK_IN, { note: 'Windy' }, { note: 'New shoes' });
    expect((await readItem(phone, CHECK_IN)).note).toBe('New shoes\nWindy');
  });

  test('with an unseen note outlives a later undo', async () => {
    await updateItem(phone, CHECK_IN, { note: 'Windy' });
    await advanceClocks();
    await tablet.library.write((tx) => tx.erase('checkIn', [CHECK_IN.id]));
    await syncInOrder(phone, tablet, phone);
    expect(await readItem(tablet, CHECK_IN)).toMatchObject({ note: 'Windy' });
  });

  test('is not undone by a later note alone', async () => {
    await setCheckIn(phone, GOAL.id, '2027-01-07', true);
    await advanceClocks();
    await tablet.seed({
      checkIns: [{ goalId: GOAL.id, day: '2027-01-07', amount: 0, note: 'Rain' }],
    });
    await syncInOrder(phone, tablet, phone);
    expect(await phone.library.get('checkIn', 'run_2027-01-07')).toMatchObject({
      amount: null,
      note: 'Rain',
    });
  });
});

describe('an edit made with the clock two months ahead', () => {
  beforeEach(async () => {
    const now = phone.time.now();
    phone.ports.clock.set(new Date(now + 60 * DAY_MS).toISOString());
    await updateItem(phone, DAY, { date: '2027-04-01' });
    await syncInOrder(phone);
    phone.ports.clock.set(new Date(now).toISOString());
  });

  test('loses to an edit by a device that had not seen it', async () => {
    await updateItem(tablet, DAY, { date: '2027-05-01' });
    await syncInOrder(tablet, phone);
    expect(await readItem(phone, DAY)).toMatchObject({ date: '2027-05-01' });
  });

  test("gives no advantage to that device's next edit", async () => {
    await syncInOrder(tablet);
    await editConcurrently(DAY, { date: '2027-05-01' }, { date: '2027-06-01' });
    expect(await readItem(phone, DAY)).toMatchObject({ date: '2027-06-01' });
  });
});
