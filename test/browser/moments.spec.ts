import { expect, test } from './fixtures';

declare const dev;

const TEA = { id: 'tea', title: 'Tea', targetAt: '2027-01-07T13:00:00.000Z' };
// Without notifications, no reminder banner covers the list at the target.
const OPTIONS = { seed: { moments: [TEA] }, settings: { notificationsOn: false } };

const getTimeInput = (page) => page.getByLabel('Time', { exact: true });

test('a Moment entered to the second counts down to Reached', async ({ app, page }) => {
  await app.open('/moments', { settings: OPTIONS.settings });
  await app.button('Add a moment').click();
  await app.field('Title').fill('Tea');
  await getTimeInput(page).fill('12:30');
  await app.field('Seconds').fill('45');
  await app.button('Save').click();
  await expect(app.button(/^Tea, \d+ minutes left, Today 12:30:45$/)).toBeVisible();

  await page.clock.pauseAt('2027-01-07T12:30:44.999Z');
  await expect(app.text('00:00:01')).toBeVisible();
  await page.clock.runFor(1);
  await expect(app.text('00:00:00')).toBeVisible();
  await page.clock.runFor(3000);
  await expect(app.button(/^Tea, Reached/)).toContainText('00:00:03');
});

test('a quick choice sets the target relative to the current time', async ({ app, page }) => {
  await app.open('/moments/new');
  await app.field('Title').fill('Eggs');
  await page.clock.pauseAt('2027-01-07T23:57:20.600Z');
  await app.button('In 5 minutes').click();
  await page.clock.resume();
  await app.button('Save').click();

  await app.openTab('Moments');
  await expect(app.button(/^Eggs, .* Tomorrow 00:02:20$/)).toBeVisible();
});

test('a past target is rejected at its field until it is corrected', async ({ app, page }) => {
  await app.open('/moments/tea', OPTIONS);
  await app.button('Edit').click();
  await getTimeInput(page).fill('11:00');
  await app.button('Save').click();
  await expect(app.text('Pick a time that is still ahead')).toBeVisible();

  await getTimeInput(page).fill('14:00');
  await app.button('Save').click();
  await expect(page.getByRole('group', { name: 'Time, 14:00:00' })).toBeVisible();
});

test('a time zone change during an edit does not move the target', async ({ app, page }) => {
  await app.open('/moments/tea', OPTIONS);
  await app.button('Edit').click();
  await app.radio('Bell').click();
  await page.evaluate(() => {
    dev.ports.clock.utcOffset = () => -5 * 3_600_000;
    dev.ports.clock.moveTo(Date.now());
  });
  await app.button('Save').click();

  await expect(page.getByRole('group', { name: 'Time, 08:00:00' })).toBeVisible();
  expect(await page.evaluate(() => dev.services.library.get('moment', 'tea'))).toMatchObject({
    sound: 'bell',
    targetAt: TEA.targetAt,
  });
});

test('a tick changes the digits and not the accessible name', async ({ app, page }) => {
  await app.open('/moments', OPTIONS);
  await expect(app.button(/^Tea/)).toBeVisible();
  const row = app.button('Tea, 29 minutes left, Today 13:00:00');

  await page.clock.pauseAt('2027-01-07T12:30:10Z');
  await expect(row).toContainText('00:29:50');
  await page.clock.runFor(5000);
  await expect(row).toContainText('00:29:45');
});

test('the digits stop while another tab is open and catch up on return', async ({ app, page }) => {
  await app.open('/moments', OPTIONS);
  await expect(app.button(/^Tea/)).toBeVisible();
  await app.openTab('Goals');
  await expect(app.text('Add your first goal')).toBeVisible();
  await page.clock.pauseAt('2027-01-07T12:30:00Z');
  await page.clock.runFor(2000);
  const digits = page.getByText(/^00:\d\d:\d\d$/);
  const digitsBefore = await digits.textContent();

  await page.clock.runFor(3000);
  expect(await digits.textContent()).toBe(digitsBefore);
  await app.openTab('Moments');
  await expect(digits).toHaveText('00:29:55');
});

test('a long list stays virtualized while a detail covers it', async ({ app, page }) => {
  const moments = Array.from({ length: 500 }, (_, index) => ({ ...TEA, id: `tea-${index}` }));
  await app.open('/moments', { ...OPTIONS, seed: { moments } });
  await app.button(/^Tea/).first().click();
  await expect(page.getByRole('timer')).toBeVisible();
  await page.clock.runFor(1000);
  expect(await page.getByLabel(/^Tea,/).count()).toBeLessThan(30);
});
