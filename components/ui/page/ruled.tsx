import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

interface Props {
  /** Adds room above and below, for content that is not a `Row`. */
  readonly padded?: boolean;
  readonly children: ReactNode;
}

/** One line of a page. Its rule is above it, and `Lines` hides the first. */
export default function Ruled({ padded, children }: Props) {
  const { colors } = useTheme();
  return (
    <View style={[styles.line, padded && styles.padded, { borderTopColor: colors.rule }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { borderTopWidth: SIZE.line },
  padded: { paddingVertical: SPACE.sm, gap: SPACE.xs },
});
