import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

interface Props {
  /** From 0 to 1. */
  readonly fraction: number;
  /** Without a label it is decoration, hidden from a screen reader. */
  readonly label?: string;
  readonly thin?: boolean;
  readonly color?: string;
}

export default function ProgressLine({ fraction, label, thin, color }: Props) {
  const { colors } = useTheme();
  // Rounded to under a pixel, so that a slow countdown does not update the views each second.
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 1000) / 10;
  return (
    <View
      accessible={Boolean(label)}
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, thin && styles.thin, { backgroundColor: colors.wash }]}
    >
      <View style={{ width: `${percent}%`, backgroundColor: color ?? colors.accent }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: SPACE.sm, flexDirection: 'row', borderRadius: RADIUS.round, overflow: 'hidden' },
  thin: { height: SIZE.headingRule },
});
