import { chunks } from '@/domain/chunks';
import { isCompletedOn } from '@/domain/goals/requirement';
import { photoIdsOf } from '@/domain/records/items';
import type { Goal, Item, ItemRef } from '@/domain/records/kinds';
import { countRemainingDays, isExpiryConfirmed, type TrashPeriod } from '@/domain/trash-retention';
import type { Core } from '@/services/core';
import { readGoalHistory } from '@/services/goals/history';
import { getReadOnlyCondition } from '@/services/library/read-only';
import { IN_LIST, type Reader } from '@/services/library/reader';
import { removeOrphanFiles } from '@/services/photos/orphans';
import { createTask } from '@/services/task';
import { yieldToScreen } from '@/services/time';

import { groupRefsByStep, runBulkWrite } from './bulk-write';
import { dropErasedCheckIns, eraseMatchingItems } from './erase';
import {
  countItems,
  MOVED_AT,
  selectItemRefs,
  selectSummaryPage,
  type ItemSummary,
  type SummaryPage,
} from './summaries';
import { IS_IN_TRASH, PERIODS_PER_STEP, readTrashPeriods, recordTrashCheck } from './trash-periods';

const IS_TRASHED = `state = 'trashed'`;
const IS_TRASHED_FROM_ARCHIVE = `trashedFrom IS 'archived' AND ${IS_IN_TRASH}`;
const IS_TRASHED_FROM_LIST = `trashedFrom IS NOT 'archived' AND ${IS_IN_TRASH}`;

/** For a photo whose record has not arrived. */
const DEFAULT_ASPECT_RATIO = 4 / 3;

export interface TrashedItem extends ItemSummary {
  readonly remainingDays: number;
}

export interface TrashContents extends SummaryPage<TrashedItem> {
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

export async function listTrash(
  { library, lock, time }: Core,
  limit = Infinity,
): Promise<TrashContents> {
  const isLocked = lock.isLocked();
  const condition = isLocked ? IS_TRASHED_FROM_LIST : IS_IN_TRASH;
  const { items, hasMore } = await selectSummaryPage(library, condition, time.zone, limit);
  const instants = [...new Set(items.map(({ movedAt }) => movedAt))];
  const remainingDays = new Map<string, number>();
  for (const batch of chunks(instants, PERIODS_PER_STEP)) {
    for (const period of await readTrashPeriods(library, batch)) {
      remainingDays.set(period.trashedAt, countRemainingDays(period, time.now()));
    }
  }
  return {
    items: items.map((item) => ({ ...item, remainingDays: remainingDays.get(item.movedAt)! })),
    hasMore,
    lockedCount: isLocked ? await countItems(library, IS_TRASHED_FROM_ARCHIVE) : 0,
  };
}

/**
 * Every item in the Trash that is not locked. Those from the Archive come first, so that after a
 * relock `deleteForever` is refused before it erases anything.
 */
export async function listTrashRefs({ library, lock }: Core): Promise<ItemRef[]> {
  const archiveRefs = lock.isLocked() ? [] : await selectItemRefs(library, IS_TRASHED_FROM_ARCHIVE);
  return archiveRefs.concat(await selectItemRefs(library, IS_TRASHED_FROM_LIST));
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

/**
 * Erases those of `refs` that are still in the Trash, and deletes the photos that only they used. A
 * failure or a cancellation leaves the remaining items in the Trash.
 */
export function deleteForever(
  core: Core,
  refs: readonly ItemRef[],
  task = createTask(),
): Promise<void> {
  return runBulkWrite(core, async (writeStep) => {
    const steps = groupRefsByStep(refs);
    for (const [index, { kind, ids }] of steps.entries()) {
      await task.reportProgress(index / steps.length);
      const erasedItems = await writeStep((tx) => eraseMatchingItems(tx, kind, ids, IS_TRASHED));
      if (kind === 'goal') await dropErasedCheckIns(writeStep);
      await removeOrphanFiles(core, erasedItems.flatMap(photoIdsOf));
    }
  });
}

/** Erases the items whose expiry later launches have confirmed, locked ones included. */
export function purgeTrash(
  { library, time }: Core,
  periods: readonly TrashPeriod[],
): Promise<void> {
  const now = time.now();
  const instants = periods
    .filter((period) => isExpiryConfirmed(period, now))
    .map(({ trashedAt }) => trashedAt);

  return library.writeInSteps(async (writeStep) => {
    for (const batch of chunks(instants, PERIODS_PER_STEP)) {
      const params = [JSON.stringify(batch)];
      const isDue = `${IS_TRASHED} AND ${MOVED_AT} ${IN_LIST}`;
      const refs = await selectItemRefs(library, isDue, params);
      for (const { kind, ids } of groupRefsByStep(refs)) {
        const isErasable = `${isDue} AND NOT ${getReadOnlyCondition(kind)}`;
        await writeStep((tx) => eraseMatchingItems(tx, kind, ids, isErasable, params));
        if (kind === 'goal') await dropErasedCheckIns(writeStep);
        await yieldToScreen();
      }
    }
    await writeStep(recordTrashCheck);
  }, 'upkeep');
}
