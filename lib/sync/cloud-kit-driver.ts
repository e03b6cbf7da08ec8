import { SECOND_MS } from '@/constants/time';
import { getErrorCode } from '@/lib/error-code';
import type { CloudKitModule, ZoneChanges } from '@/modules/cloud-kit';
import type { Clock } from '@/services/ports/clock';
import { SyncError, type SyncErrorCode } from '@/services/ports/sync-store';

import { CursorExpiredError, type BlobChanges, type BlobDriver } from './blob-driver';
import { REQUEST_TIMEOUT_MS, runWithTimeout, TRANSFER_TIMEOUT_MS } from './timeout';

/** Raw values of `CKAccountStatus`. */
const ACCOUNT_STATUS = { available: 1, restricted: 2, noAccount: 3 };

/** Raw values of `CKError.Code`. */
const CK_ERROR = {
  networkUnavailable: 3,
  networkFailure: 4,
  serviceUnavailable: 6,
  requestRateLimited: 7,
  notAuthenticated: 9,
  unknownItem: 11,
  serverRecordChanged: 14,
  changeTokenExpired: 21,
  zoneBusy: 23,
  quotaExceeded: 25,
  zoneNotFound: 26,
  userDeletedZone: 28,
  serverResponseLost: 34,
  accountTemporarilyUnavailable: 36,
};

const SYNC_ERROR_CODES: Partial<Record<number, SyncErrorCode>> = {
  [CK_ERROR.networkUnavailable]: 'offline',
  [CK_ERROR.networkFailure]: 'offline',
  [CK_ERROR.serverResponseLost]: 'offline',
  [CK_ERROR.serviceUnavailable]: 'unavailable',
  [CK_ERROR.requestRateLimited]: 'unavailable',
  [CK_ERROR.zoneBusy]: 'unavailable',
  [CK_ERROR.accountTemporarilyUnavailable]: 'unavailable',
  // The retry starts by fetching the marker, which detects the missing zone.
  [CK_ERROR.zoneNotFound]: 'unavailable',
  [CK_ERROR.userDeletedZone]: 'unavailable',
  [CK_ERROR.notAuthenticated]: 'signedOut',
  [CK_ERROR.quotaExceeded]: 'quotaExceeded',
};

const EMPTY_LISTING: BlobChanges = { added: [], removedRefs: [], cursor: null, hasMore: false };

function parseNativeError(error: unknown): { code: number; retryAfterMs: number } {
  const match = /^CKError:(\d+):(\d+)$/.exec(String(getErrorCode(error)));
  return { code: Number(match?.[1]), retryAfterMs: Number(match?.[2]) * SECOND_MS };
}

/** Stores blobs as records in the private database. A blob's ref is its record name. */
export function createCloudKitDriver(cloudKit: CloudKitModule, clock: Clock): BlobDriver {
  let lastRequestId = 0;

  /** `handlers` maps the error codes that are not failures of this call to its result. */
  async function callNative<Result>(
    timeoutMs: number,
    request: (requestId: number) => Promise<Result>,
    handlers: Partial<Record<number, () => Result>> = {},
  ): Promise<Result> {
    const requestId = ++lastRequestId;
    try {
      return await runWithTimeout(clock, timeoutMs, (signal) => {
        signal.addEventListener('abort', () => void cloudKit.cancelRequest(requestId));
        return request(requestId);
      });
    } catch (error) {
      const { code, retryAfterMs } = parseNativeError(error);
      const handler = handlers[code];
      const syncErrorCode = SYNC_ERROR_CODES[code];
      if (handler) return handler();
      throw syncErrorCode ? new SyncError(syncErrorCode, retryAfterMs) : error;
    }
  }

  async function getAccountId(): Promise<string | null> {
    const status = await cloudKit.getAccountStatus();
    if (status === ACCOUNT_STATUS.available) return cloudKit.getUserId();
    if (status === ACCOUNT_STATUS.noAccount || status === ACCOUNT_STATUS.restricted) return null;
    throw new SyncError('unavailable');
  }

  async function listZoneChanges(cursor: string | null, requestId: number): Promise<BlobChanges> {
    const page: ZoneChanges = JSON.parse(await cloudKit.listChanges(cursor, requestId));
    return {
      added: page.added.map(({ name, size }) => ({ ref: name, name, size })),
      removedRefs: page.deletedNames,
      cursor: page.token,
      hasMore: page.moreComing,
    };
  }

  return {
    providerName: 'iCloud',
    getAccount: async () => ({
      accountId: await callNative(REQUEST_TIMEOUT_MS, getAccountId, {
        [CK_ERROR.notAuthenticated]: () => null,
      }),
      canConnect: false,
    }),
    createContainer: () => callNative(REQUEST_TIMEOUT_MS, (id) => cloudKit.createZone(id)),
    deleteContainer: () =>
      callNative(TRANSFER_TIMEOUT_MS, (id) => cloudKit.deleteZone(id), {
        [CK_ERROR.zoneNotFound]: () => undefined,
        [CK_ERROR.userDeletedZone]: () => undefined,
      }),
    listChanges(cursor) {
      function restartListing() {
        if (cursor !== null) throw new CursorExpiredError();
        return EMPTY_LISTING;
      }
      return callNative(REQUEST_TIMEOUT_MS, (id) => listZoneChanges(cursor, id), {
        [CK_ERROR.changeTokenExpired]: restartListing,
        [CK_ERROR.zoneNotFound]: restartListing,
        [CK_ERROR.userDeletedZone]: restartListing,
      });
    },
    async putBlob(name, bytes) {
      await callNative(TRANSFER_TIMEOUT_MS, (id) => cloudKit.saveBlob(name, bytes, id), {
        // Blobs are immutable, so an existing record already has these bytes.
        [CK_ERROR.serverRecordChanged]: () => undefined,
      });
      return name;
    },
    getBlob: (ref, timeoutMs) =>
      callNative<Uint8Array | null>(timeoutMs, (id) => cloudKit.fetchBlob(ref, id), {
        [CK_ERROR.unknownItem]: () => null,
        [CK_ERROR.zoneNotFound]: () => null,
        [CK_ERROR.userDeletedZone]: () => null,
      }),
    removeBlob: (ref) =>
      callNative(REQUEST_TIMEOUT_MS, (id) => cloudKit.deleteBlob(ref, id), {
        [CK_ERROR.unknownItem]: () => undefined,
      }),
  };
}
