import { useArchiveWatch } from '@/hooks/start-up/use-archive-watch';
import { useBackgroundTask } from '@/hooks/start-up/use-background-task';
import { useCloudSync } from '@/hooks/start-up/use-cloud-sync';
import { useDailySnapshots } from '@/hooks/start-up/use-daily-snapshots';
import { useDraftRecovery } from '@/hooks/start-up/use-draft-recovery';
import { useHomeScreenWidgets } from '@/hooks/start-up/use-home-screen-widgets';
import { useImportRecovery } from '@/hooks/start-up/use-import-recovery';
import { useIncomingFiles } from '@/hooks/start-up/use-incoming-files';
import { useLaunchCleanup } from '@/hooks/start-up/use-launch-cleanup';
import { usePackWatch } from '@/hooks/start-up/use-pack-watch';
import { useReminderSchedule } from '@/hooks/start-up/use-reminder-schedule';
import { useReminderTaps } from '@/hooks/start-up/use-reminder-taps';
import { useTabPrefetch } from '@/hooks/start-up/use-tab-prefetch';
import { useTimeWatch } from '@/hooks/start-up/use-time-watch';

export default function BackgroundDuties() {
  useLaunchCleanup();
  useTimeWatch();
  usePackWatch();
  useReminderSchedule();
  useCloudSync();
  useHomeScreenWidgets();
  useBackgroundTask();
  useReminderTaps();
  useArchiveWatch();
  useIncomingFiles();
  useImportRecovery();
  useDraftRecovery();
  useDailySnapshots();
  useTabPrefetch();
  return null;
}
