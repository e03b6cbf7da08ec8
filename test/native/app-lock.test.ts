import { readFileSync } from 'node:fs';

import { LINKS } from '@/app/links';
import { MINUTE_MS } from '@/constants/time';
import { overwritePage } from '@/test/recovery/support';

import { describeEachPlatform, launchApp } from './rig';

const seed = {
  photos: [{ id: 'lake' }],
  days: [{ id: 'secret', title: 'Secret day', date: '2027-01-17' }],
  moments: [{ id: 'secret', title: 'Secret moment', targetAt: '2027-01-07T12:05:00.000Z' }],
  entries: [{ id: 'secret', date: '2026-06-01', text: 'Secret memory', photoIds: ['lake'] }],
  goals: [{ id: 'secret', title: 'Secret goal' }],
};
const LOCK_SCREEN_TEXTS = [
  'Countdown Memory is locked',
  'Use your face, fingerprint or passcode.',
  'Unlock',
];

const listLinks = (screens) =>
  Object.values(screens).flatMap((route) =>
    route.screens
      ? listLinks(route.screens)
      : (route.path ?? route)
          .replace(/:kind[^/]*/, 'day')
          .replace(':index', '0')
          .replace(/:\w+/g, 'secret'),
  );

/** Every later prompt is cancelled, until `unlockApp`. */
async function launchWithAppLock(platform, delayLabel?) {
  const app = await launchApp(platform, 'settings', { seed });
  app.tap('App Lock');
  if (delayLabel) app.tap(delayLabel);
  Object.assign(app.device.deviceLock, { answer: 'user_cancel', promptCount: 0 });
  return app;
}

function unlockApp(app) {
  app.device.deviceLock.answer = 'success';
  app.tap('Unlock');
}

/** What is visible, and what a screen reader reaches. */
const readExposedTexts = (app) => [...new Set([...app.readTexts(), ...app.readLabels()])];

describeEachPlatform((platform) => {
  test('no link shows anything but the lock screen', async () => {
    const app = await launchWithAppLock(platform);
    app.relaunch();
    for (const link of listLinks(LINKS.config.screens)) {
      app.open(link);
      expect({ link, texts: readExposedTexts(app) }).toEqual({ link, texts: LOCK_SCREEN_TEXTS });
    }
  });

  test('a launch link opens only after the unlock', async () => {
    const app = await launchWithAppLock(platform);
    app.relaunch('entries/secret');
    expect(readExposedTexts(app)).toEqual(LOCK_SCREEN_TEXTS);
    unlockApp(app);
    expect(app).toShow('Secret memory');
  });

  test('a tapped reminder opens only after the unlock', async () => {
    const app = await launchWithAppLock(platform);
    app.device.notifications.permission = 'granted';
    app.relaunch();
    app.leave();
    app.wait(5 * MINUTE_MS);
    app.openNotification('Secret moment');
    expect(readExposedTexts(app)).toEqual(LOCK_SCREEN_TEXTS);
    unlockApp(app);
    expect(app).toShow('Secret moment');
  });

  test("an incoming file's dialog appears only after the unlock", async () => {
    const app = await launchWithAppLock(platform);
    app.leave();
    app.openFile({
      name: 'a.daymark',
      content: readFileSync('test/fixtures/version-1/backup.daymark'),
    });
    expect(readExposedTexts(app)).toEqual(LOCK_SCREEN_TEXTS);
    unlockApp(app);
    expect(app).toShow('Import this backup?');
  });

  test('each return prompts once', async () => {
    const app = await launchWithAppLock(platform);
    for (const expectedCount of [1, 2]) {
      app.leave();
      app.open();
      expect(app.device.deviceLock.promptCount).toBe(expectedCount);
    }
  });

  test('unsaved edits survive a relock', async () => {
    const app = await launchWithAppLock(platform);
    app.open('days/new');
    app.type('Title', 'Half typed');
    app.leave();
    app.open();
    unlockApp(app);
    expect(app.getInputText('Title')).toBe('Half typed');
  });

  test('the app switcher stays protected after the Archive relocks', async () => {
    const app = await launchWithAppLock(platform);
    app.device.deviceLock.answer = 'success';
    app.tap('Archive Lock');
    app.tap('Archive');
    app.goBack();
    expect(app.device.deviceLock).toMatchObject({ promptCount: 1, isScreenProtected: true });
  });
});

test('a return within the chosen delay does not prompt', async () => {
  const app = await launchWithAppLock('android', '5 minutes');
  app.leave();
  app.wait(4 * MINUTE_MS);
  app.open('days');
  expect(app).toShow('Secret day');
  expect(app.device.deviceLock.promptCount).toBe(0);
});

test('turning the lock off requires authentication', async () => {
  const app = await launchWithAppLock('android');
  app.tap('App Lock');
  expect(app.getState(/^App Lock/, { role: 'switch' }).checked).toBe(true);
  app.device.deviceLock.answer = 'success';
  app.tap('App Lock');
  expect(app.getState(/^App Lock/, { role: 'switch' }).checked).toBe(false);
});

test('VoiceOver announces nothing from behind the lock', async () => {
  const app = await launchWithAppLock('ios');
  app.relaunch('entries/secret/photos/0');
  expect(app.device.accessibility.announcements).toEqual([]);
});

test("Android's time dialog does not stay above the lock screen", async () => {
  const app = await launchWithAppLock('android');
  const { timePicker } = app.device;
  app.open('moments/secret/edit');
  timePicker.selection = null;
  app.tap(/^Time, /);
  expect(timePicker.isOpen()).toBe(true);
  app.leave();
  app.open();
  expect(timePicker.isOpen()).toBe(false);
});

test('a recreated activity is protected in Recents', async () => {
  const app = await launchWithAppLock('android');
  app.recreateActivity();
  expect(app.device.deviceLock.isScreenProtected).toBe(true);
});

test('the recovery screen is behind the lock', async () => {
  const app = await launchWithAppLock('android');
  const { disk, sqlite } = app.device;
  app.device.killProcess();
  overwritePage(disk.toPath(sqlite.databaseUri));
  app.open();
  expect(readExposedTexts(app)).toEqual(LOCK_SCREEN_TEXTS);
  unlockApp(app);
  expect(app).toShow('Your data file is damaged');
});

test("the widget's configuration screen is behind the lock", async () => {
  const app = await launchWithAppLock('android');
  app.device.killProcess();
  app.device.startProcess();
  app.device.startSurface('RNWidgetConfigurationScreen', {
    widgetInfo: { widgetName: 'DaysWidget', widgetId: 1 },
  });
  app.open();
  expect(readExposedTexts(app)).toEqual(LOCK_SCREEN_TEXTS);
  unlockApp(app);
  expect(app).toShow('Secret day');
});
