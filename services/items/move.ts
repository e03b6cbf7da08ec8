import { isoInstant } from '@/domain/calendar/local-time';
import { placementAfter, placementOf, type Move } from '@/domain/records/items';
import type { ItemKind, ItemRef, RecordOf } from '@/domain/records/kinds';
import type { Core } from '@/services/core';
import { AppError } from '@/services/errors';
import type { Reader } from '@/services/library/reader';

/** False when the user cancels the Archive Lock prompt. */
type Undo = () => Promise<boolean>;

export async function requireItem<K extends ItemKind>(
  reader: Reader,
  { kind, id }: ItemRef<K>,
): Promise<RecordOf<K>> {
  const item = await reader.get(kind, id);
  if (!item) throw new AppError('errors.itemGone');
  return item;
}

/** Archives, unarchives, trashes or restores an item of any kind. */
export async function moveItem({ library, lock }: Core, ref: ItemRef, move: Move): Promise<Undo> {
  // The user has just seen the item that they archive. Every other Undo is an ordinary edit.
  const grant = move === 'archive' ? lock.createGrant() : undefined;
  const before = await library.write(async (tx) => {
    const item = await requireItem(tx, ref);
    await tx.save(ref.kind, { ...item, ...placementAfter(item, move, isoInstant(tx.author.now)) });
    return placementOf(item);
  });
  const restorePlacement = () =>
    library.write(
      async (tx) => tx.save(ref.kind, { ...(await requireItem(tx, ref)), ...before }),
      'undo',
    );
  return async () => (await lock.authenticateOnRefusal(restorePlacement, grant)) !== 'cancelled';
}
