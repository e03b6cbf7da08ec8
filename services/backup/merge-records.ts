import { hasSameData } from '@/domain/backup/comparison';
import {
  BACKUP_KINDS,
  countRecords,
  type BackupKind,
  type BackupRecords,
} from '@/domain/backup/format';
import { isoInstant } from '@/domain/calendar/local-time';
import { chunks } from '@/domain/chunks';
import { isItemKind, type Item, type RecordOf } from '@/domain/records/kinds';
import { stampGroups, type Author } from '@/domain/records/stamps';
import { getParentId } from '@/domain/sync/change';
import { findErasedItemIds } from '@/services/items/erase';
import type { Reader } from '@/services/library/reader';
import type { Transaction } from '@/services/library/transaction';
import type { Task } from '@/services/task';

const BATCH_SIZE = 500;

type Batch = readonly RecordOf<BackupKind>[];

export interface ChangeCounts {
  added: number;
  replaced: number;
  unchanged: number;
}

export interface MergePreview {
  readonly counts: Record<BackupKind, ChangeCounts>;
  /** How many of the replaced records were changed on this device after their imported version. */
  readonly newerCount: number;
}

async function processBatches(
  records: BackupRecords,
  task: Task,
  processBatch: (kind: BackupKind, batch: Batch, ids: string[]) => Promise<void>,
): Promise<void> {
  const totalCount = countRecords(records);
  let processedCount = 0;
  for (const kind of BACKUP_KINDS) {
    for (const batch of chunks<RecordOf<BackupKind>>(records[kind], BATCH_SIZE)) {
      const ids = batch.map(({ id }) => id);
      await processBatch(kind, batch, ids);
      processedCount += batch.length;
      await task.reportProgress(processedCount / totalCount);
    }
  }
}

export function createChangeCounts(): ChangeCounts {
  return { added: 0, replaced: 0, unchanged: 0 };
}

export async function previewMerge(
  reader: Reader,
  records: BackupRecords,
  task: Task,
): Promise<MergePreview> {
  const counts = Object.fromEntries(
    BACKUP_KINDS.map((kind) => [kind, createChangeCounts()]),
  ) as MergePreview['counts'];
  let newerCount = 0;
  await processBatches(records, task, async (kind, batch, ids) => {
    const storedRecords = await reader.getMany(kind, ids);
    for (const record of batch) {
      const stored = storedRecords.get(record.id);
      if (!stored) {
        counts[kind].added++;
      } else if (hasSameData(stored, record)) {
        counts[kind].unchanged++;
      } else {
        counts[kind].replaced++;
        if (stored.updatedAt > record.updatedAt) newerCount++;
      }
    }
  });
  return { counts, newerCount };
}

/** Stamps only the state, so that a deletion in a cloud not yet pulled loses and its edits still win. */
function stampRestore(kind: BackupKind, record: RecordOf<BackupKind>, author: Author) {
  const isInUse = isItemKind(kind)
    ? (record as Item).state !== 'trashed'
    : kind === 'category' || kind === 'timeline';
  return isInUse ? { ...record, history: stampGroups(record, ['state'], author).history } : record;
}

/**
 * A record that is new here keeps its stamps. One that replaces different data or a tombstone is
 * restamped, or the next sync would undo the restore.
 */
export function mergeRecords(tx: Transaction, records: BackupRecords, task: Task): Promise<void> {
  const trashedAt = isoInstant(tx.author.now);
  return processBatches(records, task, async (kind, batch, ids) => {
    const storedRecords = await tx.getMany(kind, ids);
    const tombstones = await tx.tombstones(kind, ids);
    const erasedIds = await findErasedItemIds(
      tx,
      ids.map((id) => getParentId(kind, id)),
    );
    const additions: RecordOf<BackupKind>[] = [];
    const replacements: RecordOf<BackupKind>[] = [];
    for (const imported of batch) {
      // A backup made during a sync can hold child records of an item that is already erased.
      if (erasedIds.has(getParentId(kind, imported.id))) continue;
      // Restarts the retention period, or the next launch could purge the item unseen.
      const isTrashed = isItemKind(kind) && (imported as Item).state === 'trashed';
      const record = isTrashed ? { ...imported, trashedAt } : imported;
      const stored = storedRecords.get(record.id);
      if (!stored && !tombstones.has(record.id))
        additions.push(stampRestore(kind, record, tx.author));
      else if (!stored || isTrashed || !hasSameData(stored, record)) replacements.push(record);
    }
    await tx.writeRecords(kind, additions, { enqueueUpload: true });
    await tx.saveAll(kind, replacements);
  });
}
