import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import CheckboxIcon from '@/components/ui/form/checkbox-icon';
import Touch from '@/components/ui/touch';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useAppStore } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';
import { daySelectionStore } from '@/stores/day-selection-store';

interface Props {
  readonly id: string;
  readonly label: string;
  readonly children: ReactNode;
}

/** A Day's row in selection mode. */
export default function SelectableRow({ id, label, children }: Props) {
  const { colors } = useTheme();
  const isNarrowLayout = useIsNarrowLayout();
  const isSelected = useAppStore(daySelectionStore, (state) => state.selectedIds?.has(id) ?? false);
  const toggleDay = useAppStore(daySelectionStore, (state) => state.toggleDay);
  return (
    <Touch
      role="checkbox"
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => toggleDay(id)}
      style={styles.row}
    >
      <View style={isNarrowLayout && [styles.overSpine, { backgroundColor: colors.page }]}>
        <CheckboxIcon isChecked={isSelected} />
      </View>
      <View style={styles.card}>{children}</View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  card: { flex: 1 },
  // Large text needs the card's full width.
  overSpine: { position: 'absolute', left: -SIZE.icon / 2, zIndex: 1, borderRadius: RADIUS.photo },
});
