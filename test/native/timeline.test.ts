import { addDays } from '@/domain/calendar/iso-date';

import { launchApp } from './rig';
import { DEFAULT_TIMELINE_LINK, openTab, readLabelsByRole } from './support';

const YEAR_BUTTON = /jump to a month/;
// Entries 0–1 are in 2027, 2–123 in 2026 and the rest in 2025.
const ENTRIES = [
  ...Array.from({ length: 200 }, (_, index) => ({
    date: addDays('2027-01-06', -3 * index),
    text: `Entry ${index}`,
  })),
  { date: '2019-05-01', text: 'Moved in' },
];

const launchTimeline = (entries) =>
  launchApp('android', DEFAULT_TIMELINE_LINK, { seed: { entries } });

const readStickyYear = (app) => app.getLabel(app.find(YEAR_BUTTON)).match(/\d{4}/)[0];

test('scrolling pages through to the oldest entry', async () => {
  const app = await launchTimeline(ENTRIES);
  expect(readStickyYear(app)).toBe('2027');
  for (let step = 0; step < 20; step++) app.scrollBy(Infinity);

  expect(app.isInViewport(/, Moved in/)).toBe(true);
  expect(readStickyYear(app)).toBe('2025');
});

test('the jump offers only years and months that have entries', async () => {
  const app = await launchTimeline(ENTRIES);
  for (const label of [YEAR_BUTTON, '2019']) app.tap(label);

  expect(readLabelsByRole(app, 'radio')).toEqual(['2027', '2026', '2025', '2019', 'May']);
});

test.each([
  ['2025', 'Dec', /, Entry 124$/],
  ['2026', 'Nov', /, Entry 13$/],
])('a jump to %s %s shows its newest entry', async (year, month, entryLabel) => {
  const app = await launchTimeline(ENTRIES);
  for (const label of [YEAR_BUTTON, year, month]) app.tap(label);

  expect(app.isInViewport(entryLabel)).toBe(true);
  expect(readStickyYear(app)).toBe(year);
});

test('a jump to the oldest month shows its entry', async () => {
  const app = await launchTimeline(ENTRIES);
  for (const label of [YEAR_BUTTON, '2019', 'May']) app.tap(label);

  expect(app.isInViewport(/, Moved in/)).toBe(true);
});

test('after a jump, scrolling pages back to the newest entry', async () => {
  const app = await launchTimeline(ENTRIES);
  for (const label of [YEAR_BUTTON, '2026', 'Jun']) app.tap(label);
  for (let step = 0; step < 8; step++) app.scrollBy(-Infinity);

  expect(app.isInViewport(/, Entry 0$/)).toBe(true);
});

test('switching to the photo grid and back keeps the month', async () => {
  const entries = ENTRIES.map((entry) => ({ ...entry, photoIds: ['lake'] }));
  const seed = { photos: [{ id: 'lake' }], entries };
  const app = await launchApp('android', DEFAULT_TIMELINE_LINK, { seed });
  for (const label of [YEAR_BUTTON, '2026', 'Nov']) app.tap(label);
  for (const label of ['Show as photos', 'Show as a list']) app.tap(label);

  expect(app.isInViewport(/, Entry 13\b/)).toBe(true);
});

test('a timeline too short to scroll keeps the year of its top entry', async () => {
  const app = await launchTimeline(ENTRIES.slice(-2));
  for (const label of [YEAR_BUTTON, '2019']) app.tap(label);
  app.tap('May', { role: 'radio' });

  expect(readStickyYear(app)).toBe('2025');
});

test.each(['2027-01-07', '2026-12-01', '2026-02-01'])(
  'a new memory dated %s is scrolled into view',
  async (date) => {
    const app = await launchTimeline(ENTRIES);
    app.tap('Add a memory');
    app.type('Memory', 'Added');
    app.tap(/^Date, /);
    app.type('Or type a date', date);
    app.tap('Save');

    expect(app.isInViewport(/, Added$/)).toBe(true);
    expect(readStickyYear(app)).toBe(date.slice(0, 4));
  },
);

test('a memory added to a timeline too short to scroll sets its year', async () => {
  const app = await launchTimeline(ENTRIES.slice(-1));
  app.tap('Add a memory');
  app.type('Memory', 'Added');
  app.tap('Save');

  expect(app.isInViewport(/, Added$/)).toBe(true);
  expect(readStickyYear(app)).toBe('2027');
});

test('On This Day shows earlier years until it is turned off', async () => {
  const entries = [{ date: '2024-01-07', text: 'Lighthouse' }];
  const app = await launchApp('android', 'timeline', { seed: { entries } });
  expect(app).toShow(/^3 years ago.*Lighthouse/);

  openTab(app, 'Settings');
  app.tap(/^On This Day/);
  openTab(app, 'Timeline');
  expect(app).toShow('New timeline');
  expect(app).not.toShow(/^3 years ago/);
});

test('a tap outside a dialog asks before discarding a typed name', async () => {
  const app = await launchApp('android', 'timeline');
  app.tap('New timeline');
  app.type('Name', 'Travel');
  app.touchAt({ x: 5, y: 5 });
  app.wait(1000);
  app.tap('Keep editing');

  expect(app.getInputText('Name')).toBe('Travel');
});

test('a slow database shows the loading state and not the empty state', async () => {
  const app = await launchApp('android', 'timeline', { seed: { entries: ENTRIES.slice(-2) } });
  app.device.sqlite.latencyMs = 5000;
  app.tap(/^Default Timeline, /);

  expect(app).toShow('Loading');
  expect(app).not.toShow('Record your first memory');
});
