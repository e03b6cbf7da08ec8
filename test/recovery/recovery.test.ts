import fs from 'node:fs';

import { KINDS } from '@/domain/records/kinds';
import { removeExpiredData } from '@/services/cleanup';
import { moveItem } from '@/services/items/move';
import { recoverLibrary, retryLibrary } from '@/services/recovery/restore';
import { takeSnapshot } from '@/services/recovery/snapshot';
import { createPhone } from '@/test/support/phone';
import {
  createSyncedPair,
  DAY,
  ENTRY,
  eraseItem,
  LIBRARY,
  PHOTO_BYTES,
  readItem,
  readPhoto,
  syncInOrder,
} from '@/test/sync/support/devices';

import {
  createPhoneWithPhoto,
  createPhoneWithSnapshot,
  deleteFile,
  overwritePage,
  PAGE_SIZE,
  relaunchDamaged,
  truncateFile,
} from './support';

const LATER_ENTRY = {
  photos: [{ id: 'hill' }],
  entries: [{ id: 'hike', date: '2027-01-07', text: 'Hike', photoIds: ['hill'] }],
};

const readAllRecords = ({ library }) =>
  Promise.all(KINDS.map((kind) => library.select(kind, 'ORDER BY id')));

async function damageAndRecover(phone, damageFile?) {
  const damaged = await relaunchDamaged(phone, damageFile);
  await recoverLibrary(damaged);
  return damaged;
}

describe('detection', () => {
  test.each([deleteFile, truncateFile])('%p beside photos is a loss', async (damageFile) => {
    const phone = await relaunchDamaged(await createPhoneWithPhoto(), damageFile);
    expect(phone.library.getDamage()).toBe('missing');
  });

  test('a missing database beside only a snapshot is a loss', async () => {
    const original = await createPhoneWithSnapshot({ ...LIBRARY, photos: [], entries: [] });
    expect((await relaunchDamaged(original, deleteFile)).library.getDamage()).toBe('missing');
  });

  test('a missing database alone is a fresh install', async () => {
    expect((await relaunchDamaged(await createPhone(), deleteFile)).library.getDamage()).toBeNull();
  });

  test('a database from a newer version is not damage', async () => {
    const original = await createPhoneWithSnapshot();
    await original.library.all('PRAGMA user_version = 99');
    expect((await relaunchDamaged(original, () => {})).library.getDamage()).toBeNull();
  });

  test('a row that is not valid JSON is damage', async () => {
    const phone = await createPhoneWithPhoto();
    await phone.library.all("UPDATE days SET history = '{'");
    await expect(readItem(phone, DAY)).rejects.toMatchObject({ damage: 'corrupt' });
  });

  test('a retry on a file that is still damaged is rejected', async () => {
    const phone = await relaunchDamaged(await createPhoneWithPhoto());
    await expect(retryLibrary(phone)).rejects.toThrow('recovery.stillDamaged');
  });
});

test.each([0x00, 0xff])(
  'every page overwritten with byte %d ends in a complete, writable library',
  async (byte) => {
    const longEntry = { ...LIBRARY.entries[0], text: 'Picnic '.repeat(500) };
    let phone = await relaunchDamaged(
      await createPhoneWithSnapshot({ ...LIBRARY, entries: [longEntry] }),
      () => {},
    );
    const records = await readAllRecords(phone);
    const bytes = fs.readFileSync(phone.ports.database.path);

    for (let pageIndex = 0; pageIndex < bytes.length / PAGE_SIZE; pageIndex++) {
      phone = await relaunchDamaged(phone, (path) => {
        fs.writeFileSync(path, bytes);
        overwritePage(path, pageIndex, byte);
      });
      try {
        await takeSnapshot(phone);
        await readAllRecords(phone);
        await phone.library.verify();
      } catch (error) {
        expect(error).toMatchObject({ damage: 'corrupt' });
        await recoverLibrary(phone);
      }
      expect(await readAllRecords(phone)).toEqual(records);
      await moveItem(phone, DAY, 'trash');
    }
  },
  60_000,
);

