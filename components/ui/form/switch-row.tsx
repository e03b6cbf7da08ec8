import { StyleSheet, View } from 'react-native';

import Row, { type RowProps } from '@/components/ui/list/row';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

interface Props extends Pick<RowProps, 'label' | 'icon' | 'hint' | 'disabled'> {
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one large target with one name. */
export default function SwitchRow({ value, onChange, ...row }: Props) {
  const { colors } = useTheme();
  const track = value
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.rule, borderColor: colors.muted };
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      end={
        <View style={[styles.track, value && styles.on, track]}>
          <View style={[styles.thumb, { backgroundColor: value ? colors.page : colors.muted }]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: SIZE.touch,
    padding: SPACE.xxs + SIZE.line,
    borderWidth: SIZE.line,
    borderRadius: RADIUS.round,
  },
  on: { alignItems: 'flex-end' },
  thumb: { width: SIZE.smallIcon, height: SIZE.smallIcon, borderRadius: RADIUS.round },
});
