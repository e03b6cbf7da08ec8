import { DAY_MS } from '@/constants/time';
import { removeExpiredData } from '@/services/cleanup';

/** Enough days of launches to confirm the expiry of an item. */
export const DAYS_UNTIL_PURGE = 37;

/** Sets the clock of `device` forward or back, as its owner would. */
export function shiftClock({ ports: { clock } }, dayCount) {
  clock.set(new Date(clock.now() + dayCount * DAY_MS).toISOString());
}

/** Runs the clean-up and the sync of a launch. */
export async function runLaunch(device) {
  await removeExpiredData(device);
  await device.sync.syncNow();
}

/** Launches now, then weekly, and last after exactly `dayCount` days. */
export async function launchWeekly(device, dayCount) {
  await runLaunch(device);
  for (let remainingDays = dayCount; remainingDays > 0; remainingDays -= 7) {
    shiftClock(device, Math.min(7, remainingDays));
    await runLaunch(device);
  }
}
