import { ACCENTS } from '@/constants/tokens';

import { describeEachPlatform, installApp } from './rig';
import { openTab, readBackgroundColors, readLabelsByRole } from './support';

async function launchFirstTime(platform) {
  const app = await installApp(platform, { settings: null });
  app.device.notifications.permission = 'undetermined';
  app.open();
  return app;
}

function advanceToLastStep(app) {
  for (const label of ['Get started', 'Continue', 'Continue']) app.tap(label);
  expect(app).toShow('Never miss the day');
}

test('Welcome ends at Days, and its choices persist across a relaunch', async () => {
  const rose = ACCENTS.find(({ name }) => name === 'rose');
  const app = await launchFirstTime('android');
  app.tap('Get started');
  expect(readLabelsByRole(app, 'radio')).toHaveLength(8);
  for (const label of ['Rose', 'Continue', 'Dark']) app.tap(label);
  expect(readBackgroundColors(app, 'Continue')).toContain(rose.dark);
  app.tap('Continue');
  app.tap('Continue');
  expect(app).toShow('Add your first day');

  app.relaunch();
  openTab(app, 'Settings');
  expect(app.getState('Rose').checked).toBe(true);
  expect(app.getState('Dark').checked).toBe(true);
});

test('Welcome finishes when the permission request fails', async () => {
  const app = await launchFirstTime('ios');
  app.device.notifications.promptAnswer = 'error';
  advanceToLastStep(app);
  app.tap('Continue');

  expect(app).toShow('Add your first day');
});

describeEachPlatform((platform) => {
  test('only the last Welcome step requests notification permission', async () => {
    const app = await launchFirstTime(platform);
    advanceToLastStep(app);
    expect(app.device.notifications.permission).toBe('undetermined');

    app.tap('Continue');
    expect(app.device.notifications.permission).toBe('granted');
  });
});
