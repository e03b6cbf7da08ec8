import { expect, test } from './fixtures';

const RECORDS = {
  days: [
    { id: 'trip', title: 'Trip', date: '2027-01-17' },
    { id: 'wedding', title: 'Wedding', date: '2027-06-01' },
  ],
  moments: [{ id: 'tea', title: 'Tea', targetAt: '2027-01-07T15:30:00.000Z' }],
  goals: [{ id: 'read', title: 'Read' }],
};

async function openGallery(app) {
  await app.button('Developer panel').click();
  await app.button('Open the widget gallery').click();
}

const getWidget = (page, name) => page.getByRole('figure', { name });

for (const [widgetName, path, title] of [
  ['DaysWidget iOS systemSmall', '/days/trip', 'Trip'],
  ['MomentsWidget Android small', '/moments/tea', 'Tea'],
  ['OverviewWidget iOS systemLarge', '/goals/read', 'Read'],
]) {
  test(`${widgetName} opens ${path} from a cold start`, async ({ app, page }) => {
    await app.open('/settings', { seed: RECORDS });
    await openGallery(app);
    await getWidget(page, widgetName).getByText(title).click();
    await expect(page).toHaveURL(path);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
  });
}

test('each empty widget opens its editor from a cold start', async ({ app, page }) => {
  await app.open('/settings');
  for (const title of ['Days', 'Moments', 'Goals']) {
    await openGallery(app);
    await getWidget(page, `${title}Widget Android small`).click();
    await expect(page).toHaveURL(`/${title.toLowerCase()}/new`);
    await expect(app.field('Title')).toBeVisible();
  }
});

test('each list header opens its tab from a cold start', async ({ app, page }) => {
  await app.open('/settings', { seed: RECORDS });
  for (const title of ['Days', 'Moments', 'Goals']) {
    await openGallery(app);
    await getWidget(page, `${title}Widget iOS systemMedium`)
      .getByText(title, { exact: true })
      .click();
    await expect(page.getByRole('tab', { name: title, selected: true })).toBeVisible();
  }
});

test('the Android configuration screen selects the item of a small widget', async ({
  app,
  page,
}) => {
  await app.open('/settings', { seed: RECORDS });
  await openGallery(app);
  await app.button('Configure Days').click();
  await app.radio('Wedding, 145 days left').click();
  await expect(getWidget(page, 'DaysWidget Android small')).toContainText('Wedding');
});

test('a check-in from the Android widget appears in the Goals list', async ({ app, page }) => {
  await app.open('/goals', { seed: RECORDS });
  await openGallery(app);
  await getWidget(page, 'GoalsWidget Android medium').getByLabel('Check in: Read').click();
  await app.button('Close the gallery').click();
  await expect(page.getByRole('checkbox', { name: 'Check in: Read' })).toBeChecked();
});
