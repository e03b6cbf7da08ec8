import { ErrorCode } from 'expo-iap';

import { BillingError } from '@/services/ports/billing';

import { getErrorCode } from './error-code';

/** Returns `error` itself when its code names no cause that the user can act on. */
export function mapStoreError(error: unknown): unknown {
  switch (getErrorCode(error)) {
    case ErrorCode.IapNotAvailable:
    case ErrorCode.BillingUnavailable:
    // The connection is to the Play Store app, so it fails without an account, not without a network.
    case ErrorCode.InitConnection:
      return new BillingError('blocked', { cause: error });
    case ErrorCode.NetworkError:
    case ErrorCode.RemoteError:
    case ErrorCode.ServiceError:
    case ErrorCode.ServiceTimeout:
    case ErrorCode.ServiceDisconnected:
    case ErrorCode.ConnectionClosed:
    case ErrorCode.NotPrepared:
    case ErrorCode.QueryProduct:
    case ErrorCode.SkuNotFound:
    case ErrorCode.ItemUnavailable:
      return new BillingError('unavailable', { cause: error });
    default:
      return error;
  }
}
