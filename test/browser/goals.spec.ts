import { expect, test } from './fixtures';

function buildSeed(days) {
  return {
    goals: [{ id: 'read', title: 'Read', startDate: '2027-01-01' }],
    checkIns: days.map((day) => ({ goalId: 'read', day })),
  };
}

const getRow = (app, streak) => app.button(new RegExp(`^Read, ${streak} day streak`));
const getCheckButton = (page) => page.getByRole('checkbox', { name: 'Check in: Read' });
const getFigure = (page, name) => page.getByRole('group', { name, exact: true });

test('acceptance 5: a skipped day resets the streak and keeps the best streak', async ({
  app,
  page,
}) => {
  await app.open('/goals');
  await app.button('Add a goal').click();
  await app.field('Title').fill('Read');
  await app.button('Save').click();

  for (const streak of [1, 2, 3]) {
    await expect(getCheckButton(page)).not.toBeChecked();
    await getCheckButton(page).click();
    await expect(getRow(app, streak)).toBeVisible();
    await page.clock.fastForward('24:00:00');
  }
  await page.clock.fastForward('24:00:00');

  await getRow(app, 0).click();
  await expect(getFigure(page, '3 best streak')).toBeVisible();
});

test('a second tap undoes the check-in', async ({ app, page }) => {
  await app.open('/goals', { seed: buildSeed(['2027-01-06']) });
  await getCheckButton(page).click();
  await expect(app.text('1 of 1 today')).toBeVisible();

  await getCheckButton(page).click();
  await expect(app.text('0 of 1 today')).toBeVisible();
  expect(await page.evaluate('dev.services.library.count("checkIn")')).toBe(1);
});

test('a tap after midnight checks the new day', async ({ app, page }) => {
  await app.open('/goals', { now: '2027-01-07T23:58:00Z', seed: buildSeed(['2027-01-07']) });
  await expect(getCheckButton(page)).toBeChecked();

  await page.clock.fastForward('03:00');
  await getCheckButton(page).click();
  await expect(getRow(app, 2)).toBeVisible();
});

test('a failed check-in is reverted and reported', async ({ app, page }) => {
  await app.open('/goals', { seed: buildSeed([]) });
  await page.evaluate('dev.ports.database.condition.set("full")');
  await getCheckButton(page).click();

  await expect(app.text('This device is out of storage')).toBeVisible();
  await expect(getCheckButton(page)).not.toBeChecked();
});

test('checking a missed day in the heatmap joins two streaks', async ({ app, page }) => {
  await app.open('/goals/read', {
    now: '2027-01-02T12:00:00Z',
    seed: buildSeed(['2026-12-30', '2027-01-01']),
  });
  await getCheckButton(page).click();
  await app.button('Previous month').click();
  await page.getByRole('checkbox', { name: '31 December 2026' }).click();

  await expect(getFigure(page, '4 best streak')).toBeVisible();
  await expect(getFigure(page, '4 check-ins')).toBeVisible();
  await app.button('Back').click();
  await expect(getRow(app, 4)).toBeVisible();
});

test('the reminder switch reveals a time that is saved', async ({ app, page }) => {
  await app.open('/goals/read', { seed: buildSeed([]) });
  await app.button('Edit').click();
  await expect(app.field('Title')).toHaveValue('Read');
  await expect(page.getByLabel('Reminder time')).toBeHidden();

  await page.getByRole('switch', { name: 'Reminder' }).click();
  await page.getByLabel('Reminder time').fill('07:30');
  await app.button('Save').click();
  await expect(getFigure(page, '07:30 Reminder')).toBeVisible();
});

test('Undo restores a Goal deleted by swipe, with its streak', async ({ app, page }) => {
  await app.open('/goals', { seed: buildSeed(['2027-01-06']) });
  await getRow(app, 1).hover({ position: { x: 320, y: 40 } });
  const { y } = await getRow(app, 1).boundingBox();
  await page.mouse.down();
  await page.mouse.move(120, y + 40, { steps: 10 });
  await page.mouse.up();
  await app.button('Delete').click();
  await expect(app.text('Add your first goal')).toBeVisible();

  await app.button('Undo').click();
  await expect(getRow(app, 1)).toBeVisible();
});

test('a slow database shows the loading state and not the empty state', async ({ app, page }) => {
  await app.open('/settings', { seed: buildSeed([]) });
  await page.evaluate('dev.ports.database.condition.set("slow")');
  await app.openTab('Goals');

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  expect(await app.text('Add your first goal').count()).toBe(0);
});

test('a Goal added to a long list is scrolled into view', async ({ app }) => {
  const goals = Array.from({ length: 120 }, (_, index) => ({ title: `Goal ${index}` }));
  await app.open('/goals', { seed: { goals } });
  await app.button('Add a goal').click();
  await app.field('Title').fill('Read');
  await app.button('Save').click();
  await expect(getRow(app, 0)).toBeInViewport({ ratio: 1 });
});
