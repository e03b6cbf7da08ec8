import {
  DATA_ARCHIVE_NAME,
  encryptionHeaderSchema,
  getEncryptedEntryName,
  type EncryptionHeader,
} from '@/domain/backup/encryption';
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
  unzipSingleEntry,
  type ZipEntry,
} from '@/services/zip';

import type { BackupKey } from './encryption';
import { InvalidBackupError } from './errors';
import { parseBackupJson, validateBackupData, type BackupJson } from './parse-data';

export interface BackupArchive {
  readonly data: BackupData;
  /** The photos that have an entry. `readPhoto` verifies its content. */
  readonly photoIds: readonly string[];
  readonly missingPhotoIds: readonly string[];
  readPhoto(id: string, task: Task): Promise<Uint8Array>;
}

/** Names are relative to the directory of data.json. */
interface EntryReader {
  has(name: string): boolean;
  read(name: string, maxSize: number, task: Task): Promise<Uint8Array>;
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

function parseEncryptionHeader({ encryption }: BackupJson): EncryptionHeader | null {
  if (encryption === undefined) return null;
  if (encryptionHeaderSchema.isValidSync(encryption, { strict: true })) return encryption;
  throw new InvalidBackupError('encryption');
}

function createPlainReader(
  source: ByteSource,
  entries: readonly ZipEntry[],
  rootDirectory: string,
): EntryReader {
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  return {
    has: (name) => entriesByName.has(rootDirectory + name),
    async read(name, maxSize, task) {
      const entry = entriesByName.get(rootDirectory + name);
      if (!entry) throw new InvalidBackupError('missingEntry', { name });
      return readZipEntry(source, entry, maxSize, task);
    },
  };
}

function createDecryptingReader(reader: EntryReader, key: BackupKey): EntryReader {
  return {
    has: (name) => reader.has(getEncryptedEntryName(name)),
    read: async (name, maxSize, task) =>
      key.decryptEntry(name, await reader.read(getEncryptedEntryName(name), maxSize, task)),
  };
}

async function readPlainJson(reader: EntryReader, task: Task): Promise<BackupJson> {
  const bytes = await reader.read(DATA_ENTRY_NAME, MAX_DATA_SIZE, task.createSubtask(0, 0.4));
  return parseBackupJson(bytes, task.createSubtask(0.4, 1));
}

async function readEncryptedJson(reader: EntryReader, task: Task): Promise<BackupJson> {
  const archive = await reader.read(DATA_ARCHIVE_NAME, MAX_DATA_SIZE, task.createSubtask(0, 0.1));
  const bytes = await unzipSingleEntry(archive, MAX_DATA_SIZE, task.createSubtask(0.1, 0.4));
  return parseBackupJson(bytes, task.createSubtask(0.4, 1));
}

async function validateArchive(
  json: BackupJson,
  reader: EntryReader,
  task: Task,
): Promise<BackupArchive> {
  const data = await validateBackupData(json, task);
  const requiredIds = getRequiredPhotoIds(data.records);
  const hasPhoto = (id: string) => reader.has(getPhotoEntryName(id));
  const missingPhotoIds = requiredIds.filter((id) => !hasPhoto(id));
  const undeclaredCount = missingPhotoIds.filter((id) => !data.missingPhotoIds.has(id)).length;
  if (undeclaredCount > 0) {
    throw new InvalidBackupError('missingPhotos', { total: undeclaredCount });
  }
  return {
    data,
    missingPhotoIds,
    photoIds: requiredIds.filter(hasPhoto),
    readPhoto: (id, photoTask) => reader.read(getPhotoEntryName(id), MAX_PHOTO_SIZE, photoTask),
  };
}

/** Validates the records, and checks that each photo has an entry. Calls `getKey` if encrypted. */
export async function readBackupArchive(
  source: ByteSource,
  getKey: (header: EncryptionHeader) => Promise<BackupKey>,
  task: Task,
): Promise<BackupArchive> {
  if (!(await hasZipSignature(source))) throw new InvalidBackupError('notBackup');
  const entries = await listZipEntries(source, task.createSubtask(0, 0.05));
  const rootDirectory = findDataEntry(entries).name.slice(0, -DATA_ENTRY_NAME.length);
  for (const entry of entries) {
    if (entry.name.startsWith(`${rootDirectory}photos/`)) assertEntrySize(entry, MAX_PHOTO_SIZE);
  }

  const plainReader = createPlainReader(source, entries, rootDirectory);
  const json = await readPlainJson(plainReader, task.createSubtask(0.05, 0.35));
  const header = parseEncryptionHeader(json);
  if (!header) return validateArchive(json, plainReader, task.createSubtask(0.35, 1));

  const reader = createDecryptingReader(plainReader, await getKey(header));
  const decryptedJson = await readEncryptedJson(reader, task.createSubtask(0.35, 0.55));
  return validateArchive(decryptedJson, reader, task.createSubtask(0.55, 1));
}
