import {
  getDefaultOptions,
  resolveBackdrop,
  type CardBackdrop,
  type CardOptions,
} from '@/domain/cards/style';
import { photoIdsOf } from '@/domain/records/items';
import type { ItemKind, ItemRef, KindedItem, Photo, RecordOf } from '@/domain/records/kinds';
import type { Core } from '@/services/core';
import { AppError } from '@/services/errors';
import { openItem } from '@/services/items/open';

import { readCardContent, type CardContent } from './content';

export interface Card extends Omit<CardOptions, 'backdrop'> {
  readonly content: CardContent;
  readonly backdrop: CardBackdrop;
  /** The item's photos, any of which can be the backdrop. */
  readonly photos: readonly Photo[];
}

/** Rejects when the item is locked, trashed or missing. */
export async function requireAccessibleItem<K extends ItemKind>(
  core: Core,
  itemRef: ItemRef<K>,
): Promise<RecordOf<K>> {
  const result = await openItem(core, itemRef);
  if (result.status === 'found') return result.item;
  throw new AppError(result.status === 'locked' ? 'lock.itemLocked' : 'errors.itemGone');
}

export async function readCard(core: Core, { kind, id }: ItemRef): Promise<Card> {
  const item = await requireAccessibleItem(core, { kind, id });
  const photoIds = photoIdsOf(item);
  const [content, storedStyle, photosById] = await Promise.all([
    readCardContent(core, { kind, item } as KindedItem),
    core.library.get('cardStyle', id),
    core.library.getMany('photo', photoIds),
  ]);
  const settings = core.settings.current();
  const { layout, textColor, backdrop, format, message } =
    storedStyle ?? getDefaultOptions(item, settings);
  const photos = photoIds.flatMap((photoId) => photosById.get(photoId) ?? []);
  return {
    content,
    layout,
    textColor,
    format,
    message,
    photos,
    backdrop: resolveBackdrop(backdrop, photos, content.tone, settings),
  };
}

/** Merges inside the transaction, so changes made in quick succession are all kept. */
export function updateCardStyle(
  { library, settings }: Core,
  { kind, id }: ItemRef,
  changes: Partial<CardOptions>,
): Promise<void> {
  return library.write(async (tx) => {
    const item = await tx.get(kind, id);
    if (!item) throw new AppError('errors.itemGone');
    const storedStyle = await tx.get('cardStyle', id);
    const options = storedStyle ?? getDefaultOptions(item, settings.current());
    await tx.save('cardStyle', { ...options, ...changes, id });
  });
}
