import { readFileSync } from 'node:fs';

import { chooseFiles } from './file-chooser';
import { expect, test } from './fixtures';

declare const dev;

const FIXTURE_PATH = 'test/fixtures/version-1/backup.daymark';
const KINDS = ['category', 'day', 'moment', 'timeline', 'entry', 'photo', 'goal', 'checkIn'];

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

async function exportBackup(page) {
  const download = page.waitForEvent('download');
  await getButton(page, 'Export Backup').click();
  return download;
}

async function pickBackup(page, file) {
  await chooseFiles(getButton(page, 'Import Backup'), file);
}

/** The dev entry treats a dropped file as one opened from another app. */
function openFromAnotherApp(page, path) {
  return page.evaluate(
    (bytes) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([new Uint8Array(bytes)], '1000042'));
      window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    [...readFileSync(path)],
  );
}

/** Every record, and the SHA-256 of every photo. */
function readLibrary(page) {
  return page.evaluate(async (kinds) => {
    const state = { photoHashes: {} };
    for (const kind of kinds) state[kind] = await dev.services.library.select(kind, 'ORDER BY id');
    for (const name of await dev.ports.files.list('photos')) {
      const hash = await crypto.subtle.digest(
        'SHA-256',
        await dev.ports.files.read(`photos/${name}`),
      );
      state.photoHashes[name] = new Uint8Array(hash).join();
    }
    return state;
  }, KINDS);
}

test('acceptance 11: export, reinstall and import restores every item and photo', async ({
  app,
  page,
  browser,
}) => {
  await app.open('/backup', { sample: 'small' });
  const expected = await readLibrary(page);
  const download = await exportBackup(page);
  expect(download.suggestedFilename()).toMatch(/^Countdown-Memory-2027-01-07-\d{6}\.daymark$/);

  const reinstalled = await browser.newPage();
  await reinstalled.addInitScript(() => localStorage.setItem('settings', '{"onboarded":true}'));
  await reinstalled.goto(page.url());
  await pickBackup(reinstalled, await download.path());
  await expect(reinstalled.getByRole('group', { name: 'Days, 10 added' })).toBeVisible();
  await expect(reinstalled.getByRole('group', { name: 'Photos, 12 added' })).toBeVisible();
  await getButton(reinstalled, 'Import').click();
  await expect(reinstalled.getByText('Backup imported')).toBeVisible();

  expect(await readLibrary(reinstalled)).toEqual(expected);
  await getButton(reinstalled, 'Back').click();
  await expect(reinstalled.getByText(expected.day[0].title)).toBeVisible();
  await reinstalled.close();
});

test('acceptance 11: a renamed text file shows the error', async ({ app, page }) => {
  await app.open('/backup', { seed: { days: [{ title: 'Trip', date: '2027-01-17' }] } });
  const expected = await readLibrary(page);
  await pickBackup(page, {
    name: 'notes.daymark',
    mimeType: 'text/plain',
    buffer: Buffer.from('Milk, eggs'),
  });
  await expect(app.text("This backup can't be read")).toBeVisible();
  await expect(app.text("It isn't a backup made by Countdown Memory.")).toBeVisible();
  expect(await readLibrary(page)).toEqual(expected);
});

test('Settings shows when the last backup was made', async ({ app, page }) => {
  await app.open('/settings');
  await app.button('Backup, Never').click();
  await exportBackup(page);
  await expect(app.text(/^Today at/)).toBeVisible();
  await page.clock.setSystemTime(new Date('2027-01-10T12:00:00Z'));
  await app.relaunch('/settings');
  await expect(app.button('Backup, 3 days ago')).toBeVisible();
});

async function startStalledExport(app, page) {
  await app.open('/backup', { seed: { entries: [{ date: '2027-01-01', photoIds: ['remote'] }] } });
  await page.evaluate(() => void (dev.services.sync.fetchPhoto = () => new Promise(() => {})));
  await app.button('Export Backup').click();
  await expect(page.getByRole('progressbar', { name: 'Making your backup' })).toBeVisible();
}

test('Cancel stops an export that is waiting for the cloud', async ({ app, page }) => {
  await startStalledExport(app, page);
  await app.button('Cancel').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await page.evaluate(() => dev.ports.files.list('scratch'))).toEqual([]);
});

test('a tap outside the progress dialog does not cancel', async ({ app, page }) => {
  await startStalledExport(app, page);
  await page.mouse.click(5, 100);
  await page.clock.runFor(1000);
  await expect(app.button('Cancel')).toBeEnabled();
});

test('an export says how many photos it could not get', async ({ app, page }) => {
  await app.open('/backup', { seed: { entries: [{ date: '2027-01-01', photoIds: ['remote'] }] } });
  await exportBackup(page);
  await expect(app.text('1 photo is not in this backup')).toBeVisible();
});

test('with Archive Lock on, an export waits for authentication', async ({ app, page }) => {
  await app.open('/backup', { settings: { archiveLock: true } });
  const download = exportBackup(page);
  await app.button('Unlock').click();
  expect((await download).suggestedFilename()).toMatch(/\.daymark$/);
});

test('the preview warns of replacing a newer item', async ({ app, page }) => {
  const seed = { days: [{ id: 'trip', title: 'Edited', date: '2027-01-17' }] };
  await app.open('/backup', { now: '2027-01-09T12:00:00Z', seed });
  await pickBackup(page, FIXTURE_PATH);
  await expect(app.text('1 replaced item is newer on this device')).toBeVisible();
});

test('a file opened from another app starts the import', async ({ app, page }) => {
  await app.open('/days');
  await expect(app.text('Add your first day')).toBeVisible();
  await openFromAnotherApp(page, FIXTURE_PATH);
  await expect(page.getByRole('dialog', { name: 'Import this backup?' })).toBeVisible();
});

test('a file opened during Welcome is imported after it', async ({ app, page }) => {
  await app.open('/welcome', { settings: { onboarded: false } });
  await expect(page.getByRole('heading').first()).toBeVisible();
  await openFromAnotherApp(page, FIXTURE_PATH);
  await page.evaluate(() => dev.services.settings.update({ onboarded: true }));
  await expect(page.getByRole('dialog', { name: 'Import this backup?' })).toBeVisible();
});
