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
import { decodeBatch, encodeBatches, groupBySize, type Batch } from '@/domain/sync/batch';
import {
  SyncError,
  type BatchDownload,
  type CloudBlob,
  type FindKnownRefs,
  type ListedBlob,
  type PullPage,
  type SyncStore,
  type UploadedBatch,
} from '@/services/ports/sync-store';

import { CursorExpiredError, type BlobDriver, type BlobMetadata } from './blob-driver';
import { REQUEST_TIMEOUT_MS, TRANSFER_TIMEOUT_MS } from './timeout';

const MAX_CONCURRENT_REQUESTS = 4;
/** Bounds the memory of one pulled page. */
const PAGE_BYTES = 500_000;
const BLOB_NAME_PATTERN = /^(batch|part|photo|marker)-([\w-]{1,64})$/;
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
    const [, prefix, id] = BLOB_NAME_PATTERN.exec(name) ?? [];
    const type = prefix === 'part' ? 'batch' : (prefix as CloudBlob['type']);
    return id ? [{ ref, type, id, size }] : [];
  });
}

/** Implements batching and paging once, over any provider's driver. */
export function createBlobSyncStore(driver: BlobDriver, generateId: () => string): SyncStore {
  async function putBlob(
    type: CloudBlob['type'],
    id: string,
    bytes: Uint8Array,
    prefix: string = type,
  ): Promise<CloudBlob> {
    return { ref: await driver.putBlob(`${prefix}-${id}`, bytes), type, id, size: bytes.length };
  }

  /** On Android, expo/fetch reports a truncated body as complete (`NativeResponse.kt`). */
  async function downloadBlob({ ref, size }: ListedBlob): Promise<Uint8Array | null> {
    const bytes = await driver.getBlob(ref, TRANSFER_TIMEOUT_MS);
    if (bytes && bytes.length < size) throw new SyncError('offline');
    return bytes;
  }

  /**
   * App version 1 downloads every small `batch` hourly once there are 64, although it cannot merge
   * them. It ignores a `part`. It must find one `batch`, even an empty one, or it would not ask for
   * an update, and would remove the photos that only records in a `part` reference.
   */
  async function uploadBatches(allChanges: readonly unknown[], batchBytes: number) {
    const encodedBatches = encodeBatches(allChanges, batchBytes);
    const batches: UploadedBatch[] = [];
    for (const [index, { changes, bytes }] of encodedBatches.entries()) {
      const prefix = index < encodedBatches.length - 1 ? 'part' : 'batch';
      batches.push({ ...(await putBlob('batch', generateId(), bytes, prefix)), changes });
    }
    return batches;
  }

  async function downloadBatch({ ref, size }: ListedBlob) {
    const bytes = await downloadBlob({ ref, size });
    return { ref, size, isMissing: bytes === null, changes: bytes && decodeBatch(bytes) };
  }

  async function downloadBatches(blobs: readonly ListedBlob[]): Promise<BatchDownload> {
    const batches: Batch[] = [];
    const missingRefs: string[] = [];
    for (const group of chunks(blobs, MAX_CONCURRENT_REQUESTS)) {
      for (const { ref, size, isMissing, changes } of await Promise.all(group.map(downloadBatch))) {
        if (isMissing) missingRefs.push(ref);
        if (changes) batches.push({ ref, size, changes });
      }
    }
    return { batches, missingRefs };
  }

  async function readPage(cursor: Cursor): Promise<PullPage> {
    const [page = []] = groupBySize(cursor.pendingBatches, PAGE_BYTES);
    const pendingBatches = cursor.pendingBatches.slice(page.length);
    const { batches, missingRefs } = await downloadBatches(page);
    // A missing batch was compacted, and its replacement follows in the change feed.
    const hasMoreBlobs = cursor.hasMoreBlobs || missingRefs.length > 0;
    return {
      batches,
      hasUnreadableBatch: batches.length + missingRefs.length < page.length,
      isListingStart: false,
      addedBlobs: [],
      removedRefs: missingRefs,
      cursor: JSON.stringify({ ...cursor, hasMoreBlobs, pendingBatches }),
      hasMore: hasMoreBlobs || pendingBatches.length > 0,
    };
  }

  async function listAndReadPage(
    driverCursor: string | null,
    findKnownRefs: FindKnownRefs,
  ): Promise<PullPage> {
    const { added, removedRefs, cursor, hasMore } = await driver.listChanges(driverCursor);
    const isListingStart = driverCursor === null;
    const addedBlobs = parseBlobs(added);
    const batches = addedBlobs.filter(({ type }) => type === 'batch');
    const knownRefs = isListingStart ? null : await findKnownRefs(batches.map(({ ref }) => ref));
    const pendingBatches = batches
      .filter(({ ref }) => !knownRefs?.has(ref))
      .map(({ ref, size }) => ({ ref, size }));
    const page = await readPage({ driverCursor: cursor, hasMoreBlobs: hasMore, pendingBatches });
    return {
      ...page,
      isListingStart,
      addedBlobs,
      removedRefs: [...removedRefs, ...page.removedRefs],
    };
  }

  async function pullPage(since: string | null, findKnownRefs: FindKnownRefs): Promise<PullPage> {
    const cursor = parseStoredValue<Cursor>(since, isCursor);
    if (!cursor) return listAndReadPage(null, findKnownRefs);
    if (cursor.pendingBatches.length > 0) return readPage(cursor);
    try {
      return await listAndReadPage(cursor.driverCursor, findKnownRefs);
    } catch (error) {
      if (error instanceof CursorExpiredError) return listAndReadPage(null, findKnownRefs);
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
    push: uploadBatches,
    downloadBatches,
    status: () => driver.getAccount(),
    connect: async () => driver.requestConsent?.(),
    disconnect: async () => driver.revokeConsent?.(),
    hasMarker: async (ref) => (await driver.getBlob(ref, REQUEST_TIMEOUT_MS)) !== null,
    deleteAll: (onProgress) =>
      driver.deleteContainer ? driver.deleteContainer() : removeAllBlobs(onProgress),
    async initialize() {
      await driver.createContainer?.();
      return putBlob('marker', generateId(), new Uint8Array(1));
    },
    uploadPhoto: (id, bytes) => putBlob('photo', id, bytes),
    downloadPhoto: downloadBlob,
    async removeBlobs(refs) {
      for (const group of chunks(refs, MAX_CONCURRENT_REQUESTS)) {
        await Promise.all(group.map((ref) => driver.removeBlob(ref)));
      }
    },
  };
}
