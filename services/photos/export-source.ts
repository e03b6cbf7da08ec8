import { MAX_PHOTO_SIZE } from '@/domain/backup/format';
import type { Services } from '@/services';
import { NONCE_SIZE, TAG_SIZE } from '@/services/ports/cipher';
import type { Task } from '@/services/task';

import { photoPath } from './paths';

/** Import applies its limit to the zip entry, which encryption enlarges. */
const MAX_EXPORTED_PHOTO_SIZE = MAX_PHOTO_SIZE - NONCE_SIZE - TAG_SIZE;

/** Downloads the photo if only the cloud has it. False when it is unavailable. */
export async function ensurePhotoFile(
  { ports, sync }: Services,
  id: string,
  task: Task,
): Promise<boolean> {
  return (await ports.files.exists(photoPath(id))) || task.waitFor(sync.fetchPhoto(id));
}

/** Null when the photo is unavailable, or is one that a backup import would reject. */
export async function readPhotoBytes(
  services: Services,
  id: string,
  task: Task,
): Promise<Uint8Array | null> {
  if (!(await ensurePhotoFile(services, id, task))) return null;
  // One unreadable file must not prevent every export; it is reported as missing.
  const bytes = await services.ports.files.read(photoPath(id)).catch(() => null);
  return bytes && bytes.length > 0 && bytes.length <= MAX_EXPORTED_PHOTO_SIZE ? bytes : null;
}
