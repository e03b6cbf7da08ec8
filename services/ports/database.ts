export type SqlValue = string | number | null;

export interface Connection {
  /** Several statements, without parameters. */
  exec(sql: string): Promise<void>;
  run(sql: string, params?: readonly SqlValue[]): Promise<void>;
  all<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/**
 * `unverified` becomes the next `snapshot`, and `replacement` the next `library`. `export` exists
 * while a backup is made from it.
 */
export type DatabaseFile =
  'library' | 'snapshot' | 'unverified' | 'replacement' | 'damaged' | 'export';

export interface Database {
  /** Creates `file` if it is missing. The default is the library. */
  open(file?: DatabaseFile): Promise<Connection>;
  exists(file: DatabaseFile): Promise<boolean>;
  /** Replaces `to` with a consistent copy that has no free pages. `from` may be in use. */
  copy(from: DatabaseFile, to: DatabaseFile): Promise<void>;
  /** Replaces `to`. Both files must be closed. */
  move(from: DatabaseFile, to: DatabaseFile): Promise<void>;
  /** A missing file is no error. */
  remove(file: DatabaseFile): Promise<void>;
}
