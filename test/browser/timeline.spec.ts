import { addDays } from '@/domain/calendar/iso-date';

import { expect, test } from './fixtures';
import { DEFAULT_TIMELINE_PATH, getEntryCard } from './timeline-helpers';

// Entries 0–1 are in 2027, 2–123 in 2026 and the rest in 2025.
const LONG_TIMELINE = Array.from({ length: 200 }, (_, index) => ({
  date: addDays('2027-01-06', -3 * index),
  text: `Entry ${index}`,
}));
const seed = { entries: [...LONG_TIMELINE, { date: '2019-05-01', text: 'Moved in' }] };

const getStickyYear = (page) => page.getByRole('button', { name: /jump to a year/ }).first();

async function scrollUntilVisible(page, locator, deltaY) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, deltaY);
    await expect(locator.first()).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [0] });
}

test('scrolling pages through to the oldest entry', async ({ app, page }) => {
  await app.open(DEFAULT_TIMELINE_PATH, { seed });
  await expect(getStickyYear(page)).toContainText('2027');
  await scrollUntilVisible(page, getEntryCard(page, 'Moved in'), 1500);
  await expect(getStickyYear(page)).toContainText('2025');
});

test('the sticky year jumps to a year that has entries', async ({ app, page }) => {
  await app.open(DEFAULT_TIMELINE_PATH, { seed });
  await getStickyYear(page).click();
  await expect(page.getByRole('radio')).toHaveText(['2027', '2026', '2025', '2019']);
  await app.radio('2025').click();
  await expect(getEntryCard(page, 'Entry 124')).toBeInViewport({ ratio: 1 });
  await expect(getStickyYear(page)).toContainText('2025');
});

test('a timeline too short to scroll keeps the year of its top entry', async ({ app, page }) => {
  await app.open(DEFAULT_TIMELINE_PATH, { seed: { entries: seed.entries.slice(-2) } });
  await getStickyYear(page).click();
  const cardBeforeJump = await getEntryCard(page, 'Entry 199').elementHandle();
  await app.radio('2019').click();
  await cardBeforeJump.waitForElementState('hidden');
  await expect(getStickyYear(page)).toContainText('2025');
});

for (const date of ['2027-01-07', '2026-12-01', '2026-02-01']) {
  test(`a new memory dated ${date} is scrolled into view`, async ({ app, page }) => {
    await app.open(DEFAULT_TIMELINE_PATH, { seed });
    await app.button('Add a memory').click();
    await app.field('Memory').fill('Added');
    await page.getByRole('button', { name: /^Date,/ }).click();
    await app.field('Or type a date').fill(date);
    await app.button('Save').click();
    await expect(getEntryCard(page, 'Added')).toBeAttached();
    // Lets the list's deferred scroll corrections run.
    await page.clock.runFor(1000);
    await expect(getEntryCard(page, 'Added')).toBeInViewport({ ratio: 1 });
    await expect(getStickyYear(page)).toContainText(date.slice(0, 4));
  });
}

test('On This Day shows earlier years until it is turned off', async ({ app, page }) => {
  await app.open('/timeline', { seed: { entries: [{ date: '2024-01-07', text: 'Lighthouse' }] } });
  await expect(getEntryCard(page, 'Lighthouse')).toHaveAccessibleName(/^3 years ago/);
  await app.openTab('Settings');
  await page.getByRole('switch', { name: /^On This Day/ }).click();
  await app.openTab('Timeline');
  await expect(app.button('New timeline')).toBeVisible();
  await expect(getEntryCard(page, 'Lighthouse')).toHaveCount(0);
});

test('a tap outside a dialog asks before discarding a typed name', async ({ app, page }) => {
  await app.open('/timeline');
  await app.button('New timeline').click();
  await app.field('Name').fill('Travel');
  await page.mouse.click(5, 5);
  await app.button('Keep editing').click();
  await expect(app.field('Name')).toHaveValue('Travel');
});
