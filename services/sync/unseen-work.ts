// Keeps what was added to an item on one device while another trashed or erased it.
import { isoInstant } from '@/domain/calendar/local-time';
import { getStamp, hasSeenEdit, isSameStamp } from '@/domain/records/history';
import { checkInId } from '@/domain/records/ids';
import { listLostContent } from '@/domain/records/items';
import type { CheckIn, Item, ItemKind } from '@/domain/records/kinds';
import type { Tombstone } from '@/domain/records/stamps';
import { buildConflictCopy, buildTrashedCopy } from '@/domain/sync/conflict-copy';
import type { Transaction } from '@/services/library/transaction';

import { writeConflictCopies } from './conflicts';
import { resolveRecords, writeMergedVersions, type ResolvedRecord } from './resolve-records';

/** The latest check-in of the Goal that was never uploaded, or that is later than `getSeenTime`. */
async function findUnseenCheckIn(
  tx: Transaction,
  goalId: string,
  getSeenTime: (deviceId: string) => number,
): Promise<CheckIn | undefined> {
  const rows = await tx.all<Pick<CheckIn, 'id' | 'updatedAt' | 'updatedBy'> & { isQueued: number }>(
    `SELECT id, updatedAt, updatedBy,
       EXISTS (SELECT 1 FROM outbox WHERE kind = 'checkIn' AND id = check_ins.id) AS isQueued
     FROM check_ins WHERE goalId = ? ORDER BY isQueued DESC, updatedAt DESC, id`,
    [goalId],
  );
  const unseen = rows.find(
    (row) => row.isQueued || Date.parse(row.updatedAt) > getSeenTime(row.updatedBy),
  );
  return unseen && tx.get('checkIn', unseen.id);
}

/** The check-ins keep their stamps, so they merge with those of the same copy from another device. */
async function copyCheckIns(tx: Transaction, goalId: string, copyId: string): Promise<void> {
  const checkIns = await tx.select('checkIn', 'WHERE goalId = ?', [goalId]);
  const versions = checkIns.map((checkIn) => ({
    record: { ...checkIn, id: checkInId(copyId, checkIn.day), goalId: copyId },
  }));
  const resolved = await resolveRecords(tx, 'checkIn', versions);
  await writeMergedVersions(
    tx,
    'checkIn',
    resolved.map((record) => ({ ...record, isInCloud: false })),
  );
}

/** A copy of an erased Goal, if this device has a check-in that the erasing device had not seen. */
async function buildGoalCopy(tx: Transaction, goal: Item, tombstone: Tombstone): Promise<Item[]> {
  const { checkInsSeen, updatedAt } = tombstone;
  // A tombstone of version 1 does not list the check-ins that it erased.
  const getSeenTime = (deviceId: string) =>
    checkInsSeen ? (checkInsSeen[deviceId] ?? -Infinity) : Date.parse(updatedAt);
  const unseen = await findUnseenCheckIn(tx, goal.id, getSeenTime);
  return unseen ? [buildTrashedCopy(goal, [getStamp(unseen, 'state')], tx.author.now)] : [];
}

/** Puts in the Trash a copy of the text, photos and check-ins that `resolved` leave out. */
export async function keepUnseenWork(
  tx: Transaction,
  kind: ItemKind,
  resolved: readonly ResolvedRecord[],
): Promise<Item[]> {
  const newCopies: Item[] = [];
  for (const {
    id,
    local,
    merged: { tombstone },
    conflicts,
  } of resolved) {
    const conflictCopies = conflicts.map((conflict) => buildConflictCopy(conflict, tx.author.now));
    let copies = await writeConflictCopies(tx, kind, conflictCopies);
    newCopies.push(...copies);
    if (kind !== 'goal' || !tombstone || !local?.record) continue;

    if (copies.length === 0) {
      copies = await buildGoalCopy(tx, local.record as Item, tombstone);
      newCopies.push(...(await writeConflictCopies(tx, kind, copies)));
    }
    for (const copy of copies) {
      if (await tx.get(kind, copy.id)) await copyCheckIns(tx, id, copy.id);
    }
  }
  return newCopies;
}

async function wasTrashedUnseen(tx: Transaction, resolved: ResolvedRecord, item: Item) {
  const { kind, local, remote } = resolved;
  const versions = [local, ...remote].flatMap((version) => (version?.record as Item) ?? []);
  const hasSeenContent = (version: Item) =>
    listLostContent(item, undefined).every((name) => hasSeenEdit(version, getStamp(item, name)));
  const isTrashedVersion = (version: Item) =>
    isSameStamp(getStamp(version, 'state'), getStamp(item, 'state'));
  if (!versions.filter(isTrashedVersion).some(hasSeenContent)) return true;

  const wasInUse = local?.record && (local.record as Item).state !== 'trashed';
  if (kind !== 'goal' || !wasInUse) return false;
  return Boolean(await findUnseenCheckIn(tx, item.id, () => Date.parse(item.stateAt)));
}

/** Restarts the Trash period of each item that has more than the device that trashed it saw. */
export async function restartTrashPeriods(
  tx: Transaction,
  kind: ItemKind,
  resolved: readonly ResolvedRecord[],
): Promise<void> {
  const now = isoInstant(tx.author.now);
  for (const record of resolved) {
    const item = record.merged.record as Item | undefined;
    if (!item?.trashedAt || item.trashedAt >= now) continue;
    if (await wasTrashedUnseen(tx, record, item)) await tx.save(kind, { ...item, trashedAt: now });
  }
}
