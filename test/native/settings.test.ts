import { APP_VERSION } from '@/constants/release';
import { ACCENTS } from '@/constants/tokens';

import { describeEachPlatform, launchApp } from './rig';
import { getRole } from './rig/driver/queries';
import { openTab, readBackgroundColors } from './support';

const CONTROL_ROLES = ['button', 'switch', 'radiogroup', 'group'];

const readControlLabels = (app) =>
  app.findAll(/./, { filter: (node) => CONTROL_ROLES.includes(getRole(node)) }).map(app.getLabel);

test('Minimal Display shows only cloud, notifications, the look, the version and More', async () => {
  const app = await launchApp('android', 'settings');
  app.tap(/^Minimal Display/);

  expect(readControlLabels(app)).toEqual([
    expect.stringContaining('Local only'),
    'Notifications',
    'Appearance',
    'Accent colour',
    'Background, Dawn Gradient',
    `Version, ${APP_VERSION}`,
    'More',
  ]);
});

test('More holds every control that Minimal Display hides', async () => {
  const app = await launchApp('android', 'settings');
  const readControlNames = () => readControlLabels(app).map((label) => label.split(',')[0]);
  const allNames = readControlNames();
  app.tap(/^Minimal Display/);
  const primaryNames = readControlNames();
  app.tap('More');

  const hiddenNames = allNames.filter((name) => !primaryNames.includes(name));
  expect(readControlNames()).toEqual(['Back', ...hiddenNames]);
});

test('accent and appearance apply immediately', async () => {
  const plum = ACCENTS.find(({ name }) => name === 'plum');
  const app = await launchApp('android', 'settings');
  app.tap('Plum');
  expect(readBackgroundColors(app, 'Follow System')).toContain(plum.light);

  app.device.display.setSystemScheme('dark');
  app.wait(1000);
  expect(readBackgroundColors(app, 'Follow System')).toContain(plum.dark);

  app.tap('Light');
  expect(readBackgroundColors(app, 'Light')).toContain(plum.light);
});

test('a language choice applies immediately to text and dates on a mounted tab', async () => {
  const days = [{ title: 'Trip', date: '2027-01-17' }];
  const app = await launchApp('android', 'days', { seed: { days } });
  openTab(app, 'Settings');
  app.tap('Language, Follow System');
  app.tap('简体中文');
  openTab(app, '日子');

  expect(app).toShow(/^Trip.+还有 10 天.+2027年1月17日/);
});

test('a text size step scales the preview', async () => {
  const app = await launchApp('android', 'settings/text-size');
  const getFontSize = () => app.find(/^Pack the good camera/).props.fontSize;
  expect(getFontSize()).toBe(16);

  app.tap('Largest');
  expect(getFontSize()).toBeCloseTo(20.8);
});

test("About leads to each dependency's licence text", async () => {
  const app = await launchApp('android', 'settings');
  app.tap('About Countdown Memory');
  app.tap('Open-source licences');
  app.tap(/^@babel.+runtime, MIT$/);

  expect(app).toShow(/Permission is hereby granted/);
});

describeEachPlatform((platform) => {
  test('selecting a sound pack plays its preview', async () => {
    const app = await launchApp(platform, 'settings/sounds');
    app.tap(/^Glass/);

    expect(app.device.speaker.playedUris).toEqual([expect.stringContaining('glass_check')]);
  });
});
