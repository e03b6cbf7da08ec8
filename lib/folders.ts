import { Directory, File, Paths } from 'expo-file-system';

import { splitPath, type FilePath, type Folder } from '@/services/ports/files';

export function directoryAt(folder: Folder): Directory {
  // Thumbnails are remade on demand, so they can stay out of the system's backups.
  return new Directory(folder === 'photos' ? Paths.document : Paths.cache, folder);
}

export function fileAt(path: FilePath): File {
  const [folder, name] = splitPath(path);
  return new File(directoryAt(folder), name);
}

/** The system may remove a cache folder at any time, so it is made before each write. */
export function writableFileAt(path: FilePath): File {
  directoryAt(splitPath(path)[0]).create({ idempotent: true, intermediates: true });
  return fileAt(path);
}
