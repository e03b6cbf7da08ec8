import { expect, test } from './fixtures';
import { chooseRotatedJpeg } from './rotated-jpeg';

test('a cover with an EXIF rotation is stored upright', async ({ app, page }) => {
  await app.open('/days/new');
  await app.field('Title').fill('Trip');
  await chooseRotatedJpeg(app.button('Cover image'), { width: 60, height: 40 });
  await expect(app.button('Cover image').locator('img')).toBeVisible();
  await app.button('Save').click();

  await app.button(/^Trip, /).click();
  await expect(page.getByRole('img', { name: 'Cover image' })).toHaveJSProperty(
    'naturalHeight',
    60,
  );
  expect(await page.evaluate('dev.services.library.select("photo")')).toMatchObject([
    { width: 40, height: 60 },
  ]);
});

test('a saved memory shows its photo upright after a relaunch', async ({ app, page }) => {
  await app.open('/entries/snow', {
    seed: { entries: [{ id: 'snow', date: '2027-01-02', text: 'First snow' }] },
  });
  await app.button('Edit').click();
  await chooseRotatedJpeg(app.button('Add photos'));
  await expect(app.text('1 of 9')).toBeVisible();
  await app.button('Save').click();
  await expect(app.field('Memory')).toBeHidden();

  await app.relaunch('/entries/snow/photos/0');
  const photo = page.getByRole('img', { name: 'Photo 1 of 1' });
  await expect(photo).toBeInViewport();
  await expect(photo).toHaveJSProperty('naturalWidth', 1200);
  await expect(photo).toHaveJSProperty('naturalHeight', 1800);
});
