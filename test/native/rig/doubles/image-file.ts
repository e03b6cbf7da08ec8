const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const JPEG_END = Buffer.from([0xff, 0xd9]);

/** The rig has no pixels, so an image file is a JSON description between JPEG's two markers. */
export function encodeImage(description = {}) {
  const json = JSON.stringify({ width: 4032, height: 3024, ...description });
  return Buffer.concat([JPEG_START, Buffer.from(json), JPEG_END]);
}

/** Returns null when `bytes` are not a complete image. */
export function decodeImage(bytes) {
  const buffer = Buffer.from(bytes);
  const isComplete =
    buffer.subarray(0, JPEG_START.length).equals(JPEG_START) &&
    buffer.subarray(-JPEG_END.length).equals(JPEG_END);
  if (!isComplete) return null;
  return JSON.parse(buffer.subarray(JPEG_START.length, -JPEG_END.length).toString());
}
