import { PALETTES } from '@/constants/tokens';
import { parseCaptureDate } from '@/domain/timeline/exif-date';
import { pickPictures } from '@/lib/picture-picker';
import { limitPixelCount, type PickedPicture, type Pictures } from '@/services/ports/pictures';

import type { Basics } from './basics';
import { createKnob } from './knob';

export const PHOTO_ACCESS = ['granted', 'denied'] as const;

/** One switch for picking photos and for saving to them. */
export const photoAccess = createKnob<(typeof PHOTO_ACCESS)[number]>('photoAccess', 'granted');

export async function encodeJpeg(canvas: OffscreenCanvas, quality: number): Promise<Uint8Array> {
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await jpeg.arrayBuffer());
}

const EXIF_SEGMENT_BYTES = 65_536;

/** The browser's picker returns no EXIF, so this takes the first timestamp in the file's header. */
async function addCaptureDate(picture: PickedPicture): Promise<PickedPicture> {
  const file = await (await fetch(picture.uri)).blob();
  const header = await file.slice(0, EXIF_SEGMENT_BYTES).text();
  const [timestamp] = header.match(/\d{4}:\d\d:\d\d \d\d:/) ?? [];
  return { ...picture, takenOn: parseCaptureDate({ DateTimeOriginal: timestamp }) };
}

export function createDevPictures({ files }: Basics): Pictures {
  return {
    async pick(limit) {
      const pictures = photoAccess.get() === 'denied' ? 'denied' : await pickPictures(limit);
      return pictures === 'denied' ? pictures : Promise.all(pictures.map(addCaptureDate));
    },
    // A browser is never killed behind its picker.
    recoverPicked: async () => [],
    deletePicked: async (uri) => URL.revokeObjectURL(uri),
    async writeJpeg(sourceUri, to, { maxPixelCount, quality }) {
      const upright = await createImageBitmap(await (await fetch(sourceUri)).blob());
      const { width, height } = limitPixelCount(upright, maxPixelCount);
      const canvas = new OffscreenCanvas(width, height);
      const pen = canvas.getContext('2d')!;
      pen.fillStyle = PALETTES.light.page;
      pen.fillRect(0, 0, width, height);
      pen.imageSmoothingQuality = 'high';
      pen.drawImage(upright, 0, 0, width, height);
      upright.close();
      await files.write(to, await encodeJpeg(canvas, quality));
      return { width, height };
    },
  };
}
