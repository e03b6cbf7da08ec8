import { isCompletedOn } from '@/domain/goals/requirement';
import { itemPath } from '@/domain/links';
import { photoIdsOf } from '@/domain/records/items';
import { ITEM_KINDS, type Goal, type Item, type ItemRef } from '@/domain/records/kinds';
import { countRemainingDays, isExpiryConfirmed } from '@/domain/trash-retention';
import type { Core } from '@/services/core';
import { readGoalHistory } from '@/services/goals/history';
import { getReadOnlyCondition } from '@/services/library/read-only';
import { IN_LIST, type Reader } from '@/services/library/reader';
import { BELONGS_TO_ARCHIVE } from '@/services/library/tables';
import { removeOrphanFiles } from '@/services/photos/orphans';

import { eraseItems } from './erase';
import { countItems, selectSummaries, type ItemSummary } from './summaries';
import {
  IS_IN_TRASH,
  readTrashPeriods,
  recordTrashCheck,
  updateTrashPeriods,
} from './trash-periods';

/** For a photo whose record has not arrived. */
const DEFAULT_ASPECT_RATIO = 4 / 3;

export interface TrashedItem extends ItemSummary {
  readonly remainingDays: number;
}

export interface TrashContents {
  readonly items: readonly TrashedItem[];
  /** Items deleted from the Archive, which `items` omits while it is locked. */
  readonly lockedCount: number;
}

export interface TrashedContent {
  /** An entry's text, or another item's note. */
  readonly text: string;
  readonly photos: readonly { readonly id: string; readonly aspectRatio: number }[];
  readonly checkInCount: number;
}

export function countTrash({ library }: Core): Promise<number> {
  return countItems(library, IS_IN_TRASH);
}

export function listTrash({ library, lock, time }: Core): Promise<TrashContents> {
  return library.read(async (reader) => {
    const condition = lock.isLocked()
      ? `${IS_IN_TRASH} AND NOT ${BELONGS_TO_ARCHIVE}`
      : IS_IN_TRASH;
    const summaries = await selectSummaries(reader, condition, time.zone);
    const remainingDaysByPath = new Map<string, number>();
    for (const kind of new Set(summaries.map((summary) => summary.kind))) {
      for (const period of await readTrashPeriods(reader, kind)) {
        remainingDaysByPath.set(itemPath(period), countRemainingDays(period, time.now()));
      }
    }
    return {
      items: summaries.map((summary) => ({
        ...summary,
        remainingDays: remainingDaysByPath.get(itemPath(summary))!,
      })),
      lockedCount: (await countItems(reader, IS_IN_TRASH)) - summaries.length,
    };
  });
}

function getBodyText(item: Item): string {
  if ('text' in item) return item.text;
  return 'note' in item ? (item.note ?? '') : '';
}

/** Null when the item is locked or no longer in the Trash. */
export function readTrashedContent(
  { library, lock }: Core,
  { kind, id }: ItemRef,
): Promise<TrashedContent | null> {
  return library.read(async (reader) => {
    const [item] = await reader.select(kind, `WHERE id = ? AND ${IS_IN_TRASH}`, [id]);
    if (!item || lock.hides(item)) return null;
    const photosById = await reader.getMany('photo', photoIdsOf(item));
    const photos = photoIdsOf(item).map((photoId) => {
      const photo = photosById.get(photoId);
      return {
        id: photoId,
        aspectRatio: photo ? photo.width / photo.height : DEFAULT_ASPECT_RATIO,
      };
    });
    const checkInCount = 'schedules' in item ? await countCompletedDays(reader, item) : 0;
    return { text: getBodyText(item).trimEnd(), photos, checkInCount };
  });
}

async function countCompletedDays(reader: Reader, goal: Goal): Promise<number> {
  const history = await readGoalHistory(reader, goal);
  return [...history.values.keys()].filter((ordinal) => isCompletedOn(history, ordinal)).length;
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

export function expireTrash({ library }: Core): Promise<void> {
  return library.write(updateTrashPeriods, 'upkeep');
}

/** Erases the items whose expiry later launches have confirmed, locked ones included. */
export function purgeTrash({ library }: Core): Promise<void> {
  return library.write(async (tx) => {
    for (const kind of ITEM_KINDS) {
      const ids = (await readTrashPeriods(tx, kind))
        .filter((period) => isExpiryConfirmed(period, tx.author.now))
        .map(({ id }) => id);
      if (ids.length === 0) continue;
      const clause = `WHERE id ${IN_LIST} AND NOT ${getReadOnlyCondition(kind)}`;
      await eraseItems(tx, kind, await tx.select(kind, clause, [JSON.stringify(ids)]));
    }
    await recordTrashCheck(tx);
  }, 'upkeep');
}
