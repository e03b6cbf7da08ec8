import { restoreDerivedHistory } from '@/domain/backup/derived-history';
import { BACKUP_KINDS, type BackupData, type BackupKind } from '@/domain/backup/format';
import { isoInstant } from '@/domain/calendar/local-time';
import { isItemKind, type Item, type RecordOf } from '@/domain/records/kinds';
import { stampGroups, type Author } from '@/domain/records/stamps';
import { getParentId } from '@/domain/sync/change';
import { findErasedItemIds } from '@/services/items/erase';
import type { Reader } from '@/services/library/reader';
import type { Transaction } from '@/services/library/transaction';
import type { Task } from '@/services/task';

import { planMerge, type MergePlan, type PlannedBatch } from './merge-plan';
import { listReplacedItems, writeTrashCopies, type ReplacedItem } from './replaced-items';

export interface ChangeCounts {
  added: number;
  replaced: number;
  unchanged: number;
}

export interface MergePreview {
  readonly counts: Record<BackupKind, ChangeCounts>;
  /** How many of the replaced records were changed on this device after their imported version. */
  readonly newerCount: number;
  /** Includes archived items, which a screen must not name while the Archive is locked. */
  readonly replacedItems: readonly ReplacedItem[];
}

export function createChangeCounts(): ChangeCounts {
  return { added: 0, replaced: 0, unchanged: 0 };
}

export async function previewMerge(
  reader: Reader,
  data: BackupData,
  task: Task,
): Promise<MergePreview> {
  const plan = await planMerge(reader, data, task);
  const counts = Object.fromEntries(
    BACKUP_KINDS.map((kind) => [kind, createChangeCounts()]),
  ) as MergePreview['counts'];
  let newerCount = 0;
  for (const { kind, added, recreated, replaced, unchanged } of plan) {
    counts[kind].added += added.length + recreated.length;
    counts[kind].replaced += replaced.length;
    counts[kind].unchanged += unchanged.length;
    newerCount += replaced.filter(
      ({ stored, record }) => stored.updatedAt > record.updatedAt,
    ).length;
  }
  return { counts, newerCount, replacedItems: await listReplacedItems(reader, plan) };
}

function isTrashedItem(kind: BackupKind, record: RecordOf<BackupKind>): boolean {
  return isItemKind(kind) && (record as Item).state === 'trashed';
}

/**
 * Stamps only the state, so that a deletion in a cloud not yet pulled loses and its edits still
 * win. A trashed item only outranks a purge, or it would undo a later restore.
 */
function stampRestore(kind: BackupKind, record: RecordOf<BackupKind>, author: Author) {
  if (!isItemKind(kind) && kind !== 'category' && kind !== 'timeline') return record;
  const source = isTrashedItem(kind, record) ? 'import' : author.source;
  return { ...record, history: stampGroups(record, ['state'], { ...author, source }).history };
}

/**
 * A record that is new here keeps its stamps. One that replaces different data or a tombstone is
 * restamped, or the next sync would undo the restore.
 */
async function writeBatch(tx: Transaction, batch: PlannedBatch, version: number): Promise<void> {
  const { kind, added, recreated, replaced, unchanged } = batch;
  const restamped = [
    ...recreated,
    ...replaced.map(({ record }) => record),
    ...unchanged.filter((record) => isTrashedItem(kind, record)),
  ];
  if (added.length + restamped.length === 0) return;
  const parentIds = [...added, ...restamped].map(({ id }) => getParentId(kind, id));
  const erasedIds = await findErasedItemIds(tx, parentIds);
  const trashedAt = isoInstant(tx.author.now);
  const prepareRecords = (records: RecordOf<BackupKind>[]) =>
    records
      // A backup made during a sync can hold child records of an item that is already erased.
      .filter(({ id }) => !erasedIds.has(getParentId(kind, id)))
      .map((record) => restoreDerivedHistory(kind, version, record))
      // Restarts the retention period, or the next launch could purge the item unseen.
      .map((record) => (isTrashedItem(kind, record) ? { ...record, trashedAt } : record));

  const additions = prepareRecords(added).map((record) => stampRestore(kind, record, tx.author));
  await tx.writeRecords(kind, additions, { enqueueUpload: true });
  await tx.saveAll(kind, prepareRecords(restamped));
}

interface PreparedMerge {
  readonly plan: MergePlan;
  /** The plan is valid while `readChangeCount` still returns this. */
  readonly changeCount: number;
}

/** The number of rows written since the library was opened. */
async function readChangeCount(reader: Reader): Promise<number> {
  const [row] = await reader.all<{ changeCount: number }>('SELECT total_changes() AS changeCount');
  return row!.changeCount;
}

/** Plans outside the transaction, so that other access can run meanwhile. */
export async function prepareMerge(
  reader: Reader,
  data: BackupData,
  task: Task,
): Promise<PreparedMerge> {
  const changeCount = await readChangeCount(reader);
  return { changeCount, plan: await planMerge(reader, data, task) };
}

/** Plans again if the library has changed since `prepared`. */
export async function mergeRecords(
  tx: Transaction,
  data: BackupData,
  task: Task,
  prepared?: PreparedMerge,
): Promise<void> {
  const isPlanCurrent = prepared?.changeCount === (await readChangeCount(tx));
  const plan = isPlanCurrent
    ? prepared.plan
    : await planMerge(tx, data, task.createSubtask(0, 0.1));
  await writeTrashCopies(tx, await listReplacedItems(tx, plan));
  const writeTask = task.createSubtask(0.1, 1);
  for (const [index, batch] of plan.entries()) {
    await writeBatch(tx, batch, data.version);
    await writeTask.reportProgress((index + 1) / plan.length);
  }
}
