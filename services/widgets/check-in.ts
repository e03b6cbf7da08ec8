import type { IsoDate } from '@/domain/calendar/iso-date';
import { WIDGET_NAMES, type WidgetName } from '@/domain/widgets/feed';
import type { Services } from '@/services';
import { setCheckIn } from '@/services/goals/check-ins';

export const CHECK_IN_ACTION = 'CHECK_IN';

export type CheckInRequest = {
  readonly goalId: string;
  /** The date for which the tapped widget was drawn. */
  readonly day: IsoDate;
  /** The requested state rather than a toggle, so that a repeated tap is idempotent. */
  readonly isChecked: boolean;
};

async function refreshWidgetsAndReminders(
  { widgets, reminders }: Services,
  names: readonly WidgetName[],
) {
  await Promise.all(names.map((name) => widgets.refresh(name)));
  await reminders.refresh();
}

/** Applies a tap on a widget's check button. A tap on a stale widget only redraws it. */
export async function applyWidgetCheckIn(
  services: Services,
  { goalId, day, isChecked }: CheckInRequest,
): Promise<void> {
  const { library, time, events, sync } = services;
  try {
    await services.open();
    const goal = await library.get('goal', goalId);
    if (goal?.state === 'active' && day === time.today()) {
      await setCheckIn(services, goalId, day, isChecked);
    }
  } catch (error) {
    events.emit('problem', { title: 'errors.actionFailed', error });
  }
  // A headless task has no change listeners, and its process can end once it resolves.
  await refreshWidgetsAndReminders(services, ['GoalsWidget', 'OverviewWidget']);
  await sync.syncNow();
  // The pull may have changed or archived any item.
  if (sync.getStatus().state !== 'localOnly')
    await refreshWidgetsAndReminders(services, WIDGET_NAMES);
}
