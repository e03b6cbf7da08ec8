import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import Row, { type RowProps } from '@/components/ui/list/row';
import { useTheme } from '@/hooks/use-theme';

interface Props extends Pick<RowProps, 'label' | 'icon' | 'hint' | 'disabled'> {
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one large target with one name. */
export default function SwitchRow({ value, onChange, ...row }: Props) {
  const { colors } = useTheme();
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      end={
        <View aria-hidden style={styles.indicator}>
          <Switch value={value} color={colors.accent} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
