import { MAX_PHOTO_SIZE } from '@/domain/backup/format';
import type { Core } from '@/services/core';
import { isDiskFullError } from '@/services/errors';
import type { NewPhoto } from '@/services/photos';
import type { ByteSource, FilePath } from '@/services/ports/files';
import { CancellationError, type Task } from '@/services/task';
import { readZipEntry, type ZipEntry } from '@/services/zip';

export interface PhotoCopy {
  readonly id: string;
  readonly source: ByteSource;
  readonly zipEntry: ZipEntry;
}

/** Returns null when the entry is damaged, too large or not a decodable image. */
async function copyPhoto(core: Core, { id, source, zipEntry }: PhotoCopy, task: Task) {
  const { files } = core.ports;
  const temporaryPath: FilePath = `scratch/import-${id}`;
  try {
    await files.write(temporaryPath, await readZipEntry(source, zipEntry, MAX_PHOTO_SIZE, task));
    return await core.photos.copyIn(await files.uri(temporaryPath), id);
  } catch (error) {
    if (error instanceof CancellationError || isDiskFullError(error)) throw error;
    return null;
  } finally {
    await files.remove(temporaryPath);
  }
}

/** Copies photos out of the zip one at a time. Returns the readable ones by zip path. */
export async function copyPhotos(
  core: Core,
  copies: readonly PhotoCopy[],
  task: Task,
): Promise<Map<string, NewPhoto>> {
  const photoByPath = new Map<string, NewPhoto>();
  for (const [index, copy] of copies.entries()) {
    const photoTask = task.createStep(index, copies.length);
    const photo = await copyPhoto(core, copy, photoTask);
    if (photo) photoByPath.set(copy.zipEntry.name, photo);
    await photoTask.reportProgress(1);
  }
  return photoByPath;
}
