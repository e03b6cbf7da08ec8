import { StyleSheet } from 'react-native';

import Icon from '@/components/ui/icon';
import Text from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

interface Props {
  /** The accessible name, which is also displayed while there is no `value`. */
  readonly label: string;
  readonly value?: string;
  readonly isExpanded: boolean;
  readonly onPress: () => void;
}

/** A drop-down button whose parent renders the options. */
export default function SelectButton({ label, value, isExpanded, onPress }: Props) {
  const { colors } = useTheme();
  const tone = isExpanded ? 'accent' : 'ink';
  return (
    <Touch
      aria-label={value ? `${label}, ${value}` : label}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.button, { borderColor: isExpanded ? colors.accent : colors.outline }]}
    >
      <Text variant="smallLabel" tone={tone}>
        {value ?? label}
      </Text>
      <Icon name={isExpanded ? 'menu-up' : 'menu-down'} tone={tone} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.page,
    borderWidth: SIZE.line,
  },
});
