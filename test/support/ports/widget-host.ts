// TODO: not built yet.
export function createTestWidgetHost(_basics) {
  return {};
}
