import { ZipError } from './zip-error';

const UINT32_RANGE = 2 ** 32;

/** The byte width of each unsigned little-endian field, in file order. */
export type StructLayout<Field extends string> = Readonly<Record<Field, 2 | 4 | 8>>;

export function getStructSize(layout: StructLayout<string>): number {
  return Object.values(layout).reduce((size: number, width) => size + width, 0);
}

/** Fields absent from `values` are written as 0. */
export function encodeStruct<Field extends string>(
  layout: StructLayout<Field>,
  values: Partial<Record<NoInfer<Field>, number>>,
): Uint8Array {
  const view = new DataView(new ArrayBuffer(getStructSize(layout)));
  let offset = 0;
  for (const field in layout) {
    const value = values[field] ?? 0;
    if (layout[field] === 2) view.setUint16(offset, value, true);
    else view.setUint32(offset, value % UINT32_RANGE, true);
    if (layout[field] === 8) view.setUint32(offset + 4, Math.floor(value / UINT32_RANGE), true);
    offset += layout[field];
  }
  return new Uint8Array(view.buffer);
}

export function decodeStruct<Field extends string>(
  layout: StructLayout<Field>,
  bytes: Uint8Array,
  startOffset = 0,
): Record<Field, number> {
  if (startOffset + getStructSize(layout) > bytes.length) throw new ZipError('corrupt');
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const values = {} as Record<Field, number>;
  let offset = startOffset;
  for (const field in layout) {
    let value = layout[field] === 2 ? view.getUint16(offset, true) : view.getUint32(offset, true);
    if (layout[field] === 8) value += view.getUint32(offset + 4, true) * UINT32_RANGE;
    values[field] = value;
    offset += layout[field];
  }
  return values;
}
