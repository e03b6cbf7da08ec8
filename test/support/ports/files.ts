import fs from 'node:fs';
import { dirname, join } from 'node:path';

export function sourceOfPath(path) {
  const handle = fs.openSync(path, 'r');
  return {
    size: fs.fstatSync(handle).size,
    async read(offset, length) {
      const bytes = new Uint8Array(length);
      return bytes.subarray(0, fs.readSync(handle, bytes, 0, length, offset));
    },
    close: async () => fs.closeSync(handle),
  };
}

/** Real files under `root`. `beforeWrite` may throw, to make any write fail. */
export function createTestFiles(root) {
  const at = (path) => join(files.root, path);
  function writable(path) {
    files.beforeWrite(path);
    fs.mkdirSync(dirname(at(path)), { recursive: true });
    return at(path);
  }
  const files = {
    root,
    beforeWrite: (_path) => {},
    exists: async (path) => fs.existsSync(at(path)),
    list: async (folder) => (fs.existsSync(at(folder)) ? [...fs.readdirSync(at(folder))] : []),
    async read(path) {
      const { buffer, byteOffset, length } = fs.readFileSync(at(path));
      return new Uint8Array(buffer, byteOffset, length);
    },
    write: async (path, bytes) => fs.writeFileSync(writable(path), bytes),
    openSource: async (path) => sourceOfPath(at(path)),
    async openSink(path) {
      const handle = fs.openSync(writable(path), 'w');
      return {
        async write(bytes) {
          files.beforeWrite(path);
          fs.writeFileSync(handle, bytes);
        },
        close: async () => fs.closeSync(handle),
      };
    },
    move: async (from, to) => fs.renameSync(at(from), writable(to)),
    remove: async (path) => fs.rmSync(at(path), { force: true }),
    uri: async (path) => at(path),
  };
  return files;
}
