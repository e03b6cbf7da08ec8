import { groupBy } from '@/domain/group-by';
import { getStamp } from '@/domain/records/history';
import { photoIdsOf } from '@/domain/records/items';
import {
  isItemKind,
  KINDS,
  type Category,
  type Item,
  type ItemKind,
  type Kind,
  type Photo,
} from '@/domain/records/kinds';
import { getParentId, type Change } from '@/domain/sync/change';
import { isConflictCopy } from '@/domain/sync/conflict-copy';
import { redirectMergedCategory } from '@/services/days/duplicate-categories';
import { findErasedItemIds } from '@/services/items/erase';
import { clearTrashCheck } from '@/services/items/trash-periods';
import { IN_LIST } from '@/services/library/reader';
import type { Transaction } from '@/services/library/transaction';

import { addConflictNotices, removeConflictNotices } from './conflicts';
import { resolveRecords, writeMergedVersions, type ResolvedRecord } from './resolve-records';
import { keepUnseenWork, restartCheckedGoalPeriods, restartTrashPeriods } from './unseen-work';

/** The conflict copies in `resolved` that another device made and that are new here. */
function listPulledCopies(resolved: ResolvedRecord[]): Item[] {
  return resolved.flatMap(({ local, merged }) => {
    const item = merged.record as Item | undefined;
    return !local && item && isConflictCopy(item) ? item : [];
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

/**
 * A first pull replays the account's past conflicts. One is new only if this device has its own
 * version of the original, and the cloud does not have the copy.
 */
async function removePastConflictNotices(
  tx: Transaction,
  kind: ItemKind,
  copies: readonly Item[],
  pulled: readonly ResolvedRecord[],
) {
  const ids = pulled.map(({ id }) => id);
  for (const { id, copyOf } of copies) {
    const queued = await tx.all('SELECT 1 FROM outbox WHERE kind = ? AND id = ?', [kind, copyOf]);
    if (queued.length === 0) ids.push(id);
  }
  await removeConflictNotices(tx, kind, ids);
}

async function applyItemChanges(
  tx: Transaction,
  kind: ItemKind,
  changes: readonly Change[],
  isFirstPull: boolean,
) {
  let resolved = await resolveRecords(tx, kind, changes);
  // Copies are queued first, so they reach the cloud before the version that supersedes them.
  const copies = await keepUnseenWork(tx, kind, resolved);
  if (isFirstPull) await removePastConflictNotices(tx, kind, copies, resolved);
  // `changes` can hold another device's version of a copy that was just made here.
  if (copies.length > 0) resolved = await resolveRecords(tx, kind, changes);
  await writeMergedVersions(tx, kind, resolved);
  const items = resolved.flatMap(({ merged }) => (merged.record as Item | undefined) ?? []);
  const photos = changes.flatMap((change) => change.photos ?? []);
  const resolvedPhotos = await writeReferencedPhotos(tx, photos, [...items, ...copies]);
  await recordSupersededTombstones(tx, resolved);
  if (!isFirstPull) await addConflictNotices(tx, kind, listPulledCopies(resolved));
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

/** The app erases a category by itself only when it merges duplicates. */
async function redirectMergedCategories(tx: Transaction, resolved: ResolvedRecord[]) {
  for (const { local, merged } of resolved) {
    const isMerged = merged.tombstone && getStamp(merged.tombstone, 'state').source === 'automatic';
    if (isMerged && local?.record) await redirectMergedCategory(tx, local.record as Category);
  }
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
      ? await applyItemChanges(tx, kind, kindChanges, isFirstPull)
      : await applyPlainChanges(tx, kind, kindChanges);
    if (isFirstPull) await dequeueUploadedVersions(tx, resolved);
    if (isItemKind(kind)) await restartTrashPeriods(tx, kind, resolved);
    if (kind === 'checkIn') await restartCheckedGoalPeriods(tx, resolved);
    if (kind === 'category') await redirectMergedCategories(tx, resolved);
  }
  if (isFirstPull && changes.length > 0) await clearTrashCheck(tx);
}
