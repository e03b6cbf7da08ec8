import { MAX_FIELD_SIZE } from '@/domain/backup/format';
import { getNewDraftKey, readDrafts, writeDraft } from '@/services/timeline/drafts';
import { createPhone } from '@/test/support/phone';
import { updateItem } from '@/test/support/records';

import { createSamplePhone } from './sample-library';
import { exportToFile, importFile, modifyBackup } from './support';

const HALF_EMOJI = '\uD83D';
const TITLE_PREFIX = 'a'.repeat(39);
const NESTED_VALUE = JSON.parse('['.repeat(400) + ']'.repeat(400));
const VERSION_1_BACKUP = 'test/fixtures/version-1/backup.daymark';

let phone;
let newPhone;

const transferLibrary = async () => importFile(newPhone, await exportToFile(phone));

beforeEach(async () => {
  phone = await createSamplePhone();
  newPhone = await createPhone();
});

describe('an unpaired surrogate', () => {
  test.each([
    ['day', 'trip', 'title', 40],
    ['category', 'family', 'name', 20],
    ['entry', 'first', 'text', 5000],
    ['goal', 'read', 'unit', 20],
    ['checkIn', 'read_2027-01-05', 'note', 25_000],
  ])('at the limit in %s %s %s is restored as U+FFFD', async (kind, id, name, limit) => {
    const prefix = 'a'.repeat(limit - 1);
    await updateItem(phone, { kind, id }, { [name]: prefix + HALF_EMOJI });
    await transferLibrary();
    expect((await newPhone.library.get(kind, id))[name]).toBe(`${prefix}\uFFFD`);
  });

  test.each([
    ['escaped', HALF_EMOJI],
    ['as version 1 stored it', '\uFFFD\uFFFD\uFFFD'],
  ])('in a version 1 backup, %s, is repaired', async (_, suffix) => {
    const path = await modifyBackup(VERSION_1_BACKUP, ({ days }) => {
      days.find(({ id }) => id === 'trip').title = TITLE_PREFIX + suffix;
    });
    await importFile(phone, path);
    await transferLibrary();
    expect((await newPhone.library.get('day', 'trip')).title).toBe(`${TITLE_PREFIX}\uFFFD`);
  });

  test('inside an unknown field is preserved', async () => {
    const tags = { [HALF_EMOJI]: [HALF_EMOJI] };
    await updateItem(phone, { kind: 'day', id: 'trip' }, { tags });
    await transferLibrary();
    expect(await newPhone.library.get('day', 'trip')).toMatchObject({ tags });
  });

  test('in a draft is preserved', async () => {
    const draft = { fields: { text: HALF_EMOJI }, photos: [], isPickerOpen: false };
    await writeDraft(phone, getNewDraftKey('entry'), draft);
    expect((await readDrafts(phone)).get(getNewDraftKey('entry'))).toEqual(draft);
  });
});

describe('outside the records', () => {
  const importModified = async (modify) =>
    importFile(newPhone, await modifyBackup(await exportToFile(phone), modify));

  test.each([
    ['a nested unknown field', (data) => (data.unknown = NESTED_VALUE)],
    ['a nested unknown setting', (data) => (data.settings.unknown = NESTED_VALUE)],
    ['an unpaired surrogate in a setting', (data) => (data.settings.accent = HALF_EMOJI)],
  ])('%s is ignored', async (_, modify) => {
    await importModified(modify);
    expect(newPhone.settings.current()).toEqual(phone.settings.current());
  });

  test.each([
    ['version', (data) => (data.version = NESTED_VALUE)],
    ['exportedAt', (data) => (data.exportedAt = NESTED_VALUE)],
    ['missingPhotos', (data) => (data.missingPhotos = NESTED_VALUE)],
    ['setting', (data) => (data.settings.dndStart = NESTED_VALUE)],
  ])('a nested %s is refused', async (_, modify) => {
    await expect(importModified(modify)).rejects.toThrow('backup.invalid.field');
  });
});

describe('export writes an importable file', () => {
  const updateTrip = (column, value) =>
    phone.library.write((tx) => tx.run(`UPDATE days SET ${column} = ? WHERE id = 'trip'`, [value]));

  test('without a stored field that is nested too deeply', async () => {
    await updateTrip('extra', JSON.stringify({ nested: NESTED_VALUE, flat: 1 }));
    await transferLibrary();
    expect(await newPhone.library.get('day', 'trip')).toMatchObject({ flat: 1 });
  });

  test.each([
    ['value', (text) => ({ oversized: [text] })],
    ['key', (text) => ({ [text]: 1 })],
  ])('without a stored field whose %s exceeds the size limit', async (_, createField) => {
    const extra = { ...createField('生'.repeat(MAX_FIELD_SIZE / 2)), flat: 1 };
    await updateTrip('extra', JSON.stringify(extra));
    await transferLibrary();
    expect(await newPhone.library.get('day', 'trip')).toMatchObject({ flat: 1 });
  });

  test('with a stored field at the size limit', async () => {
    const length = MAX_FIELD_SIZE - '""'.length;
    await updateTrip('extra', JSON.stringify({ largest: 'a'.repeat(length) }));
    await transferLibrary();
    expect((await newPhone.library.get('day', 'trip')).largest).toHaveLength(length);
  });

  test('without a stored record that fails its schema', async () => {
    await updateTrip('date', '2027-02-30');
    await transferLibrary();
    expect(await newPhone.library.select('day')).toMatchObject([{ id: 'new-year' }]);
  });
});
