import { expect, test } from './fixtures';

const seed = {
  days: [{ title: 'Café opening', date: '2027-01-17' }],
  entries: [{ date: '2019-05-04', text: 'Coffee at the café' }],
};

test('a marked date shows its lunar day and lists its items', async ({ app, page }) => {
  await app.open('/calendar', { seed });
  const markedCell = app.radio(/^Sunday, 17 January 2027, Days/);

  await markedCell.click();

  await expect(markedCell).toContainText('初十');
  await expect(page.getByRole('button', { name: /Café opening.*10 days left/ })).toBeVisible();
});

test('the year picker offers only years with data', async ({ app, page }) => {
  await app.open('/calendar', { seed });
  await page.getByRole('button', { name: /choose a year/ }).click();
  await expect(page.getByRole('radio')).toHaveText(['2019', '2027']);

  await app.radio('2019').click();
  await app.radio('May').click();

  await expect(app.radio(/^Saturday, 4 May 2019, Memories/)).toBeVisible();
});
