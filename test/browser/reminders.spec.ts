import { expect, test } from './fixtures';

const DENIED_NOTICE = 'Notifications are off — open Settings';
const READING_GOAL = { id: 'read', title: 'Read', reminderTime: '21:00' };
const TRIP = { id: 'trip', title: 'Trip', date: '2027-01-08' };

const getBanner = (page) => page.getByRole('complementary', { name: 'Notification' });
const getDevPanel = (page) => page.getByRole('complementary', { name: 'Developer panel' });

function waitForPendingCount(page, count) {
  return expect.poll(() => page.evaluate('dev.ports.notifier.pending()')).toHaveLength(count);
}

async function advanceClockTo(page, instant) {
  await page.clock.fastForward(Date.parse(instant) - (await page.evaluate('Date.now()')));
}

test("a Moment's reminder shows a banner and plays its sound", async ({ app, page }) => {
  const moment = { title: 'Tea', targetAt: '2027-01-07T12:01:30.000Z', sound: 'marimba' };
  await app.open('/days', { seed: { moments: [moment] } });
  await app.openTab('Moments');
  await waitForPendingCount(page, 1);

  const soundRequest = page.waitForRequest(/moment_/);
  await advanceClockTo(page, moment.targetAt);
  await expect(getBanner(page)).toHaveText("Tea It's time.");
  expect((await soundRequest).url()).toContain('moment_marimba');
});

test("acceptance 4: a check-in at 20:00 raises the streak and removes today's reminder", async ({
  app,
  page,
}) => {
  await app.open('/goals', {
    now: '2027-01-07T20:00Z',
    seed: {
      goals: [{ ...READING_GOAL, startDate: '2027-01-06' }],
      checkIns: [{ goalId: 'read', day: '2027-01-06' }],
    },
  });
  await waitForPendingCount(page, 60);
  await page.getByLabel('Check in: Read').click();
  await expect(page.getByLabel(/2 day streak/)).toBeVisible();

  await app.openTab('Settings');
  await app.button('Upcoming reminders, 60').click();
  await expect(page.getByRole('heading', { name: /Today|Jan 2027/ }).first()).toHaveText(
    'Fri, 8 Jan 2027',
  );
  await advanceClockTo(page, '2027-01-07T21:00:01Z');
  expect(await page.evaluate('dev.ports.notifier.getPresented()')).toEqual([]);
});

test('acceptance 6: Do Not Disturb moves a 23:00 reminder to 07:00', async ({ app, page }) => {
  await app.open('/settings', {
    seed: { moments: [{ title: 'Launch', targetAt: '2027-01-07T23:00:00.000Z' }] },
  });
  await page.getByRole('switch', { name: 'Do Not Disturb' }).click();
  await app.button('Upcoming reminders, 1').click();
  await expect(page.getByRole('button', { name: /^Launch 07:00/ })).toContainText(
    'Moved from 23:00 by Do Not Disturb',
  );

  await advanceClockTo(page, '2027-01-08T06:59Z');
  await expect(getBanner(page)).toBeHidden();
  await advanceClockTo(page, '2027-01-08T07:00Z');
  await expect(getBanner(page)).toHaveText('Launch Reached yesterday at 23:00:00');
});

test('the Day reminder time in Settings changes the upcoming list', async ({ app, page }) => {
  await app.open('/settings', { seed: { days: [TRIP] } });
  await page.getByLabel('Day reminders at').fill('18:30');
  await app.button('Upcoming reminders, 1').click();
  await expect(page.getByRole('button', { name: /^Trip 18:30/ })).toBeVisible();
});

test('the master switch empties the upcoming list', async ({ app, page }) => {
  await app.open('/settings', { seed: { days: [TRIP] } });
  await expect(app.button('Upcoming reminders, 1')).toBeVisible();
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await app.button('Upcoming reminders, 0').click();
  await expect(app.text('Nothing is scheduled')).toBeVisible();
});

test('"Send a test" delivers a banner', async ({ app, page }) => {
  await app.open('/reminders');
  await app.button('Send a test').click();
  await waitForPendingCount(page, 1);
  await page.clock.fastForward(5000);
  await expect(getBanner(page)).toContainText('Test reminder');
});

test('a Goal saved without permission is scheduled once it is granted', async ({ app, page }) => {
  await app.open('/goals/new', { knobs: { notificationPermission: 'denied' } });
  await app.field('Title').fill('Read');
  await page.getByRole('switch', { name: 'Reminder' }).click();
  await expect(app.button(DENIED_NOTICE)).toBeVisible();
  await app.button('Save').click();

  await app.openTab('Settings');
  await expect(app.button('Upcoming reminders, 0')).toBeVisible();
  await app.button(DENIED_NOTICE).click();
  await getDevPanel(page).getByLabel('Notification permission').selectOption('granted');
  await expect(app.button('Upcoming reminders, 60')).toBeVisible();
  await expect(app.button(DENIED_NOTICE)).toBeHidden();
});

test('a tap from a cold start opens the item above its list', async ({ app, page }) => {
  await app.open('/settings', { seed: { days: [TRIP] } });
  await app.button('Developer panel').click();
  await app.button('Advance to the next reminder').click();
  await app.button('Tap from a cold start').click();
  await expect(page).toHaveURL(/\/days\/trip$/);
  await app.button('Back').click();
  await expect(page).toHaveURL(/\/days$/);
});

test('a tap during an edit keeps the unsaved text', async ({ app, page }) => {
  await app.open('/goals/new', { seed: { goals: [READING_GOAL] } });
  await app.field('Title').fill('Unsaved');
  await waitForPendingCount(page, 60);
  await advanceClockTo(page, '2027-01-07T21:00Z');
  await getBanner(page).getByRole('button', { name: /^Read/ }).click();
  await expect(page).toHaveURL(/\/goal\/read$/);
  await app.button('Back').click();
  await expect(app.field('Title')).toHaveValue('Unsaved');
});

test('"Check in" pressed the next morning checks the day of the reminder', async ({
  app,
  page,
}) => {
  await app.open('/days', { seed: { goals: [READING_GOAL] } });
  await waitForPendingCount(page, 60);
  await advanceClockTo(page, '2027-01-08T07:00Z');
  await getBanner(page).getByRole('button', { name: 'Check in' }).click();
  await expect(app.text('Checked in for Thursday 7 January')).toBeVisible();
  await expect(page).toHaveURL(/\/goals\/read$/);
  expect(await page.evaluate('dev.services.library.select("checkIn")')).toMatchObject([
    { day: '2027-01-07' },
  ]);
});
