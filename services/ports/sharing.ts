import type { FilePath } from './files';

export interface FileType {
  readonly mimeType: string;
  /** Apple's uniform type identifier. */
  readonly uti: string;
}

export interface Sharing {
  /** Opens the share sheet. Neither platform tells whether the owner went through with it. */
  share(path: FilePath, type: FileType): Promise<void>;
}
