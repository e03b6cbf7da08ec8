import { chunks } from '@/domain/chunks';
import {
  arrayOf,
  finiteNumber,
  flag,
  nullable,
  objectOf,
  parseStoredValue,
  text,
} from '@/domain/stored-value';
import { decodeBatch, encodeBatches } from '@/domain/sync/batch';
import { hasAnyRecord, planCompaction, type StoredBatch } from '@/domain/sync/compaction';
import {
  SMALL_BATCH_BYTES,
  SyncError,
  type CloudBlob,
  type CompactionRequest,
  type ListedBlob,
  type PullPage,
  type SyncStore,
} from '@/services/ports/sync-store';

import { CursorExpiredError, type BlobDriver, type BlobMetadata } from './blob-driver';
import { REQUEST_TIMEOUT_MS, TRANSFER_TIMEOUT_MS } from './timeout';

const MAX_CONCURRENT_REQUESTS = 4;
/** Bounds the memory and the transaction of one pulled page. */
const MAX_PAGE_BYTES = 1_000_000;
const BLOB_NAME_PATTERN = /^(batch|photo|marker)-([\w-]{1,64})$/;
/** Markers go first, so that other devices stop uploading even if the deletion is interrupted. */
const DELETION_ORDER = ['marker', 'batch', 'photo'] as const;
const MAX_DELETION_PASSES = 4;

interface Cursor {
  readonly driverCursor: string | null;
  readonly hasMoreBlobs: boolean;
  /** Listed, but not yet returned in a page. */
  readonly pendingBatches: readonly ListedBlob[];
}

const isCursor = objectOf({
  driverCursor: nullable(text()),
  hasMoreBlobs: flag(),
  pendingBatches: arrayOf(objectOf({ ref: text(), size: finiteNumber() })),
});

/** Skips blobs whose names this app version does not recognize. */
function parseBlobs(blobs: readonly BlobMetadata[]): CloudBlob[] {
  return blobs.flatMap(({ ref, name, size }) => {
    const [, type, id] = BLOB_NAME_PATTERN.exec(name) ?? [];
    return id ? [{ ref, type: type as CloudBlob['type'], id, size }] : [];
  });
}

/** Always takes the first batch, whatever its size. */
function takePage(batches: readonly ListedBlob[]): ListedBlob[] {
  const page: ListedBlob[] = [];
  let pageBytes = 0;
  for (const batch of batches) {
    pageBytes += batch.size;
    if (page.length > 0 && pageBytes > MAX_PAGE_BYTES) break;
    page.push(batch);
  }
  return page;
}

