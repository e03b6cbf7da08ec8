import { chunks } from '@/domain/chunks';
import {
  deriveItemId,
  deriveNewItemId,
  getCandidateContentKey,
  getItemContentKey,
} from '@/domain/import/identity';
import type { Candidate } from '@/domain/import/types';
import {
  ITEM_KINDS,
  type Item,
  type ItemKind,
  type ItemRef,
  type KindedItem,
} from '@/domain/records/kinds';
import type { Core } from '@/services/core';
import type { Task } from '@/services/task';

import { countMissingRecords } from './additions';
import { getIndexKey, readItemIndex, type IndexedItem } from './item-index';

/** Stored items are read in batches, so that their notes are never all in memory. */
const BATCH_SIZE = 250;

/**
 * - `imported`: an earlier import stored it. It may have been edited, archived or trashed since.
 * - `incomplete`: it was imported without photos or check-ins that the source now has.
 * - `rescheduled`: it was imported, and now has another date here than in the source.
 * - `matching`: an item with another id has the same content.
 * - `deleted`: it was imported, and then deleted permanently.
 */
export type DuplicateStatus =
  'new' | 'imported' | 'incomplete' | 'rescheduled' | 'matching' | 'deleted';

export interface PreviewItem {
  /** The id of the item to create, or of the stored item when the status is `incomplete`. */
  readonly id: string;
  /** The id derived from the source key, under which version 1 stores the item. */
  readonly contentId: string;
  readonly candidate: Candidate;
  readonly status: DuplicateStatus;
  /** The number of photos or check-ins that an `incomplete` item lacks. */
  readonly missingCount: number;
}

interface ComparableItems {
  readonly itemById: ReadonlyMap<string, Item>;
  readonly contentKeys: ReadonlySet<string | null>;
}

/** Returns a function that finds the stored or erased item that a candidate was imported as. */
function createEarlierImportFinder(
  index: ReadonlyMap<string, IndexedItem>,
  candidateByContentId: ReadonlyMap<string, Candidate>,
) {
  // An item answers for one candidate only, so an alias cannot hide a second record.
  const claimedIds = new Set(candidateByContentId.keys());
  const findItems = (refs: ItemRef[]) => refs.flatMap((ref) => index.get(getIndexKey(ref)) ?? []);

  return (candidate: Candidate, ownIds: readonly string[]): IndexedItem | undefined => {
    if (index.size === 0) return undefined;
    const matches = findItems(ownIds.map((id) => ({ kind: candidate.kind, id })));
    if (matches.every(({ isErased }) => isErased)) {
      const aliases = candidate.listAliases?.() ?? [];
      const aliasRefs = aliases.map((alias) => ({ kind: alias.kind, id: deriveItemId(alias) }));
      matches.push(...findItems(aliasRefs.filter(({ id }) => !claimedIds.has(id))));
    }
    const match = matches.find(({ isErased }) => !isErased) ?? matches[0];
    if (match) claimedIds.add(match.id);
    return match;
  };
}

function hasOtherDate(item: Item, candidate: Candidate): boolean {
  if (candidate.kind === 'moment')
    return 'targetAt' in item && item.targetAt !== candidate.targetAt;
  return candidate.kind === 'day' && 'date' in item && item.date !== candidate.schedule.date;
}

/** Comparing with the content of a locked Archive would let a crafted file probe it. */
async function readComparableItems(
  { library, lock }: Core,
  kind: ItemKind,
  refs: readonly ItemRef[],
): Promise<Map<string, Item>> {
  const ids = refs.map(({ id }) => id);
  const storedItems = await library.getMany(kind, ids);
  return new Map(
    [...storedItems].filter(([, item]) => item.state !== 'trashed' && !lock.hides(item)),
  );
}

async function readContentKeys(
  core: Core,
  kind: ItemKind,
  index: ReadonlyMap<string, IndexedItem>,
) {
  const storedRefs = [...index.values()].filter((ref) => ref.kind === kind && !ref.isErased);
  const contentKeys = new Set<string | null>();
  for (const refs of chunks(storedRefs, BATCH_SIZE)) {
    const itemById = await readComparableItems(core, kind, refs);
    for (const item of itemById.values()) {
      contentKeys.add(getItemContentKey({ kind, item } as KindedItem));
    }
  }
  return contentKeys;
}

async function resolveStatus(
  { library }: Core,
  { id, contentId, candidate }: PreviewItem,
  earlier: IndexedItem | undefined,
  { itemById, contentKeys }: ComparableItems,
): Promise<Partial<PreviewItem>> {
  if (!earlier || earlier.isErased) {
    if (contentKeys.has(getCandidateContentKey(candidate))) return { status: 'matching' };
    if (!earlier) return { status: 'new' };
    return { status: 'deleted', id: earlier.kind === candidate.kind ? earlier.id : id };
  }

  // A past event was moved into the future, or its zone was unknown, so the Moment stays selectable.
  if (earlier.kind === 'day' && candidate.kind === 'moment') return { status: 'matching' };
  const storedItem = itemById.get(earlier.id);
  if (!storedItem) return { status: 'imported' };
  const wasFoundByStableKey = storedItem.id === id && id !== contentId;
  if (wasFoundByStableKey && hasOtherDate(storedItem, candidate)) {
    return { status: 'rescheduled', id: contentId };
  }
  const missingCount = await countMissingRecords(library, storedItem, candidate);
  return { status: missingCount > 0 ? 'incomplete' : 'imported', id: storedItem.id, missingCount };
}

/** Compares the candidates with the library. The result is grouped by kind. */
export async function classifyCandidates(
  core: Core,
  candidateByContentId: ReadonlyMap<string, Candidate>,
  task: Task,
): Promise<PreviewItem[]> {
  const index = await readItemIndex(core.library);
  const findEarlierImport = createEarlierImportFinder(index, candidateByContentId);
  const assignedIds = new Set<string>();
  const items: PreviewItem[] = [];

  function identifyCandidate([contentId, candidate]: [string, Candidate]) {
    const preferredId = deriveNewItemId(candidate, contentId);
    // Two calendars in one zip can use the same UID.
    const id = assignedIds.has(preferredId) ? contentId : preferredId;
    assignedIds.add(id);
    const item: PreviewItem = { id, contentId, candidate, status: 'new', missingCount: 0 };
    const ownIds = [contentId, id, candidate.exportedId ?? id];
    return { item, earlier: findEarlierImport(candidate, ownIds) };
  }

  for (const kind of ITEM_KINDS) {
    const entries = [...candidateByContentId].filter(([, candidate]) => candidate.kind === kind);
    if (entries.length === 0) continue;
    const contentKeys = await readContentKeys(core, kind, index);
    for (const batch of chunks(entries, BATCH_SIZE)) {
      const identified = batch.map(identifyCandidate);
      const earlierRefs = identified.flatMap(({ earlier }) => earlier ?? []);
      const comparable = {
        contentKeys,
        itemById: await readComparableItems(core, kind, earlierRefs),
      };
      for (const { item, earlier } of identified) {
        items.push({ ...item, ...(await resolveStatus(core, item, earlier, comparable)) });
        await task.reportProgress(items.length / candidateByContentId.size);
      }
    }
  }
  return items;
}
