import {
  buildCalendar,
  buildEvent,
  buildJournal,
  buildVCard,
  buildZip,
  LOOP_FILES,
} from '@/test/import/fixtures';

import { describeEachPlatform, launchApp } from './rig';
import { encodeImage } from './rig/doubles/image-file';
import { openTab } from './support';

/** The file has no extension, so only its content identifies the format. */
function pickImportFile(app, content) {
  app.device.documents.selection = { name: 'export', content };
  app.tap(/^Choose (a|another) file$/);
}

async function importFile(content) {
  const app = await launchApp('android', 'import');
  pickImportFile(app, content);
  app.tap('Import');
  app.tap('Done');
  return app;
}

test('a second import of contacts offers only what was left unchecked', async () => {
  const contacts = buildVCard('FN:Ann', 'BDAY:1980-01-17') + buildVCard('FN:Bo', 'BDAY:--0509');
  const app = await launchApp('android', 'days');
  app.tap('Import from another app');
  pickImportFile(app, contacts);
  app.tap(/^Bo's birthday, 9 May, Yearly/);
  app.tap('Import');
  expect(app).toShow('1 Day');

  pickImportFile(app, contacts);
  expect(app.getState(/^Ann.*Already here/).disabled).toBe(true);
  expect(app.getState(/^Bo/).checked).toBe(true);
});

test('a future calendar event becomes a Moment', async () => {
  const event = buildEvent('SUMMARY:Concert', 'DTSTART;TZID=Europe/Paris:20270109T200000');
  const app = await importFile(buildCalendar(event));
  openTab(app, 'Moments');

  expect(app).toShow(/^Concert, .*9 Jan 20:00 Paris time · 19:00 here$/);
});

test('an ambiguous CSV date is imported as answered', async () => {
  const app = await launchApp('android', 'import');
  pickImportFile(app, 'Title;Date\nTrip;01/02/2027');
  for (const label of ['Day first: 1 Feb 2027', 'Import', 'Done']) app.tap(label);

  expect(app).toShow(/^Trip, 25 days left/);
});

test('a Loop export becomes a Goal with its streak', async () => {
  const app = await importFile(await buildZip(LOOP_FILES));
  openTab(app, 'Goals');

  expect(app).toShow(/^Stretch, 2 day streak/);
});

test("a Loop preview's check-ins omit skipped days", async () => {
  const app = await launchApp('android', 'import');
  pickImportFile(app, await buildZip(LOOP_FILES));

  expect(app).toShow(/^Stretch, .*2 check-ins/);
});

test("Day One's zip adds the photos that its JSON alone lacked", async () => {
  const journal = buildJournal({ text: 'At the lake', photos: [{ md5: 'aa' }] });
  const app = await importFile(journal);
  app.open('import');
  pickImportFile(app, await buildZip({ 'Travel.json': journal, 'photos/aa.jpeg': encodeImage() }));
  expect(app).toShow(/^At the lake, .*Already here; adds 1 photo/);

  app.tap('Import');
  expect(app).toShow('1 photo');
});

test('a fortnightly calendar event counts down to its next date', async () => {
  const event = buildEvent('SUMMARY:Bins', 'DTSTART:20261229', 'RRULE:FREQ=WEEKLY;INTERVAL=2');
  const app = await importFile(buildCalendar(event));

  expect(app).toShow(/^Bins, 5 days left/);
});

test('a calendar of birthdays gives no age to an anniversary or an unknown year', async () => {
  const buildYearlyEvent = (title, start) =>
    buildEvent(`SUMMARY:${title}`, `DTSTART:${start}`, 'RRULE:FREQ=YEARLY');
  const app = await launchApp('android', 'import');
  pickImportFile(
    app,
    buildCalendar(
      'X-WR-CALNAME:Birthdays',
      buildYearlyEvent("Ann's anniversary", '20150620'),
      buildYearlyEvent('Bo', '20270509'),
    ),
  );
  expect(app).toShow(/^Bo, 9 May, Yearly/);
  for (const label of ['Import', 'Done']) app.tap(label);

  expect(app).toShow(/^Ann's anniversary, /);
  expect(app).not.toShow(/turns/);
});

test("the preview of a month's last working day says that it moves off weekends", async () => {
  const rule = 'RRULE:FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1';
  const app = await launchApp('android', 'import');
  pickImportFile(app, buildCalendar(buildEvent('SUMMARY:Payday', 'DTSTART:20270129', rule)));

  expect(app).toShow(/^Payday, .*the last day, Weekends move to Friday/);
});

test('text that is not UTF-8 gets a message that says so', async () => {
  const app = await launchApp('android', 'import');
  pickImportFile(app, Buffer.from('title,date\nCafé,2027-01-17', 'latin1'));

  expect(app).toShow(/isn't UTF-8/);
});

describeEachPlatform((platform) => {
  test('Undo removes an imported Day One journal', async () => {
    const zip = await buildZip({
      'Travel.json': buildJournal({ text: 'At the lake', photos: [{ md5: 'aa' }] }),
      'photos/aa.jpeg': encodeImage(),
    });
    const app = await launchApp(platform, 'import');
    pickImportFile(app, zip);
    app.tap('Import');
    expect(app).toShow(/1 memory · 1 photo/);

    app.tap('Undo');
    expect(app).toShow(/The import was undone/);
    app.open('timeline');
    expect(app).toShow(/^Default Timeline, 0/);
  });

  test('Settings exports the Days as an .ics file', async () => {
    const days = [{ title: 'Trip', date: '2027-01-17' }];
    const app = await launchApp(platform, 'settings', { seed: { days } });
    app.tap('Export to a calendar');
    expect(app).toShow(/It is not a backup/);

    app.tap('Export');
    const [file] = app.device.documents.sharedFiles;
    expect(file.content.toString()).toContain('SUMMARY:Trip');
  });
});
