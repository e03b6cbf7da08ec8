import { MINUTE_MS, SECOND_MS } from '@/constants/time';

import { createCloudAccount, describeEachPlatform, installApp, launchApp } from './rig';

const seed = { goals: [{ id: 'read', title: 'Read', reminderTime: '21:00' }] };

function slowNativeCalls(app) {
  app.device.runtime.asyncCallDelayMs = 40;
}

/** Checks in, and leaves before any of the debounced work has started. */
function checkInAndLeave(app) {
  app.touchAt(app.reveal('Check in: Read'));
  app.wait(50);
  slowNativeCalls(app);
  app.leave();
  app.wait(MINUTE_MS);
}

/** A new installation that has just started to import a backup of `seed`. */
async function startImport(platform) {
  const original = await launchApp(platform, 'backup', { seed });
  original.tap('Export Backup');
  const app = await launchApp(platform, 'backup');
  [app.device.documents.selection] = original.device.documents.readSavedFiles();
  app.tap('Import Backup');
  slowNativeCalls(app);
  app.touchAt(app.reveal('Import'));
  app.wait(50);
  return app;
}

describeEachPlatform((platform) => {
  test('the screen stays on only while an import runs', async () => {
    const app = await startImport(platform);
    expect(app.device.lifecycle.isScreenKeptOn()).toBe(true);
    app.wait(10 * SECOND_MS);
    expect(app.device.lifecycle.isScreenKeptOn()).toBe(false);
  });

  test('an import completes after the screen is locked', async () => {
    const app = await startImport(platform);
    app.leave();
    app.wait(MINUTE_MS);
    app.relaunch('goals');
    expect(app.readTexts()).toContain('Read');
  });

  test('a check-in just before leaving is uploaded', async () => {
    const cloudAccount = createCloudAccount(platform);
    checkInAndLeave(await launchApp(platform, 'goals', { seed, cloudAccount }));
    const tablet = await launchApp(platform, 'goals', { cloudAccount });
    expect(tablet.readLabels()).toContainEqual(expect.stringMatching(/^Read, 1 day streak/));
  });

  test("a check-in just before leaving cancels today's reminder", async () => {
    const app = await launchApp(platform, 'goals', { seed });
    checkInAndLeave(app);
    expect(app.device.notifications.listPending()[0].at).toBe('2027-01-08T21:00:00.000Z');
  });
});

describe('ios', () => {
  test('a check-in just before leaving reaches the widget', async () => {
    const app = await launchApp('ios', 'goals', { seed });
    const readContent = () => app.device.widgets.timelines.get('GoalsWidget')[0].props.content;
    const uncheckedContent = readContent();
    checkInAndLeave(app);
    expect(readContent()).not.toEqual(uncheckedContent);
  });

  test('background time is released when a sync fails', async () => {
    const app = await launchApp('ios', 'goals', { seed, cloudAccount: createCloudAccount('ios') });
    app.device.network.isOffline = true;
    checkInAndLeave(app);
    expect(app.device.lifecycle.backgroundTasks.size).toBe(0);
  });
});

describe('android', () => {
  test('a widget check-in ends its task within 30 seconds on a slow network', async () => {
    const app = await installApp('android', { seed, cloudAccount: createCloudAccount('android') });
    const { widgets, network, lifecycle } = app.device;
    const widgetId = widgets.add('GoalsWidget');
    app.wait(SECOND_MS);
    network.latencyMs = 10 * SECOND_MS;
    widgets.click(widgetId, 'CHECK_IN', { goalId: 'read', day: '2027-01-07', isChecked: true });
    app.wait(29 * SECOND_MS);
    expect(lifecycle.backgroundTasks.size).toBe(0);
  });
});
