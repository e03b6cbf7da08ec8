import { FONTS, SIZE, SPACE } from '@/constants/tokens';

export const PAGE_PADDING = { left: SIZE.spine + SPACE.md, right: SPACE.lg } as const;

/** In a LinearLayout, a weighted child takes exactly the remaining space only if its size is 0. */
export const FILL_ROW = { flex: 1, width: 0 } as const;

export const TEXT_STYLES = {
  bold: { fontFamily: FONTS.bold, fontWeight: '700', fontSize: 15 },
  body: { fontFamily: FONTS.regular, fontSize: 15 },
  message: { fontFamily: FONTS.semiBold, fontWeight: '600', fontSize: 14, textAlign: 'center' },
  footer: { fontFamily: FONTS.regular, fontSize: 12 },
  caption: { fontFamily: FONTS.semiBold, fontWeight: '600', fontSize: 11, letterSpacing: 0.8 },
} as const;
