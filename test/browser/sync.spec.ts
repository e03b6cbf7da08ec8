import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './fixtures';
import { DEFAULT_TIMELINE_PATH } from './timeline-helpers';

declare const dev;

const TRIP = { days: [{ id: 'trip', title: 'Trip', date: '2027-01-17' }] };
const ONLINE = { seed: TRIP, knobs: { cloud: 'online' } };

const runSync = (page) => page.evaluate(() => dev.services.sync.syncNow());
const setCondition = (page, condition) =>
  page.evaluate((value) => dev.ports.syncStore.condition.set(value), condition);

async function pressPanelButton(app, name) {
  await app.button('Developer panel').click();
  await app.button(name).click();
  await expect(app.text(/: done$/)).toBeVisible();
  await app.button('Developer panel').click();
}

test('Settings shows "Local only" without an account', async ({ app }) => {
  await app.open('/settings');
  await expect(app.button(/^Local only, Not signed in/)).toBeVisible();
});

test('connecting an account ends up to date, with the time', async ({ app }) => {
  await app.open('/settings', { seed: TRIP });
  await app.button(/^Local only/).click();
  await app.button('Connect Dev Cloud').click();
  await expect(app.text('Up to date').last()).toBeVisible();
  await app.button('Back').click();
  await expect(app.button(/^Up to date, Today, 12:00/)).toBeVisible();
});

test('Settings shows "Waiting to sync" with the count and reason', async ({ app }) => {
  await app.open('/settings', { seed: TRIP, knobs: { cloud: 'offline' } });
  await expect(app.button('Waiting to sync, 1 change · No connection')).toBeVisible();
});

test('Sync now shows its progress on a slow connection', async ({ app, page }) => {
  await app.open('/cloud', ONLINE);
  await page.clock.runFor(5000);
  await expect(app.text('Up to date').last()).toBeVisible();
  await setCondition(page, 'slow');
  await app.button('Sync now').click();
  await expect(page.getByRole('heading', { name: 'Syncing…' })).toBeVisible();
});

test('a memory from another device appears with its photo', async ({ app, page }) => {
  await app.open(DEFAULT_TIMELINE_PATH, ONLINE);
  await pressPanelButton(app, 'Tablet: Add a photo memory');
  await expect(app.button(/Taken on the tablet/)).toBeVisible();
  await expect(page.locator('img[src^="blob:"]').filter({ visible: true }).first()).toBeVisible();
});

test('a conflict is announced, and its losing version is in the Trash', async ({ app, page }) => {
  await app.open('/cloud', ONLINE);
  await runSync(page);
  await setCondition(page, 'offline');
  await app.seed({ days: [{ ...TRIP.days[0], title: 'Kyoto' }] });
  await pressPanelButton(app, 'Tablet: Rename first Day');
  await setCondition(page, 'online');
  await runSync(page);
  // Once as a notice, and once on the page.
  await expect(app.text('The other version is in the Trash.')).toHaveCount(2);
  await app.button('Open Trash').click();
  await expect(app.text('Kyoto')).toBeVisible();
});

test('a different account asks before anything is uploaded', async ({ app, page }) => {
  await app.open('/cloud', ONLINE);
  await runSync(page);
  await page.evaluate(() => dev.ports.syncStore.account.set('second'));
  await runSync(page);
  await expect(app.text('Sync with this account?')).toBeVisible();
  await app.button('Keep local only').click();
  await expect(app.text('Sync with this account?')).toBeHidden();
  expect(await page.evaluate(async () => (await dev.ports.syncStore.getCloud()).blobs.size)).toBe(
    0,
  );
  await app.button('Upload and sync').click();
  await expect(page.getByRole('heading', { name: 'Up to date' })).toBeVisible();
});

test('the page is up to date and accessible after a relaunch', async ({ app, page }) => {
  await app.open('/cloud', ONLINE);
  await runSync(page);
  await app.relaunch('/cloud');
  await expect(page.getByRole('heading', { name: 'Up to date' })).toBeVisible();
  const { violations } = await new AxeBuilder({ page })
    .include('#root')
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  expect(violations).toEqual([]);
});
