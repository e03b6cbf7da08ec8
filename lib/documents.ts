import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { addEventListener, getInitialURL } from 'expo-linking';

import type { Documents } from '@/services/ports/documents';
import type { ByteSource } from '@/services/ports/files';

import { sourceOf } from './files';
import { writableFileAt } from './folders';

const FILE_URL = /^(file|content):\/\//;
/** Where iOS puts its copy of a picked or shared file. Deleting that copy is the app's job. */
const IOS_INBOX_URL = /^file:\/\/.*\/Containers\/.*(\/Documents\/|\/tmp\/[^/]+-)Inbox\/[^/]+$/;

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

/** A content provider's stream may not be seekable, so the file is read from a local copy. */
async function openLocalCopy(uri: string): Promise<ByteSource> {
  const localCopy = writableFileAt(`scratch/document-${randomUUID()}`);
  try {
    if (IOS_INBOX_URL.test(uri)) await new File(uri).move(localCopy);
    else await new File(uri).copy(localCopy);
    const source = sourceOf(localCopy);
    return { ...source, close: () => source.close().finally(() => deleteIfPresent(localCopy)) };
  } catch (error) {
    deleteIfPresent(localCopy);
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
    onIncoming(listener) {
      function handleUrl(url: string | null) {
        if (url && FILE_URL.test(url)) listener({ uri: url, name: new File(url).name });
      }
      // Read for each subscriber: on Android, one process can serve several activity launches.
      void getInitialURL().then(handleUrl);
      const subscription = addEventListener('url', ({ url }) => handleUrl(url));
      return () => subscription.remove();
    },
  };
}
