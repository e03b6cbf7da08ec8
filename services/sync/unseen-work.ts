// Keeps what was added to an item without the knowledge of whoever trashes, erases or replaces it.
import { isoInstant } from '@/domain/calendar/local-time';
import { groupBy } from '@/domain/group-by';
import { getStamp, hasSeenEdit, isSameStamp } from '@/domain/records/history';
import { checkInId } from '@/domain/records/ids';
import { listLostContent } from '@/domain/records/items';
import type { CheckIn, Item, ItemKind } from '@/domain/records/kinds';
import { stampGroups, type Tombstone } from '@/domain/records/stamps';
import { buildConflictCopy, buildTrashedCopy } from '@/domain/sync/conflict-copy';
import { readCheckInsSeen } from '@/services/library/check-ins-seen';
import type { Transaction } from '@/services/library/transaction';

import { writeConflictCopies } from './conflicts';
import { resolveRecords, writeMergedVersions, type ResolvedRecord } from './resolve-records';

/** Whether the Goal has a check-in that was never uploaded, or that was changed after `instant`. */
async function hasCheckInAfter(tx: Transaction, goalId: string, instant: string): Promise<boolean> {
  const clause = `WHERE goalId = ? AND (updatedAt > ?
    OR EXISTS (SELECT 1 FROM outbox WHERE kind = 'checkIn' AND id = check_ins.id))`;
  return (await tx.count('checkIn', clause, [goalId, instant])) > 0;
}

async function hasUnseenCheckIn(tx: Transaction, tombstone: Tombstone): Promise<boolean> {
  const { id, checkInsSeen, updatedAt } = tombstone;
  // A tombstone of version 1 does not record the check-ins that it erased.
  if (!checkInsSeen) return hasCheckInAfter(tx, id, updatedAt);
  const localSums = Object.entries(await readCheckInsSeen(tx, id));
  return localSums.some(([writer, sum]) => sum > (checkInsSeen[writer] ?? -Infinity));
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

/** Puts a copy of `item` in the Trash. Call before `tx` replaces or erases it and its check-ins. */
export async function writeTrashCopy(
  tx: Transaction,
  kind: ItemKind,
  item: Item,
  { includeCheckIns }: { includeCheckIns: boolean },
): Promise<void> {
  // With the stamp of this write, the id differs from that of any earlier, possibly erased, copy.
  const edit = getStamp(stampGroups(item, ['state'], tx.author), 'state');
  const copy = buildTrashedCopy(item, { edits: [edit], qualifiers: ['replaced'] }, tx.author.now);
  await writeConflictCopies(tx, kind, [copy]);
  if (includeCheckIns) await copyCheckIns(tx, item.id, copy.id);
}

/** A copy of an erased Goal, if this device has a check-in that the erasing device had not seen. */
async function buildGoalCopy(tx: Transaction, goal: Item, tombstone: Tombstone): Promise<Item[]> {
  if (!(await hasUnseenCheckIn(tx, tombstone))) return [];
  const latestClause = 'WHERE goalId = ? ORDER BY updatedAt DESC, id LIMIT 1';
  const [latest] = await tx.select('checkIn', latestClause, [goal.id]);
  if (!latest) return [];
  const cause = { edits: [getStamp(latest, 'state')], qualifiers: ['checkIns'] };
  return [buildTrashedCopy(goal, cause, tx.author.now)];
}

/** Puts in the Trash a copy of the text, photos and check-ins that `resolved` leave out. */
export async function keepUnseenWork(
  tx: Transaction,
  kind: ItemKind,
  resolved: readonly ResolvedRecord[],
): Promise<Item[]> {
  const newCopies: Item[] = [];
  for (const { id, local, merged, conflicts } of resolved) {
    const conflictCopies = conflicts.map((conflict) => buildConflictCopy(conflict, tx.author.now));
    let copies = await writeConflictCopies(tx, kind, conflictCopies);
    newCopies.push(...copies);
    if (kind !== 'goal' || !merged.tombstone || !local?.record) continue;

    if (copies.length === 0) {
      copies = await buildGoalCopy(tx, local.record as Item, merged.tombstone);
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
  return hasCheckInAfter(tx, item.id, item.stateAt);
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

/** Restarts the Trash period of each Goal for which `resolved` holds a new, later check-in. */
export async function restartCheckedGoalPeriods(
  tx: Transaction,
  resolved: readonly ResolvedRecord[],
): Promise<void> {
  const now = isoInstant(tx.author.now);
  const newCheckIns = resolved.flatMap(({ local, merged: { record } }) =>
    record && record.updatedAt !== local?.record?.updatedAt ? (record as CheckIn) : [],
  );
  for (const [goalId, checkIns] of groupBy(newCheckIns, (checkIn) => checkIn.goalId)) {
    const goal = await tx.get('goal', goalId);
    const trashedAt = goal?.trashedAt;
    if (!trashedAt || trashedAt >= now) continue;
    if (checkIns.some(({ updatedAt }) => updatedAt > trashedAt)) {
      await tx.save('goal', { ...goal, trashedAt: now });
    }
  }
}
