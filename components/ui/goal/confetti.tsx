import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { type CSSStyle } from 'react-native-reanimated';

import { ACCENTS, SPACE } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

const PIECE_COUNT = 16;

/** Varies each piece by its index, so that rendering stays pure. */
function buildFlight(index: number): CSSStyle<ViewStyle> {
  const rise = SPACE.xl + (index % 3) * SPACE.md;
  const drift = ((index % 5) - 2) * SPACE.sm;
  const spin = index % 2 === 0 ? 180 : -180;
  const buildTransform = (progress: number, translateY: number) => [
    { translateX: drift * progress },
    { translateY },
    { rotate: `${spin * progress * 2}deg` },
  ];
  return {
    animationName: {
      '0%': { opacity: 1, transform: buildTransform(0, 0) },
      '45%': { opacity: 1, transform: buildTransform(0.5, -rise) },
      '100%': { opacity: 0, transform: buildTransform(1, 0) },
    },
    animationDuration: 900,
    animationDelay: index * 20,
    animationTimingFunction: 'ease-out',
  };
}

/** Plays once on mount along the width of its parent, and is invisible afterwards. */
export default function Confetti() {
  const { scheme } = useTheme();
  return (
    <View aria-hidden testID="confetti" style={styles.pieces}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <Animated.View
          key={index}
          style={[
            styles.piece,
            { backgroundColor: ACCENTS[index % ACCENTS.length]![scheme] },
            buildFlight(index),
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pieces: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  piece: { width: SPACE.sm, height: SPACE.xs, borderRadius: SPACE.xxs, opacity: 0 },
});
