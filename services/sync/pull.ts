import { chunks } from '@/domain/chunks';
import { groupBy } from '@/domain/group-by';
import { KINDS } from '@/domain/records/kinds';
import {
  getRecordId,
  parseChange,
  readChangeHeader,
  type Change,
  type ChangeHeader,
} from '@/domain/sync/change';
import type { Core } from '@/services/core';
import { mergeDuplicateCategories } from '@/services/days/duplicate-categories';
import { MIGRATIONS } from '@/services/library/migrations';
import type { Reader } from '@/services/library/reader';
import type { Transaction } from '@/services/library/transaction';
import { SyncError, type PullPage } from '@/services/ports/sync-store';
import { createTask, processInBatches } from '@/services/task';

import { applyChanges } from './apply-changes';
import { indexBatches } from './batch-index';
import { deleteAllBlobs, deleteBlobs, findListedRefs, insertBlobs } from './cloud-blobs';
import { META_KEYS } from './meta-keys';
import { enqueueChildrenOfRestoredItems } from './outbox';
import { repeatStep } from './steps';

const VALIDATION_CHUNK_SIZE = 25;
const RECORDS_PER_STEP = 100;
/** A provider that rejects every cursor must cause a backoff, not an endless loop. */
const MAX_LISTINGS_PER_PULL = 3;

/**
 * A cloned database has a new device id, and a newer schema can store records that were skipped.
 * Both need a full pull.
 */
function getCursorScope(deviceId: string): string {
  return `${deviceId} ${MIGRATIONS.length}`;
}

async function readCursor(reader: Reader, deviceId: string): Promise<string | null> {
  const isValid =
    (await reader.meta(META_KEYS.cursorScope)) === getCursorScope(deviceId) &&
    !(await reader.meta(META_KEYS.fullPullRequired));
  return isValid ? reader.meta(META_KEYS.cursor) : null;
}

/** A cloned database holds the id of the device that it was copied from. */
async function hasCompletedFirstPull(reader: Reader, deviceId: string): Promise<boolean> {
  return (await reader.meta(META_KEYS.firstPullCompleted)) === deviceId;
}

interface ParsedChanges {
  readonly changes: Change[];
  readonly unreadable: ChangeHeader[];
}

async function parseChanges({ batches }: PullPage): Promise<ParsedChanges> {
  const parsed: ParsedChanges = { changes: [], unreadable: [] };
  const values = batches.flatMap(({ changes }) => changes);
  await processInBatches(values, VALIDATION_CHUNK_SIZE, createTask(), (chunk) => {
    for (const value of chunk) {
      const change = parseChange(value);
      if (change) parsed.changes.push(change);
      else parsed.unreadable.push(readChangeHeader(value));
    }
  });
  return parsed;
}

const isLockRequest = ({ kind }: Change) => kind === 'lockRequest';

/** Keeps the versions of one record together. `KINDS` lists items before their child records. */
function splitIntoSteps(changes: readonly Change[]): Change[][] {
  const changesByKind = groupBy(changes, ({ kind }) => kind);
  return KINDS.flatMap((kind) => {
    const versionsById = groupBy(changesByKind.get(kind) ?? [], getRecordId);
    // Applying a Goal's tombstone reads all its check-ins.
    const stepSize = kind === 'goal' ? 1 : RECORDS_PER_STEP;
    return chunks([...versionsById.values()], stepSize).map((step) => step.flat());
  });
}

function recordUnreadableChanges(tx: Transaction, headers: readonly ChangeHeader[]) {
  return tx.run(
    `INSERT OR IGNORE INTO unreadable_changes (kind, id, updatedAt, format)
     SELECT value ->> 'kind', value ->> 'id', value ->> 'updatedAt', value ->> 'format'
     FROM json_each(?)`,
    [JSON.stringify(headers)],
  );
}

async function startFullListing(tx: Transaction) {
  await deleteAllBlobs(tx);
  await tx.run('DELETE FROM unreadable_changes');
  await tx.setMeta(META_KEYS.cursor, null);
  await tx.setMeta(META_KEYS.fullPullRequired, null);
  await tx.setMeta(META_KEYS.hasSkippedRecords, null);
  await tx.setMeta(META_KEYS.cursorScope, getCursorScope(tx.author.deviceId));
}

