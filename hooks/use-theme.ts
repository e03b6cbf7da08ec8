import { createContext, use } from 'react';

import { themeFor, type Theme } from '@/constants/theme';
import { DEFAULT_SETTINGS } from '@/domain/settings';

export const ThemeContext = createContext(themeFor('light', DEFAULT_SETTINGS.accent, 1));

export function useTheme(): Theme {
  return use(ThemeContext);
}
