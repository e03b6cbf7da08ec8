import { createCodedError } from '../runtime/native-module';

/** expo-iap (`ExpoIapModule`), over a store that sells any product id for one price. */
export function createStoreDouble(device) {
  const isIos = device.platform === 'ios';
  let purchaseCount = 0;
  let requestedSku;

  const emit = (name, payload) => device.runtime?.emitModuleEvent('ExpoIap', name, payload);

  const serializePurchase = () =>
    isIos ? store.purchase : { ...store.purchase, isAcknowledgedAndroid: store.isFinished };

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
    throw createCodedError(code);
  }

  function requestPurchase(params) {
    requestedSku = isIos ? params.request.apple.sku : params.skus[0];
    if (store.outcome === 'purchased') return completePurchase('purchased');
    if (store.outcome !== 'pending') return failPurchase(store.outcome);
    return isIos ? failPurchase('deferred-payment') : completePurchase('pending');
  }

  function fetchProducts(...args) {
    if (device.network.isOffline) throw createCodedError('network-error');
    const skus = isIos ? args[0].skus : args[1];
    const { platform } = device;
    return skus.map((id) => ({ id, platform, type: 'in-app', displayPrice: '£4.99' }));
  }

  const finishPurchase = () => (store.isFinished = true);

  const store = {
    /** `purchased`, `pending`, or an `ErrorCode` such as `user-cancelled`. */
    outcome: 'purchased',
    purchase: null,
    isFinished: false,
    approvePendingPurchase: () => void completePurchase('purchased'),
    /** Records a purchase made before the app was launched. */
    grantProduct(sku) {
      requestedSku = sku;
      completePurchase('purchased');
    },
    install(runtime) {
      runtime.defineExpoModule('ExpoIap', {
        constants: { ERROR_CODES: {} },
        asyncFunctions: {
          initConnection: () => true,
          fetchProducts,
          requestPurchase,
          getAvailableItems: () => (store.purchase ? [serializePurchase()] : []),
          ...(isIos
            ? { finishTransaction: finishPurchase, syncIOS: () => true }
            : { acknowledgePurchaseAndroid: finishPurchase }),
        },
      });
    },
  };
  return store;
}
