import { KINDS, type Kind, type RecordOf } from '@/domain/records/kinds';
import type { Tombstone } from '@/domain/records/stamps';
import { upgradeRecord, upgradeTombstone } from '@/domain/records/upgrade';
import { decodeTombstone, type TombstoneRow } from '@/services/library/reader';
import { replaceRows, replaceTombstones } from '@/services/library/rows';
import { decodeColumns, readColumns, TABLES, type Row } from '@/services/library/tables';
import { upgradeVersion1Copies } from '@/services/library/version-1-copies';
import type { Connection } from '@/services/ports/database';

const PAGE_SIZE = 500;

async function upgradeTable(sql: Connection, kind: Kind, version: number): Promise<void> {
  const query = `SELECT ${readColumns(kind).join()} FROM ${TABLES[kind]}
    WHERE extra IS NOT NULL AND id > ? ORDER BY id LIMIT ${PAGE_SIZE}`;
  let rows = await sql.all<Row>(query, ['']);
  while (rows.length > 0) {
    const records = rows.map((row) =>
      upgradeRecord(kind, version, decodeColumns(kind, row), JSON.parse(String(row.extra))),
    ) as RecordOf<Kind>[];
    await replaceRows(sql, kind, records);
    rows = await sql.all<Row>(query, [records.at(-1)!.id]);
  }
}

async function upgradeTombstones(sql: Connection, kind: Kind, version: number): Promise<void> {
  const rows = await sql.all<TombstoneRow>(
    'SELECT id, updatedAt, updatedBy, details FROM tombstones WHERE kind = ?',
    [kind],
  );
  const tombstones: unknown = rows.map((row) =>
    upgradeTombstone(kind, version, { ...decodeTombstone(row) }),
  );
  await replaceTombstones(sql, kind, tombstones as Tombstone[]);
}

/** Converts the rows that `version` wrote, once the migrations have brought the tables up to date. */
export async function upgradeRows(sql: Connection, version: number): Promise<void> {
  for (const kind of KINDS) {
    await upgradeTable(sql, kind, version);
    await upgradeTombstones(sql, kind, version);
  }
  if (version === 1) await upgradeVersion1Copies(sql);
}
