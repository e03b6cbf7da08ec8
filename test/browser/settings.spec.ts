import { APP_VERSION } from '@/constants/release';

import { expect, test } from './fixtures';

const PLUM_IN_LIGHT_SCHEME = 'rgb(135, 64, 158)';
const PLUM_IN_DARK_SCHEME = 'rgb(219, 166, 236)';

function listControlLabels(page) {
  return page
    .locator('#root :is([role=button], [role=switch], [role=radiogroup], [role=group])')
    .filter({ visible: true })
    .evaluateAll((controls) => controls.map((control) => control.getAttribute('aria-label')));
}

test('Minimal Display shows only cloud, notifications, the look, the version and More', async ({
  app,
  page,
}) => {
  await app.open('/settings');
  await page.getByRole('switch', { name: 'Minimal Display', checked: false }).click();
  await expect
    .poll(() => listControlLabels(page))
    .toEqual([
      expect.stringContaining('Local only'),
      'Notifications',
      'Appearance',
      'Accent colour',
      'Background, Dawn Gradient',
      `Version, ${APP_VERSION}`,
      'More',
    ]);
});

test('More holds every control that Minimal Display hides', async ({ app, page }) => {
  const listControlNames = async () =>
    (await listControlLabels(page)).map((label) => label.split(',')[0]);
  const minimalDisplaySwitch = page.getByRole('switch', { name: 'Minimal Display' });
  await app.open('/settings');
  await expect(app.text('Local only')).toBeVisible();
  const allNames = await listControlNames();
  await minimalDisplaySwitch.click();
  await expect(app.button('More')).toBeVisible();
  const primaryNames = await listControlNames();

  await app.button('More').click();
  await expect
    .poll(listControlNames)
    .toEqual(['Back', ...allNames.filter((name) => !primaryNames.includes(name))]);
});

test('accent and appearance apply immediately', async ({ app, page }) => {
  await app.open('/settings');
  await app.radio('Plum').click();
  await expect(app.radio('Follow System').locator('> div')).toHaveCSS(
    'background-color',
    PLUM_IN_LIGHT_SCHEME,
  );
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(app.radio('Follow System').locator('> div')).toHaveCSS(
    'background-color',
    PLUM_IN_DARK_SCHEME,
  );
  await app.radio('Light').click();
  await expect(app.radio('Light').locator('> div')).toHaveCSS(
    'background-color',
    PLUM_IN_LIGHT_SCHEME,
  );
});

test('a language choice applies immediately to text and dates on a mounted tab', async ({
  app,
}) => {
  await app.open('/days', { seed: { days: [{ title: 'Trip', date: '2027-01-17' }] } });
  await app.openTab('Settings');
  await app.button('Language, Follow System').click();
  await app.radio('简体中文').click();
  await app.openTab('日子');
  await expect(app.button(/^Trip.+还有 10 天.+2027年1月17日/)).toBeVisible();
});

test('a text size step scales the preview', async ({ app }) => {
  await app.open('/settings/text-size');
  await expect(app.text('Pack the good camera.')).toHaveCSS('font-size', '16px');
  await app.radio('Largest').click();
  await expect(app.text('Pack the good camera.')).toHaveCSS('font-size', '20.8px');
});

test('selecting a sound pack plays its preview to the end', async ({ app, page }) => {
  await app.open('/settings/sounds');
  const finishedSources = await page.evaluateHandle(() => {
    const sources = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      this.addEventListener('ended', () => sources.push(this.src));
      return play.call(this);
    };
    return sources;
  });
  await app.radio(/^Glass/).click();
  await expect
    .poll(() => finishedSources.jsonValue())
    .toEqual([expect.stringContaining('glass_check')]);
});

test("About leads to each dependency's licence text", async ({ app, page }) => {
  await app.open('/settings');
  await app.button('About Countdown Memory').click();
  await app.button('Open-source licences').click();
  await app.button('@babel/runtime, MIT').click();
  await expect(page.getByRole('dialog')).toContainText('Permission is hereby granted');
});
