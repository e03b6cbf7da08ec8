import { describeEachPlatform, launchApp } from './rig';
import { readPhotoFiles } from './support';

test('Save shows an error at each invalid field', async () => {
  const app = await launchApp('android', 'days/new?date=2027-02-30');
  expect(app).toShow(/^Date, Thu,? 7 Jan 2027$/);
  app.type('Or type a date', '31/12/1899');
  app.tap('Lunar date');
  app.tap('Save');

  expect(app).toShow(/This can't be empty/);
  expect(app).toShow(/Lunar dates supported 1900–2100/);
});

test('edited fields survive a relaunch', async () => {
  const app = await launchApp('android', 'days/new?date=2016-02-29');
  app.type('Title', '  Mia  ');
  app.tap('Yearly');
  app.tap(/^I know the year/);
  app.tap('Category, Uncategorised');
  app.tap('New category…');
  app.type('Name', 'Family');
  app.pressReturn('Name');
  for (const label of [/^Reminders, /, 'Other…']) app.tap(label);
  app.tap('12', { role: 'radio' });
  app.type('Note', 'Order the cake');
  app.tap('Save');

  app.relaunch();
  app.tap(/^Mia, 52 days left, Sunday,? 28 February 2027, Family$/);
  expect(app).toShow('Reminders, 12 days before, on the day');
  expect(app).toShow('Order the cake');
});

test('saving an edit returns to the list with the new count', async () => {
  const days = [{ title: 'Trip', date: '2027-01-17' }];
  const app = await launchApp('android', 'days', { seed: { days } });
  for (const label of [/^Trip, /, 'Edit', /^Date, /, /^January 2027, /]) app.tap(label);
  for (const option of ['1950s', '1950', 'Jun', / 15 June 1950$/]) app.tap(option);
  app.tap('Save');

  expect(app).toShow(/^Trip, 27,965 days since/);
});

test("a count-up's detail lists its next milestones", async () => {
  const days = [{ id: 'moved', title: 'Moved house', date: '2026-12-01' }];
  const app = await launchApp('android', 'days/moved', { seed: { days } });

  expect(app).toShow(/^100 days, Thu,? 11 Mar 2027$/);
  expect(app).toShow(/^1 year, Wed,? 1 Dec 2027$/);
  expect(app).toShow(/^500 days, Fri,? 14 Apr 2028$/);
});

describeEachPlatform((platform) => {
  test('a picked cover is stored and shown in the detail', async () => {
    const app = await launchApp(platform, 'days/new');
    app.device.photoLibrary.selection = [{ subject: 'lake' }];
    app.type('Title', 'Trip');
    app.tap('Cover image');
    app.tap('Save');
    app.tap(/^Trip, /);

    expect(app).toShow('Cover image');
    expect(Object.keys(readPhotoFiles(app))).toHaveLength(1);
  });
});
