import { SECOND_MS } from '@/constants/time';
import { WIDGET_NAMES, type CheckInRequest, type WidgetName } from '@/domain/widgets/feed';
import type { Services } from '@/services';

import { applyRingTap } from './taps';

export const CHECK_IN_ACTION = 'CHECK_IN';

/** Android stops a widget task after 30 seconds. The remainder is for the final redraw. */
const SYNC_DEADLINE_MS = 20 * SECOND_MS;

async function refreshWidgetsAndReminders(
  { widgets, reminders }: Services,
  names: readonly WidgetName[],
) {
  await Promise.all(names.map((name) => widgets.refresh(name)));
  await reminders.refresh();
}

async function refreshAfterPull(services: Services) {
  if (services.sync.getStatus().state === 'localOnly') return;
  // The pull may have changed or archived any item.
  await refreshWidgetsAndReminders(services, WIDGET_NAMES);
}

/** Past `deadline`, the sync continues unawaited for as long as the process lives. */
async function syncUntil(services: Services, deadline: number) {
  const { clock } = services.ports;
  const syncRun = services.sync.syncNow();
  const isComplete = await new Promise<boolean>((resolve) => {
    const cancelTimer = clock.after(deadline - clock.now(), () => resolve(false));
    void syncRun.then(() => resolve(true)).finally(cancelTimer);
  });
  await refreshAfterPull(services);
  if (!isComplete) void syncRun.then(() => refreshAfterPull(services));
}

/** Applies a tap on a widget's check button. A tap on a stale widget only redraws it. */
export async function applyWidgetCheckIn(
  services: Services,
  request: CheckInRequest,
): Promise<void> {
  const { library, time, events } = services;
  const syncDeadline = time.now() + SYNC_DEADLINE_MS;
  try {
    await services.open();
    if (request.day === time.today())
      await library.write((tx) => applyRingTap(services, tx, request));
  } catch (error) {
    events.emit('problem', { title: 'errors.actionFailed', error });
  }
  // A headless task has no change listeners, and its process can end once it resolves.
  await refreshWidgetsAndReminders(services, ['GoalsWidget', 'OverviewWidget']);
  await syncUntil(services, syncDeadline);
}
