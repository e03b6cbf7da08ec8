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
  assert.equal(infoPlist.NSSupportsLiveActivities, true);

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
  for (const font of [FONTS.regular, FONTS.semiBold, FONTS.bold, 'MaterialCommunityIcons']) {
    assert.ok(has(`${ANDROID_MAIN}/assets/fonts/${font}.ttf`), `assets/fonts lacks ${font}.`);
  }
}

function expectIosPatches({ read }: NativeProjects): void {
  assert.match(read(`${IOS_TARGET}/index.swift`), /\.prefix\(15\)/);
  assert.match(read(`${IOS_TARGET}/index.swift`), /\.containerBackground\(/);
  for (const name of WIDGET_NAMES) {
    const source = read(`${IOS_TARGET}/${name}.swift`);
    assert.match(source, /makeTimeline\(|CurrentEntriesProvider\(/);
    assert.match(source, /FirstLaunchView\(\)/);
    if (name === 'OverviewWidget') continue;
    assert.match(source, new RegExp(`optionsProvider: ${name}Options`));
    assert.match(source, /IntentItem\(choice\["id"\]/);
    assert.match(source, /"choiceJson": findChoiceJson/);
  }
}

function expectLiveActivityPatch({ read }: NativeProjects): void {
  const factorySource = read('ios/patched/expo-widgets/LiveActivityFactory.swift');
  assert.match(factorySource, /== \.stale \|\| \$0\.activityState == \.ended }/);
  assert.match(read('ios/Podfile'), /factory_file\.path = '\.\.\/patched\/expo-widgets\//);
  assert.match(read('ios/Podfile'), /expo_widgets_post_install\(installer\)/);
  // A precompiled framework would not contain the patch.
  const { autolinking } = JSON.parse(read('package.json')).expo;
  assert.ok(autolinking.ios.buildFromSource.includes('expo-widgets'));
}

function expectAndroidPatches({ read }: NativeProjects): void {
  const readClass = (name: string) =>
    read(`android/patched/react-native-android-widget/com/reactnativeandroidwidget/${name}.java`);
  assert.match(read('android/build.gradle'), /srcDirs = .*patched\/react-native-android-widget/);
  assert.match(read(`${ANDROID_MAIN}/AndroidManifest.xml`), /category\.HOME/);
  assert.match(readClass('RNWidgetImageProvider'), /if \(!isLauncher && !isSystemHost\)/);
  assert.match(readClass('RNWidgetImageProvider'), /throw new IllegalStateException/);
  assert.match(readClass('RNWidget'), /new RemoteViews\(landscape, portrait\)/);
  assert.match(readClass('RNWidget'), /isPortrait \? "" : "_landscape"/);
  assert.doesNotMatch(readClass('RNWidget'), /currentTimeMillis/);
  assert.doesNotMatch(readClass('RNWidget'), /getWidget(Width|Height)\(appContext, widgetId\)/);
  assert.doesNotMatch(readClass('RNWidgetUtil'), /getConfiguration\(\)\.orientation/);
  assert.match(readClass('RNWidgetUtil'), /"landscapeWidth".*\s.*"landscapeHeight"/);
  assert.match(readClass('RNWidgetUtil'), /info\.minWidth : info\.minHeight/);
  assert.match(readClass('RNWidgetUtil'), /putString\("drawError"/);
  assert.match(readClass('AndroidWidgetModule'), /drawErrors\.put/);
}

export function expectWidgets(projects: NativeProjects): void {
  expectIosWidgets(projects);
  expectIosPatches(projects);
  expectLiveActivityPatch(projects);
  expectAndroidWidgets(projects);
  expectAndroidPatches(projects);
}
