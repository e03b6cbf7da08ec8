// TODO: not built yet.
export function createTestDocuments(_basics) {
  return { pick: async () => null };
}