describe('photos', () => {
  test('are not swept after starting with an empty database', async () => {
    const phone = await damageAndRecover(await createPhoneWithPhoto(), deleteFile);
    await removeExpiredData(phone);
    expect(await readPhoto(phone, 'lake')).toEqual(PHOTO_BYTES);
  });

  test('that are newer than the snapshot are not swept', async () => {
    const original = await createPhoneWithSnapshot();
    await original.seed(LATER_ENTRY, [PHOTO_BYTES]);
    const phone = await damageAndRecover(original);
    await removeExpiredData(phone);
    expect(await readPhoto(phone, 'hill')).toEqual(PHOTO_BYTES);
  });

  test('are not swept when an older database is put in place from outside', async () => {
    const original = await createPhoneWithSnapshot();
    await original.seed(LATER_ENTRY, [PHOTO_BYTES]);
    const olderPath = original.ports.database.getPath('snapshot');
    const phone = await relaunchDamaged(original, (path) => fs.copyFileSync(olderPath, path));
    await removeExpiredData(phone);
    expect(await readPhoto(phone, 'hill')).toEqual(PHOTO_BYTES);
  });

  test('are still deleted with their item after a recovery', async () => {
    const phone = await damageAndRecover(await createPhoneWithSnapshot());
    await eraseItem(phone, ENTRY);
    expect(await phone.ports.files.list('photos')).toEqual([]);
  });
});

describe('restoring', () => {
  test('sets the damaged file aside unchanged', async () => {
    const original = await createPhoneWithSnapshot();
    const { ports } = await damageAndRecover(original, (path) => fs.writeFileSync(path, 'garbage'));
    expect(fs.readFileSync(ports.database.getPath('damaged'), 'utf8')).toBe('garbage');
  });

  test('starts empty when the snapshot is damaged too', async () => {
    const original = await createPhoneWithSnapshot();
    overwritePage(original.ports.database.getPath('snapshot'), 3);
    expect(await (await damageAndRecover(original)).library.count('day')).toBe(0);
  });

  test('can be repeated after a failure', async () => {
    const phone = await relaunchDamaged(await createPhoneWithSnapshot());
    jest.spyOn(phone.ports.database, 'move').mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(recoverLibrary(phone)).rejects.toThrow('ENOSPC');
    await recoverLibrary(phone);
    expect(await readItem(phone, DAY)).toMatchObject({ title: 'Trip' });
  });

  test('hides an item that was archived after the snapshot', async () => {
    const original = await createPhoneWithSnapshot();
    await original.lock.enable();
    await moveItem(original, DAY, 'archive');
    const phone = await damageAndRecover(original);
    expect(phone.lock.hides(await readItem(phone, DAY))).toBe(true);
  });

  test('does not archive an item that left the Archive before the snapshot', async () => {
    const original = await createPhoneWithPhoto();
    await moveItem(original, DAY, 'archive');
    await moveItem(original, DAY, 'unarchive');
    await takeSnapshot(original);
    expect(await readItem(await damageAndRecover(original), DAY)).toMatchObject({
      state: 'active',
    });
  });

  test('changes the device id', async () => {
    const phone = await relaunchDamaged(await createPhoneWithSnapshot());
    const previousId = await phone.library.deviceId();
    await recoverLibrary(phone);
    expect(await phone.library.deviceId()).not.toBe(previousId);
  });

  test("makes sync pull this device's own later changes", async () => {
    const { phone: original } = await createSyncedPair();
    await takeSnapshot(original);
    await original.seed(LATER_ENTRY, [PHOTO_BYTES]);
    await syncInOrder(original);
    const phone = await damageAndRecover(original);
    await syncInOrder(phone);
    expect(await phone.library.get('entry', 'hike')).toMatchObject({ text: 'Hike' });
  });

  test('does not bring an erased archived item back to other devices', async () => {
    const { phone: original, tablet } = await createSyncedPair();
    await takeSnapshot(original);
    await moveItem(original, DAY, 'archive');
    await eraseItem(original, DAY);
    await syncInOrder(original, tablet);
    await syncInOrder(await damageAndRecover(original), tablet);
    expect(await tablet.library.count('day')).toBe(0);
  });
});
