import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';

import type { Theme } from '@/constants/theme';
import { TYPE, type TypeVariant } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

export type Tone = keyof Theme['colors'];

interface Props extends TextProps {
  readonly variant?: TypeVariant;
  readonly tone?: Tone;
  /** For a colour that comes from data, such as a category's. */
  readonly color?: string;
  readonly centered?: boolean;
}

export function scaledType(variant: TypeVariant, textScale: number) {
  const { fontSize, lineHeight } = TYPE[variant];
  return { fontSize: fontSize * textScale, lineHeight: Math.round(lineHeight * textScale) };
}

export default function Text({ variant = 'body', tone, color, centered, style, ...rest }: Props) {
  const { colors, textScale } = useTheme();
  return (
    <NativeText
      {...rest}
      style={[
        styles[variant],
        styles.digits,
        centered && styles.centered,
        textScale !== 1 && scaledType(variant, textScale),
        { color: color ?? colors[tone ?? (variant === 'caption' ? 'muted' : 'ink')] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...(TYPE as Record<TypeVariant, TextStyle>),
  digits: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
