// Records what each batch in the cloud holds, so that compaction downloads only those it rewrites.
import { isJsonObject } from '@/domain/json';
import { ITEM_KINDS } from '@/domain/records/kinds';
import type { Batch } from '@/domain/sync/batch';
import { getParentId, readChangeHeader } from '@/domain/sync/change';
import { toRecordKey, type Erasures } from '@/domain/sync/compaction';
import {
  decodeTombstone,
  IN_LIST,
  type Reader,
  type TombstoneRow,
} from '@/services/library/reader';
import type { Transaction } from '@/services/library/transaction';
import type { UploadedBatch } from '@/services/ports/sync-store';

import { insertBlobs } from './cloud-blobs';

export interface IndexScope {
  readonly refs: readonly string[];
  /** An erased item is expired when the `syncedAt` of its tombstone is at most this. */
  readonly expiredSyncTime: number;
}

// A CROSS JOIN makes SQLite start from the batches, however many tombstones there are.

/** Its parameter is the list of refs. */
const ERASED_RECORDS = `batch_records CROSS JOIN tombstones USING (kind, id)
  WHERE ref ${IN_LIST} AND syncedAt IS NOT NULL`;

/** Its parameters are the list of refs and `expiredSyncTime`. An unreadable change may be a restore. */
const EXPIRED_PARENTS = `batch_parents CROSS JOIN tombstones USING (id)
  WHERE ref ${IN_LIST} AND syncedAt <= ?
    AND kind IN (${ITEM_KINDS.map((kind) => `'${kind}'`).join()})
    AND id NOT IN (SELECT id FROM unreadable_changes)`;

/** A check-in without a note is left out, because check-ins are most of a library. */
function hasContent(change: unknown): boolean {
  if (!isJsonObject(change) || !isJsonObject(change.record)) return false;
  return change.kind !== 'checkIn' || Boolean(change.record.note);
}

export async function indexBatches(tx: Transaction, batches: readonly Batch[]): Promise<void> {
  if (batches.length === 0) return;
  const recordRows: string[][] = [];
  const parentRows: string[][] = [];
  for (const { ref, changes } of batches) {
    const parentIds = new Set<string>();
    for (const change of changes) {
      const { kind, id } = readChangeHeader(change);
      const parentId = getParentId(kind, id);
      if (hasContent(change)) recordRows.push([ref, kind, id]);
      if (parentId !== null) parentIds.add(parentId);
    }
    for (const id of parentIds) parentRows.push([ref, id]);
  }
  await tx.run(
    `INSERT OR IGNORE INTO batch_records (ref, kind, id)
     SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
    [JSON.stringify(recordRows)],
  );
  await tx.run(
    'INSERT OR IGNORE INTO batch_parents (ref, id) SELECT value ->> 0, value ->> 1 FROM json_each(?)',
    [JSON.stringify(parentRows)],
  );
}

/** Lists this device's own `batches`, so that no pull downloads them. */
export async function insertUploadedBatches(tx: Transaction, batches: readonly UploadedBatch[]) {
  await insertBlobs(tx, batches);
  await indexBatches(tx, batches);
}

/** The batches that hold erased content, each with the time of its first and last erasure. */
export function findStaleBatches(reader: Reader, { refs, expiredSyncTime }: IndexScope) {
  const refList = JSON.stringify(refs);
  return reader.all<{ ref: string; size: number; firstErasedAt: string; lastErasedAt: string }>(
    `SELECT ref, size, min(updatedAt) AS firstErasedAt, max(updatedAt) AS lastErasedAt
     FROM (SELECT ref, updatedAt FROM ${ERASED_RECORDS}
       UNION ALL SELECT ref, updatedAt FROM ${EXPIRED_PARENTS})
     CROSS JOIN cloud_blobs USING (ref) GROUP BY ref`,
    [refList, refList, expiredSyncTime],
  );
}

export async function readErasures(
  reader: Reader,
  { refs, expiredSyncTime }: IndexScope,
): Promise<Erasures> {
  const refList = JSON.stringify(refs);
  const tombstoneRows = await reader.all<TombstoneRow & { kind: string }>(
    `SELECT kind, id, updatedAt, updatedBy, details FROM ${ERASED_RECORDS}`,
    [refList],
  );
  const parents = await reader.all<{ id: string }>(`SELECT id FROM ${EXPIRED_PARENTS}`, [
    refList,
    expiredSyncTime,
  ]);
  return {
    tombstones: new Map(
      tombstoneRows.map(({ kind, ...row }) => [
        toRecordKey({ kind, id: row.id }),
        decodeTombstone(row),
      ]),
    ),
    expiredItemIds: new Set(parents.map(({ id }) => id)),
  };
}

/** Call after compacting `refs`, or a version that had to stay would be downloaded every hour. */
export function unindexErasedRecords(tx: Transaction, refs: readonly string[]): Promise<void> {
  return tx.run(
    `DELETE FROM batch_records WHERE (ref, kind, id) IN (SELECT ref, kind, id FROM ${ERASED_RECORDS})`,
    [JSON.stringify(refs)],
  );
}
