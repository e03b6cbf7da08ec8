// TODO: not built yet.
export function createTestSyncStore(_basics) {
  return {};
}
