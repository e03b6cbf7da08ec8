import type { FilePath } from './files';

/** The system's photo library, with write-only access. */
export interface PhotoAlbum {
  /** Shows the system prompt if the user has not decided yet. */
  requestAccess(): Promise<'granted' | 'denied'>;
  /** Copies the image at `path`. Rejects without access. */
  saveImage(path: FilePath): Promise<void>;
}
