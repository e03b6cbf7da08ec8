import { truncateSync } from 'node:fs';

import { MAX_DATA_SIZE, MAX_PHOTO_SIZE } from '@/domain/backup/format';
import { shareBackup } from '@/services/backup/export';
import { encodeBackupData } from '@/services/backup/snapshot';
import { NONCE_SIZE, TAG_SIZE } from '@/services/ports/cipher';
import { CancellationError, createTask } from '@/services/task';
import { updateItem } from '@/test/support/records';
import { createTaskCancelledAt } from '@/test/support/tasks';

import { createSamplePhone } from './sample-library';
import { exportToFile, loadBackup } from './support';

let phone;
beforeEach(async () => {
  phone = await createSamplePhone();
});

async function exportAndLoad() {
  return loadBackup(await exportToFile(phone));
}

async function expectNoExport() {
  expect(phone.ports.sharing.shared).toEqual([]);
  expect(await phone.ports.files.list('scratch')).toEqual([]);
}

test('shares a dated .daymark file', async () => {
  expect(await exportToFile(phone)).toMatch(/Countdown-Memory-2027-01-07-\d{6}\.daymark$/);
});

test('writes data.json and one entry per photo', async () => {
  const { zip } = await exportAndLoad();
  expect(Object.keys(zip.files).sort()).toEqual([
    'data.json',
    'photos/beach.jpg',
    'photos/cover.jpg',
    'photos/sunset.jpg',
  ]);
});

test('writes the documented top-level fields, and so no entitlement', async () => {
  const { data } = await exportAndLoad();
  expect(Object.keys(data).join(' ')).toBe(
    'format version exportedAt settings categories days moments timelines entries photos goals checkIns cardStyles',
  );
});

test('identifies a card style by itemId', async () => {
  expect((await exportAndLoad()).data.cardStyles).toMatchObject([{ itemId: 'trip' }]);
});

test('omits fields that hold their default', async () => {
  const { data } = await exportAndLoad();
  expect(Object.keys(data.checkIns[0]).sort()).toEqual(['createdAt', 'day', 'goalId', 'updatedBy']);
});

test('omits a photo that no item references', async () => {
  await updateItem(phone, { kind: 'day', id: 'trip' }, { coverImageId: null });
  const { zip, data } = await exportAndLoad();
  expect(data.photos.map(({ id }) => id)).toEqual(['beach', 'sunset']);
  expect(zip.file('photos/cover.jpg')).toBeNull();
});

test('reports a photo that is unavailable', async () => {
  await phone.ports.files.remove('photos/cover.jpg');
  expect(await shareBackup(phone, createTask())).toMatchObject({ missingPhotoCount: 1 });
});

test.each([0, MAX_PHOTO_SIZE - NONCE_SIZE - TAG_SIZE + 1])(
  'declares a photo of %i bytes as missing',
  async (size) => {
    truncateSync(await phone.ports.files.uri('photos/cover.jpg'), size);
    expect((await exportAndLoad()).data.missingPhotos).toEqual(['cover']);
  },
);

test('refuses to write a data.json that import would reject', () => {
  const snapshot = { collectionChunks: [new Uint8Array(MAX_DATA_SIZE)], photoIds: [] };
  expect(() => encodeBackupData(phone, snapshot, [])).toThrow('backup.export.tooMuchText');
});

test('deletes the previous export', async () => {
  await exportToFile(phone);
  phone.ports.clock.set('2027-01-08T12:00:00Z');
  await exportToFile(phone);
  expect(await phone.ports.files.list('scratch')).toEqual([expect.stringContaining('2027-01-08')]);
});

test.each([1, 50, 100])('cancelling at %i%% leaves nothing behind', async (percent) => {
  await expect(exportToFile(phone, createTaskCancelledAt(percent))).rejects.toThrow(
    CancellationError,
  );
  await expectNoExport();
});

test('a full disk leaves nothing behind', async () => {
  let writeCount = 0;
  phone.ports.files.beforeWrite = () => {
    if (++writeCount > 3) throw new Error('ENOSPC');
  };
  await expect(exportToFile(phone)).rejects.toThrow('ENOSPC');
  await expectNoExport();
});

describe('with Archive Lock on', () => {
  beforeEach(async () => {
    await phone.lock.enable();
    phone.lock.start();
  });

  test('cancelling authentication exports nothing', async () => {
    phone.ports.deviceLock.nextResult = 'cancelled';
    await expect(exportToFile(phone)).rejects.toThrow(CancellationError);
    await expectNoExport();
  });

  test('authenticates once', async () => {
    await exportToFile(phone);
    expect(phone.ports.deviceLock.promptCount).toBe(1);
  });

  test('authenticates again before sharing if the app was in the background', async () => {
    function leaveAndReturn() {
      phone.ports.lifecycle.become('background');
      phone.ports.lifecycle.become('active');
      phone.ports.deviceLock.nextResult = 'cancelled';
    }
    await expect(exportToFile(phone, createTask({ onProgress: leaveAndReturn }))).rejects.toThrow(
      CancellationError,
    );
    await expectNoExport();
  });
});
