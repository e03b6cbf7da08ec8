import { describeEachPlatform, launchApp } from './rig';
import { DEFAULT_TIMELINE_LINK } from './support';

const seed = {
  timelines: [{ id: 'travel', name: 'Travel' }],
  entries: [
    { id: 'snow', date: '2027-01-06', text: 'First snow', photoIds: ['sledge', 'hill'] },
    { id: 'secret', date: '2027-01-05', text: 'Secret', photoIds: ['gift'], state: 'archived' },
    { id: 'kyoto', date: '2027-01-04', text: 'Kyoto', timelineId: 'travel' },
    { id: 'dinner', date: '2026-12-31', text: 'Dumplings' },
    { id: 'recipe', date: '2026-08-08', text: 'See https://example.com/soup.', photoIds: ['soup'] },
  ],
};

describeEachPlatform((platform) => {
  test('the tab shows the latest active memories of every timeline', async () => {
    const app = await launchApp(platform, 'timeline', { seed });

    expect(app).toShow('Default Timeline, 3 memories, Latest yesterday');
    expect(app).toShow(/, First snow, 2 photos$/);
    expect(app).toShow(/, Kyoto$/);
    expect(app).not.toShow(/Secret/);
  });

  test('swiping moves between the active memories of one timeline', async () => {
    const app = await launchApp(platform, 'entries/snow', { seed });
    app.drag('First snow', { x: -200 });
    expect(app).toShow('Dumplings');

    app.drag('Dumplings', { x: 200 });
    expect(app).toShow('First snow');
  });

  test('a swipe past the newest memory stays on it', async () => {
    const app = await launchApp(platform, 'entries/snow', { seed });
    app.drag('First snow', { x: 200 });

    expect(app.isInViewport('First snow')).toBe(true);
  });

  test('Back leaves the reading view in one step', async () => {
    const app = await launchApp(platform, 'entries/snow', { seed });
    for (const label of ['Older memory, 31 Dec 2026', 'Older memory, 8 Aug 2026', 'Back'])
      app.tap(label);

    expect(app).toShow('New timeline');
  });

  test("a tablet's default memory leads to the next", async () => {
    const window = { width: 1024, height: 768 };
    const app = await launchApp(platform, DEFAULT_TIMELINE_LINK, { seed, window });
    app.tap('Older memory, 31 Dec 2026');

    expect(app).toShow('Newer memory, 6 Jan 2027');
    expect(app).toShow('Show as photos');
  });

  test('a photo in the grid opens its memory', async () => {
    const app = await launchApp(platform, DEFAULT_TIMELINE_LINK, { seed });
    app.tap('Show as photos');
    expect(app.readLabels().filter((label) => /, Photo \d/.test(label))).toHaveLength(3);

    app.tap(/6 January 2027, Photo 2 of 2/);
    expect(app).toShow('First snow');
  });

  test("a web address in a Goal's note opens in the browser", async () => {
    const checkIns = [{ goalId: 'run', day: '2027-01-06', note: 'https://example.com/route' }];
    const app = await launchApp(platform, 'goals/run', {
      seed: { goals: [{ id: 'run', title: 'Run' }], checkIns },
    });
    app.tapLink('https://example.com/route');

    expect(app.device.linking.openedTargets).toEqual(['https://example.com/route']);
  });

  test('a web address opens in the browser', async () => {
    const app = await launchApp(platform, 'entries/recipe', { seed });
    app.tapLink('https://example.com/soup');

    expect(app.device.linking.openedTargets).toEqual(['https://example.com/soup']);
  });
});
