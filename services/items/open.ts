import type { ItemKind, ItemRef, RecordOf } from '@/domain/records/kinds';
import type { Core } from '@/services/core';

export type Opened<K extends ItemKind> =
  | { readonly status: 'found'; readonly item: RecordOf<K> }
  | { readonly status: 'missing' | 'trashed' | 'locked' };

/** The one way by which a screen gets an item by its id. */
export async function openItem<K extends ItemKind>(
  { library, lock }: Core,
  { kind, id }: ItemRef<K>,
): Promise<Opened<K>> {
  const item = await library.get(kind, id);
  if (!item) return { status: 'missing' };
  if (lock.hides(item)) return { status: 'locked' };
  return item.state === 'trashed' ? { status: 'trashed' } : { status: 'found', item };
}
