import type { Fields } from './field-groups';
import type { Item, ItemKind, Unstamped } from './kinds';

type AnyItem = Unstamped<ItemKind>;
export type Placement = Pick<Item, 'state' | 'trashedAt' | 'trashedFrom' | 'copyOf'>;
export type Move = 'archive' | 'unarchive' | 'trash' | 'restore';

export const ACTIVE: Placement = {
  state: 'active',
  trashedAt: null,
  trashedFrom: null,
  copyOf: null,
};

/** What a merge or an import must never lose: the owner's words and photos. */
export const CONTENT_FIELDS = ['title', 'note', 'text', 'coverImageId', 'photoIds'];

export function isItem(record: object): record is AnyItem {
  return 'trashedFrom' in record;
}

export function placementOf({ state, trashedAt, trashedFrom, copyOf }: Placement): Placement {
  return { state, trashedAt, trashedFrom, copyOf };
}

/** A move that does not apply, such as restoring what is not in the Trash, changes nothing. */
export function placementAfter(item: Placement, move: Move, now: string): Placement {
  if (item.state === 'trashed') {
    return move === 'restore'
      ? { ...ACTIVE, state: item.trashedFrom ?? 'active' }
      : placementOf(item);
  }
  if (move === 'trash')
    return { ...ACTIVE, state: 'trashed', trashedAt: now, trashedFrom: item.state };
  if (move === 'restore') return placementOf(item);
  return { ...ACTIVE, state: move === 'archive' ? 'archived' : 'active' };
}

/** In the Archive, or in the Trash on the way from it: what Archive Lock guards. */
export function belongsToArchive(item: Placement): boolean {
  return item.state === 'archived' || (item.state === 'trashed' && item.trashedFrom === 'archived');
}

/** Makes `item` belong to the Archive, without taking it out of the Trash. */
export function placeInArchive<Value extends Placement>(item: Value): Value {
  return item.state === 'trashed'
    ? { ...item, trashedFrom: 'archived' }
    : { ...item, state: 'archived' };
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

/** The content fields of `item` that hold text or a photo that `replacement` lacks. */
export function listLostContent(item: Fields, replacement: Fields | undefined): string[] {
  return CONTENT_FIELDS.filter((name) => {
    const keptValues = [replacement?.[name]].flat();
    return [item[name]].flat().some((value) => value && !keptValues.includes(value));
  });
}
