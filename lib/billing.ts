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

import { DAY_MS } from '@/constants/time';
import type { Ports } from '@/services/ports';
import {
  BillingError,
  type Billing,
  type Ownership,
  type StoreOutcome,
} from '@/services/ports/billing';

import { mapStoreError } from './billing-errors';
import { getErrorCode } from './error-code';

/** A non-consumable product with this id in both App Store Connect and the Play Console. */
const PACK_PRODUCT_ID = 'app.countdownmemory.expansion_pack';

// StoreKit neither lists an Ask to Buy request nor reports its refusal, so its expiry is stored.
const ASK_TO_BUY_EXPIRY_KEY = 'billing.askToBuyExpiresAt';
const ASK_TO_BUY_LIFETIME_MS = DAY_MS;

const isPackPurchase = (purchase: Purchase) =>
  purchase.productId === PACK_PRODUCT_ID &&
  !('revocationDateIOS' in purchase && purchase.revocationDateIOS);

const isAcknowledged = (purchase: Purchase) =>
  'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;

/** Shows the store's purchase sheet. Null when it closes with neither a purchase nor an error. */
async function requestPackPurchase(): Promise<Purchase | null> {
  const subscriptions: { remove(): void }[] = [];
  try {
    return await new Promise<Purchase | null>((resolve, reject) => {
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
      }).then((result) => resolve([result ?? []].flat().find(isPackPurchase) ?? null), reject);
    });
  } finally {
    subscriptions.forEach((subscription) => subscription.remove());
  }
}

async function fetchPrice(): Promise<string> {
  const products = await fetchProducts({ skus: [PACK_PRODUCT_ID], type: 'in-app' });
  const price = products?.[0]?.displayPrice;
  if (!price) throw new Error(`The store returned no price for ${PACK_PRODUCT_ID}.`);
  return price;
}

/** False if iOS did not finish. A dismissed sign-in and every failure have the same code there. */
async function syncPurchases(): Promise<boolean> {
  try {
    await restorePurchases();
    return true;
  } catch (error) {
    if (getErrorCode(error) === 'ERR_UNEXPECTED') return false;
    throw error;
  }
}

export function createBilling({ clock, keyValue }: Pick<Ports, 'clock' | 'keyValue'>): Billing {
  const unfinishedPurchases = new Map<string, Purchase>();
  const finishedIds = new Set<string>();
  let connection: Promise<boolean> | undefined;

  /** Reconnects after any failure, since Play's billing service can disconnect at any time. */
  async function callStore<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      connection ??= initConnection();
      // iOS returns false when `AppStore.canMakePayments` is false.
      if (!(await connection)) throw new BillingError('blocked');
      return await operation();
    } catch (error) {
      connection = undefined;
      throw mapStoreError(error);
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
    const ownership = registerPurchases((await getAvailablePurchases()).filter(isPackPurchase));
    const askToBuyExpiry = await keyValue.get(ASK_TO_BUY_EXPIRY_KEY);
    if (askToBuyExpiry === null) return ownership;
    if (ownership === 'none' && clock.now() < Number(askToBuyExpiry)) return 'pending';
    await keyValue.remove(ASK_TO_BUY_EXPIRY_KEY);
    return ownership;
  }

  /** The stores report these ordinary outcomes as errors. Any other error is rethrown. */
  async function mapErrorToOutcome(error: unknown): Promise<StoreOutcome> {
    switch (getErrorCode(error)) {
      case ErrorCode.UserCancelled:
        return 'cancelled';
      case ErrorCode.DeferredPayment:
        await keyValue.set(ASK_TO_BUY_EXPIRY_KEY, String(clock.now() + ASK_TO_BUY_LIFETIME_MS));
        return 'pending';
      case ErrorCode.Pending:
        return 'pending';
      case ErrorCode.AlreadyOwned:
      case ErrorCode.DuplicatePurchase:
        return queryOwnership();
      default:
        throw error;
    }
  }

  async function buyPack(): Promise<StoreOutcome> {
    const purchase = await requestPackPurchase();
    const ownership = purchase ? registerPurchases([purchase]) : await queryOwnership();
    if (ownership === 'none') throw new Error(`requestPurchase did not grant ${PACK_PRODUCT_ID}.`);
    return ownership;
  }

  async function restorePack(): Promise<StoreOutcome> {
    const isSynced = await syncPurchases();
    const ownership = await queryOwnership();
    if (ownership !== 'none') return ownership;
    // Ownership comes from a cache on the device. This rejects if the store is unreachable.
    await fetchPrice();
    return isSynced ? 'none' : 'incomplete';
  }

  return {
    getPrice: () => callStore(fetchPrice),
    buy: () => callStore(() => buyPack().catch(mapErrorToOutcome)),
    restore: () => callStore(() => restorePack().catch(mapErrorToOutcome)),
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
