import { describeEachPlatform, launchApp } from './rig';

async function startCustomRepeat(platform, date) {
  const app = await launchApp(platform, `days/new?date=${date}`);
  app.type('Title', 'Repeat');
  app.tap('Custom');
  return app;
}

test("Mother's Day stays on a Sunday", async () => {
  const app = await startCustomRepeat('android', '2026-05-10');
  for (const label of [/^Every, /, 'Years', /^On, /, 'the 2nd Sunday of May', 'Save'])
    app.tap(label);
  app.tap(/^Repeat, 122 days left, Sunday,? 9 May 2027/);

  expect(app).toShow('Repeat, Yearly, the 2nd Sunday of May');
});

test('a payday on the last day of the month moves off weekends', async () => {
  const app = await startCustomRepeat('android', '2027-01-07');
  for (const label of [/^Every, /, 'Months', /^On, /, 'the last day']) app.tap(label);
  for (const label of [/^On a weekend, /, 'Move to Friday']) app.tap(label);

  expect(app).toShow('Next: 29 Jan, 26 Feb, 31 Mar');
});

test('the last day of the month, picked as 31 May on 10 April, includes 30 April', async () => {
  const now = '2027-04-10T12:00:00Z';
  const app = await launchApp('android', 'days/new?date=2027-05-31', { now });
  app.tap('Monthly');
  app.tap('On the last day of the month');

  expect(app).toShow('Next: 30 Apr, 31 May, 30 Jun');
});

test('Save refuses an end before the start', async () => {
  const app = await startCustomRepeat('android', '2027-01-14');
  for (const label of [/^Date, /, 'Ends, Never', / 12 January 2027$/, 'Save']) app.tap(label);

  expect(app).toShow(/The end can't be before the first date/);
});

test('choosing a preset clears a custom rule', async () => {
  const rule = { repeat: 'monthly', repeatInterval: 3, repeatOn: 'weekday' };
  const days = [{ id: 'club', title: 'Club', date: '2027-01-14', ...rule }];
  const app = await launchApp('android', 'days/club', { seed: { days } });
  app.tap('Edit');
  expect(app).toShow('Next: 14 Jan, 8 Apr, 8 Jul');
  app.tap('Monthly');

  expect(app).toShow('Next: 14 Jan, 14 Feb, 14 Mar');
});

test('a custom repeat that the lunar switch cleared is shown as None', async () => {
  const app = await startCustomRepeat('android', '2027-01-14');
  app.tap('Lunar date');
  app.tap('Lunar date');

  expect(app.getState('None').checked).toBe(true);
});

describeEachPlatform((platform) => {
  test('a fortnightly Day survives a relaunch', async () => {
    const app = await startCustomRepeat(platform, '2027-01-05');
    app.tap('Every, 1 week');
    app.type('Number of weeks', '2');
    expect(app).toShow('Next: 19 Jan, 2 Feb, 16 Feb');
    app.tap('Save');
    app.relaunch();

    expect(app).toShow(/^Repeat, 12 days left/);
  });

  test('Save refuses an interval of 0', async () => {
    const app = await startCustomRepeat(platform, '2027-01-05');
    app.tap('Every, 1 week');
    app.type('Number of weeks', '0');
    app.tap('Save');

    expect(app).toShow(/Use a whole number from 1 to 999/);
  });
});
