import { AppError } from '@/services/errors';
import type { Connection, Database, DatabaseFile } from '@/services/ports/database';

import { MIGRATIONS } from './migrations';
import { upgradeRows } from './migrations/upgrade-rows';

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

export async function readSchemaVersion(sql: Connection): Promise<number> {
  const [stored] = await sql.all<{ user_version: number }>('PRAGMA user_version');
  return stored?.user_version ?? 0;
}

async function migrate(sql: Connection, beforeCreate?: () => Promise<void>): Promise<void> {
  const version = await readSchemaVersion(sql);
  if (version > MIGRATIONS.length) throw new AppError('errors.newerDatabase');
  if (version === MIGRATIONS.length) return;
  if (version === 0) {
    await beforeCreate?.();
    await sql.exec('PRAGMA journal_mode = WAL');
  }
  await inTransaction(sql, async () => {
    for (const script of MIGRATIONS.slice(version)) await sql.exec(script);
    // The first script inserts the Default Timeline as version 1 wrote it.
    await upgradeRows(sql, Math.max(version, 1));
    await sql.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

/** Opens and migrates `file`. A database that cannot be opened is left as it is. */
export async function openDatabase(
  database: Database,
  file: DatabaseFile,
  beforeCreate?: () => Promise<void>,
): Promise<Connection> {
  const sql = await database.open(file);
  try {
    await migrate(sql, beforeCreate);
    return sql;
  } catch (error) {
    await sql.close();
    throw error;
  }
}
