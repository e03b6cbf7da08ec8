export type Scheme = 'light' | 'dark';

/** Settings and categories store the light value; the dark one is looked up from it. */
export const ACCENTS = [
  { name: 'teal', light: '#086F91', dark: '#62C6E8' },
  { name: 'indigo', light: '#4350B8', dark: '#A9B2FF' },
  { name: 'plum', light: '#87409E', dark: '#DBA6EC' },
  { name: 'rose', light: '#B52F5B', dark: '#FF9DB9' },
  { name: 'ember', light: '#B23F12', dark: '#FFA47F' },
  { name: 'amber', light: '#875C00', dark: '#F2C14E' },
  { name: 'moss', light: '#35702E', dark: '#93D488' },
  { name: 'slate', light: '#4D5A68', dark: '#B7C3D0' },
] as const;

const fixed = {
  add: '#FF6B35',
  onAdd: '#11181C',
  viewer: '#000000',
  onViewer: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.5)',
  clear: 'transparent',
};

const light = {
  ...fixed,
  desk: '#F5F4F0',
  page: '#FFFFFF',
  ink: '#11181C',
  muted: '#5F676D',
  rule: '#E9ECEF',
  outline: '#C9CED3',
  danger: '#C2283A',
  onAccent: '#FFFFFF',
  wash: 'rgba(17, 24, 28, 0.08)',
};

export type Palette = typeof light;

export const PALETTES: Record<Scheme, Palette> = {
  light,
  dark: {
    ...fixed,
    desk: '#1A1A1A',
    page: '#2C2C2C',
    ink: '#ECEDEE',
    muted: '#A6ACB1',
    rule: '#404040',
    outline: '#5A5F63',
    danger: '#FF8A94',
    onAccent: '#11181C',
    wash: 'rgba(236, 237, 238, 0.12)',
  },
};

export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { photo: 6, page: 8, dialog: 16, round: 999 } as const;

export const SIZE = {
  line: 1,
  headingRule: 2,
  ringStroke: 3,
  spine: 4,
  checkInDot: 14,
  smallIcon: 18,
  icon: 24,
  swatch: 32,
  chip: 36,
  touch: 44,
  row: 48,
  thumbnail: 52,
  tabBar: 58,
  addButton: 60,
  emblem: 88,
  timerRing: 248,
  cover: 280,
  /** Seven touch targets. */
  week: 308,
  dialog: 400,
  column: 640,
  spreadFrom: 800,
  /** Taller than any phone in landscape. */
  spreadMinHeight: 480,
} as const;

export const SHADOW = {
  page: '0 1px 4px rgba(0, 0, 0, 0.12)',
  raised: '0 4px 10px rgba(0, 0, 0, 0.25)',
} as const;

export const OPACITY = { pressed: 0.6, disabled: 0.4, pattern: 0.25, tint: 0.08 } as const;

/** Gradients from top to bottom. White text keeps a contrast of 4.5 even on a white photo. */
export const COVER_SCRIM = {
  aboveText: ['#00000000', '#0000001F', '#00000061', '#0000008F'],
  behindText: ['#0000008F', '#000000C2'],
} as const;

/** From the top of a widget's cover to its bottom. Keeps white text legible on a white photo. */
export const WIDGET_SCRIM = { from: '#0000001A', to: '#000000CC' } as const;

export const FONTS = {
  regular: 'Figtree_400Regular',
  italic: 'Figtree_400Regular_Italic',
  semiBold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;

export const TYPE = {
  hero: { fontFamily: FONTS.bold, fontSize: 96, lineHeight: 108 },
  timer: { fontFamily: FONTS.bold, fontSize: 44, lineHeight: 52 },
  number: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 40 },
  headline: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONTS.bold, fontSize: 19, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  note: { fontFamily: FONTS.italic, fontSize: 16, lineHeight: 32 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  smallLabel: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  tiny: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  caption: {
    fontFamily: FONTS.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const;

/** The dates in the year view. They do not scale, because seven of them share a small month. */
export const SMALL_MONTH_TYPE = {
  compact: { fontSize: 9.5, lineHeight: 17, letterSpacing: -0.3 },
  regular: { fontSize: 12, lineHeight: 21 },
} as const;

/** Bars that do not scroll grow less than the content, which needs the height. */
export const MAX_BAR_TEXT_SCALE = 1.3;

/** Above this text scale a label's icon is omitted, so that long words fit on a narrow screen. */
export const MAX_TEXT_SCALE_WITH_ICON = 1.7;

export type TypeVariant = keyof typeof TYPE;
