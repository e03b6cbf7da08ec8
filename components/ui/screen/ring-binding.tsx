import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OPACITY, RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

export const RING_BINDING_WIDTH = 28;
const RING_SPACING = 52;

export default function RingBinding() {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const ringCount = Math.floor(useWindowDimensions().height / RING_SPACING);
  const ringColors = { borderColor: colors.muted, backgroundColor: colors.page };
  return (
    <View aria-hidden style={[styles.binding, { marginTop: top + SPACE.xl }]}>
      <View style={[styles.centerLine, { backgroundColor: colors.muted }]} />
      {Array.from({ length: ringCount }, (_, index) => (
        <View key={index} style={[styles.ring, ringColors]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  binding: {
    width: RING_BINDING_WIDTH,
    marginBottom: SPACE.xl,
    alignItems: 'center',
    justifyContent: 'space-around',
  },
  centerLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: SIZE.line,
    opacity: OPACITY.disabled,
  },
  ring: { width: '100%', height: SPACE.sm, borderRadius: RADIUS.round, borderWidth: SIZE.line },
});
