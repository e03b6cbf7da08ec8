import { groupBy } from '@/domain/group-by';
import { photoIdsOf } from '@/domain/records/items';
import {
  isItemKind,
  KINDS,
  type Item,
  type ItemKind,
  type Kind,
  type Photo,
} from '@/domain/records/kinds';
import { getParentId, type Change } from '@/domain/sync/change';
import { findErasedItemIds } from '@/services/items/erase';
import { IN_LIST } from '@/services/library/reader';
import type { Transaction } from '@/services/library/transaction';

import { addConflictNotices } from './conflicts';
import { resolveRecords, writeMergedVersions, type ResolvedRecord } from './resolve-records';
import { keepUnseenWork, restartTrashPeriods } from './unseen-work';

/** The conflict copies in `resolved` that another device made and that are new here. */
function listPulledCopies(resolved: ResolvedRecord[]): Item[] {
  return resolved.flatMap(({ local, merged }) => {
    const item = merged.record as Item | undefined;
    return !local && item?.copyOf ? item : [];
  });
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
      `${tombstone.updatedAt} ${tombstone.updatedBy}`,
    ]);
  }
}

async function applyItemChanges(tx: Transaction, kind: ItemKind, changes: readonly Change[]) {
  let resolved = await resolveRecords(tx, kind, changes);
  // Copies are queued first, so they reach the cloud before the version that supersedes them.
  const copies = await keepUnseenWork(tx, kind, resolved);
  // `changes` can hold another device's version of a copy that was just made here.
  if (copies.length > 0) resolved = await resolveRecords(tx, kind, changes);
  await writeMergedVersions(tx, kind, resolved);
  const items = resolved.flatMap(({ merged }) => (merged.record as Item | undefined) ?? []);
  const photos = changes.flatMap((change) => change.photos ?? []);
  const resolvedPhotos = await writeReferencedPhotos(tx, photos, [...items, ...copies]);
  await recordSupersededTombstones(tx, resolved);
  await addConflictNotices(tx, kind, listPulledCopies(resolved));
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
    if (isItemKind(kind)) await restartTrashPeriods(tx, kind, resolved);
  }
}
