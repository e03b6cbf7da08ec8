import { SECOND_MS } from '@/constants/time';
import type { ItemRef } from '@/domain/records/kinds';
import type { Core } from '@/services/core';
import { AppError } from '@/services/errors';
import type { FilePath } from '@/services/ports/files';

import { readCard, requireAccessibleItem, type Card } from './card';

export const CAPTURE_TIMEOUT_MS = 30 * SECOND_MS;
const JPEG_TYPE = { mimeType: 'image/jpeg', uti: 'public.jpeg' };

/** Renders `card` and resolves with a base64-encoded JPEG. */
type CaptureCard = (card: Card) => Promise<string>;

function captureWithTimeout({ ports }: Core, card: Card, captureCard: CaptureCard) {
  return new Promise<string>((resolve, reject) => {
    const rejectCapture = (cause?: unknown) =>
      reject(new AppError('studio.captureFailed', undefined, { cause }));
    const cancelTimeout = ports.clock.after(CAPTURE_TIMEOUT_MS, rejectCapture);
    captureCard(card).then(resolve, rejectCapture).finally(cancelTimeout);
  });
}

async function writeCardImage(core: Core, itemRef: ItemRef, captureCard: CaptureCard) {
  const card = await readCard(core, itemRef);
  const { photo } = card.backdrop;
  if (photo && !(await core.photos.uri(photo.id, 'full')))
    throw new AppError('studio.photoMissing');

  const base64 = await captureWithTimeout(core, card, captureCard);
  // The Archive may have locked during the capture.
  await requireAccessibleItem(core, itemRef);

  const path: FilePath = `scratch/countdown-memory-${core.time.now()}.jpg`;
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  await core.ports.files.write(path, bytes);
  return path;
}

export async function shareCard(
  core: Core,
  itemRef: ItemRef,
  captureCard: CaptureCard,
): Promise<void> {
  // Deleted at the next launch, because the receiving app may read it after `share` resolves.
  const path = await writeCardImage(core, itemRef, captureCard);
  await core.lock.duringSystemPrompt(() => core.ports.sharing.share(path, JPEG_TYPE));
}

export async function saveCard(
  core: Core,
  itemRef: ItemRef,
  captureCard: CaptureCard,
): Promise<'saved' | 'denied'> {
  const { files, photoAlbum } = core.ports;
  const access = await core.lock.duringSystemPrompt(() => photoAlbum.requestAccess());
  if (access === 'denied') return 'denied';

  const path = await writeCardImage(core, itemRef, captureCard);
  try {
    await photoAlbum.saveImage(path);
    return 'saved';
  } finally {
    await files.remove(path);
  }
}
