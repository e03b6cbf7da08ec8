import assert from 'node:assert/strict';

import type { NativeProjects } from '@/scripts/check-native/projects';

const BILLING_PERMISSION = 'com.android.vending.BILLING';

export function expectBilling({ permissions }: NativeProjects): void {
  const permission = permissions.find((entry) => entry['android:name'] === BILLING_PERMISSION);
  assert.ok(permission, `AndroidManifest.xml does not declare ${BILLING_PERMISSION}.`);
  assert.notEqual(permission['tools:node'], 'remove', `${BILLING_PERMISSION} is blocked.`);
}
