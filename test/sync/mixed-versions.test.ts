import { DAY_MS, MINUTE_MS } from '@/constants/time';
import { BACKUP_KINDS } from '@/domain/backup/format';
import { upgradeRecord } from '@/domain/records/upgrade';
import { COMPACTED_BATCH_BYTES } from '@/domain/sync/compaction';
import { createServices } from '@/services';
import { mergeRecords } from '@/services/backup/merge-records';
import { setCheckIn } from '@/services/goals/check-ins';
import { moveItem } from '@/services/items/move';
import { createTask } from '@/services/task';
import { updateItem } from '@/test/support/records';
import { HAS_VERSION_1_SOURCE, loadVersion1 } from '@/test/support/released-version';

import {
  compactNow,
  createSignedInDevice,
  DAY,
  eraseItem,
  GOAL,
  LIBRARY,
  listBlobNames,
  listTrashed,
  PHOTO_BYTES,
  readCloudText,
  readItem,
  syncInOrder,
} from './support/devices';
import { meterTraffic } from './support/traffic';

const describeWithHistory = HAS_VERSION_1_SOURCE ? describe : describe.skip;

describeWithHistory('a version 1 device beside a version 2 device', () => {
  let version1, oldPhone, newPhone;

  const advanceClocks = (ms = MINUTE_MS) =>
    Promise.all([oldPhone, newPhone].map(({ ports }) => ports.clock.advance(ms)));

  /** Opens the storage of `oldPhone` with today's code. */
  async function updateOldPhone() {
    const { clock, database, device, files, keyValue } = oldPhone.ports;
    const { ports } = await createSignedInDevice(oldPhone.ports.syncStore.cloud);
    database.kill();
    const services = createServices({
      ...ports,
      clock,
      keyValue,
      database: { ...ports.database, ...database },
      device: { ...ports.device, ...device },
      files: { ...ports.files, ...files },
    });
    await services.open();
    return services;
  }

  beforeAll(() => {
    version1 = loadVersion1();
  });

  afterAll(() => version1.removeScratchFolders());

  beforeEach(async () => {
    newPhone = await createSignedInDevice();
    oldPhone = await version1.createPhone({ name: 'old phone' });
    oldPhone.ports.syncStore.signIn(newPhone.ports.syncStore.cloud);
    await oldPhone.seed({ ...LIBRARY, categories: [{ id: 'family', name: 'Family' }] }, [
      PHOTO_BYTES,
    ]);
    await syncInOrder(oldPhone, newPhone);
    await advanceClocks();
  });

  test('version 2 reads every record of version 1', async () => {
    expect(newPhone.sync.getStatus()).toMatchObject({
      state: 'upToDate',
      hasSkippedRecords: false,
    });
    expect(await readItem(newPhone, GOAL)).toMatchObject({
      schedules: [{ from: '2026-01-01', kind: 'daily' }],
    });
  });

  test('version 1 reports the changes that it cannot read', async () => {
    await updateItem(newPhone, DAY, { occasion: 'birthday' });
    await syncInOrder(newPhone, oldPhone);
    expect(oldPhone.sync.getStatus().hasSkippedRecords).toBe(true);
  });

  test('version 1 does not keep downloading the batches that compaction writes', async () => {
    await newPhone.ports.syncStore.push(
      Array(100).fill('x'.repeat(COMPACTED_BATCH_BYTES)),
      COMPACTED_BATCH_BYTES,
    );
    await syncInOrder(oldPhone);
    const traffic = meterTraffic(oldPhone);
    await advanceClocks(DAY_MS);
    await syncInOrder(oldPhone);
    expect(traffic.downloadedBytes).toBe(0);
  });

  test('version 1 asks for an update after version 2 has compacted its batches', async () => {
    await updateItem(oldPhone, DAY, { title: 'Kyoto' });
    await syncInOrder(oldPhone, newPhone);
    await compactNow(newPhone);
    await syncInOrder(oldPhone);
    expect(oldPhone.sync.getStatus().hasSkippedRecords).toBe(true);
  });

  // Otherwise it would remove the photos that only records in a part reference.
  test('a new version 1 device asks for an update after a purge has emptied the only batch of format 2', async () => {
    const { syncStore } = newPhone.ports;
    const record = await readItem(newPhone, DAY);
    await eraseItem(newPhone, DAY);
    const tombstone = (await newPhone.library.tombstones('day', [DAY.id])).get(DAY.id);
    // The tombstone is only in a part, as after a merge of small batches.
    await newPhone.library.write((tx) => tx.run('DELETE FROM outbox'));
    const [, lastBatch] = await syncStore.push(
      [
        { kind: 'day', tombstone },
        { kind: 'day', record },
      ],
      1,
    );
    await syncInOrder(newPhone);
    await compactNow(newPhone, { isIncluded: ({ ref }) => ref === lastBatch.ref });
    const oldTablet = await version1.createPhone({ name: 'old tablet' });
    oldTablet.ports.syncStore.signIn(syncStore.cloud);
    await syncInOrder(oldTablet);
    expect(oldTablet.sync.getStatus().hasSkippedRecords).toBe(true);
  });

  test('the update pulls the parts that version 1 ignored', async () => {
    await newPhone.seed({
      entries: Array(60).fill({ date: '2026-01-01', text: 'x'.repeat(5000) }),
    });
    await syncInOrder(newPhone, oldPhone);
    expect(listBlobNames(newPhone.ports.syncStore.cloud, 'part')).toHaveLength(1);
    const updatedPhone = await updateOldPhone();
    await syncInOrder(updatedPhone);
    expect(await updatedPhone.library.count('entry')).toBe(61);
  });

  test('text that version 1 erased but had not purged leaves the cloud after the update', async () => {
    for (const ref of [GOAL, DAY]) {
      await version1.moveItem(oldPhone, ref, 'trash');
      await version1.deleteForever(oldPhone, [ref]);
      // Version 1 purges at most every six days, so only the first erasure is purged.
      await syncInOrder(oldPhone);
    }
    const { cloud } = newPhone.ports.syncStore;
    expect(readCloudText(cloud)).toContain('Trip');
    const updatedPhone = await updateOldPhone();
    await advanceClocks(15 * DAY_MS);
    await syncInOrder(updatedPhone);
    expect(readCloudText(cloud)).not.toContain('Trip');
  });

  test('text that version 1 uploaded leaves the cloud after version 2 erases it', async () => {
    await eraseItem(newPhone, DAY);
    await advanceClocks(15 * DAY_MS);
    await syncInOrder(newPhone);
    expect(readCloudText(newPhone.ports.syncStore.cloud)).not.toContain('Trip');
  });

  test('a later edit on version 1 reverts no field that version 2 changed', async () => {
    const edit = { date: '2027-04-01', repeat: 'weekly', repeatInterval: 2, occasion: 'deadline' };
    await updateItem(newPhone, DAY, edit);
    await advanceClocks();
    await updateItem(oldPhone, DAY, { reminderOffsets: [3], note: 'By train' });
    await syncInOrder(newPhone, oldPhone, newPhone);
    expect(await readItem(newPhone, DAY)).toMatchObject({
      ...edit,
      reminderOffsets: [3],
      note: 'By train',
    });
  });

  test("a later colour from version 1 keeps the category's new name", async () => {
    const category = { kind: 'category', id: 'family' };
    await updateItem(newPhone, category, { name: 'Kin' });
    await advanceClocks();
    await updateItem(oldPhone, category, { color: '#B52F5B' });
    await syncInOrder(oldPhone, newPhone);
    expect(await readItem(newPhone, category)).toMatchObject({ name: 'Kin', color: '#B52F5B' });
  });

  describe('a conflict copy that version 1 made', () => {
    const PROTECTED_COPY = { title: 'Kyoto', copyOf: DAY.id, trashedFrom: 'archived' };

    beforeEach(async () => {
      const oldTablet = await version1.createPhone({ name: 'old tablet' });
      oldTablet.ports.syncStore.signIn(newPhone.ports.syncStore.cloud);
      await syncInOrder(oldTablet);
      await updateItem(oldTablet, DAY, { title: 'Kyoto' });
      await updateItem(oldPhone, DAY, { title: 'Osaka' });
      await syncInOrder(oldTablet, oldPhone);
    });

    test('follows its original into the Archive after a pull', async () => {
      await syncInOrder(newPhone);
      await moveItem(newPhone, DAY, 'archive');
      expect(await listTrashed(newPhone, 'day')).toMatchObject([PROTECTED_COPY]);
    });

    test('follows its original into the Archive after the update and a sync', async () => {
      const updatedPhone = await updateOldPhone();
      await syncInOrder(updatedPhone);
      await moveItem(updatedPhone, DAY, 'archive');
      expect(await listTrashed(updatedPhone, 'day')).toMatchObject([PROTECTED_COPY]);
    });

    test('is protected by the update if its original is already archived', async () => {
      await version1.moveItem(oldPhone, DAY, 'archive');
      expect(await listTrashed(await updateOldPhone(), 'day')).toMatchObject([PROTECTED_COPY]);
    });

    test('is protected when a backup brings it with its archived original', async () => {
      await version1.moveItem(oldPhone, DAY, 'archive');
      const records = Object.fromEntries(BACKUP_KINDS.map((kind) => [kind, []]));
      records.day = (await oldPhone.library.select('day')).map((day) =>
        upgradeRecord('day', 1, day),
      );
      const otherPhone = await createSignedInDevice();
      await otherPhone.library.write(
        (tx) => mergeRecords(tx, { version: 1, records } as never, createTask()),
        'import',
      );
      expect(await listTrashed(otherPhone, 'day')).toMatchObject([PROTECTED_COPY]);
    });

    test('can still be restored on version 1 after version 2 has linked it', async () => {
      await syncInOrder(newPhone);
      const [{ id }] = await listTrashed(oldPhone, 'day');
      await version1.moveItem(oldPhone, { kind: 'day', id }, 'restore');
      await syncInOrder(oldPhone, newPhone);
      expect(await newPhone.library.get('day', id)).toMatchObject({ state: 'active' });
    });
  });

  test('a restore wins over the purge of version 1', async () => {
    await version1.moveItem(oldPhone, DAY, 'trash');
    await syncInOrder(oldPhone, newPhone);
    await moveItem(newPhone, DAY, 'restore');
    await advanceClocks(31 * DAY_MS);
    await version1.removeExpiredData(oldPhone);
    await syncInOrder(oldPhone, newPhone);
    expect(await readItem(newPhone, DAY)).toMatchObject({ state: 'active' });
  });

  test('a deletion for good on version 1 applies without a copy', async () => {
    await version1.moveItem(oldPhone, GOAL, 'trash');
    await version1.deleteForever(oldPhone, [GOAL]);
    await syncInOrder(oldPhone, newPhone);
    expect(await newPhone.library.select('goal')).toEqual([]);
  });

  test('a deletion for good on version 1 keeps a Goal with an unseen check-in', async () => {
    await setCheckIn(newPhone, GOAL.id, '2027-01-07', true);
    await version1.moveItem(oldPhone, GOAL, 'trash');
    await version1.deleteForever(oldPhone, [GOAL]);
    await syncInOrder(oldPhone, newPhone);
    expect(await listTrashed(newPhone, 'goal')).toMatchObject([{ copyOf: GOAL.id }]);
  });

  test('a backdated import of version 1 becomes an import at its real time', async () => {
    const { records } = await version1.importContent(oldPhone, 'title,date\nVisa,2027-05-01');
    const day = await readItem(await updateOldPhone(), { kind: 'day', id: records.day[0].id });
    expect(day.history.base).toMatchObject({ source: 'import', at: '2027-01-07T12:01:00.000Z' });
  });

  test('a 40-character title that version 1 stored with half an emoji syncs after the update', async () => {
    await updateItem(oldPhone, DAY, { title: `${'a'.repeat(39)}\uD83D` });
    await syncInOrder(await updateOldPhone(), newPhone);
    expect((await readItem(newPhone, DAY)).title).toBe(`${'a'.repeat(39)}\uFFFD`);
  });

  test.each([
    ['promotes a value kept in `extra`', { occasion: 'birthday' }, { occasion: 'birthday' }],
    ['replaces an invalid value in `extra`', { occasion: 'wedding' }, { occasion: 'event' }],
    ['keeps an unknown field', { sticker: 'star' }, { sticker: 'star' }],
  ])('the update %s', async (_name, extra, expected) => {
    await updateItem(oldPhone, DAY, extra);
    expect(await readItem(await updateOldPhone(), DAY)).toMatchObject(expected);
  });

  test('after its update, the older device has the changes of both', async () => {
    await updateItem(newPhone, DAY, { occasion: 'birthday' });
    await updateItem(oldPhone, DAY, { pinned: true });
    await syncInOrder(newPhone, oldPhone);
    const updatedPhone = await updateOldPhone();
    await syncInOrder(updatedPhone, newPhone, updatedPhone);
    expect(await updatedPhone.library.select('day')).toMatchObject([
      { occasion: 'birthday', pinned: true },
    ]);
    expect(await readItem(updatedPhone, DAY)).toEqual(await readItem(newPhone, DAY));
  });
});
