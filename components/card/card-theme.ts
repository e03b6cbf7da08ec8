import { createContext, use } from 'react';

import type { Scheme } from '@/constants/tokens';

interface CardTheme {
  /** Points per design unit. */
  readonly scale: number;
  readonly textColor: string;
  readonly scheme: Scheme;
}

export const CardThemeContext = createContext<CardTheme | null>(null);

export function useCardTheme(): CardTheme {
  const theme = use(CardThemeContext);
  if (!theme) throw new Error('useCardTheme must be called inside <CardView>.');
  return theme;
}
