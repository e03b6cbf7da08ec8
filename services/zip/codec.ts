// jszip holds a whole archive in memory and cannot write ZIP64, so it only ever receives archives
// of one entry. It does the compression and the CRC-32; the container is read and written here.
import JSZip from 'jszip';
import { Inflate } from 'pako';

import { concatBytes } from '@/domain/concat-bytes';
import type { Task } from '@/services/task';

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
/** A deflated byte can expand to a kilobyte. jszip's fixed step is too long, so pako inflates. */
const INFLATE_STEP_BYTES = 512;
/** jszip reads its input in blocks of 16 KB. */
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

export async function encodeEntryData(
  content: Uint8Array,
  compression: Compression,
  task: Task,
): Promise<EntryData> {
  const stream = new JSZip().file(ENTRY_NAME, content).generateInternalStream({
    type: 'uint8array',
    compression,
    compressionOptions: { level: DEFLATE_LEVEL },
    streamFiles: true,
  });
  const outputChunks: Uint8Array[] = [];
  let progress = 0;
  let hasEnded = false;
  let failure: ZipError | undefined;

  stream.on('data', (chunk, { percent }) => {
    outputChunks.push(chunk);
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
    await new Promise<void>((resolve) => pauseAfterBlocks(BLOCKS_PER_STEP[compression], resolve));
    if (failure) throw failure;
    await task.reportProgress(progress);
  }
  return extractEntryData(concatBytes(outputChunks));
}

/** Stops as soon as the output exceeds the declared size of `entry`. */
async function inflateEntry(entry: ZipEntry, data: Uint8Array, task: Task): Promise<Uint8Array> {
  if (entry.method !== METHODS.DEFLATE) throw new ZipError('unsupportedMethod');
  const content = new Uint8Array(entry.size);
  let contentSize = 0;
  const inflater = new Inflate({ raw: true });
  inflater.onData = (chunk) => {
    const bytes = chunk as Uint8Array;
    if (contentSize + bytes.length > entry.size) throw new ZipError('corrupt');
    content.set(bytes, contentSize);
    contentSize += bytes.length;
  };
  for (let offset = 0; offset < data.length; offset += INFLATE_STEP_BYTES) {
    inflater.push(data.subarray(offset, offset + INFLATE_STEP_BYTES));
    if (inflater.err) throw new ZipError('corrupt', { cause: inflater.msg });
    await task.reportProgress(offset / data.length);
  }
  return content.subarray(0, contentSize);
}

/** Returns the content of `entry` after verifying its declared size and CRC-32. */
export async function decodeEntryData(
  entry: ZipEntry,
  data: Uint8Array,
  task: Task,
): Promise<Uint8Array> {
  const content =
    entry.method === METHODS.STORE ? data : await inflateEntry(entry, data, task.createStep(0, 2));
  const { crc32 } = await encodeEntryData(content, 'STORE', task.createStep(1, 2));
  if (content.length !== entry.size || crc32 !== entry.crc32) throw new ZipError('corrupt');
  return content;
}
