import type { ImageRef } from 'expo-image-manipulator';

import { jpegEncoder } from '@/modules/jpeg-encoder';

/** `ImageRef.saveAsync` turns transparent pixels black, and cannot paint a background. */
export function encodeJpegFile(image: ImageRef, quality: number): Promise<string> {
  return jpegEncoder.encodeToCacheFile(image, quality);
}
