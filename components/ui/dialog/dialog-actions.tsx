import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import Wrap from '@/components/ui/wrap';
import { SPACE } from '@/constants/tokens';

export default function DialogActions({ children }: PropsWithChildren) {
  return <Wrap style={styles.actions}>{children}</Wrap>;
}

const styles = StyleSheet.create({ actions: { justifyContent: 'flex-end', marginTop: SPACE.sm } });
