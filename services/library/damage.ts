import { ITEM_KINDS } from '@/domain/records/kinds';
import { AppError } from '@/services/errors';
import type { Connection } from '@/services/ports/database';

import { TABLES } from './tables';

/** `missing` is an absent or empty database on a device that had one. */
export type Damage = 'missing' | 'corrupt';

export class DatabaseDamageError extends AppError {
  constructor(
    readonly damage: Damage,
    options?: ErrorOptions,
  ) {
    super('recovery.stillDamaged', undefined, options);
  }
}

// SQLITE_CORRUPT, SQLITE_NOTADB and an invalid header. I/O errors can pass, so they do not count.
const CORRUPTION =
  /disk image is malformed|malformed database schema|file is not a database|unsupported file format/;

export function isCorruptionError(error: unknown): boolean {
  return CORRUPTION.test(String(error));
}

/**
 * `integrity_check` ignores the content of a long row's last page, which holds its `searchText` and
 * `history`. Lost storage reads as 0x00 or 0xFF, and valid text has neither byte.
 */
function buildInvalidRowsQuery(): string {
  const invalidHistory = "NOT json_valid(coalesce(history, 'null'))";
  const invalidText =
    "instr(CAST(searchText AS BLOB), x'00') OR instr(CAST(searchText AS BLOB), x'ff')";
  return [
    ...Object.values(TABLES).map((table) => `SELECT 1 FROM ${table} WHERE ${invalidHistory}`),
    ...ITEM_KINDS.map((kind) => `SELECT 1 FROM ${TABLES[kind]} WHERE ${invalidText}`),
  ].join(' UNION ALL ');
}

export async function isIntact(sql: Connection): Promise<boolean> {
  try {
    const [result] = await sql.all<{ integrity_check: string }>('PRAGMA integrity_check(1)');
    return (
      result?.integrity_check === 'ok' && (await sql.all(buildInvalidRowsQuery())).length === 0
    );
  } catch (error) {
    if (isCorruptionError(error)) return false;
    throw error;
  }
}

/** Returns the damage that caused `error`, or null if it has another cause. */
export async function diagnoseError(error: unknown, sql?: Connection): Promise<Damage | null> {
  if (error instanceof DatabaseDamageError) return error.damage;
  if (isCorruptionError(error)) return 'corrupt';
  const isJsonError = String(error).includes('JSON');
  return sql && isJsonError && !(await isIntact(sql)) ? 'corrupt' : null;
}
