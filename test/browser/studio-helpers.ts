import { readFileSync } from 'node:fs';

import { PNG } from 'pngjs';

/** The largest per-channel error that JPEG compression adds to a flat area. */
const COLOR_TOLERANCE = 6;

/** Runs in the page, which has a JPEG decoder. */
async function convertJpegToPng(base64) {
  const image = Object.assign(new Image(), { src: `data:image/jpeg;base64,${base64}` });
  await image.decode();
  const { width, height } = image;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d').drawImage(image, 0, 0);
  return canvas.toDataURL().split(',')[1];
}

/** Presses `button` and decodes the exported image, which the stand-ins deliver as a download. */
export async function exportImage(button) {
  const page = button.page();
  const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
  const png = await page.evaluate(convertJpegToPng, readFileSync(await download.path(), 'base64'));
  return PNG.sync.read(Buffer.from(png, 'base64'));
}

/** The area and the centroid of the pixels that match `hexColor`, as fractions of the image. */
export function locateColor({ data, width, height }, hexColor) {
  const expectedChannels = [...Buffer.from(hexColor.slice(1), 'hex')];
  let matchCount = 0;
  let sumX = 0;
  let sumY = 0;
  for (let index = 0; index < width * height; index++) {
    const isMatch = expectedChannels.every(
      (expected, channel) => Math.abs(data[index * 4 + channel] - expected) <= COLOR_TOLERANCE,
    );
    if (!isMatch) continue;
    matchCount++;
    sumX += index % width;
    sumY += Math.floor(index / width);
  }
  return {
    area: matchCount / (width * height),
    x: sumX / matchCount / width,
    y: sumY / matchCount / height,
  };
}

/** The largest green difference between horizontal neighbours. Upscaling at least halves it. */
export function getMaxEdgeContrast({ data, width, height }) {
  let maxContrast = 0;
  for (let index = 0; index < width * height; index++) {
    if (index % width === 0) continue;
    maxContrast = Math.max(maxContrast, Math.abs(data[index * 4 + 1] - data[index * 4 - 3]));
  }
  return maxContrast;
}
