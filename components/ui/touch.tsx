import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { OPACITY } from '@/constants/tokens';

export interface TouchProps extends Omit<PressableProps, 'style'> {
  readonly style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: a button unless told otherwise, which dims while pressed. */
export default function Touch({ style, ...rest }: TouchProps) {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [rest.disabled && styles.disabled, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
