import { SECOND_MS } from '@/constants/time';
import { REMINDER_SETTINGS, type PlanContext } from '@/domain/reminders/reminder';
import type { Core } from '@/services/core';
import { createDuty } from '@/services/duty';
import { stopAll } from '@/services/events';
import type { Stop } from '@/services/ports/clock';
import type { LocalNotification, NotificationPermission } from '@/services/ports/notifier';

import { dismissObsoleteNotifications } from './presented';
import { reconcileSchedule } from './reconcile';
import { readScheduleState } from './schedule-state';

// Long enough for the screen to paint after the tap that caused a change.
const REFRESH_DELAY_MS = 300;
const TEST_DELAY_MS = 5 * SECOND_MS;

export interface Reminders {
  /** Keeps the Notifier in sync with the records, settings and clock until stopped. */
  start(): Stop;
  /** Reconciles immediately, also without `start`. A failure is emitted as a `problem`. */
  refresh(): Promise<void>;
  /** The context of the last refresh. The `reminders` event is emitted when it changes. */
  getPlanContext(): PlanContext;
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
  let planContext: PlanContext | undefined;
  let wasExact = true;

  async function refreshNotifications() {
    await core.open();
    // An alarm that was set without the exact alarm permission stays inexact.
    const isExact = notifier.canScheduleExactly();
    const rescheduleAll = isScheduleStale || isExact !== wasExact;
    wasExact = isExact;
    isScheduleStale = false;
    try {
      const state = await readScheduleState(core);
      planContext = state.context;
      await reconcileSchedule(core, state, { rescheduleAll, testFireAt });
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
    getPlanContext: () =>
      planContext ?? {
        now: time.now(),
        zone: time.zone,
        settings: core.settings.current(),
        firedIds: new Set(),
        pendingTimes: new Map(),
      },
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
