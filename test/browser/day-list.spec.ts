import { dragByTouch, getCard, readCardTitles } from './days-helpers';
import { expect, test } from './fixtures';

test.use({ hasTouch: true });

const THREE_DAYS = [
  { title: 'Wedding', date: '2020-06-01' },
  { title: 'Visa', date: '2027-04-30' },
  { title: 'Trip', date: '2027-01-17' },
];

test('a swipe reveals Delete, which Undo reverses', async ({ app, page }) => {
  await app.open('/days', { seed: { days: THREE_DAYS } });
  await dragByTouch(getCard(page, 'Visa'), { deltaX: -170 });
  await app.button('Delete').tap();
  await expect.poll(() => readCardTitles(page)).toEqual(['Wedding', 'Trip']);

  await app.button('Undo').tap();
  await expect.poll(() => readCardTitles(page)).toEqual(['Wedding', 'Visa', 'Trip']);
});

test('a tap on a swiped row closes it without opening the Day', async ({ app, page }) => {
  await app.open('/days', { seed: { days: THREE_DAYS } });
  await dragByTouch(getCard(page, 'Visa'), { deltaX: -170 });
  const { y, height } = await app.button('Archive').boundingBox();

  await page.touchscreen.tap(40, y + height / 2);

  await expect(app.button('Archive')).toHaveCount(0);
  await expect(page).toHaveURL(/\/days$/);
});

test('the long-press menu pins a Day', async ({ app, page }) => {
  await app.open('/days', { seed: { days: THREE_DAYS } });
  await getCard(page, 'Trip').hover();
  await page.mouse.down();
  await expect(app.button('Pin')).toBeVisible();
  await page.mouse.up();
  await app.button('Pin').click();
  await expect.poll(() => readCardTitles(page)).toEqual(['Trip', 'Wedding', 'Visa']);
});

test('a newly added Day can be dragged to the end by its handle', async ({ app, page }) => {
  await app.open('/days', { seed: { days: THREE_DAYS.slice(1) } });
  await expect(getCard(page, 'Trip')).toBeVisible();
  await app.button('Add a day').click();
  await app.field('Title').fill('Wedding');
  await app.button('Save').click();
  await expect(getCard(page, 'Wedding')).toBeVisible();
  await dragByTouch(page.getByTestId('drag-handle').first(), { deltaY: 190 });
  await expect
    .poll(() =>
      page.evaluate('dev.services.library.all("SELECT title FROM days ORDER BY sortIndex")'),
    )
    .toEqual([{ title: 'Visa' }, { title: 'Trip' }, { title: 'Wedding' }]);
  expect(await readCardTitles(page)).toEqual(['Visa', 'Trip', 'Wedding']);
});

test('sorting by soonest keeps the manual order for later', async ({ app, page }) => {
  await app.open('/days', { seed: { days: THREE_DAYS } });
  await app.button('More').click();
  await app.button('Sort by soonest').click();
  await expect.poll(() => readCardTitles(page)).toEqual(['Trip', 'Visa', 'Wedding']);

  await app.button('More').click();
  await app.button('Sort in my own order').click();
  await expect.poll(() => readCardTitles(page)).toEqual(['Wedding', 'Visa', 'Trip']);
});

for (const daySort of ['own', 'soonest']) {
  test(`a new Day is scrolled into view in the ${daySort} order`, async ({ app, page }) => {
    const days = Array.from({ length: 80 }, (_, index) => ({
      title: `Day ${index}`,
      date: '2027-03-01',
    }));
    await app.open('/days', { seed: { days }, settings: { daySort } });
    await app.relaunch();
    await dragByTouch(getCard(page, 'Day 5'), { deltaY: -450 });
    await expect(getCard(page, 'Day 0')).not.toBeInViewport();
    await app.button('Add a day').click();
    await app.field('Title').fill('Graduation');
    await app.field('Or type a date').fill('1 July 2030');
    await app.button('Save').click();
    await expect(getCard(page, 'Graduation')).toBeInViewport({ ratio: 1 });
  });
}

test('counts roll over at midnight', async ({ app, page }) => {
  await app.open('/days', {
    now: '2026-12-23T12:00:00Z',
    seed: { days: [{ title: 'Christmas', date: '2026-12-25' }] },
  });
  await expect(getCard(page, 'Christmas, 2 days left')).toBeVisible();
  await page.clock.fastForward('12:00:01');
  await expect(getCard(page, 'Christmas, 1 day left')).toBeVisible();
});

test('a new Day takes the selected category', async ({ app, page }) => {
  await app.open('/days', { seed: { categories: [{ name: 'Family' }], days: THREE_DAYS } });
  await app.radio('Family').click();
  await app.button('Add a day').click();
  await app.field('Title').fill('Reunion');
  await app.button('Save').click();
  await expect.poll(() => readCardTitles(page)).toEqual(['Reunion']);
});

test('deleting the selected category returns the list to All', async ({ app, page }) => {
  const days = [...THREE_DAYS, { title: 'Reunion', date: '2027-02-06', categoryId: 'family' }];
  await app.open('/days', { seed: { categories: [{ id: 'family', name: 'Family' }], days } });
  await app.radio('Family').click();
  await app.button('Manage Categories').click();
  await app.button('Delete Family').click();
  await app.button('Delete').click();
  await expect(app.text('No categories yet')).toBeVisible();
  await app.button('Back').click();
  await expect.poll(() => readCardTitles(page)).toEqual(['Wedding', 'Visa', 'Trip', 'Reunion']);
});
