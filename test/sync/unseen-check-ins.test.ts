import { DAY_MS } from '@/constants/time';
import { checkInId } from '@/domain/records/ids';
import { setCheckIn } from '@/services/goals/check-ins';
import { undoImport } from '@/services/import/undo';
import { eraseItems } from '@/services/items/erase';
import { moveItem } from '@/services/items/move';
import { deleteForever, listTrash } from '@/services/items/trash';
import { SyncError } from '@/services/ports/sync-store';
import { writeTrashCopy } from '@/services/sync/unseen-work';
import { buildZip, LOOP_FILES } from '@/test/import/fixtures';
import { importContent } from '@/test/import/run-import';
import { updateItem } from '@/test/support/records';
import { runLaunch, shiftClock } from '@/test/support/retention';

import {
  createSyncedPair,
  eraseItem,
  GOAL,
  listTrashed,
  readItem,
  syncInOrder,
} from './support/devices';

let phone, tablet, advanceClocks;

beforeEach(async () => {
  ({ phone, tablet, advanceClocks } = await createSyncedPair());
});

async function countTrashedCheckIns(device) {
  const [goal] = await listTrashed(device, 'goal');
  return device.library.count('checkIn', 'WHERE goalId = ?', [goal.id]);
}

describe('a Goal is trashed while an offline device checks in for 70 days', () => {
  beforeEach(async () => {
    await moveItem(phone, GOAL, 'trash');
    await syncInOrder(phone);
    for (let day = 0; day < 70; day++) {
      await setCheckIn(tablet, GOAL.id, tablet.time.today(), true);
      await advanceClocks(DAY_MS);
    }
  });

  test('its 30 days start again', async () => {
    await syncInOrder(tablet, phone);
    expect((await listTrash(phone)).items).toMatchObject([{ id: GOAL.id, remainingDays: 30 }]);
  });

  test('after its purge, a copy with all 71 check-ins is in the Trash of both', async () => {
    const goal = await readItem(phone, GOAL);
    await phone.library.write((tx) => eraseItems(tx, 'goal', [goal]), 'upkeep');
    await syncInOrder(phone, tablet, phone);
    expect(await Promise.all([phone, tablet].map(countTrashedCheckIns))).toEqual([71, 71]);
  });
});

test('a Goal trashed offline is not purged when 70 days of check-ins arrive', async () => {
  await moveItem(phone, GOAL, 'trash');
  const pull = jest
    .spyOn(phone.ports.syncStore, 'pull')
    .mockRejectedValue(new SyncError('offline'));
  for (let week = 0; week < 10; week++) {
    await advanceClocks(7 * DAY_MS);
    await setCheckIn(tablet, GOAL.id, tablet.time.today(), true);
    await runLaunch(phone);
  }
  await syncInOrder(tablet);
  pull.mockRestore();
  await runLaunch(phone);
  await syncInOrder(tablet);
  expect((await listTrash(tablet)).items).toMatchObject([{ id: GOAL.id, remainingDays: 30 }]);
  expect(await countTrashedCheckIns(tablet)).toBe(11);
});

test('a deletion for good keeps a check-in that was uploaded but not yet pulled', async () => {
  await setCheckIn(tablet, GOAL.id, '2027-01-07', true);
  await syncInOrder(tablet);
  await advanceClocks();
  await eraseItem(phone, GOAL);
  await syncInOrder(phone, tablet, phone);
  expect(await countTrashedCheckIns(phone)).toBe(2);
});

test("a deletion for good keeps an unseen note that merged with the eraser's later edit", async () => {
  const checkIn = { kind: 'checkIn', id: 'run_2027-01-01' };
  await updateItem(tablet, checkIn, { note: 'Windy' });
  await advanceClocks();
  await updateItem(phone, checkIn, { amount: 5 });
  await syncInOrder(phone, tablet);
  await eraseItem(phone, GOAL);
  await syncInOrder(phone, tablet, phone);
  expect(await phone.library.select('checkIn')).toMatchObject([{ note: 'Windy' }]);
});

test('undoing a check-in before a deletion for good leaves no copy', async () => {
  await setCheckIn(phone, GOAL.id, '2027-01-01', false);
  await eraseItem(phone, GOAL);
  await syncInOrder(phone, tablet);
  expect(await tablet.library.select('goal')).toEqual([]);
});

test('a deletion for good keeps an unseen check-in from a clock that is behind', async () => {
  await setCheckIn(tablet, GOAL.id, '2027-01-07', true);
  await syncInOrder(tablet, phone);
  shiftClock(tablet, -60);
  await setCheckIn(tablet, GOAL.id, tablet.time.today(), true);
  await syncInOrder(tablet);
  await eraseItem(phone, GOAL);
  await syncInOrder(phone, tablet, phone);
  expect(await countTrashedCheckIns(phone)).toBe(3);
});

test('a deletion for good that saw every check-in leaves no copy', async () => {
  await setCheckIn(tablet, GOAL.id, '2027-01-07', true);
  await syncInOrder(tablet, phone);
  await eraseItem(phone, GOAL);
  await syncInOrder(phone, tablet);
  expect(await tablet.library.select('goal')).toEqual([]);
});

test.each([false, true])(
  "undoing an import keeps another device's check-in (pulled: %s)",
  async (isPulled) => {
    const result = await importContent(phone, await buildZip(LOOP_FILES));
    await syncInOrder(phone, tablet);
    await setCheckIn(tablet, result.records.goal[0].id, '2027-01-07', true);
    if (isPulled) await syncInOrder(tablet, phone);
    await undoImport(phone, result);
    await syncInOrder(phone, tablet, phone);
    const [copy] = await listTrashed(phone, 'goal');
    expect(await phone.library.get('checkIn', `${copy.id}_2027-01-07`)).toBeDefined();
  },
);

test('undoing an import keeps a note that has synced in', async () => {
  const result = await importContent(phone, 'title,date\nVisa,2027-05-01\nRent,2027-06-01');
  await syncInOrder(phone, tablet);
  await updateItem(tablet, { kind: 'day', id: result.records.day[0].id }, { note: 'Two photos' });
  await syncInOrder(tablet, phone);
  await undoImport(phone, result);
  expect(await listTrashed(phone, 'day')).toMatchObject([{ note: 'Two photos' }]);
});

test('the erased copy of a replaced Goal does not block a copy for an unseen note', async () => {
  const checkIn = { kind: 'checkIn', id: checkInId(GOAL.id, '2027-01-01') };
  await updateItem(tablet, checkIn, { note: 'Sore knee' });
  await advanceClocks();
  // As in a backup import, one write copies the Goal and changes its check-in.
  await phone.library.write(async (tx) => {
    await writeTrashCopy(tx, 'goal', await tx.get('goal', GOAL.id), { includeCheckIns: true });
    await tx.save('checkIn', { ...(await tx.get('checkIn', checkIn.id)), amount: 5 });
  });
  const [copy] = await listTrashed(phone, 'goal');
  await deleteForever(phone, [{ kind: 'goal', id: copy.id }]);
  await syncInOrder(phone);
  await tablet.sync.pullNow();
  await eraseItem(phone, GOAL);
  await syncInOrder(phone, tablet, phone);
  expect(await phone.library.select('checkIn')).toMatchObject([{ note: 'Sore knee' }]);
});
