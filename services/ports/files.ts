/** The system may empty `cache` and `scratch`; the app also empties `scratch` at launch. */
export type Folder = 'photos' | 'thumbnails' | 'widget-covers' | 'cache' | 'scratch';

/** Always relative, since iOS moves the app's folder on updates. */
export type FilePath = `${Folder}/${string}`;

export interface ByteSource {
  readonly size: number;
  /** Shorter than `length` only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface ByteSink {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

export interface Files {
  exists(path: FilePath): Promise<boolean>;
  /** File names, without the folder. */
  list(folder: Folder): Promise<string[]>;
  read(path: FilePath): Promise<Uint8Array>;
  write(path: FilePath, bytes: Uint8Array): Promise<void>;
  openSource(path: FilePath): Promise<ByteSource>;
  openSink(path: FilePath): Promise<ByteSink>;
  /** Replaces whatever is at `to`. */
  move(from: FilePath, to: FilePath): Promise<void>;
  /** A missing file is no error. */
  remove(path: FilePath): Promise<void>;
  /** An address that an image view or the system can open. Never store it. */
  uri(path: FilePath): Promise<string>;
}

export function splitPath(path: FilePath): [folder: Folder, name: string] {
  const slash = path.indexOf('/');
  return [path.slice(0, slash) as Folder, path.slice(slash + 1)];
}
