import { basename } from 'node:path';

/** expo-document-picker and expo-sharing. */
export function createDocumentsDouble({ disk, lifecycle, platform }) {
  /** iOS copies a document into the app's Inbox. Android lends a provider's content URI. */
  function provideDocument({ name, content }) {
    const directory =
      platform === 'ios'
        ? `${disk.documentDirectory}Inbox/`
        : 'content://com.android.externalstorage.documents/document/';
    return disk.write(directory + encodeURIComponent(name), content);
  }

  function pickDocument() {
    const { selection } = documents;
    if (!selection) return { canceled: true, assets: null };
    return { canceled: false, assets: [{ name: selection.name, uri: provideDocument(selection) }] };
  }

  const documents = {
    provideDocument,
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
