import { isoInstant } from '@/domain/calendar/local-time';
import { photoIdsOf } from '@/domain/records/items';
import { ITEM_KINDS, type Item, type ItemRef } from '@/domain/records/kinds';
import { countRemainingDays, TRASH_RETENTION_MS } from '@/domain/trash-retention';
import type { Core } from '@/services/core';
import { getReadOnlyCondition } from '@/services/library/read-only';
import { BELONGS_TO_ARCHIVE } from '@/services/library/tables';
import { removeOrphanFiles } from '@/services/photos/orphans';

import { eraseItems } from './erase';
import { countItems, MOVED_AT, selectSummaries, type ItemSummary } from './summaries';

const IS_TRASHED = `state = 'trashed'`;

export interface TrashedItem extends ItemSummary {
  readonly remainingDays: number;
}

export interface TrashContents {
  readonly items: readonly TrashedItem[];
  /** Items deleted from the Archive, which `items` omits while it is locked. */
  readonly lockedCount: number;
}

export function countTrash({ library }: Core): Promise<number> {
  return countItems(library, IS_TRASHED);
}

export function listTrash({ library, lock, time }: Core): Promise<TrashContents> {
  return library.read(async (reader) => {
    const condition = lock.isLocked() ? `${IS_TRASHED} AND NOT ${BELONGS_TO_ARCHIVE}` : IS_TRASHED;
    const summaries = await selectSummaries(reader, condition, time.zone);
    const now = time.now();
    return {
      items: summaries.map((summary) => ({
        ...summary,
        remainingDays: countRemainingDays(summary.movedAt, now),
      })),
      lockedCount: (await countItems(reader, IS_TRASHED)) - summaries.length,
    };
  });
}

/** Erases those of `refs` that are still in the Trash, and deletes the photos that only they used. */
export async function deleteForever(core: Core, refs: readonly ItemRef[]): Promise<void> {
  const photoIds = await core.library.write(async (tx) => {
    const erasedByKind: Item[][] = [];
    for (const kind of ITEM_KINDS) {
      const ids = refs.filter((ref) => ref.kind === kind).map(({ id }) => id);
      if (ids.length === 0) continue;
      const storedItems = [...(await tx.getMany(kind, ids)).values()];
      const items = storedItems.filter(({ state }) => state === 'trashed');
      await eraseItems(tx, kind, items);
      erasedByKind.push(items);
    }
    return erasedByKind.flat().flatMap(photoIdsOf);
  });
  await removeOrphanFiles(core, photoIds);
}

/** Erases the items whose retention has expired, locked ones included. */
export function purgeTrash({ library }: Core): Promise<void> {
  return library.write(async (tx) => {
    const cutoff = isoInstant(tx.author.now - TRASH_RETENTION_MS);
    for (const kind of ITEM_KINDS) {
      const clause = `WHERE ${IS_TRASHED} AND ${MOVED_AT} <= ? AND NOT ${getReadOnlyCondition(kind)}`;
      await eraseItems(tx, kind, await tx.select(kind, clause, [cutoff]));
    }
  }, 'upkeep');
}
