import assert from 'node:assert/strict';

import { ACCENTS, PALETTES } from '@/constants/tokens';
import type { NativeProjects } from '@/scripts/check-native/projects';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/CountdownMemory/Images.xcassets';

export function expectBrand({ application, infoPlist, read }: NativeProjects): void {
  function expectText(path: string, expectedText: string) {
    assert.ok(read(path).includes(expectedText), `${path} does not contain ${expectedText}.`);
  }

  assert.equal(infoPlist.CFBundleDisplayName, 'Countdown');
  assert.match(JSON.stringify(application.activity), /"android:label":"Countdown"/);

  expectText(`${IOS_ASSETS}/AppIcon.appiconset/Contents.json`, '"dark"');
  expectText(`${IOS_ASSETS}/SplashScreenLogo.imageset/Contents.json`, 'image@3x.png');
  for (const layer of ['background', 'foreground', 'monochrome']) {
    expectText(
      `${ANDROID_RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`,
      `@mipmap/ic_launcher_${layer}`,
    );
  }

  // The app config cannot import the TypeScript tokens, so its copies are compared with them here.
  expectText(`${ANDROID_RESOURCES}/values/colors.xml`, `"colorPrimary">${ACCENTS[0].light}`);
  expectText(
    `${ANDROID_RESOURCES}/values/colors.xml`,
    `"splashscreen_background">${PALETTES.light.desk}`,
  );
  expectText(
    `${ANDROID_RESOURCES}/values-night/colors.xml`,
    `"splashscreen_background">${PALETTES.dark.desk}`,
  );
}
