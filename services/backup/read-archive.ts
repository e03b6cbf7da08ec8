import {
  DATA_ENTRY_NAME,
  getPhotoEntryName,
  getRequiredPhotoIds,
  MAX_DATA_SIZE,
  MAX_PHOTO_SIZE,
  type BackupData,
} from '@/domain/backup/format';
import type { ByteSource } from '@/services/ports/files';
import type { Task } from '@/services/task';
import {
  assertEntrySize,
  hasZipSignature,
  listZipEntries,
  readZipEntry,
  type ZipEntry,
} from '@/services/zip';

import { InvalidBackupError } from './errors';
import { parseBackupData } from './parse-data';

interface BackupArchive {
  readonly data: BackupData;
  /** By photo id. Their content has not been verified yet. */
  readonly photoEntries: ReadonlyMap<string, ZipEntry>;
  readonly missingPhotoIds: readonly string[];
}

/** Re-zipping an extracted backup often moves it into a directory. */
function findDataEntry(entries: readonly ZipEntry[]): ZipEntry {
  const [entry, duplicate] = entries.filter(
    ({ name }) => name.split('/').at(-1) === DATA_ENTRY_NAME,
  );
  if (!entry) throw new InvalidBackupError('notBackup');
  if (duplicate) throw new InvalidBackupError('multipleBackups');
  return entry;
}

/** Validates data.json and locates the entry of each photo that it requires. */
export async function readBackupArchive(source: ByteSource, task: Task): Promise<BackupArchive> {
  if (!(await hasZipSignature(source))) throw new InvalidBackupError('notBackup');
  const entries = await listZipEntries(source, task.createSubtask(0, 0.05));
  const dataEntry = findDataEntry(entries);
  const rootDirectory = dataEntry.name.slice(0, -DATA_ENTRY_NAME.length);
  for (const entry of entries) {
    if (entry.name.startsWith(`${rootDirectory}photos/`)) assertEntrySize(entry, MAX_PHOTO_SIZE);
  }

  const data = await parseBackupData(
    await readZipEntry(source, dataEntry, MAX_DATA_SIZE, task.createSubtask(0.05, 0.2)),
    task.createSubtask(0.2, 1),
  );

  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  const photoEntries = new Map<string, ZipEntry>();
  const missingPhotoIds: string[] = [];
  for (const id of getRequiredPhotoIds(data.records)) {
    const entry = entriesByName.get(rootDirectory + getPhotoEntryName(id));
    if (entry) photoEntries.set(id, entry);
    else missingPhotoIds.push(id);
  }

  const undeclaredCount = missingPhotoIds.filter((id) => !data.missingPhotoIds.has(id)).length;
  if (undeclaredCount > 0)
    throw new InvalidBackupError('missingPhotos', { total: undeclaredCount });
  return { data, photoEntries, missingPhotoIds };
}
