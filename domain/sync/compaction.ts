import { groupBy } from '@/domain/group-by';
import { hasSeenVersion } from '@/domain/records/history';
import { isItem, photoIdsOf } from '@/domain/records/items';
import { isItemKind } from '@/domain/records/kinds';
import type { Tombstone } from '@/domain/records/stamps';

import type { Batch } from './batch';
import { getParentId, parseChange, readChangeHeader, type Change } from './change';
import { isSameVersion, mergeVersions } from './merge';

/**
 * Compaction writes batches of this size, and merges smaller ones. Erasing a record costs every
 * device the download of one, and a new device sends a request for each.
 */
export const COMPACTED_BATCH_BYTES = 32_000;

/** The erasures that the cloud is known to hold. */
export interface Erasures {
  /** By `toRecordKey`. */
  readonly tombstones: ReadonlyMap<string, Tombstone>;
  /** The erased items whose child records may leave the cloud. */
  readonly expiredItemIds: ReadonlySet<string>;
}

interface CompactionPlan {
  /** Must be uploaded before any batch in `replacedRefs` is removed. */
  readonly changes: readonly unknown[];
  readonly replacedRefs: readonly string[];
}

export function toRecordKey({ kind, id }: { kind: string; id: string }): string {
  return `${kind} ${id}`;
}

const getRecordKey = (value: unknown) => toRecordKey(readChangeHeader(value));

/** The changes of `batches`, as one list of versions for each record. */
export function groupVersions(batches: readonly Batch[]): unknown[][] {
  const changes = batches.flatMap((batch) => batch.changes);
  return [...groupBy(changes, getRecordKey).values()];
}

function hasPhotosOf(change: Change, other: Change): boolean {
  const referencedIds = change.record && isItem(change.record) ? photoIdsOf(change.record) : [];
  return (other.photos ?? [])
    .filter(({ id }) => referencedIds.includes(id))
    .every((photo) =>
      change.photos?.some((own) => own.id === photo.id && hasSeenVersion(own, photo)),
    );
}

/** Whether merging `other` into `change` has no effect. */
function isSuperset(change: Change, other: Change): boolean {
  // A superseded item tombstone tells devices to upload the item's child records again.
  if (isItemKind(other.kind) && other.tombstone && !change.tombstone) return false;
  const { merged, conflicts } = mergeVersions(change.kind, [change, other], Infinity);
  return conflicts.length === 0 && isSameVersion(merged, change) && hasPhotosOf(change, other);
}

/**
 * Returns those of one record's `versions` that the cloud can drop. One that this app version
 * cannot validate leaves only with its expired item.
 */
export function findObsoleteVersions(
  versions: readonly unknown[],
  { tombstones, expiredItemIds }: Erasures,
): readonly unknown[] {
  const header = readChangeHeader(versions[0]);
  const parentId = getParentId(header.kind, header.id);
  if (parentId !== null && expiredItemIds.has(parentId)) return versions;
  const tombstone = tombstones.get(toRecordKey(header));
  if (versions.length === 1 && !tombstone) return [];

  const isErased = (change: Change) =>
    tombstone && change.record && isSuperset({ kind: change.kind, tombstone }, change);
  const changes = versions.map(parseChange);
  let retained: Change[] = [];
  for (const change of changes) {
    if (!change || isErased(change)) continue;
    if (retained.some((other) => isSuperset(other, change))) continue;
    retained = [...retained.filter((other) => !isSuperset(change, other)), change];
  }
  return versions.filter((_value, index) => changes[index] && !retained.includes(changes[index]));
}

/** Merges the small ones of `batches`, and rewrites the others without `obsoleteChanges`. */
export function planCompaction(
  batches: readonly Batch[],
  obsoleteChanges: ReadonlySet<unknown>,
): CompactionPlan {
  // The batch with a record's surviving version is rewritten too. Otherwise two concurrent
  // compactions could each drop the duplicate that the other relies on.
  const affectedKeys = new Set([...obsoleteChanges].map(getRecordKey));
  const isSmall = ({ size }: Batch) => size < COMPACTED_BATCH_BYTES;
  const shouldMergeSmall = batches.filter(isSmall).length > 1;
  const replacedBatches = batches.filter(
    (batch) =>
      (isSmall(batch) && shouldMergeSmall) ||
      batch.changes.some((change) => affectedKeys.has(getRecordKey(change))),
  );
  return {
    changes: replacedBatches
      .flatMap((batch) => batch.changes)
      .filter((change) => !obsoleteChanges.has(change)),
    replacedRefs: replacedBatches.map(({ ref }) => ref),
  };
}
