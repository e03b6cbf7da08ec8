// Each `File` and `Directory` object parses its URL in JavaScript, which is too slow to repeat for
// every photo. The legacy API takes URI strings, so objects are created only to transfer bytes.
import { cacheDirectory, documentDirectory, makeDirectoryAsync } from 'expo-file-system/legacy';

import { splitPath, type FilePath, type Folder } from '@/services/ports/files';

import { WIDGET_DIRECTORY } from './widget-directory';

function getDirectoryUri(folder: Folder): string {
  if (folder === 'widget-covers') return `${WIDGET_DIRECTORY}${folder}/`;
  // Thumbnails are remade on demand, so they can stay out of the system's backups.
  return `${folder === 'photos' ? documentDirectory : cacheDirectory}${folder}/`;
}

export function getFileUri(path: FilePath): string {
  const [folder, name] = splitPath(path);
  return getDirectoryUri(folder) + encodeURIComponent(name);
}

/** Creates the directory if it is missing, and returns its URI. */
export async function ensureDirectory(folder: Folder): Promise<string> {
  const uri = getDirectoryUri(folder);
  await makeDirectoryAsync(uri, { intermediates: true });
  return uri;
}

/** Returns the URI of `path`. Call before each write: the system may purge the cache at any time. */
export async function prepareDestination(path: FilePath): Promise<string> {
  await ensureDirectory(splitPath(path)[0]);
  return getFileUri(path);
}
