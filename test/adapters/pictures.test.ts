import { readdirSync } from 'node:fs';

import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { createPictures } from '@/lib/pictures';
import { makeScratchFolder } from '@/test/support/scratch';

jest.mock('expo-file-system', () => jest.requireActual('@/test/support/expo-file-system'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const JPEG_OPTIONS = { longSide: 2560, quality: 0.85 };
const pictures = createPictures();
const unreleasedObjects = new Set();

beforeEach(() => {
  Object.assign(Paths, { document: makeScratchFolder(), cache: makeScratchFolder() });
  unreleasedObjects.clear();
});

function writeCacheFile() {
  const file = new File(Paths.cache, 'image.jpg');
  file.create();
  return file.uri;
}

function createSharedObject(members) {
  const sharedObject = { ...members, release: () => unreleasedObjects.delete(sharedObject) };
  unreleasedObjects.add(sharedObject);
  return sharedObject;
}

function stubManipulator(sourceSize, saveFile = writeCacheFile) {
  let size = sourceSize;
  const context = createSharedObject({
    resize(targetSize) {
      size = targetSize;
      return context;
    },
    renderAsync: async () =>
      createSharedObject({ ...size, saveAsync: async () => ({ ...size, uri: saveFile() }) }),
  });
  ImageManipulator.manipulate.mockReturnValue(context);
}

const writePhoto = () => pictures.writeJpeg('file:///source.heic', 'photos/a.jpg', JPEG_OPTIONS);

test('limits the height of a portrait photo', async () => {
  stubManipulator({ width: 3000, height: 4000 });
  expect(await writePhoto()).toEqual({ width: 1920, height: 2560 });
});

test('moves the encoded file out of the cache directory', async () => {
  stubManipulator({ width: 4, height: 3 });
  await writePhoto();
  expect(new File(Paths.document, 'photos/a.jpg').exists).toBe(true);
  expect(readdirSync(Paths.cache)).toEqual([]);
});

test('releases the native bitmaps when encoding fails', async () => {
  stubManipulator({ width: 4, height: 3 }, () => {
    throw new Error('No space left on device.');
  });
  await expect(writePhoto()).rejects.toThrow('No space');
  expect(unreleasedObjects.size).toBe(0);
});

test("deletes the picker's copy of a photo", async () => {
  await pictures.deletePicked(writeCacheFile());
  expect(readdirSync(Paths.cache)).toEqual([]);
});

test("never deletes a content provider's file", async () => {
  const deleteFile = jest.spyOn(File.prototype, 'delete');
  await pictures.deletePicked('content://media/picker/42');
  expect(deleteFile).not.toHaveBeenCalled();
});

test('a cancelled picker returns no photos', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pictures.pick(9)).toEqual([]);
});

test.each([
  [null, []],
  [{ code: 'ERR_FAILED_TO_READ_FILE', message: 'Unreadable.' }, []],
  [{ canceled: true, assets: null }, []],
  [{ canceled: false, assets: [{ uri: 'file:///a.jpg' }] }, ['file:///a.jpg']],
])('recovers the photos of the pending result %j', async (result, expectedUris) => {
  getPendingResultAsync.mockResolvedValue(result);
  expect(await pictures.recoverPicked()).toEqual(expectedUris);
});
