import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentReference, Documents } from '@/services/ports/documents';

import type { Basics } from './basics';
import { sourceOfBlob } from './files';
import { download } from './sharing';

/** Dropping a file on the page simulates opening it from another app. */
export function createDevDocuments({ device, files }: Basics): Documents {
  const filesByUri = new Map<string, File>();

  function registerFile(file: File): DocumentReference {
    const uri = `document:${device.randomId()}`;
    filesByUri.set(uri, file);
    return { uri, name: file.name };
  }

  return {
    async pick() {
      const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
      const file = assets?.[0]?.file;
      return file ? registerFile(file) : null;
    },
    async open({ uri }) {
      const file = filesByUri.get(uri);
      if (!file) throw new Error(`Document ${uri} is unknown or has been opened already.`);
      filesByUri.delete(uri);
      return sourceOfBlob(file);
    },
    pickDirectory: async () => ({ uri: 'downloads:' }),
    async moveToDirectory(path) {
      await download(files, path);
      await files.remove(path);
    },
    onIncoming(listener) {
      function handleDrop(event: DragEvent) {
        const file = event.dataTransfer?.files[0];
        if (!file) return;
        event.preventDefault();
        listener(registerFile(file));
      }
      const controller = new AbortController();
      const options = { signal: controller.signal };
      window.addEventListener('dragover', (event) => event.preventDefault(), options);
      window.addEventListener('drop', handleDrop, options);
      return () => controller.abort();
    },
  };
}
