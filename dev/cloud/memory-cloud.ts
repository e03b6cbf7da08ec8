import { CursorExpiredError, type BlobChanges } from '@/lib/sync/blob-driver';

/** One account's blobs and change feed, shared by every simulated device. */
export function createMemoryCloud({ accountId = 'first', pageSize = 200 } = {}) {
  const blobs = new Map<string, Uint8Array>();
  const changedNames: string[] = [];
  // Random, so that a cursor from before a page reload is expired.
  let epoch = Math.random();

  function removeBlob(name: string) {
    if (blobs.delete(name)) changedNames.push(name);
  }

  return {
    accountId,
    blobs,
    removeBlob,
    putBlob(name: string, bytes: Uint8Array) {
      if (blobs.has(name)) return;
      blobs.set(name, bytes);
      changedNames.push(name);
    },
    listChanges(cursor: string | null): BlobChanges {
      const [cursorEpoch, start]: [number, number] = cursor ? JSON.parse(cursor) : [epoch, 0];
      if (cursorEpoch !== epoch) throw new CursorExpiredError();
      const end = Math.min(start + pageSize, changedNames.length);
      const names = [...new Set(changedNames.slice(start, end))];
      return {
        added: names.flatMap((name) => {
          const bytes = blobs.get(name);
          return bytes ? { ref: name, name, size: bytes.length } : [];
        }),
        removedRefs: names.filter((name) => !blobs.has(name)),
        cursor: JSON.stringify([epoch, end]),
        hasMore: end < changedNames.length,
      };
    },
    expireCursors() {
      epoch++;
    },
    removeAllBlobs() {
      [...blobs.keys()].forEach(removeBlob);
    },
  };
}

export type MemoryCloud = ReturnType<typeof createMemoryCloud>;
