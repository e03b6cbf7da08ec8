import { v5 as uuidV5 } from 'uuid';

import { belongsToArchive } from '@/domain/records/items';
import type { Item } from '@/domain/records/kinds';
import { formatStamp, getContentStamp } from '@/domain/records/stamps';

const COPY_ID_NAMESPACE = '6f1d3b52-8c0e-4a47-9d25-b7e4a1c90f38';

/** Derived from the losing edit, so every device that detects the conflict creates the same copy. */
export function getConflictCopyId(loser: Item): string {
  return uuidV5(`${loser.id} ${formatStamp(getContentStamp(loser))}`, COPY_ID_NAMESPACE);
}

/**
 * The copy carries the stamp of the losing edit, so a restore or deletion of it on one device
 * wins over the same copy created later on another.
 */
export function buildConflictCopy(loser: Item, isOriginalArchived: boolean, now: string): Item {
  const { updatedAt, updatedBy } = getContentStamp(loser);
  return {
    ...loser,
    id: getConflictCopyId(loser),
    updatedAt,
    updatedBy,
    state: 'trashed',
    trashedAt: now,
    trashedFrom: isOriginalArchived || belongsToArchive(loser) ? 'archived' : 'active',
    stateAt: updatedAt,
    stateBy: updatedBy,
    detailsStamp: null,
    contentSeen: { [updatedBy]: updatedAt },
  };
}
