import { SECOND_MS } from '@/constants/time';
import type { Core } from '@/services/core';
import { stopAll } from '@/services/events';
import type { ChangeSet } from '@/services/library/changes';
import type { Stop } from '@/services/ports/clock';
import { createQueue } from '@/services/queue';
import type { Task } from '@/services/task';

import { deleteCloudData, disconnectAccount } from './account-removal';
import { saveSyncEnabled, SyncDisabledError } from './enabled';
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
  /** Lets the runs that are already queued finish, and starts no other until resumed. */
  pause(): Stop;
  /** Downloads a photo's file. Resolves to false when it is unavailable. */
  fetchPhoto(id: string): Promise<boolean>;
  /** Transfers the current photo backlog even on a metered network. */
  transferPhotosNow(): Promise<void>;
  /** Turning sync off also stops the current run, after its requests in flight. */
  setEnabled(isEnabled: boolean): Promise<void>;
  /** Downloads what only the cloud holds, then revokes access to the account. */
  disconnectAccount(task: Task): Promise<void>;
  /** Downloads what only the cloud holds, then deletes the cloud data. Stays local only. */
  deleteCloudData(task: Task): Promise<void>;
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
  let queuedJobCount = 0;
  let stopWatchingNetwork: Stop | undefined;

  // Created on first use, so that launch does not evaluate the engine's modules.
  const getEngine = () => (engine ??= createEngine(core, updateStatus));
  const hasQueuedJob = () => queuedRun !== undefined || queuedJobCount > 0;

  function throwLocalized(error: unknown): never {
    throw localizeSyncError(error, ports.syncStore.providerName);
  }

  /** Interrupts the photo transfers of the current run. */
  function enqueueWithPriority<Result>(job: () => Promise<Result>): Promise<Result> {
    queuedJobCount++;
    return enqueue(() => {
      queuedJobCount--;
      return job();
    });
  }

  function setNetworkWatched(isWatched: boolean) {
    if (isWatched) {
      stopWatchingNetwork ??= ports.network.onChange((isMetered) => {
        if (!isMetered) scheduler.requestRun();
      });
    } else {
      stopWatchingNetwork?.();
      stopWatchingNetwork = undefined;
    }
  }

  function updateStatus(update: Partial<SyncProgress>) {
    const progress = { ...status, ...update };
    status = { ...progress, state: deriveState(progress) };
    setNetworkWatched(status.state === 'waitingForWifi' && !status.isRunning);
    events.emit('sync');
  }

  /** Runs `job`, and reports its failure through the status. Returns whether it succeeded. */
  async function runJob(job: () => Promise<unknown>): Promise<boolean> {
    const { reportStoredProgress, reportPendingUploads } = getEngine();
    updateStatus({ isRunning: true, isRunComplete: false });
    try {
      await job();
      if (status.state !== 'localOnly') await reportStoredProgress();
      updateStatus({ isRunning: false, error: null });
      return true;
    } catch (error) {
      if (error instanceof SyncDisabledError) {
        updateStatus({ isRunning: false, error: null });
        return true;
      }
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

  const pullNow: Sync['pullNow'] = () =>
    enqueueWithPriority(async () => {
      if (!(await runJob(getEngine().pullFromAccount))) return 'failed';
      if (status.state === 'localOnly') return 'localOnly';
      // Uploads merge results, and resumes the run that this pull interrupted.
      scheduler.requestRun();
      return 'pulled';
    });

  function pause(): Stop {
    let resume!: Stop;
    const resumed = new Promise<void>((resolve) => (resume = resolve));
    void enqueue(() => resumed);
    return resume;
  }

  /** Rejects with the failure of `action`. A run follows either way, to refresh the status. */
  function runAccountAction(action: () => Promise<void>): Promise<void> {
    return enqueueWithPriority(() => {
      updateStatus({ isRunComplete: false });
      return action();
    })
      .catch(throwLocalized)
      .finally(() => void syncNow());
  }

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
    pause,
    getStatus: () => status,
    start: () =>
      stopAll(
        events.on('changed', handleLibraryChange),
        events.on('photoWanted', handleVisiblePhoto),
        scheduler.start(),
        () => setNetworkWatched(false),
      ),
    fetchPhoto: async (id) => status.state !== 'localOnly' && getEngine().photos.fetchPhoto(id),
    transferPhotosNow() {
      getEngine().allowMeteredTransfer();
      return syncNow();
    },
    async setEnabled(isEnabled) {
      await saveSyncEnabled(ports.keyValue, isEnabled);
      // The account was not checked while sync was off.
      updateStatus(isEnabled ? { isEnabled, link: 'unknown' } : { isEnabled });
      void syncNow();
    },
    async connectAccount() {
      await ports.syncStore.connect().catch(throwLocalized);
      void syncNow();
    },
    disconnectAccount: (task) => runAccountAction(() => disconnectAccount(core, getEngine(), task)),
    deleteCloudData: (task) => runAccountAction(() => deleteCloudData(core, getEngine(), task)),
    confirmUpload: () => runAccountAction(getEngine().link.confirmUpload),
    declineUpload: () => enqueue(getEngine().link.declineUpload),
    acknowledgeConflicts: () => getEngine().acknowledgeConflicts(),
  };
}
