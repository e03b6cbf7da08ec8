import { FONTS, SPACE } from '@/constants/tokens';

export const PAGE_PADDING = SPACE.lg;

export const FILL_PARENT = { width: 'match_parent', height: 'match_parent' } as const;

export const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

/** In a LinearLayout, a weighted child takes exactly the remaining space only if its size is 0. */
export const FILL_ROW = { flex: 1, width: 0 } as const;

export const TEXT_STYLES = {
  bold: { fontFamily: FONTS.bold, fontWeight: '700', fontSize: 15 },
  body: { fontFamily: FONTS.regular, fontSize: 15 },
  message: { fontFamily: FONTS.semiBold, fontWeight: '600', fontSize: 14, textAlign: 'center' },
  label: { fontFamily: FONTS.semiBold, fontWeight: '600', fontSize: 12 },
  footer: { fontFamily: FONTS.regular, fontSize: 12 },
  caption: { fontFamily: FONTS.semiBold, fontWeight: '600', fontSize: 11, letterSpacing: 0.8 },
} as const;
