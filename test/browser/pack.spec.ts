import { expect, test } from './fixtures';
import { getEntryCard, getTimelineTile } from './timeline-helpers';

const LONG_PRESS = { delay: 900 };

const WITH_TRAVEL_TIMELINE = {
  knobs: { packOwned: true },
  seed: {
    timelines: [{ id: 'travel', name: 'Travel' }],
    entries: [
      { id: 'kyoto', timelineId: 'travel', date: '2026-04-01', text: 'Kyoto' },
      { timelineId: 'travel', date: '2026-04-03', text: 'Nara' },
    ],
  },
};

async function openOwnedTimelines(app, page) {
  await app.open('/timeline', WITH_TRAVEL_TIMELINE);
  await expect(getTimelineTile(page, 'Travel')).toContainText('Latest');
}

async function submitNewTimeline(app, name) {
  await app.button('New timeline').click();
  await app.field('Name').fill(name);
  await app.button('Save').click();
}

const setStoreBehavior = (page, behavior) =>
  page.evaluate(`dev.ports.billing.behavior.set('${behavior}')`);

async function clickInDevPanel(app, buttonName) {
  await app.button('Developer panel').click();
  await app.button(buttonName).click();
  await app.button('Developer panel').click();
}

test('acceptance 7: deleting a timeline with Move puts its entries in Default', async ({
  app,
  page,
}) => {
  await openOwnedTimelines(app, page);
  await getTimelineTile(page, 'Travel').click(LONG_PRESS);
  await app.button('Delete').click();
  await expect(app.text('Delete all entries')).toBeVisible();
  await app.text('Move entries to Default').click();

  await expect(getTimelineTile(page, 'Travel')).toHaveCount(0);
  await getTimelineTile(page, 'Default Timeline').click();
  await expect(getEntryCard(page, 'Kyoto')).toBeVisible();
  await expect(getEntryCard(page, 'Nara')).toBeVisible();
});

test('acceptance 8: a second timeline opens the Paywall and is created after the purchase', async ({
  app,
  page,
}) => {
  await app.open('/timeline', { knobs: { store: 'stalls' } });
  await submitNewTimeline(app, 'Travel');
  await expect(app.text('$4.99')).toBeVisible();
  await app.button('Buy').click();
  await expect(app.button('Buy')).toHaveAttribute('aria-busy', 'true');
  await setStoreBehavior(page, 'succeeds');

  await getTimelineTile(page, 'Travel').click();
  await expect(app.text('Record your first memory')).toBeVisible();
});

test('an unavailable store and a failed purchase are reported and change nothing', async ({
  app,
  page,
}) => {
  await app.open('/timeline', { knobs: { store: 'offline' } });
  await submitNewTimeline(app, 'Travel');
  await expect(app.text('The store is unavailable')).toBeVisible();
  await setStoreBehavior(page, 'fails');
  await app.button('Retry').click();
  await app.button('Buy').click();
  await expect(app.text("The purchase didn't go through")).toBeVisible();

  await app.button('Close').click();
  await expect(getTimelineTile(page, 'Default Timeline')).toBeVisible();
  await expect(getTimelineTile(page, 'Travel')).toHaveCount(0);
});

test('a pending purchase creates the timeline when it is approved', async ({ app, page }) => {
  await app.open('/timeline', { knobs: { store: 'pending' } });
  await submitNewTimeline(app, 'Travel');
  await app.button('Buy').click();
  await expect(app.text('Your purchase is pending')).toBeVisible();
  await app.button('Close').click();

  await clickInDevPanel(app, 'Approve pending purchase');
  await expect(getTimelineTile(page, 'Travel')).toBeVisible();
});

test('a refund makes a timeline read-only until the pack is bought again', async ({
  app,
  page,
}) => {
  await openOwnedTimelines(app, page);
  await clickInDevPanel(app, 'Refund');
  await expect(getTimelineTile(page, 'Travel')).toContainText('Read-only');
  await getTimelineTile(page, 'Travel').click();
  await expect(getEntryCard(page, 'Nara')).toBeVisible();
  await expect(app.button('Add a memory')).toHaveCount(0);
  await getEntryCard(page, 'Kyoto').click();
  await expect(app.button('Studio')).toBeVisible();
  await expect(app.button('Edit')).toHaveCount(0);

  await app.text('Get the pack').click();
  await app.button('Buy').click();
  await app.button('Timeline, Travel').click();
  await app.button('Default Timeline').click();
  await expect(app.button('Timeline, Default Timeline')).toBeVisible();
});

test('a timeline is renamed from its long-press menu', async ({ app, page }) => {
  await openOwnedTimelines(app, page);
  await getTimelineTile(page, 'Travel').click(LONG_PRESS);
  await app.button('Edit').click();
  await app.field('Name').fill('  Japan ');
  await app.button('Save').click();
  await expect(getTimelineTile(page, 'Japan')).toBeVisible();
});

test('Restore in Settings recovers a purchase', async ({ app, page }) => {
  await app.open('/settings', { knobs: { packOwned: true, store: 'offline' } });
  await expect(app.button('Expansion Pack, Not purchased')).toBeVisible();
  await setStoreBehavior(page, 'succeeds');
  await app.button('Restore Purchases').click();
  await expect(app.text('The Expansion Pack is yours')).toBeVisible();
  await expect(app.button('Expansion Pack, Owned')).toBeVisible();
});
