import { createCloudKitDouble } from '@/test/sync/support/cloud-kit-double';
import { createDriveDouble } from '@/test/sync/support/drive-double';

import { createCodedError, settleLater } from '../runtime/native-module';

const DRIVE_ORIGIN = 'https://www.googleapis.com';
const CLOUD_KIT_OFFLINE_CODE = 'CKError:3:0';

/** A signed-in iCloud or Google account, which several devices can share. */
export const createCloudAccount = (platform) =>
  platform === 'ios' ? createCloudKitDouble() : createDriveDouble();

/**
 * Our CloudKit and Google authorization modules, and expo/fetch (`ExpoFetchModule`). Requests are
 * answered in this process by `account`; no socket is opened.
 */
export function createNetworkDouble({ loop, platform }) {
  const respondAfterLatency = (getResponse) =>
    settleLater((resolve, reject) => {
      loop.schedule(() => {
        try {
          resolve(getResponse());
        } catch (error) {
          reject(error);
        }
      }, network.latencyMs);
    });

  function installCloudKit(runtime) {
    const callCloudKit =
      (name) =>
      (...args) =>
        respondAfterLatency(() => {
          if (network.isOffline && name !== 'getAccountStatus') {
            throw createCodedError(CLOUD_KIT_OFFLINE_CODE);
          }
          return network.account.functions[name](...args);
        });
    const names = Object.keys(network.account.functions);
    runtime.defineExpoModule('CloudKitBlobs', {
      asyncFunctions: Object.fromEntries(names.map((name) => [name, callCloudKit(name)])),
    });
  }

  function sendRequest(request, href, { method, headers }, body) {
    const url = new URL(href);
    if (url.origin !== DRIVE_ORIGIN) throw new Error(`The app requested the unknown URL ${href}.`);
    if (request.isCancelled) throw createCodedError('ERR_FETCH_REQUEST_CANCELED');
    if (network.isOffline) throw createCodedError('ERR_UNEXPECTED', 'Unable to resolve host');
    const response = network.account.respond({
      url,
      method,
      headers: Object.fromEntries(headers.map(([name, value]) => [name.toLowerCase(), value])),
      body: Buffer.from(body ?? []),
    });
    Object.assign(request.response, response, { body: network.receiveBody(response.body, url) });
  }

  function installDrive(runtime) {
    const getAuthorization = () => network.account.authorization;
    runtime.defineExpoModule('GoogleAuthorization', {
      functions: { isAvailable: () => getAuthorization().isAvailable() },
      asyncFunctions: {
        getToken: () => getAuthorization().getToken(),
        clearToken: (token) => getAuthorization().clearToken(token),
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
            start: (...args) => respondAfterLatency(() => sendRequest(...args)),
            cancel: (request) => void (request.isCancelled = true),
          },
        },
      },
    });
  }

  const signedOutAccount = createCloudAccount(platform);
  signedOutAccount.signOut();

  const network = {
    account: signedOutAccount,
    isOffline: false,
    latencyMs: 20,
    /** May shorten a response body: `NativeResponse.kt` reports a cut-off one as complete. */
    receiveBody: (body, _url) => body,
    install: platform === 'ios' ? installCloudKit : installDrive,
  };
  return network;
}
