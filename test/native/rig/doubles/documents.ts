import { basename } from 'node:path';

import { createCodedError } from '../runtime/native-module';

const LOCAL_PROVIDER = 'content://com.android.externalstorage.documents/document/';
const STREAMING_PROVIDER = 'content://com.example.cloud.documents/document/';
const USER_DIRECTORIES = {
  ios: 'file:///private/var/mobile/Library/Mobile%20Documents/Backups/',
  android: 'content://com.android.externalstorage.documents/tree/primary%3ABackups/',
};
const CANCELLATION_CODES = { ios: 'ERR_FILE_PICKING_CANCELLED', android: 'ERR_PICKER_CANCELLED' };

/** expo-document-picker, expo-sharing, and the directory picker of expo-file-system. */
export function createDocumentsDouble({ disk, lifecycle, platform }) {
  const directoryUri = USER_DIRECTORIES[platform];
  disk.makeDirectory(directoryUri);

  /**
   * iOS copies a document into the app's Inbox. Android lends a provider's content URI, which is
   * backed by a pipe if `isStreamed`.
   */
  function provideDocument({ name, content, isStreamed = false }) {
    const provider = isStreamed ? STREAMING_PROVIDER : LOCAL_PROVIDER;
    const directory = platform === 'ios' ? `${disk.documentDirectory}Inbox/` : provider;
    documents.providedUri = disk.write(directory + encodeURIComponent(name), content);
    return documents.providedUri;
  }

  function pickDirectory() {
    documents.directoryPickerCount++;
    if (documents.cancelsDirectoryPicker) throw createCodedError(CANCELLATION_CODES[platform]);
    return { uri: directoryUri };
  }

  function pickDocument() {
    const { selection } = documents;
    if (!selection) return { canceled: true, assets: null };
    return { canceled: false, assets: [{ name: selection.name, uri: provideDocument(selection) }] };
  }

  const documents = {
    provideDocument,
    /** The URI of the last document that the app was given. */
    providedUri: null,
    isPipe: (uri) => uri.startsWith(STREAMING_PROVIDER),
    /** The directory that the user picks, unless `cancelsDirectoryPicker`. */
    directoryUri,
    cancelsDirectoryPicker: false,
    directoryPickerCount: 0,
    /** The directory's volume fills up during a copy. */
    isDirectoryFull: false,
    pickDirectory: () => lifecycle.presentSystemSheet(pickDirectory, { usesResultRegistry: true }),
    /** The `{ name, content }` of each file in that directory. */
    readSavedFiles: () =>
      disk.list(directoryUri).map((name) => ({ name, content: disk.read(directoryUri + name) })),
    /** The `{ name, content }` that the user picks. Null means that the user cancels. */
    selection: null,
    /** The files given to the share sheet. Neither platform reports what the user did with one. */
    sharedFiles: [],
    install(runtime) {
      runtime.defineExpoModule('ExpoDocumentPicker', {
        asyncFunctions: { getDocumentAsync: () => lifecycle.presentSystemSheet(pickDocument) },
      });
      runtime.defineExpoModule('ExpoSharing', {
        asyncFunctions: {
          shareAsync(uri, options) {
            const name = decodeURIComponent(basename(uri));
            documents.sharedFiles.push({ ...options, name, content: disk.read(uri) });
            return lifecycle.presentSystemSheet(() => null);
          },
        },
      });
    },
  };
  return documents;
}
