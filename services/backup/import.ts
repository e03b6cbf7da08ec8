import type { EncryptionHeader } from '@/domain/backup/encryption';
import type { BackupData } from '@/domain/backup/format';
import type { Services } from '@/services';
import { readDocument } from '@/services/documents';
import type { DocumentReference } from '@/services/ports/documents';
import type { ByteSource } from '@/services/ports/files';
import type { Task } from '@/services/task';

import { runAfterAuthentication } from './authentication';
import { recoverBackupKey, type BackupKey } from './encryption';
import { applyPendingSettings, journalSettings } from './imported-settings';
import {
  createChangeCounts,
  mergeRecords,
  prepareMerge,
  previewMerge,
  type MergePreview,
} from './merge-records';
import { createPhotoStaging, type PhotoStaging } from './photo-staging';
import { readBackupArchive, type BackupArchive } from './read-archive';

export interface ImportSummary extends MergePreview {
  readonly exportedAt: string | null;
  readonly missingPhotoCount: number;
  readonly enablesArchiveLock: boolean;
}

/** A fully validated backup that has changed nothing yet. Call either method, once. */
export interface PreparedImport {
  readonly summary: ImportSummary;
  /** Imports everything or, if it rejects, nothing. Authenticates again after a relock. */
  commit(task: Task): Promise<void>;
  discard(): Promise<void>;
}

/** Asks for passwords until `tryPassword` returns a key, or rejects with a CancellationError. */
export type PasswordPrompt = (
  tryPassword: (password: string, task: Task) => Promise<BackupKey | null>,
) => Promise<BackupKey>;

async function stagePhotos(archive: BackupArchive, staging: PhotoStaging, task: Task) {
  const photoCounts = createChangeCounts();
  for (const [index, id] of archive.photoIds.entries()) {
    const bytes = await archive.readPhoto(id, task.createStep(index, archive.photoIds.length));
    photoCounts[await staging.stagePhoto(id, bytes)]++;
  }
  return photoCounts;
}

async function commitImport(
  services: Services,
  data: BackupData,
  staging: PhotoStaging,
  task: Task,
) {
  const { library, lock, settings, events } = services;
  await staging.installNewPhotos(task.createSubtask(0, 0.3).reportProgress);
  // The preview's plan is not reused, because the library can change while the preview is open.
  const preparedMerge = await prepareMerge(library, data, task.createSubtask(0.3, 0.45));
  await library.write(async (tx) => {
    await mergeRecords(tx, data, task.createSubtask(0.45, 1), preparedMerge);
    await journalSettings(tx, data.settings, settings.current());
  }, 'import');

  // The import has committed, so nothing below may reject.
  await lock.refresh();
  await applyPendingSettings(services);
  await staging
    .finishInstallation()
    .catch((error: unknown) =>
      events.emit('problem', { title: 'backup.import.photosFailed', error }),
    );
}

/** Validates the whole of `document` and compares it with the library. */
export function prepareImport(
  services: Services,
  document: DocumentReference,
  task: Task,
  promptForPassword: PasswordPrompt,
): Promise<PreparedImport> {
  const { library, lock, settings, sync } = services;
  const staging = createPhotoStaging(services);

  function getKey(header: EncryptionHeader): Promise<BackupKey> {
    const tryPassword = (password: string, keyTask: Task) =>
      recoverBackupKey(services.ports.cipher, password, header, keyTask);
    return task.waitFor(promptForPassword(tryPassword));
  }

  async function inspectSource(source: ByteSource): Promise<PreparedImport> {
    const grant = lock.createGrant();
    const archive = await readBackupArchive(source, getKey, task.createSubtask(0, 0.25));
    const { data } = archive;
    const photoCounts = await stagePhotos(archive, staging, task.createSubtask(0.25, 0.95));
    // Replacements must be stamped later than whatever the cloud holds.
    await task.waitFor(sync.pullNow());
    const preview = await previewMerge(library, data, task.createSubtask(0.95, 1));
    return {
      summary: {
        ...preview,
        counts: { ...preview.counts, photo: photoCounts },
        exportedAt: data.exportedAt,
        missingPhotoCount: archive.missingPhotoIds.length,
        enablesArchiveLock: data.settings.archiveLock === true && !settings.current().archiveLock,
      },
      commit: (commitTask) =>
        runAfterAuthentication(
          services,
          () => commitImport(services, data, staging, commitTask),
          grant,
        ).finally(staging.dispose),
      discard: staging.dispose,
    };
  }

  // Opened before the prompt, so that the system's copy is deleted even if the user cancels it.
  return readDocument(services, document, task, (source) =>
    runAfterAuthentication(services, () => inspectSource(source)),
  ).catch(async (error: unknown) => {
    await staging.dispose();
    throw error;
  });
}
