// The history of a version 1 check-in follows from its `updatedAt`, and doubles its size in memory.
// Check-ins are most of a large backup, so an import holds them without it until they are needed.
import type { RecordOf } from '@/domain/records/kinds';
import { convertVersion1Record } from '@/domain/records/version-1';

import type { BackupKind } from './format';

type BackupRecord = RecordOf<BackupKind>;

const hasDerivedHistory = (kind: BackupKind, version: number) => kind === 'checkIn' && version < 2;

export function omitDerivedHistory<Value extends object>(
  kind: BackupKind,
  version: number,
  record: Value,
): Value {
  return hasDerivedHistory(kind, version) ? { ...record, history: null } : record;
}

export function restoreDerivedHistory(
  kind: BackupKind,
  version: number,
  record: BackupRecord,
): BackupRecord {
  return hasDerivedHistory(kind, version)
    ? (convertVersion1Record(kind, record) as BackupRecord)
    : record;
}
