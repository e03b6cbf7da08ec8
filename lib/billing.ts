import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';

import type { Billing, Ownership, StoreOutcome } from '@/services/ports/billing';

import { getErrorCode } from './error-code';

/** A non-consumable product with this id in both App Store Connect and the Play Console. */
const PACK_PRODUCT_ID = 'app.countdownmemory.expansion_pack';

const isPackPurchase = (purchase: Purchase) =>
  purchase.productId === PACK_PRODUCT_ID &&
  !('revocationDateIOS' in purchase && purchase.revocationDateIOS);

const isAcknowledged = (purchase: Purchase) =>
  'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;

/** Shows the store's purchase sheet. The result comes from a listener or from the request itself. */
async function requestPackPurchase(): Promise<Purchase> {
  const subscriptions: { remove(): void }[] = [];
  try {
    return await new Promise<Purchase>((resolve, reject) => {
      const handlePurchase = (purchase: Purchase) => {
        if (isPackPurchase(purchase)) resolve(purchase);
      };
      subscriptions.push(
        purchaseUpdatedListener(handlePurchase),
        // The event payload is a plain object, not an Error.
        purchaseErrorListener(({ code, message }) =>
          reject(Object.assign(new Error(message), { code })),
        ),
      );
      // iOS emits no event for a transaction that it has already delivered, but still returns it.
      requestPurchase({
        type: 'in-app',
        request: { apple: { sku: PACK_PRODUCT_ID }, google: { skus: [PACK_PRODUCT_ID] } },
      }).then((result) => [result ?? []].flat().forEach(handlePurchase), reject);
    });
  } finally {
    subscriptions.forEach((subscription) => subscription.remove());
  }
}

export function createBilling(): Billing {
  const unfinishedPurchases = new Map<string, Purchase>();
  const finishedIds = new Set<string>();
  let connection: Promise<boolean> | undefined;

  /** Reconnects after any failure, since Play's billing service can disconnect at any time. */
  async function callStore<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      connection ??= initConnection();
      if (!(await connection)) throw new Error('initConnection() returned false.');
      return await operation();
    } catch (error) {
      connection = undefined;
      throw error;
    }
  }

  /** Queues paid purchases for `finishPurchases`, and returns the ownership that they imply. */
  function registerPurchases(purchases: readonly Purchase[]): Ownership {
    const paidPurchases = purchases.filter(({ purchaseState }) => purchaseState === 'purchased');
    for (const purchase of paidPurchases) {
      if (!isAcknowledged(purchase) && !finishedIds.has(purchase.id)) {
        unfinishedPurchases.set(purchase.id, purchase);
      }
    }
    if (paidPurchases.length > 0) return 'owned';
    return purchases.some(({ purchaseState }) => purchaseState === 'pending') ? 'pending' : 'none';
  }

  async function queryOwnership(): Promise<Ownership> {
    return registerPurchases((await getAvailablePurchases()).filter(isPackPurchase));
  }

  /** The stores report these ordinary outcomes as errors. Any other error is rethrown. */
  async function mapErrorToOutcome(error: unknown): Promise<StoreOutcome> {
    switch (getErrorCode(error)) {
      case ErrorCode.UserCancelled:
        return 'cancelled';
      case ErrorCode.DeferredPayment:
      case ErrorCode.Pending:
        return 'pending';
      case ErrorCode.AlreadyOwned:
      case ErrorCode.DuplicatePurchase:
        return queryOwnership();
      default:
        throw error;
    }
  }

  return {
    getPrice: () =>
      callStore(async () => {
        const products = await fetchProducts({ skus: [PACK_PRODUCT_ID], type: 'in-app' });
        const price = products?.[0]?.displayPrice;
        if (!price) throw new Error(`The store returned no price for ${PACK_PRODUCT_ID}.`);
        return price;
      }),
    buy: () =>
      callStore(() =>
        requestPackPurchase().then((purchase) => registerPurchases([purchase]), mapErrorToOutcome),
      ),
    restore: () => callStore(() => restorePurchases().then(queryOwnership, mapErrorToOutcome)),
    entitlement: () => callStore(queryOwnership),
    finishPurchases: () =>
      callStore(async () => {
        for (const purchase of [...unfinishedPurchases.values()]) {
          await finishTransaction({ purchase, isConsumable: false });
          unfinishedPurchases.delete(purchase.id);
          finishedIds.add(purchase.id);
        }
      }),
    onPurchaseUpdate(listener) {
      const subscription = purchaseUpdatedListener(() => listener());
      return () => subscription.remove();
    },
  };
}
