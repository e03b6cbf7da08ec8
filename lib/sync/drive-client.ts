import { SECOND_MS } from '@/constants/time';
import type { GoogleAuthorizationModule } from '@/modules/google-authorization';
import type { Ports } from '@/services/ports';
import { SyncError } from '@/services/ports/sync-store';

import { requestAccessToken, revokeAccess } from './drive-token';
import { REQUEST_TIMEOUT_MS, runWithTimeout } from './timeout';

const RATE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded', 'dailyLimitExceeded'];

export interface DriveOptions extends Pick<Ports, 'clock' | 'keyValue'> {
  readonly origin: string;
  readonly authorization: GoogleAuthorizationModule;
}

interface DriveRequest {
  readonly method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  readonly headers?: Readonly<Record<string, string>>;
  readonly body?: string | Uint8Array;
  readonly timeoutMs?: number;
}

interface DriveResponse {
  readonly status: number;
  readonly headers: Headers;
  readonly bytes: Uint8Array;
}

/** An HTTP failure that is not a `SyncError`. */
export class DriveHttpError extends Error {
  constructor(
    readonly status: number,
    reason: string,
  ) {
    super(`Google Drive responded with status ${status} (${reason}).`);
  }
}

export function parseJsonBody<Body>({ bytes }: DriveResponse): Body {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    // On Android, expo/fetch reports a truncated body as complete. A truncated object never parses.
    throw new SyncError('offline');
  }
}

function parseErrorReason(response: DriveResponse): string {
  if (!response.headers.get('Content-Type')?.includes('json')) return 'unknown';
  const { error } = parseJsonBody<{ error?: { errors?: { reason: string }[] } }>(response);
  return error?.errors?.[0]?.reason ?? 'unknown';
}

function createResponseError(response: DriveResponse): Error {
  const { status, headers } = response;
  const reason = parseErrorReason(response);
  if (status === 401) return new SyncError('signedOut');
  if (reason === 'storageQuotaExceeded') return new SyncError('quotaExceeded');
  if (status === 429 || status >= 500 || RATE_LIMIT_REASONS.includes(reason)) {
    return new SyncError('unavailable', (Number(headers.get('Retry-After')) || 0) * SECOND_MS);
  }
  return new DriveHttpError(status, reason);
}

/** Sends authorized requests to the Drive REST API and maps their failures. */
export function createDriveClient({ origin, authorization, clock, keyValue }: DriveOptions) {
  let accessToken: string | null = null;

  async function refreshToken(): Promise<string | null> {
    accessToken = await runWithTimeout(clock, REQUEST_TIMEOUT_MS, () =>
      requestAccessToken(authorization, keyValue),
    );
    return accessToken;
  }

  async function sendOnce(
    url: string,
    request: DriveRequest,
    token: string | null,
  ): Promise<DriveResponse> {
    if (token === null) throw new SyncError('signedOut');
    try {
      return await runWithTimeout(
        clock,
        request.timeoutMs ?? REQUEST_TIMEOUT_MS,
        async (signal) => {
          const response = await fetch(url, {
            method: request.method ?? 'GET',
            headers: { ...request.headers, Authorization: `Bearer ${token}` },
            body: request.body as BodyInit | undefined,
            signal,
          });
          const bytes = new Uint8Array(await response.arrayBuffer());
          return { status: response.status, headers: response.headers, bytes };
        },
      );
    } catch {
      // fetch rejects only when no complete response arrived.
      throw new SyncError('offline');
    }
  }

  async function sendRequest(url: string, request: DriveRequest = {}): Promise<DriveResponse> {
    const token = accessToken ?? (await refreshToken());
    let response = await sendOnce(url, request, token);
    if (response.status === 401 && token !== null) {
      await authorization.clearToken(token);
      response = await sendOnce(url, request, await refreshToken());
    }
    if (response.status >= 300) throw createResponseError(response);
    return response;
  }

  function buildUrl(path: string, query: Record<string, string> = {}): string {
    return `${origin}${path}?${new URLSearchParams(query).toString()}`;
  }

  async function getJson<Body>(path: string, query?: Record<string, string>): Promise<Body> {
    return parseJsonBody(await sendRequest(buildUrl(path, query)));
  }

  async function revokeConsent() {
    const { user } = await getJson<{ user: { emailAddress: string } }>('/drive/v3/about', {
      fields: 'user(emailAddress)',
    });
    await runWithTimeout(clock, REQUEST_TIMEOUT_MS, () =>
      revokeAccess(authorization, keyValue, user.emailAddress),
    );
    if (accessToken !== null) await authorization.clearToken(accessToken);
    accessToken = null;
  }

  return { refreshToken, revokeConsent, sendRequest, buildUrl, getJson };
}

export type DriveClient = ReturnType<typeof createDriveClient>;
