import { TRASHED } from '@/test/trash/support';

import { expect, test } from './fixtures';

const TRIP = {
  id: 'trip',
  title: 'Trip',
  date: '2027-02-06',
  isLunar: true,
  lunarMonth: 1,
  lunarDay: 1,
  repeat: 'yearly',
  categoryId: 'travel',
  coverImageId: 'cover',
  note: 'Rail passes are in the drawer.',
  reminderOffsets: [0, 7],
  pinned: true,
  sortIndex: 42,
};

const TRASHED_ITEMS = {
  days: [{ ...TRASHED, title: 'Visa', date: '2027-04-30' }],
  moments: [{ ...TRASHED, title: 'Launch', targetAt: '2027-01-17T12:00:00.000Z' }],
  goals: [{ ...TRASHED, trashedFrom: 'archived', id: 'secret', title: 'Secret' }],
};

const clickDialogButton = (page, name) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

const clickRowButton = (page, title, name) =>
  page.getByRole('group', { name: title }).getByRole('button', { name }).click();

test('acceptance 9: a Day restored from the Trash has all its fields', async ({ app, page }) => {
  await app.open('/days/trip', {
    seed: {
      categories: [{ id: 'travel', name: 'Travel' }],
      photos: [{ id: 'cover' }],
      days: [TRIP],
    },
  });
  await app.button('Delete').click();
  await expect(app.text('Add your first day')).toBeVisible();

  await app.relaunch('/settings');
  await app.button('Trash, 1').click();
  await expect(app.text('30 days remaining')).toBeVisible();
  await app.button('Restore').click();
  await expect(app.text('The Trash is empty')).toBeVisible();

  await app.relaunch('/days');
  await expect(app.text('Trip')).toBeVisible();
  const restoredDay = await page.evaluate('dev.services.library.get("day", "trip")');
  expect(restoredDay).toMatchObject({ ...TRIP, state: 'active', trashedAt: null });
});

test('Delete Forever erases an item only after confirmation', async ({ app, page }) => {
  await app.open('/trash', { seed: TRASHED_ITEMS });
  await clickRowButton(page, 'Launch', 'Delete Forever');
  await clickDialogButton(page, 'Cancel');
  await clickRowButton(page, 'Visa', 'Delete Forever');
  await clickDialogButton(page, 'Delete Forever');
  await expect(app.text('Visa')).toHaveCount(0);
  await expect(app.text('Launch')).toBeVisible();
});

test('Empty keeps the locked items', async ({ app, page }) => {
  await app.open('/trash', { seed: TRASHED_ITEMS, settings: { archiveLock: true } });
  await app.button('Empty').click();
  await expect(app.text('2 items will be deleted')).toBeVisible();
  await clickDialogButton(page, 'Empty Trash');
  await expect(page.getByText(/Visa|Launch|Secret/)).toHaveCount(0);

  await app.text('1 locked item').click();
  await app.button('Unlock').click();
  await expect(app.text('Secret')).toBeVisible();
});

test('a launch after 30 days purges the Trash', async ({ app, page }) => {
  await app.open('/trash', { seed: TRASHED_ITEMS });
  await expect(app.text('Visa')).toBeVisible();
  await page.clock.setSystemTime('2027-02-06T12:00:00Z');
  await app.relaunch('/trash');
  await expect(app.text('The Trash is empty')).toBeVisible();
});

test('a link to an item trashed from the Archive offers Restore once unlocked', async ({ app }) => {
  await app.open('/goals/secret', { seed: TRASHED_ITEMS, settings: { archiveLock: true } });
  await app.button('Unlock Archive').click();
  await app.button('Unlock').click();
  await app.button('Restore').click();
  await expect(app.text('Restored to the Archive')).toBeVisible();
});

test('unsaved edits survive the deletion of their item by sync', async ({ app, page }) => {
  await app.open('/goals/read/edit', { seed: { goals: [{ id: 'read', title: 'Read' }] } });
  await app.field('Title').fill('Read more');
  await page.evaluate('dev.services.library.write((tx) => tx.erase("goal", ["read"]), "sync")');
  await app.button('Save').click();
  await app.openTab('Goals');
  await expect(app.text('Read more')).toBeVisible();
});
