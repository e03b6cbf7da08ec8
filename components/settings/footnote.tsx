import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import Text from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';

export default function Footnote({ children }: PropsWithChildren) {
  return (
    <Text variant="small" tone="muted" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: SPACE.xs } });
