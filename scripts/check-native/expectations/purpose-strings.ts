import assert from 'node:assert/strict';

import type { NativeProjects } from '@/scripts/check-native/projects';

const EXPECTED_KEYS = [
  'NSCameraUsageDescription',
  'NSContactsUsageDescription',
  'NSFaceIDUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

export function expectPurposeStrings({ infoPlist, read }: NativeProjects): void {
  const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(keys.sort(), EXPECTED_KEYS);

  const translations = read('ios/CountdownMemory/Supporting/zh-Hans.lproj/InfoPlist.strings');
  for (const key of keys) {
    assert.match(String(infoPlist[key]), /^Countdown Memory /, `${key} is a plugin's default.`);
    assert.ok(translations.includes(key), `${key} has no Chinese translation.`);
  }
}
