import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { Tone } from '@/components/ui/text';
import { OPACITY, SPACE } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

const PIECE_COUNT = 12;

// Coprime steps scatter the pieces without randomness, so that rendering stays pure.
const PLACEMENTS = Array.from({ length: PIECE_COUNT }, (_, index): ViewStyle => ({
  left: `${52 + index * 4}%`,
  top: `${4 + ((index * index * 29 + index * 17) % 83)}%`,
  transform: [{ rotate: `${index * 67}deg` }],
}));

/** Static confetti over the right half of its parent, clear of most text. */
export default function ConfettiPattern({ tone }: { readonly tone: Tone }) {
  const backgroundColor = useTheme().colors[tone];
  return (
    <View aria-hidden style={styles.pattern}>
      {PLACEMENTS.map((placement, index) => (
        <View key={index} style={[styles.piece, placement, { backgroundColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pattern: { position: 'absolute', inset: 0, opacity: OPACITY.pattern, pointerEvents: 'none' },
  piece: { position: 'absolute', width: SPACE.sm, height: SPACE.xs, borderRadius: SPACE.xxs },
});
