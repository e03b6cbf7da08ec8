import { BillingError, type Billing, type Ownership } from '@/services/ports/billing';

import { createKnob } from './knob';

export const STORE_BEHAVIORS = [
  'succeeds',
  'fails',
  'cancels',
  'pending',
  'stalls',
  'offline',
] as const;

type StoreBehavior = (typeof STORE_BEHAVIORS)[number];

const FIXED_PRICE = '$4.99';

/** A sandbox store. `createValue` decides where its state is kept; the default is localStorage. */
export function createDevBilling(createValue = createKnob) {
  const behavior = createValue<StoreBehavior>('store', 'succeeds');
  const packOwned = createValue('packOwned', false);
  const purchasePending = createValue('purchasePending', false);
  const updateListeners = new Set<() => void>();
  const stalledCalls: (() => void)[] = [];

  function assertOnline() {
    if (behavior.get() === 'offline') throw new BillingError('unavailable');
  }

  async function waitWhileStalled() {
    if (behavior.get() === 'stalls') await new Promise<void>((resume) => stalledCalls.push(resume));
  }

  function getOwnership(): Ownership {
    assertOnline();
    if (packOwned.get()) return 'owned';
    return purchasePending.get() ? 'pending' : 'none';
  }

  const billing: Billing = {
    async getPrice() {
      assertOnline();
      return FIXED_PRICE;
    },
    async buy() {
      await waitWhileStalled();
      if (getOwnership() === 'owned') return 'owned';
      if (behavior.get() === 'fails') throw new Error('Sandbox store behavior is "fails".');
      if (behavior.get() === 'cancels') return 'cancelled';
      purchasePending.set(behavior.get() === 'pending');
      packOwned.set(behavior.get() !== 'pending');
      return getOwnership();
    },
    async restore() {
      await waitWhileStalled();
      return getOwnership();
    },
    entitlement: async () => getOwnership(),
    finishPurchases: async () => assertOnline(),
    onPurchaseUpdate(listener) {
      updateListeners.add(listener);
      return () => updateListeners.delete(listener);
    },
  };

  return {
    ...billing,
    behavior: {
      get: behavior.get,
      /** Stalled calls resume under the new behavior. */
      set(value: StoreBehavior) {
        behavior.set(value);
        if (value !== 'stalls') stalledCalls.splice(0).forEach((resume) => resume());
      },
    },
    approvePendingPurchase() {
      if (!purchasePending.get()) return;
      purchasePending.set(false);
      packOwned.set(true);
      updateListeners.forEach((listener) => listener());
    },
    /** Emits no event, like the real stores. */
    refundPurchase() {
      purchasePending.set(false);
      packOwned.set(false);
    },
  };
}
