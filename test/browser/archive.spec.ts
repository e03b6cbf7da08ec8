import { expect, test } from './fixtures';

const SECRET = { id: 'secret', state: 'archived' };

const LOCKED_ARCHIVE = {
  settings: { archiveLock: true },
  seed: {
    photos: [{ id: 'photo' }],
    days: [{ ...SECRET, title: 'Secret day', date: '2027-01-17' }],
    moments: [{ ...SECRET, title: 'Secret moment', targetAt: '2027-01-17T12:00:00.000Z' }],
    entries: [{ ...SECRET, text: 'Secret memory', date: '2027-01-02', photoIds: ['photo'] }],
    goals: [{ ...SECRET, title: 'Secret goal' }],
  },
};

const LOCKED_PATHS = [
  '/archive',
  '/entries/secret/photos/0',
  '/items/day/secret',
  '/studio/day/secret',
  ...['days', 'moments', 'entries', 'goals'].flatMap((section) => [
    `/${section}/secret`,
    `/${section}/secret/edit`,
  ]),
];

async function unlockArchive(app) {
  await app.button('Unlock Archive').click();
  await app.button('Unlock').click();
}

const getLockSwitch = (page) => page.getByRole('switch', { name: 'Archive Lock' });

test('acceptance 10: cancelling authentication shows nothing archived', async ({ app, page }) => {
  await app.open('/settings', { seed: LOCKED_ARCHIVE.seed });
  await getLockSwitch(page).click();
  await expect(getLockSwitch(page)).toBeChecked();

  await app.button('Archive').click();
  await app.button('Cancel').click();
  await expect(page).toHaveURL(/\/settings$/);
  await expect(page.getByText('Secret')).toHaveCount(0);

  await app.button('Archive').click();
  await app.button('Unlock').click();
  await expect(app.text('Secret')).toHaveCount(4);
});

test('every link to an archived item stays locked after a cancel', async ({ app, page }) => {
  test.slow();
  await app.open('/days', LOCKED_ARCHIVE);
  for (const path of LOCKED_PATHS) {
    await test.step(path, async () => {
      await app.relaunch(path);
      await app.button('Unlock Archive').click();
      await app.button('Cancel').click();
      await expect(app.text(/is locked$/)).toBeVisible();
      expect(await page.content()).not.toContain('Secret');
    });
  }
});

test('leaving the Archive relocks it', async ({ app }) => {
  await app.open('/archive', LOCKED_ARCHIVE);
  await unlockArchive(app);
  await expect(app.text('Secret')).toHaveCount(4);
  await app.button('Back').click();
  await app.openTab('Settings');
  await app.button('Archive').click();
  await expect(app.button('Unlock')).toBeVisible();
});

test('switching tabs relocks an archived item opened by a link', async ({ app, page }) => {
  await app.open('/goals/secret', LOCKED_ARCHIVE);
  await unlockArchive(app);
  await expect(app.text('Secret goal')).toBeVisible();
  await app.openTab('Days');
  await expect(page.getByText('Secret')).toHaveCount(0);
});

test('an item of each kind opens and unarchives after one unlock', async ({ app }) => {
  await app.open('/archive', LOCKED_ARCHIVE);
  await unlockArchive(app);
  for (const title of ['Secret day', 'Secret moment', 'Secret memory', 'Secret goal']) {
    await app.text(title).click();
    await expect(app.button('Unarchive')).toBeVisible();
    await app.button('Back').click();
    await app.button(`Unarchive ${title}`).click();
    await expect(app.text(title)).toHaveCount(0);
  }
  await expect(app.text('Nothing archived')).toBeVisible();
});

test('going to the background hides the open Archive', async ({ app, page }) => {
  await app.open('/archive', LOCKED_ARCHIVE);
  await unlockArchive(app);
  await expect(app.text('Secret')).toHaveCount(4);
  await app.setVisible(false);
  await app.setVisible(true);
  await expect(app.text('The Archive is locked')).toBeVisible();
  expect(await page.content()).not.toContain('Secret');
});

test('a relock hides unsaved edits until the next unlock', async ({ app, page }) => {
  await app.open('/goals/secret/edit', LOCKED_ARCHIVE);
  await unlockArchive(app);
  await app.field('Title').fill('Secret plan');

  await app.setVisible(false);
  await app.setVisible(true);
  await expect(app.text('Your changes are still here')).toBeVisible();
  expect(await page.locator('body').ariaSnapshot()).not.toContain('Secret');

  await unlockArchive(app);
  await expect(app.field('Title')).toHaveValue('Secret plan');
});

test('without a device passcode the Archive opens and says why', async ({ app }) => {
  await app.open('/settings', { ...LOCKED_ARCHIVE, knobs: { passcode: 'not set' } });
  await app.button('Archive').click();
  await expect(app.text('Secret')).toHaveCount(4);
  await expect(app.text('This device has no passcode')).toBeVisible();
});

test('without a device passcode a link opens the Archive', async ({ app }) => {
  await app.open('/archive', { ...LOCKED_ARCHIVE, knobs: { passcode: 'not set' } });
  await expect(app.text('Secret')).toHaveCount(4);
});
