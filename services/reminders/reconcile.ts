import { LIMITS } from '@/constants/limits';
import { MINUTE_MS } from '@/constants/time';
import { buildPlan } from '@/domain/reminders/plan';
import type { Core } from '@/services/core';
import type { LocalNotification, Notifier } from '@/services/ports/notifier';

import { buildNotification, buildTestNotification } from './content';
import { readPlanRecords } from './records';
import { readFiredEntries, writeScheduleLog } from './schedule-log';

// The system can deliver slightly late. Cancelling within this period would lose the reminder.
const DELIVERY_GRACE_MS = MINUTE_MS;

interface ReconcileOptions {
  /** Also schedules the notifications that are already pending and unchanged. */
  readonly rescheduleAll: boolean;
  /** The delivery time of the last requested test notification. */
  readonly testFireAt: number | null;
}

function serializeNotification({ id, fireAt, title, body, options }: LocalNotification): string {
  return JSON.stringify([id, fireAt, title, body, options]);
}

function subtractNotifications(
  notifications: readonly LocalNotification[],
  excluded: readonly LocalNotification[],
): LocalNotification[] {
  const excludedKeys = new Set(excluded.map(serializeNotification));
  return notifications.filter(
    (notification) => !excludedKeys.has(serializeNotification(notification)),
  );
}

/** Attempts every notification, then rethrows the first error. */
async function scheduleNotifications(
  notifier: Notifier,
  notifications: readonly LocalNotification[],
): Promise<void> {
  const errors: unknown[] = [];
  for (const { id, fireAt, title, body, options } of notifications) {
    try {
      await notifier.schedule(id, fireAt, title, body, options);
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}

/** Makes the Notifier's pending list match the plan. */
export async function reconcileSchedule(
  core: Core,
  { rescheduleAll, testFireAt }: ReconcileOptions,
): Promise<void> {
  const { notifier, keyValue } = core.ports;
  const { zone } = core.time;
  const now = core.time.now();
  const settings = core.settings.current();
  const pending = await notifier.pending();
  const firedEntries = await readFiredEntries(keyValue, pending, now);

  if (!settings.notificationsOn || (await notifier.getPermission()) !== 'granted') {
    await notifier.cancelAll();
    await writeScheduleLog(keyValue, firedEntries);
    return;
  }

  const records = await readPlanRecords(core);
  const language = core.language();
  const inFlight = pending.filter(
    ({ fireAt }) => fireAt <= now && fireAt > now - DELIVERY_GRACE_MS,
  );
  const testNotifications =
    testFireAt !== null && testFireAt > now ? [buildTestNotification(testFireAt, language)] : [];
  const limit = Math.max(0, LIMITS.pendingReminders - inFlight.length - testNotifications.length);
  const firedIds = new Set(firedEntries.map(({ id }) => id));
  const plan = buildPlan(records, { now, zone, settings, firedIds }, limit);
  const expected = [
    ...testNotifications,
    ...plan.map((reminder) => buildNotification(reminder, language, zone)),
  ];

  // Cancellation comes first, because iOS discards requests beyond 64.
  for (const { id } of subtractNotifications(pending, [...expected, ...inFlight])) {
    await notifier.cancel(id);
  }
  await scheduleNotifications(
    notifier,
    rescheduleAll ? expected : subtractNotifications(expected, pending),
  );
  await writeScheduleLog(keyValue, [...firedEntries, ...plan]);
}
