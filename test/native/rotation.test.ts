import { describeEachPlatform, launchApp } from './rig';

const LANDSCAPE = { width: 1024, height: 768 };
const PORTRAIT = { width: 768, height: 1024 };
const PHONE = { width: 390, height: 844 };
const goals = [{ id: 'read', title: 'Read', startDate: '2026-01-01' }];

describeEachPlatform((platform) => {
  test('a dialog keeps its typed text in every window', async () => {
    const app = await launchApp(platform, 'timeline', { window: PHONE });
    app.tap('New timeline');
    app.type('Name', 'Trav');
    for (const window of [LANDSCAPE, PORTRAIT, PHONE]) app.resize(window);

    expect(app.getInputText('Name')).toBe('Trav');
  });

  test.each([
    ['an opened', 'goals/read', [PORTRAIT, LANDSCAPE, PORTRAIT, PHONE]],
    ['the default', 'goals', [LANDSCAPE, PORTRAIT, LANDSCAPE]],
  ])('%s Goal keeps its heatmap month', async (_name, link, [window, ...nextWindows]) => {
    const app = await launchApp(platform, link, { seed: { goals }, window });
    app.tap('Previous month');
    for (const nextWindow of nextWindows) app.resize(nextWindow);

    expect(app).toShow('December 2026');
  });

  test('Back closes a detail that covers the list of an upright tablet', async () => {
    const app = await launchApp(platform, 'goals/read', { seed: { goals }, window: PORTRAIT });
    app.goBack();

    expect(app.readLabels()).toContain('Add a goal');
  });
});

test('a list keeps its scroll position', async () => {
  const days = Array.from({ length: 30 }, (_, index) => ({
    title: `Day ${index}`,
    date: '2027-02-01',
    sortIndex: index,
  }));
  const app = await launchApp('ios', 'days', { seed: { days }, window: PORTRAIT });
  app.reveal(/^Day 14, /);
  app.resize(LANDSCAPE);

  expect(app.isInViewport(/^Day 14, /)).toBe(true);
});

test('a phone in landscape has one pane', async () => {
  const app = await launchApp('ios', 'goals', { seed: { goals } });
  app.resize({ width: 844, height: 390 });

  expect(app).not.toShow('Studio');
});
