import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import type { PhotoAlbum } from '@/services/ports/photo-album';

import { getFileUri } from './folders';

/** From Android 11, `Asset.create` inserts through MediaStore, which requires no permission. */
const SCOPED_STORAGE_API_LEVEL = 30;

export function createPhotoAlbum(): PhotoAlbum {
  return {
    async requestAccess() {
      if (Platform.OS === 'android' && Platform.Version >= SCOPED_STORAGE_API_LEVEL) {
        return 'granted';
      }
      const { granted } = await requestPermissionsAsync(/* writeOnly */ true);
      return granted ? 'granted' : 'denied';
    },
    async saveImage(path) {
      await Asset.create(getFileUri(path));
    },
  };
}
