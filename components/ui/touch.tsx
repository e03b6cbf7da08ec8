import { useRef } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { OPACITY } from '@/constants/tokens';
import { usePressGuard } from '@/hooks/use-press-guard';
import { useServices } from '@/hooks/use-services';
import { touchStore } from '@/stores/touch-store';

export interface TouchProps extends Omit<PressableProps, 'style'> {
  readonly style?: StyleProp<ViewStyle>;
  /** Whether a double tap counts as two presses. Defaults to true. */
  readonly isRepeatable?: boolean;
}

/**
 * Anything that can be tapped: a button unless told otherwise, which dims while pressed. It ignores
 * the second half of a double tap on another instance, so give it a `key` if its item can change.
 */
export default function Touch(props: TouchProps) {
  const { style, isRepeatable, onPress, onLongPress, onPressOut, ...rest } = props;
  const services = useServices();
  const acceptPress = usePressGuard({ isRepeatable });
  const isLongPressRef = useRef(false);

  function handlePress(event: GestureResponderEvent) {
    if (acceptPress()) onPress?.(event);
  }

  function handleLongPress(event: GestureResponderEvent) {
    isLongPressRef.current = true;
    onLongPress?.(event);
  }

  function handlePressOut(event: GestureResponderEvent) {
    if (isLongPressRef.current) touchStore(services).getState().reportLongPressEnd();
    isLongPressRef.current = false;
    onPressOut?.(event);
  }

  return (
    <Pressable
      role="button"
      {...rest}
      onPress={handlePress}
      onLongPress={onLongPress && handleLongPress}
      onPressOut={handlePressOut}
      style={({ pressed }) => [rest.disabled && styles.disabled, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
