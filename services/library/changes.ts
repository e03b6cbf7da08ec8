import type { Kind, RecordOf } from '@/domain/records/kinds';

/** Who caused a write. Guards check every origin except `sync` and `upkeep`. */
export type Origin = 'owner' | 'undo' | 'import' | 'sync' | 'upkeep';

export interface ChangeSet {
  readonly origin: Origin;
  /** Each changed record by its id, or null where it is gone. */
  readonly records: { [K in Kind]?: Map<string, RecordOf<K> | null> };
}

export function touches(changes: ChangeSet, kinds: readonly Kind[]): boolean {
  return kinds.some((kind) => kind in changes.records);
}
