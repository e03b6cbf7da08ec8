import { toAsyncFunctions } from './async-functions';

const PAGE_SIZE = 3;

function createError(code, retryAfterSeconds = 0) {
  return Object.assign(new Error('CloudKit error'), {
    code: `CKError:${code}:${retryAfterSeconds}`,
  });
}

/** Behaves as the Swift module does over one private database. Numbers are CloudKit's raw values. */
export function createCloudKitDouble() {
  let zone = null;
  let missingZoneCode = 26;
  let tokenEpoch = 0;
  const queuedErrors = [];
  const state = { accountStatus: 1, isOffline: false, isFull: false };

  function sendRequest() {
    if (queuedErrors.length > 0) throw queuedErrors.shift();
    if (state.accountStatus !== 1) throw createError(9);
    if (state.isOffline) throw createError(3);
  }

  function requestZone() {
    sendRequest();
    if (!zone) throw createError(missingZoneCode);
    return zone;
  }

  const functions = {
    getAccountStatus: () => state.accountStatus,
    getUserId() {
      sendRequest();
      return '_user';
    },
    createZone() {
      sendRequest();
      zone ??= { records: new Map(), changedNames: [] };
    },
    deleteZone() {
      requestZone();
      zone = null;
      missingZoneCode = 26;
      tokenEpoch++;
    },
    listChanges(token) {
      const { records, changedNames } = requestZone();
      const [epoch, start] = token ? token.split(':').map(Number) : [tokenEpoch, 0];
      if (epoch !== tokenEpoch) throw createError(21);
      const end = Math.min(start + PAGE_SIZE, changedNames.length);
      const names = [...new Set(changedNames.slice(start, end))];
      return JSON.stringify({
        added: names
          .filter((name) => records.has(name))
          .map((name) => ({ name, size: records.get(name).length })),
        deletedNames: names.filter((name) => !records.has(name)),
        token: `${tokenEpoch}:${end}`,
        moreComing: end < changedNames.length,
      });
    },
    saveBlob(name, bytes) {
      const { records, changedNames } = requestZone();
      if (records.has(name)) throw createError(14);
      if (state.isFull) throw createError(25);
      records.set(name, bytes);
      changedNames.push(name);
    },
    fetchBlob(name) {
      const { records } = requestZone();
      if (!records.has(name)) throw createError(11);
      return records.get(name);
    },
    deleteBlob(name) {
      const { records, changedNames } = requestZone();
      if (!records.delete(name)) throw createError(11);
      changedNames.push(name);
    },
  };

  return {
    functions,
    nativeModule: toAsyncFunctions(functions),
    state,
    countBlobs: () => zone?.records.size ?? 0,
    signOut: () => (state.accountStatus = 3),
    expireCursors: () => tokenEpoch++,
    failNextRequest: (code, retryAfterSeconds?) =>
      queuedErrors.push(createError(code, retryAfterSeconds)),
    wipeData() {
      zone = null;
      missingZoneCode = 28;
      tokenEpoch++;
    },
  };
}
