import type { IsoDate } from '@/domain/calendar/iso-date';
import { localTime, omitSeconds, type Zone } from '@/domain/calendar/local-time';
import { describeError } from '@/services/errors';
import type { Language } from '@/services/language';
import type { TextKey } from '@/services/language/translate';
import { SyncError, type SyncStore } from '@/services/ports/sync-store';

import { isUploadBlocked, type SyncStatus } from './status';

interface DescriptionContext extends Language {
  readonly provider: string;
  readonly today: IsoDate;
  readonly zone: Zone;
}

export function describeSyncTime(
  instant: number,
  { t, format, today, zone }: DescriptionContext,
): string {
  const { date, time } = localTime(instant, zone);
  return t('sync.dateAndTime', {
    date: date === today ? t('count.today') : format.date(date, 'medium'),
    time: format.time(omitSeconds(time)),
  });
}

/** The counts, reason or time that accompany the name of `status.state`. */
export function describeStatusDetail(status: SyncStatus, context: DescriptionContext): string {
  const { t, provider } = context;
  if (status.isDeletionPending) return t('sync.deletion.unfinished');
  if (!status.isEnabled) return t('sync.disabled');
  if (isUploadBlocked(status.link)) return t(`sync.${status.link}.reason`, { provider });
  if (status.state === 'localOnly') return t('sync.errors.signedOut', { provider });
  if (status.state === 'updateRequired') return t('sync.skippedRecords');
  if (status.state === 'photosMissing') {
    return t('sync.missingPhotos', { count: status.missingPhotoCount, provider });
  }
  if (status.state === 'upToDate' && status.lastSyncedAt !== null) {
    return describeSyncTime(status.lastSyncedAt, context);
  }
  if (status.pulledChangeCount > 0) {
    return t('sync.pulledChanges', { count: status.pulledChangeCount });
  }

  const { pendingChangeCount, pendingUploadCount, pendingDownloadCount, error } = status;
  const parts = [
    pendingChangeCount > 0 && t('sync.pendingChanges', { count: pendingChangeCount }),
    pendingUploadCount > 0 && t('sync.pendingUploads', { count: pendingUploadCount }),
    pendingDownloadCount > 0 && t('sync.pendingDownloads', { count: pendingDownloadCount }),
    error !== null && describeError(t, error),
  ];
  return parts.filter(Boolean).join(' · ');
}

/** Promises an automatic sync only after a failure that needs no action from the user. */
function getWaitingHintKey(error: unknown): TextKey {
  if (error === null) return 'sync.waitingHint';
  const cause = error instanceof Error ? error.cause : null;
  if (!(cause instanceof SyncError)) return 'sync.failedHint';
  switch (cause.code) {
    case 'offline':
    case 'unavailable':
      return 'sync.waitingHint';
    case 'quotaExceeded':
      return 'sync.storageFullHint';
    case 'signedOut':
      return 'sync.failedHint';
  }
}

function getLocalOnlyHintKey(status: SyncStatus, { canDisconnect }: SyncStore): TextKey {
  if (status.isDeletionPending) return 'sync.deletion.unfinishedHint';
  if (!status.isEnabled) return 'sync.disabledHint';
  if (isUploadBlocked(status.link)) return `sync.${status.link}.explanation`;
  if (status.canConnect) return 'sync.connectHint';
  return canDisconnect ? 'sync.unsupportedHint' : 'sync.signInHint';
}

/** What the state means for the user's data, and what to do next. */
export function getStatusHintKey(status: SyncStatus, store: SyncStore): TextKey | null {
  switch (status.state) {
    case 'localOnly':
      return getLocalOnlyHintKey(status, store);
    case 'waiting':
      return getWaitingHintKey(status.error);
    case 'waitingForWifi':
      return 'sync.waitingForWifiHint';
    case 'updateRequired':
      return 'sync.skippedRecordsHint';
    case 'photosMissing':
      return 'sync.missingPhotosHint';
    case 'checking':
    case 'syncing':
    case 'upToDate':
      return null;
  }
}
