import { deleteAsync } from 'expo-file-system/legacy';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync } from 'expo-image-picker';

import { limitPixelCount, type Pictures } from '@/services/ports/pictures';

import { moveFile } from './files';
import { encodeJpegFile } from './jpeg-encoder';
import { pickPictures, toPickedPicture } from './picture-picker';

export function createPictures(): Pictures {
  return {
    pick: pickPictures,
    async recoverPicked() {
      const pending = await getPendingResultAsync();
      return (pending && 'assets' in pending && pending.assets?.map(toPickedPicture)) || [];
    },
    async deletePicked(uri) {
      // Android returns the provider's own content URI for a file of unknown type.
      if (uri.startsWith('file:')) await deleteAsync(uri);
    },
    async writeJpeg(sourceUri, to, { maxPixelCount, quality }) {
      // Loading turns the picture upright, and saving writes its pixels alone.
      const context = ImageManipulator.manipulate(sourceUri);
      const bitmaps: { release(): void }[] = [context];
      try {
        const upright = await context.renderAsync();
        bitmaps.push(upright);
        const size = limitPixelCount(upright, maxPixelCount);
        const resized = await context.resize(size).renderAsync();
        bitmaps.push(resized);
        await moveFile(await encodeJpegFile(resized, quality), to);
        return size;
      } finally {
        bitmaps.forEach((bitmap) => bitmap.release());
      }
    },
  };
}
