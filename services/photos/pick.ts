import type { Core } from '@/services/core';
import type { PickedPicture } from '@/services/ports/pictures';

import type { NewPhoto } from './index';

interface PickOutcome {
  /** How many more were chosen than there was room for. */
  readonly leftOut: number;
  /** Why each of the pictures that could not be copied failed. */
  readonly failures: readonly unknown[];
}

/** A copy that cannot be deleted stays in the cache directory, which the system purges. */
export async function deletePickedPictures({ ports }: Core, pictures: readonly PickedPicture[]) {
  await Promise.allSettled(pictures.map(({ uri }) => ports.pictures.deletePicked(uri)));
}

/** Hands over each photo as soon as it is copied, so one bad picture loses no other. */
export async function copyPictures(
  core: Core,
  pictures: readonly PickedPicture[],
  maxCount: number,
  onPhoto: (photo: NewPhoto, source: PickedPicture) => void,
): Promise<PickOutcome> {
  const failures: unknown[] = [];
  for (const picture of pictures.slice(0, maxCount)) {
    await core.photos.copyIn(picture.uri).then(
      (photo) => onPhoto(photo, picture),
      (error: unknown) => failures.push(error),
    );
  }
  await deletePickedPictures(core, pictures);
  return { leftOut: Math.max(0, pictures.length - maxCount), failures };
}

export function pickPhotos({ ports, lock }: Core, maxCount: number) {
  return lock.duringSystemPrompt(() => ports.pictures.pick(maxCount));
}
