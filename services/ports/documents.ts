import type { ByteSource } from './files';

export interface IncomingFile extends ByteSource {
  readonly name: string;
}

export interface Documents {
  /** Null when the owner cancels. Closing the file removes any copy made of it. */
  pick(): Promise<IncomingFile | null>;
}
