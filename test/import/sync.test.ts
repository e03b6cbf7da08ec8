import { setCheckIn } from '@/services/goals/check-ins';
import { undoImport } from '@/services/import/undo';
import { moveItem } from '@/services/items/move';
import { updateItem } from '@/test/support/records';
import { createSyncedPair, eraseItem, readItem, syncInOrder } from '@/test/sync/support/devices';

import { buildZip, LOOP_FILES } from './fixtures';
import { importContent } from './run-import';

const CSV = 'title,date,category\nTrip,2027-01-17,Family';

let phone, tablet, advanceClocks;

beforeEach(async () => {
  ({ phone, tablet, advanceClocks } = await createSyncedPair({}));
  tablet.ports.syncStore.condition = 'signed out';
});

async function importDayOnPhone() {
  const { records } = await importContent(phone, CSV);
  return { kind: 'day', id: records.day[0].id };
}

async function importOnTablet(content = CSV) {
  await syncInOrder(phone);
  await advanceClocks();
  return importContent(tablet, content);
}

async function connectTablet() {
  tablet.ports.syncStore.signIn();
  await syncInOrder(tablet, phone);
}

describe('repeating an import on a device that cannot pull', () => {
  test('leaves an archived item in the Archive', async () => {
    const day = await importDayOnPhone();
    await moveItem(phone, day, 'archive');
    await importOnTablet();
    await connectTablet();
    expect(await readItem(phone, day)).toMatchObject({ state: 'archived' });
  });

  test('keeps the edits made since the first import', async () => {
    const day = await importDayOnPhone();
    await updateItem(phone, day, { title: 'Kyoto', date: '2027-02-01' });
    await importOnTablet();
    await connectTablet();
    expect(await readItem(phone, day)).toMatchObject({ title: 'Kyoto', date: '2027-02-01' });
  });

  test('does not restore a permanently deleted item', async () => {
    const day = await importDayOnPhone();
    await eraseItem(phone, day);
    await importOnTablet();
    await connectTablet();
    expect(await readItem(phone, day)).toBeUndefined();
  });

  test('adds the items of an import that was undone', async () => {
    await undoImport(phone, await importContent(phone, CSV));
    await importOnTablet();
    await connectTablet();
    expect(await phone.library.select('day')).toMatchObject([{ state: 'active' }]);
  });
});

describe('Undo of an import that could not pull', () => {
  test("keeps another device's Goal with its later check-ins", async () => {
    const content = await buildZip(LOOP_FILES);
    const [goal] = (await importContent(phone, content)).records.goal;
    await setCheckIn(phone, goal.id, '2027-01-07', true);
    const checkInCount = await phone.library.count('checkIn');
    await undoImport(tablet, await importOnTablet(content));
    await connectTablet();
    expect(await phone.library.count('checkIn')).toBe(checkInCount);
  });

  test("keeps another device's category", async () => {
    await importDayOnPhone();
    await undoImport(tablet, await importOnTablet());
    await connectTablet();
    expect(await phone.library.count('category')).toBe(1);
  });

  test("keeps another device's item that was pulled after the import", async () => {
    const day = await importDayOnPhone();
    await updateItem(phone, day, { title: 'Kyoto' });
    const result = await importOnTablet();
    await connectTablet();
    await undoImport(tablet, result);
    await syncInOrder(tablet, phone);
    expect(await readItem(phone, day)).toMatchObject({ title: 'Kyoto' });
  });

  test('removes its own items from other devices once they were uploaded', async () => {
    const result = await importOnTablet();
    await connectTablet();
    await undoImport(tablet, result);
    await syncInOrder(tablet, phone);
    expect(await phone.library.count('day')).toBe(0);
  });
});
