import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/tokens';

/** Buttons or chips side by side, which wrap when the text is large. */
export default function Wrap({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACE.sm,
  },
});
