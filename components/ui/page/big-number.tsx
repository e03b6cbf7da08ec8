import { StyleSheet, View } from 'react-native';

import Text from '@/components/ui/text';

interface Props {
  readonly value: string;
  readonly caption?: string;
  readonly variant?: 'number' | 'headline' | 'heading';
  /** In place of the accent. */
  readonly color?: string;
  readonly centered?: boolean;
}

/** A tinted number over a small capital caption. */
export default function BigNumber({ value, caption, variant = 'number', color, centered }: Props) {
  return (
    <View style={centered ? styles.centered : styles.right}>
      <Text variant={variant} tone="accent" color={color}>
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
