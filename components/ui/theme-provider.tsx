import type { PropsWithChildren } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { configureFonts, DefaultTheme, PaperProvider, type MD3Theme } from 'react-native-paper';

import SystemBars from '@/components/ui/screen/system-bars';
import { accentOf, limitTextScale, themeFor, type Theme } from '@/constants/theme';
import { FONTS } from '@/constants/tokens';
import { useSetting } from '@/hooks/use-setting';
import { useStillness } from '@/hooks/use-stillness';
import { ThemeContext } from '@/hooks/use-theme';
import { useWindowTheme } from '@/hooks/use-window-theme';

function toPaperTheme({ scheme, colors }: Theme, accent: string, still: boolean): MD3Theme {
  const { page } = colors;
  return {
    // Paper's Babel plugin does not map MD3DarkTheme, so importing it bundles every component.
    ...DefaultTheme,
    dark: scheme === 'dark',
    animation: { scale: still ? 0 : 1 },
    fonts: configureFonts({ config: { fontFamily: FONTS.semiBold, fontWeight: 'normal' } }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      inversePrimary: accentOf(accent)[scheme === 'dark' ? 'light' : 'dark'],
      background: colors.desk,
      surface: page,
      onSurface: colors.ink,
      onSurfaceVariant: colors.muted,
      inverseSurface: colors.ink,
      inverseOnSurface: page,
      outline: colors.outline,
      error: colors.danger,
      backdrop: colors.scrim,
      elevation: {
        level0: colors.clear,
        level1: page,
        level2: page,
        level3: page,
        level4: page,
        level5: page,
      },
    },
  };
}

export default function ThemeProvider({ children }: PropsWithChildren) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useSetting('appearance');
  const accent = useSetting('accent');
  const { fontScale, width } = useWindowDimensions();
  const textScale = limitTextScale(useSetting('textScale') * fontScale, width);
  const still = useStillness();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = themeFor(scheme, accent, textScale);
  useWindowTheme(appearance, theme.colors.desk);
  return (
    <ThemeContext value={theme}>
      <SystemBars scheme={scheme} />
      <PaperProvider theme={toPaperTheme(theme, accent, still)}>{children}</PaperProvider>
    </ThemeContext>
  );
}
