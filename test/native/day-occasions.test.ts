import { describeEachPlatform, launchApp } from './rig';

async function startNewDay(platform, title, date) {
  const app = await launchApp(platform, 'days/new');
  app.type('Title', title);
  app.type('Or type a date', date);
  return app;
}

test('each occasion has its own words in the list', async () => {
  const yearly = { date: '2015-03-05', repeat: 'yearly' };
  const days = [
    { ...yearly, title: 'Grandpa', occasion: 'memorial' },
    { ...yearly, title: 'Festival', occasion: 'holiday' },
    { title: 'Mia', date: '2026-10-20', occasion: 'birthday' },
  ];
  const app = await launchApp('ios', 'days', { seed: { days } });

  expect(app).toShow(/^Grandpa, .* 2027, 12 years on$/);
  expect(app).toShow(/^Festival, .* 2027$/);
  expect(app).toShow(/^Mia, 79 days since, .*, 11 weeks 2 days, 100 days on 28 Jan$/);
});

test('an occasion keeps the repeat and the reminders that the owner has set', async () => {
  const app = await startNewDay('ios', 'Mia', '20/10/2026');
  for (const label of ['None', /^Reminders, /, '1 day before', 'Birthday']) app.tap(label);

  expect(app.getState('None').checked).toBe(true);
  expect(app).toShow('Reminders, 1 day before, on the day, 09:00');
});

test('an occasion changes no other field of a stored Day', async () => {
  const days = [{ title: 'Mia', date: '2026-10-20' }];
  const app = await launchApp('ios', 'days', { seed: { days } });
  for (const label of [/^Mia, /, 'Edit', 'Birthday', 'Save']) app.tap(label);

  expect(app).toShow(/^Mia, 79 days since, .*11 weeks 2 days/);
});

test('a new anniversary repeats and has milestones', async () => {
  const app = await startNewDay('ios', 'Wedding', '20/1/2019');
  for (const label of ['Anniversary', 'Save', /^Wedding, 13 days left/]) app.tap(label);

  expect(app).toShow('8th anniversary');
  expect(app).toShow(/^3,000 days, Thu,? 8 Apr 2027$/);
});

test('the Calendar counts to and words the occurrence under which a Day is listed', async () => {
  const days = [
    { title: 'Wedding', date: '2019-01-02', repeat: 'yearly', occasion: 'anniversary' },
  ];
  const app = await launchApp('ios', 'calendar', { seed: { days } });
  app.tap(/ 2 January 2027, .*Days/);

  expect(app).toShow(/5 days since .* 8th anniversary/);
});

test("a birthday's widget gives the age", async () => {
  const days = [{ title: 'Mum', date: '1962-05-09', repeat: 'yearly', occasion: 'birthday' }];
  const app = await launchApp('ios', 'days', { seed: { days } });
  const [firstEntry] = app.device.widgets.timelines.get('DaysWidget');

  expect(JSON.stringify(firstEntry)).toContain('Mum turns 65');
});

describe('restarting a count-up', () => {
  const seed = { days: [{ id: 'smoke', title: 'Smoked', date: '2026-12-01' }] };

  test('keeps the run that ended', async () => {
    const app = await launchApp('ios', 'days/smoke', { seed });
    app.tap('Restart from today');
    app.tap('Earlier runs, 1');

    expect(app).toShow('Total, Today');
    expect(app).toShow('Longest run, 37 days');
    expect(app).toShow('1 Dec 2026 – 7 Jan 2027, 37 days');
  });

  test('can be undone', async () => {
    const app = await launchApp('ios', 'days/smoke', { seed });
    app.tap('Restart from today');
    app.tap('Undo');

    expect(app).toShow('Total, 37 days');
    expect(app).not.toShow(/^Earlier runs/);
  });
});

describeEachPlatform((platform) => {
  test('a new birthday reminds a week before and on the day', async () => {
    const app = await startNewDay(platform, 'Mum', '9 May 1962');
    app.tap('Birthday');
    app.tap('Save');
    app.wait(5000);

    expect(app.device.notifications.listPending().slice(0, 2)).toMatchObject([
      { title: 'Mum turns 65', body: '7 days left · Sunday 9 May' },
      { title: 'Mum turns 65', body: 'Today · Sunday 9 May' },
    ]);
  });

  test('a passport warns months ahead', async () => {
    const app = await startNewDay(platform, 'Passport', '1/3/2028');
    for (const label of ['Deadline', /^Reminders, /, '6 months before', 'Other…', 'Months'])
      app.tap(label);
    app.tap('9', { role: 'radio' });
    app.tap('Save');
    app.wait(5000);

    const counts = app.device.notifications.listPending().map(({ body }) => body.split(' · ')[0]);
    expect(counts).toEqual([
      '9 months left',
      '6 months left',
      '30 days left',
      '7 days left',
      'Today',
    ]);
  });
});
