import { SECOND_MS } from '@/constants/time';
import { REMINDER_SETTINGS } from '@/domain/reminders/reminder';
import type { Core } from '@/services/core';
import { createDuty } from '@/services/duty';
import { stopAll } from '@/services/events';
import type { Stop } from '@/services/ports/clock';
import type { LocalNotification, NotificationPermission } from '@/services/ports/notifier';

import { dismissObsoleteNotifications } from './presented';
import { reconcileSchedule } from './reconcile';

// Long enough for the screen to paint after the tap that caused a change.
const REFRESH_DELAY_MS = 300;
const TEST_DELAY_MS = 5 * SECOND_MS;

export interface Reminders {
  /** Keeps the Notifier in sync with the records, settings and clock until stopped. */
  start(): Stop;
  /** Reconciles immediately, also without `start`. A failure is emitted as a `problem`. */
  refresh(): Promise<void>;
  requestPermission(): Promise<NotificationPermission>;
  /** Returns the Notifier's future notifications in delivery order. */
  listUpcoming(): Promise<LocalNotification[]>;
  /** Schedules a notification `TEST_DELAY_MS` ahead, ignoring Do Not Disturb. */
  sendTest(): Promise<void>;
}

export function createReminders(core: Core): Reminders {
  const { events, time } = core;
  const { notifier, clock } = core.ports;
  // Initially true, because Android's pending list can hold alarms that the system has dropped.
  let isScheduleStale = true;
  let testFireAt: number | null = null;

  async function refreshNotifications() {
    await core.open();
    const rescheduleAll = isScheduleStale;
    isScheduleStale = false;
    try {
      await reconcileSchedule(core, { rescheduleAll, testFireAt });
    } catch (error) {
      isScheduleStale = true;
      throw error;
    } finally {
      events.emit('reminders');
      await dismissObsoleteNotifications(core);
    }
  }

  const refreshTask = createDuty(core, {
    work: refreshNotifications,
    kinds: ['day', 'moment', 'goal', 'checkIn'],
    settings: REMINDER_SETTINGS,
    delayMs: REFRESH_DELAY_MS,
    failure: 'reminders.scheduleFailed',
  });

  return {
    start: () =>
      stopAll(
        // iOS stores each trigger as a relative interval, which a clock change invalidates.
        clock.onChange(() => {
          isScheduleStale = true;
          refreshTask.request();
        }),
        notifier.onDelivery(refreshTask.request),
        refreshTask.start(),
      ),
    refresh: refreshTask.runNow,
    async requestPermission() {
      const permission = await core.lock.duringSystemPrompt(() => notifier.requestPermission());
      refreshTask.request();
      return permission;
    },
    async listUpcoming() {
      const pending = await notifier.pending();
      const now = time.now();
      return pending
        .filter(({ fireAt }) => fireAt > now)
        .sort((left, right) => left.fireAt - right.fireAt || (left.id < right.id ? -1 : 1));
    },
    sendTest() {
      testFireAt = time.now() + TEST_DELAY_MS;
      return refreshTask.runNow();
    },
  };
}
