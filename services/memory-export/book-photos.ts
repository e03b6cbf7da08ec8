import type { BookPhoto } from '@/domain/memory-export/book-html';
import type { Services } from '@/services';
import { isDiskFullError } from '@/services/errors';
import { ensurePhotoFile } from '@/services/photos/export-source';
import { photoPath } from '@/services/photos/paths';
import type { FilePath } from '@/services/ports/files';
import type { Task } from '@/services/task';

const JPEG_QUALITY = 0.7;

/** Downscales one photo for inlining. Null when it is unavailable or cannot be decoded. */
export async function loadBookPhoto(
  services: Services,
  id: string,
  maxPixelCount: number,
  task: Task,
): Promise<BookPhoto | null> {
  if (!(await ensurePhotoFile(services, id, task))) return null;
  const { files, pictures, printer } = services.ports;
  const path: FilePath = `scratch/book-${id}.jpg`;
  try {
    const sourceUri = await files.uri(photoPath(id));
    const size = await pictures.writeJpeg(sourceUri, path, {
      maxPixelCount,
      quality: JPEG_QUALITY,
    });
    return { ...size, dataUri: await printer.readJpegDataUri(path) };
  } catch (error) {
    if (isDiskFullError(error)) throw error;
    return null;
  } finally {
    await files.remove(path);
  }
}
