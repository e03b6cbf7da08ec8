import { launchImageLibraryAsync } from 'expo-image-picker';

import type { Pictures } from '@/services/ports/pictures';

import { awaitActivityResult } from './activity-result';

export const pickPictures: Pictures['pick'] = async (limit) => {
  try {
    const { assets } = await awaitActivityResult(
      launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
        orderedSelection: true,
        shouldDownloadFromNetwork: true,
      }),
    );
    return assets?.map(({ uri }) => uri) ?? [];
  } catch (error) {
    if (error instanceof Error && 'code' in error && /PERMISSION/.test(String(error.code))) {
      return 'denied';
    }
    throw error;
  }
};
