import { useDeferredValue } from 'react';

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

/** The jobs that the first screen does not need, and must not wait for. */
function DeferredJobs() {
  useCloudSync();
  useBackgroundTask();
  useDraftRecovery();
  useTabPrefetch();
  return null;
}

export default function BackgroundJobs() {
  useLaunchCleanup();
  usePackWatch();
  useReminderSchedule();
  useHomeScreenWidgets();
  useReminderTaps();
  useArchiveWatch();
  useIncomingFiles();
  useImportRecovery();
  useDailySnapshots();
  const isFirstScreenRendered = useDeferredValue(true, false);
  return isFirstScreenRendered && <DeferredJobs />;
}
