import assert from 'node:assert/strict';

import type { NativeProjects } from '@/scripts/check-native/projects';

export function expectBase({ infoPlist, permissions, application }: NativeProjects): void {
  assert.match(JSON.stringify(infoPlist.UIApplicationSceneManifest), /EXExpoAppSceneDelegate/);
  const unneeded = permissions
    .filter((permission) => permission['tools:node'] !== 'remove')
    .map((permission) => String(permission['android:name']))
    .filter((name) =>
      /CAMERA|RECORD_AUDIO|READ_(?!CONTACTS)|LOCATION|FOREGROUND_SERVICE|ALERT_WINDOW/.test(name),
    );
  assert.deepEqual(unneeded, []);
  // expo-image-picker declares it in its own manifest, which Gradle merges into the app's.
  assert.match(JSON.stringify(permissions), /permission\.CAMERA","tools:node":"remove"/);

  assert.match(JSON.stringify(infoPlist.CFBundleURLTypes), /"countdownmemory"/);
  assert.match(JSON.stringify(application.activity), /"android:scheme":"countdownmemory"/);

  const mainActivity = application.activity?.find(({ $ }) => $['android:name'] === '.MainActivity');
  const handledChanges = String(mainActivity?.$['android:configChanges']).split('|');
  for (const change of [
    'fontScale',
    'locale',
    'layoutDirection',
    'mcc',
    'mnc',
    'navigation',
    'uiMode',
  ]) {
    assert.ok(handledChanges.includes(change), `MainActivity's configChanges lacks ${change}.`);
  }
  assert.ok(!handledChanges.includes('density'), 'A density change must recreate MainActivity.');
}
