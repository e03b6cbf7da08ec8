import { HOUR_MS, SECOND_MS } from '@/constants/time';

import { createCloudAccount, describeEachPlatform, installApp, launchApp } from './rig';
import { readPhotoFiles } from './support';

/** Halves every response body that contains `text`. Returns a function that stops it. */
function truncateResponses({ device: { network } }, text) {
  network.receiveBody = (body) => (body.includes(text) ? body.subarray(0, body.length / 2) : body);
  return () => (network.receiveBody = (body) => body);
}

/** A phone that uploaded a memory with a photo, and a tablet that has not been opened. */
async function createDevices(platform) {
  const cloudAccount = createCloudAccount(platform);
  const phone = await launchApp(platform, 'entries/new', { cloudAccount });
  phone.device.photoLibrary.selection = [{ subject: 'lake' }];
  phone.type('Memory', 'Picnic');
  phone.tap(/^Add photos/);
  phone.tap('Save');
  phone.wait(5 * SECOND_MS);
  return { phone, tablet: await installApp(platform, { cloudAccount }) };
}

describeEachPlatform((platform) => {
  test('a truncated batch is downloaded again', async () => {
    const { tablet } = await createDevices(platform);
    const stopTruncating = truncateResponses(tablet, 'Picnic');
    tablet.open();
    stopTruncating();
    tablet.relaunch('timeline');
    tablet.tap(/^Default Timeline,/);
    expect(tablet.readTexts()).toContain('Picnic');
  });

  test('a truncated photo is downloaded again', async () => {
    const { phone, tablet } = await createDevices(platform);
    const stopTruncating = truncateResponses(tablet, 'lake');
    tablet.open();
    expect(readPhotoFiles(tablet)).toEqual({});
    stopTruncating();
    tablet.relaunch();
    expect(readPhotoFiles(tablet)).toEqual(readPhotoFiles(phone));
  });

  test('a request that times out is cancelled', async () => {
    const app = await launchApp(platform, 'goals', { cloudAccount: createCloudAccount(platform) });
    const { network } = app.device;
    app.leave();
    // The account checks, which CloudKit cannot cancel, are sent before the connection stalls.
    network.latencyMs = 0.6 * SECOND_MS;
    app.open();
    network.latencyMs = HOUR_MS;
    app.wait(31 * SECOND_MS);
    expect(network.cancelledRequestCount).toBe(1);
  });
});

test('a truncated Drive listing is shown as a connection failure', async () => {
  const app = await installApp('android', { cloudAccount: createCloudAccount('android') });
  truncateResponses(app, '"files"');
  app.open('settings');
  expect(app.readTexts()).toContainEqual(expect.stringMatching(/No connection/));
});
