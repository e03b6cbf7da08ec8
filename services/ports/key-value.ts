export interface KeyValue {
  /** Null means that nothing is stored; a store that cannot be read rejects. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}
