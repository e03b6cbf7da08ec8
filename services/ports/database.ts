export type SqlValue = string | number | null;

export interface Connection {
  /** Several statements, without parameters. */
  exec(sql: string): Promise<void>;
  run(sql: string, params?: readonly SqlValue[]): Promise<void>;
  all<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface Database {
  open(): Promise<Connection>;
}
