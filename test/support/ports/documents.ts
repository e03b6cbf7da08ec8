import { basename } from 'node:path';

import { sourceOfPath } from './files';

export function createDocumentReference(path) {
  return { uri: path, name: basename(path) };
}

/** Opens real files: a document's `uri` is its path. */
export function createTestDocuments() {
  return {
    pick: async () => null,
    open: async ({ uri }) => sourceOfPath(uri),
    onIncoming: (_listener) => () => {},
  };
}
