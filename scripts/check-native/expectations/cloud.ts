import assert from 'node:assert/strict';

import type { NativeProjects } from '@/scripts/check-native/projects';

export function expectCloud({ entitlements, permissions }: NativeProjects): void {
  assert.deepEqual(entitlements['com.apple.developer.icloud-services'], ['CloudKit']);
  assert.deepEqual(entitlements['com.apple.developer.icloud-container-identifiers'], [
    'iCloud.app.countdownmemory',
  ]);
  const permissionNames = permissions
    .filter((permission) => permission['tools:node'] !== 'remove')
    .map((permission) => permission['android:name']);
  assert.ok(permissionNames.includes('android.permission.INTERNET'), 'Drive requires INTERNET.');
}
