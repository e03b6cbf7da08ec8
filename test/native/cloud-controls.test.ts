import { SECOND_MS } from '@/constants/time';
import { RECORD_VERSION } from '@/domain/records/upgrade';

import { createCloudAccount, describeEachPlatform, installApp, launchApp } from './rig';
import { encodeImage } from './rig/doubles/image-file';
import { readPhotoFiles } from './support';

const seed = {
  photos: [{ id: 'lake' }],
  entries: [{ date: '2026-06-01', text: 'Picnic', photoIds: ['lake'] }],
};

async function launchSyncedApp(platform) {
  const cloudAccount = createCloudAccount(platform);
  return { app: await launchApp(platform, 'cloud', { seed, cloudAccount }), cloudAccount };
}

async function launchWithMeteredBacklog(platform) {
  const cloudAccount = createCloudAccount(platform);
  const app = await installApp(platform, { seed, cloudAccount });
  const { disk, network } = app.device;
  const [fileName] = Object.keys(readPhotoFiles(app));
  const largePhoto = encodeImage({ padding: ' '.repeat(20_000_000) });
  disk.write(`${disk.documentDirectory}photos/${fileName}`, largePhoto);
  network.setMetered(true);
  app.open('cloud');
  return { app, cloudAccount };
}

/** A second device whose download of the photo failed, on a connection that has since recovered. */
async function launchWithCloudOnlyPhoto(platform, cloudAccount) {
  const app = await installApp(platform, { cloudAccount });
  const { network } = app.device;
  const isPhoto = (body) => body[0] === 0xff;
  network.receiveBody = (body) => (isPhoto(body) ? body.subarray(0, 1) : body);
  app.open('cloud');
  // The backoff grows, so that no retry downloads the photo during the test.
  app.wait(90 * SECOND_MS);
  network.receiveBody = (body) => body;
  return app;
}

describeEachPlatform((platform) => {
  test('sync stays off across a relaunch, and uploads only once it is on again', async () => {
    const { app, cloudAccount } = await launchSyncedApp(platform);
    const blobCount = cloudAccount.countBlobs();
    app.tap('Sync this device');
    app.relaunch('entries/new');
    app.type('Memory', 'Sunrise');
    app.tap('Save');
    app.relaunch('cloud');
    expect(app).toShow('Sync is off');
    expect(cloudAccount.countBlobs()).toBe(blobCount);

    app.tap('Turn on sync');
    expect(app).toShow('Up to date');
    expect(cloudAccount.countBlobs()).toBe(blobCount + 1);
  });

  test('deleting the cloud data keeps a cloud-only photo, and the other device asks', async () => {
    const { app: phone, cloudAccount } = await launchSyncedApp(platform);
    const tablet = await launchWithCloudOnlyPhoto(platform, cloudAccount);
    tablet.tap(/^Delete data from/);
    expect(readPhotoFiles(tablet)).toEqual({});
    tablet.tap('Delete cloud data');
    expect(tablet).toShow(/^Your data was deleted from/);
    expect(readPhotoFiles(tablet)).toEqual(readPhotoFiles(phone));

    phone.tap('Sync now');
    expect(phone).toShow('Upload everything again?');
    expect(cloudAccount.countBlobs()).toBe(0);
  });

  test('a large backlog waits for Wi-Fi, then uploads by itself', async () => {
    const { app } = await launchWithMeteredBacklog(platform);
    expect(app).toShow('Waiting for Wi-Fi');
    app.device.network.setMetered(false);
    app.wait(5 * SECOND_MS);
    expect(app).toShow('Up to date');
  });
});

test('a large backlog can be sent on mobile data', async () => {
  const { app } = await launchWithMeteredBacklog('ios');
  app.tap('Sync photos now');
  expect(app).toShow('Up to date');
});

test('a photo that another device has not uploaded is shown as missing', async () => {
  const { cloudAccount } = await launchWithMeteredBacklog('android');
  const tablet = await launchApp('android', 'settings', { cloudAccount });
  expect(tablet).toShow("Photos missing, 1 photo isn't here or in Google Drive");
});

test('a change from a newer version asks for an update', async () => {
  const { app, cloudAccount } = await launchSyncedApp('ios');
  const batch = { format: RECORD_VERSION + 1, changes: [{ kind: 'day', record: { id: 'new' } }] };
  cloudAccount.functions.saveBlob('batch-newer', Buffer.from(JSON.stringify(batch)));
  app.tap('Sync now');
  expect(app).toShow('Update the app');
});

test('a full account asks for space instead of promising to sync', async () => {
  const cloudAccount = createCloudAccount('ios');
  cloudAccount.state.isFull = true;
  const app = await launchApp('ios', 'cloud', { seed, cloudAccount });
  expect(app).toShow(/until you free up space in iCloud/);
});

test('a deletion without a connection says why it failed', async () => {
  const { app } = await launchSyncedApp('ios');
  app.device.network.isOffline = true;
  app.tap('Delete data from iCloud');
  app.tap('Delete cloud data');
  expect(app).toShow(/Couldn't delete the cloud data/);
  expect(app).toShow(/No connection/);
});

test('disconnecting Drive revokes access and keeps a cloud-only photo', async () => {
  const { app: phone, cloudAccount } = await launchSyncedApp('android');
  const tablet = await launchWithCloudOnlyPhoto('android', cloudAccount);
  tablet.tap('Disconnect Google Drive');
  tablet.tap('Disconnect');
  expect(tablet).toShow('Connect Google Drive');
  expect(cloudAccount.state.hasConsent).toBe(false);
  expect(readPhotoFiles(tablet)).toEqual(readPhotoFiles(phone));
});

test('a failed Google consent says why', async () => {
  const app = await launchApp('android', 'cloud');
  app.device.network.account.state.consentFailureStatus = 17;
  app.tap('Connect Google Drive');
  expect(app).toShow(/Update Google Play services/);
});
