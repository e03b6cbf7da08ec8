import { setImmediate } from 'node:timers/promises';

import { createDevice } from './device';
import { createDriver } from './driver';
import './driver/matchers';
import { installLibrary } from './library';
import { loadBundle } from './runtime/bundle';

export { createCloudAccount } from './doubles/network';

export const describeEachPlatform = (defineTests) =>
  describe.each(['ios', 'android'])('%s', defineTests);

const devices = [];

/** Installs the app on a new device without opening it. Welcome is done unless `settings` is null. */
export async function installApp(platform, options = {}) {
  const { now = '2027-01-07T12:00:00Z', settings = {}, seed, sample, editBundle } = options;
  const bundle = loadBundle(platform, editBundle);
  const device = createDevice({ name: `device-${devices.length}`, platform, bundle, now });
  devices.push(device);
  if (options.zone) device.system.setZone(options.zone);
  if (options.window) device.display.resize(options.window);
  if (options.cloudAccount) device.network.account = options.cloudAccount;
  if (settings) {
    device.storage.items.set('settings', JSON.stringify({ onboarded: true, ...settings }));
  }
  if (seed || sample) await installLibrary(device, { seed, sample, now });
  return createDriver(device);
}

/** Installs the app and opens it at `link`. */
export async function launchApp(platform, link?, options?) {
  const app = await installApp(platform, options);
  app.open(link);
  return app;
}

afterEach(async () => {
  const usedDevices = devices.splice(0);
  for (const device of usedDevices) device.killProcess();
  // Node reports the app's unhandled rejections to Jest, which fails the test, on the next tick.
  await setImmediate();
  const errors = usedDevices.flatMap((device) => [...device.errors]);
  if (errors.length > 0) throw new Error(`The app reported errors:\n\n${errors.join('\n\n')}`);
});
