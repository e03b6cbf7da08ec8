import { expect, test } from './fixtures';
import { chooseRotatedJpeg, ROTATED_JPEG_TOP_COLOR } from './rotated-jpeg';
import { exportImage, getMaxEdgeContrast, locateColor } from './studio-helpers';

const TEAL = '#086F91';
const ROSE = '#B52F5B';
const STUDIO_PATH = '/studio/day/trip';
const TRIP = { id: 'trip', title: 'Trip', date: '2027-01-17' };
const WITH_TRIP = { seed: { days: [TRIP] } };

const getPreview = (page) => page.getByRole('img', { name: /^Card preview/ });

test('a new text colour is in the pixels of the saved image', async ({ app, page }) => {
  await app.open('/days/trip', WITH_TRIP);
  await app.button('Studio').click();
  await app.radio('Rose').click();
  const image = await exportImage(app.button('Save to Photos'));

  expect(image.width).toBeGreaterThanOrEqual(1080);
  expect(locateColor(image, ROSE).area).toBeGreaterThan(0.02);
  expect(locateColor(image, TEAL).area).toBe(0);
  await expect(app.text('Saved to Photos')).toBeVisible();
  await expect(getPreview(page)).toHaveAccessibleName(/Trip, 10 days left/);
});

test('a detail shares its card in the stored style with one tap', async ({ app }) => {
  await app.open('/days/trip', WITH_TRIP);
  await app.button('Studio').click();
  await app.radio('Left').click();
  await app.radio('Rose').click();
  await app.button('Back').click();
  await expect(app.button('Studio')).toBeVisible();

  const image = await exportImage(app.button('Share'));
  expect(locateColor(image, ROSE).x).toBeLessThan(0.35);
});

test('a story is exported at 9:16', async ({ app }) => {
  await app.open(STUDIO_PATH, WITH_TRIP);
  await app.radio('Story 9:16').click();
  const { width, height } = await exportImage(app.button('Share'));
  expect(width * 16).toBe(height * 9);
});

test('the details of Moments, entries and Goals share their cards', async ({ app }) => {
  const seed = {
    moments: [{ id: 'tea', title: 'Tea', targetAt: '2027-01-17T07:25:00.000Z' }],
    entries: [{ id: 'snow', date: '2027-01-02', text: 'Snow '.repeat(1000) }],
    goals: [{ id: 'read', title: 'Read' }],
  };
  await app.open('/days', { seed });
  for (const path of ['/moments/tea', '/entries/snow', '/goals/read']) {
    await app.relaunch(path);
    const image = await exportImage(app.button('Share'));
    expect(locateColor(image, TEAL).area, path).toBeGreaterThan(0.002);
  }
});

test('a card shows its photo upright', async ({ app, page }) => {
  await app.open('/entries/snow/edit', {
    seed: { entries: [{ id: 'snow', date: '2027-01-02', text: 'First snow' }] },
  });
  await chooseRotatedJpeg(app.button('Add photos'));
  await expect(page.locator('img[src^="blob:"]')).toBeVisible();
  await app.button('Save').click();
  await expect(app.field('Memory')).toBeHidden();

  await app.relaunch('/entries/snow');
  const topHalf = locateColor(await exportImage(app.button('Share')), ROTATED_JPEG_TOP_COLOR);
  expect(topHalf.x).toBeCloseTo(0.5, 1);
  expect(topHalf.y).toBeLessThan(0.2);
});

test('the card ignores the text size and appearance settings', async ({ app, page }) => {
  // The detail's Share button stays in place. A subpixel move changes the browser's antialiasing.
  await app.open('/days/trip', WITH_TRIP);
  const defaultImage = await exportImage(app.button('Share'));
  await page.evaluate('dev.services.settings.update({ textScale: 1.3, appearance: "dark" })');
  const largeTextImage = await exportImage(app.button('Share'));
  expect(largeTextImage.data.equals(defaultImage.data)).toBe(true);
});

test.describe('at a fractional pixel ratio', () => {
  test.use({ deviceScaleFactor: 1.75 });

  test('the image is rendered at full size, not upscaled', async ({ app }) => {
    await app.open(STUDIO_PATH, WITH_TRIP);
    await app.radio('Black').click();
    const image = await exportImage(app.button('Share'));
    expect(image.width).toBeGreaterThanOrEqual(1440);
    expect(getMaxEdgeContrast(image)).toBeGreaterThan(190);
  });
});
