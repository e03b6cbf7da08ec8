import { WIDGET_NAMES } from '@/domain/widgets/feed';
import type { Services } from '@/services';

async function refreshRemindersAndWidgets({ reminders, widgets }: Services): Promise<void> {
  // Applies the pending taps, which can cancel a reminder.
  await widgets.refresh('GoalsWidget');
  await reminders.refresh();
  await widgets.refreshLiveActivity();
  await Promise.all(WIDGET_NAMES.filter((name) => name !== 'GoalsWidget').map(widgets.refresh));
}

/** The periodic work while the app is closed. Rejects if the database cannot be opened. */
export async function runBackgroundRefresh(services: Services): Promise<void> {
  await services.open();
  services.refreshLanguage();
  // Also before the sync, because the system can end the task during a slow transfer.
  await refreshRemindersAndWidgets(services);
  await services.sync.syncNow();
  if (services.sync.getStatus().state !== 'localOnly') await refreshRemindersAndWidgets(services);
}
