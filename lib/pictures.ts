import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getPendingResultAsync } from 'expo-image-picker';

import { fitWithin, type Pictures } from '@/services/ports/pictures';

import { writableFileAt } from './folders';
import { pickPictures } from './picture-picker';

export function createPictures(): Pictures {
  return {
    pick: pickPictures,
    async recoverPicked() {
      const pending = await getPendingResultAsync();
      return (pending && 'assets' in pending && pending.assets?.map(({ uri }) => uri)) || [];
    },
    async deletePicked(uri) {
      // Android returns the provider's own content URI for a file of unknown type.
      if (uri.startsWith('file:')) new File(uri).delete();
    },
    async writeJpeg(sourceUri, to, { longSide, quality }) {
      // Loading turns the picture upright, and saving writes its pixels alone.
      const context = ImageManipulator.manipulate(sourceUri);
      const bitmaps: { release(): void }[] = [context];
      try {
        const upright = await context.renderAsync();
        bitmaps.push(upright);
        const fitted = await context.resize(fitWithin(upright, longSide)).renderAsync();
        bitmaps.push(fitted);
        const saved = await fitted.saveAsync({ format: SaveFormat.JPEG, compress: quality });
        await new File(saved.uri).move(writableFileAt(to), { overwrite: true });
        return { width: saved.width, height: saved.height };
      } finally {
        bitmaps.forEach((bitmap) => bitmap.release());
      }
    },
  };
}
