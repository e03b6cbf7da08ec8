import { belongsToArchive } from '@/domain/records/items';
import { isItemKind, type Item, type Kind } from '@/domain/records/kinds';

import type { Version } from './change';
import { buildConflictCopy } from './conflict-copy';
import { formatStateStamp, hasSeenContent, mergeVersions } from './merge';

export interface Resolution {
  readonly merged: Version;
  readonly conflictCopies: readonly Item[];
}

/** Restarts the Trash period when the device that trashed `item` had not seen its content. */
function extendTrashPeriod(item: Item, versions: readonly Version[], now: string): Item {
  if (item.trashedAt === null || item.trashedAt >= now) return item;
  const wasContentSeen = versions
    .flatMap(({ record }) => (record ? [record as Item] : []))
    .filter((version) => formatStateStamp(version) === formatStateStamp(item))
    .some(({ contentSeen }) => hasSeenContent(contentSeen, item));
  return wasContentSeen ? item : { ...item, trashedAt: now };
}

/** What a device stores after it has seen `versions` of one record at the instant `now`. */
export function resolveVersions(kind: Kind, versions: readonly Version[], now: string): Resolution {
  const { merged, conflicts } = mergeVersions(kind, versions);
  if (!isItemKind(kind)) return { merged, conflictCopies: [] };

  const item = merged.record as Item | undefined;
  const isArchived = item
    ? belongsToArchive(item)
    : Boolean(merged.tombstone?.itemHistory?.wasArchived);
  return {
    merged: item ? { record: extendTrashPeriod(item, versions, now) } : merged,
    conflictCopies: conflicts.map((loser) => buildConflictCopy(loser, isArchived, now)),
  };
}
