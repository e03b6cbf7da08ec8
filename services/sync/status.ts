import { AppError } from '@/services/errors';
import { ConsentError, SyncError } from '@/services/ports/sync-store';

/** `accountChanged` and `cloudWiped` block sync in both directions until the user confirms. */
export type LinkState = 'unknown' | 'linked' | 'signedOut' | 'accountChanged' | 'cloudWiped';

export type SyncState =
  | 'checking'
  | 'localOnly'
  | 'waiting'
  | 'waitingForWifi'
  | 'syncing'
  | 'updateRequired'
  | 'photosMissing'
  | 'upToDate';

export interface SyncProgress {
  readonly isEnabled: boolean;
  readonly link: LinkState;
  readonly canConnect: boolean;
  /** The user has yet to answer whether to upload to a different or wiped account. */
  readonly isConfirmationPending: boolean;
  /** A deletion of the cloud data was interrupted. */
  readonly isDeletionPending: boolean;
  readonly isRunning: boolean;
  /** False after a pull alone or an interrupted run, which leave the photo counts stale. */
  readonly isRunComplete: boolean;
  /** Why the last run failed, or null. */
  readonly error: unknown;
  /** How many changes the current pull has applied. */
  readonly pulledChangeCount: number;
  readonly pendingChangeCount: number;
  readonly pendingUploadCount: number;
  readonly pendingDownloadCount: number;
  /** Deferred transfers wait for an unmetered network. */
  readonly areUploadsDeferred: boolean;
  readonly areDownloadsDeferred: boolean;
  /** Referenced photos that are neither on this device nor in the cloud. */
  readonly missingPhotoCount: number;
  /** Conflict copies that the user has not acknowledged. Null until it is loaded. */
  readonly conflictCount: number | null;
  readonly hasSkippedRecords: boolean;
  readonly lastSyncedAt: number | null;
}

export type ReportProgress = (update: Partial<SyncProgress>) => void;

export interface SyncStatus extends SyncProgress {
  readonly state: SyncState;
}

export const INITIAL_STATUS: SyncStatus = {
  state: 'checking',
  isEnabled: true,
  link: 'unknown',
  canConnect: false,
  isConfirmationPending: false,
  isDeletionPending: false,
  isRunning: false,
  isRunComplete: false,
  error: null,
  pulledChangeCount: 0,
  pendingChangeCount: 0,
  pendingUploadCount: 0,
  pendingDownloadCount: 0,
  areUploadsDeferred: false,
  areDownloadsDeferred: false,
  missingPhotoCount: 0,
  conflictCount: null,
  hasSkippedRecords: false,
  lastSyncedAt: null,
};

export function isUploadBlocked(link: LinkState): link is 'accountChanged' | 'cloudWiped' {
  return link === 'accountChanged' || link === 'cloudWiped';
}

export function deriveState(progress: SyncProgress): SyncState {
  const { link } = progress;
  if (!progress.isEnabled || link === 'signedOut' || isUploadBlocked(link)) return 'localOnly';
  if (progress.error) return 'waiting';
  if (link === 'unknown') return 'checking';
  if (progress.pulledChangeCount > 0) return 'syncing';
  if (progress.pendingChangeCount > 0) return 'waiting';
  if (progress.areUploadsDeferred || progress.areDownloadsDeferred) return 'waitingForWifi';
  if (progress.pendingUploadCount > 0) return 'waiting';
  if (progress.isRunning || !progress.isRunComplete || progress.pendingDownloadCount > 0) {
    return 'syncing';
  }
  if (progress.hasSkippedRecords) return 'updateRequired';
  return progress.missingPhotoCount > 0 ? 'photosMissing' : 'upToDate';
}

export function getRetryAfterMs(error: unknown): number {
  return error instanceof SyncError ? error.retryAfterMs : 0;
}

/** Converts a `SyncError` or `ConsentError` to an error that `describeError` can translate. */
export function localizeSyncError(error: unknown, provider: string): unknown {
  if (error instanceof ConsentError) {
    const values = { provider, code: error.providerCode };
    return new AppError(`sync.consentErrors.${error.reason}`, values, { cause: error });
  }
  if (!(error instanceof SyncError)) return error;
  return new AppError(`sync.errors.${error.code}`, { provider }, { cause: error });
}
