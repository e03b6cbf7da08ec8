import { readFileSync } from 'node:fs';

import JSZip from 'jszip';

import { MAX_DATA_SIZE, MAX_PHOTO_SIZE } from '@/domain/backup/format';
import { normalizeInstant } from '@/domain/backup/record-mapping';
import { DEFAULT_TIMELINE_ID } from '@/domain/records/ids';
import { describeError } from '@/services/errors';
import { createPhone } from '@/test/support/phone';
import { writeTempFile } from '@/test/support/scratch';

import { createSamplePhone } from './sample-library';
import { exportToFile, modifyBackup, parseBackupData, prepareFile } from './support';

describe('the error names its cause', () => {
  let phone;
  let backupPath;
  beforeAll(async () => {
    phone = await createPhone();
    backupPath = await exportToFile(await createSamplePhone());
  });

  function getErrorText(path) {
    return prepareFile(phone, path).catch((error) => describeError(phone.language().t, error));
  }

  test.each(['', 'Shopping list'])('a text file containing "%s"', async (text) => {
    expect(await getErrorText(writeTempFile(text))).toMatch("isn't a backup");
  });

  test('a truncated file', async () => {
    const path = writeTempFile(readFileSync(backupPath).subarray(0, 900));
    expect(await getErrorText(path)).toMatch('The end of the file is missing');
  });

  test.each([
    ["isn't a backup", 'Habits.csv', 'Name'],
    ["isn't a backup", 'data.json', '[]'],
    ["isn't valid JSON", 'data.json', '{"format":'],
    ["isn't saved as UTF-8", 'data.json', Buffer.from('\ufeff{}', 'utf16le')],
  ])('a zip whose content %s (%s)', async (expected, name, content) => {
    const archive = await new JSZip().file(name, content).generateAsync({ type: 'uint8array' });
    expect(await getErrorText(writeTempFile(archive))).toMatch(expected);
  });

  test.each([
    [
      'invalid “nested”',
      (data) => (data.days[0].nested = JSON.parse('['.repeat(99) + ']'.repeat(99))),
    ],
    ['Update the app', (data) => (data.version = 99)],
    ['“goals” in its data.json is missing', (data) => delete data.goals],
    ['“settings.archiveLock”', (data) => (data.settings.archiveLock = 'true')],
    [
      'Item 2 of “days” has a missing or invalid “date”',
      (data) => (data.days[1].date = '2027-02-30'),
    ],
    [
      'invalid “date”',
      (data) => (data.days[0] = { ...data.days[0], date: '17/02/2026', lunarDay: null }),
    ],
    ['invalid “state”', (data) => delete data.days[0].state],
    ['invalid “targetAt”', (data) => (data.moments[0].targetAt = '2027-02-30T10:00:00Z')],
    ['invalid “updatedAt”', (data) => (data.goals[0].updatedAt = '2027-01-01T10:00:00')],
    ['invalid “id”', (data) => (data.photos[0].id = '../library')],
    ['Item 3 of “days” appears twice', (data) => data.days.push(data.days[0])],
    ['It lacks 1 of its photos', (_, zip) => zip.remove('photos/cover.jpg')],
    ['more than one backup', (_, zip) => zip.file('older/data.json', '{}')],
  ])('%s', async (expected, modify) => {
    expect(await getErrorText(await modifyBackup(backupPath, modify))).toMatch(expected);
  });

  test.each([
    ['data.json', MAX_DATA_SIZE, 'larger than 128 MB'],
    ['photos/sunset.jpg', MAX_PHOTO_SIZE, 'larger than 64 MB'],
  ])('an oversized %s', async (name, maxSize, expected) => {
    const archive = readFileSync(backupPath);
    // In a central header, the uncompressed size is 22 bytes before the name.
    archive.writeUInt32LE(maxSize + 1, archive.lastIndexOf(name) - 22);
    expect(await getErrorText(writeTempFile(archive))).toMatch(expected);
  });
});

describe('a data.json without optional fields', () => {
  const minimalData = readFileSync('test/fixtures/version-1/minimal-data.json');
  let records;
  beforeAll(async () => {
    ({ records } = await parseBackupData(minimalData));
  });

  test('may start with a byte order mark', async () => {
    const bytes = Buffer.concat([Buffer.from('\ufeff'), minimalData]);
    expect((await parseBackupData(bytes)).records).toEqual(records);
  });

  test('derives the lunar month and day from the date', () => {
    expect(records.day).toMatchObject([{ lunarMonth: 8, lunarDay: 15 }]);
  });

  test('converts instants to UTC', () => {
    expect(records.moment[0].targetAt).toBe('2027-03-01T02:20:30.000Z');
  });

  test('derives a check-in id from its goal and day', () => {
    expect(records.checkIn[0].id).toBe('read_2027-01-05');
  });

  test('merges a default timeline with another id into the Default Timeline', () => {
    expect(records.timeline).toEqual([]);
    expect(records.entry[0].timelineId).toBe(DEFAULT_TIMELINE_ID);
  });

  test('ignores localUri', () => {
    expect(records.photo[0].localUri).toBe('beach.jpg');
  });
});

test.each(['2027-03-01T02:20Z', '2027-03-01 02:20:00.000Z', '2027-03-01T10:20:00.000000+0800'])(
  'normalizes the instant %s',
  (instant) => {
    expect(normalizeInstant(instant)).toBe('2027-03-01T02:20:00.000Z');
  },
);
