import { SECOND_MS } from '@/constants/time';
import { isoInstant } from '@/domain/calendar/local-time';
import { createPhone } from '@/test/support/phone';

export const NIGHT_WINDOW = { dndStart: '22:00', dndEnd: '07:00' };
export const READING_GOAL = { id: 'read', title: 'Read', reminderTime: '21:00' };

/** Advances the clock past the scheduler's debounce delay. */
export function waitForRefresh(device) {
  return device.ports.clock.advance(SECOND_MS);
}

async function startScheduler(device) {
  const stops = [device.time.watch(), device.reminders.start()];
  await waitForRefresh(device);
  const terminate = () => stops.forEach((stop) => stop());
  return {
    ...device,
    terminate,
    async relaunch() {
      terminate();
      return startScheduler(await device.relaunch());
    },
  };
}

/** Creates a device with the scheduler running. The default time is 2027-01-07 12:00 UTC. */
export async function startDevice({
  seed = {},
  settings = {},
  permission = 'granted',
  ...options
} = {}) {
  const device = await createPhone(options);
  device.ports.notifier.permission = permission;
  await device.settings.update(settings);
  await device.seed(seed);
  return startScheduler(device);
}

function formatInstant(instant) {
  return isoInstant(instant).slice(0, 16);
}

export async function listFireTimes(device) {
  return (await device.reminders.listUpcoming()).map(({ fireAt }) => formatInstant(fireAt));
}

export async function listBodies(device) {
  return (await device.reminders.listUpcoming()).map(({ body }) => body);
}

export function listDeliveryTimes(device) {
  return device.ports.notifier.deliveries.map(({ deliveredAt }) => formatInstant(deliveredAt));
}
