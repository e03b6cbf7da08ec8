import maxBy from 'lodash/maxBy';

import { groupBy } from '@/domain/group-by';
import type { Entry } from '@/domain/records/kinds';

/** About 220 dpi across the page, and across half of it. */
export const FULL_WIDTH_PIXEL_COUNT = 1080 * 810;
const GRID_PIXEL_COUNT = 640 * 480;

// A volume is one HTML string with its photos inlined, which the platform copies several times.
const MAX_VOLUME_PIXEL_COUNT = 100_000_000;
const MAX_VOLUME_TEXT_LENGTH = 1_000_000;
const MAX_VOLUME_ENTRY_COUNT = 2000;

const EMPTY_SIZE = { pixelCount: 0, textLength: 0, entryCount: 0 };

type VolumeSize = typeof EMPTY_SIZE;
type SizedEntry = Pick<Entry, 'date' | 'text' | 'photoIds'>;

/** The size to which each photo of `entry` is reduced. */
export function getPhotoPixelCount({ photoIds }: SizedEntry): number {
  return photoIds.length === 1 ? FULL_WIDTH_PIXEL_COUNT : GRID_PIXEL_COUNT;
}

function addSize(size: VolumeSize, entries: readonly SizedEntry[]): VolumeSize {
  let { pixelCount, textLength } = size;
  for (const entry of entries) {
    pixelCount += entry.photoIds.length * getPhotoPixelCount(entry);
    textLength += entry.text.length;
  }
  return { pixelCount, textLength, entryCount: size.entryCount + entries.length };
}

function fitsInVolume({ pixelCount, textLength, entryCount }: VolumeSize): boolean {
  return (
    pixelCount <= MAX_VOLUME_PIXEL_COUNT &&
    textLength <= MAX_VOLUME_TEXT_LENGTH &&
    entryCount <= MAX_VOLUME_ENTRY_COUNT
  );
}

export function groupByMonth<Value extends SizedEntry>(entries: readonly Value[]): Value[][] {
  return [...groupBy(entries, ({ date }) => date.slice(0, 7)).values()];
}

/** Keeps the order of `entries`, and splits a month only if it exceeds a volume by itself. */
export function splitIntoVolumes<Value extends SizedEntry>(entries: readonly Value[]): Value[][] {
  const groups = groupByMonth(entries).flatMap((month) =>
    fitsInVolume(addSize(EMPTY_SIZE, month)) ? [month] : month.map((entry) => [entry]),
  );
  const volumes: Value[][] = [];
  let volumeSize = EMPTY_SIZE;
  for (const group of groups) {
    if (volumes.length === 0 || !fitsInVolume(addSize(volumeSize, group))) {
      volumes.push([]);
      volumeSize = EMPTY_SIZE;
    }
    volumes.at(-1)!.push(...group);
    volumeSize = addSize(volumeSize, group);
  }
  return volumes;
}

/** The first photo of the entry that has the most. */
export function chooseCoverPhotoId(entries: readonly SizedEntry[]): string | undefined {
  return maxBy(entries, ({ photoIds }) => photoIds.length)?.photoIds[0];
}
