// TODO: not built yet.
export function createTestBilling(_basics) {
  return {};
}
