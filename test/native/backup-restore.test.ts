import { readFileSync } from 'node:fs';

import JSZip from 'jszip';

import { createCloudAccount, describeEachPlatform, launchApp } from './rig';

const BACKUP_FILE = {
  name: 'old.daymark',
  content: readFileSync('test/fixtures/version-1/backup.daymark'),
};
const NEWER_DAY = { id: 'trip', title: 'Honeymoon', date: '2027-01-17' };
const NOW = '2027-01-09T12:00:00Z';
const WITH_LOCKED_DAY = {
  settings: { archiveLock: true },
  seed: { days: [{ ...NEWER_DAY, state: 'archived' }] },
};

async function openPreview(platform, options, file = BACKUP_FILE) {
  const app = await launchApp(platform, 'backup', { now: NOW, ...options });
  app.device.documents.selection = file;
  app.tap('Import Backup');
  return app;
}

test('a version 1 title that ends in half an emoji is imported', async () => {
  const zip = await JSZip.loadAsync(BACKUP_FILE.content);
  const data = JSON.parse(await zip.file('data.json').async('string'));
  data.days.find(({ id }) => id === 'trip').title = `${'a'.repeat(39)}\uFFFD\uFFFD\uFFFD`;
  zip.file('data.json', JSON.stringify(data));
  const content = await zip.generateAsync({ type: 'nodebuffer' });
  const app = await openPreview('ios', {}, { ...BACKUP_FILE, content });
  app.tap('Import');
  app.relaunch('days');

  expect(app).toShow(/^a{39}\uFFFD,/);
});

test('an erased Goal that was imported and checked in survives the first sync', async () => {
  const cloudAccount = createCloudAccount('ios');
  const trashed = {
    state: 'trashed',
    trashedFrom: 'active',
    trashedAt: '2027-01-07T12:00:00.000Z',
  };
  const seed = { goals: [{ id: 'read', title: 'Read', ...trashed }] };
  const oldPhone = await launchApp('ios', 'trash', { seed, cloudAccount });
  oldPhone.tap('Empty');
  oldPhone.tap('Empty Trash');
  oldPhone.wait(5000);

  const app = await openPreview('ios', {});
  app.tap('Import');
  app.relaunch('goals');
  app.tap('Check in: Read');
  app.device.network.account = cloudAccount;
  app.relaunch('cloud');
  app.wait(5000);
  expect(app).toShow('Up to date');

  app.relaunch('goals');
  expect(app).toShow(/^Read, 1 day streak/);
});

describeEachPlatform((platform) => {
  test('the preview names a newer item, and the import keeps it in the Trash', async () => {
    const app = await openPreview(platform, { seed: { days: [NEWER_DAY] } });
    expect(app).toShow('Honeymoon, Day · Your version is kept in the Trash');

    app.tap('Import');
    app.relaunch('trash');
    expect(app).toShow(/Honeymoon/);
  });

  test('the preview names a locked item only until the app is left', async () => {
    const app = await openPreview(platform, WITH_LOCKED_DAY);
    expect(app).not.toShow(/Honeymoon/);

    app.tap('Show 1 Locked Item');
    expect(app).toShow(/Honeymoon/);

    app.leave();
    app.open();
    expect(app).not.toShow(/Honeymoon/);
  });

  test('an import leaves a locked Day and its copy locked', async () => {
    const app = await openPreview(platform, WITH_LOCKED_DAY);
    app.tap('Import');
    expect(app).toShow('Backup imported');
    expect(app.device.deviceLock.promptCount).toBe(1);

    for (const link of ['days', 'trash']) {
      app.relaunch(link);
      expect(app).not.toShow(/Trip|Honeymoon/);
    }
  });

  test('a waiting preview requires authentication after leaving the app', async () => {
    const app = await openPreview(platform, WITH_LOCKED_DAY);
    app.leave();
    app.open();
    app.device.deviceLock.answer = 'user_cancel';
    app.tap('Import');
    app.relaunch('goals');

    expect(app.device.deviceLock.promptCount).toBe(2);
    expect(app).not.toShow('Check in: Read');
  });
});
