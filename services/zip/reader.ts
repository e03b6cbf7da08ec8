import type { ByteSource } from '@/services/ports/files';
import type { Task } from '@/services/task';

import { decodeEntryData } from './codec';
import { readDirectory, readStruct } from './directory';
import { LOCAL_HEADER, SIGNATURES, type ZipEntry } from './layouts';
import { getStructSize } from './structs';
import { ZipError } from './zip-error';

const MEGABYTE = 1024 * 1024;
/** Directories, and the resource forks that macOS adds beside each file. */
const NON_CONTENT_NAME = /\/$|(^|\/)(__MACOSX\/|\._)/;

/** Lists the files in an archive. Reads only the central directory. */
export async function listZipEntries(source: ByteSource, task: Task): Promise<ZipEntry[]> {
  const entries = await readDirectory(source, task);
  return entries.filter(({ name }) => !NON_CONTENT_NAME.test(name));
}

export function assertEntrySize(entry: ZipEntry, maxSize: number): void {
  if (entry.size > maxSize) throw new ZipError('entryTooLarge', { limit: maxSize / MEGABYTE });
}

/** Decompresses and verifies one entry. Memory use is bounded by `maxSize`, in bytes. */
export async function readZipEntry(
  source: ByteSource,
  entry: ZipEntry,
  maxSize: number,
  task: Task,
): Promise<Uint8Array> {
  assertEntrySize(entry, maxSize);
  const header = await readStruct(source, LOCAL_HEADER, entry.headerOffset);
  const dataOffset =
    entry.headerOffset + getStructSize(LOCAL_HEADER) + header.nameLength + header.extraLength;
  // DEFLATE expands incompressible data, but by far less than this.
  const maxCompressedSize = 2 * entry.size + 1024;
  if (
    header.signature !== SIGNATURES.localHeader ||
    entry.compressedSize > maxCompressedSize ||
    dataOffset + entry.compressedSize > source.size
  ) {
    throw new ZipError('corrupt');
  }
  const data = await source.read(dataOffset, entry.compressedSize);
  const content = await decodeEntryData(entry, data, task);
  await task.reportProgress(1);
  return content;
}
