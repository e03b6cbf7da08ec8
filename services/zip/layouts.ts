// The structures of the ZIP file format (PKWARE APPNOTE, section 4.3).

export const SIGNATURES = {
  localHeader: 0x04034b50,
  centralHeader: 0x02014b50,
  endRecord: 0x06054b50,
  zip64EndRecord: 0x06064b50,
  zip64Locator: 0x07064b50,
} as const;

export const METHODS = { STORE: 0, DEFLATE: 8 } as const;
export type Compression = keyof typeof METHODS;

export const FLAGS = { encrypted: 0x0001, utf8Name: 0x0800 } as const;
export const ZIP64_EXTRA_ID = 0x0001;

/** A field at its maximum means that the real value is in a ZIP64 structure. */
export const MAX_UINT16 = 0xffff;
export const MAX_UINT32 = 0xffffffff;

export interface ZipEntry {
  /** The path inside the archive, with forward slashes. Untrusted: never use it as a file path. */
  readonly name: string;
  /** The declared uncompressed size in bytes. */
  readonly size: number;
  readonly compressedSize: number;
  readonly crc32: number;
  readonly method: number;
  readonly headerOffset: number;
}

const ENTRY_FIELDS = {
  versionNeeded: 2,
  flags: 2,
  method: 2,
  dosTimestamp: 4,
  crc32: 4,
  compressedSize: 4,
  size: 4,
  nameLength: 2,
  extraLength: 2,
} as const;

export const LOCAL_HEADER = { signature: 4, ...ENTRY_FIELDS } as const;

export const CENTRAL_HEADER = {
  signature: 4,
  versionMadeBy: 2,
  ...ENTRY_FIELDS,
  commentLength: 2,
  diskNumber: 2,
  internalAttributes: 2,
  externalAttributes: 4,
  headerOffset: 4,
} as const;

export const EXTRA_FIELD_HEADER = { id: 2, dataLength: 2 } as const;

export const END_RECORD = {
  signature: 4,
  diskNumber: 2,
  directoryDiskNumber: 2,
  diskEntryCount: 2,
  entryCount: 2,
  directorySize: 4,
  directoryOffset: 4,
  commentLength: 2,
} as const;

export const ZIP64_END_RECORD = {
  signature: 4,
  remainingSize: 8,
  versionMadeBy: 2,
  versionNeeded: 2,
  diskNumber: 4,
  directoryDiskNumber: 4,
  diskEntryCount: 8,
  entryCount: 8,
  directorySize: 8,
  directoryOffset: 8,
} as const;

export const ZIP64_LOCATOR = {
  signature: 4,
  diskNumber: 4,
  endRecordOffset: 8,
  diskCount: 4,
} as const;
