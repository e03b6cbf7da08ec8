import { createDriveApi, createErrorResponse } from './drive-api';

const createApiError = (status) =>
  Object.assign(new Error('Play services error'), { code: `ApiException:${status}` });

/** Behaves as the Kotlin module does: Play services returns its cached token until it is cleared. */
function createAuthorizationDouble(state) {
  let cachedToken = null;
  return {
    isAvailable: () => state.hasPlayServices,
    requestConsent() {
      if (state.consentFailureStatus) throw createApiError(state.consentFailureStatus);
      state.hasConsent = true;
    },
    revokeAccess(emailAddress) {
      if (emailAddress !== state.emailAddress) throw createApiError(5);
      state.hasConsent = false;
    },
    getToken() {
      if (cachedToken) return cachedToken;
      if (state.isOffline) throw createApiError(7);
      cachedToken = state.hasConsent ? state.validToken : null;
      return cachedToken;
    },
    clearToken(token) {
      if (token === cachedToken) cachedToken = null;
    },
  };
}

/** One Google account: its authorization, and the HTTP responses of its Drive. */
export function createDriveDouble() {
  const state = {
    hasPlayServices: true,
    hasConsent: true,
    /** The value of `CommonStatusCodes` with which the consent screen fails. */
    consentFailureStatus: null,
    emailAddress: 'owner@example.com',
    validToken: 'token',
    isOffline: false,
    isFull: false,
    /** Drive may return fewer files than the app asks for. */
    pageSize: 3,
  };
  const api = createDriveApi(state);
  const queuedResponses = [];

  function respond(request) {
    const isAuthorized =
      state.hasConsent && request.headers.authorization === `Bearer ${state.validToken}`;
    const {
      status = 200,
      headers,
      json,
      body,
    } = isAuthorized
      ? (queuedResponses.shift() ?? api.handleRequest(request))
      : createErrorResponse(401, 'authError');
    return {
      status,
      headers: { ...(json && { 'Content-Type': 'application/json; charset=UTF-8' }), ...headers },
      body: Buffer.from(json ? JSON.stringify(json) : (body ?? '')),
    };
  }

  return {
    state,
    respond,
    authorization: createAuthorizationDouble(state),
    expireCursors: api.expireCursors,
    countBlobs: api.countBlobs,
    wipeData: api.wipeData,
    signOut: () => (state.hasConsent = false),
    queueResponse: (response) => queuedResponses.push(response),
  };
}
