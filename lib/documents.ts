import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { addEventListener, getInitialURL } from 'expo-linking';

import type { DirectoryReference, DocumentReference, Documents } from '@/services/ports/documents';
import type { ByteSource, FilePath } from '@/services/ports/files';

import { awaitActivityResult } from './activity-result';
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

async function pickDocument(): Promise<DocumentReference | null> {
  // Android has no MIME type for our extension, and the picker's own copy blocks its UI thread.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, name: asset.name } : null;
}

async function pickDirectory(): Promise<DirectoryReference | null> {
  try {
    const { uri } = await awaitActivityResult(Directory.pickDirectoryAsync());
    return { uri };
  } catch (error) {
    if (PICKER_CANCELLATION_CODES.includes(String(getErrorCode(error)))) return null;
    throw error;
  }
}

function deletePartialCopy(directory: Directory, name: string): void {
  try {
    const copy = directory.list().find((entry) => entry instanceof File && entry.name === name);
    copy?.delete();
  } catch {
    // The directory is unreachable, which the caller reports as the move's own failure.
  }
}

async function moveToDirectory(path: FilePath, { uri }: DirectoryReference): Promise<void> {
  const file = new File(getFileUri(path));
  const directory = new Directory(uri);
  try {
    await file.move(directory);
  } catch (error) {
    // Android creates the document before it copies, and keeps it when the copy fails.
    if (uri.startsWith('content:') && getErrorCode(error) !== 'ERR_DESTINATION_ALREADY_EXISTS') {
      deletePartialCopy(directory, file.name);
    }
    throw error;
  }
}

export function createDocuments(): Documents {
  let isPickerOpen = false;

  /** A second tap can arrive before the picker covers the screen. It counts as cancelled. */
  async function showPicker<Result>(pick: () => Promise<Result | null>): Promise<Result | null> {
    if (isPickerOpen) return null;
    isPickerOpen = true;
    try {
      return await pick();
    } finally {
      isPickerOpen = false;
    }
  }

  return {
    pick: () => showPicker(pickDocument),
    open: ({ uri }) => openLocalCopy(uri),
    pickDirectory: () => showPicker(pickDirectory),
    moveToDirectory,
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
