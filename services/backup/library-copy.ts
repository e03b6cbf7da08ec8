import type { Core } from '@/services/core';
import { isCorruptionError } from '@/services/library/damage';
import { createReader, type Reader } from '@/services/library/reader';
import { withConnection } from '@/services/recovery/connection';

/** Runs `work` on a copy of the library, which stays consistent without holding the queue. */
export async function readLibraryCopy<Result>(
  { library, ports: { database } }: Core,
  work: (reader: Reader) => Promise<Result>,
): Promise<Result> {
  // Waits for the queued writes, and rejects if the library is damaged.
  await library.open();
  try {
    await database.copy('library', 'export');
    return await withConnection(database, 'export', (sql) => work(createReader(sql.all)));
  } catch (error) {
    if (isCorruptionError(error) || error instanceof SyntaxError) await library.verify();
    throw error;
  } finally {
    await database.remove('export');
  }
}
