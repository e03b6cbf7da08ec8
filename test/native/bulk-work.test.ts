import { SECOND_MS } from '@/constants/time';
import { STEP_SIZE } from '@/services/items/bulk-write';
import { buildItems } from '@/test/bulk/support';
import { TRASHED } from '@/test/trash/support';

import { describeEachPlatform, launchApp } from './rig';

const ITEM_COUNT = 4 * STEP_SIZE;
/** Makes a step take about half a second. */
const SLOW_STATEMENT_MS = 100;

function tapWithSlowDatabase(app, label) {
  app.device.sqlite.latencyMs = SLOW_STATEMENT_MS;
  app.tap(label);
  app.wait(SECOND_MS);
}

function finishWork(app) {
  app.device.sqlite.latencyMs = 0;
  app.wait(SECOND_MS);
}

/** The returned array gains the texts of every later layout. */
function recordShownTexts(app) {
  const shownTexts = [];
  app.device.runtime.views.on('layout', () => shownTexts.push(...app.readTexts()));
  return shownTexts;
}

async function launchAtTimelineDeletion(platform) {
  const timelines = [{ id: 'travel', name: 'Travel' }];
  const entries = buildItems({ timelineId: 'travel' }, 2 * ITEM_COUNT);
  const app = await launchApp(platform, 'timeline', { seed: { timelines, entries } });
  app.longPress(/^Travel, /);
  app.tap('Delete');
  return app;
}

describeEachPlatform((platform) => {
  test('a long timeline deletion shows progress, and finishes in the background', async () => {
    const app = await launchAtTimelineDeletion(platform);
    tapWithSlowDatabase(app, /^Delete all entries/);
    expect(app).toShow('Deleting…');

    app.leave();
    finishWork(app);
    expect(app.device.sqlite.query(`SELECT 1 FROM entries WHERE state = 'active'`)).toEqual([]);
  });

  test('a timeline is whole again after a kill during its deletion', async () => {
    const app = await launchAtTimelineDeletion(platform);
    tapWithSlowDatabase(app, /^Delete all entries/);
    expect(app).toShow('Deleting…');

    app.device.sqlite.latencyMs = 0;
    app.relaunch('timeline');
    expect(app).toShow(/^Travel, 1,200 memories/);
  });
});

test('a timeline is whole again at the launch after a full disk stopped its deletion', async () => {
  const app = await launchAtTimelineDeletion('android');
  let commitCount = 0;
  app.device.sqlite.beforeStatement = (sql) => {
    if (sql === 'COMMIT' && ++commitCount > 2) throw new Error('database or disk is full');
  };
  app.tap(/^Delete all entries/);
  expect(app).toShow(/out of storage/);

  app.device.sqlite.beforeStatement = () => {};
  app.relaunch('timeline');
  expect(app).toShow(/^Travel, 1,200 memories/);
});

test('Cancel keeps the timeline with all its entries', async () => {
  const app = await launchAtTimelineDeletion('android');
  tapWithSlowDatabase(app, /^Delete all entries/);
  app.tap('Cancel');
  finishWork(app);

  expect(app).toShow(/^Travel, 1,200 memories/);
});

test('a long Undo shows progress that cannot be cancelled', async () => {
  const app = await launchAtTimelineDeletion('android');
  app.tap(/^Delete all entries/);
  tapWithSlowDatabase(app, 'Undo');
  expect(app).toShow('Undoing…');
  expect(app).not.toShow('Cancel');

  finishWork(app);
  expect(app).toShow(/^Travel, 1,200 memories/);
});

test('Empty keeps its dialog while an Undo runs too', async () => {
  const app = await launchAtTimelineDeletion('android');
  app.tap(/^Delete all entries/);
  app.open('trash');
  app.tap('Empty');
  app.device.sqlite.latencyMs = 2 * SLOW_STATEMENT_MS;
  app.tap('Empty Trash');
  app.tap('Undo');
  const shownTexts = recordShownTexts(app);
  app.wait(8 * SECOND_MS);

  expect(shownTexts).toContain('Deleting…');
  expect(shownTexts).not.toContain('Undoing…');
});

test('work of several steps that ends within a second shows no progress', async () => {
  const days = buildItems({ title: 'Trip' }, ITEM_COUNT);
  const app = await launchApp('android', 'days', { seed: { days } });
  for (const label of ['More', 'Select days', 'Select all']) app.tap(label);
  const shownTexts = recordShownTexts(app);
  app.device.sqlite.latencyMs = 30;
  app.tap('Delete');

  expect(shownTexts).toContain('600 days moved to the Trash');
  expect(shownTexts).not.toContain('Moving to the Trash…');
});

describe('a list longer than its first page', () => {
  const buildEntries = (fields) =>
    buildItems(fields, 41).map((entry, index) => ({ ...entry, text: `Memory ${index}` }));

  test.each([
    ['trash', TRASHED],
    ['archive', { state: 'archived' }],
  ])('the %s scrolls to its last item', async (link, fields) => {
    const app = await launchApp('android', link, { seed: { entries: buildEntries(fields) } });
    for (let swipe = 0; swipe < 8; swipe++) {
      app.scrollBy(1500);
      app.wait(SECOND_MS);
    }
    expect(app).toShow('Memory 0');
  });

  test('Empty counts and erases the items that are not loaded', async () => {
    const app = await launchApp('android', 'trash', { seed: { entries: buildEntries(TRASHED) } });
    app.tap('Empty');
    expect(app).toShow(/^41 items will be deleted/);

    app.tap('Empty Trash');
    expect(app).toShow('The Trash is empty');
  });

  test('the Archive filters by a kind that is not loaded', async () => {
    const seed = {
      entries: buildEntries({ state: 'archived' }),
      days: [{ title: 'Visa', date: '2020-01-01', state: 'archived' }],
    };
    const app = await launchApp('android', 'archive', { seed });
    app.tap('Days', { role: 'radio' });
    expect(app).toShow('Visa');
  });
});
