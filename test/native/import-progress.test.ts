import { buildBirthdayVCards } from '@/test/import/fixtures';

import { createCloudAccount, describeEachPlatform, launchApp } from './rig';

const BIRTHDAY_COUNT = 400;

const countDays = (app) => app.device.sqlite.query('SELECT count(*) AS total FROM days')[0].total;

function previewBirthdays(app, count = BIRTHDAY_COUNT) {
  app.device.documents.selection = { name: 'export', content: buildBirthdayVCards(count) };
  app.tap('Choose a file');
}

/** Returns once the import has committed some of its steps. */
async function startSlowImport(platform) {
  const app = await launchApp(platform, 'import');
  previewBirthdays(app);
  app.device.sqlite.latencyMs = 50;
  app.tap('Import');
  while (countDays(app) < 100) app.wait(50);
  return app;
}

describeEachPlatform((platform) => {
  test('importing again after a kill adds the rest', async () => {
    const app = await startSlowImport(platform);
    app.device.sqlite.latencyMs = 0;
    app.relaunch('import');
    previewBirthdays(app);
    expect(app).toShow(`${BIRTHDAY_COUNT - countDays(app)} selected`);

    app.tap('Import');
    expect(countDays(app)).toBe(BIRTHDAY_COUNT);
  });
});

test('a long preview scrolls to its last row', async () => {
  const app = await launchApp('android', 'import');
  previewBirthdays(app, 1010);
  for (let swipe = 0; swipe < 4; swipe++) app.scrollBy(500_000);

  expect(app).toShow(/^Contact Number 1009's birthday/);
});

test('Cancel removes what an import has stored', async () => {
  const app = await startSlowImport('android');
  app.tap('Cancel');
  app.wait(5000);

  expect(app).not.toShow('Importing');
  expect(countDays(app)).toBe(0);
});

test('an import that cannot be rolled back says how to finish it', async () => {
  const app = await startSlowImport('android');
  app.device.sqlite.beforeStatement = (sql) => {
    if (sql === 'COMMIT') throw new Error('database or disk is full');
  };
  app.wait(2000);

  expect(app).toShow(/import the same file again to add the rest/);
  expect(app).not.toShow(/Nothing was/);
});

test('a long Undo shows progress and cannot be cancelled', async () => {
  const app = await launchApp('android', 'import');
  previewBirthdays(app);
  app.tap('Import');
  app.device.sqlite.latencyMs = 100;
  app.tap('Undo');
  app.wait(1000);
  expect(app).toShow('Undoing…');
  expect(app).not.toShow('Cancel');

  app.device.sqlite.latencyMs = 0;
  app.wait(1000);
  expect(app).toShow(/The import was undone/);
});

test('no file can be chosen while Undo waits for a slow connection', async () => {
  const app = await launchApp('android', 'import', { cloudAccount: createCloudAccount('android') });
  const { network } = app.device;
  network.isOffline = true;
  previewBirthdays(app, 2);
  app.tap('Import');
  Object.assign(network, { isOffline: false, latencyMs: 10_000 });
  app.tap('Undo');

  app.tap('Choose a file');
  expect(app).toShow('Import finished');
});
