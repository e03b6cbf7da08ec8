import type { FilePath } from '@/services/ports/files';

export type PhotoSize = 'full' | 'thumbnail';

export function photoFileName(id: string): string {
  return `${id}.jpg`;
}

export function photoPath(id: string, size: PhotoSize = 'full'): FilePath {
  return `${size === 'full' ? 'photos' : 'thumbnails'}/${photoFileName(id)}`;
}
