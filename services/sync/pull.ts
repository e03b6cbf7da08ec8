import { chunks } from '@/domain/chunks';
import {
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
import { yieldToScreen } from '@/services/time';

import { applyChanges } from './apply-changes';
import { deleteBlobs, insertBlobs } from './cloud-blobs';
import { META_KEYS } from './meta-keys';
import { enqueueChildrenOfRestoredItems } from './outbox';

const VALIDATION_CHUNK_SIZE = 250;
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

async function parseChanges(values: readonly unknown[]): Promise<ParsedChanges> {
  const parsed: ParsedChanges = { changes: [], unreadable: [] };
  for (const [index, chunk] of chunks(values, VALIDATION_CHUNK_SIZE).entries()) {
    if (index > 0) await yieldToScreen();
    for (const value of chunk) {
      const change = parseChange(value);
      if (change) parsed.changes.push(change);
      else parsed.unreadable.push(readChangeHeader(value));
    }
  }
  return parsed;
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
  await tx.run('DELETE FROM cloud_blobs');
  await tx.run('DELETE FROM unreadable_changes');
  await tx.setMeta(META_KEYS.fullPullRequired, null);
  await tx.setMeta(META_KEYS.hasSkippedRecords, null);
  await tx.setMeta(META_KEYS.cursorScope, getCursorScope(tx.author.deviceId));
}

/** Commits `changes` together with the cursor of `page`. Returns whether the pull is complete. */
async function applyPage(
  tx: Transaction,
  page: PullPage,
  { changes, unreadable }: ParsedChanges,
  isFirstPull: boolean,
) {
  if (page.isListingStart) await startFullListing(tx);
  await insertBlobs(tx, page.addedBlobs);
  await deleteBlobs(tx, page.removedRefs);
  await applyChanges(tx, changes, isFirstPull);
  await tx.setMeta(META_KEYS.cursor, page.cursor);
  if (page.hasUnreadableBatch || unreadable.length > 0) {
    await recordUnreadableChanges(tx, unreadable);
    await tx.setMeta(META_KEYS.hasSkippedRecords, '1');
  }

  const isComplete = !page.hasMore && !(await tx.meta(META_KEYS.fullPullRequired));
  if (isComplete) {
    await enqueueChildrenOfRestoredItems(tx);
    await mergeDuplicateCategories(tx);
  }
  if (isFirstPull) {
    await tx.setMeta(META_KEYS.firstPullPending, isComplete ? null : '1');
    await tx.setMeta(META_KEYS.firstPullCompleted, isComplete ? tx.author.deviceId : null);
  }
  return isComplete;
}

/**
 * Applies every change since the stored cursor, one transaction per page. `verifyPage` runs
 * before a page is applied, and rejects to end the pull.
 */
export async function pullChanges(
  { library, lock, ports }: Core,
  verifyPage: (page: PullPage) => Promise<void>,
): Promise<{ hasNewPhotos: boolean }> {
  const deviceId = await library.deviceId();
  const isFirstPull = !(await hasCompletedFirstPull(library, deviceId));
  let hasNewPhotos = false;
  let listingCount = 0;
  let isComplete = false;
  let nextPageCursor: string | undefined;
  while (!isComplete) {
    const cursor = nextPageCursor ?? (await library.read((reader) => readCursor(reader, deviceId)));
    const page = await ports.syncStore.pull(cursor);
    // A required full pull starts after the last page, so that it covers every returning item.
    nextPageCursor = page.hasMore ? page.cursor : undefined;
    if (page.isListingStart && ++listingCount > MAX_LISTINGS_PER_PULL) {
      throw new SyncError('unavailable');
    }
    await verifyPage(page);
    const changes = await parseChanges(page.changes);
    isComplete = await library.write((tx) => applyPage(tx, page, changes, isFirstPull), 'sync');
    hasNewPhotos ||= page.addedBlobs.some(({ type }) => type === 'photo');
  }
  if (isFirstPull) await lock.refresh();
  return { hasNewPhotos };
}
