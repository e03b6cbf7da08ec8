import { describeEachPlatform, launchApp } from './rig';

const CARD_LABEL = /^.+?, (Today|[\d,]+ days? (left|since)), /;
const THREE_DAYS = [
  { title: 'Wedding', date: '2020-06-01' },
  { title: 'Visa', date: '2027-04-30' },
  { title: 'Trip', date: '2027-01-17' },
];

/** The titles of the rendered cards, from top to bottom. */
const readCardTitles = (app) =>
  app
    .findAll(CARD_LABEL, { role: 'button' })
    .map(app.getLabel)
    .sort((a, b) => app.getBounds(a).y - app.getBounds(b).y)
    .map((label) => label.split(', ')[0]);

function addDay(app, title, date?) {
  app.tap('Add a day');
  app.type('Title', title);
  if (date) app.type('Or type a date', date);
  app.tap('Save');
}

test('a swipe reveals Delete, which Undo reverses', async () => {
  const app = await launchApp('ios', 'days', { seed: { days: THREE_DAYS } });
  app.drag(/^Visa, /, { x: -170 });
  app.tap('Delete');
  expect(readCardTitles(app)).toEqual(['Wedding', 'Trip']);

  app.tap('Undo');
  expect(readCardTitles(app)).toEqual(['Wedding', 'Visa', 'Trip']);
});

test('a tap on a swiped row closes it without opening the Day', async () => {
  const app = await launchApp('ios', 'days', { seed: { days: THREE_DAYS } });
  app.drag(/^Visa, /, { x: -170 });
  const { y, height } = app.getBounds('Archive');
  app.touchAt({ x: 40, y: y + height / 2 });
  app.wait(1000);

  expect(app).not.toShow('Archive');
  expect(app).toShow('Add a day');
});

test('the long-press menu pins a Day', async () => {
  const app = await launchApp('ios', 'days', { seed: { days: THREE_DAYS } });
  app.longPress(/^Trip, /);
  app.tap('Pin');

  expect(readCardTitles(app)).toEqual(['Trip', 'Wedding', 'Visa']);
});

describeEachPlatform((platform) => {
  test('a newly added Day can be dragged to the end by its handle', async () => {
    const app = await launchApp(platform, 'days', { seed: { days: THREE_DAYS.slice(1) } });
    addDay(app, 'Wedding');
    expect(readCardTitles(app)).toEqual(['Wedding', 'Visa', 'Trip']);
    app.drag({ testID: 'drag-handle' }, { y: 220, holdMs: 100 });

    const rows = app.device.sqlite.query('SELECT title FROM days ORDER BY sortIndex');
    expect(rows.map(({ title }) => title)).toEqual(['Visa', 'Trip', 'Wedding']);
    expect(readCardTitles(app)).toEqual(['Visa', 'Trip', 'Wedding']);
  });
});

test('sorting by soonest keeps the manual order for later', async () => {
  const app = await launchApp('ios', 'days', { seed: { days: THREE_DAYS } });
  app.tap('More');
  app.tap('Sort by soonest');
  expect(readCardTitles(app)).toEqual(['Trip', 'Visa', 'Wedding']);

  app.tap('More');
  app.tap('Sort in my own order');
  expect(readCardTitles(app)).toEqual(['Wedding', 'Visa', 'Trip']);
});

test.each(['own', 'soonest'])('a new Day is scrolled into view in %s order', async (daySort) => {
  const days = Array.from({ length: 80 }, (_, index) => ({
    title: `Day ${index}`,
    date: '2027-03-01',
  }));
  const app = await launchApp('ios', 'days', { seed: { days }, settings: { daySort } });
  app.scrollBy(450);
  addDay(app, 'Graduation', '1 July 2030');

  expect(app.isInViewport(/^Graduation, /)).toBe(true);
});

test('counts roll over at midnight', async () => {
  const days = [{ title: 'Christmas', date: '2026-12-25' }];
  const app = await launchApp('ios', 'days', { now: '2026-12-23T23:59:55Z', seed: { days } });
  expect(app).toShow(/^Christmas, 2 days left/);

  app.waitUntil('2026-12-24T00:00:01Z');
  expect(app).toShow(/^Christmas, 1 day left/);
});

test('a new Day takes the selected category', async () => {
  const seed = { categories: [{ name: 'Family' }], days: THREE_DAYS };
  const app = await launchApp('ios', 'days', { seed });
  app.tap('Family');
  addDay(app, 'Reunion');

  expect(readCardTitles(app)).toEqual(['Reunion']);
});

test('deleting the selected category returns the list to All', async () => {
  const days = [...THREE_DAYS, { title: 'Reunion', date: '2027-02-06', categoryId: 'family' }];
  const categories = [{ id: 'family', name: 'Family' }];
  const app = await launchApp('ios', 'days', { seed: { categories, days } });
  for (const label of ['Family', 'Manage Categories', 'Delete Family', 'Delete']) app.tap(label);
  expect(app).toShow('No categories yet');

  app.goBack();
  expect(readCardTitles(app)).toEqual(['Wedding', 'Visa', 'Trip', 'Reunion']);
});

test('a category cannot take the name of a filter', async () => {
  const app = await launchApp('ios', 'categories');
  app.tap('Add a category');
  app.type('Name', 'all');
  app.tap('Save');

  expect(app).toShow('The app uses that name for a filter. Choose another');
});
