// TODO: not built yet.
export function createTestNotifier(_basics) {
  return {};
}
