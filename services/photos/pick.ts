import type { Core } from '@/services/core';

import type { NewPhoto } from './index';

interface PickOutcome {
  /** How many more were chosen than there was room for. */
  readonly leftOut: number;
  /** Why each of the pictures that could not be copied failed. */
  readonly failures: readonly unknown[];
}

/** Hands over each photo as soon as it is copied, so one bad picture loses no other. */
export async function copyPictures(
  { photos, ports }: Core,
  uris: readonly string[],
  maxCount: number,
  onPhoto: (photo: NewPhoto) => void,
): Promise<PickOutcome> {
  const failures: unknown[] = [];
  for (const uri of uris.slice(0, maxCount)) {
    await photos.copyIn(uri).then(onPhoto, (error: unknown) => failures.push(error));
  }
  // A copy that cannot be deleted stays in the cache directory, which the system purges.
  await Promise.allSettled(uris.map((uri) => ports.pictures.deletePicked(uri)));
  return { leftOut: Math.max(0, uris.length - maxCount), failures };
}

export function pickPhotos({ ports, lock }: Core, maxCount: number) {
  return lock.duringSystemPrompt(() => ports.pictures.pick(maxCount));
}
