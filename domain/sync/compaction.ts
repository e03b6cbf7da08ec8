import { groupBy } from '@/domain/group-by';
import { hasSeenVersion } from '@/domain/records/history';
import { isItem, photoIdsOf } from '@/domain/records/items';
import { isItemKind } from '@/domain/records/kinds';

import { getParentId, parseChange, readChangeHeader, type Change } from './change';
import { isSameVersion, mergeVersions } from './merge';

export interface StoredBatch {
  readonly ref: string;
  readonly isSmall: boolean;
  readonly changes: readonly unknown[];
}

interface CompactionPlan {
  /** Must be uploaded before any batch in `replacedRefs` is removed. */
  readonly changes: readonly unknown[];
  readonly replacedRefs: readonly string[];
}

function getRecordKey(value: unknown): string {
  const { kind, id } = readChangeHeader(value);
  return `${kind} ${id}`;
}

/** Whether `changes` hold a version of a record in `ids`, or of one of its child records. */
export function hasAnyRecord(changes: readonly unknown[], ids: ReadonlySet<string>): boolean {
  return changes.map(readChangeHeader).some(({ kind, id }) => ids.has(getParentId(kind, id) ?? id));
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

/** Changes that this app version cannot validate are never obsolete. */
function findObsoleteVersions(values: readonly unknown[]): unknown[] {
  if (values.length === 1) return [];
  const changes = values.map(parseChange);
  let retained: Change[] = [];
  for (const change of changes) {
    if (!change || retained.some((other) => isSuperset(other, change))) continue;
    retained = [...retained.filter((other) => !isSuperset(change, other)), change];
  }
  return values.filter((_value, index) => changes[index] && !retained.includes(changes[index]));
}

/** Rechecks `expiredIds` against `changes`, which can hold a restore that the caller has not pulled. */
function findExpiredChildren(changes: readonly unknown[], expiredIds: ReadonlySet<string>) {
  const itemChanges = changes.filter((change) => {
    const { kind, id } = readChangeHeader(change);
    return isItemKind(kind) && expiredIds.has(id);
  });
  const erasedIds = new Set<string | null>();
  for (const values of groupBy(itemChanges, getRecordKey).values()) {
    const versions = values.map(parseChange);
    if (!versions.every((version) => version !== null) || !versions[0]) continue;
    const { merged } = mergeVersions(versions[0].kind, versions, Infinity);
    // Until a device has uploaded the merged tombstone, a concurrent restore can still win.
    const isSettled = versions.some((version) => isSameVersion(version, merged));
    if (merged.tombstone && isSettled) erasedIds.add(merged.tombstone.id);
  }
  return changes.filter((change) => {
    const { kind, id } = readChangeHeader(change);
    return erasedIds.has(getParentId(kind, id));
  });
}

/** Merges small batches, and drops obsolete versions and the child records of `expiredItemIds`. */
export function planCompaction(
  batches: readonly StoredBatch[],
  expiredItemIds: ReadonlySet<string>,
): CompactionPlan {
  const changes = batches.flatMap((batch) => batch.changes);
  const obsoleteChanges = new Set([
    ...[...groupBy(changes, getRecordKey).values()].flatMap(findObsoleteVersions),
    ...findExpiredChildren(changes, expiredItemIds),
  ]);
  // The batch with a record's surviving version is rewritten too. Otherwise two concurrent
  // compactions could each drop the duplicate that the other relies on.
  const affectedKeys = new Set([...obsoleteChanges].map(getRecordKey));
  const shouldMergeSmall = batches.filter(({ isSmall }) => isSmall).length > 1;
  const replacedBatches = batches.filter(
    (batch) =>
      (batch.isSmall && shouldMergeSmall) ||
      batch.changes.some((change) => affectedKeys.has(getRecordKey(change))),
  );
  return {
    changes: replacedBatches
      .flatMap((batch) => batch.changes)
      .filter((change) => !obsoleteChanges.has(change)),
    replacedRefs: replacedBatches.map(({ ref }) => ref),
  };
}
