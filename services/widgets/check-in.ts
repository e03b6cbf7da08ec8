import type { IsoDate } from '@/domain/calendar/iso-date';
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

/** Applies a tap on a widget's check button. A tap on a stale widget only redraws it. */
export async function applyWidgetCheckIn(
  services: Services,
  { goalId, day, isChecked }: CheckInRequest,
): Promise<void> {
  const { library, time, events, widgets, reminders, sync } = services;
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
  await Promise.all([widgets.refresh('GoalsWidget'), widgets.refresh('OverviewWidget')]);
  await reminders.refresh();
  await sync.syncNow();
}
