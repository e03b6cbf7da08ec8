import { getErrorCode } from '@/lib/error-code';
import type { GoogleAuthorizationModule } from '@/modules/google-authorization';
import type { KeyValue } from '@/services/ports/key-value';
import { ConsentError, SyncError, type ConsentFailure } from '@/services/ports/sync-store';

const CONNECTED_KEY = 'drive.isConnected';

// Values of `CommonStatusCodes`.
const SIGN_IN_REQUIRED = 'ApiException:4';
const NETWORK_ERROR = 'ApiException:7';
const INVALID_ACCOUNT = 'ApiException:5';
const DEVELOPER_ERROR = 'ApiException:10';
const CANCELED = 'ApiException:16';
const API_NOT_CONNECTED = 'ApiException:17';

const CONSENT_FAILURES: Partial<Record<string, ConsentFailure>> = {
  [SIGN_IN_REQUIRED]: 'noAccount',
  [INVALID_ACCOUNT]: 'noAccount',
  [DEVELOPER_ERROR]: 'appNotRegistered',
  [CANCELED]: 'denied',
  [API_NOT_CONNECTED]: 'servicesOutdated',
};

export function mapConsentError(error: unknown): Error {
  const code = String(getErrorCode(error));
  if (code === NETWORK_ERROR) return new SyncError('offline');
  return new ConsentError(CONSENT_FAILURES[code] ?? 'unknown', code);
}

export function mapAuthorizationError(error: unknown): unknown {
  return getErrorCode(error) === NETWORK_ERROR ? new SyncError('offline') : error;
}

export async function revokeAccess(
  authorization: GoogleAuthorizationModule,
  keyValue: KeyValue,
  emailAddress: string,
): Promise<void> {
  await authorization.revokeAccess(emailAddress).catch((error: unknown) => {
    throw mapAuthorizationError(error);
  });
  await keyValue.remove(CONNECTED_KEY);
}

/** Returns null when no account has consented. */
export async function requestAccessToken(
  authorization: GoogleAuthorizationModule,
  keyValue: KeyValue,
): Promise<string | null> {
  if (!authorization.isAvailable()) return null;
  const wasConnected = (await keyValue.get(CONNECTED_KEY)) === 'true';
  const token = await authorization.getToken().catch((error: unknown) => {
    // A device that never connected is local only, even while it is offline.
    if (!wasConnected || getErrorCode(error) === SIGN_IN_REQUIRED) return null;
    throw mapAuthorizationError(error);
  });
  const isConnected = token !== null;
  if (isConnected !== wasConnected) await keyValue.set(CONNECTED_KEY, String(isConnected));
  return token;
}
