// jszip holds a whole archive in memory and cannot write ZIP64, so it only ever receives archives
// of one entry. It does the compression and the CRC-32; the container is read and written here.
import JSZip from 'jszip';

import { concatBytes } from '@/domain/concat-bytes';
import type { Task } from '@/services/task';

import { encodeDirectory, encodeLocalHeader } from './headers';
import {
  CENTRAL_HEADER,
  END_RECORD,
  LOCAL_HEADER,
  METHODS,
  type Compression,
  type ZipEntry,
} from './layouts';
import { decodeStruct, getStructSize } from './structs';
import { ZipError } from './zip-error';

const ENTRY_NAME = 'entry';
/** An upper bound on the headers of a single-entry archive. */
const MAX_CONTAINER_OVERHEAD = 256;
const PROGRESS_INTERVAL_BYTES: Record<Compression, number> = {
  STORE: 256 * 1024,
  DEFLATE: 16 * 1024,
};

interface EntryData {
  readonly data: Uint8Array;
  readonly crc32: number;
}

function extractEntryData(archive: Uint8Array): EntryData {
  const endRecord = decodeStruct(END_RECORD, archive, archive.length - getStructSize(END_RECORD));
  const { crc32, compressedSize } = decodeStruct(
    CENTRAL_HEADER,
    archive,
    endRecord.directoryOffset,
  );
  const { nameLength, extraLength } = decodeStruct(LOCAL_HEADER, archive);
  const dataOffset = getStructSize(LOCAL_HEADER) + nameLength + extraLength;
  return { crc32, data: archive.subarray(dataOffset, dataOffset + compressedSize) };
}

/**
 * Re-encodes the only entry of `zip`, and stops as soon as the output exceeds `maxSize`.
 * jszip schedules with setImmediate, which is a microtask in React Native and would block
 * rendering, so the stream is paused at intervals.
 */
async function transcodeEntry(
  zip: JSZip,
  compression: Compression,
  maxSize: number,
  task: Task,
): Promise<EntryData> {
  const stream = zip.generateInternalStream({ type: 'uint8array', compression, streamFiles: true });
  const outputChunks: Uint8Array[] = [];
  let outputSize = 0;
  let reportedSize = 0;

  await new Promise<void>((resolve, reject) => {
    const isOverLimit = () => outputSize > maxSize + MAX_CONTAINER_OVERHEAD;
    const resumeStream = () => {
      if (!isOverLimit()) stream.resume();
    };
    stream.on('data', (chunk, { percent }) => {
      outputChunks.push(chunk);
      outputSize += chunk.length;
      if (isOverLimit()) {
        stream.pause();
        reject(new ZipError('corrupt'));
      } else if (outputSize - reportedSize >= PROGRESS_INTERVAL_BYTES[compression]) {
        reportedSize = outputSize;
        stream.pause();
        task.reportProgress(percent / 100).then(resumeStream, reject);
      }
    });
    stream.on('error', (cause) => reject(new ZipError('corrupt', { cause })));
    stream.on('end', resolve);
    stream.resume();
  });
  return extractEntryData(concatBytes(outputChunks));
}

export function encodeEntryData(
  content: Uint8Array,
  compression: Compression,
  task: Task,
): Promise<EntryData> {
  return transcodeEntry(new JSZip().file(ENTRY_NAME, content), compression, Infinity, task);
}

function loadEntry(entry: ZipEntry, data: Uint8Array, checkCRC32: boolean): Promise<JSZip> {
  const renamedEntry = { ...entry, name: ENTRY_NAME, headerOffset: 0 };
  const header = encodeLocalHeader(renamedEntry);
  const directory = encodeDirectory([renamedEntry], header.length + data.length);
  return JSZip.loadAsync(concatBytes([header, data, directory]), { checkCRC32 }).catch(
    (cause: unknown) => Promise.reject(new ZipError('corrupt', { cause })),
  );
}

/** Returns the content of `entry` after verifying its declared size and CRC-32. */
export async function decodeEntryData(
  entry: ZipEntry,
  data: Uint8Array,
  task: Task,
): Promise<Uint8Array> {
  if (entry.method === METHODS.STORE) {
    await loadEntry(entry, data, true);
    return data;
  }
  if (entry.method !== METHODS.DEFLATE) throw new ZipError('unsupportedMethod');
  // jszip's own CRC check would inflate without a size limit.
  const zip = await loadEntry(entry, data, false);
  const inflated = await transcodeEntry(zip, 'STORE', entry.size, task);
  if (inflated.data.length !== entry.size || inflated.crc32 !== entry.crc32) {
    throw new ZipError('corrupt');
  }
  return inflated.data;
}
