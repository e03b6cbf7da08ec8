import { StyleSheet } from 'react-native';

import Icon from '@/components/ui/icon';
import Touch from '@/components/ui/touch';
import { RADIUS, SHADOW, SIZE, SPACE } from '@/constants/tokens';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useTheme } from '@/hooks/use-theme';

/** What a list leaves free at its end, so that the button covers nothing. */
export const ADD_BUTTON_ROOM = SIZE.addButton + 2 * SPACE.lg;

interface Props {
  readonly label: string;
  readonly onPress: () => void;
}

export default function AddButton({ label, onPress }: Props) {
  const { colors } = useTheme();
  const bottom = useBottomInset() + SPACE.lg;
  return (
    <Touch
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { bottom, backgroundColor: colors.add }]}
    >
      <Icon name="plus" size={SIZE.swatch} tone="onAdd" />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACE.lg,
    width: SIZE.addButton,
    height: SIZE.addButton,
    boxShadow: SHADOW.raised,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
