import { DEFAULT_TIMELINE_ID } from '@/domain/records/ids';

import { expect, test } from './fixtures';

test('the developer panel adds a memory that survives a reload', async ({ app, page }) => {
  await app.open(`/timeline/${DEFAULT_TIMELINE_ID}`, { knobs: { cloud: 'online' } });
  await app.button('Developer panel').click();
  await app.button('Tablet: Add a photo memory').click();
  await expect(app.text(/: done$/)).toBeVisible();
  await expect(app.button(/Taken on the tablet/)).toBeVisible();

  await page.reload();
  await expect(app.button(/Taken on the tablet/).locator('img')).toBeVisible();
});
