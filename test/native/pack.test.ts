import { describeEachPlatform, installApp, launchApp } from './rig';
import { PACK_PRODUCT_ID } from './support';

const UNAVAILABLE = 'The store is unavailable.';
const PENDING = 'Your purchase is pending.';
const OWNED = 'The Expansion Pack is yours.';

const readScreen = (app) => app.readTexts().join('\n');

function leaveAndReturn(app) {
  app.leave();
  app.open();
}

/** Opens the Paywall by saving a timeline named Travel. */
async function requestTimeline(platform) {
  const app = await launchApp(platform, 'timeline');
  app.tap('New timeline');
  app.type('Name', 'Travel');
  app.tap('Save');
  return app;
}

function buyPack(app, outcome = 'purchased') {
  app.device.store.outcome = outcome;
  app.tap('Buy');
}

function grantPack(app) {
  app.device.store.grantProduct(PACK_PRODUCT_ID);
  app.wait(1000);
}

describeEachPlatform((platform) => {
  test('a cancelled purchase leaves the Paywall unchanged', async () => {
    const app = await launchApp(platform, 'paywall');
    const initialScreen = readScreen(app);
    buyPack(app, 'user-cancelled');
    expect(readScreen(app)).toBe(initialScreen);
  });

  test.each([
    ['purchase-error', 'Check your payment method'],
    ['network-error', UNAVAILABLE],
    ['empty', "The purchase didn't go through."],
  ])('the purchase outcome %s shows "%s"', async (outcome, message) => {
    const app = await launchApp(platform, 'paywall');
    buyPack(app, outcome);
    expect(readScreen(app)).toContain(message);
  });

  test('blocked purchases are not called a connection problem', async () => {
    const app = await installApp(platform);
    app.device.store.isBlocked = true;
    app.open('paywall');
    expect(readScreen(app)).toContain("Purchases aren't allowed");
  });

  test('Retry loads the price after an outage', async () => {
    const app = await installApp(platform);
    app.device.network.isOffline = true;
    app.open('paywall');
    expect(readScreen(app)).toContain(UNAVAILABLE);
    app.device.network.isOffline = false;
    app.tap('Retry');
    expect(app.readTexts()).toContain('£4.99');
  });

  test('a purchase stays pending after a relaunch', async () => {
    const app = await launchApp(platform, 'paywall');
    buyPack(app, 'pending');
    app.relaunch('paywall');
    expect(readScreen(app)).toContain(PENDING);
  });

  test.each(['pending', 'network-error'])(
    'the timeline is created when the pack arrives after the outcome %s',
    async (outcome) => {
      const app = await requestTimeline(platform);
      buyPack(app, outcome);
      app.goBack();
      grantPack(app);
      expect(app.readTexts()).toContain('Travel');
    },
  );

  test('the timeline is created when the pack arrives while the Paywall is open', async () => {
    const app = await requestTimeline(platform);
    grantPack(app);
    app.tap('Done');
    expect(app.readTexts()).toContain('Travel');
  });

  test('closing the Paywall after a cancelled purchase withdraws the timeline', async () => {
    const app = await requestTimeline(platform);
    buyPack(app, 'user-cancelled');
    app.goBack();
    grantPack(app);
    expect(app.readTexts()).not.toContain('Travel');
  });

  test("buying the pack clears an editor's read-only error", async () => {
    const seed = {
      timelines: [{ id: 'travel', name: 'Travel', icon: 'airplane' }],
      entries: [{ id: 'kyoto', timelineId: 'travel', date: '2026-04-01' }],
    };
    const app = await launchApp(platform, 'entries/kyoto/edit', { seed });
    app.type('Memory', 'Kyoto');
    app.tap('Save');
    app.tap(/^Get the pack/);
    buyPack(app);
    expect(readScreen(app)).not.toContain('read-only');
  });

  test('a purchase that an earlier process left unfinished is finished at launch', async () => {
    const app = await installApp(platform);
    app.device.store.grantProduct(PACK_PRODUCT_ID);
    app.open();
    expect(app.device.store).toMatchObject({ isFinished: true, signInPromptCount: 0 });
  });

  test.each(['Buy', 'Restore'])('%s finds a purchase from another device', async (button) => {
    const app = await launchApp(platform, 'paywall');
    const otherApp = await installApp(platform);
    otherApp.device.store.grantProduct(PACK_PRODUCT_ID);
    app.device.store.purchase = otherApp.device.store.purchase;
    app.tap(button);
    expect(readScreen(app)).toContain(OWNED);
  });

  test('Restore reports an account without a purchase', async () => {
    const app = await launchApp(platform, 'paywall');
    app.tap('Restore');
    expect(readScreen(app)).toContain('No purchase was found');
  });

  test('Restore reports a missing connection', async () => {
    const app = await launchApp(platform, 'paywall');
    app.device.network.isOffline = true;
    app.tap('Restore');
    expect(readScreen(app)).toContain(UNAVAILABLE);
  });

  test('a refund after an approved purchase withdraws the pack on foreground', async () => {
    const app = await launchApp(platform, 'paywall');
    const initialScreen = readScreen(app);
    buyPack(app, 'pending');
    grantPack(app);
    app.device.store.revokePurchase();
    leaveAndReturn(app);
    expect(readScreen(app)).toBe(initialScreen);
  });
});

describe('ios', () => {
  test.each([
    ['paywall', 'Restore'],
    ['settings', 'Restore Purchases'],
  ])(
    'a cancelled or failed sign-in in %s says only that Restore did not finish',
    async (link, button) => {
      const app = await launchApp('ios', link);
      app.device.store.outcome = 'user-cancelled';
      app.tap(button);
      expect(readScreen(app)).toContain("Restore didn't finish.");
      expect(readScreen(app)).not.toContain(UNAVAILABLE);
    },
  );

  test('an Ask to Buy request expires after 24 hours', async () => {
    const app = await launchApp('ios', 'paywall');
    buyPack(app, 'pending');
    app.skipTo('2027-01-08T11:59:00Z');
    leaveAndReturn(app);
    expect(readScreen(app)).toContain(PENDING);
    app.skipTo('2027-01-08T12:01:00Z');
    leaveAndReturn(app);
    expect(readScreen(app)).not.toContain(PENDING);
  });
});

describe('android', () => {
  test('a lapsed payment is no longer pending', async () => {
    const app = await launchApp('android', 'paywall');
    buyPack(app, 'pending');
    app.device.store.revokePurchase();
    leaveAndReturn(app);
    expect(readScreen(app)).not.toContain(PENDING);
  });

  test('a second Buy reconnects to a disconnected billing service', async () => {
    const app = await launchApp('android', 'paywall');
    app.device.store.disconnect();
    buyPack(app);
    expect(readScreen(app)).toContain(UNAVAILABLE);
    buyPack(app);
    expect(readScreen(app)).toContain(OWNED);
  });
});
