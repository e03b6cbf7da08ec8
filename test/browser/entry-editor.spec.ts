import { chooseFiles } from './file-chooser';
import { expect, test } from './fixtures';
import { createRotatedJpeg } from './rotated-jpeg';
import { DEFAULT_TIMELINE_PATH, getEntryCard, getTimelineTile } from './timeline-helpers';

async function pickPhotos(app, page, photoCount) {
  const buffer = await createRotatedJpeg(page);

  const files = Array.from({ length: photoCount }, (_, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await chooseFiles(app.button('Add photos'), files);
}

test('a saved memory shows its photos upright after a relaunch', async ({ app, page }) => {
  await app.open(DEFAULT_TIMELINE_PATH);
  await expect(app.text('Record your first memory')).toBeVisible();
  await app.button('Add a memory').click();
  await app.field('Memory').fill('First snow');
  await pickPhotos(app, page, 2);
  await expect(app.text('2 of 9')).toBeVisible();
  await app.button('Save').click();
  await expect(getEntryCard(page, 'First snow')).toHaveCount(1);

  await app.relaunch(DEFAULT_TIMELINE_PATH);
  await getEntryCard(page, 'First snow, 2 photos').click();
  await app.button('Photo 1 of 2').click();
  await app.button('Next photo').click();
  const photo = page.getByRole('img', { name: 'Photo 2 of 2' });
  await expect(photo).toBeInViewport();
  await expect(photo).toHaveJSProperty('naturalWidth', 1200);
  await expect(photo).toHaveJSProperty('naturalHeight', 1800);
});

test('a tenth photo is left out with a notice', async ({ app, page }) => {
  await app.open('/entries/new');
  await pickPhotos(app, page, 10);
  await expect(app.text('There was no room for 1 of the photos')).toBeVisible();
  await expect(app.text('9 of 9')).toBeVisible();
  await expect(app.button('Add photos')).toHaveCount(0);
});

test('an empty memory is refused at its field', async ({ app }) => {
  await app.open('/entries/new?date=2027-02-30&timelineId=missing');
  await app.button('Save').click();
  await expect(app.text('Write something or add a photo')).toBeVisible();
});

test('a draft with a photo survives the app being killed', async ({ app, page }) => {
  await app.open('/entries/new');
  await pickPhotos(app, page, 1);
  await expect(app.text('1 of 9')).toBeVisible();
  await app.field('Memory').fill('First snow');
  await expect
    .poll(() => page.evaluate('dev.services.library.all("SELECT form FROM drafts")'))
    .toEqual([{ form: expect.stringContaining('First snow') }]);

  await app.relaunch('/timeline');
  await app.button('Continue').click();
  await expect(app.field('Memory')).toHaveValue('First snow');
  await app.button('Save').click();
  await getTimelineTile(page, 'Default Timeline').click();
  await expect(getEntryCard(page, 'First snow, 1 photo').locator('img')).toBeVisible();
});
