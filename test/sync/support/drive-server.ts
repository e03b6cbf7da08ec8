import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { createDriveApi, createErrorResponse } from './drive-api';

/** Behaves as the Kotlin module does: Play services returns its cached token until it is cleared. */
function createAuthorizationDouble(state) {
  let cachedToken = null;
  return {
    isAvailable: () => state.hasPlayServices,
    requestConsent: async () => void (state.hasConsent = true),
    async getToken() {
      if (cachedToken) return cachedToken;
      if (state.isOffline)
        throw Object.assign(new Error('Network error'), { code: 'ApiException:7' });
      cachedToken = state.hasConsent ? state.validToken : null;
      return cachedToken;
    },
    async clearToken(token) {
      if (token === cachedToken) cachedToken = null;
    },
  };
}

/** Serves the Drive API on a free loopback port. */
export async function startDriveServer() {
  const state = {
    hasPlayServices: true,
    hasConsent: true,
    validToken: 'token',
    isOffline: false,
    isFull: false,
  };
  const api = createDriveApi(state);
  const queuedResponses = [];

  const server = createServer(async (request, response) => {
    const requestBody = await buffer(request);
    if (state.isOffline) return request.socket.destroy();
    const { method, headers } = request;
    const url = new URL(request.url, `http://${headers.host}`);
    const isAuthorized = state.hasConsent && headers.authorization === `Bearer ${state.validToken}`;
    const result = isAuthorized
      ? (queuedResponses.shift() ?? api.handleRequest({ method, url, headers, body: requestBody }))
      : createErrorResponse(401, 'authError');
    if (result.json) response.setHeader('Content-Type', 'application/json; charset=UTF-8');
    response.writeHead(result.status ?? 200, result.headers);
    response.end(result.json ? JSON.stringify(result.json) : result.body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    state,
    origin: `http://127.0.0.1:${server.address().port}`,
    authorization: createAuthorizationDouble(state),
    expireCursors: api.expireCursors,
    wipeData: api.wipeData,
    signOut: () => (state.hasConsent = false),
    queueResponse: (response) => queuedResponses.push(response),
    close: () => server.close().closeAllConnections(),
  };
}
