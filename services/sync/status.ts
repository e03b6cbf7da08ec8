import { AppError } from '@/services/errors';
import { SyncError } from '@/services/ports/sync-store';

/** `accountChanged` and `cloudWiped` block uploads until the user confirms them. */
export type LinkState = 'unknown' | 'linked' | 'signedOut' | 'accountChanged' | 'cloudWiped';

export type SyncState = 'checking' | 'localOnly' | 'waiting' | 'syncing' | 'upToDate';

export interface SyncProgress {
  readonly link: LinkState;
  readonly canConnect: boolean;
  /** The user has yet to answer whether to upload to a different or wiped account. */
  readonly isConfirmationPending: boolean;
  readonly isRunning: boolean;
  /** Why the last run failed, or null. */
  readonly error: unknown;
  readonly pendingChangeCount: number;
  readonly pendingUploadCount: number;
  readonly pendingDownloadCount: number;
  /** Conflict copies that the user has not acknowledged. Null until it is loaded. */
  readonly conflictCount: number | null;
  readonly hasSkippedRecords: boolean;
  readonly lastSyncedAt: number | null;
}

export interface SyncStatus extends SyncProgress {
  readonly state: SyncState;
}

export const INITIAL_STATUS: SyncStatus = {
  state: 'checking',
  link: 'unknown',
  canConnect: false,
  isConfirmationPending: false,
  isRunning: false,
  error: null,
  pendingChangeCount: 0,
  pendingUploadCount: 0,
  pendingDownloadCount: 0,
  conflictCount: null,
  hasSkippedRecords: false,
  lastSyncedAt: null,
};

export function isUploadBlocked(link: LinkState): link is 'accountChanged' | 'cloudWiped' {
  return link === 'accountChanged' || link === 'cloudWiped';
}

export function deriveState(progress: SyncProgress): SyncState {
  const { link, error, pendingChangeCount, pendingUploadCount, pendingDownloadCount } = progress;
  if (link === 'signedOut' || isUploadBlocked(link)) return 'localOnly';
  if (error) return 'waiting';
  if (link === 'unknown') return 'checking';
  if (pendingChangeCount + pendingUploadCount > 0) return 'waiting';
  const isComplete = !progress.isRunning && pendingDownloadCount === 0 && progress.lastSyncedAt;
  return isComplete ? 'upToDate' : 'syncing';
}

export function getRetryAfterMs(error: unknown): number {
  return error instanceof SyncError ? error.retryAfterMs : 0;
}

/** Converts a `SyncError` to an error that `describeError` can translate. */
export function localizeSyncError(error: unknown, provider: string): unknown {
  if (!(error instanceof SyncError)) return error;
  return new AppError(`sync.errors.${error.code}`, { provider }, { cause: error });
}
