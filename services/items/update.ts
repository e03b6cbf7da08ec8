import { isoInstant } from '@/domain/calendar/local-time';
import type { ItemKind, RecordOf } from '@/domain/records/kinds';
import type { Core } from '@/services/core';
import { AppError } from '@/services/errors';
import type { Reader } from '@/services/library/reader';
import type { AccessGrant } from '@/services/lock/session';

/** False when the user cancels the Archive Lock prompt. */
export type Undo = () => Promise<boolean>;

interface ItemsUpdate<K extends ItemKind> {
  readonly kind: K;
  readonly ids: readonly string[];
  readonly getChanges: (item: RecordOf<K>, now: string) => Partial<RecordOf<K>>;
  /** Lets the Undo pass Archive Lock without a prompt. */
  readonly undoGrant?: AccessGrant;
}

/** Skips the ids that have been erased, and throws if all of them have. */
async function readExistingItems<K extends ItemKind>(
  reader: Reader,
  kind: K,
  ids: readonly string[],
): Promise<RecordOf<K>[]> {
  const items = await reader.getMany(kind, ids);
  if (items.size === 0) throw new AppError('errors.itemGone');
  return [...items.values()];
}

/** Changes several items in one write. Its Undo restores only the fields that were changed. */
export async function updateItems<K extends ItemKind>(
  { library, lock }: Core,
  { kind, ids, getChanges, undoGrant }: ItemsUpdate<K>,
): Promise<Undo> {
  const previousFieldsById = new Map<string, object>();
  await library.write(async (tx) => {
    const updatedItems: RecordOf<K>[] = [];
    for (const item of await readExistingItems(tx, kind, ids)) {
      const changes = getChanges(item, isoInstant(tx.author.now));
      const previousFields = Object.entries(item).filter(([name]) => name in changes);
      previousFieldsById.set(item.id, Object.fromEntries(previousFields));
      updatedItems.push({ ...item, ...changes });
    }
    await tx.saveAll(kind, updatedItems);
  });

  const restoreFields = () =>
    library.write(async (tx) => {
      const items = await readExistingItems(tx, kind, [...previousFieldsById.keys()]);
      await tx.saveAll(
        kind,
        items.map((item) => ({ ...item, ...previousFieldsById.get(item.id) })),
      );
    }, 'undo');
  return async () => (await lock.authenticateOnRefusal(restoreFields, undoGrant)) !== 'cancelled';
}
