import { CLEANUP_DELAY_MS, removeExpiredData, startLaunchCleanup } from '@/services/cleanup';
import { countTrash } from '@/services/items/trash';
import { createPhone } from '@/test/support/phone';
import { DAYS_UNTIL_PURGE, launchWeekly } from '@/test/support/retention';

import {
  EXPIRY_INSTANT,
  insertDraft,
  PHOTO_BYTES,
  TRASHED,
  TRASHED_ENTRY_WITH_PHOTO,
} from './support';

let phone;

beforeEach(async () => {
  phone = await createPhone();
});

function runCleanupAt(instant, pullResult = 'localOnly') {
  phone.ports.clock.set(instant);
  return removeExpiredData({ ...phone, sync: { pullNow: async () => pullResult } });
}

const listPhotoFiles = () => phone.ports.files.list('photos');

describe('the purge', () => {
  beforeEach(() => phone.seed(TRASHED_ENTRY_WITH_PHOTO, [PHOTO_BYTES]));

  test('keeps an item and its photo until 30 days have passed', async () => {
    await runCleanupAt('2027-02-06T11:59:59.999Z');
    expect(await countTrash(phone)).toBe(1);
    expect(await listPhotoFiles()).toEqual(['photo.jpg']);
  });

  test.each(['localOnly', 'pulled', 'failed'])(
    'takes an expired item out of the Trash after a pull result of %s',
    async (pullResult) => {
      await runCleanupAt(EXPIRY_INSTANT, pullResult);
      expect(await countTrash(phone)).toBe(0);
    },
  );

  test.each([
    ['localOnly', 0],
    ['pulled', 0],
    ['failed', 1],
  ])(
    'with a confirmed expiry and a pull result of %s, leaves %i rows',
    async (pullResult, expectedCount) => {
      await launchWeekly(phone, DAYS_UNTIL_PURGE - 1);
      await runCleanupAt('2027-02-13T12:00:00.000Z', pullResult);
      expect(await phone.library.count('entry')).toBe(expectedCount);
    },
  );

  test('frees the photos of a purged item', async () => {
    await launchWeekly(phone, DAYS_UNTIL_PURGE);
    expect(await listPhotoFiles()).toEqual([]);
  });

  test('includes locked items', async () => {
    await phone.seed({ goals: [{ ...TRASHED, trashedFrom: 'archived', title: 'Secret' }] });
    await phone.lock.enable();
    await launchWeekly(phone, DAYS_UNTIL_PURGE);
    expect(await phone.library.count('goal')).toBe(0);
  });
});

describe('the photo sweep', () => {
  beforeEach(() => phone.ports.files.write('photos/photo.jpg', PHOTO_BYTES));

  test('deletes a file that nothing refers to', async () => {
    await runCleanupAt(EXPIRY_INSTANT);
    expect(await listPhotoFiles()).toEqual([]);
  });

  test('drops a record that nothing refers to', async () => {
    await phone.seed({ photos: [{ id: 'photo' }] });
    await runCleanupAt(EXPIRY_INSTANT);
    expect(await phone.library.count('photo')).toBe(0);
  });

  test('keeps a file that an item refers to, even without a photo record', async () => {
    await phone.seed({ days: [{ title: 'Trip', date: '2027-01-17', coverImageId: 'photo' }] });
    await runCleanupAt(EXPIRY_INSTANT);
    expect(await listPhotoFiles()).toEqual(['photo.jpg']);
  });

  test('keeps a file that a draft refers to', async () => {
    await insertDraft(phone, 'entry', ['photo']);
    await runCleanupAt(EXPIRY_INSTANT);
    expect(await listPhotoFiles()).toEqual(['photo.jpg']);
  });

  test('keeps a file that an editor or an import holds', async () => {
    phone.photos.hold(['photo']);
    await runCleanupAt(EXPIRY_INSTANT);
    expect(await listPhotoFiles()).toEqual(['photo.jpg']);
  });
});

test('launch deletes the scratch files of the previous run only', async () => {
  const { clock, files } = phone.ports;
  await files.write('scratch/stale.daymark', PHOTO_BYTES);
  startLaunchCleanup(phone);
  await files.write('scratch/incoming.daymark', PHOTO_BYTES);
  await clock.advance(CLEANUP_DELAY_MS);
  expect(await files.list('scratch')).toEqual(['incoming.daymark']);
});
