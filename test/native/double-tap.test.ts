import { describeEachPlatform, installApp, launchApp } from './rig';
import { PACK_PRODUCT_ID } from './support';

const days = [
  { id: 'trip', title: 'Trip', date: '2027-01-17' },
  { id: 'exam', title: 'Exam', date: '2027-02-01' },
];
const goals = [{ title: 'Read' }, { title: 'Walk' }];
const TRASHED = { state: 'trashed', trashedAt: '2027-01-06T12:00:00.000Z', trashedFrom: 'active' };

const countActive = (app, table) =>
  app.device.sqlite.query(`SELECT id FROM ${table} WHERE state = 'active'`).length;

describeEachPlatform((platform) => {
  test.each([
    ['trash', 'Restore', TRASHED, 150],
    ['archive', /^Unarchive /, { state: 'archived' }, 250],
  ])('a double tap in the %s moves one item', async (link, label, placement, intervalMs) => {
    const seed = { days: days.map((day) => ({ ...day, ...placement })) };
    const app = await launchApp(platform, link, { seed });
    app.doubleTap(label, { intervalMs });

    expect(countActive(app, 'days')).toBe(1);
  });

  test('a double tap on Close leaves its question open', async () => {
    const app = await launchApp(platform, 'goals/new');
    app.type('Title', 'Swim');
    app.doubleTap('Close');

    expect(app).toShow('Discard');
  });
});

test.each(['days', 'goals'])('a double tap on a tablet trashes one of the %s', async (table) => {
  const window = { width: 1024, height: 768 };
  const app = await launchApp('ios', table, { seed: { days, goals }, window });
  app.doubleTap('Delete');

  expect(countActive(app, table)).toBe(1);
});

test("a double tap on Delete does not answer a timeline's question", async () => {
  const timelines = [{ id: 'travel', name: 'Travel' }];
  const entries = [{ timelineId: 'travel', date: '2026-04-01', text: 'Kyoto' }];
  const app = await installApp('android', { seed: { timelines, entries } });
  app.device.store.grantProduct(PACK_PRODUCT_ID);
  app.open('timeline');
  app.longPress(/^Travel, /);
  app.doubleTap('Delete');

  expect(app).toShow('Delete “Travel”?');
});

test('a double tap removes one photo', async () => {
  const app = await launchApp('ios', 'entries/new');
  app.device.photoLibrary.selection = [{ subject: 'lake' }, { subject: 'hill' }];
  app.tap(/^Add photos/);
  app.doubleTap('Remove photo 1');

  expect(app.findAll(/^Remove photo/)).toHaveLength(1);
});

test('Undo works after a double tap on a slow database', async () => {
  const app = await launchApp('ios', 'trash', { seed: { days: [{ ...days[0], ...TRASHED }] } });
  app.device.sqlite.latencyMs = 80;
  app.doubleTap('Restore');
  app.device.sqlite.latencyMs = 0;
  app.wait(1000);
  app.tap('Undo');

  expect(countActive(app, 'days')).toBe(0);
});

test('a double tap checks in and undoes it', async () => {
  const app = await launchApp('ios', 'goals', { seed: { goals } });
  app.doubleTap('Check in: Read');

  expect(app.getState('Check in: Read').checked).toBe(false);
});

test('a double tap adds two to an amount', async () => {
  const schedules = [{ from: '2027-01-01', kind: 'daily', target: 8 }];
  const goal = { title: 'Water', startDate: '2027-01-01', unit: 'cups', schedules };
  const app = await launchApp('ios', 'goals', { seed: { goals: [goal] } });
  app.doubleTap(/^Add one: Water/, { intervalMs: 150 });

  expect(app).toShow(/2 of 8 cups/);
});

test('a double tap on Next month advances two months', async () => {
  const app = await launchApp('ios', 'calendar');
  app.doubleTap('Next month');

  expect(app).toShow('March 2027');
});

test('immediate taps on neighbouring controls all count', async () => {
  const app = await launchApp('ios', 'goals', { seed: { goals } });
  const labels = ['Check in: Read', 'Check in: Walk'];
  for (const point of labels.map((label) => app.reveal(label))) app.touchAt(point);
  app.wait(1000);

  expect(labels.map((label) => app.getState(label).checked)).toEqual([true, true]);
});

test('a double tap starts one timer', async () => {
  const app = await launchApp('ios', 'moments');
  app.doubleTap('Start a 3 min timer');

  expect(countActive(app, 'moments')).toBe(1);
});

test('two separate taps start two timers', async () => {
  const app = await launchApp('ios', 'moments');
  app.tap('Start a 3 min timer');
  app.tap('Start a 3 min timer');

  expect(countActive(app, 'moments')).toBe(2);
});

test('a double tap on Restart does not press the "+1 min" that replaces it', async () => {
  const timer = { title: 'Tea', targetAt: '2027-01-07T12:00:10.000Z', timerSeconds: 180 };
  const app = await launchApp('ios', 'moments', { seed: { moments: [timer] } });
  app.waitUntil('2027-01-07T12:00:11.000Z');
  app.doubleTap('Restart: Tea');

  expect(app).toShow(/^Tea, 2 minutes left/);
});

describe('while selected Days are being written', () => {
  async function launchWithTripSelected() {
    const app = await launchApp('ios', 'days', { seed: { days } });
    app.longPress(/^Trip, /);
    app.tap('Select');
    return app;
  }

  function tapTwiceDuringWrite(app, label) {
    app.device.sqlite.latencyMs = 200;
    app.doubleTap(label, { intervalMs: 500 });
    app.device.sqlite.latencyMs = 0;
    app.wait(1000);
  }

  test('a second tap on Delete keeps the Undo of the first', async () => {
    const app = await launchWithTripSelected();
    tapTwiceDuringWrite(app, 'Delete');
    app.tap('Undo');

    expect(countActive(app, 'days')).toBe(2);
  });

  test('a second tap on an occasion keeps the Undo of the first', async () => {
    const app = await launchWithTripSelected();
    app.tap('Occasion');
    tapTwiceDuringWrite(app, 'Birthday');
    app.tap('Undo');

    expect(app.device.sqlite.query("SELECT id FROM days WHERE occasion = 'birthday'")).toEqual([]);
  });
});

describe('a TalkBack or keyboard click', () => {
  test('is accepted straight after a rejected tap', async () => {
    const seed = { days: days.map((day) => ({ ...day, ...TRASHED })) };
    const app = await launchApp('android', 'trash', { seed });
    const point = app.reveal('Restore');
    app.touchAt(point);
    app.wait(140);
    app.touchAt(point);
    app.click('Restore');

    expect(countActive(app, 'days')).toBe(2);
  });

  test('is accepted after a long press and a backward clock change', async () => {
    const app = await launchApp('android', 'days', { seed: { days } });
    app.longPress(/^Trip, /);
    app.device.loop.rewindTo(Date.parse('2027-01-07T11:00:00Z'));
    app.click('Delete');

    expect(countActive(app, 'days')).toBe(1);
  });
});
