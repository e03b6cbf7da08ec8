import { StyleSheet, View } from 'react-native';

import { ACCENTS, RADIUS, SIZE, SPACE } from '@/constants/tokens';
import type { ItemKind } from '@/domain/records/kinds';
import { useTheme } from '@/hooks/use-theme';

export const MARKER_SIZE = SPACE.sm - SPACE.xxs;

const [teal, , plum, , ember, , moss] = ACCENTS;
const KIND_COLORS = { day: teal, moment: plum, entry: ember, goal: moss };

interface Props {
  readonly kind: ItemKind;
  /** True on the selected cell, where all markers share one color and differ by shape. */
  readonly onAccent?: boolean;
}

export default function KindMarker({ kind, onAccent }: Props) {
  const { colors, scheme } = useTheme();
  const color = onAccent ? colors.onAccent : KIND_COLORS[kind][scheme];
  const backgroundColor = kind === 'moment' ? colors.clear : color;
  return <View style={[styles.marker, styles[kind], { borderColor: color, backgroundColor }]} />;
}

const styles = StyleSheet.create({
  marker: { width: MARKER_SIZE, height: MARKER_SIZE },
  day: { borderRadius: RADIUS.round },
  moment: { borderRadius: RADIUS.round, borderWidth: SIZE.line },
  entry: { borderRadius: SIZE.line },
  goal: { transform: [{ rotate: '45deg' }, { scale: 0.85 }] },
});
