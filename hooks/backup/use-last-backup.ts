import { daysBetween } from '@/domain/calendar/iso-date';
import { localTime } from '@/domain/calendar/local-time';
import { useAppStore, useServices } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-today';
import { lastExportStore } from '@/stores/backup-store';

/** The local time and age of the last export; null if there is none, undefined while loading. */
export function useLastBackup() {
  const { time } = useServices();
  const today = useToday();
  const exportedAt = useAppStore(lastExportStore, (state) => state.exportedAt);
  if (typeof exportedAt !== 'string') return exportedAt;
  const exportTime = localTime(Date.parse(exportedAt), time.zone);
  return { ...exportTime, ageInDays: Math.max(0, daysBetween(exportTime.date, today)) };
}
