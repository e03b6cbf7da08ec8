import { parseStoredTime } from '@/domain/stored-value';
import type { Core } from '@/services/core';
import { AppError } from '@/services/errors';
import { countItems } from '@/services/items/summaries';
import { isIntact } from '@/services/library/damage';
import { MIGRATIONS } from '@/services/library/migrations';
import { readSchemaVersion } from '@/services/library/open';
import { createReader } from '@/services/library/reader';
import type { Connection, Database } from '@/services/ports/database';

import { pruneArchiveJournal } from './archive-journal';
import { ignoreCorruption, withConnection } from './connection';

const TAKEN_AT_KEY = 'snapshot.takenAt';

async function readTakenAt(sql: Connection): Promise<number | undefined> {
  return parseStoredTime(await createReader(sql.all).meta(TAKEN_AT_KEY));
}

async function querySnapshot(database: Database, query: typeof readTakenAt) {
  if (!(await database.exists('snapshot'))) return undefined;
  return withConnection(database, 'snapshot', async (sql) => {
    const version = await readSchemaVersion(sql);
    return version > 0 && version <= MIGRATIONS.length ? query(sql) : undefined;
  }).catch(ignoreCorruption);
}

/** When the snapshot was taken, or undefined if there is none. Does not verify it. */
export function readSnapshotTime({ ports }: Core): Promise<number | undefined> {
  return querySnapshot(ports.database, readTakenAt);
}

/** When the snapshot was taken, or undefined if there is none that can be restored. */
export function verifySnapshot({ ports }: Core): Promise<number | undefined> {
  return querySnapshot(ports.database, async (sql) =>
    (await isIntact(sql)) ? readTakenAt(sql) : undefined,
  );
}

async function writeVerifiedCopy({ ports }: Core): Promise<boolean> {
  const takenAt = String(ports.clock.now());
  await ports.database.copy('library', 'unverified');
  return withConnection(ports.database, 'unverified', async (sql) => {
    await sql.run('REPLACE INTO meta (key, value) VALUES (?, ?)', [TAKEN_AT_KEY, takenAt]);
    return isIntact(sql);
  });
}

/** Copies and verifies outside the library's queue. A failure keeps the previous snapshot. */
export async function takeSnapshot(core: Core): Promise<void> {
  const { library } = core;
  const { database, keyValue } = core.ports;
  if ((await countItems(library, 'TRUE')) === 0) return database.remove('snapshot');
  // SQLite ignores a damaged log, which must not leave a valid library older than its snapshot.
  await library.all('PRAGMA wal_checkpoint(TRUNCATE)');
  try {
    if (!(await writeVerifiedCopy(core).catch(ignoreCorruption))) {
      await library.verify();
      throw new AppError('recovery.snapshotUnverified');
    }
    await database.move('unverified', 'snapshot');
  } finally {
    await database.remove('unverified');
  }
  await pruneArchiveJournal(keyValue, library);
}
