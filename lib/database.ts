import {
  deleteAsync,
  documentDirectory,
  getInfoAsync,
  makeDirectoryAsync,
  moveAsync,
} from 'expo-file-system/legacy';
import { defaultDatabaseDirectory } from 'expo-sqlite';

import type { Database, DatabaseFile } from '@/services/ports/database';

import { openConnection } from './sqlite-connection';

/** Excluded from Android's Auto Backup, whose 25 MB the library needs. */
const RECOVERY_DIRECTORY = 'recovery';
// SQLite would apply a leftover log to the next database of the same name.
const FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

function getRelativePath(file: DatabaseFile): string {
  return file === 'library' ? 'countdown-memory.db' : `${RECOVERY_DIRECTORY}/${file}.db`;
}

const toUri = (relativePath: string) => `${documentDirectory}SQLite/${relativePath}`;
const getFileUri = (file: DatabaseFile, suffix = '') => toUri(getRelativePath(file) + suffix);
const fileExists = async (uri: string) => (await getInfoAsync(uri)).exists;

function openFile(file: DatabaseFile = 'library') {
  return openConnection(getRelativePath(file), { useNewConnection: true });
}

async function removeFile(file: DatabaseFile): Promise<void> {
  for (const suffix of FILE_SUFFIXES) {
    await deleteAsync(getFileUri(file, suffix), { idempotent: true });
  }
}

async function prepareDestination(file: DatabaseFile): Promise<void> {
  await makeDirectoryAsync(toUri(RECOVERY_DIRECTORY), { intermediates: true });
  await removeFile(file);
}

export function createDatabase(): Database {
  return {
    open: openFile,
    remove: removeFile,
    exists: (file) => fileExists(getFileUri(file)),
    async copy(from, to) {
      await prepareDestination(to);
      const sql = await openFile(from);
      try {
        await sql.run('VACUUM INTO ?', [`${defaultDatabaseDirectory}/${getRelativePath(to)}`]);
      } finally {
        await sql.close();
      }
    },
    async move(from, to) {
      await prepareDestination(to);
      for (const suffix of FILE_SUFFIXES) {
        const uris = { from: getFileUri(from, suffix), to: getFileUri(to, suffix) };
        if (await fileExists(uris.from)) await moveAsync(uris);
      }
    },
  };
}
