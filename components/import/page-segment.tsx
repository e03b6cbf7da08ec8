import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Ruled from '@/components/ui/page/ruled';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

import type { RowPosition } from './preview-rows';

interface Props {
  readonly position: RowPosition;
  readonly spineTone: 'accent' | 'danger';
  readonly children: ReactNode;
}

/** One row of a ruled page whose rows are virtualized. */
export default function PageSegment({ position, spineTone, children }: Props) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.segment,
        position.isFirst && styles.first,
        position.isLast && styles.last,
        { backgroundColor: colors.page, borderLeftColor: colors[spineTone] },
      ]}
    >
      {position.isFirst ? children : <Ruled>{children}</Ruled>}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: SPACE.lg, borderLeftWidth: SIZE.spine },
  first: { borderTopLeftRadius: RADIUS.page, borderTopRightRadius: RADIUS.page },
  last: { borderBottomLeftRadius: RADIUS.page, borderBottomRightRadius: RADIUS.page },
});
