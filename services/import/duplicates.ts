import { groupBy } from '@/domain/group-by';
import {
  deriveItemId,
  deriveNewItemId,
  getCandidateContentKey,
  getItemContentKey,
  isDerivedItemId,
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
import { processInBatches, type Task } from '@/services/task';

import { countMissingRecords } from './additions';
import { getIndexKey, readItemIndex, type IndexedItem } from './item-index';

/** Stored items are read in batches, so that their notes are never all in memory. */
const BATCH_SIZE = 100;
/** A candidate can need a dozen hashes. */
const IDENTIFY_BATCH_SIZE = 20;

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

interface IdentifiedItem {
  readonly item: PreviewItem;
  readonly earlier: IndexedItem | undefined;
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
  // Hashing aliases is most of a preview's cost, and only an item from another import can match one.
  const unclaimedIds = new Set<string>();
  for (const { kind, id } of index.values()) {
    if (kind !== 'entry' && kind !== 'goal' && isDerivedItemId(id) && !claimedIds.has(id))
      unclaimedIds.add(id);
  }

  return (candidate: Candidate, ownIds: readonly string[]): IndexedItem | undefined => {
    if (index.size === 0) return undefined;
    const matches = findItems(ownIds.map((id) => ({ kind: candidate.kind, id })));
    if (unclaimedIds.size > 0 && matches.every(({ isErased }) => isErased)) {
      const aliases = candidate.listAliases?.() ?? [];
      const aliasRefs = aliases.map((alias) => ({ kind: alias.kind, id: deriveItemId(alias) }));
      matches.push(...findItems(aliasRefs.filter(({ id }) => !claimedIds.has(id))));
    }
    const match = matches.find(({ isErased }) => !isErased) ?? matches[0];
    if (!match) return undefined;
    claimedIds.add(match.id);
    unclaimedIds.delete(match.id);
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
  if (refs.length === 0) return new Map();
  const ids = refs.map(({ id }) => id);
  const storedItems = await library.getMany(kind, ids);
  return new Map(
    [...storedItems].filter(([, item]) => item.state !== 'trashed' && !lock.hides(item)),
  );
}

async function readContentKeys(
  core: Core,
  kind: ItemKind,
  storedRefs: readonly ItemRef[],
  task: Task,
) {
  const contentKeys = new Set<string | null>();
  await processInBatches(storedRefs, BATCH_SIZE, task, async (refs) => {
    const itemById = await readComparableItems(core, kind, refs);
    for (const item of itemById.values()) {
      contentKeys.add(getItemContentKey({ kind, item } as KindedItem));
    }
  });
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

async function identifyCandidates(
  index: ReadonlyMap<string, IndexedItem>,
  candidateByContentId: ReadonlyMap<string, Candidate>,
  task: Task,
): Promise<IdentifiedItem[]> {
  const findEarlierImport = createEarlierImportFinder(index, candidateByContentId);
  const assignedIds = new Set<string>();

  function identifyCandidate(contentId: string): IdentifiedItem {
    const candidate = candidateByContentId.get(contentId)!;
    const preferredId = deriveNewItemId(candidate, contentId);
    // Two calendars in one zip can use the same UID.
    const id = assignedIds.has(preferredId) ? contentId : preferredId;
    assignedIds.add(id);
    const item: PreviewItem = { id, contentId, candidate, status: 'new', missingCount: 0 };
    const ownIds = [contentId, id, candidate.exportedId ?? id];
    return { item, earlier: findEarlierImport(candidate, ownIds) };
  }

  const idsByKind = groupBy(
    [...candidateByContentId.keys()],
    (id) => candidateByContentId.get(id)!.kind,
  );
  const contentIds = ITEM_KINDS.flatMap((kind) => idsByKind.get(kind) ?? []);
  const identifiedItems: IdentifiedItem[] = [];
  await processInBatches(contentIds, IDENTIFY_BATCH_SIZE, task, (batch) =>
    identifiedItems.push(...batch.map(identifyCandidate)),
  );
  return identifiedItems;
}

/** Compares the candidates with the library. The result is grouped by kind. */
export async function classifyCandidates(
  core: Core,
  candidateByContentId: ReadonlyMap<string, Candidate>,
  task: Task,
): Promise<PreviewItem[]> {
  const candidates = [...candidateByContentId.values()];
  const index = await readItemIndex(core.library, candidates, task.createSubtask(0, 0));
  const identifiedItems = await identifyCandidates(
    index,
    candidateByContentId,
    task.createSubtask(0, 0.6),
  );
  const earlierItems = new Set(identifiedItems.map(({ earlier }) => earlier));
  const items: PreviewItem[] = [];

  async function classifyKind(
    kind: ItemKind,
    kindItems: readonly IdentifiedItem[],
    kindTask: Task,
  ) {
    // An item from this file must not make its namesake in the file look like a duplicate.
    const otherRefs = [...index.values()].filter(
      (ref) => ref.kind === kind && !ref.isErased && !earlierItems.has(ref),
    );
    const contentKeys = await readContentKeys(
      core,
      kind,
      otherRefs,
      kindTask.createSubtask(0, 0.5),
    );
    await processInBatches(kindItems, BATCH_SIZE, kindTask.createSubtask(0.5, 1), async (batch) => {
      const earlierRefs = batch.flatMap(({ earlier }) => earlier ?? []);
      const itemById = await readComparableItems(core, kind, earlierRefs);
      for (const { item, earlier } of batch) {
        const status = await resolveStatus(core, item, earlier, { contentKeys, itemById });
        items.push({ ...item, ...status });
      }
    });
  }

  const groups = [...groupBy(identifiedItems, ({ item }) => item.candidate.kind)];
  for (const [groupIndex, [kind, kindItems]] of groups.entries()) {
    await classifyKind(
      kind,
      kindItems,
      task.createSubtask(0.6, 1).createStep(groupIndex, groups.length),
    );
  }
  return items;
}
