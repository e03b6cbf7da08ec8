import assert from 'node:assert/strict';

import type { NativeProjects } from '@/scripts/check-native/projects';

export function expectBase({ infoPlist, permissions, application }: NativeProjects): void {
  for (const unneeded of [
    'NSCameraUsageDescription',
    'NSMicrophoneUsageDescription',
    'UIBackgroundModes',
  ]) {
    assert.equal(infoPlist[unneeded], undefined, `Info.plist has ${unneeded}.`);
  }
  const unneeded = permissions
    .filter((permission) => permission['tools:node'] !== 'remove')
    .map((permission) => String(permission['android:name']))
    .filter((name) =>
      /CAMERA|RECORD_AUDIO|READ_|LOCATION|FOREGROUND_SERVICE|ALERT_WINDOW/.test(name),
    );
  assert.deepEqual(unneeded, []);

  assert.match(JSON.stringify(infoPlist.CFBundleURLTypes), /"countdownmemory"/);
  assert.match(JSON.stringify(application.activity), /"android:scheme":"countdownmemory"/);
}
