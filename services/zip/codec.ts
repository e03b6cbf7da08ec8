// jszip holds a whole archive in memory and cannot write ZIP64, so it only ever receives archives
// of one entry. It does the compression and the CRC-32; the container is read and written here.
import JSZip from 'jszip';

import { concatBytes } from '@/domain/concat-bytes';
import type { Task } from '@/services/task';

import { encodeCentralHeader, encodeDirectory, encodeLocalHeader } from './headers';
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
/** jszip reads its input in blocks of 16 KB. A deflated block can expand to megabytes. */
const BLOCKS_PER_STEP: Record<Compression, number> = { STORE: 16, DEFLATE: 1 };
/** Several times as fast as the default of 6, for an output about a fifth larger. */
const DEFLATE_LEVEL = 3;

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

interface TranscodeOptions {
  readonly compression: Compression;
  readonly blocksPerStep: number;
  readonly maxSize?: number;
}

/** Re-encodes the only entry of `zip`, and stops as soon as the output exceeds `maxSize`. */
async function transcodeEntry(
  zip: JSZip,
  { compression, blocksPerStep, maxSize = Infinity }: TranscodeOptions,
  task: Task,
): Promise<EntryData> {
  const stream = zip.generateInternalStream({
    type: 'uint8array',
    compression,
    compressionOptions: { level: DEFLATE_LEVEL },
    streamFiles: true,
  });
  const outputChunks: Uint8Array[] = [];
  let outputSize = 0;
  let progress = 0;
  let hasEnded = false;
  let failure: ZipError | undefined;

  stream.on('data', (chunk, { percent }) => {
    outputChunks.push(chunk);
    outputSize += chunk.length;
    progress = percent / 100;
  });
  stream.on('error', (cause) => (failure = new ZipError('corrupt', { cause })));
  stream.on('end', () => (hasEnded = true));

  // jszip takes one setImmediate to resume and one for each block. In React Native that is a
  // microtask, so a stream that is never paused would block rendering until it ends.
  function pauseAfterBlocks(blockCount: number, onPause: () => void) {
    setImmediate(() => {
      if (blockCount > 0 && !hasEnded) return pauseAfterBlocks(blockCount - 1, onPause);
      stream.pause();
      onPause();
    });
  }

  while (!hasEnded) {
    stream.resume();
    await new Promise<void>((resolve) => pauseAfterBlocks(blocksPerStep, resolve));
    if (failure) throw failure;
    if (outputSize > maxSize + MAX_CONTAINER_OVERHEAD) throw new ZipError('corrupt');
    await task.reportProgress(progress);
  }
  return extractEntryData(concatBytes(outputChunks));
}

export function encodeEntryData(
  content: Uint8Array,
  compression: Compression,
  task: Task,
): Promise<EntryData> {
  const zip = new JSZip().file(ENTRY_NAME, content);
  return transcodeEntry(zip, { compression, blocksPerStep: BLOCKS_PER_STEP[compression] }, task);
}

async function inflateEntry(entry: ZipEntry, data: Uint8Array, task: Task): Promise<EntryData> {
  if (entry.method !== METHODS.DEFLATE) throw new ZipError('unsupportedMethod');
  const renamedEntry = { ...entry, name: ENTRY_NAME, headerOffset: 0 };
  const header = encodeLocalHeader(renamedEntry);
  const directory = encodeDirectory(
    [encodeCentralHeader(renamedEntry)],
    header.length + data.length,
  );
  // jszip's own CRC check would inflate without a size limit.
  const zip = await JSZip.loadAsync(concatBytes([header, data, directory]), {
    checkCRC32: false,
  }).catch((cause: unknown) => Promise.reject(new ZipError('corrupt', { cause })));
  return transcodeEntry(
    zip,
    { compression: 'STORE', blocksPerStep: BLOCKS_PER_STEP.DEFLATE, maxSize: entry.size },
    task,
  );
}

/** Returns the content of `entry` after verifying its declared size and CRC-32. */
export async function decodeEntryData(
  entry: ZipEntry,
  data: Uint8Array,
  task: Task,
): Promise<Uint8Array> {
  const content =
    entry.method === METHODS.STORE
      ? await encodeEntryData(data, 'STORE', task)
      : await inflateEntry(entry, data, task);
  if (content.data.length !== entry.size || content.crc32 !== entry.crc32) {
    throw new ZipError('corrupt');
  }
  return content.data;
}
