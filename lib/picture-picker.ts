import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { Platform } from 'react-native';

import { parseCaptureDate } from '@/domain/timeline/exif-date';
import type { PickedPicture, Pictures } from '@/services/ports/pictures';

import { awaitActivityResult } from './activity-result';

// `PickMultipleVisualMedia` throws for a limit above `MediaStore.getPickImagesMaxLimit()`.
const ANDROID_MAX_LIMIT = 100;
const SYSTEM_LIMIT = 0;

export function toPickedPicture({ uri, fileName, exif }: ImagePickerAsset): PickedPicture {
  return { uri, fileName: fileName ?? null, takenOn: parseCaptureDate(exif ?? {}) };
}

export const pickPictures: Pictures['pick'] = async (limit) => {
  const exceedsSystemLimit = Platform.OS === 'android' && limit > ANDROID_MAX_LIMIT;
  try {
    const { assets } = await awaitActivityResult(
      launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: limit > 1,
        selectionLimit: exceedsSystemLimit ? SYSTEM_LIMIT : limit,
        exif: true,
        orderedSelection: true,
        shouldDownloadFromNetwork: true,
      }),
    );
    return assets?.map(toPickedPicture) ?? [];
  } catch (error) {
    if (error instanceof Error && 'code' in error && /PERMISSION/.test(String(error.code))) {
      return 'denied';
    }
    throw error;
  }
};
