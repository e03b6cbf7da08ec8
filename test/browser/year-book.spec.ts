import { expect, test } from './fixtures';

const photoIds = Array.from({ length: 9 }, (_, index) => `photo-${index}`);
const seed = {
  photos: photoIds.map((id) => ({ id })),
  entries: [
    { date: '2026-02-17', text: '春节快乐 🥟 <img src="/missing.png">', photoIds },
    { date: '2026-06-01', text: 'w'.repeat(5000) },
  ],
};

test('every photo of the book decodes, and nothing exceeds the page width', async ({
  app,
  page,
}) => {
  await app.open('/export', { seed });
  await app.button('Save PDF').click();
  const book = page.frameLocator('#print-frame');
  const readImageWidths = () =>
    book.locator('img').evaluateAll((images) => images.map((image) => image.naturalWidth));

  await expect(book.locator('img')).toHaveCount(photoIds.length + 1);
  await expect.poll(readImageWidths).not.toContain(0);
  expect(await book.locator('body').evaluate((body) => body.scrollWidth - body.clientWidth)).toBe(
    0,
  );
});

test('a page holds two short memories with a photo each', async ({ app, page, context }) => {
  const entries = photoIds
    .slice(0, 4)
    .map((id) => ({ date: '2026-06-01', text: 'Picnic', photoIds: [id] }));
  await app.open('/export', { seed: { ...seed, entries } });
  await app.button('Save PDF').click();
  const html = await page.locator('#print-frame').getAttribute('srcdoc');
  const bookPage = await context.newPage();
  await bookPage.setContent(html);
  const pdf = await bookPage.pdf({ preferCSSPageSize: true });

  // The cover, and two pages of memories.
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(3);
});
