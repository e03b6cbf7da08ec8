import type { Core } from '@/services/core';
import { listUnreferencedPhotos, removeOrphanFiles } from '@/services/photos/orphans';

export function sweepPhotoRecords({ library, photos }: Core): Promise<void> {
  return library.write(async (tx) => {
    const unreferencedIds = await listUnreferencedPhotos(tx);
    const unusedIds = unreferencedIds.filter((id) => !photos.isHeld(id));
    await tx.drop('photo', unusedIds);
  }, 'upkeep');
}

export async function sweepPhotoFiles(core: Core): Promise<void> {
  const { files } = core.ports;
  const fileNames = new Set([...(await files.list('photos')), ...(await files.list('thumbnails'))]);
  const photoIds = [...fileNames].map((fileName) => fileName.replace(/\.jpg$/, ''));
  await removeOrphanFiles(core, photoIds);
}
