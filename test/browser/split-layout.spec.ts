import { expect, test } from './fixtures';

const WIDE_VIEWPORT = { width: 1024, height: 768 };

const days = [
  { title: 'Trip', date: '2027-01-17', note: 'Pack boots', sortIndex: 1 },
  { title: 'Exam', date: '2027-02-01', note: 'Room B', sortIndex: 2 },
];
const archivedDay = { id: 'private', title: 'Secret', date: '2027-01-09', state: 'archived' };

test.use({ viewport: WIDE_VIEWPORT });

test('the detail pane follows the selection, starting with the first item', async ({
  app,
  page,
}) => {
  await app.open('/days', { seed: { days } });
  await expect(app.text('Pack boots')).toBeVisible();

  await page.getByRole('button', { name: /^Exam/ }).press('Enter');

  await expect(app.text('Room B')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Trip/ })).toBeVisible();
});

test('resizing the window keeps the open item', async ({ app, page }) => {
  await app.open('/days', { seed: { days } });
  const otherRow = page.getByRole('button', { name: /^Trip/ });
  await page.getByRole('button', { name: /^Exam/ }).click();

  await page.setViewportSize({ width: 768, height: 1024 });
  await expect(otherRow).toBeHidden();
  await expect(app.text('Room B')).toBeVisible();

  await page.setViewportSize(WIDE_VIEWPORT);
  await expect(otherRow).toBeVisible();
  await expect(app.text('Room B')).toBeVisible();
});

test('deleting the default item stays on the tab', async ({ app }) => {
  await app.open('/goals', { seed: { goals: [{ title: 'Read' }] } });

  await app.button('Delete').click();

  await expect(app.text('The goal you choose opens here.')).toBeVisible();
});

test('archiving the open item from its row closes its detail', async ({ app, page }) => {
  await app.open('/days', { seed: { days } });
  const row = page.getByRole('button', { name: /^Exam/ });
  await row.click();
  await row.hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();

  await page.getByRole('dialog').getByRole('button', { name: 'Archive' }).click();

  await expect(app.text('Pack boots')).toBeVisible();
});

test('the Moments list keeps ticking beside an open detail', async ({ app, page }) => {
  const moments = [{ title: 'Tea', targetAt: '2027-01-07T12:05:00.000Z' }];
  await app.open('/moments', { seed: { moments }, settings: { notificationsOn: false } });
  const row = page.getByRole('button', { name: /^Tea/ });
  await row.click();

  await page.clock.fastForward('06:00');

  await expect(row).toContainText('Reached');
});

test('the detail pane does not show a locked item', async ({ app }) => {
  await app.open('/days', { seed: { days: [archivedDay] }, settings: { archiveLock: true } });

  await app.relaunch('/days/private');

  await expect(app.button('Unlock Archive')).toBeVisible();
  await expect(app.text('Secret')).toHaveCount(0);
});

test('leaving the Archive locks an archived item in the detail pane', async ({ app }) => {
  await app.open('/days/private', {
    seed: { days: [archivedDay] },
    settings: { archiveLock: true },
  });
  await app.button('More').click();
  await app.button('Archive').click();
  await app.button('Unlock').click();
  await expect(app.button('Unarchive Secret')).toBeVisible();

  await app.button('Back').click();

  await expect(app.button('Unlock Archive')).toBeVisible();
});
