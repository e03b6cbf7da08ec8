import { scryptSync } from 'node:crypto';
import { readFileSync } from 'node:fs';

import JSZip from 'jszip';

import { shareBackup } from '@/services/backup/export';
import { prepareImport } from '@/services/backup/import';
import { describeError } from '@/services/errors';
import { CancellationError, createTask } from '@/services/task';
import { decryptBytes } from '@/test/support/aes-gcm';
import { createPhone } from '@/test/support/phone';
import { createDocumentReference } from '@/test/support/ports/documents';

import { createSamplePhone } from './sample-library';
import { exportToFile, importFile, loadBackup, modifyBackup, readState } from './support';

const PASSWORD = 'caf\u00e9 密码 horse';
let plainPath;
let encryptedPath;

beforeAll(async () => {
  const phone = await createSamplePhone();
  plainPath = await exportToFile(phone);
  await shareBackup(phone, createTask(), PASSWORD);
  encryptedPath = phone.ports.sharing.shared.at(-1).path;
});

/** Cancels if `password` is wrong. */
async function importWithPassword(phone, path, password = PASSWORD) {
  const promptForPassword = async (tryPassword) =>
    (await tryPassword(password, createTask())) ?? Promise.reject(new CancellationError());
  const preparedImport = await prepareImport(
    phone,
    createDocumentReference(path),
    createTask(),
    promptForPassword,
  );
  await preparedImport.commit(createTask());
}

test('restores the same state as a plain backup, whichever way the password is composed', async () => {
  const [phone, referencePhone] = [await createPhone(), await createPhone()];
  await importWithPassword(phone, encryptedPath, PASSWORD.normalize('NFD'));
  await importFile(referencePhone, plainPath);
  expect(await readState(phone)).toEqual(await readState(referencePhone));
});

test('only the header is in plaintext', async () => {
  const { zip, data } = await loadBackup(encryptedPath);
  expect(Object.keys(zip.files).filter((name) => !name.endsWith('.enc'))).toEqual(['data.json']);
  expect(Object.keys(data)).toEqual(['format', 'version', 'encryption']);
  const photo = await (
    await loadBackup(plainPath)
  ).zip
    .file('photos/cover.jpg')
    .async('nodebuffer');
  expect(readFileSync(encryptedPath).includes(photo)).toBe(false);
});

test("Node's crypto decrypts the file as docs/backup-format.md describes", async () => {
  const { zip, data } = await loadBackup(encryptedPath);
  const { salt, N, r, p } = data.encryption;
  const key = scryptSync(PASSWORD, salt, 32, { N, r, p, maxmem: 2 ** 26 });
  const sealedData = await zip.file('data.zip.enc').async('nodebuffer');
  const dataArchive = await JSZip.loadAsync(decryptBytes(key, sealedData, Buffer.from('data.zip')));
  const { days } = JSON.parse(await dataArchive.file('data.json').async('string'));
  expect(days).toEqual((await loadBackup(plainPath)).data.days);
});

test('a wrong password yields no key and changes nothing', async () => {
  const phone = await createPhone();
  const stateBefore = await readState(phone);
  await expect(importWithPassword(phone, encryptedPath, 'wrong')).rejects.toThrow(
    CancellationError,
  );
  expect(await readState(phone)).toEqual(stateBefore);
});

const readEntry = (zip, name) => zip.file(name).async('nodebuffer');
const flipBit = (name) => (_data, zip) =>
  zip.file(
    name,
    readEntry(zip, name).then((bytes) => bytes.fill(bytes[13] ^ 1, 13, 14)),
  );

test.each([
  ['modified records', flipBit('data.zip.enc'), 'changed or damaged'],
  ['a modified photo', flipBit('photos/sunset.jpg.enc'), 'changed or damaged'],
  [
    'a swapped photo',
    (_data, zip) => zip.file('photos/sunset.jpg.enc', readEntry(zip, 'photos/cover.jpg.enc')),
    'changed or damaged',
  ],
  ['a missing photo', (_data, zip) => zip.remove('photos/cover.jpg.enc'), 'lacks 1 of its photos'],
  ['missing records', (_data, zip) => zip.remove('data.zip.enc'), '“data.zip.enc” is missing'],
  ['N = 2^18', (data) => (data.encryption.N = 2 ** 18), "doesn't support"],
  ['r = 1024', (data) => (data.encryption.r = 1024), "doesn't support"],
  ['p = 1000', (data) => (data.encryption.p = 1000), "doesn't support"],
])('a file with %s is refused and changes nothing', async (_name, modify, expected) => {
  const phone = await createPhone();
  const stateBefore = await readState(phone);
  const error = await importWithPassword(phone, await modifyBackup(encryptedPath, modify)).catch(
    (reason) => reason,
  );
  expect(describeError(phone.language().t, error)).toMatch(expected);
  expect(await readState(phone)).toEqual(stateBefore);
});

test('cancelling stops the key derivation', async () => {
  const controller = new AbortController();
  const percents = [];
  function onProgress(percent) {
    percents.push(percent);
    controller.abort();
  }
  // Each reading of the clock ends a slice, whatever the speed of the machine.
  let now = 0;
  const phone = await createPhone();
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (now += 10));
  const pendingExport = shareBackup(
    phone,
    createTask({ signal: controller.signal, onProgress }),
    PASSWORD,
  );
  await expect(pendingExport.finally(() => clock.mockRestore())).rejects.toThrow(CancellationError);
  expect(percents.at(-1)).toBeLessThan(5);
});
