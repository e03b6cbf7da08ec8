// Damage is usually confined to a few pages, so most of what the snapshot lacks can still be read.
import { chunks } from '@/domain/chunks';
import { hasSeenVersion } from '@/domain/records/history';
import { isItemKind, KINDS, type Kind } from '@/domain/records/kinds';
import { getRecordId, isValidVersion, type Version } from '@/domain/sync/change';
import { dropChildRecords } from '@/services/items/erase';
import { isCorruptionError } from '@/services/library/damage';
import { MIGRATIONS } from '@/services/library/migrations';
import { readSchemaVersion } from '@/services/library/open';
import { createReader, IN_LIST, type Reader } from '@/services/library/reader';
import { TABLES } from '@/services/library/tables';
import type { Transaction } from '@/services/library/transaction';
import type { Database } from '@/services/ports/database';
import { META_KEYS } from '@/services/sync/meta-keys';

import { ignoreCorruption, withConnection } from './connection';

const BATCH_SIZE = 500;
/** Without these, the salvaged records would upload to a different or wiped account unasked. */
const ACCOUNT_KEYS = [META_KEYS.accountId, META_KEYS.markerRef, META_KEYS.declinedAccountId];

/** Undefined when the query reaches a damaged page, or a column whose JSON is malformed. */
function ignoreDamage(error: unknown): undefined {
  if (!isCorruptionError(error) && !(error instanceof SyntaxError)) throw error;
}

/** Scans the primary key's index or, if that is damaged, the table. */
async function listRowIds(source: Reader, kind: Kind): Promise<number[]> {
  const selectRows = (clause: string) =>
    source
      .all<{ rowid: number }>(`SELECT rowid FROM ${TABLES[kind]} ${clause}`)
      .catch(ignoreDamage);
  const rows = (await selectRows('ORDER BY id')) ?? (await selectRows('NOT INDEXED')) ?? [];
  return rows.map(({ rowid }) => rowid).sort((a, b) => a - b);
}

/** Bisects `rowIds` until each unreadable row is isolated, and omits those rows. */
async function readRecords(
  source: Reader,
  kind: Kind,
  rowIds: readonly number[],
): Promise<Version[]> {
  const records = await source
    .select(kind, `WHERE rowid ${IN_LIST}`, [JSON.stringify(rowIds)])
    .catch(ignoreDamage);
  if (records) return records.map((record) => ({ record }));
  if (rowIds.length === 1) return [];
  const versions: Version[] = [];
  for (const half of chunks(rowIds, Math.ceil(rowIds.length / 2))) {
    versions.push(...(await readRecords(source, kind, half)));
  }
  return versions;
}

/** A version that `tx` has already is skipped, because only the snapshot's copy of it is verified. */
async function writeNewVersions(tx: Transaction, kind: Kind, versions: readonly Version[]) {
  const ids = versions.map(getRecordId);
  const storedRecords = await tx.getMany(kind, ids);
  const storedTombstones = await tx.tombstones(kind, ids);
  const newVersions = versions.filter((version) => {
    const salvaged = version.record ?? version.tombstone;
    const stored = storedRecords.get(salvaged.id) ?? storedTombstones.get(salvaged.id);
    if (salvaged.updatedAt === stored?.updatedAt || !isValidVersion(kind, version)) return false;
    return !stored || !hasSeenVersion(stored, salvaged);
  });
  const records = newVersions.flatMap(({ record }) => record ?? []);
  const tombstones = newVersions.flatMap(({ tombstone }) => tombstone ?? []);
  await tx.writeRecords(kind, records, { enqueueUpload: true });
  await tx.writeTombstones(kind, tombstones, { enqueueUpload: true });
  const erasedIds = tombstones.map(({ id }) => id);
  if (isItemKind(kind)) await dropChildRecords(tx, erasedIds);
}

async function salvageRecords(source: Reader, tx: Transaction, kind: Kind): Promise<void> {
  for (const rowIds of chunks(await listRowIds(source, kind), BATCH_SIZE)) {
    await writeNewVersions(tx, kind, await readRecords(source, kind, rowIds));
  }
}

async function readTombstones(source: Reader, kind: Kind): Promise<Version[]> {
  const rows = await source.all<{ id: string }>('SELECT id FROM tombstones WHERE kind = ?', [kind]);
  const ids = rows.map(({ id }) => id);
  return [...(await source.tombstones(kind, ids)).values()].map((tombstone) => ({ tombstone }));
}

async function salvageTombstones(source: Reader, tx: Transaction, kind: Kind): Promise<void> {
  const tombstones = await readTombstones(source, kind).catch(ignoreDamage);
  if (tombstones) await writeNewVersions(tx, kind, tombstones);
}

async function salvageDrafts(source: Reader, tx: Transaction): Promise<void> {
  const drafts = await source.all('SELECT key, photoIds, form FROM drafts').catch(ignoreDamage);
  if (!drafts) return;
  await tx.run('DELETE FROM drafts');
  await tx.run(
    `INSERT OR IGNORE INTO drafts (key, photoIds, form)
     SELECT value ->> 'key', value ->> 'photoIds', value ->> 'form' FROM json_each(?)`,
    [JSON.stringify(drafts)],
  );
}

async function salvageAccountLink(source: Reader, tx: Transaction): Promise<void> {
  if (await tx.meta(META_KEYS.markerRef)) return;
  for (const key of ACCOUNT_KEYS) {
    const value = await source.meta(key).catch(ignoreDamage);
    if (value) await tx.setMeta(key, value);
  }
}

/** Adds to `tx` what it lacks of the damaged library. A file that was not migrated gives nothing. */
export async function salvageLibrary(database: Database, tx: Transaction): Promise<void> {
  if (!(await database.exists('library'))) return;
  await withConnection(database, 'library', async (sql) => {
    if ((await readSchemaVersion(sql)) !== MIGRATIONS.length) return;
    const source = createReader(sql.all);
    for (const kind of KINDS) {
      await salvageRecords(source, tx, kind);
      await salvageTombstones(source, tx, kind);
    }
    await salvageDrafts(source, tx);
    await salvageAccountLink(source, tx);
  }).catch(ignoreCorruption);
}
