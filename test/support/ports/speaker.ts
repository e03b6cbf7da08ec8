// TODO: not built yet.
export function createTestSpeaker(_basics) {
  return {};
}
