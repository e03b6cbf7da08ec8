import type { ReactNode } from 'react';

import { ThemeContext, useTheme } from '@/hooks/use-theme';

interface Props {
  readonly maxScale: number;
  readonly children: ReactNode;
}

/** Limits the text scale of every descendant to `maxScale`. */
export default function TextScaleLimit({ maxScale, children }: Props) {
  const theme = useTheme();
  const limitedTheme = theme.textScale > maxScale ? { ...theme, textScale: maxScale } : theme;
  return <ThemeContext value={limitedTheme}>{children}</ThemeContext>;
}
