// An APP1 segment whose only EXIF tag is Orientation = 8 (rotate 90° counter-clockwise).
const EXIF_ORIENTATION_8 = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010008000000000000',
  'hex',
);

export const ROTATED_JPEG_TOP_COLOR = '#20C040';

/** Returns a JPEG stored at `size` that displays rotated by 90°, with a coloured top half. */
async function createRotatedJpeg(page, size = { width: 1800, height: 1200 }) {
  const dataUrl = await page.evaluate(
    ({ width, height, topColor }) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const context = canvas.getContext('2d');
      context.fillStyle = topColor;
      context.fillRect(width / 2, 0, width / 2, height);
      return canvas.toDataURL('image/jpeg');
    },
    { ...size, topColor: ROTATED_JPEG_TOP_COLOR },
  );
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  return Buffer.concat([jpeg.subarray(0, 2), EXIF_ORIENTATION_8, jpeg.subarray(2)]);
}

/** Presses `button` and answers the file chooser that it opens with a rotated JPEG. */
export async function chooseRotatedJpeg(button, size?) {
  const page = button.page();
  const buffer = await createRotatedJpeg(page, size);
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles({ name: 'rotated.jpg', mimeType: 'image/jpeg', buffer });
}
