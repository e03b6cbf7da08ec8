import { SNAPSHOT_DELAY_MS } from '@/services/recovery/maintenance';
import {
  deleteFile,
  overwritePage,
  overwritePageWithText,
  truncateFile,
} from '@/test/recovery/support';

import { createCloudAccount, describeEachPlatform, launchApp } from './rig';

const seed = {
  days: [{ id: 'trip', title: 'Trip', date: '2027-01-17' }],
  photos: [{ id: 'lake' }],
  entries: [{ id: 'picnic', date: '2026-06-01', text: 'Picnic', photoIds: ['lake'] }],
};

async function launchWithSnapshot(platform, options = {}) {
  const app = await launchApp(platform, 'days', { seed, ...options });
  app.wait(SNAPSHOT_DELAY_MS);
  return app;
}

function relaunchDamaged(app, damageFile: (path) => void = overwritePage) {
  const { disk, sqlite } = app.device;
  app.device.killProcess();
  damageFile(disk.toPath(sqlite.databaseUri));
  app.open();
}

describeEachPlatform((platform) => {
  test('a damaged database is restored from the snapshot', async () => {
    const app = await launchWithSnapshot(platform);
    relaunchDamaged(app);
    expect(app).toShow('Your data file is damaged');
    expect(app).toShow(/safety copy from 7 Jan 2027 at 12:00\./);

    app.tap('Restore the safety copy');
    expect(app).toShow(/^Trip, 10 days left/);
    app.relaunch();
    expect(app).toShow(/^Trip, 10 days left/);
  });

  test('the owner can delete the damaged file in Settings', async () => {
    const app = await launchWithSnapshot(platform);
    relaunchDamaged(app);
    app.tap('Restore the safety copy');
    app.open('settings');
    app.tap('Delete the damaged file');
    app.tap('Delete');

    app.relaunch('settings');
    expect(app).not.toShow('Delete the damaged file');
  });

  test('a memory written after the snapshot survives damage to another table', async () => {
    const app = await launchWithSnapshot(platform);
    app.open('entries/new');
    app.type('Memory', 'Sunrise');
    app.tap('Save');
    relaunchDamaged(app, (path) => overwritePageWithText(path, 'Trip'));
    app.tap('Restore the safety copy');
    expect(app).toShow(/^Trip, 10 days left/);
    app.open('timeline');
    expect(app).toShow(/^Default Timeline, 2 memories/);
  });

  test('a 0-byte database offers a backup and keeps the photos', async () => {
    const app = await launchApp(platform, 'days', { seed });
    relaunchDamaged(app, truncateFile);
    expect(app).toShow('Your data file is missing');

    app.tap('Restore with a backup');
    expect(app).toShow('Backup');
    app.goBack();
    expect(app).toShow('Add your first day');
    app.relaunch();
    const { disk } = app.device;
    expect(disk.exists(`${disk.documentDirectory}photos/lake.jpg`)).toBe(true);
  });

  test('a deleted database is restored from the cloud', async () => {
    const cloudAccount = createCloudAccount(platform);
    const app = await launchApp(platform, 'days', { seed, cloudAccount });
    relaunchDamaged(app, deleteFile);
    app.tap('Restore with the cloud');
    app.goBack();
    expect(app).toShow(/^Trip, 10 days left/);
  });

  test('corruption that a later query reports opens the recovery screen', async () => {
    const app = await launchWithSnapshot(platform);
    app.device.sqlite.beforeStatement = () => {
      app.device.sqlite.beforeStatement = () => {};
      throw new Error('database disk image is malformed');
    };
    app.open('entries/picnic');
    app.tap('Restore the safety copy');
    app.open('entries/picnic');
    expect(app).toShow('Picnic');
  });

  test('with Archive Lock on, restoring the snapshot requires authentication', async () => {
    const app = await launchWithSnapshot(platform, { settings: { archiveLock: true } });
    relaunchDamaged(app);
    app.device.deviceLock.answer = 'user_cancel';
    app.tap('Restore the safety copy');
    expect(app.device.deviceLock.promptCount).toBe(1);
    expect(app).toShow('Your data file is damaged');
  });

  test('a stored setting with an unknown value does not blank the app', async () => {
    const settings = { appearance: 'sepia', background: 'lava', accent: 7, language: 'xx' };
    const app = await launchApp(platform, 'days', { seed, settings });
    expect(app).toShow(/^Trip, 10 days left/);
  });
});

test('settings that are truncated to 0 bytes leave the Archive locked', async () => {
  const days = [{ ...seed.days[0], state: 'archived' }];
  const app = await launchApp('ios', 'settings', { seed: { days } });
  app.tap(/^Archive Lock/);
  app.device.storage.items.set('settings', '');
  app.relaunch();
  expect(JSON.parse(app.device.storage.items.get('settings'))).toMatchObject({ archiveLock: true });
});

test('an out-of-range sync time does not blank the app', async () => {
  const app = await launchApp('ios', 'days', { cloudAccount: createCloudAccount('ios') });
  app.device.sqlite.query("UPDATE meta SET value = '1e99' WHERE key = 'sync.lastSyncedAt'");
  app.relaunch('cloud');
  expect(app).toShow('Up to date');
});
