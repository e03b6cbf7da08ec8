import { StyleSheet, Text, type TextStyle } from 'react-native';

import { CARD_TYPE } from '@/constants/cards';

import { useCardTheme } from './card-theme';

export type TextAlign = TextStyle['textAlign'];

interface Props {
  readonly variant: keyof typeof CARD_TYPE;
  /** In design units. */
  readonly fontSize?: number;
  readonly textAlign?: TextAlign;
  readonly numberOfLines?: number;
  readonly children?: string;
}

/** Text that scales with the card and ignores the app's and the system's text size. */
export default function CardText({ variant, fontSize, textAlign, numberOfLines, children }: Props) {
  const { scale, textColor } = useCardTheme();
  if (!children) return null;
  const type = CARD_TYPE[variant];
  const scaledFontSize = (fontSize ?? type.fontSize) * scale;
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={numberOfLines}
      style={[
        styles.text,
        (variant === 'caption' || variant === 'wordmark') && styles.uppercase,
        {
          color: textColor,
          fontFamily: type.fontFamily,
          fontSize: scaledFontSize,
          lineHeight: scaledFontSize * type.lineHeightRatio,
          letterSpacing: type.letterSpacing * scale,
          textAlign,
        },
      ]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
  uppercase: { textTransform: 'uppercase' },
});
