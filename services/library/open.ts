import { AppError } from '@/services/errors';
import type { Connection, Database } from '@/services/ports/database';

import { MIGRATIONS } from './migrations';

export async function inTransaction<Result>(
  sql: Connection,
  work: () => Promise<Result>,
): Promise<Result> {
  await sql.exec('BEGIN');
  try {
    const result = await work();
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back already, and its complaint would hide the cause.
    await sql.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function migrate(sql: Connection): Promise<void> {
  const [stored] = await sql.all<{ user_version: number }>('PRAGMA user_version');
  const version = stored?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new AppError('errors.newerDatabase');
  if (version === 0) await sql.exec('PRAGMA journal_mode = WAL');
  for (let next = version; next < MIGRATIONS.length; next++) {
    await inTransaction(sql, () =>
      sql.exec(`${MIGRATIONS[next]} PRAGMA user_version = ${next + 1}`),
    );
  }
}

/** A database that cannot be opened is left as it is, never replaced. */
export async function openDatabase(database: Database): Promise<Connection> {
  const sql = await database.open();
  try {
    await migrate(sql);
    return sql;
  } catch (error) {
    await sql.close();
    throw error;
  }
}
