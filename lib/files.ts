import { FileMode, type File } from 'expo-file-system';

import type { ByteSource, Files } from '@/services/ports/files';

import { directoryAt, fileAt, writableFileAt } from './folders';

export function sourceOf(file: File): ByteSource {
  const handle = file.open(FileMode.ReadOnly);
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

export function createFiles(): Files {
  return {
    exists: async (path) => fileAt(path).exists,
    async list(folder) {
      const directory = directoryAt(folder);
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },
    read: (path) => fileAt(path).bytes(),
    write: async (path, bytes) => writableFileAt(path).write(bytes),
    openSource: async (path) => sourceOf(fileAt(path)),
    async openSink(path) {
      const file = writableFileAt(path);
      file.create({ overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      return {
        write: async (bytes) => handle.writeBytes(bytes),
        close: async () => handle.close(),
      };
    },
    move: (from, to) => fileAt(from).move(writableFileAt(to), { overwrite: true }),
    async remove(path) {
      const file = fileAt(path);
      if (file.exists) file.delete();
    },
    uri: async (path) => fileAt(path).uri,
  };
}
