import { parseStoredTime } from '@/domain/stored-value';
import type { Core } from '@/services/core';
import { touches } from '@/services/library/changes';
import type { PullPage } from '@/services/ports/sync-store';

import { adoptMarker, cancelFirstPull, ensureMarker, throwIfLinkLost } from './account-link';
import { clearConflictNotices, countConflictNotices } from './conflicts';
import { isSyncEnabled, throwIfSyncDisabled } from './enabled';
import { createLinkMonitor } from './link-monitor';
import { runMaintenance } from './maintenance';
import { META_KEYS } from './meta-keys';
import { countPendingChanges, pushChanges } from './outbox';
import { createPhotoTransfer } from './photo-transfer';
import { pullChanges } from './pull';
import { runEach } from './run-each';
import type { ReportProgress } from './status';

/** The steps of a sync run. The caller ensures that no two run concurrently. */
export function createEngine(core: Core, reportProgress: ReportProgress) {
  const { events, library, ports, time } = core;
  const photos = createPhotoTransfer(core);
  const link = createLinkMonitor(core, reportProgress);
  // The user's permission covers the current backlog, so a complete run resets it.
  let isMeteredAllowed = false;
  // Scanning lists the whole photo directory, so a run that only syncs a check-in skips it.
  let isDownloadScanRequired = true;

  events.on('changed', (changes) => {
    const isExternal = changes.origin === 'sync' || changes.origin === 'import';
    if (isExternal && touches(changes, ['day', 'entry'])) isDownloadScanRequired = true;
  });
  events.on('recovered', () => (isDownloadScanRequired = true));

  async function reportStoredProgress() {
    reportProgress(
      await library.read(async (reader) => ({
        pendingChangeCount: await countPendingChanges(reader),
        conflictCount: await countConflictNotices(reader),
        hasSkippedRecords: Boolean(await reader.meta(META_KEYS.hasSkippedRecords)),
        lastSyncedAt: parseStoredTime(await reader.meta(META_KEYS.lastSyncedAt)) ?? null,
      })),
    );
  }

  async function reportPendingUploads(): Promise<string[]> {
    const { pendingIds, missingIds } = await photos.listPhotosNotInCloud();
    reportProgress({ pendingUploadCount: pendingIds.length, missingPhotoCount: missingIds.length });
    return pendingIds;
  }

  /** A page that lacks expected data may come from an account that was just wiped or switched. */
  async function verifyPageSource({ isListingStart, removedRefs }: PullPage) {
    if (isListingStart || removedRefs.length > 0) await throwIfLinkLost(core);
  }

  /** Call only after `checkLink` returned `linked`. `beforePage` rejects to end the pull. */
  async function pullRecords(beforePage: () => Promise<void>) {
    try {
      const { hasNewPhotos } = await pullChanges(core, {
        async verifyPage(page) {
          await beforePage();
          await verifyPageSource(page);
        },
        onProgress: (pulledChangeCount) => reportProgress({ pulledChangeCount, error: null }),
      });
      isDownloadScanRequired ||= hasNewPhotos;
    } catch (error) {
      isDownloadScanRequired = true;
      throw error;
    } finally {
      reportProgress({ pulledChangeCount: 0 });
    }
    await library.write(adoptMarker, 'sync');
  }

  /** Returns false when the library is local only. */
  async function pullFromAccount(): Promise<boolean> {
    const isEnabled = await isSyncEnabled(ports.keyValue);
    reportProgress({ isEnabled });
    if (!isEnabled) {
      await link.reportStoredLink();
      await cancelFirstPull(core);
      return false;
    }
    if ((await link.checkLink()) !== 'linked') return false;
    await reportStoredProgress();
    await pullRecords(() => throwIfSyncDisabled(ports.keyValue));
    return true;
  }

  async function downloadPhotos(isCancelled: () => boolean) {
    if (!isDownloadScanRequired) return;
    isDownloadScanRequired = false;
    let isComplete = false;
    function onProgress(pendingDownloadCount: number, areDownloadsDeferred: boolean) {
      isComplete = pendingDownloadCount === 0;
      reportProgress({ pendingDownloadCount, areDownloadsDeferred });
    }
    try {
      await photos.downloadAll({ isCancelled, isMeteredAllowed, onProgress });
    } finally {
      isDownloadScanRequired ||= !isComplete;
    }
    // A listed photo that proved to be gone now counts as missing.
    await reportPendingUploads();
  }

  async function uploadLibrary(isCancelled: () => boolean) {
    await throwIfSyncDisabled(ports.keyValue);
    await ensureMarker(core);
    await pushChanges(core, async () => {
      await reportStoredProgress();
      await throwIfSyncDisabled(ports.keyValue);
    });
    await photos.uploadAll(await reportPendingUploads(), {
      isCancelled,
      isMeteredAllowed,
      onProgress: (pendingUploadCount, areUploadsDeferred) =>
        reportProgress({ pendingUploadCount, areUploadsDeferred }),
    });
  }

  return {
    link,
    photos,
    pullFromAccount,
    pullRecords,
    reportStoredProgress,
    reportPendingUploads,

    allowMeteredTransfer() {
      isMeteredAllowed = true;
      reportProgress({ areUploadsDeferred: false, areDownloadsDeferred: false });
    },

    requestVisiblePhoto(id: string, onDeferred: () => void) {
      photos.requestVisiblePhoto(id, () => {
        isDownloadScanRequired = true;
        onDeferred();
      });
    },

    /** Photo transfers stop once `isCancelled` returns true, so they never delay records. */
    async syncAll(isCancelled: () => boolean) {
      if (!(await pullFromAccount())) return;
      reportProgress({ error: null });
      const steps = [uploadLibrary, downloadPhotos, () => runMaintenance(core, isCancelled)];
      await runEach(steps, (runStep) => runStep(isCancelled));
      if (isCancelled()) return;
      isMeteredAllowed = false;
      await library.write((tx) => tx.setMeta(META_KEYS.lastSyncedAt, String(time.now())), 'sync');
      reportProgress({ isRunComplete: true });
    },

    async acknowledgeConflicts() {
      await library.write(clearConflictNotices, 'sync');
      reportProgress({ conflictCount: 0 });
    },
  };
}

export type Engine = ReturnType<typeof createEngine>;
