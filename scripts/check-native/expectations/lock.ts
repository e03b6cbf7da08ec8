import assert from 'node:assert/strict';

import type { NativeProjects } from '@/scripts/check-native/projects';

export function expectLock({ infoPlist, permissions }: NativeProjects): void {
  function getPermissionStatus(name: string) {
    const permission = permissions.find(
      (attributes) => attributes['android:name'] === `android.permission.${name}`,
    );
    if (!permission) return 'absent';
    return permission['tools:node'] === 'remove' ? 'blocked' : 'declared';
  }

  assert.match(String(infoPlist.NSFaceIDUsageDescription), /unlock your Archive/);
  assert.equal(getPermissionStatus('USE_BIOMETRIC'), 'declared');
  assert.equal(getPermissionStatus('READ_MEDIA_IMAGES'), 'blocked');
  // On Android 14 and later, expo-screen-capture registers a callback that requires it on load.
  assert.notEqual(getPermissionStatus('DETECT_SCREEN_CAPTURE'), 'blocked');
}
