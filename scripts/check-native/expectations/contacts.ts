import assert from 'node:assert/strict';

import type { NativeProjects } from '@/scripts/check-native/projects';

export function expectContacts({ permissions }: NativeProjects): void {
  const contactPermissions = permissions
    .filter((permission) => permission['tools:node'] !== 'remove')
    .map((permission) => String(permission['android:name']))
    .filter((name) => name.endsWith('_CONTACTS'));
  assert.deepEqual(contactPermissions, ['android.permission.READ_CONTACTS']);
}
