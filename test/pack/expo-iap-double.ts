const ErrorCode = {
  AlreadyOwned: 'already-owned',
  DeferredPayment: 'deferred-payment',
  DuplicatePurchase: 'duplicate-purchase',
  NetworkError: 'network-error',
  NotPrepared: 'not-prepared',
  Pending: 'pending',
  PurchaseError: 'purchase-error',
  UserCancelled: 'user-cancelled',
};

const createStoreError = (code) => Object.assign(new Error(code), { code });

/**
 * A double of expo-iap on one platform. Outcomes arrive through listeners; on iOS `requestPurchase`
 * also returns the purchase or rejects.
 */
export function createExpoIapDouble(platform: 'ios' | 'android') {
  const updateListeners = new Set<(purchase) => void>();
  const errorListeners = new Set<(error) => void>();
  let behavior = 'succeeds';
  let isConnected = false;
  let purchaseCount = 0;
  let purchase = null;
  let isFinished = false;
  let requestedSku;
  let restoreCount = 0;

  function assertConnected() {
    if (!isConnected) throw createStoreError(ErrorCode.NotPrepared);
  }

  const serializePurchase = () =>
    platform === 'android' ? { ...purchase, isAcknowledgedAndroid: isFinished } : { ...purchase };

  function emitPurchase(purchaseState) {
    purchase = { id: `transaction-${purchaseCount++}`, productId: requestedSku, purchaseState };
    isFinished = false;
    const payload = serializePurchase();
    setImmediate(() => updateListeners.forEach((listener) => listener(payload)));
    return platform === 'ios' ? payload : [];
  }

  function emitError(code) {
    setImmediate(() => errorListeners.forEach((listener) => listener({ code, message: code })));
    if (platform === 'ios') throw createStoreError(code);
    return [];
  }

  const createSubscriber = (listeners) => (listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };

  const moduleExports = {
    ErrorCode,
    purchaseUpdatedListener: createSubscriber(updateListeners),
    purchaseErrorListener: createSubscriber(errorListeners),
    async initConnection() {
      if (behavior === 'offline') throw createStoreError(ErrorCode.NetworkError);
      isConnected = true;
      return true;
    },
    async fetchProducts({ skus }) {
      assertConnected();
      return skus.map((id) => ({ id, displayPrice: '$4.99' }));
    },
    async requestPurchase({ request }) {
      assertConnected();
      requestedSku = platform === 'ios' ? request.apple.sku : request.google.skus[0];
      if (purchase?.purchaseState === 'purchased' && !purchase.revocationDateIOS) {
        return platform === 'ios' ? serializePurchase() : emitError(ErrorCode.AlreadyOwned);
      }
      if (behavior === 'fails') return emitError(ErrorCode.PurchaseError);
      if (behavior === 'cancels') return emitError(ErrorCode.UserCancelled);
      if (behavior !== 'pending') return emitPurchase('purchased');
      return platform === 'ios' ? emitError(ErrorCode.DeferredPayment) : emitPurchase('pending');
    },
    async getAvailablePurchases() {
      assertConnected();
      return purchase ? [serializePurchase()] : [];
    },
    async restorePurchases() {
      assertConnected();
      restoreCount++;
    },
    async finishTransaction({ purchase: { id, purchaseState }, isConsumable }) {
      assertConnected();
      if (purchaseState !== 'purchased') throw createStoreError(ErrorCode.PurchaseError);
      isFinished = id === purchase.id;
      if (isConsumable) purchase = null;
    },
  };

  const controls = {
    behavior: {
      set(value) {
        behavior = value;
        if (value === 'offline') isConnected = false;
      },
    },
    approvePendingPurchase: () => emitPurchase('purchased'),
    refundPurchase() {
      purchase = platform === 'ios' ? { ...purchase, revocationDateIOS: 1 } : null;
    },
    isPurchaseFinished: () => isFinished,
    getRestoreCount: () => restoreCount,
    getListenerCount: () => updateListeners.size + errorListeners.size,
  };

  return { moduleExports, controls };
}
