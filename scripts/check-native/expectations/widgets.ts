import assert from 'node:assert/strict';

import { FONTS } from '@/constants/tokens';
import { WIDGET_NAMES } from '@/domain/widgets/feed';
import type { NativeProjects } from '@/scripts/check-native/projects';

const APP_GROUP = 'group.app.countdownmemory';
const APP_GROUPS_KEY = 'com.apple.security.application-groups';
const IOS_TARGET = 'ios/ExpoWidgetsTarget';
const ANDROID_MAIN = 'android/app/src/main';

function expectIosWidgets({ read, readPlist, entitlements, infoPlist }: NativeProjects): void {
  const targetEntitlements = readPlist(`${IOS_TARGET}/ExpoWidgetsTarget.entitlements`);
  assert.deepEqual(entitlements[APP_GROUPS_KEY], [APP_GROUP]);
  assert.deepEqual(targetEntitlements[APP_GROUPS_KEY], [APP_GROUP]);
  assert.equal(infoPlist.ExpoWidgetsAppGroupIdentifier, APP_GROUP);
  assert.equal(infoPlist.NSSupportsLiveActivities, undefined);

  const xcodeProject = read('ios/CountdownMemory.xcodeproj/project.pbxproj');
  assert.match(xcodeProject, /PRODUCT_BUNDLE_IDENTIFIER = "?app\.countdownmemory\.widgets/);
  // A build phase with only these files is the extension's, not the app's.
  assert.match(
    xcodeProject,
    /files = \(\s+\w+ \/\* Localizable\.xcstrings in Resources \*\/,\s+\w+ \/\* PrivacyInfo\.xcprivacy in Resources \*\/,\s+\)/,
  );

  for (const name of WIDGET_NAMES) {
    assert.match(read(`${IOS_TARGET}/index.swift`), new RegExp(`${name}\\(\\)`));
  }
  assert.match(read(`${IOS_TARGET}/DaysWidget.swift`), /var titleQuery: String/);
  assert.match(read(`${IOS_TARGET}/DaysWidget.swift`), /\.accessoryCircular/);
  assert.match(read(`${IOS_TARGET}/Localizable.xcstrings`), /全部总览/);
  assert.match(read(`${IOS_TARGET}/PrivacyInfo.xcprivacy`), /1C8F\.1/);
}

function expectAndroidWidgets({ read, has, application, permissions }: NativeProjects): void {
  function getReceiverJson(className: string): string {
    const receiver = application.receiver?.find(({ $ }) => $['android:name'].endsWith(className));
    assert.ok(receiver, `The manifest has no receiver ${className}.`);
    return JSON.stringify(receiver);
  }

  for (const name of WIDGET_NAMES) {
    assert.match(getReceiverJson(`.widget.${name}`), /APPWIDGET_UPDATE/);
    for (const field of ['label', 'description']) {
      const resourceName = new RegExp(`"widget_${name.toLowerCase()}_${field}"`);
      assert.match(read(`${ANDROID_MAIN}/res/values/widget_strings.xml`), resourceName);
      assert.match(read(`${ANDROID_MAIN}/res/values-zh/widget_strings.xml`), resourceName);
      assert.doesNotMatch(read(`${ANDROID_MAIN}/res/values/strings.xml`), resourceName);
    }
  }

  for (const action of [/BOOT_COMPLETED/, /TIMEZONE_CHANGED/, /TIME_SET/]) {
    assert.match(getReceiverJson('.WidgetAlarmReceiver'), action);
  }
  assert.match(JSON.stringify(permissions), /RECEIVE_BOOT_COMPLETED/);
  for (const font of [FONTS.regular, FONTS.semiBold, FONTS.bold]) {
    assert.ok(has(`${ANDROID_MAIN}/assets/fonts/${font}.ttf`), `assets/fonts lacks ${font}.`);
  }
}

export function expectWidgets(projects: NativeProjects): void {
  expectIosWidgets(projects);
  expectAndroidWidgets(projects);
}
