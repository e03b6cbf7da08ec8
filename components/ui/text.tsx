import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';

import { getScaledType, type Theme } from '@/constants/theme';
import { TYPE, type TypeVariant } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

export type Tone = keyof Theme['colors'];

interface Props extends Omit<TextProps, 'allowFontScaling' | 'accessibilityLiveRegion'> {
  readonly variant?: TypeVariant;
  readonly tone?: Tone;
  /** For a colour that comes from data, such as a category's. */
  readonly color?: string;
  readonly centered?: boolean;
  readonly 'aria-live'?: 'polite' | 'assertive';
}

/** Applies the theme's `textScale`, so `maxFontSizeMultiplier` limits the app's setting too. */
export default function Text(props: Props) {
  const { variant = 'body', tone, color, centered, maxFontSizeMultiplier, style, ...rest } = props;
  const { colors, textScale } = useTheme();
  const scale = Math.min(textScale, maxFontSizeMultiplier ?? Infinity);
  return (
    <NativeText
      {...rest}
      // React Native translates `aria-live` for View, but not for Text.
      accessibilityLiveRegion={props['aria-live']}
      allowFontScaling={false}
      style={[
        styles[variant],
        styles.digits,
        centered && styles.centered,
        scale !== 1 && getScaledType(variant, scale),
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
