import { hasSameData } from '@/domain/backup/comparison';
import { restoreDerivedHistory } from '@/domain/backup/derived-history';
import {
  BACKUP_KINDS,
  countRecords,
  type BackupData,
  type BackupKind,
} from '@/domain/backup/format';
import { keepInArchive, keepVersion2Fields } from '@/domain/backup/replacement';
import { chunks } from '@/domain/chunks';
import { isItemKind, type Item, type RecordOf } from '@/domain/records/kinds';
import type { Reader } from '@/services/library/reader';
import type { Task } from '@/services/task';

/** Writing a batch can validate each of its records in one task. */
const BATCH_SIZE = 100;
const CHECK_IN_BATCH_SIZE = 500;

type BackupRecord = RecordOf<BackupKind>;

export interface Replacement {
  readonly stored: BackupRecord;
  readonly record: BackupRecord;
}

/** Imported records of one kind, as they will be written, by what the library holds for them. */
export interface PlannedBatch {
  readonly kind: BackupKind;
  readonly added: BackupRecord[];
  /** These have a tombstone. */
  readonly recreated: BackupRecord[];
  readonly replaced: Replacement[];
  readonly unchanged: BackupRecord[];
}

/** Items precede their child records. */
export type MergePlan = readonly PlannedBatch[];

async function planBatch(
  reader: Reader,
  kind: BackupKind,
  records: readonly BackupRecord[],
  version: number,
): Promise<PlannedBatch> {
  const ids = records.map(({ id }) => id);
  const storedRecords = await reader.getMany(kind, ids);
  const tombstones = await reader.tombstones(kind, ids);
  const batch: PlannedBatch = { kind, added: [], recreated: [], replaced: [], unchanged: [] };
  for (let record of records) {
    const stored = storedRecords.get(record.id);
    const tombstone = tombstones.get(record.id);
    if (stored && version < 2) record = keepVersion2Fields(kind, record, stored);
    if (isItemKind(kind)) {
      record = keepInArchive(record as Item, stored as Item | undefined, tombstone);
    }
    if (!stored) (tombstone ? batch.recreated : batch.added).push(record);
    else if (hasSameData(stored, record)) batch.unchanged.push(record);
    else batch.replaced.push({ stored, record: restoreDerivedHistory(kind, version, record) });
  }
  return batch;
}

/** Compares a backup with the library, without writing. */
export async function planMerge(
  reader: Reader,
  { records, version }: BackupData,
  task: Task,
): Promise<MergePlan> {
  const totalCount = countRecords(records);
  let plannedCount = 0;
  const plan: PlannedBatch[] = [];
  for (const kind of BACKUP_KINDS) {
    const batchSize = kind === 'checkIn' ? CHECK_IN_BATCH_SIZE : BATCH_SIZE;
    for (const batch of chunks<BackupRecord>(records[kind], batchSize)) {
      plan.push(await planBatch(reader, kind, batch, version));
      plannedCount += batch.length;
      await task.reportProgress(plannedCount / totalCount);
    }
  }
  return plan;
}
