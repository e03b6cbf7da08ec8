import { ActivityIndicator, StyleSheet } from 'react-native';

import { MAX_TEXT_SCALE_WITH_ICON, RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

import Icon, { type IconName } from './icon';
import Text from './text';
import Touch from './touch';

const MIN_WIDTH = 2 * SIZE.touch;

const LOOKS = {
  primary: { fill: 'accent', edge: 'accent', ink: 'onAccent' },
  secondary: { fill: 'page', edge: 'outline', ink: 'ink' },
  quiet: { fill: 'clear', edge: 'clear', ink: 'accent' },
  quietDanger: { fill: 'clear', edge: 'clear', ink: 'danger' },
  danger: { fill: 'danger', edge: 'danger', ink: 'onAccent' },
} as const;

interface Props {
  readonly label: string;
  readonly look?: keyof typeof LOOKS;
  readonly icon?: IconName;
  readonly pill?: boolean;
  /** Shares a row's spare width with its neighbours. */
  readonly grow?: boolean;
  readonly busy?: boolean;
  readonly disabled?: boolean;
  readonly onPress: () => void;
}

export default function Button({
  label,
  look = 'primary',
  icon,
  pill,
  grow,
  busy,
  disabled,
  onPress,
}: Props) {
  const { colors, textScale } = useTheme();
  const hasSpaceForIcon = textScale <= MAX_TEXT_SCALE_WITH_ICON;
  const { fill, edge, ink } = LOOKS[look];
  return (
    <Touch
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        pill && styles.pill,
        grow && styles.grow,
        { backgroundColor: colors[fill], borderColor: colors[edge] },
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !busy && hasSpaceForIcon && <Icon name={icon} size={SIZE.smallIcon} tone={ink} />}
      <Text variant="label" tone={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.row,
    minWidth: MIN_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.page,
    borderWidth: SIZE.line,
    maxWidth: '100%',
  },
  pill: { minHeight: SIZE.touch, borderRadius: RADIUS.round, paddingHorizontal: SPACE.xl },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1 },
});
