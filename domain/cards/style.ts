import { CARD_TEXT_COLORS } from '@/constants/cards';
import { DEFAULT_CARD_STYLE } from '@/domain/records/defaults';
import { photoIdsOf } from '@/domain/records/items';
import type { CardStyle, Item, Photo } from '@/domain/records/kinds';
import { BACKGROUNDS, type Settings } from '@/domain/settings';

type Background = Settings['background'];

export type CardOptions = Pick<
  CardStyle,
  'layout' | 'textColor' | 'backdrop' | 'format' | 'message'
>;

export type CardBackdrop =
  | { readonly photo: Photo; readonly background?: undefined }
  | { readonly photo?: undefined; readonly background: Background };

export type CardTone = 'festive' | 'neutral' | 'solemn';

const FESTIVE_BACKGROUNDS: readonly Background[] = ['particles', 'circles'];
const SOLEMN_BACKGROUND: Background = 'dawn';

export function getCardTone(item: Item): CardTone {
  if (!('occasion' in item)) return 'neutral';
  switch (item.occasion) {
    case 'birthday':
    case 'anniversary':
      return 'festive';
    case 'memorial':
      return 'solemn';
    // Some holidays, such as Qingming, are days of mourning.
    case 'holiday':
    case 'event':
    case 'deadline':
      return 'neutral';
  }
}

export function listBackgrounds(tone: CardTone): Background[] {
  return BACKGROUNDS.filter((name) => tone !== 'solemn' || !FESTIVE_BACKGROUNDS.includes(name));
}

/** The options of an item that has no stored style. */
export function getDefaultOptions(item: Item, { accent }: Settings): CardOptions {
  const [neutralHue] = CARD_TEXT_COLORS;
  const accentHue = CARD_TEXT_COLORS.find(({ light }) => light === accent) ?? neutralHue;
  const hue = getCardTone(item) === 'solemn' ? neutralHue : accentHue;
  // Split is the only layout that shows a photo without a scrim.
  const layout = photoIdsOf(item).length > 0 ? 'split' : 'centered';
  return { ...DEFAULT_CARD_STYLE, layout, textColor: hue.light };
}

/**
 * `backdropKey` is a background's name or a photo's id. A key that is null, unknown or unsuited to
 * `tone` resolves to the first of `photos`, or to the app's background when there is none.
 */
export function resolveBackdrop(
  backdropKey: string | null,
  photos: readonly Photo[],
  tone: CardTone,
  settings: Settings,
): CardBackdrop {
  const findBackground = (key: string | null) => listBackgrounds(tone).find((name) => name === key);
  const background = findBackground(backdropKey);
  if (background) return { background };
  const photo = photos.find(({ id }) => id === backdropKey) ?? photos[0];
  if (photo) return { photo };
  return { background: findBackground(settings.background) ?? SOLEMN_BACKGROUND };
}
