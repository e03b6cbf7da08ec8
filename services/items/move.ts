import { isoInstant } from '@/domain/calendar/local-time';
import { placementAfter, placementOf, type Move } from '@/domain/records/items';
import type { ItemKind, ItemRef, RecordOf } from '@/domain/records/kinds';
import type { Core } from '@/services/core';
import { AppError } from '@/services/errors';
import type { Reader } from '@/services/library/reader';

type Undo = () => Promise<void>;

export async function requireItem<K extends ItemKind>(
  reader: Reader,
  { kind, id }: ItemRef<K>,
): Promise<RecordOf<K>> {
  const item = await reader.get(kind, id);
  if (!item) throw new AppError('errors.itemGone');
  return item;
}

/** Archives, unarchives, trashes or restores an item of any kind. */
export async function moveItem({ library }: Core, ref: ItemRef, move: Move): Promise<Undo> {
  const before = await library.write(async (tx) => {
    const item = await requireItem(tx, ref);
    await tx.save(ref.kind, { ...item, ...placementAfter(item, move, isoInstant(tx.author.now)) });
    return placementOf(item);
  });
  return () =>
    library.write(
      async (tx) => tx.save(ref.kind, { ...(await requireItem(tx, ref)), ...before }),
      'undo',
    );
}
