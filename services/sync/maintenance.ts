import { DAY_MS, HOUR_MS } from '@/constants/time';
import { isItemKind } from '@/domain/records/kinds';
import { MAX_CLOCK_STEP_MS } from '@/domain/retention-clock';
import { parseStoredTime } from '@/domain/stored-value';
import type { Core } from '@/services/core';
import { dropChildRecords } from '@/services/items/erase';
import { advanceRetentionClock } from '@/services/library/retention-clock';
import type { Transaction } from '@/services/library/transaction';
import { SMALL_BATCH_BYTES, type CompactionRequest } from '@/services/ports/sync-store';

import { deleteBlobs } from './cloud-blobs';
import { META_KEYS } from './meta-keys';
import { countPendingChanges } from './outbox';

/**
 * How long the cloud keeps an erased item's child records and any unreferenced photo, on the
 * retention clock. The margin of one step leaves 30 days after a jump of the device clock.
 */
const RETENTION_MS = 30 * DAY_MS + MAX_CLOCK_STEP_MS;
/** A purge reads every batch. This interval still removes erased text within a week. */
const MIN_PURGE_INTERVAL_MS = 6 * DAY_MS;
const MIN_COMPACTION_INTERVAL_MS = HOUR_MS;
const MAX_SMALL_BATCH_COUNT = 64;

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
  const newlyExpired = await tx.all<{ kind: string }>(
    'SELECT DISTINCT kind FROM tombstones WHERE syncedAt > ? AND syncedAt <= ?',
    [previousMs - RETENTION_MS, elapsedMs - RETENTION_MS],
  );
  if (newlyExpired.some(({ kind }) => isItemKind(kind))) {
    await tx.setMeta(META_KEYS.purgeRequired, '1');
  }
  return elapsedMs;
}

/** Waits for an empty outbox, so that child records reach the cloud before they are dropped here. */
async function markTombstonesSynced(tx: Transaction, elapsedMs: number) {
  const tombstones = await tx.all<{ kind: string; id: string }>(
    'SELECT kind, id FROM tombstones WHERE syncedAt IS NULL',
  );
  if (tombstones.length === 0 || (await countPendingChanges(tx)) > 0) return;
  const itemIds = tombstones.filter(({ kind }) => isItemKind(kind)).map(({ id }) => id);
  if (itemIds.length > 0) await dropChildRecords(tx, itemIds);
  await tx.run('UPDATE tombstones SET syncedAt = ? WHERE syncedAt IS NULL', [elapsedMs]);
  if (tombstones.some(({ kind }) => kind !== 'checkIn')) {
    await tx.setMeta(META_KEYS.purgeRequired, '1');
  }
}

async function planPurge(core: Core, elapsedMs: number): Promise<CompactionRequest | null> {
  const { library, time } = core;
  const lastPurgedAt = await readPastTime(core, META_KEYS.lastPurgedAt);
  if (time.now() - lastPurgedAt < MIN_PURGE_INTERVAL_MS) return null;
  if (!(await library.meta(META_KEYS.purgeRequired))) return null;

  const tombstones = await library.all<{ kind: string; id: string; syncedAt: number }>(
    "SELECT kind, id, syncedAt FROM tombstones WHERE kind != 'checkIn' AND syncedAt IS NOT NULL",
  );
  const expired = tombstones.filter(
    ({ kind, syncedAt }) => isItemKind(kind) && syncedAt + RETENTION_MS <= elapsedMs,
  );
  return { erasedIds: tombstones.map(({ id }) => id), expiredItemIds: expired.map(({ id }) => id) };
}

/** Removes the old versions and expired child records of erased records from the cloud. */
async function purgeErasedRecords(core: Core, elapsedMs: number) {
  const startedAt = core.time.now();
  const request = await planPurge(core, elapsedMs);
  if (!request) return;
  await core.ports.syncStore.compact(request);
  await core.library.write(async (tx) => {
    await tx.setMeta(META_KEYS.purgeRequired, null);
    await tx.setMeta(META_KEYS.lastPurgedAt, String(startedAt));
  }, 'sync');
}

async function mergeSmallBatches({ library, ports }: Core) {
  const smallBatches = await library.all(
    "SELECT ref FROM cloud_blobs WHERE type = 'batch' AND size < ?",
    [SMALL_BATCH_BYTES],
  );
  if (smallBatches.length < MAX_SMALL_BATCH_COUNT) return;
  await ports.syncStore.compact({ erasedIds: [], expiredItemIds: [] });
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
    elapsedMs - RETENTION_MS,
  ]);
}

async function removeExpiredPhotos({ library, ports }: Core, elapsedMs: number) {
  for (const { ref } of await library.write((tx) => findExpiredPhotos(tx, elapsedMs), 'sync')) {
    await ports.syncStore.removePhoto(ref);
    await library.write((tx) => deleteBlobs(tx, [ref]), 'sync');
  }
}

/** Frees cloud storage. Call only after a complete pull. */
export async function runMaintenance(core: Core): Promise<void> {
  const { library, time } = core;
  const elapsedMs = await library.write(advanceRetention, 'sync');
  await library.write((tx) => markTombstonesSynced(tx, elapsedMs), 'sync');
  const lastCompactedAt = await readPastTime(core, META_KEYS.lastCompactedAt);
  if (time.now() - lastCompactedAt >= MIN_COMPACTION_INTERVAL_MS) {
    await removeExpiredPhotos(core, elapsedMs);
    await mergeSmallBatches(core);
    await library.write((tx) => tx.setMeta(META_KEYS.lastCompactedAt, String(time.now())), 'sync');
  }
  await purgeErasedRecords(core, elapsedMs);
}
