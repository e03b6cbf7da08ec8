import { getErrorCode } from '@/lib/error-code';
import type { GoogleAuthorizationModule } from '@/modules/google-authorization';
import type { KeyValue } from '@/services/ports/key-value';
import { SyncError } from '@/services/ports/sync-store';

const CONNECTED_KEY = 'drive.isConnected';

// Values of `CommonStatusCodes`.
const SIGN_IN_REQUIRED = 'ApiException:4';
const NETWORK_ERROR = 'ApiException:7';

export function mapAuthorizationError(error: unknown): unknown {
  return getErrorCode(error) === NETWORK_ERROR ? new SyncError('offline') : error;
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
