import { concatBytes } from '@/domain/concat-bytes';
import type { ByteSource } from '@/services/ports/files';
import type { Task } from '@/services/task';

import { listZipEntries, readZipEntry } from './reader';
import { createZipWriter } from './writer';
import { ZipError } from './zip-error';

/** Builds an archive in memory that holds `content`, deflated. */
export async function zipSingleEntry(
  name: string,
  content: Uint8Array,
  task: Task,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const writer = createZipWriter({
    write: async (bytes) => void chunks.push(bytes),
    close: async () => undefined,
  });
  await writer.addEntry(name, content, 'DEFLATE', task);
  await writer.writeDirectory();
  return concatBytes(chunks);
}

/** The inverse of `zipSingleEntry`. Memory use is bounded by `maxSize`, in bytes. */
export async function unzipSingleEntry(
  archive: Uint8Array,
  maxSize: number,
  task: Task,
): Promise<Uint8Array> {
  const source: ByteSource = {
    size: archive.length,
    read: async (offset, length) => archive.subarray(offset, offset + length),
    close: async () => undefined,
  };
  const [entry] = await listZipEntries(source, task.createSubtask(0, 0));
  if (!entry) throw new ZipError('corrupt');
  return readZipEntry(source, entry, maxSize, task);
}
