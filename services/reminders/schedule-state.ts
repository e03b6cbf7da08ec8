import { MINUTE_MS } from '@/constants/time';
import type { PlanContext } from '@/domain/reminders/reminder';
import type { Core } from '@/services/core';
import type { LocalNotification } from '@/services/ports/notifier';

import { readFiredEntries, type LogEntry } from './schedule-log';

// The system can deliver slightly late. Replacing a reminder within this period could repeat it.
const DELIVERY_GRACE_MS = MINUTE_MS;

export interface ScheduleState {
  /** Its `notificationsOn` is false without the system's permission. */
  readonly context: PlanContext;
  readonly pending: readonly LocalNotification[];
  /** The part of `pending` that the system is about to deliver. */
  readonly inFlight: readonly LocalNotification[];
  readonly firedEntries: readonly LogEntry[];
}

export async function readScheduleState(core: Core): Promise<ScheduleState> {
  const { notifier, keyValue } = core.ports;
  const isPermitted = (await notifier.getPermission()) === 'granted';
  const pending = await notifier.pending();
  const now = core.time.now();
  const isInFlight = ({ fireAt }: LocalNotification) =>
    fireAt <= now && fireAt > now - DELIVERY_GRACE_MS;
  const undelivered = pending.filter((notification) => !isInFlight(notification));
  const pendingTimes = new Map(undelivered.map(({ id, fireAt }) => [id, fireAt]));
  const firedEntries = await readFiredEntries(keyValue, pendingTimes, now);
  const settings = core.settings.current();
  return {
    pending,
    firedEntries,
    inFlight: pending.filter(isInFlight),
    context: {
      now,
      pendingTimes,
      zone: core.time.zone,
      settings: { ...settings, notificationsOn: settings.notificationsOn && isPermitted },
      firedIds: new Set(firedEntries.map(({ id }) => id)),
    },
  };
}
