import { createCloudKitDouble } from '@/test/sync/support/cloud-kit-double';
import { createDriveDouble } from '@/test/sync/support/drive-double';

import { createCodedError, ignoreCalls, settleLater } from '../runtime/native-module';

const DRIVE_ORIGIN = 'https://www.googleapis.com';
const CLOUD_KIT_OFFLINE_CODE = 'CKError:3:0';
const CANCELLED_CODES = { ios: 'CKError:20:0', android: 'ERR_FETCH_REQUEST_CANCELED' };

/** A signed-in iCloud or Google account, which several devices can share. */
export const createCloudAccount = (platform) =>
  platform === 'ios' ? createCloudKitDouble() : createDriveDouble();

/**
 * Our CloudKit and Google authorization modules, expo/fetch (`ExpoFetchModule`) and NetInfo.
 * Requests are answered in this process by `account`; no socket is opened.
 */
export function createNetworkDouble(device) {
  const { loop, platform } = device;
  /** The function that cancels each request in flight, by request id or `NativeRequest`. */
  const cancellers = new Map();

  const respondAfterLatency = (requestKey, getResponse) =>
    settleLater((resolve, reject) => {
      const cancelResponse = loop.schedule(() => {
        cancellers.delete(requestKey);
        try {
          resolve(getResponse());
        } catch (error) {
          reject(error);
        }
      }, network.latencyMs);
      cancellers.set(requestKey, () => {
        cancellers.delete(requestKey);
        cancelResponse();
        network.cancelledRequestCount++;
        reject(createCodedError(CANCELLED_CODES[platform]));
      });
    });

  const cancelRequest = (requestKey) => cancellers.get(requestKey)?.();

  function callCloudKit(name, args) {
    if (network.isOffline && name !== 'getAccountStatus') {
      throw createCodedError(CLOUD_KIT_OFFLINE_CODE);
    }
    const result = network.account.functions[name](...args);
    if (name !== 'fetchBlob') return result;
    return Uint8Array.from(network.receiveBody(Buffer.from(result)));
  }

  function installCloudKit(runtime) {
    const asyncFunctions = { cancelRequest };
    for (const name in network.account.functions) {
      // A cancellable function takes its request id last.
      asyncFunctions[name] = (...args) =>
        respondAfterLatency(args.at(-1), () => callCloudKit(name, args));
    }
    runtime.defineExpoModule('CloudKitBlobs', { asyncFunctions });
  }

  function sendRequest(request, href, { method, headers }, body) {
    const url = new URL(href);
    if (url.origin !== DRIVE_ORIGIN) throw new Error(`The app requested the unknown URL ${href}.`);
    if (network.isOffline) throw createCodedError('ERR_UNEXPECTED', 'Unable to resolve host');
    const response = network.account.respond({
      url,
      method,
      headers: Object.fromEntries(headers.map(([name, value]) => [name.toLowerCase(), value])),
      body: Buffer.from(body ?? []),
    });
    Object.assign(request.response, response, { body: network.receiveBody(response.body) });
  }

  function installDrive(runtime) {
    const getAuthorization = () => network.account.authorization;
    runtime.defineExpoModule('GoogleAuthorization', {
      functions: { isAvailable: () => getAuthorization().isAvailable() },
      asyncFunctions: {
        getToken: () => getAuthorization().getToken(),
        clearToken: (token) => getAuthorization().clearToken(token),
        revokeAccess: (emailAddress) => getAuthorization().revokeAccess(emailAddress),
        requestConsent: () => getAuthorization().requestConsent(),
      },
    });
    runtime.defineExpoModule('ExpoFetchModule', {
      classes: {
        NativeResponse: {
          construct: () => ({ status: -1, headers: {} }),
          properties: {
            status: ({ status }) => status,
            bodyUsed: ({ isBodyUsed = false }) => isBodyUsed,
            _rawHeaders: ({ headers }) => Object.entries(headers),
          },
          asyncFunctions: {
            arrayBuffer(response) {
              response.isBodyUsed = true;
              return Uint8Array.from(response.body).buffer;
            },
          },
        },
        NativeRequest: {
          construct: (response) => ({ response }),
          asyncFunctions: {
            start: (request, ...args) =>
              respondAfterLatency(request, () => sendRequest(request, ...args)),
            cancel: cancelRequest,
          },
        },
      },
    });
  }

  let isMetered = false;

  /** Only Android reports reachability. On iOS, NetInfo's JavaScript tests it with a request. */
  const getConnectionState = () => ({
    type: isMetered ? 'cellular' : 'wifi',
    isConnected: true,
    details: { isConnectionExpensive: isMetered },
    ...(platform === 'android' && { isInternetReachable: !network.isOffline }),
  });

  function installNetInfo(runtime) {
    runtime.defineTurboModule('RNCNetInfo', {
      functions: ignoreCalls('configure', 'addListener', 'removeListeners'),
      asyncFunctions: { getCurrentState: getConnectionState },
    });
  }

  const signedOutAccount = createCloudAccount(platform);
  signedOutAccount.signOut();

  const network = {
    account: signedOutAccount,
    isOffline: false,
    latencyMs: 20,
    cancelledRequestCount: 0,
    /** May shorten a response body: `NativeResponse.kt` reports a cut-off one as complete. */
    receiveBody: (body) => body,
    setMetered(value) {
      isMetered = value;
      device.runtime?.emitDeviceEvent('netInfo.networkStatusDidChange', getConnectionState());
    },
    install(runtime) {
      installNetInfo(runtime);
      if (platform === 'ios') installCloudKit(runtime);
      else installDrive(runtime);
    },
  };
  return network;
}
