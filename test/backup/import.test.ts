import { CancellationError, createTask } from '@/services/task';
import { createPhone } from '@/test/support/phone';
import { updateItem } from '@/test/support/records';
import { createTaskCancelledAt } from '@/test/support/tasks';

import { createSamplePhone, generatePhoto, PHOTO_IDS } from './sample-library';
import { exportToFile, importFile, modifyBackup, prepareFile, readState } from './support';

const IMPORT_TIME = '2027-06-01T08:00:00.000Z';

let sourcePhone;
let emptyPhone;
let backupPath;
beforeEach(async () => {
  sourcePhone = await createSamplePhone();
  emptyPhone = await createPhone({ now: IMPORT_TIME });
  backupPath = await exportToFile(sourcePhone);
  sourcePhone.ports.clock.set(IMPORT_TIME);
});

describe('preview', () => {
  test('counts added, replaced and unchanged records', async () => {
    await updateItem(sourcePhone, { kind: 'day', id: 'trip' }, { title: 'Edited' });
    await sourcePhone.library.write((tx) => tx.erase('entry', ['first']));
    const { summary } = await prepareFile(sourcePhone, backupPath);
    expect(summary.counts).toMatchObject({
      day: { added: 0, replaced: 1, unchanged: 1 },
      entry: { added: 1, replaced: 0, unchanged: 1 },
      photo: { added: 0, replaced: 0, unchanged: 3 },
    });
  });

  test('counts the replaced records that are newer on this device', async () => {
    const phone = await createPhone({ now: '2026-01-01T00:00:00Z' });
    await phone.seed({ days: [{ id: 'trip', title: 'Older', date: '2027-01-17' }] });
    phone.ports.clock.set(IMPORT_TIME);
    await phone.seed({ goals: [{ id: 'read', title: 'Newer' }] });
    expect((await prepareFile(phone, backupPath)).summary.newerCount).toBe(1);
  });

  test('includes what a pull brings', async () => {
    emptyPhone.sync.pullNow = () => emptyPhone.seed({ goals: [{ id: 'read', title: 'Pulled' }] });
    expect((await prepareFile(emptyPhone, backupPath)).summary.counts.goal.replaced).toBe(1);
  });

  test('discarding it changes nothing', async () => {
    const expected = await readState(emptyPhone);
    await (await prepareFile(emptyPhone, backupPath)).discard();
    expect(await readState(emptyPhone)).toEqual(expected);
  });
});

describe('records', () => {
  test('a record with the same id is replaced and restamped', async () => {
    await updateItem(sourcePhone, { kind: 'day', id: 'trip' }, { title: 'Edited' });
    await importFile(sourcePhone, backupPath);
    expect(await sourcePhone.library.get('day', 'trip')).toMatchObject({
      title: 'Trip 👨‍👩‍👧',
      updatedAt: '2027-06-01T08:00:00.001Z',
    });
  });

  test('a permanently deleted record is stamped later than its tombstone', async () => {
    await sourcePhone.library.write((tx) => tx.erase('entry', ['first']));
    await importFile(sourcePhone, backupPath);
    expect((await sourcePhone.library.get('entry', 'first')).updatedAt).toBe(
      '2027-06-01T08:00:00.001Z',
    );
  });

  test('an identical record is not rewritten', async () => {
    const expected = await sourcePhone.library.select('day');
    await importFile(sourcePhone, backupPath);
    expect(await sourcePhone.library.select('day')).toEqual(expected);
  });

  test('a record that the file lacks is kept', async () => {
    await emptyPhone.seed({ days: [{ id: 'local', title: 'Local', date: '2027-07-01' }] });
    await importFile(emptyPhone, backupPath);
    expect(await emptyPhone.library.get('day', 'local')).toBeDefined();
  });

  test('a trashed item gets a new retention period', async () => {
    for (const phone of [emptyPhone, sourcePhone]) {
      await importFile(phone, backupPath);
      expect((await phone.library.get('moment', 'launch')).trashedAt).toBe(IMPORT_TIME);
    }
  });

  test('imported records are queued for sync', async () => {
    await importFile(emptyPhone, backupPath);
    const query = 'SELECT kind, id FROM outbox ORDER BY kind, id';
    expect(await emptyPhone.library.all(query)).toEqual(await sourcePhone.library.all(query));
  });
});

describe('photos', () => {
  test('a declared missing photo is accepted and reported', async () => {
    await sourcePhone.ports.files.remove('photos/cover.jpg');
    const summary = await importFile(emptyPhone, await exportToFile(sourcePhone));
    expect(summary.missingPhotoCount).toBe(1);
  });

  test('a corrupt stored file is replaced', async () => {
    await sourcePhone.ports.files.write('photos/cover.jpg', new Uint8Array(300));
    await importFile(sourcePhone, backupPath);
    expect(await sourcePhone.ports.files.read('photos/cover.jpg')).toEqual(generatePhoto('cover'));
  });

  test('a restored file emits photoArrived', async () => {
    const listener = jest.fn();
    sourcePhone.events.on('photoArrived', listener);
    await sourcePhone.ports.files.remove('photos/cover.jpg');
    await importFile(sourcePhone, backupPath);
    expect(listener.mock.calls).toEqual([['cover']]);
  });

  test('files are protected from the sweep until the commit', async () => {
    const preparedImport = await prepareFile(emptyPhone, backupPath);
    expect(PHOTO_IDS.filter(emptyPhone.photos.isHeld)).toEqual(PHOTO_IDS);
    await preparedImport.commit(createTask());
    expect(PHOTO_IDS.filter(emptyPhone.photos.isHeld)).toEqual([]);
  });
});

describe('settings', () => {
  test('can turn Archive Lock on', async () => {
    const path = await modifyBackup(backupPath, (data) => (data.settings.archiveLock = true));
    await importFile(emptyPhone, path);
    expect(emptyPhone.settings.current().archiveLock).toBe(true);
  });

  test('cannot turn Archive Lock off', async () => {
    await emptyPhone.lock.enable();
    await importFile(emptyPhone, backupPath);
    expect(emptyPhone.lock.isLocked()).toBe(true);
  });

  test('cannot reopen Welcome', async () => {
    await emptyPhone.settings.update({ onboarded: true });
    await importFile(emptyPhone, backupPath);
    expect(emptyPhone.settings.current().onboarded).toBe(true);
  });
});

describe('cancellation', () => {
  test('cancelling authentication gives no preview', async () => {
    await emptyPhone.lock.enable();
    emptyPhone.ports.deviceLock.nextResult = 'cancelled';
    await expect(prepareFile(emptyPhone, backupPath)).rejects.toThrow(CancellationError);
  });

  test.each([5, 60, 100])('at %i%% of validation changes nothing', async (percent) => {
    const expected = await readState(emptyPhone);
    const result = prepareFile(emptyPhone, backupPath, createTaskCancelledAt(percent));
    await expect(result).rejects.toThrow(CancellationError);
    expect(await readState(emptyPhone)).toEqual(expected);
  });

  test.each([20, 60, 100])('at %i%% of the commit changes nothing', async (percent) => {
    const expected = await readState(emptyPhone);
    const { commit } = await prepareFile(emptyPhone, backupPath);
    await expect(commit(createTaskCancelledAt(percent))).rejects.toThrow(CancellationError);
    expect(await readState(emptyPhone)).toEqual(expected);
  });
});
