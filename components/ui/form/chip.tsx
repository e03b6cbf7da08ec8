import { StyleSheet, View } from 'react-native';

import Icon, { type IconName } from '@/components/ui/icon';
import Text from '@/components/ui/text';
import Touch, { type TouchProps } from '@/components/ui/touch';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

interface Props extends Pick<TouchProps, 'isRepeatable'> {
  readonly label: string;
  /** The accessible name, where `label` alone is ambiguous. */
  readonly 'aria-label'?: string;
  readonly icon?: IconName;
  readonly role?: 'radio' | 'checkbox' | 'button';
  readonly selected?: boolean;
  /** The fill when selected, in place of the accent. */
  readonly color?: string;
  readonly onPress: () => void;
}

export default function Chip({
  label,
  icon,
  role = 'button',
  selected = false,
  color,
  onPress,
  ...rest
}: Props) {
  const { colors } = useTheme();
  const fill = selected ? (color ?? colors.accent) : colors.page;
  return (
    <Touch
      {...rest}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          icon && styles.withIcon,
          { backgroundColor: fill, borderColor: selected ? fill : colors.outline },
        ]}
      >
        {icon && <Icon name={icon} size={SIZE.smallIcon} tone={selected ? 'onAccent' : 'ink'} />}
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
  withIcon: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingLeft: SPACE.md },
});
