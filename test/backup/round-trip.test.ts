import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import fc from 'fast-check';
import which from 'which';

import { isoInstant } from '@/domain/calendar/local-time';
import { photoIdsOf } from '@/domain/records/items';
import { REPEATS } from '@/domain/records/kinds';
import { anyDate, anyInstant } from '@/test/support/arbitraries';
import { generateBytes } from '@/test/support/bytes';
import { createPhone } from '@/test/support/phone';
import { sourceOfPath } from '@/test/support/ports/files';
import { addLunarFields, updateItem } from '@/test/support/records';
import { makeScratchFolder } from '@/test/support/scratch';
import { createSyncedPair, readItem, syncInOrder } from '@/test/sync/support/devices';

import { createSamplePhone, generatePhoto } from './sample-library';
import { exportToFile, importFile, readState } from './support';

const NOW = '2027-01-07T12:00:00.000Z';

async function importOnNewPhone(path) {
  const phone = await createPhone({ now: NOW });
  await importFile(phone, path);
  return readState(phone);
}

const createTextArbitrary = (maxLength) =>
  fc
    .oneof(fc.string({ unit: 'binary', maxLength }), fc.string({ unit: 'binary-ascii', maxLength }))
    .filter((text) => !text.includes('\0'));
const anyTitle = createTextArbitrary(20).filter((text) => text.trim() !== '');
const anyText = createTextArbitrary(300);
const anyState = fc.constantFrom(
  { state: 'active' },
  { state: 'archived' },
  { state: 'trashed', trashedFrom: 'active', trashedAt: NOW },
  { state: 'trashed', trashedFrom: 'archived', trashedAt: NOW },
);

function createItemsArbitrary(fields) {
  return fc.array(
    fc.tuple(fc.record(fields), anyState).map(([item, state]) => ({ ...item, ...state })),
  );
}

const anyLibrary = fc.record({
  categories: fc.array(fc.record({ name: anyTitle, sortIndex: fc.maxSafeInteger() })),
  timelines: fc.array(fc.record({ name: anyTitle })),
  days: createItemsArbitrary({
    title: anyTitle,
    date: anyDate,
    isLunar: fc.boolean(),
    yearKnown: fc.boolean(),
    pinned: fc.boolean(),
    repeat: fc.constantFrom(...REPEATS),
    note: fc.option(anyText),
    categoryId: fc.option(fc.uuid()),
    coverImageId: fc.option(fc.uuid()),
    reminderOffsets: fc.uniqueArray(fc.nat(30)),
    fieldFromNewerVersion: anyText,
  }).map((days) => days.map(addLunarFields)),
  moments: createItemsArbitrary({ title: anyTitle, targetAt: anyInstant.map(isoInstant) }),
  entries: createItemsArbitrary({
    date: anyDate,
    text: anyText,
    photoIds: fc.array(fc.uuid(), { maxLength: 3 }),
  }),
  goals: createItemsArbitrary({ title: anyTitle, startDate: anyDate }),
  checkIns: fc.array(fc.record({ goalId: fc.uuid(), day: anyDate })),
});

test('any library survives export and import', () =>
  fc.assert(
    fc.asyncProperty(anyLibrary, async (records) => {
      const photoIds = [...new Set([...records.days, ...records.entries].flatMap(photoIdsOf))];
      const phone = await createPhone({ now: NOW });
      await phone.seed(
        { ...records, photos: photoIds.map((id) => ({ id })) },
        photoIds.map(generatePhoto),
      );
      const expected = await readState(phone);
      expect(await importOnNewPhone(await exportToFile(phone))).toEqual(expected);
    }),
    { numRuns: 20 },
  ));

test('the history of edits on two devices survives export and import', async () => {
  const checkIn = { kind: 'checkIn', id: 'run_2027-01-01' };
  const { phone, tablet, advanceClocks } = await createSyncedPair();
  await updateItem(phone, checkIn, { amount: 3 });
  await advanceClocks();
  await updateItem(tablet, checkIn, { note: 'Rain' });
  await updateItem(tablet, checkIn, { note: 'Heavy rain' });
  await syncInOrder(tablet, phone);

  const newPhone = await createPhone();
  await importFile(newPhone, await exportToFile(phone));
  expect(await readItem(newPhone, checkIn)).toEqual(await readItem(phone, checkIn));
});

test('a collection of several pages survives export and import', async () => {
  const phone = await createPhone();
  await phone.seed({
    checkIns: Array.from({ length: 1001 }, (_, index) => ({
      goalId: `goal-${index}`,
      day: '2027-01-01',
    })),
  });
  const expected = await readState(phone);
  expect(await importOnNewPhone(await exportToFile(phone))).toEqual(expected);
});

describe('photos are streamed', () => {
  const PHOTO_SIZE = 100_000;
  const photoIds = ['a', 'b', 'c'];
  let phone;
  beforeEach(async () => {
    phone = await createPhone();
    const records = {
      photos: photoIds.map((id) => ({ id })),
      entries: [{ date: '2027-01-01', photoIds }],
    };
    await phone.seed(records, [generateBytes('photo', PHOTO_SIZE)]);
  });

  test('export writes each photo before reading the next', async () => {
    const { files } = phone.ports;
    const readFile = files.read;
    let operations = '';
    files.beforeWrite = () => (operations += 'W');
    files.read = (path) => {
      operations += 'R';
      return readFile(path);
    };
    await exportToFile(phone);
    expect(operations).toMatch(/^W(RW+){3}$/);
  });

  test('import writes each photo before reading the next', async () => {
    const path = await exportToFile(phone);
    const source = sourceOfPath(path);
    let operations = '';
    function read(offset, length) {
      if (length >= PHOTO_SIZE) operations += 'R';
      return source.read(offset, length);
    }
    const targetPhone = await createPhone();
    targetPhone.ports.documents.open = async () => ({ ...source, read });
    targetPhone.ports.files.beforeWrite = () => (operations += 'W');
    await importFile(targetPhone, path);
    expect(operations).toMatch(/^(RW+){3}$/);
  });
});

const hasInfoZip = ['zip', 'unzip'].every((command) => which.sync(command, { nothrow: true }));

(hasInfoZip ? describe : describe.skip)('with the zip and unzip commands', () => {
  let expected;
  let backupPath;
  beforeAll(async () => {
    const phone = await createSamplePhone({ now: NOW });
    expected = await readState(phone);
    backupPath = await exportToFile(phone);
  });

  test('unzip -t accepts an export', () => {
    expect(execFileSync('unzip', ['-t', backupPath], { encoding: 'utf8' })).toMatch('No errors');
  });

  test.each([
    ['at the root', '我的 backup', []],
    ['inside a directory', '.', []],
    ['uncompressed', '.', ['-0']],
    ['as ZIP64', '.', ['-fz']],
    ['with data descriptors', '.', ['-fd']],
  ])('a backup re-zipped %s imports', async (_, workingDirectory, flags) => {
    const directory = makeScratchFolder();
    const outputPath = join(makeScratchFolder(), 'archive.zip');
    execFileSync('unzip', ['-q', backupPath, '-d', join(directory, '我的 backup')]);
    execFileSync('zip', ['-qr', ...flags, outputPath, '.'], {
      cwd: join(directory, workingDirectory),
    });
    expect(await importOnNewPhone(outputPath)).toEqual(expected);
  });
});
