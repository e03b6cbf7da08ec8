import { createErrorResponse } from './support/drive-api';
import { createCloudKitProvider, createDriveProvider } from './support/providers';

describe('Drive', () => {
  let drive, store;

  beforeEach(async () => {
    drive = await createDriveProvider();
    store = drive.createStore();
  });
  afterEach(() => drive.close());

  test('has no account until the user consents', async () => {
    drive.state.hasConsent = false;
    expect(await store.status()).toEqual({ accountId: null, canConnect: true });
    await store.connect();
    expect((await store.status()).accountId).toBe('0123');
  });

  test.each([
    [4, { reason: 'noAccount' }],
    [7, { code: 'offline' }],
    [8, { reason: 'unknown', providerCode: 'ApiException:8' }],
    [10, { reason: 'appNotRegistered' }],
    [16, { reason: 'denied' }],
    [17, { reason: 'servicesOutdated' }],
  ])('maps consent status %d to %o', async (status, error) => {
    drive.state.consentFailureStatus = status;
    await expect(store.connect()).rejects.toMatchObject(error);
  });

  test('has no account after disconnecting, even while offline', async () => {
    await store.disconnect();
    drive.state.isOffline = true;
    expect((await store.status()).accountId).toBeNull();
  });

  test('cannot connect without Play services', async () => {
    drive.state.hasPlayServices = false;
    expect(await store.status()).toEqual({ accountId: null, canConnect: false });
  });

  test('has no account while offline on a device that never connected', async () => {
    drive.state.isOffline = true;
    expect((await store.status()).accountId).toBeNull();
  });

  test('is offline, not signed out, when a connected device cannot renew its token', async () => {
    await store.status();
    await drive.authorization.clearToken(drive.state.validToken);
    drive.state.isOffline = true;
    await expect(store.status()).rejects.toMatchObject({ code: 'offline' });
  });

  test('replaces an expired token and retries', async () => {
    await store.status();
    drive.state.validToken = 'renewed';
    await expect(store.pull(null)).resolves.toMatchObject({ batches: [] });
  });

  test('retries a 401 only once', async () => {
    drive.queueResponse(createErrorResponse(401, 'authError'));
    drive.queueResponse(createErrorResponse(401, 'authError'));
    await expect(store.pull(null)).rejects.toMatchObject({ code: 'signedOut' });
  });

  test.each([
    createErrorResponse(403, 'userRateLimitExceeded'),
    createErrorResponse(429, 'rateLimitExceeded'),
    createErrorResponse(500, 'backendError'),
    { status: 502, body: '<html>Bad Gateway</html>' },
  ])('maps status $status to unavailable', async (response) => {
    drive.queueResponse(response);
    await expect(store.pull(null)).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('passes on Retry-After', async () => {
    drive.queueResponse(createErrorResponse(429, 'rateLimitExceeded', { 'Retry-After': '30' }));
    await expect(store.pull(null)).rejects.toMatchObject({ retryAfterMs: 30_000 });
  });

  test('names the reason of an unexpected 403', async () => {
    drive.queueResponse(createErrorResponse(403, 'domainPolicy'));
    await expect(store.pull(null)).rejects.toThrow('403 (domainPolicy)');
  });
});

describe('CloudKit', () => {
  test('passes on retryAfterSeconds', async () => {
    const cloudKit = createCloudKitProvider();
    cloudKit.failNextRequest(7, 30);
    await expect(cloudKit.createStore().pull(null)).rejects.toMatchObject({
      code: 'unavailable',
      retryAfterMs: 30_000,
    });
  });

  test('does not treat a temporarily unavailable account as signed out', async () => {
    const cloudKit = createCloudKitProvider();
    cloudKit.state.accountStatus = 4;
    await expect(cloudKit.createStore().status()).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('does not recreate a zone that the user deleted in order to upload', async () => {
    const cloudKit = createCloudKitProvider();
    const store = cloudKit.createStore();
    await store.initialize();
    cloudKit.wipeData();
    await expect(store.uploadPhoto('lake', new Uint8Array(1))).rejects.toMatchObject({
      code: 'unavailable',
    });
  });
});
