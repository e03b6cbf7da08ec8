import type { WidgetCover } from '@/domain/widgets/feed';
import type { Core } from '@/services/core';
import { photoPath } from '@/services/photos/paths';
import type { FilePath } from '@/services/ports/files';

const FOLDER = 'widget-covers';

// The iOS extension decodes each image in full, within a memory limit of about 30 MB.
const JPEG_OPTIONS = {
  cover: { maxPixelCount: 560 * 420, quality: 0.75 },
  thumbnail: { maxPixelCount: 120 * 90, quality: 0.75 },
};

type CopySize = keyof typeof JPEG_OPTIONS;

const ACTIVE_COVERS_QUERY = `
  SELECT id, width, height FROM photos
  WHERE id IN (SELECT coverImageId FROM days WHERE state = 'active')`;

function getCopyPath(photoId: string, size: CopySize): FilePath {
  return `${FOLDER}/${photoId}.${size}.jpg`;
}

function readActivePhotos({ library }: Core) {
  return library.all<{ id: string; width: number; height: number }>(ACTIVE_COVERS_QUERY);
}

export async function readActiveCoverIds(core: Core): Promise<string[]> {
  return (await readActivePhotos(core)).map(({ id }) => id);
}

async function ensureCopy({ ports }: Core, source: FilePath, photoId: string, size: CopySize) {
  const { files, pictures } = ports;
  const path = getCopyPath(photoId, size);
  if (!(await files.exists(path))) {
    await pictures.writeJpeg(await files.uri(source), path, JPEG_OPTIONS[size]);
  }
  return files.uri(path);
}

/** Writes the missing copies of the covers in `photoIds`, and returns the covers by photo id. */
export async function prepareCovers(core: Core, photoIds: ReadonlySet<string>) {
  const covers = new Map<string, WidgetCover>();
  if (photoIds.size === 0) return covers;
  const photos = (await readActivePhotos(core)).filter(({ id }) => photoIds.has(id));
  for (const { id, width, height } of photos) {
    try {
      const uri = await ensureCopy(core, photoPath(id), id, 'cover');
      const thumbnailUri = await ensureCopy(core, getCopyPath(id, 'cover'), id, 'thumbnail');
      covers.set(id, { uri, thumbnailUri, aspectRatio: width / height });
    } catch {
      // The photo is not downloaded yet, or unreadable. Its Day shows its colour meanwhile.
    }
  }
  return covers;
}

/** Deletes the copies of every photo that is not the cover of an active Day. */
export async function removeUnusedCovers(core: Core): Promise<void> {
  const { files } = core.ports;
  const fileNames = await files.list(FOLDER);
  if (fileNames.length === 0) return;
  await core.open();
  const usedPaths = new Set(
    (await readActiveCoverIds(core)).flatMap((id) => [
      getCopyPath(id, 'cover'),
      getCopyPath(id, 'thumbnail'),
    ]),
  );
  for (const fileName of fileNames) {
    const path: FilePath = `${FOLDER}/${fileName}`;
    if (!usedPaths.has(path)) await files.remove(path);
  }
}
