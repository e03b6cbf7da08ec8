import { getInitialURL } from 'expo-linking';

import { createDocuments } from '@/lib/documents';

const mockExistingUris = new Set();

jest.mock('expo-crypto', () => ({ randomUUID: () => 'id' }));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ canceled: true, assets: null }),
}));
jest.mock('expo-linking', () => ({ getInitialURL: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-file-system', () => {
  class FileSystemEntry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return mockExistingUris.has(this.uri);
    }
    create() {}
    delete() {
      mockExistingUris.delete(this.uri);
    }
    open() {
      return { size: 1, close() {} };
    }
    async copy(destination) {
      mockExistingUris.add(destination.uri);
      if (!this.exists) throw new Error('The source stream failed.');
    }
    async move(destination) {
      await this.copy(destination);
      this.delete();
    }
  }
  return {
    File: FileSystemEntry,
    Directory: FileSystemEntry,
    FileMode: {},
    Paths: { cache: 'file:///cache' },
  };
});

beforeEach(() => mockExistingUris.clear());

async function openAndClose(uri) {
  mockExistingUris.add(uri);
  await (await createDocuments().open({ uri })).close();
  return [...mockExistingUris];
}

test('a cancelled picker gives null', async () => {
  expect(await createDocuments().pick()).toBeNull();
});

test.each(['content://downloads/42', 'file:///storage/Download/a.daymark'])(
  'keeps the original %s and deletes its copy',
  async (uri) => {
    expect(await openAndClose(uri)).toEqual([uri]);
  },
);

test.each([
  'file:///var/mobile/Containers/Data/Application/A1/Documents/Inbox/a.daymark',
  'file:///var/mobile/Containers/Data/Application/A1/tmp/app.countdownmemory-Inbox/a.daymark',
])('deletes the copy that iOS made at %s', async (uri) => {
  expect(await openAndClose(uri)).toEqual([]);
});

test('keeps an original in a directory that happens to be named Inbox', async () => {
  const uri = 'file:///storage/emulated/0/Documents/Inbox/a.daymark';
  expect(await openAndClose(uri)).toEqual([uri]);
});

test('deletes a partial copy', async () => {
  await expect(createDocuments().open({ uri: 'content://offline' })).rejects.toThrow('failed');
  expect([...mockExistingUris]).toEqual([]);
});

test.each([
  ['content://downloads/42', 1],
  ['countdownmemory://backup', 0],
  [null, 0],
])('reports the launch URL %s %i time(s)', async (url, expectedCount) => {
  getInitialURL.mockResolvedValue(url);
  const listener = jest.fn();
  createDocuments().onIncoming(listener);
  await getInitialURL();
  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test('reports the file that launches a second Android activity in the same process', async () => {
  const documents = createDocuments();
  getInitialURL.mockResolvedValue(null);
  documents.onIncoming(jest.fn());

  getInitialURL.mockResolvedValue('content://downloads/42');
  const listener = jest.fn();
  documents.onIncoming(listener);
  await getInitialURL();
  expect(listener).toHaveBeenCalledWith({ uri: 'content://downloads/42' });
});
