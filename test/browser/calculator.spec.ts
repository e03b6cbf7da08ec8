import { expect, test } from './fixtures';

test.beforeEach(async ({ app }) => {
  await app.open('/calculator');
  await app.text('Pick a start date').click();
  await app.radio(/^Thursday, 7 January 2027/).click();
});

test('"Between two dates" shows the day count and its breakdown', async ({ app, page }) => {
  await app.text('Pick an end date').click();
  await app.field('Or type a Gregorian date').fill('9 Mar 2028');

  await expect(app.text(/^427$/)).toBeVisible();
  for (const name of ['1 year', '2 months', /^2 days/i, 'Weekday, Thursday']) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
});

test('"Date ± N days" reports the maximum for an N out of range', async ({ app, page }) => {
  await app.radio('Date ± N days').click();
  await app.field('Number of days').fill('99999999');

  await expect(page.getByRole('alert')).toContainText('at most 2,912,071 days');
});

test('a result can be saved as a Day', async ({ app, page }) => {
  await app.radio('Date ± N days').click();
  await app.field('Number of days').fill('30');
  await expect(page.getByRole('heading', { name: '6 Feb 2027' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Lunar date, Month 1, day 1' })).toBeVisible();

  await app.button('Save as a day').click();
  await app.field('Title').fill('New Year');
  await app.button('Save').click();
  await app.button('Back').click();

  await expect(page.getByRole('button', { name: /^New Year, 30 days left/ })).toBeVisible();
});
