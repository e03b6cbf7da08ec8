import type { Core } from '@/services/core';
import {
  listPhotoFileIds,
  listUnreferencedPhotos,
  removeOrphanFiles,
} from '@/services/photos/orphans';
import { refreshRetainedPhotos } from '@/services/recovery/retained-photos';

export function sweepPhotoRecords({ library, photos }: Core): Promise<void> {
  return library.write(async (tx) => {
    const unreferencedIds = await listUnreferencedPhotos(tx);
    const unusedIds = unreferencedIds.filter((id) => !photos.isHeld(id));
    await tx.drop('photo', unusedIds);
  }, 'upkeep');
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
