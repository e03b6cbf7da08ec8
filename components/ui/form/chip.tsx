import { StyleSheet, View } from 'react-native';

import Text from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

interface Props {
  readonly label: string;
  readonly role?: 'radio' | 'checkbox' | 'button';
  readonly selected?: boolean;
  /** The fill when selected, in place of the accent. */
  readonly color?: string;
  readonly onPress: () => void;
}

export default function Chip({ label, role = 'button', selected = false, color, onPress }: Props) {
  const { colors } = useTheme();
  const fill = selected ? (color ?? colors.accent) : colors.page;
  return (
    <Touch
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          { backgroundColor: fill, borderColor: selected ? fill : colors.outline },
        ]}
      >
        <Text variant="smallLabel" tone={selected ? 'onAccent' : 'ink'} centered>
          {label}
        </Text>
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: SIZE.touch,
    minWidth: SIZE.touch,
    maxWidth: '100%',
    paddingVertical: (SIZE.touch - SIZE.chip) / 2,
    justifyContent: 'center',
  },
  chip: {
    minHeight: SIZE.chip,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md + SPACE.xxs,
    borderRadius: RADIUS.round,
    borderWidth: SIZE.line,
  },
});
