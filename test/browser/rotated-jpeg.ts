// An APP1 segment whose only EXIF tag is Orientation = 8 (rotate 90° counter-clockwise).
const EXIF_ORIENTATION_8 = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010008000000000000',
  'hex',
);

export const ROTATED_JPEG_TOP_COLOR = '#20C040';

/** Returns a JPEG stored as 1800×1200 that displays as 1200×1800, with a coloured top half. */
export async function createRotatedJpeg(page) {
  const dataUrl = await page.evaluate((topColor) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1800, height: 1200 });
    const context = canvas.getContext('2d');
    context.fillStyle = topColor;
    context.fillRect(900, 0, 900, 1200);
    return canvas.toDataURL('image/jpeg');
  }, ROTATED_JPEG_TOP_COLOR);
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  return Buffer.concat([jpeg.subarray(0, 2), EXIF_ORIENTATION_8, jpeg.subarray(2)]);
}
