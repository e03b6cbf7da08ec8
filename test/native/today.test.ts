import { shelvedItems } from '@/test/support/shelved-items';

import { describeEachPlatform, installApp, launchApp } from './rig';

const TODAY_PAGE = { testID: 'today' };
const OFFER = "Add today's memory, Mum";
const mum = { id: 'mum', title: 'Mum', date: '1962-01-07', repeat: 'yearly', occasion: 'birthday' };
const trip = { title: 'Trip', date: '2027-01-17' };
const flight = { title: 'Flight', targetAt: '2027-01-08T09:00:00.000Z' };
const snow = { date: '2025-01-07', text: 'First snow' };
const seed = {
  categories: [{ name: 'Family' }],
  days: [trip, mum],
  moments: [flight, { title: 'Concert', targetAt: '2027-01-08T13:00:00.000Z' }],
  goals: [{ title: 'Read' }, { title: 'Run' }, { title: 'Swim', startDate: '2027-02-01' }],
  entries: [snow],
};

test('Today lists Days, Moments, due Goals and a memory, in that order', async () => {
  const app = await launchApp('ios', 'days', { seed });
  const labels = app
    .readLabels()
    .filter((label) => /^(Today:|Coming|Check|2 years ago,)/.test(label));

  expect(labels).toEqual([
    'Today: Mum turns 65',
    'Coming up: Flight, 20 hours 59 minutes left',
    'Check in: Read',
    'Check in: Run',
    '2 years ago, First snow',
  ]);
});

test('a milestone is listed on its date', async () => {
  const days = [{ title: 'Together', date: '2026-09-29' }];
  expect(await launchApp('ios', 'days', { seed: { days } })).toShow('Today: Together · 100 days');
});

test('a Goal can be checked in Today', async () => {
  const app = await launchApp('ios', 'days', { seed });
  app.tap('Check in: Read');
  app.tap("Today's goals: 1 of 2");

  expect(app).toShow(/^Read, 1 day streak/);
});

test('a checked ring does not revert in any later commit', async () => {
  const app = await launchApp('ios', 'days', { seed });
  const states = [];
  app.device.runtime.views.on('layout', () => states.push(app.getState('Check in: Read').checked));
  app.tap('Check in: Read');

  expect(states.slice(states.indexOf(true))).not.toContain(false);
});

test('a Moment enters Today 24 hours before its target', async () => {
  const app = await launchApp('ios', 'days', { seed });
  app.skipTo('2027-01-07T13:00:00Z');

  expect(app).toShow(/^Coming up: Concert/);
});

test('without Days, Today leaves the invitation to add one on screen', async () => {
  const app = await launchApp('ios', 'days', { seed: { ...seed, days: [] } });

  expect(app.isInViewport('Check in: Read')).toBe(true);
  expect(app.isInViewport('Add your first day')).toBe(true);
});

test('Today is absent when it has nothing to say', async () => {
  const app = await launchApp('ios', 'days', { seed: { days: [trip] } });
  expect(app.findAll(TODAY_PAGE)).toHaveLength(0);
});

test('archived and trashed items are absent from Today', async () => {
  const { entries } = shelvedItems('Secret', '2025-01-07');
  const items = { ...shelvedItems('Secret', '2027-01-07'), entries };
  const app = await launchApp('ios', 'days', { seed: items, now: '2027-01-07T08:00:00Z' });

  expect(app.findAll(TODAY_PAGE)).toHaveLength(0);
});

test.each([
  ['under a category', ['Family']],
  ['while Days are selected', ['More', 'Select days']],
])('Today is hidden %s', async (_name, labels) => {
  const app = await launchApp('ios', 'days', { seed });
  for (const label of labels) app.tap(label);

  expect(app.findAll(TODAY_PAGE)).toHaveLength(0);
});

test('Today can be turned off', async () => {
  const app = await launchApp('ios', 'settings', { seed });
  app.tap(/^Show Today/, { role: 'switch' });
  app.open('days');

  expect(app).toShow(/^Trip, /);
  expect(app.findAll(TODAY_PAGE)).toHaveLength(0);
});

describe('a crowded Today', () => {
  const days = Array.from({ length: 8 }, (_, index) => ({
    title: `Day ${index}`,
    date: '2027-01-07',
  }));
  const options = { seed: { ...seed, days }, window: { width: 390, height: 844 } };

  test('takes at most half the window', async () => {
    const app = await launchApp('ios', 'days', options);

    expect(app.getBounds(TODAY_PAGE).height).toBeLessThanOrEqual(422);
  });

  test('keeps the first Days and the Goals', async () => {
    const app = await launchApp('ios', 'days', options);

    expect(app).toShow('Today: Day 2');
    expect(app).toShow('Check in: Read');
  });

  test('shows the rest on request', async () => {
    const app = await launchApp('ios', 'days', options);
    app.tap('Show more');

    expect(app).toShow('Today: Day 7');
  });
});

describeEachPlatform((platform) => {
  test('every line opens its item, and Back returns to Today', async () => {
    const app = await launchApp(platform, 'days', { seed });
    for (const [line, text] of [
      [/^Today: Mum/, 'Mum'],
      [/^Coming up/, 'Flight'],
      ['Open Read', 'Read'],
      [/^2 years ago, /, 'First snow'],
    ]) {
      app.tap(line);
      expect(app).toShow('Edit');
      expect(app).toShow(text);
      app.goBack();
    }
  });

  test('Today changes at midnight', async () => {
    const app = await launchApp(platform, 'days', { seed, now: '2027-01-06T23:59:50Z' });
    expect(app).not.toShow(/^Today: Mum/);
    app.waitUntil('2027-01-07T00:00:01Z');

    expect(app).toShow('Today: Mum turns 65');
  });

  test('a dismissed offer stays dismissed after a relaunch', async () => {
    const app = await launchApp(platform, 'days', { seed });
    expect(app).toShow(OFFER);
    app.tap('No memory this time: Mum');
    app.relaunch('days');

    expect(app).toShow('Today: Mum turns 65');
    expect(app).not.toShow(OFFER);
  });

  test('the list moves only after the finger has lifted', async () => {
    const moments = [{ title: 'Tea', targetAt: '2027-01-07T12:00:10.000Z' }];
    const app = await launchApp(platform, 'days', { seed: { days: [trip], moments } });
    const { y } = app.getBounds(/^Trip, /);
    const liftFinger = app.pressAt({ x: 4, y });
    app.waitUntil('2027-01-07T12:00:15Z');
    expect(app.getBounds(/^Trip, /).y).toBe(y);

    liftFinger();
    app.wait(1000);
    expect(app.getBounds(/^Trip, /).y).toBeLessThan(y);
  });

  test('at launch the first card precedes Today, in its final position', async () => {
    const app = await installApp(platform, { seed });
    const { device } = app;
    app.open();
    device.killProcess();
    device.lifecycle.setState('active');
    device.startProcess();
    device.startSurface();
    const layouts = [];
    device.runtime.views.on('layout', () => {
      if (app.findAll(/^Trip, /).length === 0) return;
      layouts.push({ y: app.getBounds(/^Trip, /).y, hasToday: app.findAll(TODAY_PAGE).length > 0 });
    });
    app.wait(3000);

    expect([layouts[0].hasToday, layouts.at(-1).hasToday]).toEqual([false, true]);
    expect(new Set(layouts.map(({ y }) => y)).size).toBe(1);
  });
});
