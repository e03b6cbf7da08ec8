import type { ImageRef } from 'expo-image-manipulator';

/** Writes `image` on white to a new file in the cache directory, and returns its URI. */
export function encodeJpegFile(image: ImageRef, quality: number): Promise<string>;
