import type { Core } from '@/services/core';
import { photoFileName, photoPath } from '@/services/photos/paths';
import type { Task } from '@/services/task';

import { throwIfLinkLost } from './account-link';
import { deleteBlobs, findPhotoBlob, insertBlobs } from './cloud-blobs';
import { isSyncEnabled } from './enabled';
import { runEach } from './run-each';
import {
  MAX_CONCURRENT_TRANSFERS,
  transferBacklog,
  type TransferControl,
} from './transfer-backlog';

/** Bounds what a long upload adds to a cloud whose data was deleted meanwhile. */
const UPLOADS_PER_WIPE_CHECK = 10;
const CLOUD_PHOTO_IDS = "(SELECT id FROM cloud_blobs WHERE type = 'photo')";

/** The transfer queues are derived from the library and the files, so they survive a restart. */
export function createPhotoTransfer(core: Core) {
  const { events, library, ports } = core;
  const { files, keyValue, network, syncStore } = ports;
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

  /** `missingIds` have no file here either, usually because another device has yet to upload them. */
  async function listPhotosNotInCloud() {
    const ids = await selectPhotoIds(`NOT IN ${CLOUD_PHOTO_IDS}`);
    const fileNames = new Set(ids.length > 0 ? await files.list('photos') : []);
    return {
      pendingIds: ids.filter((id) => fileNames.has(photoFileName(id))),
      missingIds: ids.filter((id) => !fileNames.has(photoFileName(id))),
    };
  }

  async function getFileSize(id: string): Promise<number> {
    if (!(await files.exists(photoPath(id)))) return 0;
    const source = await files.openSource(photoPath(id));
    const { size } = source;
    await source.close();
    return size;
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

  /** A download outside a run. Never rejects: the next run retries it and reports its error. */
  async function fetchPhoto(id: string): Promise<boolean> {
    try {
      return (await isSyncEnabled(keyValue)) && (await downloadPhoto(id));
    } catch {
      return false;
    }
  }

  /** Unlists each blob of the photo that no longer exists in the linked account. */
  async function downloadListedPhoto(id: string) {
    while (!(await downloadPhoto(id))) {
      const blob = await findPhotoBlob(library, id);
      if (!blob) return;
      await throwIfLinkLost(core);
      await library.write((tx) => deleteBlobs(tx, [blob.ref]), 'sync');
    }
  }

  async function downloadVisiblePhotos(onDeferred: () => void) {
    for (let id = visibleIds.pop(); id !== undefined; id = visibleIds.pop()) {
      const isDownloaded = await fetchPhoto(id);
      if (isDownloaded || deferredVisibleIds.has(id)) continue;
      deferredVisibleIds.add(id);
      onDeferred();
    }
  }

  return {
    listPhotosNotInCloud,
    fetchPhoto,

    /** Downloads ahead of the background queue. Calls `onDeferred` once for an unavailable photo. */
    requestVisiblePhoto(id: string, onDeferred: () => void) {
      visibleIds.push(id);
      if (visibleWorkers.size >= MAX_CONCURRENT_TRANSFERS) return;
      const worker = downloadVisiblePhotos(onDeferred).finally(() => visibleWorkers.delete(worker));
      visibleWorkers.add(worker);
    },

    async uploadAll(ids: readonly string[], control: TransferControl) {
      let startedCount = 0;
      async function transferPhoto(id: string) {
        if (++startedCount % UPLOADS_PER_WIPE_CHECK === 0) await throwIfLinkLost(core);
        await uploadPhoto(id);
      }
      await transferBacklog(network, { ids, getSize: getFileSize, transferPhoto }, control);
    },

    async downloadAll(control: TransferControl) {
      const backlog = {
        ids: await listPendingDownloads(),
        getSize: async (id: string) => (await findPhotoBlob(library, id))?.size ?? 0,
        async transferPhoto(id: string) {
          await Promise.all(visibleWorkers);
          await downloadListedPhoto(id);
        },
      };
      await transferBacklog(network, backlog, control);
    },

    /** Downloads on any network. Rejects unless this device ends with every photo in the cloud. */
    async downloadCloudOnlyPhotos(task: Task) {
      const ids = await listPendingDownloads();
      let downloadedCount = 0;
      async function download(id: string) {
        await task.waitFor(downloadListedPhoto(id));
        await task.reportProgress(++downloadedCount / ids.length);
      }
      await runEach(ids, download, { concurrency: MAX_CONCURRENT_TRANSFERS, isFatal: () => true });
    },
  };
}
