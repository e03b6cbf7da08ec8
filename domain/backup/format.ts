import { photoIdsOf } from '@/domain/records/items';
import type { Day, Entry, Kind, RecordOf } from '@/domain/records/kinds';
import type { Settings } from '@/domain/settings';

export const FORMAT_NAME = 'daymark';
export const DATA_ENTRY_NAME = 'data.json';

export const MAX_DATA_MEGABYTES = 128;
export const MAX_DATA_SIZE = MAX_DATA_MEGABYTES * 1024 * 1024;
/** More than fit in `MAX_DATA_SIZE` as version 1 wrote them, so its backups are never refused. */
export const MAX_RECORD_COUNT = 600_000;
export const MAX_FIELD_MEGABYTES = 4;
export const MAX_FIELD_SIZE = MAX_FIELD_MEGABYTES * 1024 * 1024;
export const MAX_PHOTO_SIZE = 64 * 1024 * 1024;

export type BackupKind = Exclude<Kind, 'lockRequest'>;

/** The key of each kind's array in data.json. */
export const COLLECTION_NAMES: Record<BackupKind, string> = {
  category: 'categories',
  day: 'days',
  moment: 'moments',
  timeline: 'timelines',
  entry: 'entries',
  photo: 'photos',
  goal: 'goals',
  checkIn: 'checkIns',
  cardStyle: 'cardStyles',
};

export const BACKUP_KINDS = Object.keys(COLLECTION_NAMES) as BackupKind[];

export type BackupRecords = { readonly [K in BackupKind]: readonly RecordOf<K>[] };

/** The validated content of data.json. */
export interface BackupData {
  readonly version: number;
  readonly exportedAt: string | null;
  readonly records: BackupRecords;
  readonly settings: Partial<Settings>;
  readonly missingPhotoIds: ReadonlySet<string>;
}

export function getPhotoEntryName(photoId: string): string {
  return `photos/${photoId}.jpg`;
}

/** Each of these requires a file in the archive, or an id in `missingPhotos`. */
export function getRequiredPhotoIds({ day, entry, photo }: BackupRecords): string[] {
  const items: (Day | Entry)[] = [...day, ...entry];
  return [...new Set([...photo.map(({ id }) => id), ...items.flatMap(photoIdsOf)])];
}

export function countRecords(records: Record<BackupKind, readonly unknown[]>): number {
  return BACKUP_KINDS.reduce((count, kind) => count + records[kind].length, 0);
}
