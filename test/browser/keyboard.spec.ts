import { expect, test } from './fixtures';

const days = [
  { title: 'Trip', date: '2027-01-17' },
  { title: 'Exam', date: '2027-02-01' },
];

test.use({ viewport: { width: 1024, height: 768 } });

/** Presses Tab `pressCount` times, and returns the first phrase of each focused control's name. */
async function collectTabStops(page, pressCount) {
  const names = [];
  while (names.length < pressCount) {
    await page.keyboard.press('Tab');
    names.push(await page.evaluate(() => document.activeElement.ariaLabel?.split(',')[0]));
  }
  return names;
}

test('Tab moves through the list, the detail and then the tab bar', async ({ app, page }) => {
  await app.open('/days', { seed: { days } });
  await app.button('Studio').waitFor();
  await page.getByRole('button', { name: /^Trip/ }).focus();
  const expected = [
    'Exam',
    'Add a day',
    'Delete',
    'Share',
    'Send as a calendar event',
    'Studio',
    'Edit',
    'Archive',
    'Days',
  ];

  expect(await collectTabStops(page, expected.length)).toEqual(expected);
});

test('Tab skips the controls of a hidden tab', async ({ app, page }) => {
  await app.open('/days', { seed: { days } });
  await app.openTab('Settings');
  await app.openTab('Days');
  await app.button('Archive').focus();

  expect(await collectTabStops(page, 1)).toEqual(['Days']);
});

test('Space toggles a switch', async ({ app, page }) => {
  await app.open('/settings');
  const batterySaver = page.getByRole('switch', { name: /^Battery Saver/ });

  await batterySaver.press('Space');

  await expect(batterySaver).toBeChecked();
});

test('Tab stays inside an open dialog', async ({ app, page }) => {
  await app.open('/categories', { seed: { categories: [{ name: 'Work' }] } });
  await app.button('Delete Work').press('Enter');
  await page.getByRole('dialog').waitFor();

  expect(await collectTabStops(page, 3)).toEqual(['Cancel', 'Delete', 'Cancel']);
});

test('Escape closes a dialog', async ({ app, page }) => {
  await app.open('/days');
  await app.button('More').press('Enter');
  await page.getByRole('dialog').waitFor();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
});
