import { expect, test } from './fixtures';

/** Past `Pressable`'s long-press delay, but short enough for the release to produce a click. */
const HOLD_MS = 560;

test.use({ hasTouch: true });

test('releasing a long press does not press the menu that it opened', async ({ app, page }) => {
  await app.open('/days', { seed: { days: [{ title: 'Trip', date: '2027-06-17' }] } });
  const { x, y } = await page
    .getByRole('button', { name: /^Trip, / })
    .last()
    .boundingBox();
  const session = await page.context().newCDPSession(page);

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + 100, y: y + 30 }],
  });
  await page.waitForTimeout(HOLD_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await page.waitForTimeout(HOLD_MS);

  await expect(page.getByRole('dialog', { name: 'Trip' })).toBeVisible();
});
