import { describeEachPlatform, launchApp } from './rig';

const seed = {
  days: [
    { title: 'Mum', date: '1962-05-09', repeat: 'yearly', occasion: 'birthday' },
    { title: 'Bins', date: '2026-12-21', repeat: 'weekly', repeatInterval: 2 },
    { title: 'Trip', date: '2027-02-17' },
    { title: 'Secret', date: '2027-02-18', state: 'archived' },
  ],
};

async function launchYearView(platform, window?) {
  const app = await launchApp(platform, 'calendar', { seed, window });
  app.tap('Year');
  return app;
}

/** The labels of the listed Days, from top to bottom. */
const readRows = (app) =>
  app
    .findAll(/^(Mum|Bins|Trip|Secret), /, { role: 'button' })
    .map(app.getLabel)
    .sort((first, second) => app.getBounds(first).y - app.getBounds(second).y);

describeEachPlatform((platform) => {
  test('the year lists its active Days in date order, a frequent repeat once', async () => {
    const app = await launchYearView(platform);
    app.scrollBy(400);

    expect(readRows(app)).toEqual([
      'Bins, Monday 4 January, and 25 more times',
      'Trip, Wednesday 17 February',
      'Mum, Sunday 9 May, turns 65',
    ]);
  });
});

test('a selected month lists only its own Days', async () => {
  const app = await launchYearView('ios');
  app.tap('February, 3 marked dates');

  expect(readRows(app)).toEqual([
    'Bins, Monday 1 February, and 1 more time',
    'Trip, Wednesday 17 February',
  ]);
});

test('the next year shows the next age', async () => {
  const app = await launchYearView('ios');
  app.tap('Next year');
  app.tap(/^May, /);

  expect(app).toShow('Mum, Tuesday 9 May, turns 66');
});

test('the month view opens on the selected month', async () => {
  const app = await launchYearView('ios');
  app.tap(/^May, /);
  app.tap('Month');

  expect(app).toShow(/^Sunday,? 9 May 2027, Days/);
});

test('a listed Day opens its detail', async () => {
  const app = await launchYearView('ios', { width: 1024, height: 768 });
  app.tap(/^Trip, /);

  expect(app).toShow('Total, 41 days');
});
