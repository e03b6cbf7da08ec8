import { createCloudAccount, describeEachPlatform, installApp, launchApp } from './rig';
import { readPhotoFiles } from './support';

const seed = { days: [{ id: 'trip', title: 'Trip', date: '2027-01-17' }] };

function renameTrip(app, title) {
  app.open('days/trip/edit');
  app.type('Title', title);
  app.tap('Save');
  app.wait(5000);
}

test('connecting an account ends up to date, with the time', async () => {
  const app = await launchApp('android', 'settings', { seed });
  app.tap(/^Local only, Not signed in/);
  app.tap('Connect Google Drive');
  expect(app).toShow('Up to date');

  app.goBack();
  expect(app).toShow(/^Up to date, Today, 12:00/);
});

test('Sync now shows its progress on a slow connection', async () => {
  const app = await launchApp('ios', 'cloud', { seed, cloudAccount: createCloudAccount('ios') });
  expect(app).toShow('Up to date');

  app.device.network.latencyMs = 5000;
  app.tap('Sync now');
  expect(app).toShow('Syncing…');
});

test('a long first sync replaces an earlier failure with the number of changes received', async () => {
  const cloudAccount = createCloudAccount('ios');
  const entries = Array(200).fill({ date: '2026-01-01', text: 'x'.repeat(5000) });
  const phone = await launchApp('ios', 'cloud', { seed: { entries }, cloudAccount });
  phone.wait(5000);

  const tablet = await installApp('ios', { seed, cloudAccount });
  tablet.device.network.isOffline = true;
  tablet.open('cloud');
  expect(tablet).toShow('1 change · No connection');
  Object.assign(tablet.device.network, { isOffline: false, latencyMs: 2000 });
  tablet.tap('Sync now');
  const shownTexts = [];
  for (let second = 0; second < 20; second++) {
    tablet.wait(1000);
    shownTexts.push(tablet.readTexts().join('\n'));
  }
  expect(shownTexts).toContainEqual(expect.stringMatching(/^Syncing…\n\d+ changes received$/m));
});

test('a conflict is announced, and its losing version is in the Trash', async () => {
  const cloudAccount = createCloudAccount('android');
  const phone = await launchApp('android', 'days', { seed, cloudAccount });
  const now = '2027-01-07T12:01:00Z';
  const tablet = await launchApp('android', 'days', { cloudAccount, now });
  phone.device.network.isOffline = true;
  renameTrip(phone, 'Kyoto');
  renameTrip(tablet, 'Nara');

  phone.open('cloud');
  phone.device.network.isOffline = false;
  phone.tap('Sync now');
  // Once as a notice, and once on the page.
  const announcements = phone.readTexts().filter((text) => /other version is in/.test(text));
  expect(announcements).toHaveLength(2);
  phone.tap('Open Trash');
  expect(phone).toShow('Kyoto');
});

test('a different account asks before anything is uploaded', async () => {
  const app = await launchApp('ios', 'cloud', { seed, cloudAccount: createCloudAccount('ios') });
  const otherAccount = createCloudAccount('ios');
  otherAccount.functions.getUserId = () => '_other-user';
  const saveBlob = jest.spyOn(otherAccount.functions, 'saveBlob');
  app.device.network.account = otherAccount;
  app.tap('Sync now');
  expect(app).toShow('Sync with this account?');

  app.tap('Keep local only');
  expect(saveBlob).not.toHaveBeenCalled();
  app.tap('Upload and sync');
  expect(saveBlob).toHaveBeenCalled();
  expect(app).toShow('Up to date');
});

describeEachPlatform((platform) => {
  test('Settings shows "Waiting to sync" with the count and reason', async () => {
    const cloudAccount = createCloudAccount(platform);
    const app = await installApp(platform, { seed, cloudAccount });
    app.device.network.isOffline = true;
    app.open('settings');

    expect(app).toShow('Waiting to sync, 1 change · No connection');
  });

  test('a memory and its photo reach a second device on the same account', async () => {
    const cloudAccount = createCloudAccount(platform);
    const phone = await launchApp(platform, 'entries/new', { cloudAccount });
    phone.device.photoLibrary.selection = [{ subject: 'lake' }];
    phone.type('Memory', 'Picnic');
    phone.tap(/^Add photos/);
    phone.tap('Save');
    phone.wait(5000);

    const tablet = await launchApp(platform, 'timeline', { cloudAccount });
    tablet.tap(/^Default Timeline,/);
    expect(tablet.readTexts()).toContain('Picnic');
    expect(Object.keys(readPhotoFiles(tablet))).toHaveLength(1);
    expect(readPhotoFiles(tablet)).toEqual(readPhotoFiles(phone));
  });
});
