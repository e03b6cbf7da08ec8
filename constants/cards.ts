import { ACCENTS, FONTS, PALETTES } from './tokens';

/** Lengths on a card are in design units, which scale with the card's rendered width. */
export const CARD_SIZE = {
  width: 360,
  padding: 28,
  spine: 6,
  icon: 26,
  badge: 48,
  watermark: 250,
  tileMinWidth: 190,
  tileRadius: 28,
  dot: 11,
  dividerWidth: 32,
  scrimFade: 200,
  splitPadding: 20,
  splitMinPageHeight: 140,
  splitMinTitleWidth: 140,
} as const;

/** `safeInset` keeps text clear of the controls that apps draw over a story's top and bottom. */
export const CARD_FORMAT_METRICS = {
  post: { height: 450, safeInset: 0, extraExcerptLines: 0 },
  story: { height: 640, safeInset: 52, extraExcerptLines: 3 },
} as const;

export const CARD_TYPE = {
  value: { fontFamily: FONTS.bold, fontSize: 124, lineHeightRatio: 1.12, letterSpacing: 0 },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeightRatio: 1.25, letterSpacing: 0 },
  occasion: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeightRatio: 1.5, letterSpacing: 0 },
  message: { fontFamily: FONTS.italic, fontSize: 19, lineHeightRatio: 1.35, letterSpacing: 0 },
  excerpt: { fontFamily: FONTS.italic, fontSize: 16, lineHeightRatio: 1.5, letterSpacing: 0 },
  subtitle: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeightRatio: 1.4, letterSpacing: 0 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeightRatio: 1.4, letterSpacing: 2 },
  wordmark: { fontFamily: FONTS.semiBold, fontSize: 8, lineHeightRatio: 1.4, letterSpacing: 1.6 },
} as const;

/** Font sizes that replace those of `CARD_TYPE` to fit the content. */
export const CARD_FONT_SIZE = {
  mediumValue: 84,
  compactValue: 52,
  compactCaption: 10,
  compactTitle: 23,
  minTitle: 17,
  minMessage: 13,
  shortExcerpt: 22,
  compactExcerpt: 14,
} as const;

export const CARD_OPACITY = { watermark: 0.12, confetti: 0.9 } as const;

export const CARD_ROTATION = { tile: '-3deg', watermark: '12deg' } as const;

/** Each hue has a text colour for a `light` card and one for a `dark` card. */
export const CARD_TEXT_COLORS = [
  { name: 'neutral', light: PALETTES.light.ink, dark: PALETTES.light.page },
  ...ACCENTS.filter(({ name }) => name !== 'slate'),
] as const;

export const CARD_IMAGE = { pixelWidth: 1440, jpegQuality: 0.95 } as const;
