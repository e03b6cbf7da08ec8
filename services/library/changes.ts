import type { Kind, RecordOf } from '@/domain/records/kinds';

/**
 * Who caused a write. Guards check every origin except `sync` and `upkeep`. `cascade` is the
 * owner's deletion of a timeline or category, with its effects on the items in it.
 */
export type Origin = 'owner' | 'cascade' | 'undo' | 'import' | 'sync' | 'upkeep';

export interface ChangeSet {
  readonly origin: Origin;
  /** Each changed record by its id, or null where it is gone. See also `listsAllCheckIns`. */
  readonly records: { [K in Kind]?: Map<string, RecordOf<K> | null> };
}

/** A large backup has too many check-ins to keep in memory a second time. */
export const MAX_LISTED_CHECK_INS = 10_000;

/** False once the map of check-ins is full; a listener must then read them from the library. */
export function listsAllCheckIns({ records }: ChangeSet): boolean {
  return (records.checkIn?.size ?? 0) < MAX_LISTED_CHECK_INS;
}

export function recordChange<K extends Kind>(
  changes: ChangeSet,
  kind: K,
  id: string,
  record: RecordOf<K> | null,
): void {
  const recordsByKind: Partial<Record<Kind, Map<string, unknown>>> = changes.records;
  const recordsById = (recordsByKind[kind] ??= new Map());
  const isListed = kind !== 'checkIn' || listsAllCheckIns(changes) || recordsById.has(id);
  if (isListed) recordsById.set(id, record);
}

export function touches(changes: ChangeSet, kinds: readonly Kind[]): boolean {
  return kinds.some((kind) => kind in changes.records);
}

export function countChanges({ records }: ChangeSet, kinds: readonly Kind[]): number {
  return kinds.reduce((total, kind) => total + (records[kind]?.size ?? 0), 0);
}
