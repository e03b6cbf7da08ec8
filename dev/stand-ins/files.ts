import {
  splitPath,
  type ByteSource,
  type FilePath,
  type Files,
  type Folder,
} from '@/services/ports/files';

export function sourceOfBlob(blob: Blob): ByteSource {
  return {
    size: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    close: async () => undefined,
  };
}

function unlessMissing(error: unknown): undefined {
  if (!(error instanceof DOMException && error.name === 'NotFoundError')) throw error;
}

/** Reports an exhausted storage quota as a phone reports a full disk. */
function rethrowWriteError(error: unknown): never {
  const isDiskFull = error instanceof DOMException && error.name === 'QuotaExceededError';
  throw isDiskFull ? new Error('ENOSPC (No space left on device)', { cause: error }) : error;
}

/** The app's folders, in the browser's origin-private file system. */
export function createDevFiles(): Files {
  const directories: Partial<Record<Folder, Promise<FileSystemDirectoryHandle>>> = {};
  const addresses = new Map<FilePath, string>();
  // The browser creates a file empty, so a reader must not find it before its stream closes.
  const incompletePaths = new Set<FilePath>();

  const directoryAt = (folder: Folder) =>
    (directories[folder] ??= navigator.storage
      .getDirectory()
      .then((root) => root.getDirectoryHandle(folder, { create: true })));

  async function handleAt(path: FilePath, create = false) {
    const [folder, name] = splitPath(path);
    return (await directoryAt(folder)).getFileHandle(name, { create });
  }

  const blobAt = async (path: FilePath) => (await handleAt(path)).getFile();

  function forgetAddress(path: FilePath) {
    URL.revokeObjectURL(addresses.get(path) ?? '');
    addresses.delete(path);
  }

  async function openStream(path: FilePath) {
    forgetAddress(path);
    return (await handleAt(path, true)).createWritable();
  }

  async function writeAtomically(path: FilePath, content: Blob | Uint8Array<ArrayBuffer>) {
    incompletePaths.add(path);
    try {
      const stream = await openStream(path);
      await stream.write(content);
      await stream.close();
    } catch (error) {
      rethrowWriteError(error);
    } finally {
      incompletePaths.delete(path);
    }
  }

  const files: Files = {
    exists: async (path) =>
      addresses.has(path) ||
      (Boolean(await handleAt(path).catch(unlessMissing)) && !incompletePaths.has(path)),
    list: async (folder) => Array.fromAsync((await directoryAt(folder)).keys()),
    read: async (path) => new Uint8Array(await (await blobAt(path)).arrayBuffer()),
    write: (path, bytes) => writeAtomically(path, bytes as Uint8Array<ArrayBuffer>),
    openSource: async (path) => sourceOfBlob(await blobAt(path)),
    async openSink(path) {
      const stream = await openStream(path);
      return {
        write: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>).catch(rethrowWriteError),
        close: () => stream.close(),
      };
    },
    async move(from, to) {
      await writeAtomically(to, await blobAt(from));
      await files.remove(from);
    },
    async remove(path) {
      const [folder, name] = splitPath(path);
      forgetAddress(path);
      await (await directoryAt(folder)).removeEntry(name).catch(unlessMissing);
    },
    async uri(path) {
      const address = addresses.get(path) ?? URL.createObjectURL(await blobAt(path));
      addresses.set(path, address);
      return address;
    },
  };
  return files;
}
