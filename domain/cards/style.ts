import { CARD_TEXT_COLORS } from '@/constants/cards';
import { photoIdsOf } from '@/domain/records/items';
import type { CardStyle, Item, ItemKind, Photo } from '@/domain/records/kinds';
import { BACKGROUNDS, type Settings } from '@/domain/settings';

export type CardOptions = Pick<CardStyle, 'layout' | 'textColor' | 'backdrop'>;

export type CardBackdrop =
  | { readonly photo: Photo; readonly background?: undefined }
  | { readonly photo?: undefined; readonly background: Settings['background'] };

/** The options of an item that has no stored style. */
export function getDefaultOptions(kind: ItemKind, item: Item, { accent }: Settings): CardOptions {
  const [neutral] = CARD_TEXT_COLORS;
  if (photoIdsOf(item).length === 0) {
    const hue = CARD_TEXT_COLORS.find(({ light }) => light === accent) ?? neutral;
    return { layout: 'centered', textColor: hue.light, backdrop: null };
  }
  if (kind === 'entry') return { layout: 'split', textColor: neutral.light, backdrop: null };
  return { layout: 'left', textColor: neutral.dark, backdrop: null };
}

/**
 * `backdropKey` is a background's name or a photo's id. A null or unknown key resolves to the
 * first of `photos`, or to the app's background when there is none.
 */
export function resolveBackdrop(
  backdropKey: string | null,
  photos: readonly Photo[],
  settings: Settings,
): CardBackdrop {
  const background = BACKGROUNDS.find((name) => name === backdropKey);
  if (background) return { background };
  const photo = photos.find(({ id }) => id === backdropKey) ?? photos[0];
  return photo ? { photo } : { background: settings.background };
}
