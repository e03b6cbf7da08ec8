import { launchApp } from './rig';

async function launchWithStartDate() {
  const app = await launchApp('android', 'calculator');
  app.tap('Pick a start date');
  app.tap(/^Thursday,? 7 January 2027/);
  return app;
}

test('"Between two dates" shows the day count and its breakdown', async () => {
  const app = await launchWithStartDate();
  app.tap('Pick an end date');
  app.type('Or type a Gregorian date', '9 Mar 2028');

  for (const text of ['427', /1 year/i, /2 months/i, /^2 days/i, 'Weekday, Thursday']) {
    expect(app).toShow(text);
  }
});

test('"Date ± N days" reports the maximum for an N out of range', async () => {
  const app = await launchWithStartDate();
  app.tap('Date ± N days');
  app.type('Number of days', '99999999');

  expect(app).toShow(/at most 2,912,071 days/);
});

test('a result can be saved as a Day', async () => {
  const app = await launchWithStartDate();
  app.tap('Date ± N days');
  app.type('Number of days', '30');
  expect(app).toShow(/6 Feb 2027/);
  expect(app).toShow(/^Lunar date, Month 1, day 1/);

  app.tap('Save as a day');
  app.type('Title', 'New Year');
  app.tap('Save');
  app.goBack();
  expect(app).toShow(/^New Year, 30 days left/);
});

test('a result is also given in weeks and working days', async () => {
  const app = await launchWithStartDate();
  app.tap('Date ± N days');
  app.type('Number of days', '30');

  expect(app).toShow('In weeks, 4 weeks 2 days');
  expect(app).toShow('Working days, 21, Public holidays are not taken out');
});

test("a future Day's detail gives its weeks and working days", async () => {
  const days = [{ id: 'trip', title: 'Trip', date: '2027-01-17' }];
  const app = await launchApp('android', 'days/trip', { seed: { days } });

  expect(app).toShow('In weeks, 1 week 3 days');
  expect(app).toShow(/^Working days, 6,/);
});

test("a memorial's detail omits weeks and working days", async () => {
  const days = [
    { id: 'gran', title: 'Gran', date: '2015-01-17', repeat: 'yearly', occasion: 'memorial' },
  ];
  const app = await launchApp('android', 'days/gran', { seed: { days } });

  expect(app).toShow('Total, 10 days');
  expect(app).not.toShow(/^(In weeks|Working days)/);
});
