import { photoIdsOf } from '@/domain/records/items';
import type { ItemKind, Unstamped } from '@/domain/records/kinds';
import type { Core } from '@/services/core';
import type { Transaction } from '@/services/library/transaction';
import type { NewPhoto } from '@/services/photos';
import { keepOverwrittenContent } from '@/services/sync/conflicts';

export interface ItemEdit<K extends ItemKind> {
  readonly kind: K;
  /** The item as its editor opened it. A new one has its id already, so saving twice makes one. */
  readonly opened: Unstamped<K>;
  readonly edited: Partial<Unstamped<K>>;
  /** Photos picked in the editor. Those that the item no longer uses are let go. */
  readonly photos?: readonly NewPhoto[];
  /** Last touches, made inside the same write. `isNew` means that nothing is stored under the id. */
  readonly finish?: (item: Unstamped<K>, tx: Transaction, isNew: boolean) => Promise<Unstamped<K>>;
}

// A Day's date and its lunar reading only make sense together.
const LINKED_FIELDS = ['date', 'yearKnown', 'isLunar', 'lunarMonth', 'lunarDay', 'lunarLeap'];

function changedFields(opened: Readonly<Record<string, unknown>>, edited: object): object {
  const fields = Object.entries(edited);
  const changed = fields.filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(opened[name]),
  );
  const isLinked = ([name]: [string, unknown]) => LINKED_FIELDS.includes(name);
  return Object.fromEntries(
    changed.some(isLinked) ? [...changed, ...fields.filter(isLinked)] : changed,
  );
}

/** Writes only what the owner changed, so a change that synced in meanwhile is not undone. */
export async function saveItem<K extends ItemKind>(core: Core, edit: ItemEdit<K>): Promise<void> {
  const { kind, opened, edited, photos = [], finish } = edit;
  await core.library.write(async (tx) => {
    const stored = await tx.get(kind, opened.id);
    const merged: Unstamped<K> = { ...opened, ...stored, ...changedFields(opened, edited) };
    const item = finish ? await finish(merged, tx, !stored) : merged;
    if (stored) await keepOverwrittenContent(tx, { kind, opened, stored, saved: item });
    await tx.saveAll(
      'photo',
      photos.filter(({ id }) => photoIdsOf(item).includes(id)),
    );
    await tx.save(kind, item);
  });
  core.photos.release(photos.map(({ id }) => id));
}
