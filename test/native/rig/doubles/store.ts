import { createCodedError } from '../runtime/native-module';

/**
 * expo-iap (`ExpoIapModule`) and the OpenIAP library behind it, over a store that sells any product
 * id for one price.
 */
export function createStoreDouble(device) {
  const { platform } = device;
  const isIos = platform === 'ios';
  let purchaseCount = 0;
  let isConnected = false;
  let requestedSku;

  const emit = (name, payload) => device.runtime?.emitModuleEvent('ExpoIap', name, payload);

  const serializePurchase = () =>
    isIos ? store.purchase : { ...store.purchase, isAcknowledgedAndroid: store.isFinished };

  function createStoreError(code) {
    const envelope = JSON.stringify({ code, message: code, platform });
    return createCodedError(code, `OPENIAP_ERROR_JSON:${envelope}`);
  }

  function initConnection() {
    isConnected = !store.isBlocked;
    if (!isConnected && !isIos) throw createCodedError('init-connection');
    return isConnected;
  }

  /** iOS reconnects by itself. */
  function findFailureCode() {
    if (!isConnected && !isIos) return 'not-prepared';
    if (store.isBlocked) return isIos ? 'iap-not-available' : 'billing-unavailable';
    return device.network.isOffline ? 'network-error' : null;
  }

  function completePurchase(purchaseState) {
    const id = `transaction-${purchaseCount++}`;
    store.isFinished = false;
    store.purchase = {
      id,
      transactionId: id,
      purchaseToken: `token-${id}`,
      productId: requestedSku,
      purchaseState,
      transactionDate: device.loop.now(),
      store: isIos ? 'apple' : 'google',
      quantity: 1,
      isAutoRenewing: false,
    };
    emit('purchase-updated', serializePurchase());
    return isIos ? serializePurchase() : [serializePurchase()];
  }

  function failPurchase(code) {
    emit('purchase-error', { code, message: code });
    throw createStoreError(code);
  }

  function requestPurchase(params) {
    requestedSku = isIos ? params.request.apple.sku : params.skus[0];
    const failureCode = findFailureCode();
    if (failureCode) return failPurchase(failureCode);
    // iOS returns a transaction that it has already delivered, without an event.
    if (store.purchase) return isIos ? serializePurchase() : failPurchase('already-owned');
    switch (store.outcome) {
      case 'purchased':
        return completePurchase('purchased');
      case 'pending':
        // StoreKit has no transaction until an Ask to Buy request is approved.
        return isIos ? failPurchase('deferred-payment') : completePurchase('pending');
      case 'empty':
        return isIos ? null : [];
      default:
        return failPurchase(store.outcome);
    }
  }

  function fetchProducts(...args) {
    const failureCode = findFailureCode();
    if (failureCode) throw createStoreError(failureCode);
    const skus = isIos ? args[0].skus : args[1];
    return skus.map((id) => ({ id, platform, type: 'in-app', displayPrice: '£4.99' }));
  }

  /** Both stores answer from a cache on the device, also offline. */
  function getAvailableItems() {
    if (!isConnected && !isIos) throw createCodedError('service-error');
    return store.purchase ? [serializePurchase()] : [];
  }

  /** The Swift function does not wrap its errors, so Expo replaces their code. */
  function syncIOS() {
    store.signInPromptCount++;
    if (findFailureCode() || store.outcome === 'user-cancelled') {
      throw createCodedError('ERR_UNEXPECTED', 'A localized description');
    }
    return true;
  }

  const finishPurchase = () => (store.isFinished = true);

  const store = {
    /** `purchased`, `pending`, `empty` (no result or event) or an `ErrorCode`, as `user-cancelled`. */
    outcome: 'purchased',
    /** Screen Time or a device policy forbids purchases. */
    isBlocked: false,
    purchase: null,
    isFinished: false,
    signInPromptCount: 0,
    approvePendingPurchase: () => void completePurchase('purchased'),
    /** A refund, or a pending payment that lapsed. Neither emits an event. */
    revokePurchase: () => void (store.purchase = null),
    /** Play's billing service disconnects, for example while the Play Store updates. */
    disconnect: () => void (isConnected = false),
    /** Records a purchase made outside the app. */
    grantProduct(sku) {
      requestedSku = sku;
      completePurchase('purchased');
    },
    install(runtime) {
      isConnected = false;
      runtime.defineExpoModule('ExpoIap', {
        constants: { ERROR_CODES: {} },
        asyncFunctions: {
          initConnection,
          fetchProducts,
          requestPurchase,
          getAvailableItems,
          ...(isIos
            ? { finishTransaction: finishPurchase, syncIOS }
            : { acknowledgePurchaseAndroid: finishPurchase }),
        },
      });
    },
  };
  return store;
}
