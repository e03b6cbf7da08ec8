import { groupBy } from '@/domain/group-by';
import { isItem, photoIdsOf } from '@/domain/records/items';
import { KINDS, type Kind, type RecordOf } from '@/domain/records/kinds';
import type { Change } from '@/domain/sync/change';
import type { Core } from '@/services/core';
import type { Library } from '@/services/library';
import { IN_LIST, selectValues, type Reader } from '@/services/library/reader';
import { TABLES } from '@/services/library/tables';
import type { Transaction } from '@/services/library/transaction';

import { insertUploadedBatches } from './batch-index';
import { repeatStep, takeThroughFirstGoal } from './steps';

const PAGE_ROW_COUNT = 500;
const ENQUEUED_IDS_PER_STEP = 1000;
/** Large, so that a first upload needs few requests. Compaction splits a batch that it rewrites. */
const PUSHED_BATCH_BYTES = 250_000;
const CHILD_KINDS: readonly Kind[] = ['checkIn', 'cardStyle'];
const TOP_LEVEL_KINDS = KINDS.filter((kind) => !CHILD_KINDS.includes(kind));

interface OutboxRow {
  readonly version: number;
  readonly kind: Kind;
  readonly id: string;
}

export async function countPendingChanges(reader: Reader): Promise<number> {
  // A count without a condition reads no rows.
  const [row] = await reader.all<{ rowCount: number }>(
    `SELECT (SELECT count(*) FROM outbox) - count(*) AS rowCount FROM outbox WHERE kind = 'photo'`,
  );
  return row?.rowCount ?? 0;
}

/** Queues every row of `table`, which holds the records or the tombstones of `kind`. */
function enqueueTable(library: Library, kind: Kind, table: string): Promise<void> {
  const source = `(SELECT id FROM ${table} WHERE id > ? ORDER BY id LIMIT ${ENQUEUED_IDS_PER_STEP})`;
  let lastId = '';
  return repeatStep(library, async (tx) => {
    const ids = await selectValues(tx, 'id', source, [lastId]);
    const params = [kind, JSON.stringify(ids)];
    await tx.run(
      'INSERT OR IGNORE INTO outbox (kind, id) SELECT ?, value FROM json_each(?)',
      params,
    );
    await tx.run(`UPDATE tombstones SET syncedAt = NULL WHERE kind = ? AND id ${IN_LIST}`, params);
    lastId = ids.at(-1) ?? lastId;
    return ids.length === ENQUEUED_IDS_PER_STEP;
  });
}

/** Queues every record and tombstone, and marks the tombstones as not synced. */
export async function enqueueAllRecords(library: Library): Promise<void> {
  for (const kind of KINDS) await enqueueTable(library, kind, TABLES[kind]);
  for (const kind of KINDS) {
    await enqueueTable(library, kind, `(SELECT id FROM tombstones WHERE kind = '${kind}')`);
  }
}

/**
 * The cloud may have dropped an item's child records while the item was erased. Returns whether
 * more items may remain.
 */
export async function enqueueChildrenOfRestoredItems(tx: Transaction): Promise<boolean> {
  const items = await tx.all<{ id: string; kind: 'goal' | null }>(
    `SELECT id, (SELECT 'goal' FROM goals WHERE goals.id = item.id) AS kind
     FROM superseded_tombstones AS item WHERE NOT isHandled LIMIT ${PAGE_ROW_COUNT}`,
  );
  if (items.length === 0) return false;
  const params = [JSON.stringify(takeThroughFirstGoal(items).map(({ id }) => id))];
  await tx.run(
    `WITH items (id) AS (SELECT value FROM json_each(?))
     REPLACE INTO outbox (kind, id)
     SELECT 'checkIn', id FROM check_ins WHERE goalId IN items
     UNION ALL SELECT 'cardStyle', id FROM card_styles WHERE id IN items
     UNION ALL SELECT kind, id FROM tombstones WHERE kind = 'cardStyle' AND id IN items
     UNION ALL SELECT kind, id FROM tombstones
       WHERE kind = 'checkIn' AND substr(id, 1, length(id) - length('_YYYY-MM-DD')) IN items`,
    params,
  );
  await tx.run(`UPDATE superseded_tombstones SET isHandled = 1 WHERE id ${IN_LIST}`, params);
  return true;
}

/** Photo records are embedded in their items' changes, so those items are queued instead. */
async function replaceQueuedPhotos(tx: Transaction): Promise<void> {
  const queuedPhotos = await tx.all("SELECT 1 FROM outbox WHERE kind = 'photo' LIMIT 1");
  if (queuedPhotos.length === 0) return;
  await tx.run(
    `INSERT OR IGNORE INTO outbox (kind, id) SELECT kind, itemId FROM photo_references
     WHERE photoId IN (SELECT id FROM outbox WHERE kind = 'photo')`,
  );
  await tx.run("DELETE FROM outbox WHERE kind = 'photo'");
}

function getPhotoIds(record: RecordOf<Kind>): readonly string[] {
  return isItem(record) ? photoIdsOf(record) : [];
}

async function readChanges(reader: Reader, kind: Kind, ids: string[]): Promise<Change[]> {
  const records = await reader.getMany(kind, ids);
  const erasedIds = ids.filter((id) => !records.has(id));
  const tombstones = await reader.tombstones(kind, erasedIds);
  const photosById = await reader.getMany('photo', [...records.values()].flatMap(getPhotoIds));

  return ids.flatMap((id): Change[] => {
    const record = records.get(id);
    const tombstone = tombstones.get(id);
    if (!record) return tombstone ? [{ kind, tombstone }] : [];
    const photos = getPhotoIds(record).flatMap((photoId) => photosById.get(photoId) ?? []);
    return [photos.length > 0 ? { kind, record, photos } : { kind, record }];
  });
}

/** Child records go last: compaction would drop them if they preceded their item's restore. */
async function selectNextRows(reader: Reader): Promise<OutboxRow[]> {
  const query = `SELECT version, kind, id FROM outbox WHERE kind ${IN_LIST}`;
  const rows = await reader.all<OutboxRow>(`${query} ORDER BY version LIMIT ?`, [
    JSON.stringify(TOP_LEVEL_KINDS),
    PAGE_ROW_COUNT,
  ]);
  const childRows = await reader.all<OutboxRow>(`${query} LIMIT ?`, [
    JSON.stringify(CHILD_KINDS),
    PAGE_ROW_COUNT - rows.length,
  ]);
  return [...rows, ...childRows];
}

async function readNextPage(tx: Transaction) {
  await replaceQueuedPhotos(tx);
  const rows = await selectNextRows(tx);
  const changes: Change[] = [];
  for (const [kind, kindRows] of groupBy(rows, (row) => row.kind)) {
    const ids = kindRows.map(({ id }) => id);
    changes.push(...(await readChanges(tx, kind, ids)));
  }
  return { changes, versions: rows.map(({ version }) => version) };
}

/** Uploads the outbox. A record edited during the upload has a new version and stays queued. */
export async function pushChanges({ library, ports }: Core, onProgress: () => Promise<void>) {
  let hasMore = true;
  while (hasMore) {
    const { changes, versions } = await library.write(readNextPage, 'sync');
    if (versions.length === 0) return;
    const batches = await ports.syncStore.push(changes, PUSHED_BATCH_BYTES);
    await library.write(async (tx) => {
      await tx.run(`DELETE FROM outbox WHERE version ${IN_LIST}`, [JSON.stringify(versions)]);
      await insertUploadedBatches(tx, batches);
    }, 'sync');
    await onProgress();
    hasMore = versions.length === PAGE_ROW_COUNT;
  }
}
