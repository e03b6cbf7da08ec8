import { groupBy } from '@/domain/group-by';
import type { Kind } from '@/domain/records/kinds';
import { getRecordId, type Version } from '@/domain/sync/change';
import { isSameVersion, mergeVersions, type MergeResult } from '@/domain/sync/merge';
import type { Transaction } from '@/services/library/transaction';

export interface ResolvedRecord extends MergeResult {
  readonly kind: Kind;
  readonly id: string;
  readonly local: Version | undefined;
  readonly remote: readonly Version[];
  /** False when the merge produced a version that none of `remote` equals. */
  readonly isInCloud: boolean;
}

/** Merges `versions` from the cloud with the stored ones, without writing. */
export async function resolveRecords(
  tx: Transaction,
  kind: Kind,
  versions: readonly Version[],
): Promise<ResolvedRecord[]> {
  const remoteById = groupBy(versions, getRecordId);
  const ids = [...remoteById.keys()];
  const records = await tx.getMany(kind, ids);
  // A photo record exists for as long as an item references it, so no tombstone applies.
  const tombstones = await tx.tombstones(kind, kind === 'photo' ? [] : ids);

  return [...remoteById].map(([id, remote]) => {
    const record = records.get(id);
    const tombstone = tombstones.get(id);
    const local = record ? { record } : tombstone && { tombstone };
    const result = mergeVersions(kind, local ? [local, ...remote] : remote, tx.author.now);
    const isInCloud = remote.some((version) => isSameVersion(version, result.merged));
    return { kind, id, local, remote, isInCloud, ...result };
  });
}

export async function writeMergedVersions(
  tx: Transaction,
  kind: Kind,
  resolved: readonly ResolvedRecord[],
): Promise<void> {
  const changed = resolved.filter(({ local, merged }) => !local || !isSameVersion(local, merged));
  for (const [isInCloud, group] of groupBy(changed, (record) => record.isInCloud)) {
    const options = { enqueueUpload: !isInCloud };
    const records = group.flatMap(({ merged }) => merged.record ?? []);
    const tombstones = group.flatMap(({ merged }) => merged.tombstone ?? []);
    await tx.writeRecords(kind, records, options);
    await tx.writeTombstones(kind, tombstones, options);
  }
}
