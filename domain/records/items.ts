import type { Item, ItemKind, Unstamped } from './kinds';

type AnyItem = Unstamped<ItemKind>;
export type Placement = Pick<Item, 'state' | 'trashedAt' | 'trashedFrom'>;
export type Move = 'archive' | 'unarchive' | 'trash' | 'restore';

export const ACTIVE: Placement = { state: 'active', trashedAt: null, trashedFrom: null };

export function isItem(record: object): record is AnyItem {
  return 'trashedFrom' in record;
}

export function placementOf({ state, trashedAt, trashedFrom }: Placement): Placement {
  return { state, trashedAt, trashedFrom };
}

/** A move that does not apply, such as restoring what is not in the Trash, changes nothing. */
export function placementAfter(item: Placement, move: Move, now: string): Placement {
  if (item.state === 'trashed') {
    return move === 'restore'
      ? { ...ACTIVE, state: item.trashedFrom ?? 'active' }
      : placementOf(item);
  }
  if (move === 'trash') return { state: 'trashed', trashedAt: now, trashedFrom: item.state };
  if (move === 'restore') return placementOf(item);
  return { ...ACTIVE, state: move === 'archive' ? 'archived' : 'active' };
}

/** In the Archive, or in the Trash on the way from it: what Archive Lock guards. */
export function belongsToArchive(item: Placement): boolean {
  return item.state === 'archived' || (item.state === 'trashed' && item.trashedFrom === 'archived');
}

export function photoIdsOf(item: AnyItem): readonly string[] {
  if ('photoIds' in item) return item.photoIds;
  return 'coverImageId' in item && item.coverImageId ? [item.coverImageId] : [];
}

/** Everything that the owner wrote in an item. */
export function wordsOf(item: AnyItem): string {
  if ('text' in item) return item.text;
  return 'note' in item && item.note ? `${item.title}\n${item.note}` : item.title;
}

/** Content is what a sync conflict must never lose: the words and the photos. */
export function sameContent(one: AnyItem, other: AnyItem): boolean {
  return wordsOf(one) === wordsOf(other) && photoIdsOf(one).join() === photoIdsOf(other).join();
}
