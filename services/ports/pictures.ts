import type { IsoDate } from '@/domain/calendar/iso-date';

import type { FilePath } from './files';

export interface PixelSize {
  readonly width: number;
  readonly height: number;
}

export interface JpegOptions {
  readonly maxPixelCount: number;
  /** From 0 to 1. */
  readonly quality: number;
}

export interface PickedPicture {
  /** The address of the picker's temporary copy. */
  readonly uri: string;
  readonly fileName: string | null;
  /** The local day on which it was taken, or null when its metadata has none. */
  readonly takenOn: IsoDate | null;
}

export interface Pictures {
  /** Empty when the user cancels. The system may enforce a lower `limit`, or none. */
  pick(limit: number): Promise<PickedPicture[] | 'denied'>;
  /** What the owner had picked when Android killed the app behind the picker. */
  recoverPicked(): Promise<PickedPicture[]>;
  /** Deletes the picker's copy at `uri`, which still has the original's location data. */
  deletePicked(uri: string): Promise<void>;
  /** Writes an upright JPEG with no metadata, so no location. */
  writeJpeg(sourceUri: string, to: FilePath, options: JpegOptions): Promise<PixelSize>;
}

/** Limits the area and not a side, so that a long screenshot stays legible. Never enlarges. */
export function limitPixelCount({ width, height }: PixelSize, maxPixelCount: number): PixelSize {
  const scale = Math.min(1, Math.sqrt(maxPixelCount / (width * height)));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
