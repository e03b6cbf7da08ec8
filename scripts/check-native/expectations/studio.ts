import assert from 'node:assert/strict';

import type { NativeProjects } from '@/scripts/check-native/projects';

/** Saving a card has write-only access. `expectBase` rejects Android's read permissions. */
export function expectStudio({ infoPlist, permissions, application }: NativeProjects): void {
  assert.match(String(infoPlist.NSPhotoLibraryAddUsageDescription), /saves the cards/);

  // Android 10 and earlier copy the file to shared storage, which requires both of these.
  const writePermission = permissions.find(
    (attributes) => attributes['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
  );
  assert.ok(writePermission, 'The manifest lacks WRITE_EXTERNAL_STORAGE.');
  assert.notEqual(writePermission['tools:node'], 'remove');
  assert.match(JSON.stringify(application), /"android:requestLegacyExternalStorage":"true"/);
}
