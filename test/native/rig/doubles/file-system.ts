import fs from 'node:fs';
import { basename } from 'node:path';

import { createCodedError, ignoreCalls } from '../runtime/native-module';

const OPEN_FLAGS = { r: 'r', w: 'r+', rw: 'r+', wa: 'a', wt: 'w' };

/** `FileSystemFileHandle`. */
const FILE_HANDLE = {
  properties: {
    offset: (handle) => handle.offset,
    size: (handle) => fs.fstatSync(handle.descriptor).size,
  },
  setters: { offset: (handle, offset) => void (handle.offset = offset) },
  functions: {
    readBytes(handle, length) {
      const bytes = new Uint8Array(length);
      const byteCount = fs.readSync(handle.descriptor, bytes, 0, length, handle.offset);
      handle.offset += byteCount;
      return bytes.subarray(0, byteCount);
    },
    writeBytes(handle, bytes) {
      handle.offset += fs.writeSync(handle.descriptor, bytes, 0, bytes.length, handle.offset);
    },
    close: (handle) => fs.closeSync(handle.descriptor),
  },
};

/** expo-file-system (`FileSystemModule` and `FileSystemLegacyModule`, in Swift and Kotlin). */
export function createFileSystemDouble({ disk, documents }) {
  const { documentDirectory, cacheDirectory, toPath } = disk;
  const constants = { documentDirectory, cacheDirectory, bundleDirectory: null };
  const stat = (uri) => fs.statSync(toPath(uri), { throwIfNoEntry: false });

  function resolveDestination(source, destination, { overwrite } = {}) {
    const uri = destination.isDirectory ? destination.uri + basename(source.uri) : destination.uri;
    if (stat(uri) && !overwrite) throw createCodedError('ERR_DESTINATION_ALREADY_EXISTS', uri);
    return uri;
  }

  const defineFileClass = (runtime) => ({
    construct(uri) {
      fileSystem.createdPathCount++;
      return { uri };
    },
    properties: {
      uri: ({ uri }) => uri,
      exists: ({ uri }) => stat(uri)?.isFile() ?? false,
      size: ({ uri }) => stat(uri)?.size ?? null,
    },
    functions: {
      ...ignoreCalls('validatePath'),
      create: ({ uri }, options) =>
        fs.writeFileSync(toPath(uri), '', { flag: options?.overwrite ? 'w' : 'wx' }),
      write: ({ uri }, content) => fs.writeFileSync(toPath(uri), content),
      delete: ({ uri }) => fs.unlinkSync(toPath(uri)),
      open: ({ uri }, mode = 'rw') =>
        runtime.createSharedObject('FileSystemFileHandle', FILE_HANDLE, {
          descriptor: fs.openSync(toPath(uri), OPEN_FLAGS[mode]),
          offset: 0,
        }),
    },
    asyncFunctions: {
      bytes: ({ uri }) => disk.read(uri),
      base64: ({ uri }) => disk.read(uri).toString('base64'),
      text: ({ uri }) => disk.read(uri).toString(),
      copy(file, destination, options) {
        // `copyFileViaChannel` in fsops/Utilities.kt copies `size()` bytes, and a pipe's size is 0.
        const content = documents.isPipe(file.uri) ? '' : disk.read(file.uri);
        fs.writeFileSync(toPath(resolveDestination(file, destination, options)), content);
      },
      move(file, destination, options) {
        const uri = resolveDestination(file, destination, options);
        if (documents.isDirectoryFull && uri.startsWith('content:')) {
          // `DestinationSink.SAF` does not delete the document that it created.
          disk.write(uri, disk.read(file.uri).subarray(0, 1));
          throw createCodedError('ERR_UNEXPECTED', 'ENOSPC (No space left on device)');
        }
        fs.renameSync(toPath(file.uri), toPath(uri));
        file.uri = uri;
      },
    },
  });

  const directoryClass = {
    construct(uri) {
      fileSystem.createdPathCount++;
      return { uri: uri.replace(/\/?$/, '/'), isDirectory: true };
    },
    properties: { uri: ({ uri }) => uri, exists: ({ uri }) => stat(uri)?.isDirectory() ?? false },
    functions: {
      ...ignoreCalls('validatePath'),
      create({ uri }, { idempotent, intermediates } = {}) {
        if (stat(uri) && !idempotent) throw createCodedError('ERR_FILE_ALREADY_EXISTS', uri);
        if (!stat(uri)) fs.mkdirSync(toPath(uri), { recursive: intermediates ?? false });
      },
      delete: ({ uri }) => fs.rmSync(toPath(uri), { recursive: true }),
      listAsRecords: ({ uri }) =>
        fs.readdirSync(toPath(uri), { withFileTypes: true }).map((entry) => ({
          uri: uri + encodeURIComponent(entry.name),
          isDirectory: entry.isDirectory(),
        })),
    },
  };

  const fileSystem = {
    /** How many `File` and `Directory` objects the app has created. Each parses a URL. */
    createdPathCount: 0,
    install(runtime) {
      runtime.defineExpoModule('FileSystem', {
        constants,
        asyncFunctions: { pickDirectoryAsync: documents.pickDirectory },
        classes: {
          FileSystemFile: defineFileClass(runtime),
          FileSystemDirectory: directoryClass,
          FileSystemUploadTask: {},
          FileSystemDownloadTask: {},
        },
      });
      runtime.defineExpoModule('ExponentFileSystem', {
        constants,
        asyncFunctions: {
          getInfoAsync(uri) {
            const stats = stat(uri);
            if (!stats) return { exists: false, isDirectory: false };
            return { exists: true, isDirectory: stats.isDirectory(), uri, size: stats.size };
          },
          readDirectoryAsync: disk.list,
          makeDirectoryAsync: (uri, { intermediates }) =>
            void fs.mkdirSync(toPath(uri), { recursive: intermediates ?? false }),
          deleteAsync: (uri, { idempotent }) =>
            fs.rmSync(toPath(uri), { recursive: true, force: idempotent ?? false }),
          moveAsync: ({ from, to }) => fs.renameSync(toPath(from), toPath(to)),
          copyAsync: ({ from, to }) => fs.copyFileSync(toPath(from), toPath(to)),
        },
      });
    },
  };
  return fileSystem;
}
