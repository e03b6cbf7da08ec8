import { readFileSync, rmSync } from 'node:fs';

import { createCloudAccount, describeEachPlatform, launchApp } from './rig';

const BACKUP_FILE = {
  // A file from another app may have no extension.
  name: '1000042',
  content: readFileSync('test/fixtures/version-1/backup.daymark'),
};
const WITH_REMOTE_PHOTO = { entries: [{ date: '2027-01-01', photoIds: ['remote'] }] };

async function startStalledExport() {
  const cloudAccount = createCloudAccount('ios');
  const seed = { ...WITH_REMOTE_PHOTO, photos: [{ id: 'remote' }] };
  const app = await launchApp('ios', 'backup', { seed, cloudAccount });
  // The launch uploaded the photo, so the export has to download it.
  const { disk, network } = app.device;
  rmSync(disk.toPath(`${disk.documentDirectory}photos/remote.jpg`));
  network.latencyMs = Infinity;
  app.tap('Export Backup');
  expect(app).toShow('Making your backup');
  return app;
}

test('Settings shows when the last backup was made', async () => {
  const app = await launchApp('ios', 'settings');
  app.tap('Backup, Never');
  app.tap('Export Backup');
  expect(app).toShow(/Today at/);

  app.skipTo('2027-01-10T12:00:00Z');
  app.relaunch('settings');
  expect(app).toShow(/^Backup, .*3 days ago/);
});

test('Cancel stops an export that is waiting for the cloud', async () => {
  const app = await startStalledExport();
  app.tap('Cancel');

  const { disk, documents } = app.device;
  expect(app).not.toShow('Making your backup');
  expect(documents.readSavedFiles()).toEqual([]);
  expect(disk.list(`${disk.cacheDirectory}scratch/`)).toEqual([]);
});

test('a tap outside the progress dialog does not cancel', async () => {
  const app = await startStalledExport();
  app.touchAt({ x: 5, y: 100 });
  app.wait(1000);

  expect(app).toShow('Making your backup');
  expect(app.getState('Cancel').disabled).toBeFalsy();
});

test('an export says how many photos it could not get', async () => {
  const app = await launchApp('ios', 'backup', { seed: WITH_REMOTE_PHOTO });
  app.tap('Export Backup');

  expect(app).toShow(/1 photo is not in this backup/);
});

test('the preview counts the items and warns of replacing a newer one', async () => {
  const seed = { days: [{ id: 'trip', title: 'Edited', date: '2027-01-17' }] };
  const app = await launchApp('ios', 'backup', { now: '2027-01-09T12:00:00Z', seed });
  app.device.documents.selection = BACKUP_FILE;
  app.tap('Import Backup');

  expect(app).toShow(/^Photos, 3 added/);
  expect(app).toShow(/1 replaced item is newer on this device/);
});

describeEachPlatform((platform) => {
  test('with Archive Lock on, an export requires authentication', async () => {
    const app = await launchApp(platform, 'backup', { settings: { archiveLock: true } });
    const { deviceLock, documents } = app.device;
    deviceLock.answer = 'user_cancel';
    app.tap('Export Backup');
    expect(documents.readSavedFiles()).toEqual([]);

    deviceLock.answer = 'success';
    app.tap('Export Backup');
    expect(documents.readSavedFiles()).toHaveLength(1);
  });

  test('a file opened from another app is imported into the open list', async () => {
    const app = await launchApp(platform, 'days');
    app.openFile(BACKUP_FILE);
    expect(app).toShow('Import this backup?');

    app.tap('Import');
    app.goBack();
    expect(app).toShow(/^Trip .*, 10 days left/);
  });

  test('a file opened during Welcome is offered after it', async () => {
    const app = await launchApp(platform, undefined, { settings: null });
    app.openFile(BACKUP_FILE);
    for (const label of ['Get started', 'Continue', 'Continue', 'Continue']) app.tap(label);

    expect(app).toShow('Import this backup?');
  });
});
