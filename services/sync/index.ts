import { SECOND_MS } from '@/constants/time';
import type { Core } from '@/services/core';
import { stopAll } from '@/services/events';
import type { ChangeSet } from '@/services/library/changes';
import type { Stop } from '@/services/ports/clock';
import { createQueue } from '@/services/queue';

import { createEngine, type Engine } from './engine';
import { createScheduler } from './scheduler';
import {
  deriveState,
  getRetryAfterMs,
  INITIAL_STATUS,
  localizeSyncError,
  type SyncProgress,
  type SyncStatus,
} from './status';

/** Gives another device time to upload a photo whose item has already arrived. */
const MISSING_PHOTO_RETRY_MS = 15 * SECOND_MS;

export interface Sync {
  /** Syncs now, after each local change and on foreground, until stopped. */
  start(): Stop;
  /** The `sync` event is emitted whenever this changes. */
  getStatus(): SyncStatus;
  /** Runs a complete sync. Never rejects: a failure appears in the status. */
  syncNow(): Promise<void>;
  /** Applies the cloud's changes without uploading. Never rejects. */
  pullNow(): Promise<'pulled' | 'localOnly' | 'failed'>;
  /** Downloads a photo's file. Resolves to false when it is unavailable. */
  fetchPhoto(id: string): Promise<boolean>;
  /** Shows the provider's consent screen, then starts a sync. */
  connectAccount(): Promise<void>;
  /** Allows uploading the library to a different or wiped account, then starts a sync. */
  confirmUpload(): Promise<void>;
  /** Keeps the library local only, without asking again for this account. */
  declineUpload(): Promise<void>;
  acknowledgeConflicts(): Promise<void>;
}

export function createSync(core: Core): Sync {
  const { events, ports } = core;
  const enqueue = createQueue();
  const scheduler = createScheduler(ports, () => void syncNow());
  let status = INITIAL_STATUS;
  let engine: Engine | undefined;
  let queuedRun: Promise<void> | undefined;
  let queuedPullCount = 0;

  // Created on first use, so that launch does not evaluate the engine's modules.
  const getEngine = () => (engine ??= createEngine(core, updateStatus));
  const hasQueuedJob = () => queuedRun !== undefined || queuedPullCount > 0;

  function updateStatus(update: Partial<SyncProgress>) {
    const progress = { ...status, ...update };
    status = { ...progress, state: deriveState(progress) };
    events.emit('sync');
  }

  /** Runs `job`, and reports its failure through the status. Returns whether it succeeded. */
  async function runJob(job: () => Promise<unknown>): Promise<boolean> {
    const { reportStoredProgress, reportPendingUploads } = getEngine();
    updateStatus({ isRunning: true });
    try {
      await job();
      if (status.state !== 'localOnly') await reportStoredProgress();
      updateStatus({ isRunning: false, error: null });
      return true;
    } catch (error) {
      // `error` is the cause to show, even when the database cannot provide the counts either.
      await Promise.allSettled([reportStoredProgress(), reportPendingUploads()]);
      updateStatus({
        isRunning: false,
        error: localizeSyncError(error, ports.syncStore.providerName),
      });
      scheduler.scheduleRetry(getRetryAfterMs(error));
      return false;
    }
  }

  async function runQueuedSync() {
    queuedRun = undefined;
    scheduler.cancelTimer();
    if (await runJob(() => getEngine().syncAll(hasQueuedJob))) scheduler.resetBackoff();
  }

  function syncNow(): Promise<void> {
    return (queuedRun ??= ports.lifecycle.runWithBackgroundTime(() => enqueue(runQueuedSync)));
  }

  const pullNow: Sync['pullNow'] = () => {
    queuedPullCount++;
    return enqueue(async () => {
      queuedPullCount--;
      if (!(await runJob(getEngine().pullFromAccount))) return 'failed';
      if (status.state === 'localOnly') return 'localOnly';
      // Uploads merge results, and resumes the run that this pull interrupted.
      scheduler.requestRun();
      return 'pulled';
    });
  };

  function handleLibraryChange({ origin }: ChangeSet) {
    if (origin === 'sync' || status.state === 'localOnly') return;
    getEngine()
      .reportStoredProgress()
      .catch((error: unknown) => updateStatus({ error }));
    scheduler.requestRun();
  }

  function handleVisiblePhoto(id: string) {
    if (status.state === 'localOnly') return;
    getEngine().requestVisiblePhoto(id, () => scheduler.requestRun(MISSING_PHOTO_RETRY_MS));
  }

  return {
    syncNow,
    pullNow,
    getStatus: () => status,
    start: () =>
      stopAll(
        events.on('changed', handleLibraryChange),
        events.on('photoWanted', handleVisiblePhoto),
        scheduler.start(),
      ),
    fetchPhoto: (id) =>
      getEngine()
        .downloadPhoto(id)
        .catch(() => false),
    async connectAccount() {
      await ports.syncStore.connect().catch((error: unknown) => {
        throw localizeSyncError(error, ports.syncStore.providerName);
      });
      void syncNow();
    },
    async confirmUpload() {
      await enqueue(getEngine().confirmUpload);
      void syncNow();
    },
    declineUpload: () => enqueue(getEngine().declineUpload),
    acknowledgeConflicts: () => getEngine().acknowledgeConflicts(),
  };
}
