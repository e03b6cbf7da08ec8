import type { Core } from '@/services/core';
import { STEP_SIZE } from '@/services/items/bulk-write';
import type { Transaction } from '@/services/library/transaction';
import {
  filterUnreferencedPhotos,
  listPhotoFileIds,
  listUnreferencedPhotos,
  removeOrphanFiles,
} from '@/services/photos/orphans';
import { refreshRetainedPhotos } from '@/services/recovery/retained-photos';
import { createTask, processInBatches } from '@/services/task';

export async function sweepPhotoRecords({ library, photos }: Core): Promise<void> {
  const candidateIds = await listUnreferencedPhotos(library);

  async function dropUnusedPhotos(tx: Transaction, photoIds: readonly string[]) {
    const unreferencedIds = await filterUnreferencedPhotos(tx, photoIds);
    const unusedIds = unreferencedIds.filter((id) => !photos.isHeld(id));
    await tx.drop('photo', unusedIds);
  }

  await library.writeInSteps(
    (writeStep) =>
      processInBatches(candidateIds, STEP_SIZE, createTask(), (batch) =>
        writeStep((tx) => dropUnusedPhotos(tx, batch)),
      ),
    'upkeep',
  );
}

export async function sweepPhotoFiles(core: Core): Promise<void> {
  const { library, ports } = core;
  const photoIds = new Set([
    ...(await listPhotoFileIds(ports.files, 'photos')),
    ...(await listPhotoFileIds(ports.files, 'thumbnails')),
  ]);
  if (photoIds.size === 0) return;
  const retainedIds = await library.write((tx) => refreshRetainedPhotos(ports, tx), 'upkeep');
  for (const id of retainedIds) photoIds.delete(id);
  await removeOrphanFiles(core, [...photoIds]);
}
