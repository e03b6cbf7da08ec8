import type { Unstamped } from '@/domain/records/kinds';
import type { Events } from '@/services/events';
import type { Ports } from '@/services/ports';
import type { Stop } from '@/services/ports/clock';
import type { JpegOptions } from '@/services/ports/pictures';
import { createQueue } from '@/services/queue';

import { photoFileName, photoPath, type PhotoSize } from './paths';

const JPEG: Record<PhotoSize, JpegOptions> = {
  full: { maxPixelCount: 2560 * 1920, quality: 0.85 },
  thumbnail: { maxPixelCount: 400 * 300, quality: 0.75 },
};

/** A photo whose files are written. Its record commits with the item that uses it. */
export type NewPhoto = Unstamped<'photo'>;

export interface Photos {
  /** Copies a picture into the app's folder, where it is held until the app next starts or `release`. */
  copyIn(sourceUri: string, id?: string): Promise<NewPhoto>;
  /** Null while the file is not on this device, which emits `photoWanted`. */
  uri(id: string, size: PhotoSize): Promise<string | null>;
  /** Keeps the sweep off files whose record has yet to commit. */
  hold(ids: readonly string[]): Stop;
  release(ids: readonly string[]): void;
  isHeld(id: string): boolean;
}

export function createPhotos({ files, pictures, device }: Ports, events: Events): Photos {
  // Decoding takes tens of megabytes, so one picture at a time.
  const enqueue = createQueue();
  const holds = new Map<string, number>();

  function release(ids: readonly string[]) {
    for (const id of ids) {
      const left = (holds.get(id) ?? 0) - 1;
      if (left > 0) holds.set(id, left);
      else holds.delete(id);
    }
  }

  function hold(ids: readonly string[]): Stop {
    for (const id of ids) holds.set(id, (holds.get(id) ?? 0) + 1);
    return () => release(ids);
  }

  async function ensureThumbnail(id: string) {
    const path = photoPath(id, 'thumbnail');
    if (await files.exists(path)) return;
    await pictures.writeJpeg(await files.uri(photoPath(id)), path, JPEG.thumbnail);
  }

  return {
    hold,
    release,
    isHeld: (id) => holds.has(id),
    copyIn: (sourceUri, id = device.randomId()) =>
      enqueue(async () => {
        hold([id]);
        const { width, height } = await pictures.writeJpeg(sourceUri, photoPath(id), JPEG.full);
        await ensureThumbnail(id);
        return { id, width, height, localUri: photoFileName(id), cloudAssetRef: null };
      }),
    async uri(id, size) {
      const path = photoPath(id, size);
      if (await files.exists(path)) return files.uri(path);
      if (size === 'full' || !(await files.exists(photoPath(id)))) {
        events.emit('photoWanted', id);
        return null;
      }
      // Sync and backups carry only the full picture.
      await enqueue(() => ensureThumbnail(id));
      return files.uri(path);
    },
  };
}
