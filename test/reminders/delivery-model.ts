import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { addDays } from '@/domain/calendar/iso-date';
import { isoInstant } from '@/domain/calendar/local-time';

/** Every due time and every bound of Do Not Disturb is a multiple of this. */
export const SLOT_MS = 30 * MINUTE_MS;

export const getNextSlot = (instant) => (Math.floor(instant / SLOT_MS) + 1) * SLOT_MS;
export const formatDelivery = (title, instant) => `${isoInstant(instant).slice(0, 16)} ${title}`;

/**
 * Computes the expected deliveries of a daily Day, a daily Goal and a Moment by stepping through
 * time. It shares no code with the planner, and has no pending list, log or process.
 */
export function createDeliveryModel(state) {
  const deliveries = new Map();
  let awaitedKeys = new Set();

  const getWallClock = (instant) => isoInstant(instant + state.offsetHours * HOUR_MS);
  const toInstant = (date, time) => Date.parse(`${date}T${time}Z`) - state.offsetHours * HOUR_MS;

  function isInWindow(instant) {
    const { dndStart, dndEnd } = state.settings;
    if (dndStart === null) return false;
    const time = getWallClock(instant).slice(11, 16);
    return dndStart < dndEnd
      ? time >= dndStart && time < dndEnd
      : time >= dndStart || time < dndEnd;
  }

  function findAllowedTime(instant, ignoresDnd) {
    return ignoresDnd || !isInWindow(instant)
      ? instant
      : findAllowedTime(getNextSlot(instant), false);
  }

  function listReminders(now) {
    const { settings, day, goal, moment, checkedDates } = state;
    const dates = [-1, 0, 1].map((offset) => addDays(getWallClock(now).slice(0, 10), offset));
    const target = Date.parse(moment.targetAt);
    return [
      ...dates.map((date) => ({
        item: day,
        key: `day ${date}`,
        dueAt: toInstant(date, settings.dayReminderTime),
      })),
      ...dates
        .filter((date) => !checkedDates.has(date))
        .map((date) => ({
          item: goal,
          key: `goal ${date}`,
          dueAt: toInstant(date, goal.reminderTime),
        })),
      { item: moment, key: `moment ${target}`, dueAt: target },
      ...moment.alertMinutes.map((minutes) => ({
        item: moment,
        key: `alert ${target}`,
        dueAt: target - minutes * MINUTE_MS,
        expiresAt: target,
      })),
    ].filter(({ item }) => settings.notificationsOn && item.state === 'active');
  }

  return {
    listDeliveries: () => [...deliveries.values()].sort(),
    /** Call it at every slot, and after every change of `state`. */
    update(now) {
      const previousKeys = awaitedKeys;
      awaitedKeys = new Set();
      for (const { item, key, dueAt, expiresAt = Infinity } of listReminders(now)) {
        const earliest = previousKeys.has(key) ? Math.max(dueAt, now) : dueAt;
        const fireAt = findAllowedTime(earliest, item.ignoresDnd);
        if (deliveries.has(key) || fireAt < now || fireAt >= expiresAt) continue;
        if (fireAt === now) deliveries.set(key, formatDelivery(item.title, now));
        else awaitedKeys.add(key);
      }
    },
  };
}
