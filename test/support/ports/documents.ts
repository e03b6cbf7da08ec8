import { basename } from 'node:path';

import { sourceOfPath } from './files';

export function createDocumentReference(path) {
  return { uri: path, name: basename(path) };
}

/** Opens real files: a document's `uri` is its path. */
export function createTestDocuments(_basics) {
  const documents = {
    /** The path that the next `pick` returns; null simulates a cancelled picker. */
    nextPickPath: null,
    pick: async () => documents.nextPickPath && createDocumentReference(documents.nextPickPath),
    open: async ({ uri }) => sourceOfPath(uri),
    onIncoming: (_listener) => () => {},
  };
  return documents;
}
