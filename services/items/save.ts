import { getFieldGroup, listChangedGroups, type Fields } from '@/domain/records/field-groups';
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

/** The fields of `edited` in every field group that differs from `opened`. */
function pickChangedGroups(opened: Fields, edited: Fields): Fields {
  const groups = listChangedGroups(opened, edited);
  const fields = Object.entries({ ...opened, ...edited });
  return Object.fromEntries(fields.filter(([name]) => groups.includes(getFieldGroup(name))));
}

/** Writes only what the owner changed, so a change that synced in meanwhile is not undone. */
export async function saveItem<K extends ItemKind>(core: Core, edit: ItemEdit<K>): Promise<void> {
  const { kind, opened, edited, photos = [], finish } = edit;
  await core.library.write(async (tx) => {
    const stored = await tx.get(kind, opened.id);
    const merged: Unstamped<K> = { ...opened, ...stored, ...pickChangedGroups(opened, edited) };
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
