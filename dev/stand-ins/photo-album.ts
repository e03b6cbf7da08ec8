import type { PhotoAlbum } from '@/services/ports/photo-album';

import type { Basics } from './basics';

// TODO: not built yet.
export function createDevPhotoAlbum(_: Basics): PhotoAlbum {
  return {};
}
