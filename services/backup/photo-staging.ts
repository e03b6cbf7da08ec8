import type { Core } from '@/services/core';
import { photoPath } from '@/services/photos/paths';
import type { FilePath } from '@/services/ports/files';

/**
 * Keeps a backup's photos in `scratch` until the import commits. If the app is killed, the next
 * launch empties `scratch` and sweeps any installed file that has no record.
 */
export interface PhotoStaging {
  /** Stages the photo unless an identical file is already stored. */
  stagePhoto(id: string, bytes: Uint8Array): Promise<'added' | 'replaced' | 'unchanged'>;
  /** Call before the records commit. Installs only photos that have no stored file. */
  installNewPhotos(reportProgress: (fraction: number) => Promise<void>): Promise<void>;
  /** Call after the records commit: overwriting a stored file cannot be undone. */
  finishInstallation(): Promise<void>;
  /** Deletes whatever has not been committed. */
  dispose(): Promise<void>;
}

function hasSameBytes(first: Uint8Array, second: Uint8Array): boolean {
  if (first.length !== second.length) return false;
  for (let index = 0; index < first.length; index++) {
    if (first[index] !== second[index]) return false;
  }
  return true;
}

export function createPhotoStaging({ ports, photos, events }: Core): PhotoStaging {
  const { files, device } = ports;
  const stagingId = device.randomId();
  const heldIds: string[] = [];
  const stagedIds = new Set<string>();
  const uncommittedIds: string[] = [];

  const getStagedPath = (id: string): FilePath => `scratch/import-${stagingId}-${id}`;

  async function installPhoto(id: string): Promise<void> {
    await files.move(getStagedPath(id), photoPath(id));
    stagedIds.delete(id);
  }

  return {
    async stagePhoto(id, bytes) {
      photos.hold([id]);
      heldIds.push(id);
      const isStored = await files.exists(photoPath(id));
      if (isStored && hasSameBytes(await files.read(photoPath(id)), bytes)) return 'unchanged';
      stagedIds.add(id);
      await files.write(getStagedPath(id), bytes);
      return isStored ? 'replaced' : 'added';
    },

    async installNewPhotos(reportProgress) {
      const ids = [...stagedIds];
      for (const [index, id] of ids.entries()) {
        await reportProgress(index / ids.length);
        if (await files.exists(photoPath(id))) continue;
        uncommittedIds.push(id);
        await installPhoto(id);
      }
    },

    async finishInstallation() {
      for (const id of uncommittedIds.splice(0)) events.emit('photoArrived', id);
      for (const id of [...stagedIds]) {
        await files.remove(photoPath(id, 'thumbnail'));
        await installPhoto(id);
        events.emit('photoArrived', id);
      }
    },

    async dispose() {
      const paths = [
        ...[...stagedIds].map(getStagedPath),
        ...uncommittedIds.splice(0).map((id) => photoPath(id)),
      ];
      stagedIds.clear();
      try {
        for (const path of paths) await files.remove(path);
      } catch (error) {
        events.emit('problem', { title: 'backup.cleanupFailed', error });
      }
      photos.release(heldIds.splice(0));
    },
  };
}
