import type { Stop } from './clock';
import type { ByteSource, FilePath } from './files';

/** A file outside the app that has not been read yet. */
export interface DocumentReference {
  readonly uri: string;
  /** For display only: a content provider may give a name without an extension. */
  readonly name: string;
}

/** A directory outside the app, to which the user has granted write access. */
export interface DirectoryReference {
  readonly uri: string;
}

export interface Documents {
  /** Shows the system's file picker. Resolves to null when the user cancels. */
  pick(): Promise<DocumentReference | null>;
  /** May copy the file first, which is slow. Closing the source deletes the copy. Call it once. */
  open(document: DocumentReference): Promise<ByteSource>;
  /** Shows the system's directory picker. Resolves to null when the user cancels. */
  pickDirectory(): Promise<DirectoryReference | null>;
  /** Keeps the file's name, and rejects if `directory` already has a file with that name. */
  moveToDirectory(path: FilePath, directory: DirectoryReference): Promise<void>;
  /** Reports each file that another app opens with this one, including one that launched it. */
  onIncoming(listener: (document: DocumentReference) => void): Stop;
}
