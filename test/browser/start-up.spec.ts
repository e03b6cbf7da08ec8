import { expect, test } from './fixtures';

test('a database that cannot be opened offers Retry and keeps what it holds', async ({
  app,
  page,
}) => {
  await app.open('/days', { seed: { days: [{ title: 'Trip', date: '2027-01-17' }] } });
  await page.evaluate('dev.ports.database.condition.set("unreadable")');
  await app.relaunch();
  await expect(app.text("Your data couldn't be opened")).toBeVisible();

  await page.evaluate('dev.ports.database.condition.set("working")');
  await app.button('Retry').click();
  await expect(page.getByRole('tab')).toHaveCount(5);
  expect(await page.evaluate('dev.services.library.count("day")')).toBe(1);
});

test('a second tab says that the app is open elsewhere', async ({ app, page, context }) => {
  await app.open();
  await expect(page.getByRole('tab')).toHaveCount(5);
  const second = await context.newPage();
  await second.goto('/days');
  await expect(second.getByText('open in another tab')).toBeVisible();
});

test('an unknown link says so, and Back leads to Days', async ({ app, page }) => {
  await app.open('/nowhere');
  await expect(app.text('This link leads nowhere')).toBeVisible();
  await app.button('Back').click();
  await expect(page).toHaveURL(/\/days$/);
});
