import {
  BACKUP_KINDS,
  COLLECTION_NAMES,
  FORMAT_NAME,
  MAX_DATA_MEGABYTES,
  MAX_DATA_SIZE,
  type BackupKind,
} from '@/domain/backup/format';
import { serializeRecord } from '@/domain/backup/record-mapping';
import { isoInstant } from '@/domain/calendar/local-time';
import { concatBytes } from '@/domain/concat-bytes';
import { RECORD_VERSION } from '@/domain/records/upgrade';
import type { Core } from '@/services/core';
import { AppError } from '@/services/errors';
import type { Reader } from '@/services/library/reader';
import type { Task } from '@/services/task';

const PAGE_SIZE = 500;

/** A consistent copy of the library, already serialized. */
interface Snapshot {
  /** UTF-8 fragments of data.json: `,"days":[…]` for each collection. */
  readonly collectionChunks: readonly Uint8Array[];
  readonly photoIds: readonly string[];
}

const encodeUtf8 = (text: string) => new TextEncoder().encode(text);

async function serializeCollection(
  reader: Reader,
  kind: BackupKind,
  photoIds: ReadonlySet<string>,
  task: Task,
): Promise<Uint8Array[]> {
  const rowCount = await reader.count(kind);
  const chunks = [encodeUtf8(`,\n"${COLLECTION_NAMES[kind]}":[`)];
  let lastId = '';
  for (let offset = 0; offset < rowCount; offset += PAGE_SIZE) {
    const page = await reader.select(kind, 'WHERE id > ? ORDER BY id LIMIT ?', [lastId, PAGE_SIZE]);
    lastId = page.at(-1)?.id ?? lastId;
    const lines = page
      // A photo that was removed from its item keeps its record until the next sweep.
      .filter(({ id }) => kind !== 'photo' || photoIds.has(id))
      .map((record) => `\n${serializeRecord(kind, record)}`);
    if (lines.length > 0) chunks.push(encodeUtf8((chunks.length > 1 ? ',' : '') + lines.join()));
    await task.reportProgress((offset + page.length) / rowCount);
  }
  return [...chunks, encodeUtf8(']')];
}

export function createSnapshot({ library }: Core, task: Task): Promise<Snapshot> {
  return library.read(async (reader) => {
    const references = await reader.all<{ photoId: string }>(
      'SELECT photoId FROM photo_references ORDER BY photoId',
    );
    const photoIds = new Set(references.map(({ photoId }) => photoId));
    const collectionChunks: Uint8Array[] = [];
    for (const [index, kind] of BACKUP_KINDS.entries()) {
      const subtask = task.createStep(index, BACKUP_KINDS.length);
      collectionChunks.push(...(await serializeCollection(reader, kind, photoIds, subtask)));
    }
    return { collectionChunks, photoIds: [...photoIds] };
  });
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
    settings: settings.current(),
    missingPhotos: missingPhotoIds.length > 0 ? missingPhotoIds : undefined,
  });
  const unclosedHeader = header.slice(0, -1);
  const data = concatBytes([encodeUtf8(unclosedHeader), ...collectionChunks, encodeUtf8('}\n')]);
  if (data.length > MAX_DATA_SIZE) {
    throw new AppError('backup.export.tooMuchText', { limit: MAX_DATA_MEGABYTES });
  }
  return data;
}
