import type { ReactNode } from 'react';

import { themeFor } from '@/constants/theme';
import { ThemeContext, useTheme } from '@/hooks/use-theme';

interface Props {
  /** A stored colour. Null keeps the app's accent. */
  readonly color: string | null;
  readonly children: ReactNode;
}

/** Replaces the theme's accent for `children`. */
export default function AccentScope({ color, children }: Props) {
  const theme = useTheme();
  const scopedTheme = color === null ? theme : themeFor(theme.scheme, color, theme.textScale);
  return <ThemeContext value={scopedTheme}>{children}</ThemeContext>;
}
