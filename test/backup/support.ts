import { readFileSync } from 'node:fs';

import JSZip from 'jszip';

import { BACKUP_KINDS } from '@/domain/backup/format';
import { shareBackup } from '@/services/backup/export';
import { prepareImport, type PasswordPrompt } from '@/services/backup/import';
import { parseBackupJson, validateBackupData } from '@/services/backup/parse-data';
import { createTask } from '@/services/task';
import { hashBytes } from '@/test/support/bytes';
import { createDocumentReference } from '@/test/support/ports/documents';
import { writeTempFile } from '@/test/support/scratch';

const rejectPasswordPrompt = () => Promise.reject(new Error('Unexpected password prompt.'));

/** Returns the path of the shared file. */
export async function exportToFile(phone, task = createTask(), password?) {
  await shareBackup(phone, task, password);
  return phone.ports.sharing.shared.at(-1).path;
}

export function prepareFile(
  phone,
  path,
  task = createTask(),
  promptForPassword: PasswordPrompt = rejectPasswordPrompt,
) {
  return prepareImport(phone, createDocumentReference(path), task, promptForPassword);
}

export async function importFile(phone, path) {
  const preparedImport = await prepareFile(phone, path);
  await preparedImport.commit(createTask());
  return preparedImport.summary;
}

export async function parseBackupData(bytes) {
  return validateBackupData(await parseBackupJson(bytes, createTask()), createTask());
}

export async function loadBackup(path) {
  const zip = await JSZip.loadAsync(readFileSync(path));
  return { zip, data: JSON.parse(await zip.file('data.json').async('string')) };
}

/** Returns the path of a copy that `modify(data, zip)` has changed. */
export async function modifyBackup(path, modify) {
  const { zip, data } = await loadBackup(path);
  modify(data, zip);
  zip.file('data.json', JSON.stringify(data));
  return writeTempFile(await zip.generateAsync({ type: 'uint8array' }));
}

/** Everything that a backup covers, and any temporary files. */
export async function readState({ library, settings, ports: { files } }) {
  const records = {};
  for (const kind of BACKUP_KINDS) {
    // An import adds its own edit to `history`.
    records[kind] = (await library.select(kind, 'ORDER BY id')).map(
      ({ history, ...fields }) => fields,
    );
  }
  const photoHashes = {};
  for (const name of await files.list('photos')) {
    photoHashes[name] = hashBytes(await files.read(`photos/${name}`));
  }
  return {
    records,
    photoHashes,
    settings: settings.current(),
    tempFiles: await files.list('scratch'),
  };
}
