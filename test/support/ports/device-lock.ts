// TODO: not built yet.
export function createTestDeviceLock(_basics) {
  return {};
}
