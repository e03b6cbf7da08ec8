import { LIMITS } from '@/constants/limits';
import type { IsoDate } from '@/domain/calendar/iso-date';
import { chunks } from '@/domain/chunks';
import { groupBy } from '@/domain/group-by';
import { DEFAULT_ENTRY } from '@/domain/records/defaults';
import type { DatedPhoto } from '@/domain/timeline/photo-groups';
import type { Core } from '@/services/core';
import { isDiskFullError } from '@/services/errors';
import { eraseItems } from '@/services/items/erase';
import type { NewPhoto } from '@/services/photos';
import { removeOrphanFiles } from '@/services/photos/orphans';
import { deletePickedPictures, pickPhotos } from '@/services/photos/pick';
import type { PickedPicture } from '@/services/ports/pictures';
import type { Task } from '@/services/task';

import { createEntryId } from './entries';

export interface StagedPhotos {
  /** Their files are written and held, and their records are not committed. */
  readonly photos: readonly DatedPhoto[];
  readonly unreadablePictures: readonly PickedPicture[];
}

interface StagingResult extends StagedPhotos {
  /** How many pictures were picked beyond `maxCount`. */
  readonly excessCount: number;
}

export interface PhotoDay {
  readonly date: IsoDate;
  readonly photos: readonly NewPhoto[];
}

/** Releases staged photos, and deletes the files of those that no entry uses. */
export function releaseStagedPhotos(core: Core, photoIds: readonly string[]): Promise<void> {
  core.photos.release(photoIds);
  return removeOrphanFiles(core, photoIds);
}

async function stagePictures(
  core: Core,
  pictures: readonly PickedPicture[],
  task: Task,
): Promise<StagedPhotos> {
  const photos: DatedPhoto[] = [];
  const unreadablePictures: PickedPicture[] = [];
  try {
    for (const [index, picture] of pictures.entries()) {
      try {
        photos.push({ photo: await core.photos.copyIn(picture.uri), takenOn: picture.takenOn });
      } catch (error) {
        if (isDiskFullError(error)) throw error;
        unreadablePictures.push(picture);
      }
      await task.reportProgress((index + 1) / pictures.length);
    }
  } catch (error) {
    await releaseStagedPhotos(
      core,
      photos.map(({ photo }) => photo.id),
    );
    throw error;
  }
  return { photos, unreadablePictures };
}

/** Opens the picker, then copies the pictures one at a time. A cancelled `task` leaves no file. */
export async function pickAndStagePhotos(
  core: Core,
  maxCount: number,
  task: Task,
): Promise<StagingResult | 'denied'> {
  const pickerResult = pickPhotos(core, maxCount);
  try {
    const pictures = await task.waitFor(pickerResult);
    if (pictures === 'denied') return pictures;
    const staged = await stagePictures(core, pictures.slice(0, maxCount), task);
    return { ...staged, excessCount: Math.max(0, pictures.length - maxCount) };
  } finally {
    // Not awaited: after a cancellation, the picker may still be downloading originals.
    void pickerResult
      .catch(() => [])
      .then((pictures) => deletePickedPictures(core, pictures === 'denied' ? [] : pictures));
  }
}

/** Adds one entry per date, split where it exceeds the photo limit. Returns the entries' ids. */
export async function addPhotoEntries(
  core: Core,
  timelineId: string,
  days: readonly PhotoDay[],
): Promise<string[]> {
  const parts = splitIntoEntries(days);
  // Ids from the same millisecond are unordered, and a timeline sorts one day's entries by id.
  const ids = parts.map(() => createEntryId(core)).sort();
  const entries = parts.map(({ date, photos }, index) => ({
    ...DEFAULT_ENTRY,
    id: ids[index]!,
    timelineId,
    date,
    photoIds: photos.map(({ id }) => id),
  }));
  const photos = days.flatMap((day) => day.photos);
  await core.library.write(async (tx) => {
    await tx.saveAll('photo', photos);
    await tx.saveAll('entry', entries);
  });
  return ids;
}

export function splitIntoEntries(days: readonly PhotoDay[]): PhotoDay[] {
  return [...groupBy(days, ({ date }) => date)].flatMap(([date, sameDays]) => {
    const dayPhotos = sameDays.flatMap(({ photos }) => photos);
    return chunks(dayPhotos, LIMITS.entryPhotos).map((photos) => ({ date, photos }));
  });
}

/** Erases the entries and their photos, except an entry to which text has been added since. */
export async function undoPhotoEntries(core: Core, entryIds: readonly string[]): Promise<void> {
  const photoIds = await core.library.write(async (tx) => {
    const entries = [...(await tx.getMany('entry', entryIds)).values()].filter(
      ({ text }) => text === '',
    );
    await eraseItems(tx, 'entry', entries);
    return entries.flatMap((entry) => entry.photoIds);
  }, 'undo');
  await removeOrphanFiles(core, photoIds);
}
