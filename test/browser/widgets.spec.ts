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

test('each list header opens its tab from a cold start', async ({ app, page }) => {
  await app.open('/settings', { seed: RECORDS });
  for (const title of ['Days', 'Moments', 'Goals']) {
    await openGallery(app);
    await getWidget(page, `${title}Widget iOS systemLarge`)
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
