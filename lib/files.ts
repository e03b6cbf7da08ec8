import { File, FileMode } from 'expo-file-system';
import { deleteAsync, getInfoAsync, moveAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import type { ByteSource, FilePath, Files } from '@/services/ports/files';

import { ensureDirectory, getFileUri, prepareDestination } from './folders';

export async function openSource(path: FilePath): Promise<ByteSource> {
  const handle = new File(getFileUri(path)).open(FileMode.ReadOnly);
  const size = handle.size ?? 0;
  return {
    size,
    async read(offset, length) {
      if (offset >= size || length === 0) return new Uint8Array();
      handle.offset = offset;
      return handle.readBytes(Math.min(length, size - offset));
    },
    close: async () => handle.close(),
  };
}

export async function moveFile(sourceUri: string, to: FilePath): Promise<void> {
  await moveAsync({ from: sourceUri, to: await prepareDestination(to) });
}

export function removeFile(path: FilePath): Promise<void> {
  return deleteAsync(getFileUri(path), { idempotent: true });
}

export function createFiles(): Files {
  return {
    exists: async (path) => (await getInfoAsync(getFileUri(path))).exists,
    list: async (folder) => readDirectoryAsync(await ensureDirectory(folder)),
    read: (path) => new File(getFileUri(path)).bytes(),
    write: async (path, bytes) => new File(await prepareDestination(path)).write(bytes),
    openSource,
    async openSink(path) {
      const file = new File(await prepareDestination(path));
      file.create({ overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      return {
        write: async (bytes) => handle.writeBytes(bytes),
        close: async () => handle.close(),
      };
    },
    move: (from, to) => moveFile(getFileUri(from), to),
    remove: removeFile,
    uri: async (path) => getFileUri(path),
  };
}
