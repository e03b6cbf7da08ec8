import { StyleSheet, View } from 'react-native';

import Text from './text';

// These are large already; growing as much as body text would push five digits off the page.
const MOST_GROWTH = { hero: 1, number: 1.3, headline: 1.5, heading: 2 } as const;

interface Props {
  readonly value: string;
  readonly caption?: string;
  readonly variant?: keyof typeof MOST_GROWTH;
  /** In place of the accent. */
  readonly color?: string;
  readonly centered?: boolean;
}

/** A tinted number over a small capital caption. */
export default function BigNumber({ value, caption, variant = 'number', color, centered }: Props) {
  return (
    <View style={centered ? styles.centered : styles.right}>
      <Text
        variant={variant}
        tone="accent"
        color={color}
        maxFontSizeMultiplier={MOST_GROWTH[variant]}
      >
        {value}
      </Text>
      {caption ? (
        <Text variant="caption" centered={centered}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  right: { alignItems: 'flex-end' },
});
