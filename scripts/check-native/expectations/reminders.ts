import assert from 'node:assert/strict';

import { MOMENT_SOUNDS } from '@/constants/sounds';
import type { NativeProjects } from '@/scripts/check-native/projects';

export function expectReminders(projects: NativeProjects): void {
  const { entitlements, infoPlist, permissions, application, has, read } = projects;
  assert.equal(entitlements['com.apple.developer.usernotifications.time-sensitive'], true);
  assert.equal(entitlements['aps-environment'], undefined, 'The APNs entitlement is present.');
  // expo-task-manager adds `fetch`, and expo-background-task `processing`.
  assert.deepEqual(infoPlist.UIBackgroundModes, ['fetch', 'processing']);
  assert.deepEqual(infoPlist.BGTaskSchedulerPermittedIdentifiers, [
    'com.expo.modules.backgroundtask.processing',
  ]);

  assert.deepEqual(
    permissions
      .filter((attributes) => attributes['android:name']?.endsWith('_EXACT_ALARM'))
      .map((attributes) => [attributes['android:name'], attributes['android:maxSdkVersion']])
      .sort(),
    [
      ['android.permission.SCHEDULE_EXACT_ALARM', '32'],
      ['android.permission.USE_EXACT_ALARM', undefined],
    ],
  );
  assert.match(JSON.stringify(application['meta-data']), /@drawable\/notification_icon/);

  const xcodeProject = read('ios/CountdownMemory.xcodeproj/project.pbxproj');
  for (const fileName of MOMENT_SOUNDS.map((name) => `moment_${name}.wav`)) {
    assert.ok(has(`android/app/src/main/res/raw/${fileName}`), `res/raw lacks ${fileName}.`);
    assert.ok(
      xcodeProject.includes(`${fileName} in Resources`),
      `The iOS target lacks ${fileName}.`,
    );
  }
}
