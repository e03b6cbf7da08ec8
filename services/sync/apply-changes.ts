import { isoInstant } from '@/domain/calendar/local-time';
import { groupBy } from '@/domain/group-by';
import { photoIdsOf, sameContent } from '@/domain/records/items';
import { isItemKind, KINDS, type Item, type Kind, type Photo } from '@/domain/records/kinds';
import { formatStamp } from '@/domain/records/stamps';
import { getParentId, getRecordId, type Change, type Version } from '@/domain/sync/change';
import { getConflictCopyId } from '@/domain/sync/conflict-copy';
import { isSameVersion } from '@/domain/sync/merge';
import { resolveVersions, type Resolution } from '@/domain/sync/resolve';
import { findErasedItemIds } from '@/services/items/erase';
import { IN_LIST } from '@/services/library/reader';
import type { Transaction } from '@/services/library/transaction';

import { addConflictCount, writeConflictCopies } from './conflicts';

interface ResolvedRecord extends Resolution {
  readonly kind: Kind;
  readonly id: string;
  readonly local: Version | undefined;
  readonly remote: readonly Version[];
  /** False when the merge produced a version that none of `remote` equals. */
  readonly isInCloud: boolean;
}

async function resolveRecords(
  tx: Transaction,
  kind: Kind,
  versions: readonly Version[],
): Promise<ResolvedRecord[]> {
  const remoteById = groupBy(versions, getRecordId);
  const ids = [...remoteById.keys()];
  const records = await tx.getMany(kind, ids);
  // A photo record exists for as long as an item references it, so no tombstone applies.
  const tombstones = await tx.tombstones(kind, kind === 'photo' ? [] : ids);
  const now = isoInstant(tx.author.now);

  return [...remoteById].map(([id, remote]) => {
    const record = records.get(id);
    const tombstone = tombstones.get(id);
    const local = record ? { record } : tombstone && { tombstone };
    const { merged, conflictCopies } = resolveVersions(
      kind,
      local ? [local, ...remote] : remote,
      now,
    );
    const isInCloud = remote.some((version) => isSameVersion(version, merged));
    return { kind, id, local, remote, merged, conflictCopies, isInCloud };
  });
}

async function writeMergedVersions(tx: Transaction, kind: Kind, resolved: ResolvedRecord[]) {
  const changed = resolved.filter(({ local, merged }) => !local || !isSameVersion(local, merged));
  for (const [isInCloud, group] of groupBy(changed, (record) => record.isInCloud)) {
    const reach = isInCloud ? 'local' : 'synced';
    const records = group.flatMap(({ merged }) => merged.record ?? []);
    const tombstones = group.flatMap(({ merged }) => merged.tombstone ?? []);
    await tx.put(kind, records, reach);
    await tx.bury(kind, tombstones, reach);
  }
}

/** Counts the local versions that another device has moved to the Trash as conflict copies. */
function countPulledConflictCopies(resolved: ResolvedRecord[]): number {
  const newIds = new Set(
    resolved.filter(({ local, merged }) => !local && merged.record).map(({ id }) => id),
  );
  return resolved.filter(({ local, merged }) => {
    const before = local?.record as Item | undefined;
    const after = merged.record as Item | undefined;
    if (!before || (after && sameContent(before, after))) return false;
    return newIds.has(getConflictCopyId(before));
  }).length;
}

async function writeReferencedPhotos(tx: Transaction, photos: Photo[], items: Item[]) {
  const referencedIds = new Set(items.flatMap(photoIdsOf));
  const versions = photos.filter(({ id }) => referencedIds.has(id)).map((record) => ({ record }));
  if (versions.length === 0) return [];
  const resolved = await resolveRecords(tx, 'photo', versions);
  await writeMergedVersions(tx, 'photo', resolved);
  return resolved;
}

async function recordSupersededTombstones(tx: Transaction, resolved: ResolvedRecord[]) {
  const tombstones = resolved
    .filter(({ merged }) => merged.record)
    .flatMap(({ remote }) => remote.flatMap(({ tombstone }) => tombstone ?? []));
  for (const tombstone of tombstones) {
    await tx.run('INSERT OR IGNORE INTO superseded_tombstones (id, stamp) VALUES (?, ?)', [
      tombstone.id,
      formatStamp(tombstone),
    ]);
  }
}

async function applyItemChanges(tx: Transaction, kind: Kind, changes: readonly Change[]) {
  const resolved = await resolveRecords(tx, kind, changes);
  // Copies are queued first, so they reach the cloud before the version that supersedes them.
  const copies = await writeConflictCopies(
    tx,
    kind,
    resolved.flatMap(({ conflictCopies }) => conflictCopies),
  );
  await writeMergedVersions(tx, kind, resolved);
  const items = resolved.flatMap(({ merged }) => (merged.record as Item | undefined) ?? []);
  const photos = changes.flatMap((change) => change.photos ?? []);
  const resolvedPhotos = await writeReferencedPhotos(tx, photos, [...items, ...copies]);
  await recordSupersededTombstones(tx, resolved);
  await addConflictCount(tx, countPulledConflictCopies(resolved));
  return [...resolved, ...resolvedPhotos];
}

async function excludeChildrenOfErasedItems(tx: Transaction, changes: readonly Change[]) {
  const parentIds = changes.map(({ kind, record }) => record && getParentId(kind, record.id));
  const erasedIds = await findErasedItemIds(tx, parentIds);
  return changes.filter((_change, index) => !erasedIds.has(parentIds[index]));
}

async function applyPlainChanges(tx: Transaction, kind: Kind, changes: readonly Change[]) {
  const resolved = await resolveRecords(tx, kind, await excludeChildrenOfErasedItems(tx, changes));
  await writeMergedVersions(tx, kind, resolved);
  return resolved;
}

async function dequeueUploadedVersions(tx: Transaction, resolved: ResolvedRecord[]) {
  const uploaded = resolved.filter(({ isInCloud }) => isInCloud);
  for (const [kind, records] of groupBy(uploaded, (record) => record.kind)) {
    const ids = JSON.stringify(records.map(({ id }) => id));
    await tx.run(`DELETE FROM outbox WHERE kind = ? AND id ${IN_LIST}`, [kind, ids]);
  }
}

/**
 * Merges validated `changes` into the library. During the first pull from an account the whole
 * library is in the outbox, so `isFirstPull` also dequeues the versions that the cloud has.
 */
export async function applyChanges(
  tx: Transaction,
  changes: readonly Change[],
  isFirstPull: boolean,
): Promise<void> {
  const changesByKind = groupBy(changes, ({ kind }) => kind);
  // KINDS lists items before their child records.
  for (const kind of KINDS) {
    const kindChanges = changesByKind.get(kind);
    if (!kindChanges) continue;
    const resolved = isItemKind(kind)
      ? await applyItemChanges(tx, kind, kindChanges)
      : await applyPlainChanges(tx, kind, kindChanges);
    if (isFirstPull) await dequeueUploadedVersions(tx, resolved);
  }
}
