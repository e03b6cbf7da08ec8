import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '@/constants/tokens';

/** Holds rows on a page, clipping the first one's rule so that rules stand only between them. */
export default function Lines({ children }: PropsWithChildren) {
  return (
    <View style={styles.clip}>
      <View style={styles.lines}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', marginHorizontal: -SPACE.lg, paddingHorizontal: SPACE.lg },
  lines: { marginTop: -SIZE.line },
});
