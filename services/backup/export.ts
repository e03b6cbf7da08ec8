import { isoInstant } from '@/domain/calendar/local-time';
import type { Services } from '@/services';
import { AppError } from '@/services/errors';
import { removePreviousExports, withExportFile } from '@/services/export-file';
import { readPhotoBytes } from '@/services/photos/export-source';
import type { DirectoryReference } from '@/services/ports/documents';
import type { ByteSink, FilePath } from '@/services/ports/files';
import type { FileType } from '@/services/ports/sharing';
import type { Task } from '@/services/task';
import { createZipWriter, MAX_ENTRY_COUNT, type ZipWriter } from '@/services/zip';

import { runAfterAuthentication } from './authentication';
import { createBackupKey } from './encryption';
import { createEncryptingWriter, createPlainWriter, type BackupEntryWriter } from './entry-writer';
import { createSnapshot, encodeBackupData } from './snapshot';

/** Registered with both platforms in config/backup.js. */
export const BACKUP_FILE_TYPE: FileType = {
  mimeType: 'application/x-daymark',
  uti: 'app.countdownmemory.backup',
};

const FILE_EXTENSION = '.daymark';
/** data.json and, with a password, data.zip.enc. */
const MAX_DATA_ENTRY_COUNT = 2;

export interface ExportResult {
  readonly exportedAt: string;
  readonly missingPhotoCount: number;
  readonly invalidRecordCount: number;
}

/** Returns the ids of the photos that could not be added. */
async function addPhotos(
  services: Services,
  writer: BackupEntryWriter,
  ids: readonly string[],
  task: Task,
) {
  const missingIds: string[] = [];
  for (const [index, id] of ids.entries()) {
    const step = task.createStep(index, ids.length);
    const bytes = await readPhotoBytes(services, id, step);
    if (bytes) await writer.addPhoto(id, bytes, step);
    else missingIds.push(id);
    await step.reportProgress(1);
  }
  return missingIds;
}

/** Returns the counts of what was omitted. */
async function writeArchive(
  services: Services,
  path: FilePath,
  createWriter: (zip: ZipWriter) => BackupEntryWriter,
  task: Task,
) {
  const snapshot = await createSnapshot(services, task.createSubtask(0, 0.3));
  const { photoIds, invalidRecordCount } = snapshot;
  let sink: ByteSink | undefined;
  try {
    if (photoIds.length + MAX_DATA_ENTRY_COUNT > MAX_ENTRY_COUNT) {
      throw new AppError('backup.export.tooManyPhotos', { limit: MAX_ENTRY_COUNT });
    }
    sink = await services.ports.files.openSink(path);
    const zip = createZipWriter(sink);
    const writer = createWriter(zip);
    const missingIds = await addPhotos(services, writer, photoIds, task.createSubtask(0.3, 0.9));
    // Written last, because it lists the missing photos.
    const data = encodeBackupData(services, snapshot, missingIds);
    await writer.addData(data, task.createSubtask(0.9, 1));
    await zip.writeDirectory();
    return { missingPhotoCount: missingIds.length, invalidRecordCount };
  } finally {
    snapshot.releasePhotos();
    await sink?.close();
  }
}

async function writeEncryptedArchive(
  services: Services,
  path: FilePath,
  password: string,
  task: Task,
) {
  const key = await createBackupKey(services.ports, password, task.createSubtask(0, 0.4));
  const createWriter = (zip: ZipWriter) => createEncryptingWriter(zip, key);
  return writeArchive(services, path, createWriter, task.createSubtask(0.4, 1));
}

async function exportArchive(
  services: Services,
  task: Task,
  password: string | undefined,
  deliverFile: (path: FilePath) => Promise<void>,
): Promise<ExportResult> {
  const exportedAt = isoInstant(services.time.now());
  await removePreviousExports(services.ports.files, FILE_EXTENSION);
  return withExportFile(services, { extension: FILE_EXTENSION }, async (path) => {
    const omittedCounts =
      password === undefined
        ? await writeArchive(services, path, createPlainWriter, task)
        : await writeEncryptedArchive(services, path, password, task);
    await deliverFile(path);
    return { exportedAt, ...omittedCounts };
  });
}

/** Writes a backup of the whole library to `directory`, encrypted if `password` is given. */
export function saveBackup(
  services: Services,
  directory: DirectoryReference,
  task: Task,
  password?: string,
): Promise<ExportResult> {
  const moveFile = (path: FilePath) => services.ports.documents.moveToDirectory(path, directory);
  return runAfterAuthentication(services, () => exportArchive(services, task, password, moveFile));
}

function writeAndShare(services: Services, task: Task, password?: string): Promise<ExportResult> {
  const { ports, lock } = services;
  const grant = lock.createGrant();

  function shareFile(path: FilePath) {
    const openSheet = () =>
      lock.duringSystemPrompt(() => ports.sharing.share(path, BACKUP_FILE_TYPE));
    return runAfterAuthentication(services, openSheet, grant);
  }

  return exportArchive(services, task, password, shareFile);
}

/** Opens the share sheet with a backup. Also resolves if the user dismisses the sheet. */
export function shareBackup(
  services: Services,
  task: Task,
  password?: string,
): Promise<ExportResult> {
  return runAfterAuthentication(services, () => writeAndShare(services, task, password));
}
