import { DATA_ENTRY_NAME, getPhotoEntryName, MAX_PHOTO_SIZE } from '@/domain/backup/format';
import { isoInstant, localTime } from '@/domain/calendar/local-time';
import type { Services } from '@/services';
import { AppError } from '@/services/errors';
import { photoPath } from '@/services/photos/paths';
import type { DirectoryReference } from '@/services/ports/documents';
import type { FilePath, Files } from '@/services/ports/files';
import type { FileType } from '@/services/ports/sharing';
import type { Task } from '@/services/task';
import { createZipWriter, MAX_ENTRY_COUNT, type ZipWriter } from '@/services/zip';

import { runAfterAuthentication } from './authentication';
import { createSnapshot, encodeBackupData } from './snapshot';

/** Registered with both platforms in config/backup.js. */
export const BACKUP_FILE_TYPE: FileType = {
  mimeType: 'application/x-daymark',
  uti: 'app.countdownmemory.backup',
};

const FILE_EXTENSION = '.daymark';

export interface ExportResult {
  readonly exportedAt: string;
  readonly missingPhotoCount: number;
  readonly invalidRecordCount: number;
}

/** Null when the photo is unavailable, or is one that import would reject. */
async function readPhoto({ ports, sync }: Services, id: string, task: Task) {
  const path = photoPath(id);
  if (!(await ports.files.exists(path)) && !(await task.waitFor(sync.fetchPhoto(id)))) return null;
  // One unreadable file must not prevent every backup; it is reported as missing.
  const bytes = await ports.files.read(path).catch(() => null);
  return bytes && bytes.length > 0 && bytes.length <= MAX_PHOTO_SIZE ? bytes : null;
}

/** Returns the ids of the photos that could not be added. */
async function addPhotos(
  services: Services,
  writer: ZipWriter,
  ids: readonly string[],
  task: Task,
) {
  const missingIds: string[] = [];
  for (const [index, id] of ids.entries()) {
    const step = task.createStep(index, ids.length);
    const bytes = await readPhoto(services, id, step);
    if (bytes) await writer.addEntry(getPhotoEntryName(id), bytes, 'STORE', step);
    else missingIds.push(id);
    await step.reportProgress(1);
  }
  return missingIds;
}

/** Returns the counts of what was omitted. */
async function writeArchive(services: Services, path: FilePath, task: Task) {
  const snapshot = await createSnapshot(services, task.createSubtask(0, 0.1));
  const { photoIds, invalidRecordCount } = snapshot;
  if (photoIds.length + 1 > MAX_ENTRY_COUNT) {
    throw new AppError('backup.export.tooManyPhotos', { limit: MAX_ENTRY_COUNT });
  }

  const sink = await services.ports.files.openSink(path);
  const releasePhotos = services.photos.hold(photoIds);
  try {
    const writer = createZipWriter(sink);
    const missingIds = await addPhotos(services, writer, photoIds, task.createSubtask(0.1, 0.9));
    // Written last, because it lists the missing photos.
    const data = encodeBackupData(services, snapshot, missingIds);
    await writer.addEntry(DATA_ENTRY_NAME, data, 'DEFLATE', task.createSubtask(0.9, 1));
    await writer.writeDirectory();
    return { missingPhotoCount: missingIds.length, invalidRecordCount };
  } finally {
    releasePhotos();
    await sink.close();
  }
}

// On Android the receiving app may still be reading after the share sheet has closed, so a shared
// file is kept until the next export or launch.
async function removePreviousExports(files: Files): Promise<void> {
  for (const name of await files.list('scratch')) {
    if (name.endsWith(FILE_EXTENSION)) await files.remove(`scratch/${name}`);
  }
}

async function exportArchive(
  services: Services,
  task: Task,
  deliverFile: (path: FilePath) => Promise<void>,
): Promise<ExportResult> {
  const { files } = services.ports;
  const startedAt = services.time.now();
  const { date, time } = localTime(startedAt, services.time.zone);
  // The time keeps the name distinct from earlier backups in the same directory.
  const path: FilePath = `scratch/Countdown-Memory-${date}-${time.replaceAll(':', '')}${FILE_EXTENSION}`;
  try {
    await removePreviousExports(files);
    const omittedCounts = await writeArchive(services, path, task);
    await deliverFile(path);
    return { exportedAt: isoInstant(startedAt), ...omittedCounts };
  } catch (error) {
    await files.remove(path);
    throw error;
  }
}

/** Writes a backup of the whole library to `directory`. */
export function saveBackup(
  services: Services,
  directory: DirectoryReference,
  task: Task,
): Promise<ExportResult> {
  const moveFile = (path: FilePath) => services.ports.documents.moveToDirectory(path, directory);
  return runAfterAuthentication(services, () => exportArchive(services, task, moveFile));
}

function writeAndShare(services: Services, task: Task): Promise<ExportResult> {
  const { ports, lock } = services;
  const grant = lock.createGrant();

  function shareFile(path: FilePath) {
    const openSheet = () =>
      lock.duringSystemPrompt(() => ports.sharing.share(path, BACKUP_FILE_TYPE));
    return runAfterAuthentication(services, openSheet, grant);
  }

  return exportArchive(services, task, shareFile);
}

/** Opens the share sheet with a backup. Also resolves if the user dismisses the sheet. */
export function shareBackup(services: Services, task: Task): Promise<ExportResult> {
  return runAfterAuthentication(services, () => writeAndShare(services, task));
}
