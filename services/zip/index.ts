export { hasZipSignature, MAX_ENTRY_COUNT } from './directory';
export type { ZipEntry } from './layouts';
export { assertEntrySize, listZipEntries, readZipEntry } from './reader';
export { unzipSingleEntry, zipSingleEntry } from './single-entry';
export { createZipWriter, type ZipWriter } from './writer';
