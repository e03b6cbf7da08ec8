import { monthStart, type IsoDate } from '@/domain/calendar/iso-date';
import { chunks } from '@/domain/chunks';
import { groupBy } from '@/domain/group-by';
import type { EntryPreview } from '@/services/timeline/entry-previews';

export const PHOTO_COLUMN_COUNT = 3;

interface GridPhoto {
  readonly entry: EntryPreview;
  /** The photo's index in `entry.photoIds`. */
  readonly index: number;
}

export interface PhotoRow {
  readonly id: string;
  /** The date of its first photo. */
  readonly date: IsoDate;
  readonly startsMonth: boolean;
  readonly photos: readonly GridPhoto[];
}

/** Lays the photos of `entries` out in rows. Each month starts a new one. */
export function buildPhotoRows(entries: readonly EntryPreview[]): PhotoRow[] {
  const allPhotos = entries.flatMap((entry) =>
    entry.photoIds.map((_, index) => ({ entry, index })),
  );
  const photosByMonth = groupBy(allPhotos, ({ entry }) => monthStart(entry.date));
  return [...photosByMonth.values()].flatMap((monthPhotos) =>
    chunks(monthPhotos, PHOTO_COLUMN_COUNT).map((photos, rowIndex) => {
      const { entry, index } = photos[0]!;
      return { id: `${entry.id}/${index}`, date: entry.date, startsMonth: rowIndex === 0, photos };
    }),
  );
}
