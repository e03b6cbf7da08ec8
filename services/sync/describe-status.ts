import type { IsoDate } from '@/domain/calendar/iso-date';
import { localTime, omitSeconds, type Zone } from '@/domain/calendar/local-time';
import { describeError } from '@/services/errors';
import type { Language } from '@/services/language';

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
  if (isUploadBlocked(status.link)) return t(`sync.${status.link}.reason`, { provider });
  if (status.state === 'localOnly') return t('sync.errors.signedOut', { provider });
  if (status.state === 'upToDate' && status.lastSyncedAt !== null) {
    return describeSyncTime(status.lastSyncedAt, context);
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
