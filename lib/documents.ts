import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { addEventListener, getInitialURL } from 'expo-linking';

import type { Documents } from '@/services/ports/documents';
import type { ByteSource, FilePath } from '@/services/ports/files';

import { getErrorCode } from './error-code';
import { openSource, removeFile } from './files';
import { getFileUri, prepareDestination } from './folders';
import { getLaunchKind } from './launch-kind';

const FILE_URL = /^(file|content):\/\//;
/** Where iOS puts its copy of a picked or shared file. Deleting that copy is the app's job. */
const IOS_INBOX_URL = /^file:\/\/.*\/Containers\/.*(\/Documents\/|\/tmp\/[^/]+-)Inbox\/[^/]+$/;
const PICKER_CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

function transferDocument(from: string, to: string): Promise<void> {
  // `File.copy` copies 0 bytes from a content provider that streams through a pipe.
  if (from.startsWith('content:')) return copyAsync({ from, to });
  if (IOS_INBOX_URL.test(from)) return new File(from).move(new File(to));
  return new File(from).copy(new File(to));
}

/** A content provider's stream may not be seekable, so the file is read from a local copy. */
async function openLocalCopy(uri: string): Promise<ByteSource> {
  const path: FilePath = `scratch/document-${randomUUID()}`;
  try {
    await transferDocument(uri, await prepareDestination(path));
    const source = await openSource(path);
    return { ...source, close: () => source.close().finally(() => removeFile(path)) };
  } catch (error) {
    await removeFile(path);
    throw error;
  }
}

export function createDocuments(): Documents {
  return {
    async pick() {
      // Android has no MIME type for our extension, and the picker's own copy blocks its UI thread.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
      const asset = assets?.[0];
      return asset ? { uri: asset.uri, name: asset.name } : null;
    },
    open: ({ uri }) => openLocalCopy(uri),
    async pickDirectory() {
      try {
        const { uri } = await Directory.pickDirectoryAsync();
        return { uri };
      } catch (error) {
        if (PICKER_CANCELLATION_CODES.includes(String(getErrorCode(error)))) return null;
        throw error;
      }
    },
    moveToDirectory: (path, { uri }) => new File(getFileUri(path)).move(new Directory(uri)),
    onIncoming(listener) {
      function handleUrl(url: string | null) {
        if (url && FILE_URL.test(url)) listener({ uri: url, name: new File(url).name });
      }
      // Read for each subscriber: on Android, one process can serve several activity launches.
      if (getLaunchKind() === 'new') void getInitialURL().then(handleUrl);
      const subscription = addEventListener('url', ({ url }) => handleUrl(url));
      return () => subscription.remove();
    },
  };
}