/** Stores what must be in force before any record of `page` can be read or edited. */
async function beginPage(
  tx: Transaction,
  page: PullPage,
  { changes, unreadable }: ParsedChanges,
  isFirstPull: boolean,
) {
  if (page.isListingStart) await startFullListing(tx);
  if (page.hasUnreadableBatch || unreadable.length > 0) {
    await recordUnreadableChanges(tx, unreadable);
    await tx.setMeta(META_KEYS.hasSkippedRecords, '1');
  }
  if (isFirstPull && changes.length > 0) await tx.setMeta(META_KEYS.firstPullPending, '1');
  await applyChanges(tx, changes.filter(isLockRequest), isFirstPull);
}

/** Stores the listing and the cursor of `page`. Returns whether the pull is complete. */
async function finishPage(tx: Transaction, page: PullPage, isFirstPull: boolean) {
  await insertBlobs(tx, page.addedBlobs);
  await indexBatches(tx, page.batches);
  await deleteBlobs(tx, page.removedRefs);
  await tx.setMeta(META_KEYS.cursor, page.cursor);

  const isComplete = !page.hasMore && !(await tx.meta(META_KEYS.fullPullRequired));
  if (isFirstPull) {
    await tx.setMeta(META_KEYS.firstPullPending, isComplete ? null : '1');
    await tx.setMeta(META_KEYS.firstPullCompleted, isComplete ? tx.author.deviceId : null);
  }
  return isComplete;
}

/**
 * Applies `page` in short transactions. The cursor commits last, so an interrupted page is pulled
 * again. Returns whether the pull is complete.
 */
async function applyPage({ library, lock }: Core, page: PullPage, isFirstPull: boolean) {
  const parsed = await parseChanges(page);
  await library.write((tx) => beginPage(tx, page, parsed, isFirstPull), 'sync');
  if (isFirstPull) await lock.refresh();
  return library.writeInSteps(async (writeStep) => {
    for (const step of splitIntoSteps(parsed.changes.filter((change) => !isLockRequest(change)))) {
      await writeStep((tx) => applyChanges(tx, step, isFirstPull));
    }
    return writeStep((tx) => finishPage(tx, page, isFirstPull));
  }, 'sync');
}

interface PullOptions {
  /** Runs before a page is applied, and rejects to end the pull. */
  verifyPage(page: PullPage): Promise<void>;
  /** Called between pages, with the number of changes so far. */
  onProgress(changeCount: number): void;
}

/** Applies every change since the stored cursor. */
export async function pullChanges(
  core: Core,
  { verifyPage, onProgress }: PullOptions,
): Promise<{ hasNewPhotos: boolean }> {
  const { library, lock, ports } = core;
  const deviceId = await library.deviceId();
  const isFirstPull = !(await hasCompletedFirstPull(library, deviceId));
  let hasNewPhotos = false;
  let changeCount = 0;
  let listingCount = 0;
  let isComplete = false;
  let nextPageCursor: string | undefined;
  while (!isComplete) {
    const cursor = nextPageCursor ?? (await library.read((reader) => readCursor(reader, deviceId)));
    const page = await ports.syncStore.pull(cursor, (refs) => findListedRefs(library, refs));
    // A required full pull starts after the last page, so that it covers every returning item.
    nextPageCursor = page.hasMore ? page.cursor : undefined;
    if (page.isListingStart && ++listingCount > MAX_LISTINGS_PER_PULL) {
      throw new SyncError('unavailable');
    }
    await verifyPage(page);
    isComplete = await applyPage(core, page, isFirstPull);
    for (const { changes } of page.batches) changeCount += changes.length;
    if (!isComplete && page.batches.length > 0) onProgress(changeCount);
    hasNewPhotos ||= page.addedBlobs.some(({ type }) => type === 'photo');
  }
  if (isFirstPull) await lock.refresh();
  await repeatStep(library, enqueueChildrenOfRestoredItems);
  await repeatStep(library, mergeDuplicateCategories);
  return { hasNewPhotos };
}
