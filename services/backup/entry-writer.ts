import { DATA_ARCHIVE_NAME, getEncryptedEntryName } from '@/domain/backup/encryption';
import { DATA_ENTRY_NAME, FORMAT_NAME, getPhotoEntryName } from '@/domain/backup/format';
import { RECORD_VERSION } from '@/domain/records/upgrade';
import type { Task } from '@/services/task';
import { zipSingleEntry, type ZipWriter } from '@/services/zip';

import type { BackupKey } from './encryption';

export interface BackupEntryWriter {
  addPhoto(id: string, jpeg: Uint8Array, task: Task): Promise<void>;
  addData(json: Uint8Array, task: Task): Promise<void>;
}

export function createPlainWriter(zip: ZipWriter): BackupEntryWriter {
  return {
    addPhoto: (id, jpeg, task) => zip.addEntry(getPhotoEntryName(id), jpeg, 'STORE', task),
    addData: (json, task) => zip.addEntry(DATA_ENTRY_NAME, json, 'DEFLATE', task),
  };
}

export function createEncryptingWriter(zip: ZipWriter, key: BackupKey): BackupEntryWriter {
  async function addEncryptedEntry(name: string, content: Uint8Array, task: Task) {
    const sealedData = await key.encryptEntry(name, content);
    await zip.addEntry(getEncryptedEntryName(name), sealedData, 'STORE', task);
  }

  return {
    addPhoto: (id, jpeg, task) => addEncryptedEntry(getPhotoEntryName(id), jpeg, task),
    async addData(json, task) {
      const archive = await zipSingleEntry(DATA_ENTRY_NAME, json, task);
      await addEncryptedEntry(DATA_ARCHIVE_NAME, archive, task);
      // In data.json, so that version 1 of the app reads `version` and asks for an update.
      const header = JSON.stringify({
        format: FORMAT_NAME,
        version: RECORD_VERSION,
        encryption: key.header,
      });
      await zip.addEntry(DATA_ENTRY_NAME, new TextEncoder().encode(header), 'STORE', task);
    },
  };
}
