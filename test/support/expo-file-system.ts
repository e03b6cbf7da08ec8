// A double of expo-file-system over real files. Like the library, it throws where a parent
// directory is missing, a destination exists or a deleted file is absent.
import fs from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

export const FileMode = { ReadOnly: 'r', WriteOnly: 'r+' };

/** A test sets both to empty directories. */
export const Paths = { document: '', cache: '' };

function resolvePath(part) {
  return part.path ?? (part.startsWith('file:') ? fileURLToPath(part) : part);
}

class FileSystemEntry {
  constructor(...parts) {
    this.path = join(...parts.map(resolvePath));
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
}

export class Directory extends FileSystemEntry {
  create({ idempotent, intermediates } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.path} already exists.`);
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

export class File extends FileSystemEntry {
  create({ overwrite } = {}) {
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  write(bytes) {
    fs.writeFileSync(this.path, bytes);
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  delete() {
    fs.unlinkSync(this.path);
  }
  async move(destination, { overwrite } = {}) {
    if (destination.exists && !overwrite) throw new Error(`${destination.path} already exists.`);
    fs.renameSync(this.path, destination.path);
  }
  open(mode) {
    const descriptor = fs.openSync(this.path, mode);
    return {
      offset: 0,
      size: fs.fstatSync(descriptor).size,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        const byteCount = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += byteCount;
        return bytes.slice(0, byteCount);
      },
      writeBytes(bytes) {
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}
