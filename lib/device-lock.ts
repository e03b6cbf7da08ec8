import type { DeviceLock } from '@/services/ports/device-lock';

// TODO: not built yet.
export function createDeviceLock(): DeviceLock {
  return {};
}
