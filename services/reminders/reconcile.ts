import { LIMITS } from '@/constants/limits';
import { buildPlan } from '@/domain/reminders/plan';
import type { Core } from '@/services/core';
import type { LocalNotification, Notifier } from '@/services/ports/notifier';

import { buildNotification, buildTestNotification } from './content';
import { readPlanRecords } from './records';
import { writeScheduleLog } from './schedule-log';
import type { ScheduleState } from './schedule-state';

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
  { context, pending, inFlight, firedEntries }: ScheduleState,
  { rescheduleAll, testFireAt }: ReconcileOptions,
): Promise<void> {
  const { notifier, keyValue } = core.ports;
  const { now, zone } = context;

  if (!context.settings.notificationsOn) {
    await notifier.cancelAll();
    await writeScheduleLog(keyValue, firedEntries);
    return;
  }

  const records = await readPlanRecords(core, context);
  const language = core.language();
  const testNotifications =
    testFireAt !== null && testFireAt > now ? [buildTestNotification(testFireAt, language)] : [];
  const limit = Math.max(0, LIMITS.pendingReminders - inFlight.length - testNotifications.length);
  const plan = buildPlan(records, context, limit);
  const expected = [
    ...testNotifications,
    ...plan.map((reminder) => buildNotification(reminder, language, zone)),
  ];

  // Cancellation comes first, because iOS discards requests beyond 64.
  const keptIds = new Set([...expected, ...inFlight].map(({ id }) => id));
  for (const { id } of pending) {
    if (!keptIds.has(id)) await notifier.cancel(id);
  }
  await scheduleNotifications(
    notifier,
    rescheduleAll ? expected : subtractNotifications(expected, pending),
  );
  await writeScheduleLog(keyValue, [...firedEntries, ...plan]);
}
