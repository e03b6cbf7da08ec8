import { CARD_TEXT_COLORS } from '@/constants/cards';
import { photoIdsOf } from '@/domain/records/items';
import type { CardStyle, Item, Photo } from '@/domain/records/kinds';
import { BACKGROUNDS, type Settings } from '@/domain/settings';

export type CardOptions = Pick<CardStyle, 'layout' | 'textColor' | 'backdrop'>;

export type CardBackdrop =
  | { readonly photo: Photo; readonly background?: undefined }
  | { readonly photo?: undefined; readonly background: Settings['background'] };

/** The options of an item that has no stored style. */
export function getDefaultOptions(item: Item, { accent }: Settings): CardOptions {
  const hue = CARD_TEXT_COLORS.find(({ light }) => light === accent) ?? CARD_TEXT_COLORS[0];
  // Split is the only layout that shows a photo without a scrim.
  const layout = photoIdsOf(item).length > 0 ? 'split' : 'centered';
  return { layout, textColor: hue.light, backdrop: null };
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
