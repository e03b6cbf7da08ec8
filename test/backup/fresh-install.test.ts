import { createMemoryCloud } from '@/dev/cloud/memory-cloud';
import { moveItem } from '@/services/items/move';
import { createPhone } from '@/test/support/phone';
import { launchWeekly } from '@/test/support/retention';
import {
  createSignedInDevice,
  DAY,
  ENTRY,
  eraseItem,
  GOAL,
  LIBRARY,
  listBlobNames,
  PHOTO_BYTES,
  readCloudText,
  readItem,
  readPhoto,
  syncInOrder,
} from '@/test/sync/support/devices';

import { exportToFile, importFile } from './support';

const IMPORT_TIME = '2027-06-01T12:00:00Z';

describe.each([1, 200])('an import before the first sync, with pages of %i', (pageSize) => {
  let cloud;
  let oldPhone;
  let newPhone;

  beforeEach(async () => {
    cloud = createMemoryCloud({ pageSize });
    oldPhone = await createSignedInDevice(cloud);
    newPhone = await createPhone({ now: IMPORT_TIME });
    await oldPhone.seed(LIBRARY, [PHOTO_BYTES]);
    await oldPhone.sync.syncNow();
  });

  async function connectNewPhone() {
    await oldPhone.sync.syncNow();
    newPhone.ports.syncStore.signIn(cloud);
    await newPhone.sync.syncNow();
    oldPhone.ports.clock.set(IMPORT_TIME);
    await syncInOrder(oldPhone, newPhone, oldPhone);
  }

  async function compactCloud() {
    await launchWeekly(oldPhone, 93);
    expect(readCloudText(cloud)).not.toMatch(/Picnic|run_2027/);
    expect(listBlobNames(cloud, 'photo')).toEqual([]);
  }

  test.each([
    ['before compaction', async () => {}],
    ['after compaction', compactCloud],
  ])('restores erased items with their photos and check-ins %s', async (_, prepareCloud) => {
    const backupPath = await exportToFile(oldPhone);
    for (const ref of [DAY, ENTRY, GOAL]) {
      await moveItem(oldPhone, ref, 'trash');
      await oldPhone.sync.syncNow();
      await eraseItem(oldPhone, ref);
      await oldPhone.sync.syncNow();
    }
    await prepareCloud();

    await importFile(newPhone, backupPath);
    await newPhone.seed({ checkIns: [{ goalId: GOAL.id, day: '2027-06-01' }] });
    await connectNewPhone();
    const tablet = await createSignedInDevice(cloud);
    tablet.ports.clock.set(IMPORT_TIME);
    await tablet.sync.syncNow();

    for (const device of [newPhone, oldPhone, tablet]) {
      for (const { kind, id } of [DAY, ENTRY, GOAL]) {
        expect(await device.library.select(kind)).toMatchObject([{ id, state: 'active' }]);
      }
      expect(await device.library.select('checkIn', 'ORDER BY day')).toMatchObject([
        { id: 'run_2027-01-01' },
        { id: 'run_2027-06-01' },
      ]);
      expect(await device.library.get('photo', 'lake')).toBeDefined();
      expect(await readPhoto(device, 'lake')).toEqual(PHOTO_BYTES);
    }
  });

  test.each([
    ['archived', async () => {}],
    ['archived and erased', () => eraseItem(oldPhone, DAY)],
  ])('leaves in the Archive an item that was %s later', async (_, change) => {
    await importFile(newPhone, await exportToFile(oldPhone));
    await moveItem(oldPhone, DAY, 'archive');
    await change();
    await connectNewPhone();
    expect(await readItem(newPhone, DAY)).toMatchObject({ state: 'archived' });
    expect(await readItem(oldPhone, DAY)).toMatchObject({ state: 'archived' });
  });

  test.each([
    [
      'purged',
      'trashed',
      () => oldPhone.library.write((tx) => tx.erase('day', [DAY.id]), 'upkeep'),
    ],
    ['restored', 'active', () => moveItem(oldPhone, DAY, 'restore')],
  ])('leaves a trashed item that was %s later %s', async (_, state, change) => {
    await moveItem(oldPhone, DAY, 'trash');
    await importFile(newPhone, await exportToFile(oldPhone));
    await change();
    await connectNewPhone();
    expect(await readItem(newPhone, DAY)).toMatchObject({ state });
  });
});
