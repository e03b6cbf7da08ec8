import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { type CSSStyle } from 'react-native-reanimated';

import Icon from '@/components/ui/icon';
import Touch from '@/components/ui/touch';
import { RADIUS, SHADOW, SIZE, SPACE } from '@/constants/tokens';
import { useIsAddButtonHidden } from '@/hooks/use-add-button';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useStillness } from '@/hooks/use-stillness';
import { useTheme } from '@/hooks/use-theme';

/** What a list leaves free at its end, so that the button covers nothing. */
export const ADD_BUTTON_ROOM = SIZE.addButton + 2 * SPACE.lg;

const TRANSITION: CSSStyle<ViewStyle> = {
  transitionProperty: ['opacity', 'transform'],
  transitionDuration: '160ms',
};

interface Props {
  readonly label: string;
  readonly onPress: () => void;
}

/** Floats over a list, which hides it through `useAddButtonScrollHandler`. */
export default function AddButton({ label, onPress }: Props) {
  const { colors } = useTheme();
  const bottom = useBottomInset() + SPACE.lg;
  const isHidden = useIsAddButtonHidden();
  const isMotionReduced = useStillness();
  return (
    <Animated.View
      style={[
        styles.container,
        { bottom },
        isHidden ? styles.hidden : styles.visible,
        !isMotionReduced && TRANSITION,
      ]}
    >
      <Touch
        aria-label={label}
        onPress={() => onPress()}
        style={[styles.button, { backgroundColor: colors.add }]}
      >
        <Icon name="plus" size={SIZE.swatch} tone="onAdd" />
      </Touch>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', right: SPACE.lg },
  visible: { opacity: 1, transform: [{ scale: 1 }] },
  hidden: { opacity: 0, transform: [{ scale: 0.5 }], pointerEvents: 'none' },
  button: {
    width: SIZE.addButton,
    height: SIZE.addButton,
    boxShadow: SHADOW.raised,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
