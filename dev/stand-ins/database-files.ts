import { deleteDatabaseAsync } from 'expo-sqlite';

import { openConnection } from '@/lib/sqlite-connection';
import type { Connection, Database, DatabaseFile } from '@/services/ports/database';

import { createKnob } from './knob';

const RETRY_DELAY_MS = 100;
// expo-sqlite's worker would finalize them after closing, which throws.
const OPEN_OPTIONS = { finalizeUnusedStatementsBeforeClosing: false };

const waitBeforeRetry = () => new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));

/** Resolves to the function that releases the lock. */
function acquireLock(name: string): Promise<() => void> {
  return new Promise((resolve) => {
    void navigator.locks.request(name, () => new Promise<void>((release) => resolve(release)));
  });
}

async function vacuumInto(sql: Connection, fileName: string): Promise<void> {
  try {
    await sql.exec(`VACUUM INTO '${fileName}'`);
  } catch (error) {
    // The connection is shared with the library, which may be inside a transaction.
    if (!String(error).includes('cannot VACUUM')) throw error;
    await waitBeforeRetry();
    await vacuumInto(sql, fileName);
  }
}

/** SQLite's browser storage cannot rename a file or open one twice, so a table maps the names. */
export function createBrowserDatabase(): Database {
  const fileNames = createKnob<Partial<Record<DatabaseFile, string>>>('databaseFiles', {
    library: 'countdown-memory.db',
  });
  const connections = new Map<DatabaseFile, Connection>();

  function setFileName(file: DatabaseFile, fileName: string | undefined) {
    fileNames.set({ ...fileNames.get(), [file]: fileName });
  }

  function ensureFileName(file: DatabaseFile): string {
    const fileName = fileNames.get()[file] ?? `${crypto.randomUUID()}.db`;
    setFileName(file, fileName);
    return fileName;
  }

  async function openFile(file: DatabaseFile = 'library'): Promise<Connection> {
    const releaseLock = await acquireLock(`database.${file}`);
    function releaseFile() {
      connections.delete(file);
      releaseLock();
    }
    try {
      const sql = await openConnection(ensureFileName(file), OPEN_OPTIONS);
      connections.set(file, sql);
      return { ...sql, close: () => sql.close().finally(releaseFile) };
    } catch (error) {
      releaseFile();
      throw error;
    }
  }

  async function removeFile(file: DatabaseFile) {
    const fileName = fileNames.get()[file];
    if (!fileName) return;
    await deleteDatabaseAsync(fileName);
    setFileName(file, undefined);
  }

  return {
    open: openFile,
    remove: removeFile,
    exists: async (file) => file in fileNames.get(),
    async copy(from, to) {
      await removeFile(to);
      const sharedConnection = connections.get(from);
      const sql = sharedConnection ?? (await openFile(from));
      try {
        await vacuumInto(sql, ensureFileName(to));
      } finally {
        if (!sharedConnection) await sql.close();
      }
    },
    async move(from, to) {
      await removeFile(to);
      setFileName(to, fileNames.get()[from]);
      setFileName(from, undefined);
    },
  };
}
