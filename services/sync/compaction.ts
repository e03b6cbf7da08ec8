import { DAY_MS } from '@/constants/time';
import { groupBySize, type Batch } from '@/domain/sync/batch';
import {
  COMPACTED_BATCH_BYTES,
  findObsoleteVersions,
  groupVersions,
  planCompaction,
  type Erasures,
} from '@/domain/sync/compaction';
import type { Core } from '@/services/core';
import type { ListedBlob } from '@/services/ports/sync-store';
import { createTask, processInBatches } from '@/services/task';
import { yieldToScreen } from '@/services/time';

import { throwIfLinkLost } from './account-link';
import {
  findStaleBatches,
  insertUploadedBatches,
  readErasures,
  unindexErasedRecords,
} from './batch-index';
import { deleteBlobs, listBatches } from './cloud-blobs';

/**
 * Lets one rewrite of a batch serve several erasures, and a concurrent restore find its item's
 * child records. With a weekly run, erased text leaves within the privacy policy's 30 days.
 */
export const PURGE_DELAY_MS = 14 * DAY_MS;
/** An erasure dated further ahead came from a wrong clock, and does not wait. */
const MAX_CLOCK_SKEW_MS = DAY_MS;
const MAX_SMALL_BATCH_COUNT = 64;
/** Bounds the memory of one step, and what an interruption leaves duplicated in the cloud. */
const REWRITE_STEP_BYTES = 200_000;
/** The total size of the batches whose index one query reads. */
const SCAN_STEP_BYTES = 2_000_000;

interface CompactionOptions {
  /** An erased item's child records leave when the `syncedAt` of its tombstone is at most this. */
  readonly expiredSyncTime: number;
  isCancelled(): boolean;
}

const listRefs = (blobs: readonly ListedBlob[]) => blobs.map(({ ref }) => ref);

async function findObsoleteChanges(batches: readonly Batch[], erasures: Erasures) {
  const obsoleteChanges = new Set<unknown>();
  await processInBatches(groupVersions(batches), 1, createTask(), ([versions = []]) => {
    for (const version of findObsoleteVersions(versions, erasures)) obsoleteChanges.add(version);
  });
  return obsoleteChanges;
}

async function rewriteBatches(
  { library, ports: { syncStore } }: Core,
  batches: readonly Batch[],
  expiredSyncTime: number,
) {
  const erasures = await readErasures(library, { refs: listRefs(batches), expiredSyncTime });
  const obsoleteChanges = await findObsoleteChanges(batches, erasures);
  await yieldToScreen();
  const { changes, replacedRefs } = planCompaction(batches, obsoleteChanges);
  const newBatches =
    replacedRefs.length > 0 ? await syncStore.push(changes, COMPACTED_BATCH_BYTES) : [];
  await syncStore.removeBlobs(replacedRefs);
  await library.write(async (tx) => {
    await insertUploadedBatches(tx, newBatches);
    await deleteBlobs(tx, replacedRefs);
    await unindexErasedRecords(tx, listRefs([...batches, ...newBatches]));
  }, 'sync');
}

/** Call only after a complete pull, because this device will not pull the batches that it writes. */
export async function compactBatches(
  core: Core,
  blobs: readonly ListedBlob[],
  { expiredSyncTime, isCancelled }: CompactionOptions,
): Promise<void> {
  for (const group of groupBySize(blobs, REWRITE_STEP_BYTES)) {
    if (isCancelled()) return;
    const { batches, missingRefs } = await core.ports.syncStore.downloadBatches(group);
    if (missingRefs.length > 0) {
      // Another device is doing the same work, unless the account was wiped or switched.
      await throwIfLinkLost(core);
      await core.library.write((tx) => deleteBlobs(tx, missingRefs), 'sync');
      return;
    }
    await rewriteBatches(core, batches, expiredSyncTime);
  }
}

/**
 * Every batch with erased content, once any erasure is due. The time comes from the tombstone, so
 * it is the same on every device, and the first one that syncs does the work for all.
 */
async function listBatchesToPurge({ library, time }: Core, expiredSyncTime: number) {
  const staleBatches = [];
  for (const group of groupBySize(await listBatches(library), SCAN_STEP_BYTES)) {
    const scope = { refs: listRefs(group), expiredSyncTime };
    staleBatches.push(...(await findStaleBatches(library, scope)));
  }
  const isDue = staleBatches.some(
    ({ firstErasedAt, lastErasedAt }) =>
      Date.parse(firstErasedAt) <= time.now() - PURGE_DELAY_MS ||
      Date.parse(lastErasedAt) > time.now() + MAX_CLOCK_SKEW_MS,
  );
  return isDue ? staleBatches : [];
}

async function listBatchesToMerge({ library }: Core) {
  const batches = await listBatches(library);
  const smallBatches = batches.filter(({ size }) => size < COMPACTED_BATCH_BYTES);
  return smallBatches.length >= MAX_SMALL_BATCH_COUNT ? smallBatches : [];
}

/** Removes erased content and merges small batches, each if it is due. */
export async function compactCloud(core: Core, options: CompactionOptions): Promise<void> {
  await compactBatches(core, await listBatchesToPurge(core, options.expiredSyncTime), options);
  await compactBatches(core, await listBatchesToMerge(core), options);
}
