import { isCorruptionError } from '@/services/library/damage';
import type { Connection, Database, DatabaseFile } from '@/services/ports/database';

export async function withConnection<Result>(
  database: Database,
  file: DatabaseFile,
  work: (sql: Connection) => Promise<Result>,
): Promise<Result> {
  const sql = await database.open(file);
  try {
    return await work(sql);
  } finally {
    await sql.close();
  }
}

export function ignoreCorruption(error: unknown): undefined {
  if (!isCorruptionError(error)) throw error;
}
