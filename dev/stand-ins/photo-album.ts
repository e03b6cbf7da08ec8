import type { PhotoAlbum } from '@/services/ports/photo-album';

import type { Basics } from './basics';
import { photoAccess } from './pictures';
import { download } from './sharing';

/** Saves an image as a download. The developer panel's "Photo access" grants or denies access. */
export function createDevPhotoAlbum({ files }: Basics): PhotoAlbum {
  return {
    requestAccess: async () => photoAccess.get(),
    saveImage: (path) => download(files, path),
  };
}
