import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { createPhotoAlbum } from '@/lib/photo-album';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => {
  class PathEntry {
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
  }
  return { Directory: PathEntry, File: PathEntry, Paths: { cache: { uri: 'file:///cache' } } };
});

beforeEach(() => jest.resetAllMocks());

describe.each([
  { OS: 'ios', Version: '18.0' },
  { OS: 'android', Version: 29 },
])('on $OS $Version', (platform) => {
  beforeEach(() => Object.assign(Platform, platform));

  test('requestAccess asks for write-only access', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: true });
    expect(await createPhotoAlbum().requestAccess()).toBe('granted');
    expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
  });

  test('requestAccess reports a refusal', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await createPhotoAlbum().requestAccess()).toBe('denied');
  });
});

test('from Android 11, requestAccess shows no prompt', async () => {
  Object.assign(Platform, { OS: 'android', Version: 30 });
  expect(await createPhotoAlbum().requestAccess()).toBe('granted');
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

test('saveImage creates an asset from the file URI', async () => {
  await createPhotoAlbum().saveImage('scratch/card.jpg');
  expect(Asset.create).toHaveBeenCalledWith('file:///cache/scratch/card.jpg');
});

test('saveImage propagates a native failure', async () => {
  Asset.create.mockRejectedValue(new Error('Failed to create asset'));
  await expect(createPhotoAlbum().saveImage('scratch/card.jpg')).rejects.toThrow(
    'Failed to create',
  );
});
