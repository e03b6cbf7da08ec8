import type { Stop } from './clock';

/** `pending`: the store is waiting for a payment or a parent's approval. */
export type Ownership = 'owned' | 'pending' | 'none';

/** `incomplete`: a restore was cancelled or failed, and the store does not say which. */
export type StoreOutcome = Ownership | 'cancelled' | 'incomplete';

/** A store failure with a known cause. `blocked`: the device or account may not make purchases. */
export class BillingError extends Error {
  constructor(
    readonly reason: 'unavailable' | 'blocked',
    options?: ErrorOptions,
  ) {
    super(`Store call failed with reason ${reason}.`, options);
  }
}

/** Sells the expansion pack. Each call rejects when the store fails or is unreachable. */
export interface Billing {
  /** The price as the store formats it for the user's storefront. */
  getPrice(): Promise<string>;
  buy(): Promise<StoreOutcome>;
  /** May show the store's sign-in prompt, so call it only from a user action. */
  restore(): Promise<StoreOutcome>;
  entitlement(): Promise<Ownership>;
  /** Confirms delivery of the purchases reported so far. Google refunds others after 3 days. */
  finishPurchases(): Promise<void>;
  /** Fires when a purchase changes, such as a pending one being approved. Refunds may not fire. */
  onPurchaseUpdate(listener: () => void): Stop;
}
