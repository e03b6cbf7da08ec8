/** The SF Symbol for each icon that a widget can show. All exist in iOS 16. */
export const SF_SYMBOLS = {
  'calendar-heart': 'calendar',
  'cake-variant-outline': 'birthday.cake',
  'heart-multiple-outline': 'heart',
  candle: 'flame',
  'calendar-alert': 'calendar.badge.exclamationmark',
  'calendar-star': 'sparkles',
  'timer-sand': 'hourglass',
  'star-outline': 'star',
  dumbbell: 'dumbbell',
  meditation: 'figure.mind.and.body',
  'book-open-variant': 'book',
  'water-outline': 'drop',
  run: 'figure.run',
  walk: 'figure.walk',
  bike: 'bicycle',
  'pencil-outline': 'pencil',
  translate: 'character.book.closed',
  piano: 'pianokeys',
  'palette-outline': 'paintpalette',
  'bed-outline': 'bed.double',
  'food-apple-outline': 'carrot',
  'candy-off-outline': 'nosign',
  'smoking-off': 'lungs',
  pill: 'pills',
  'piggy-bank-outline': 'banknote',
} as const;

type MappedIcon = keyof typeof SF_SYMBOLS;

export type SymbolName = (typeof SF_SYMBOLS)[MappedIcon];

/** A stored icon name may come from a backup or a newer version. */
export function getSymbolName(icon: string): SymbolName {
  return Object.hasOwn(SF_SYMBOLS, icon) ? SF_SYMBOLS[icon as MappedIcon] : 'star';
}
