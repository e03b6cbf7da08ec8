import { shelvedItems } from '@/test/support/shelved-items';

import { expect, test } from './fixtures';

const seed = {
  days: [{ title: 'Café opening', date: '2027-01-17' }],
  entries: [{ date: '2019-05-04', text: 'Coffee at the café, then 看月亮.' }],
};

test('search groups active items by kind and highlights the match', async ({ app, page }) => {
  await app.open('/days', { seed });
  await app.seed(shelvedItems('Secret cafe', '2027-01-05'));
  await app.button('Search').click();
  await app.field('Search').pressSequentially('CAFE');

  await expect(page.getByRole('heading')).toHaveText(['Search', 'Days', 'Memories']);
  await expect(app.text(/^café$/)).toHaveCSS('background-color', 'rgb(8, 111, 145)');
  await expect(app.text('Secret')).toHaveCount(0);
});

test('Back from a search result returns to the same query', async ({ app, page }) => {
  await app.open('/search', { seed });
  await app.field('Search').fill('月');
  await page.getByRole('button', { name: /4 May 2019/ }).click();
  await expect(app.button('Edit')).toBeVisible();

  await app.button('Back').click();

  await expect(app.field('Search')).toHaveValue('月');
});
