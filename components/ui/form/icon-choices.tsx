import { StyleSheet, View } from 'react-native';

import Icon, { type IconName } from '@/components/ui/icon';
import Touch from '@/components/ui/touch';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { chunks } from '@/domain/chunks';
import { useTheme } from '@/hooks/use-theme';

interface Props<Name extends IconName> {
  readonly label: string;
  readonly icons: readonly Name[];
  readonly rowCount?: number;
  readonly value: string;
  readonly labelOf: (icon: Name) => string;
  readonly onChange: (icon: Name) => void;
}

export default function IconChoices<Name extends IconName>({
  label,
  icons,
  rowCount = 3,
  value,
  labelOf,
  onChange,
}: Props<Name>) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.rows}>
      {chunks(icons, Math.ceil(icons.length / rowCount)).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((icon) => (
            <Touch
              key={icon}
              role="radio"
              aria-label={labelOf(icon)}
              aria-checked={icon === value}
              onPress={() => onChange(icon)}
              style={[
                styles.choice,
                { backgroundColor: icon === value ? colors.accent : colors.wash },
              ]}
            >
              <Icon name={icon} tone={icon === value ? 'onAccent' : 'ink'} />
            </Touch>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACE.sm },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  choice: { padding: (SIZE.touch - SIZE.icon) / 2, borderRadius: RADIUS.round },
});
