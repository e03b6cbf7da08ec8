import { MINUTE_MS } from '@/constants/time';

import { describeEachPlatform, launchApp } from './rig';

const seed = {
  days: [{ id: 'trip', title: 'Trip', date: '2027-01-17' }],
  entries: [{ id: 'picnic', date: '2026-06-01', text: 'Picnic' }],
  goals: [{ id: 'read', title: 'Read' }],
};
const TAB_LINKS = ['days', 'moments', 'timeline', 'goals', 'settings'];
const DETAIL_LINKS = ['days/trip', 'entries/picnic', 'goals/read', 'calendar', 'cloud', 'days/new'];
const NO_RENDERING = { commits: 0, propUpdates: 0, endlessAnimations: 0 };

/** What the app renders during a minute without input. */
function measureRendering(app) {
  const { animations, runtime } = app.device;
  const { commits } = runtime.views.counts;
  const propUpdates = animations.getPropUpdateCount();
  const endlessAnimations = animations.listEndlessCssAnimations().length;
  app.wait(MINUTE_MS);
  return {
    commits: runtime.views.counts.commits - commits,
    propUpdates: animations.getPropUpdateCount() - propUpdates,
    endlessAnimations,
  };
}

describeEachPlatform((platform) => {
  test('an untouched screen with the default background renders nothing', async () => {
    const app = await launchApp(platform, 'days', { seed });
    for (const link of [...TAB_LINKS, ...DETAIL_LINKS]) {
      app.open(link);
      expect({ link, ...measureRendering(app) }).toEqual({ link, ...NO_RENDERING });
    }
  });

  test.each(['particles', 'grid', 'circles', 'starry'])(
    'the %s background pauses without input',
    async (background) => {
      const app = await launchApp(platform, 'days', { settings: { background } });
      app.wait(MINUTE_MS);
      expect(measureRendering(app)).toEqual(NO_RENDERING);
    },
  );

  test('a touch resumes a paused background', async () => {
    const app = await launchApp(platform, 'days', { settings: { background: 'circles' } });
    app.wait(MINUTE_MS);
    app.touchAt({ x: 2, y: 400 });
    expect(app.device.animations.listEndlessCssAnimations()).not.toHaveLength(0);
  });
});
