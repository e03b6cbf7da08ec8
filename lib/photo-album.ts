import type { PhotoAlbum } from '@/services/ports/photo-album';

// TODO: not built yet.
export function createPhotoAlbum(): PhotoAlbum {
  return {};
}
