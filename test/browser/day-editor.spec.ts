import { getCard } from './days-helpers';
import { chooseFiles } from './file-chooser';
import { expect, test } from './fixtures';
import { createRotatedJpeg } from './rotated-jpeg';

const getRow = (page, name) => page.getByRole('group', { name, exact: true });

test('acceptance 1: a Day ten days ahead reads 10 in the list and twice in the detail', async ({
  app,
  page,
}) => {
  await app.open();
  await expect(app.text('Add your first day')).toBeVisible();
  await app.button('Add a day').click();
  await app.field('Title').fill('Trip');
  await page.getByRole('radio', { name: /17 January 2027/ }).click();
  await app.button('Save').click();

  await getCard(page, 'Trip, 10 days left').click();
  await expect(getRow(page, '10 days left').getByText('10', { exact: true })).toBeVisible();
  await expect(getRow(page, 'Total, 10 days')).toBeVisible();
});

test('acceptance 2: a yearly lunar 1/1 shows the next Gregorian equivalent', async ({
  app,
  page,
}) => {
  await app.open('/days/new');
  await app.field('Title').fill('New Year');
  await page.getByRole('switch', { name: 'Lunar date' }).click();
  await page.getByRole('button', { name: 'Lunar year' }).click();
  for (const option of ['1950s', '1950', 'Month 1', '1', 'Yearly']) await app.radio(option).click();
  await app.button('Save').click();

  await getCard(page, 'New Year, 30 days left').click();
  await expect(getRow(page, /^Next occurrence, Sat,? 6 Feb 2027$/)).toBeVisible();
  await expect(getRow(page, 'Anniversary, 77th')).toBeVisible();
});

test('Save shows an error at each invalid field', async ({ app, page }) => {
  await app.open('/days/new?date=2027-02-30');
  await expect(app.button(/^Date, Thu,? 7 Jan 2027$/)).toBeVisible();
  await app.field('Or type a date').fill('31/12/1899');
  await page.getByRole('switch', { name: 'Lunar date' }).click();
  await app.button('Save').click();

  await expect(page.getByRole('alert')).toContainText([
    "This can't be empty",
    'Lunar dates supported 1900–2100',
  ]);
});

test('edited fields survive a relaunch', async ({ app, page }) => {
  await app.open('/days/new?date=2016-02-29');
  await app.field('Title').fill('  Mia  ');
  await app.radio('Yearly').click();
  await page.getByRole('switch', { name: 'I know the year' }).click();
  await app.button('Category, Uncategorised').click();
  await app.button('New category…').click();
  await app.field('Name').fill('Family');
  await app.field('Name').press('Enter');
  await app.button(/^Reminders, /).click();
  await app.button('Other…').click();
  await app.radio('12').click();
  await app.field('Note').fill('Order the cake');
  await app.button('Save').click();
  await expect(getCard(page, 'Mia')).toBeVisible();

  await app.relaunch();
  await expect(getCard(page, 'Mia')).toHaveAccessibleName(
    /^Mia, 52 days left, Sunday,? 28 February 2027, Family$/,
  );
  await getCard(page, 'Mia').click();
  await expect(getRow(page, 'Reminders, 12 days before, on the day')).toBeVisible();
  await expect(app.text('Order the cake')).toBeVisible();
});

test('saving an edit returns to the list with the new count', async ({ app, page }) => {
  await app.open('/days', { seed: { days: [{ title: 'Trip', date: '2027-01-17' }] } });
  await getCard(page, 'Trip').click();
  await app.button('Edit').click();
  await app.button(/^Date, /).click();
  await app.button(/^January 2027, /).click();
  for (const option of ['1950s', '1950', 'Jun', / 15 June 1950$/]) await app.radio(option).click();
  await app.button('Save').click();
  await expect(getCard(page, 'Trip, 27,965 days since')).toBeVisible();
});

test('a cover with an EXIF rotation is stored upright', async ({ app, page }) => {
  await app.open('/days/new');
  await app.field('Title').fill('Trip');
  const buffer = await createRotatedJpeg(page, { width: 60, height: 40 });
  await chooseFiles(app.button('Cover image'), {
    name: 'cover.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await expect(app.button('Cover image').locator('img')).toBeVisible();
  await app.button('Save').click();

  await getCard(page, 'Trip').click();
  await expect(page.getByRole('img', { name: 'Cover image' })).toHaveJSProperty(
    'naturalHeight',
    60,
  );
  expect(await page.evaluate('dev.services.library.select("photo")')).toMatchObject([
    { width: 40, height: 60 },
  ]);
});

test("a count-up's detail lists its next milestones", async ({ app, page }) => {
  await app.open('/days/moved', {
    seed: { days: [{ id: 'moved', title: 'Moved house', date: '2026-12-01' }] },
  });
  await expect(getRow(page, /^100 days, Thu,? 11 Mar 2027$/)).toBeVisible();
  await expect(getRow(page, /^1 year, Wed,? 1 Dec 2027$/)).toBeVisible();
  await expect(getRow(page, /^500 days, Fri,? 14 Apr 2028$/)).toBeVisible();
});
