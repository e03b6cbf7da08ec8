import type { Core } from '@/services/core';
import { photoFileName, photoPath } from '@/services/photos/paths';
import { SyncError } from '@/services/ports/sync-store';

import { findPhotoBlob, insertBlobs } from './cloud-blobs';
import { runEach } from './run-each';

const MAX_CONCURRENT_TRANSFERS = 3;
/** More failures than this in one run point to the device, such as a full disk, not to one file. */
const MAX_FAILED_TRANSFERS = 10;
const CLOUD_PHOTO_IDS = "(SELECT id FROM cloud_blobs WHERE type = 'photo')";

interface TransferControl {
  isCancelled(): boolean;
  onProgress(remainingCount: number): void;
}

function transferAll(
  ids: readonly string[],
  transferPhoto: (id: string) => Promise<unknown>,
  { isCancelled, onProgress }: TransferControl,
): Promise<void> {
  let remainingCount = ids.length;
  let failureCount = 0;
  onProgress(remainingCount);
  return runEach(
    ids,
    async (id) => {
      await transferPhoto(id);
      onProgress(--remainingCount);
    },
    {
      concurrency: MAX_CONCURRENT_TRANSFERS,
      isFatal: (error) => error instanceof SyncError || ++failureCount > MAX_FAILED_TRANSFERS,
      isCancelled,
    },
  );
}

/** The transfer queues are derived from the library and the files, so they survive a restart. */
export function createPhotoTransfer({ events, library, ports: { files, syncStore } }: Core) {
  const activeDownloads = new Map<string, Promise<boolean>>();
  // Photos that a screen requested before the cloud had them, in request order.
  const deferredVisibleIds = new Set<string>();
  // Used as a stack: the latest request is the most likely to be still on screen.
  const visibleIds: string[] = [];
  const visibleWorkers = new Set<Promise<void>>();

  async function selectPhotoIds(condition: string): Promise<string[]> {
    const rows = await library.all<{ photoId: string }>(
      `SELECT DISTINCT photoId FROM photo_references WHERE photoId ${condition}`,
    );
    return rows.map(({ photoId }) => photoId);
  }

  async function listPendingUploads(): Promise<string[]> {
    const ids = await selectPhotoIds(`NOT IN ${CLOUD_PHOTO_IDS}`);
    const fileNames = new Set(ids.length > 0 ? await files.list('photos') : []);
    return ids.filter((id) => fileNames.has(photoFileName(id)));
  }

  async function listPendingDownloads(): Promise<string[]> {
    const ids = await selectPhotoIds(`IN ${CLOUD_PHOTO_IDS}`);
    const fileNames = new Set(ids.length > 0 ? await files.list('photos') : []);
    const missingIds = new Set(ids.filter((id) => !fileNames.has(photoFileName(id))));
    const priorityIds = [...deferredVisibleIds].reverse().filter((id) => missingIds.has(id));
    return [...new Set([...priorityIds, ...missingIds])];
  }

  async function uploadPhoto(id: string) {
    // The item may have been erased since the listing.
    if (!(await files.exists(photoPath(id)))) return;
    const blob = await syncStore.uploadPhoto(id, await files.read(photoPath(id)));
    await library.write((tx) => insertBlobs(tx, [blob]), 'sync');
  }

  async function downloadToFile(id: string): Promise<boolean> {
    if (await files.exists(photoPath(id))) return true;
    const blob = await findPhotoBlob(library, id);
    const bytes = blob ? await syncStore.downloadPhoto(blob) : null;
    if (!bytes) return false;
    // The move is atomic, so a kill never leaves a truncated photo.
    const temporaryPath = `cache/download-${photoFileName(id)}` as const;
    await files.write(temporaryPath, bytes);
    await files.move(temporaryPath, photoPath(id));
    deferredVisibleIds.delete(id);
    events.emit('photoArrived', id);
    return true;
  }

  /** Resolves to false when the cloud lacks the photo. Concurrent calls share one request. */
  function downloadPhoto(id: string): Promise<boolean> {
    const download =
      activeDownloads.get(id) ?? downloadToFile(id).finally(() => activeDownloads.delete(id));
    activeDownloads.set(id, download);
    return download;
  }

  async function downloadVisiblePhotos(onDeferred: () => void) {
    for (let id = visibleIds.pop(); id !== undefined; id = visibleIds.pop()) {
      // The next run retries a failed download and reports its error.
      const isDownloaded = await downloadPhoto(id).catch(() => false);
      if (isDownloaded || deferredVisibleIds.has(id)) continue;
      deferredVisibleIds.add(id);
      onDeferred();
    }
  }

  return {
    listPendingUploads,
    downloadPhoto,

    /** Downloads ahead of the background queue. Calls `onDeferred` once for an unavailable photo. */
    requestVisiblePhoto(id: string, onDeferred: () => void) {
      visibleIds.push(id);
      if (visibleWorkers.size >= MAX_CONCURRENT_TRANSFERS) return;
      const worker = downloadVisiblePhotos(onDeferred).finally(() => visibleWorkers.delete(worker));
      visibleWorkers.add(worker);
    },

    async uploadAll(control: TransferControl) {
      await transferAll(await listPendingUploads(), uploadPhoto, control);
    },

    async downloadAll(control: TransferControl) {
      const downloadInBackground = async (id: string) => {
        await Promise.all(visibleWorkers);
        await downloadPhoto(id);
      };
      await transferAll(await listPendingDownloads(), downloadInBackground, control);
    },
  };
}
