import {
  BACKUP_KINDS,
  COLLECTION_NAMES,
  FORMAT_NAME,
  MAX_DATA_MEGABYTES,
  MAX_DATA_SIZE,
  MAX_RECORD_COUNT,
  type BackupKind,
} from '@/domain/backup/format';
import { compactRecord } from '@/domain/backup/record-mapping';
import { isoInstant } from '@/domain/calendar/local-time';
import { concatBytes } from '@/domain/concat-bytes';
import { RECORD_VERSION } from '@/domain/records/upgrade';
import { isValidRecord } from '@/domain/records/validator';
import { pickValidSettings } from '@/domain/settings-schema';
import type { Core } from '@/services/core';
import { AppError } from '@/services/errors';
import type { Reader } from '@/services/library/reader';
import type { Task } from '@/services/task';

import { readLibraryCopy } from './library-copy';

const PAGE_SIZE = 100;

/** A consistent copy of the library, already serialized. */
interface Snapshot {
  /** UTF-8 fragments of data.json: `,"days":[…]` for each collection. */
  readonly collectionChunks: readonly Uint8Array[];
  readonly photoIds: readonly string[];
  /** The photos' files are kept until this is called, even if their items are erased. */
  readonly releasePhotos: () => void;
  /** Stored records that fail their schema. They are omitted, or import would refuse the file. */
  readonly invalidRecordCount: number;
}

const encodeUtf8 = (text: string) => new TextEncoder().encode(text);

async function serializeCollection(
  reader: Reader,
  kind: BackupKind,
  photoIds: ReadonlySet<string>,
  task: Task,
): Promise<{ chunks: Uint8Array[]; invalidCount: number }> {
  const rowCount = await reader.count(kind);
  const chunks = [encodeUtf8(`,\n"${COLLECTION_NAMES[kind]}":[`)];
  let lastId = '';
  let invalidCount = 0;
  for (let offset = 0; offset < rowCount; offset += PAGE_SIZE) {
    const page = await reader.select(kind, 'WHERE id > ? ORDER BY id LIMIT ?', [lastId, PAGE_SIZE]);
    lastId = page.at(-1)?.id ?? lastId;
    const validRecords = page.filter((record) => isValidRecord(kind, record));
    invalidCount += page.length - validRecords.length;
    const lines = validRecords
      // A photo that was removed from its item keeps its record until the next sweep.
      .filter(({ id }) => kind !== 'photo' || photoIds.has(id))
      .map((record) => `\n${JSON.stringify(compactRecord(kind, record))}`);
    if (lines.length > 0) chunks.push(encodeUtf8((chunks.length > 1 ? ',' : '') + lines.join()));
    await task.reportProgress((offset + page.length) / rowCount);
  }
  return { chunks: [...chunks, encodeUtf8(']')], invalidCount };
}

async function assertRecordCount(reader: Reader): Promise<void> {
  let recordCount = 0;
  for (const kind of BACKUP_KINDS) recordCount += await reader.count(kind);
  if (recordCount > MAX_RECORD_COUNT) {
    throw new AppError('backup.export.tooManyRecords', { limit: MAX_RECORD_COUNT });
  }
}

async function serializeCollections(reader: Reader, photoIds: ReadonlySet<string>, task: Task) {
  await assertRecordCount(reader);
  const collectionChunks: Uint8Array[] = [];
  let invalidRecordCount = 0;
  for (const [index, kind] of BACKUP_KINDS.entries()) {
    const subtask = task.createStep(index, BACKUP_KINDS.length);
    const { chunks, invalidCount } = await serializeCollection(reader, kind, photoIds, subtask);
    collectionChunks.push(...chunks);
    invalidRecordCount += invalidCount;
  }
  return { collectionChunks, invalidRecordCount };
}

export async function createSnapshot(core: Core, task: Task): Promise<Snapshot> {
  let releasePhotos: (() => void) | undefined;
  try {
    return await readLibraryCopy(core, async (reader) => {
      const references = await reader.all<{ photoId: string }>(
        'SELECT DISTINCT photoId FROM photo_references ORDER BY photoId',
      );
      const photoIds = references.map(({ photoId }) => photoId);
      releasePhotos = core.photos.hold(photoIds);
      const collections = await serializeCollections(reader, new Set(photoIds), task);
      return { ...collections, photoIds, releasePhotos };
    });
  } catch (error) {
    releasePhotos?.();
    throw error;
  }
}

/** Builds data.json. Throws if import would reject it for its size. */
export function encodeBackupData(
  { settings, time }: Core,
  { collectionChunks }: Snapshot,
  missingPhotoIds: readonly string[],
): Uint8Array {
  const header = JSON.stringify({
    format: FORMAT_NAME,
    version: RECORD_VERSION,
    exportedAt: isoInstant(time.now()),
    settings: pickValidSettings(settings.current()),
    missingPhotos: missingPhotoIds.length > 0 ? missingPhotoIds : undefined,
  });
  const unclosedHeader = header.slice(0, -1);
  const data = concatBytes([encodeUtf8(unclosedHeader), ...collectionChunks, encodeUtf8('}\n')]);
  if (data.length > MAX_DATA_SIZE) {
    throw new AppError('backup.export.tooMuchText', { limit: MAX_DATA_MEGABYTES });
  }
  return data;
}
