import type { ItemKind, ItemRef, RecordOf } from '@/domain/records/kinds';
import type { Core } from '@/services/core';

import { IS_IN_TRASH } from './trash-periods';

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
  if (item.state !== 'trashed') return { status: 'found', item };
  const isInTrash = (await library.count(kind, `WHERE id = ? AND ${IS_IN_TRASH}`, [id])) > 0;
  return { status: isInTrash ? 'trashed' : 'missing' };
}
