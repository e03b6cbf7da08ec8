import { chunks } from '@/domain/chunks';
import type { Core } from '@/services/core';
import type { Reader } from '@/services/library/reader';
import type { Files } from '@/services/ports/files';
import { yieldToScreen } from '@/services/time';

import { photoPath } from './paths';

const REMOVAL_BATCH_SIZE = 50;

const GIVEN_IDS = 'SELECT value AS id FROM json_each(?)';
const RECORDED_IDS = 'SELECT id FROM photos';
const EXCEPT_REFERENCED_IDS = `
  EXCEPT SELECT photoId FROM photo_references
  EXCEPT SELECT value FROM drafts, json_each(iif(json_valid(photoIds), photoIds, '[]'))`;

async function selectIds(reader: Reader, query: string, givenIds?: readonly string[]) {
  if (givenIds?.length === 0) return [];
  const rows = await reader.all<{ id: string }>(query, givenIds && [JSON.stringify(givenIds)]);
  return rows.map(({ id }) => id);
}

export async function listPhotoFileIds(files: Files, folder: 'photos' | 'thumbnails') {
  return (await files.list(folder)).map((fileName) => fileName.replace(/\.jpg$/, ''));
}

/** Those of `photoIds` that no item or draft refers to. */
export function filterUnreferencedPhotos(reader: Reader, photoIds: readonly string[]) {
  return selectIds(reader, `${GIVEN_IDS} ${EXCEPT_REFERENCED_IDS}`, photoIds);
}

/** The ids of the photo records that no item or draft refers to. */
export function listUnreferencedPhotos(reader: Reader) {
  return selectIds(reader, `${RECORDED_IDS} ${EXCEPT_REFERENCED_IDS}`);
}

/** Deletes the files of those `photoIds` that have no record, no reference and no hold. */
export async function removeOrphanFiles(core: Core, photoIds: readonly string[]): Promise<void> {
  const { library, photos, ports } = core;
  const unrecordedQuery = `${GIVEN_IDS} EXCEPT ${RECORDED_IDS}`;
  const orphanQuery = `${unrecordedQuery} ${EXCEPT_REFERENCED_IDS}`;
  const candidateIds = await selectIds(library, unrecordedQuery, photoIds);
  for (const batch of chunks(candidateIds, REMOVAL_BATCH_SIZE)) {
    // Inside the queue, no write can add a reference between the check and the removal.
    await library.read(async (reader) => {
      const paths = (await selectIds(reader, orphanQuery, batch))
        .filter((id) => !photos.isHeld(id))
        .flatMap((id) => [photoPath(id, 'full'), photoPath(id, 'thumbnail')]);
      await Promise.all(paths.map((path) => ports.files.remove(path)));
    });
    await yieldToScreen();
  }
}
