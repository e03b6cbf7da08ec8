import type { ByteSource } from '@/services/ports/files';
import type { Task } from '@/services/task';

import {
  CENTRAL_HEADER,
  END_RECORD,
  EXTRA_FIELD_HEADER,
  FLAGS,
  MAX_UINT16,
  MAX_UINT32,
  SIGNATURES,
  ZIP64_END_RECORD,
  ZIP64_EXTRA_ID,
  ZIP64_LOCATOR,
  type ZipEntry,
} from './layouts';
import { decodeStruct, getStructSize, type StructLayout } from './structs';
import { ZipError } from './zip-error';

export const MAX_ENTRY_COUNT = 200_000;
const MAX_DIRECTORY_SIZE = MAX_ENTRY_COUNT * 512;
const SIGNATURE = { signature: 4 } as const;

export async function readStruct<Field extends string>(
  source: ByteSource,
  layout: StructLayout<Field>,
  offset: number,
): Promise<Record<Field, number>> {
  if (offset > source.size) throw new ZipError('corrupt');
  return decodeStruct(layout, await source.read(offset, getStructSize(layout)));
}

/** Whether `source` starts like a non-empty zip. It may still be truncated or corrupt. */
export async function hasZipSignature(source: ByteSource): Promise<boolean> {
  if (source.size < getStructSize(SIGNATURE)) return false;
  return (await readStruct(source, SIGNATURE, 0)).signature === SIGNATURES.localHeader;
}

async function findEndRecordOffset(source: ByteSource): Promise<number> {
  // A comment of up to MAX_UINT16 bytes may follow the end record.
  const recordSize = getStructSize(END_RECORD);
  const tailOffset = Math.max(0, source.size - recordSize - MAX_UINT16);
  const tail = await source.read(tailOffset, source.size - tailOffset);
  const view = new DataView(tail.buffer, tail.byteOffset, tail.length);
  for (let index = tail.length - recordSize; index >= 0; index--) {
    if (view.getUint32(index, true) === SIGNATURES.endRecord) return tailOffset + index;
  }
  throw new ZipError((await hasZipSignature(source)) ? 'truncated' : 'notZip');
}

async function readEndRecord(source: ByteSource) {
  const endRecordOffset = await findEndRecordOffset(source);
  const locatorOffset = endRecordOffset - getStructSize(ZIP64_LOCATOR);
  if (locatorOffset >= 0) {
    const locator = await readStruct(source, ZIP64_LOCATOR, locatorOffset);
    if (locator.signature === SIGNATURES.zip64Locator) {
      return readStruct(source, ZIP64_END_RECORD, locator.endRecordOffset);
    }
  }
  return readStruct(source, END_RECORD, endRecordOffset);
}

function findZip64Data(extraFields: Uint8Array): Uint8Array {
  let offset = 0;
  while (offset < extraFields.length) {
    const { id, dataLength } = decodeStruct(EXTRA_FIELD_HEADER, extraFields, offset);
    offset += getStructSize(EXTRA_FIELD_HEADER);
    if (id === ZIP64_EXTRA_ID) return extraFields.subarray(offset, offset + dataLength);
    offset += dataLength;
  }
  throw new ZipError('corrupt');
}

/** The ZIP64 extra field holds only the values that overflowed, in a fixed order. */
function resolveZip64Fields(entry: ZipEntry, extraFields: Uint8Array): ZipEntry {
  const resolvedEntry = { ...entry };
  let offset = 0;
  for (const field of ['size', 'compressedSize', 'headerOffset'] as const) {
    if (entry[field] !== MAX_UINT32) continue;
    resolvedEntry[field] = decodeStruct({ value: 8 }, findZip64Data(extraFields), offset).value;
    offset += 8;
  }
  return resolvedEntry;
}

/** Reads every entry of the central directory, directories included. */
export async function readDirectory(source: ByteSource, task: Task): Promise<ZipEntry[]> {
  const { entryCount, directoryOffset, directorySize } = await readEndRecord(source);
  if (directoryOffset + directorySize > source.size) throw new ZipError('corrupt');
  if (entryCount > MAX_ENTRY_COUNT || directorySize > MAX_DIRECTORY_SIZE) {
    throw new ZipError('tooManyEntries', { limit: MAX_ENTRY_COUNT });
  }

  const directory = await source.read(directoryOffset, directorySize);
  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (entries.length < entryCount) {
    const header = decodeStruct(CENTRAL_HEADER, directory, offset);
    if (header.signature !== SIGNATURES.centralHeader) throw new ZipError('corrupt');
    if (header.flags & FLAGS.encrypted) throw new ZipError('encrypted');
    const nameStart = offset + getStructSize(CENTRAL_HEADER);
    const extraStart = nameStart + header.nameLength;
    const extraEnd = extraStart + header.extraLength;
    // Some Windows tools write backslashes.
    const name = decoder.decode(directory.subarray(nameStart, extraStart)).replaceAll('\\', '/');
    const { size, compressedSize, crc32, method, headerOffset } = header;
    const entry = { name, size, compressedSize, crc32, method, headerOffset };
    entries.push(resolveZip64Fields(entry, directory.subarray(extraStart, extraEnd)));
    offset = extraEnd + header.commentLength;
    await task.reportProgress(entries.length / entryCount);
  }
  if (offset !== directorySize) throw new ZipError('corrupt');
  return entries;
}
