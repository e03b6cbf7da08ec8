import type { Core } from '@/services/core';
import { touches } from '@/services/library/changes';

import {
  cancelFirstPull,
  ensureMarker,
  linkAccount,
  relinkAccount,
  verifyMarker,
} from './account-link';
import { clearConflictNotices, countConflictNotices } from './conflicts';
import { runMaintenance } from './maintenance';
import { META_KEYS } from './meta-keys';
import { countPendingChanges, pushChanges } from './outbox';
import { createPhotoTransfer } from './photo-transfer';
import { pullChanges } from './pull';
import { runEach } from './run-each';
import { isUploadBlocked, type LinkState, type SyncProgress } from './status';

/** The steps of a sync run. The caller ensures that no two run concurrently. */
export function createEngine(core: Core, reportProgress: (update: Partial<SyncProgress>) => void) {
  const { events, library, ports, time } = core;
  const photos = createPhotoTransfer(core);
  let blockedAccountId: string | null = null;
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
        lastSyncedAt: Number(await reader.meta(META_KEYS.lastSyncedAt)) || null,
      })),
    );
  }

  async function reportPendingUploads() {
    reportProgress({ pendingUploadCount: (await photos.listPendingUploads()).length });
  }

  async function reportLink(link: LinkState, accountId: string | null): Promise<boolean> {
    blockedAccountId = isUploadBlocked(link) ? accountId : null;
    if (link !== 'linked') await cancelFirstPull(core);
    const isConfirmationPending =
      isUploadBlocked(link) && (await library.meta(META_KEYS.declinedAccountId)) !== accountId;
    reportProgress({ link, isConfirmationPending });
    return link === 'linked';
  }

  /** Returns false when the library is local only. */
  async function pullFromAccount(): Promise<boolean> {
    const { accountId, canConnect } = await ports.syncStore.status().catch((error: unknown) => {
      // The store reports "signed out" without a request, so a failure implies an account.
      if (!blockedAccountId) reportProgress({ link: 'unknown' });
      throw error;
    });
    reportProgress({ canConnect });
    if (accountId === null) return reportLink('signedOut', accountId);
    if (!(await library.write((tx) => linkAccount(tx, accountId), 'sync'))) {
      return reportLink('accountChanged', accountId);
    }

    await reportStoredProgress();
    if (!blockedAccountId) reportProgress({ link: 'linked' });
    const { hasNewPhotos } = await pullChanges(core).catch((error: unknown) => {
      isDownloadScanRequired = true;
      throw error;
    });
    isDownloadScanRequired ||= hasNewPhotos;
    const hasMarker = await library.write(verifyMarker, 'sync');
    return reportLink(hasMarker ? 'linked' : 'cloudWiped', accountId);
  }

  async function downloadPhotos(isCancelled: () => boolean) {
    if (!isDownloadScanRequired) return;
    isDownloadScanRequired = false;
    let isComplete = false;
    function onProgress(pendingDownloadCount: number) {
      isComplete = pendingDownloadCount === 0;
      reportProgress({ pendingDownloadCount });
    }
    try {
      await photos.downloadAll({ isCancelled, onProgress });
    } finally {
      isDownloadScanRequired ||= !isComplete;
    }
  }

  async function uploadLibrary(isCancelled: () => boolean) {
    await ensureMarker(core);
    await pushChanges(core, reportStoredProgress);
    await photos.uploadAll({
      isCancelled,
      onProgress: (pendingUploadCount) => reportProgress({ pendingUploadCount }),
    });
  }

  return {
    pullFromAccount,
    reportStoredProgress,
    reportPendingUploads,
    downloadPhoto: photos.downloadPhoto,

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
      const steps = [uploadLibrary, downloadPhotos, () => runMaintenance(core)];
      await runEach(steps, (runStep) => runStep(isCancelled));
      if (isCancelled()) return;
      await library.write((tx) => tx.setMeta(META_KEYS.lastSyncedAt, String(time.now())), 'sync');
    },

    async confirmUpload() {
      const accountId = blockedAccountId;
      if (accountId === null) return;
      await library.write((tx) => relinkAccount(tx, accountId), 'sync');
      await reportStoredProgress();
      await reportLink('linked', accountId);
    },

    async declineUpload() {
      await library.write(
        (tx) => tx.setMeta(META_KEYS.declinedAccountId, blockedAccountId),
        'sync',
      );
      reportProgress({ isConfirmationPending: false });
    },

    async acknowledgeConflicts() {
      await library.write(clearConflictNotices, 'sync');
      reportProgress({ conflictCount: 0 });
    },
  };
}

export type Engine = ReturnType<typeof createEngine>;
