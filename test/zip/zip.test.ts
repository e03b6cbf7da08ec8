import JSZip from 'jszip';

import { CancellationError, createTask } from '@/services/task';
import { createZipWriter, listZipEntries, readZipEntry } from '@/services/zip';
import { encodeCentralHeader, encodeDirectory } from '@/services/zip/headers';
import { createMemorySource, generateBytes, hashBytes } from '@/test/support/bytes';
import { createTaskCancelledAt } from '@/test/support/tasks';

const MAX_SIZE = 64 * 1024 * 1024;
const CENTRAL_FIELD_OFFSETS = { flags: 8, method: 10, crc32: 16, size: 24 };

async function writeArchive(content, compression, task = createTask()) {
  const parts = [];
  const writer = createZipWriter({ write: async (bytes) => void parts.push(bytes) });
  await writer.addEntry('照片/a.bin', content, compression, task);
  await writer.writeDirectory();
  return Buffer.concat(parts);
}

async function readFirstEntry(archive, { maxSize = MAX_SIZE, task = createTask() } = {}) {
  const source = createMemorySource(archive);
  const [entry] = await listZipEntries(source, createTask());
  return readZipEntry(source, entry, maxSize, task);
}

function setCentralField(archive, field, value) {
  archive.writeUInt32LE(value, archive.lastIndexOf('PK\x01\x02') + CENTRAL_FIELD_OFFSETS[field]);
  return archive;
}

/** A source of `directoryOffset` zero bytes followed by the directory of `entries`. */
function createSparseSource(entries, directoryOffset) {
  const directory = encodeDirectory(entries.map(encodeCentralHeader), directoryOffset);
  return {
    size: directoryOffset + directory.length,
    async read(offset, length) {
      const start = offset - directoryOffset;
      const bytes = new Uint8Array(length);
      bytes.set(directory.subarray(Math.max(0, start), start + length), Math.max(0, -start));
      return bytes;
    },
  };
}

const EMPTY_ENTRY = { name: 'a', size: 0, compressedSize: 0, crc32: 0, method: 0, headerOffset: 0 };

describe.each(['STORE', 'DEFLATE'])('%s', (compression) => {
  test.each([0, 1, 16_300, 16_384, 262_100, 262_144, 600_000])(
    'round-trips %i bytes',
    async (size) => {
      const content = generateBytes('content', size);
      const actual = await readFirstEntry(await writeArchive(content, compression));
      expect(hashBytes(actual)).toBe(hashBytes(content));
    },
  );

  test.each([
    ['crc32', 1, 'corrupt'],
    ['size', 0, 'corrupt'],
    ['size', 99, 'corrupt'],
    ['size', 101, 'corrupt'],
    ['flags', 1, 'encrypted'],
    ['method', 14, 'unsupportedMethod'],
  ])('rejects %s = %i as %s', async (field, value, reason) => {
    const archive = await writeArchive(generateBytes('content', 100), compression);
    await expect(readFirstEntry(setCentralField(archive, field, value))).rejects.toMatchObject({
      reason,
    });
  });
});

test('stops inflating an entry that exceeds its declared size', async () => {
  const archive = await writeArchive(
    generateBytes('content', 2_000_000).map((byte) => byte & 1),
    'DEFLATE',
  );
  const percentages = [];
  const task = createTask({ onProgress: (percent) => percentages.push(percent) });
  const result = readFirstEntry(setCentralField(archive, 'size', 600_000), { task });
  await expect(result).rejects.toMatchObject({ reason: 'corrupt' });
  expect(percentages.at(-1)).toBeLessThan(40);
});

test('rejects an overstated size when the last chunk pauses the stream', async () => {
  const archive = await writeArchive(new Uint8Array(600_000), 'DEFLATE');
  await expect(readFirstEntry(setCentralField(archive, 'size', 700_000))).rejects.toMatchObject({
    reason: 'corrupt',
  });
});

test('rejects an entry larger than maxSize', async () => {
  const archive = await writeArchive(new Uint8Array(101), 'STORE');
  await expect(readFirstEntry(archive, { maxSize: 100 })).rejects.toMatchObject({
    reason: 'entryTooLarge',
  });
});

test('cancels in the middle of an entry', async () => {
  const task = createTaskCancelledAt(1);
  await expect(writeArchive(generateBytes('content', 600_000), 'DEFLATE', task)).rejects.toThrow(
    CancellationError,
  );
});

test('reports progress while deflating input that produces no output yet', async () => {
  const task = createTask();
  const reportProgress = jest.spyOn(task, 'reportProgress');
  await writeArchive(new Uint8Array(100 * 16_384), 'DEFLATE', task);
  expect(reportProgress.mock.calls.length).toBeGreaterThanOrEqual(100);
});

test('lists content files only, with forward slashes', async () => {
  const zip = new JSZip().file('a/b.txt', 'b').file('a\\c.txt', 'c').file('__MACOSX/a/._b.txt', '');
  const archive = await zip.generateAsync({ type: 'uint8array', comment: 'archive comment' });
  const entries = await listZipEntries(createMemorySource(archive), createTask());
  expect(entries.map(({ name }) => name)).toEqual(['a/b.txt', 'a/c.txt']);
});

test('round-trips an offset beyond 4 GB', async () => {
  const entries = [{ ...EMPTY_ENTRY, headerOffset: 5_000_000_000 }];
  expect(await listZipEntries(createSparseSource(entries, 5_000_000_031), createTask())).toEqual(
    entries,
  );
});

test('rejects more than 200,000 entries before reading the directory', async () => {
  const archive = Buffer.from(encodeDirectory([], 2 ** 32));
  archive.writeBigUInt64LE(200_001n, 32); // entryCount
  archive.writeBigUInt64LE(0n, 48); // directoryOffset
  archive.writeBigUInt64LE(0n, 64); // endRecordOffset
  await expect(readFirstEntry(archive)).rejects.toMatchObject({ reason: 'tooManyEntries' });
});
