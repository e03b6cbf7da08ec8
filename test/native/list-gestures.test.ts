import { describeEachPlatform, installApp, launchApp } from './rig';

const HANDLE = { testID: 'drag-handle' };

function buildDays(count) {
  return Array.from({ length: count }, (_, index) => ({
    title: `Day ${index}`,
    date: '2027-02-01',
    sortIndex: index,
  }));
}

function launchWithDays(platform, count) {
  return launchApp(platform, 'days', { seed: { days: buildDays(count) } });
}

const readOrder = (app) =>
  app.device.sqlite.query('SELECT title FROM days ORDER BY sortIndex').map(({ title }) => title);

describeEachPlatform((platform) => {
  test('swiping a second row closes the first', async () => {
    const app = await launchWithDays(platform, 3);
    const { x } = app.getBounds(/^Day 0, /);
    app.drag(/^Day 0, /, { x: -170 });
    app.drag(/^Day 1, /, { x: -170 });

    expect(app.getBounds(/^Day 0, /).x).toBe(x);
    expect(app.getBounds(/^Day 1, /).x).toBeLessThan(0);
    expect(app.findAll('Delete', { role: 'button' })).toHaveLength(1);
  });

  test('a short swipe springs back', async () => {
    const app = await launchWithDays(platform, 3);
    app.drag(/^Day 0, /, { x: -40 });

    expect(app).not.toShow('Delete');
  });

  test('rows dragged down and up take the positions of the rows that they pass', async () => {
    const app = await launchWithDays(platform, 3);
    const readTops = (numbers) => numbers.map((n) => app.getBounds(new RegExp(`^Day ${n}, `)).y);
    const tops = readTops([0, 1, 2]);
    app.drag(HANDLE, { y: tops[2] - tops[0] });
    app.drag(HANDLE, { y: tops[0] - tops[1], index: 1 });

    expect(readOrder(app)).toEqual(['Day 2', 'Day 1', 'Day 0']);
    expect(readTops([2, 1, 0])).toEqual(tops);
  });

  test('a tap on a drag handle leaves the list scrollable', async () => {
    const app = await launchWithDays(platform, 3);
    app.tap(HANDLE);

    expect(app.listVisibleNodes().filter(({ props }) => props.scrollEnabled === false)).toEqual([]);
  });
});

test('a row held at the bottom edge scrolls the list to its end', async () => {
  const app = await launchWithDays('android', 40);
  app.drag(HANDLE, { y: 745 - app.reveal(HANDLE).y, restMs: 8000 });

  expect(readOrder(app).at(-1)).toBe('Day 0');
  expect(app.isInViewport(/^Day 0, /)).toBe(true);
});

test('resting rows add no gesture handlers', async () => {
  const shortList = await launchWithDays('android', 1);
  const longList = await launchWithDays('android', 12);

  expect(longList.device.gestures.countHandlers()).toBe(shortList.device.gestures.countHandlers());
});

test.each([
  ['scrolling up', -50],
  ['at the end of the list', 5000],
])('the add button hides on scrolling down, and returns %s', async (_name, distance) => {
  const app = await launchWithDays('android', 14);
  app.scrollBy(200, 10);
  expect(app).not.toShow('Add a day');

  app.scrollBy(distance, 10);
  expect(app).toShow('Add a day');
});

describeEachPlatform((platform) => {
  test('the add button stays while a screen reader scrolls', async () => {
    const app = await installApp(platform, { seed: { days: buildDays(14) } });
    app.device.accessibility.isScreenReaderEnabled = true;
    app.open('days');
    app.scrollBy(200, 10);

    expect(app).toShow('Add a day');
  });
});
