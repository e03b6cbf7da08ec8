import { concatBytes } from '@/domain/concat-bytes';

import {
  CENTRAL_HEADER,
  END_RECORD,
  EXTRA_FIELD_HEADER,
  FLAGS,
  LOCAL_HEADER,
  MAX_UINT16,
  MAX_UINT32,
  SIGNATURES,
  ZIP64_END_RECORD,
  ZIP64_EXTRA_ID,
  ZIP64_LOCATOR,
  type ZipEntry,
} from './layouts';
import { encodeStruct } from './structs';

const BASE_VERSION = 20;
const ZIP64_VERSION = 45;
const ZIP64_END_RECORD_REMAINING_SIZE = 44;
const ZIP64_OFFSET_FIELD = { ...EXTRA_FIELD_HEADER, headerOffset: 8 } as const;
/** 1980-01-01 00:00. A fixed value makes the output depend on the content alone. */
const DOS_EPOCH = 0x00210000;

function getCommonFields({ method, crc32, compressedSize, size }: ZipEntry, name: Uint8Array) {
  return {
    versionNeeded: BASE_VERSION,
    flags: FLAGS.utf8Name,
    dosTimestamp: DOS_EPOCH,
    nameLength: name.length,
    method,
    crc32,
    compressedSize,
    size,
  };
}

export function encodeLocalHeader(entry: ZipEntry): Uint8Array {
  const name = new TextEncoder().encode(entry.name);
  const fields = { ...getCommonFields(entry, name), signature: SIGNATURES.localHeader };
  return concatBytes([encodeStruct(LOCAL_HEADER, fields), name]);
}

export function encodeCentralHeader(entry: ZipEntry): Uint8Array {
  const name = new TextEncoder().encode(entry.name);
  const { headerOffset } = entry;
  const isZip64 = headerOffset >= MAX_UINT32;
  const extraField = isZip64
    ? encodeStruct(ZIP64_OFFSET_FIELD, { id: ZIP64_EXTRA_ID, dataLength: 8, headerOffset })
    : new Uint8Array();
  const header = encodeStruct(CENTRAL_HEADER, {
    ...getCommonFields(entry, name),
    signature: SIGNATURES.centralHeader,
    versionMadeBy: ZIP64_VERSION,
    versionNeeded: isZip64 ? ZIP64_VERSION : BASE_VERSION,
    extraLength: extraField.length,
    headerOffset: Math.min(headerOffset, MAX_UINT32),
  });
  return concatBytes([header, name, extraField]);
}

function encodeZip64End(entryCount: number, directoryOffset: number, directorySize: number) {
  return [
    encodeStruct(ZIP64_END_RECORD, {
      signature: SIGNATURES.zip64EndRecord,
      remainingSize: ZIP64_END_RECORD_REMAINING_SIZE,
      versionMadeBy: ZIP64_VERSION,
      versionNeeded: ZIP64_VERSION,
      diskEntryCount: entryCount,
      entryCount,
      directorySize,
      directoryOffset,
    }),
    encodeStruct(ZIP64_LOCATOR, {
      signature: SIGNATURES.zip64Locator,
      endRecordOffset: directoryOffset + directorySize,
      diskCount: 1,
    }),
  ];
}

/** Encodes everything that follows the last entry's data, which ends at `directoryOffset`. */
export function encodeDirectory(
  centralHeaders: readonly Uint8Array[],
  directoryOffset: number,
): Uint8Array {
  const directory = concatBytes(centralHeaders);
  const isZip64 = centralHeaders.length >= MAX_UINT16 || directoryOffset >= MAX_UINT32;
  const entryCount = Math.min(centralHeaders.length, MAX_UINT16);
  return concatBytes([
    directory,
    ...(isZip64 ? encodeZip64End(centralHeaders.length, directoryOffset, directory.length) : []),
    encodeStruct(END_RECORD, {
      signature: SIGNATURES.endRecord,
      diskEntryCount: entryCount,
      entryCount,
      directorySize: directory.length,
      directoryOffset: Math.min(directoryOffset, MAX_UINT32),
    }),
  ]);
}
