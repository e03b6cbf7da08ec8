import type { DeviceLock } from '@/services/ports/device-lock';

import type { Basics } from './basics';

// TODO: not built yet.
export function createDevDeviceLock(_: Basics): DeviceLock {
  return {};
}
