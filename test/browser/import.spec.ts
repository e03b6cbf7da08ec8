import { readFileSync } from 'node:fs';

import { PNG } from 'pngjs';

import {
  buildCalendar,
  buildEvent,
  buildJournal,
  buildVCard,
  buildZip,
  LOOP_FILES,
} from '@/test/import/fixtures';

import { chooseFiles } from './file-chooser';
import { expect, test } from './fixtures';

/** The file has no extension, so only its content identifies the format. */
async function pickImportFile(page, content) {
  const button = page.getByRole('button', { name: /^Choose (a|another) file$/ });
  const file = { name: 'export', mimeType: 'application/octet-stream' };
  await chooseFiles(button, { ...file, buffer: Buffer.from(content) });
}

async function importFile(app, page, content) {
  await app.open('/import');
  await pickImportFile(page, content);
  await app.button('Import').click();
  await app.button('Done').click();
}

const getCard = (page, name) => page.getByRole('button', { name });

test('a second import of contacts offers only what was left unticked', async ({ app, page }) => {
  const contacts = buildVCard('FN:Ann', 'BDAY:1980-01-17') + buildVCard('FN:Bo', 'BDAY:--0509');
  await app.open('/days');
  await app.button('Import from another app').click();
  await pickImportFile(page, contacts);
  await page.getByRole('checkbox', { name: /^Bo's birthday, 9 May, Yearly/ }).uncheck();
  await app.button('Import').click();
  await expect(app.text('1 Day')).toBeVisible();

  await pickImportFile(page, contacts);

  await expect(page.getByRole('checkbox', { name: /^Ann.*Already here/ })).toBeDisabled();
  await expect(page.getByRole('checkbox', { name: /^Bo/ })).toBeChecked();
});

test('a future calendar event becomes a Moment', async ({ app, page }) => {
  const event = buildEvent('SUMMARY:Concert', 'DTSTART;TZID=Europe/Paris:20270109T200000');

  await importFile(app, page, buildCalendar(event));

  await app.openTab('Moments');
  await expect(getCard(page, /^Concert/)).toContainText('06:59');
});

test('an ambiguous CSV date is imported as answered', async ({ app, page }) => {
  await app.open('/import');
  await pickImportFile(page, 'Title;Date\nTrip;01/02/2027');
  await app.button('Day first: 1 Feb 2027').click();
  await app.button('Import').click();
  await app.button('Done').click();

  await expect(getCard(page, /^Trip, 25 days left/)).toBeVisible();
});

test('a Loop export becomes a Goal with its streak', async ({ app, page }) => {
  await importFile(app, page, await buildZip(LOOP_FILES));

  await app.openTab('Goals');
  await expect(getCard(page, /^Stretch, 2 day streak/)).toBeVisible();
});

test('Undo removes an imported Day One journal', async ({ app, page }) => {
  const zip = await buildZip({
    'Travel.json': buildJournal({ text: 'At the lake', photos: [{ md5: 'aa' }] }),
    'photos/aa.png': PNG.sync.write(new PNG({ width: 8, height: 6 })),
  });
  await app.open('/import');
  await pickImportFile(page, zip);
  await app.button('Import').click();
  await expect(app.text('1 memory · 1 photo')).toBeVisible();

  await app.button('Undo').click();

  await expect(app.text('The import was undone')).toBeVisible();
  expect(await page.evaluate('dev.services.library.count("entry")')).toBe(0);
});

test('text that is not UTF-8 gets a message that says so', async ({ app, page }) => {
  await app.open('/import');

  await pickImportFile(page, Buffer.from('title,date\nCafé,2027-01-17', 'latin1'));

  await expect(page.getByRole('alert')).toContainText("isn't UTF-8");
});

test('Settings exports the Days as an .ics file', async ({ app, page }) => {
  await app.open('/settings', { seed: { days: [{ title: 'Trip', date: '2027-01-17' }] } });
  await app.button('Export to a calendar').click();
  await expect(app.text('It is not a backup')).toBeVisible();

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('dialog').getByRole('button', { name: 'Export' }).click();

  expect(readFileSync(await (await downloadPromise).path(), 'utf8')).toContain('SUMMARY:Trip');
});
