import { splitPath, type FilePath, type Files } from '@/services/ports/files';
import type { KeyValue } from '@/services/ports/key-value';

function rejectUnsupported(path: FilePath): Promise<never> {
  return Promise.reject(new Error(`${path} is held in memory and has no stream or URI.`));
}

/** The whole-file operations that sync uses, for a simulated device. */
export function createMemoryFiles(): Files {
  const contents = new Map<FilePath, Uint8Array>();

  function readFile(path: FilePath): Uint8Array {
    const bytes = contents.get(path);
    if (!bytes) throw new Error(`${path} does not exist.`);
    return bytes;
  }

  return {
    exists: async (path) => contents.has(path),
    list: async (directory) =>
      [...contents.keys()]
        .map(splitPath)
        .flatMap(([parent, name]) => (parent === directory ? name : [])),
    read: async (path) => readFile(path),
    write: async (path, bytes) => void contents.set(path, bytes),
    async move(from, to) {
      contents.set(to, readFile(from));
      contents.delete(from);
    },
    remove: async (path) => void contents.delete(path),
    openSource: rejectUnsupported,
    openSink: rejectUnsupported,
    uri: rejectUnsupported,
  };
}

export function createMemoryKeyValue(): KeyValue {
  const entries = new Map<string, string>();
  return {
    get: async (key) => entries.get(key) ?? null,
    set: async (key, value) => void entries.set(key, value),
    remove: async (key) => void entries.delete(key),
  };
}
