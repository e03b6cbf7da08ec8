import { createTestBilling } from '@/test/support/ports/billing';

import { createExpoIapDouble } from './expo-iap-double';

function createLocalSubject() {
  const billing = createTestBilling();
  return { billing, store: billing };
}

function createAdapterSubject(platform) {
  const { moduleExports, controls } = createExpoIapDouble(platform);
  jest.resetModules();
  jest.doMock('expo-iap', () => moduleExports);
  return { billing: jest.requireActual('@/lib/billing').createBilling(), store: controls };
}

describe.each([
  ['the local Billing', createLocalSubject],
  ['the expo-iap adapter on iOS', () => createAdapterSubject('ios')],
  ['the expo-iap adapter on Android', () => createAdapterSubject('android')],
])('%s', (_name, createSubject) => {
  let billing;
  let store;
  beforeEach(() => {
    ({ billing, store } = createSubject());
  });

  test('getPrice returns the formatted price', async () => {
    expect(await billing.getPrice()).toBe('$4.99');
  });

  test('a purchase grants the entitlement', async () => {
    expect(await billing.buy()).toBe('owned');
    await billing.finishPurchases();
    expect(await billing.entitlement()).toBe('owned');
  });

  test('buying an owned pack returns owned', async () => {
    await billing.buy();
    expect(await billing.buy()).toBe('owned');
  });

  test('a cancelled purchase grants nothing', async () => {
    store.behavior.set('cancels');
    expect(await billing.buy()).toBe('cancelled');
    expect(await billing.entitlement()).toBe('none');
  });

  test('a failed purchase rejects and grants nothing', async () => {
    store.behavior.set('fails');
    await expect(billing.buy()).rejects.toThrow();
    expect(await billing.entitlement()).toBe('none');
  });

  test('a pending purchase does not grant the entitlement', async () => {
    store.behavior.set('pending');
    expect(await billing.buy()).toBe('pending');
    await billing.finishPurchases();
    expect(await billing.entitlement()).not.toBe('owned');
  });

  test('approving a pending purchase emits an update with the pack owned', async () => {
    store.behavior.set('pending');
    await billing.buy();
    const update = new Promise((resolve) => billing.onPurchaseUpdate(resolve));
    store.approvePendingPurchase();
    await update;
    expect(await billing.entitlement()).toBe('owned');
  });

  test('restore finds an earlier purchase', async () => {
    await billing.buy();
    expect(await billing.restore()).toBe('owned');
  });

  test('restore returns none without a purchase', async () => {
    expect(await billing.restore()).toBe('none');
  });

  test('a refund removes the entitlement', async () => {
    await billing.buy();
    store.refundPurchase();
    expect(await billing.entitlement()).toBe('none');
  });

  test('a refunded pack can be bought again', async () => {
    await billing.buy();
    store.refundPurchase();
    await billing.buy();
    expect(await billing.entitlement()).toBe('owned');
  });

  test.each(['getPrice', 'buy', 'restore', 'entitlement'])('%s rejects offline', async (method) => {
    store.behavior.set('offline');
    await expect(billing[method]()).rejects.toThrow();
  });

  test('calls succeed again after an outage', async () => {
    await billing.buy();
    store.behavior.set('offline');
    await expect(billing.entitlement()).rejects.toThrow();
    store.behavior.set('succeeds');
    expect(await billing.entitlement()).toBe('owned');
  });
});

describe.each(['ios', 'android'])('transactions on %s', (platform) => {
  test('a purchase stays unfinished until finishPurchases', async () => {
    const { billing, store } = createAdapterSubject(platform);
    await billing.buy();
    expect(store.isPurchaseFinished()).toBe(false);
    await billing.finishPurchases();
    expect(store.isPurchaseFinished()).toBe(true);
  });

  test('a purchase left unfinished by an earlier process is finished', async () => {
    const { billing, store } = createAdapterSubject(platform);
    await billing.buy();
    const relaunchedBilling = jest.requireActual('@/lib/billing').createBilling();
    await relaunchedBilling.entitlement();
    await relaunchedBilling.finishPurchases();
    expect(store.isPurchaseFinished()).toBe(true);
  });

  test('only restore calls restorePurchases, which can prompt for sign-in', async () => {
    const { billing, store } = createAdapterSubject(platform);
    await billing.entitlement();
    await billing.restore();
    expect(store.getRestoreCount()).toBe(1);
  });

  test('buy removes its listeners', async () => {
    const { billing, store } = createAdapterSubject(platform);
    await billing.buy();
    expect(store.getListenerCount()).toBe(0);
  });
});
