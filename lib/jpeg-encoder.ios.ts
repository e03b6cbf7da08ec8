import { SaveFormat, type ImageRef } from 'expo-image-manipulator';

/** `UIImage.jpegData` composites transparent pixels onto white. */
export async function encodeJpegFile(image: ImageRef, quality: number): Promise<string> {
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
}
