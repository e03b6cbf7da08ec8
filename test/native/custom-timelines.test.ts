import { installApp, launchApp } from './rig';
import { PACK_PRODUCT_ID } from './support';

const seed = {
  timelines: [{ id: 'travel', name: 'Travel' }],
  entries: [
    { timelineId: 'travel', date: '2026-04-01', text: 'Kyoto' },
    { timelineId: 'travel', date: '2026-04-02', text: 'Secret', state: 'archived' },
  ],
};

async function launchWithPack() {
  const app = await installApp('android', { seed });
  app.device.store.grantProduct(PACK_PRODUCT_ID);
  app.open('timeline');
  return app;
}

function submitNewTimeline(app, name) {
  app.tap('New timeline');
  app.type('Name', name);
  app.tap('Save');
}

test('a timeline is renamed from its long-press menu', async () => {
  const app = await launchWithPack();
  app.longPress(/^Travel, /);
  app.tap('Edit');
  app.type('Name', '  Japan ');
  app.tap('Save');

  expect(app).toShow(/^Japan, /);
});

test.each(['TRAVEL ', 'Default Timeline'])('the repeated name "%s" is refused', async (name) => {
  const app = await launchWithPack();
  submitNewTimeline(app, name);

  expect(app).toShow(/That name is in use already/);
});

test('deleting a timeline mentions its archived memories', async () => {
  const app = await launchWithPack();
  app.longPress(/^Travel, /);
  app.tap('Delete');

  expect(app).toShow(/^It also has 1 memory in the Archive/);
});

test.each([/^Delete all entries/, /^Move entries/])('%s can be undone', async (choice) => {
  const app = await launchWithPack();
  app.longPress(/^Travel, /);
  for (const label of ['Delete', choice]) app.tap(label);
  expect(app).not.toShow(/^Travel, /);

  app.tap('Undo');
  expect(app).toShow(/^Travel, 1 memory/);
});

test('a pending purchase creates the timeline when it is approved', async () => {
  const app = await launchApp('android', 'timeline');
  app.device.store.outcome = 'pending';
  submitNewTimeline(app, 'Travel');
  app.tap('Buy');
  expect(app).toShow(/Your purchase is pending/);

  app.tap('Close');
  app.device.store.approvePendingPurchase();
  app.wait(1000);
  expect(app).toShow(/^Travel, /);
});

test('a refund makes a timeline read-only until the pack is bought again', async () => {
  const app = await launchWithPack();
  app.leave();
  app.device.store.revokePurchase();
  app.open();
  expect(app).toShow(/Read-only/);
  app.tap(/^Travel, /);
  expect(app).not.toShow('Add a memory');
  app.tap(/, Kyoto/);
  expect(app).toShow('Studio');
  expect(app).not.toShow('Edit');

  for (const label of [/Get the pack/, 'Buy', 'Timeline, Travel', 'Default Timeline']) {
    app.tap(label);
  }
  expect(app).toShow('Timeline, Default Timeline');
});

test('Restore in Settings recovers a purchase', async () => {
  const app = await installApp('android');
  const { store } = app.device;
  store.grantProduct(PACK_PRODUCT_ID);
  const { purchase } = store;
  store.purchase = null;
  app.open('settings');
  expect(app).toShow('Expansion Pack, Not purchased');

  store.purchase = purchase;
  app.tap('Restore Purchases');
  expect(app).toShow(/The Expansion Pack is yours/);
  expect(app).toShow('Expansion Pack, Owned');
});