/** Implements batching, paging and compaction once, over any provider's driver. */
export function createBlobSyncStore(driver: BlobDriver, generateId: () => string): SyncStore {
  // This device already holds the contents of these batches, so incremental pulls skip them.
  const pushedRefs = new Set<string>();

  async function putBlob(type: CloudBlob['type'], id: string, bytes: Uint8Array) {
    return { ref: await driver.putBlob(`${type}-${id}`, bytes), type, id, size: bytes.length };
  }

  /** On Android, expo/fetch reports a truncated body as complete (`NativeResponse.kt`). */
  async function downloadBlob({ ref, size }: ListedBlob): Promise<Uint8Array | null> {
    const bytes = await driver.getBlob(ref, TRANSFER_TIMEOUT_MS);
    if (bytes && bytes.length < size) throw new SyncError('offline');
    return bytes;
  }

  async function uploadBatches(changes: readonly unknown[]): Promise<string[]> {
    const refs: string[] = [];
    for (const bytes of encodeBatches(changes)) {
      refs.push((await putBlob('batch', generateId(), bytes)).ref);
    }
    return refs;
  }

  async function downloadBatches(batches: readonly ListedBlob[]) {
    const downloads: (ListedBlob & { bytes: Uint8Array | null })[] = [];
    for (const group of chunks(batches, MAX_CONCURRENT_REQUESTS)) {
      const requests = group.map(async (batch) => ({
        ...batch,
        bytes: await downloadBlob(batch),
      }));
      downloads.push(...(await Promise.all(requests)));
    }
    return downloads;
  }

  async function readPage(cursor: Cursor): Promise<PullPage> {
    const page = takePage(cursor.pendingBatches);
    const pendingBatches = cursor.pendingBatches.slice(page.length);
    const downloads = await downloadBatches(page);
    // A missing batch was compacted, and its replacement is also in the change feed.
    const batches = downloads.map(({ bytes }) => (bytes ? decodeBatch(bytes) : []));
    return {
      changes: batches.flatMap((changes) => changes ?? []),
      hasUnreadableBatch: batches.includes(null),
      hasMissingBatch: downloads.some(({ bytes }) => bytes === null),
      isListingStart: false,
      addedBlobs: [],
      removedRefs: [],
      cursor: JSON.stringify({ ...cursor, pendingBatches }),
      hasMore: cursor.hasMoreBlobs || pendingBatches.length > 0,
    };
  }

  async function listAndReadPage(driverCursor: string | null): Promise<PullPage> {
    const { added, removedRefs, cursor, hasMore } = await driver.listChanges(driverCursor);
    const isListingStart = driverCursor === null;
    if (isListingStart) pushedRefs.clear();
    const addedBlobs = parseBlobs(added);
    const pendingBatches = addedBlobs
      .filter(({ type, ref }) => type === 'batch' && !pushedRefs.has(ref))
      .map(({ ref, size }) => ({ ref, size }));
    const page = await readPage({ driverCursor: cursor, hasMoreBlobs: hasMore, pendingBatches });
    return { ...page, isListingStart, addedBlobs, removedRefs };
  }

  async function pullPage(since: string | null): Promise<PullPage> {
    const cursor = parseStoredValue<Cursor>(since, isCursor);
    if (!cursor) return listAndReadPage(null);
    if (cursor.pendingBatches.length > 0) return readPage(cursor);
    try {
      return await listAndReadPage(cursor.driverCursor);
    } catch (error) {
      if (error instanceof CursorExpiredError) return listAndReadPage(null);
      throw error;
    }
  }

  async function listBlobs(): Promise<CloudBlob[]> {
    const blobs = new Map<string, CloudBlob>();
    let cursor: string | null = null;
    let hasMore = true;
    while (hasMore) {
      const changes = await driver.listChanges(cursor);
      for (const blob of parseBlobs(changes.added)) blobs.set(blob.ref, blob);
      for (const ref of changes.removedRefs) blobs.delete(ref);
      ({ cursor, hasMore } = changes);
    }
    return [...blobs.values()];
  }

  /** Keeps in memory only the small batches and those that mention `erasedIds`. */
  async function loadCompactionInput(erasedIds: ReadonlySet<string>): Promise<StoredBatch[]> {
    const candidates = (await listBlobs()).filter(
      ({ type, size }) => type === 'batch' && (erasedIds.size > 0 || size < SMALL_BATCH_BYTES),
    );
    const batches: StoredBatch[] = [];
    for (const group of chunks(candidates, MAX_CONCURRENT_REQUESTS)) {
      for (const { ref, size, bytes } of await downloadBatches(group)) {
        // Another device is compacting, so this listing is incomplete.
        if (!bytes) throw new SyncError('unavailable');
        const changes = decodeBatch(bytes);
        const isSmall = size < SMALL_BATCH_BYTES;
        if (changes && (isSmall || hasAnyRecord(changes, erasedIds))) {
          batches.push({ ref, isSmall, changes });
        }
      }
    }
    return batches;
  }

  async function compactBatches({ erasedIds, expiredItemIds }: CompactionRequest) {
    const batches = await loadCompactionInput(new Set(erasedIds));
    const plan = planCompaction(batches, new Set(expiredItemIds));
    await uploadBatches(plan.changes);
    for (const refs of chunks(plan.replacedRefs, MAX_CONCURRENT_REQUESTS)) {
      await Promise.all(refs.map((ref) => driver.removeBlob(ref)));
    }
  }

  /** Repeats until the listing is empty, because another device may be in the middle of a run. */
  async function removeAllBlobs(onProgress: (fraction: number) => Promise<void>) {
    let removedCount = 0;
    for (let pass = 0; pass < MAX_DELETION_PASSES; pass++) {
      const blobs = await listBlobs();
      if (blobs.length === 0) return;
      const totalCount = removedCount + blobs.length;
      for (const type of DELETION_ORDER) {
        const blobsOfType = blobs.filter((blob) => blob.type === type);
        for (const group of chunks(blobsOfType, MAX_CONCURRENT_REQUESTS)) {
          await onProgress(removedCount / totalCount);
          await Promise.all(group.map(({ ref }) => driver.removeBlob(ref)));
          removedCount += group.length;
        }
      }
    }
    throw new SyncError('unavailable');
  }

  return {
    providerName: driver.providerName,
    canDisconnect: driver.revokeConsent !== undefined,
    listBlobs,
    pull: pullPage,
    compact: compactBatches,
    status: () => driver.getAccount(),
    connect: async () => driver.requestConsent?.(),
    disconnect: async () => driver.revokeConsent?.(),
    hasMarker: async (ref) => (await driver.getBlob(ref, REQUEST_TIMEOUT_MS)) !== null,
    deleteAll: (onProgress) =>
      driver.deleteContainer ? driver.deleteContainer() : removeAllBlobs(onProgress),
    async push(changes) {
      for (const ref of await uploadBatches(changes)) pushedRefs.add(ref);
    },
    async initialize() {
      await driver.createContainer?.();
      return putBlob('marker', generateId(), new Uint8Array(1));
    },
    uploadPhoto: (id, bytes) => putBlob('photo', id, bytes),
    downloadPhoto: downloadBlob,
    removePhoto: (ref) => driver.removeBlob(ref),
  };
}
