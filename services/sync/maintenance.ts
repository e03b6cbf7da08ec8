import { DAY_MS, HOUR_MS } from '@/constants/time';
import { groupBy } from '@/domain/group-by';
import { isItemKind } from '@/domain/records/kinds';
import { MAX_CLOCK_STEP_MS } from '@/domain/retention-clock';
import { parseStoredTime } from '@/domain/stored-value';
import type { Core } from '@/services/core';
import { dropChildRecords } from '@/services/items/erase';
import { IN_LIST } from '@/services/library/reader';
import { advanceRetentionClock } from '@/services/library/retention-clock';
import type { Transaction } from '@/services/library/transaction';

import { deleteBlobs } from './cloud-blobs';
import { compactCloud, PURGE_DELAY_MS } from './compaction';
import { META_KEYS } from './meta-keys';
import { countPendingChanges } from './outbox';
import { repeatStep, takeThroughFirstGoal } from './steps';

/**
 * How long the cloud keeps an unreferenced photo, on the retention clock. The margin of one step
 * leaves 30 days after a jump of the device clock.
 */
const PHOTO_RETENTION_MS = 30 * DAY_MS + MAX_CLOCK_STEP_MS;
const MIN_COMPACTION_INTERVAL_MS = HOUR_MS;
const TOMBSTONES_PER_STEP = 500;

/** Treats a time in the future as never, so that a wrong clock cannot postpone maintenance. */
async function readPastTime({ library, time }: Core, key: string): Promise<number> {
  const instant = parseStoredTime(await library.meta(key)) ?? 0;
  return instant <= time.now() ? instant : 0;
}

/** Advances the retention clock and returns its value. */
async function advanceRetention(tx: Transaction): Promise<number> {
  const { previousMs, elapsedMs } = await advanceRetentionClock(tx, 'cloud');
  // Periods start again if the clock fell below their start, or if version 1 stored a date there.
  if (elapsedMs <= previousMs) {
    const params = [elapsedMs, elapsedMs];
    await tx.run('UPDATE tombstones SET syncedAt = ? WHERE syncedAt > ?', params);
    await tx.run('UPDATE cloud_blobs SET unreferencedAt = ? WHERE unreferencedAt > ?', params);
  }
  return elapsedMs;
}

/**
 * Waits for an empty outbox, so that child records reach the cloud before they are dropped here.
 * Returns whether more tombstones may remain.
 */
async function markTombstonesSynced(tx: Transaction, elapsedMs: number): Promise<boolean> {
  const tombstones = await tx.all<{ kind: string; id: string }>(
    `SELECT kind, id FROM tombstones WHERE syncedAt IS NULL LIMIT ${TOMBSTONES_PER_STEP}`,
  );
  if (tombstones.length === 0 || (await countPendingChanges(tx)) > 0) return false;
  for (const [kind, rows] of groupBy(takeThroughFirstGoal(tombstones), (row) => row.kind)) {
    const ids = rows.map(({ id }) => id);
    if (isItemKind(kind)) await dropChildRecords(tx, ids);
    const query = `UPDATE tombstones SET syncedAt = ? WHERE kind = ? AND id ${IN_LIST}`;
    await tx.run(query, [elapsedMs, kind, JSON.stringify(ids)]);
  }
  return true;
}

async function findExpiredPhotos(tx: Transaction, elapsedMs: number) {
  // A skipped record may reference photos that look unreferenced here.
  if (await tx.meta(META_KEYS.hasSkippedRecords)) return [];
  const isReferenced = 'id IN (SELECT photoId FROM photo_references)';
  await tx.run(
    `UPDATE cloud_blobs SET unreferencedAt = NULL
     WHERE unreferencedAt IS NOT NULL AND ${isReferenced}`,
  );
  await tx.run(
    `UPDATE cloud_blobs SET unreferencedAt = ?
     WHERE type = 'photo' AND unreferencedAt IS NULL AND NOT ${isReferenced}`,
    [elapsedMs],
  );
  return tx.all<{ ref: string }>('SELECT ref FROM cloud_blobs WHERE unreferencedAt <= ?', [
    elapsedMs - PHOTO_RETENTION_MS,
  ]);
}

async function removeExpiredPhotos({ library, ports }: Core, elapsedMs: number) {
  for (const { ref } of await library.write((tx) => findExpiredPhotos(tx, elapsedMs), 'sync')) {
    await ports.syncStore.removeBlobs([ref]);
    await library.write((tx) => deleteBlobs(tx, [ref]), 'sync');
  }
}

/** Frees cloud storage, until `isCancelled` returns true. Call only after a complete pull. */
export async function runMaintenance(core: Core, isCancelled: () => boolean): Promise<void> {
  const { library, time } = core;
  const elapsedMs = await library.write(advanceRetention, 'sync');
  await repeatStep(library, (tx) => markTombstonesSynced(tx, elapsedMs));

  const lastCompactedAt = await readPastTime(core, META_KEYS.lastCompactedAt);
  if (time.now() - lastCompactedAt < MIN_COMPACTION_INTERVAL_MS) return;
  await removeExpiredPhotos(core, elapsedMs);
  await compactCloud(core, { expiredSyncTime: elapsedMs - PURGE_DELAY_MS, isCancelled });
  if (isCancelled()) return;
  await library.write((tx) => tx.setMeta(META_KEYS.lastCompactedAt, String(time.now())), 'sync');
}
