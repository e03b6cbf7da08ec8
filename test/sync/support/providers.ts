import { randomUUID } from 'node:crypto';

import { createMemoryCloud } from '@/dev/cloud/memory-cloud';
import { createMemoryDriver } from '@/dev/cloud/memory-driver';
import { createBlobSyncStore } from '@/lib/sync/blob-sync-store';
import { createCloudKitDriver } from '@/lib/sync/cloud-kit-driver';
import { createDriveDriver } from '@/lib/sync/drive-driver';
import { createTestClock } from '@/test/support/ports/clock';
import { createTestKeyValue } from '@/test/support/ports/key-value';

import { createCloudKitDouble } from './cloud-kit-double';
import { startDriveServer } from './drive-server';

// Each provider is one account. `createStore` connects another device to it.

export function createMemoryProvider() {
  const cloud = createMemoryCloud({ pageSize: 3 });
  const state = { isSignedOut: false, isOffline: false, isFull: false };
  function getCondition() {
    if (state.isSignedOut) return 'signed out';
    if (state.isOffline) return 'offline';
    return state.isFull ? 'full' : 'online';
  }
  const driver = createMemoryDriver({
    clock: createTestClock(),
    getCondition,
    getCloud: () => cloud,
  });
  return {
    state,
    signOut: () => (state.isSignedOut = true),
    expireCursors: cloud.expireCursors,
    countBlobs: () => cloud.blobs.size,
    wipeData: cloud.removeAllBlobs,
    createStore: () => createBlobSyncStore(driver, randomUUID),
  };
}

export function createCloudKitProvider() {
  const cloudKit = createCloudKitDouble();
  const createStore = (clock = createTestClock()) =>
    createBlobSyncStore(createCloudKitDriver(cloudKit.nativeModule, clock), randomUUID);
  return { ...cloudKit, createStore };
}

export async function createDriveProvider() {
  const server = await startDriveServer();
  function createStore() {
    const ports = { clock: createTestClock(), keyValue: createTestKeyValue() };
    return createBlobSyncStore(createDriveDriver({ ...server, ...ports }), randomUUID);
  }
  return { ...server, createStore };
}
