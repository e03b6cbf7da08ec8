import { StyleSheet, View } from 'react-native';

import Icon from '@/components/ui/icon';
import Touch from '@/components/ui/touch';
import { SIZE } from '@/constants/tokens';
import type { EntryLink } from '@/domain/days/arrival';
import { useOpenItem } from '@/hooks/navigation/use-open-item';
import { useLinkedDay } from '@/hooks/timeline/use-linked-day';
import { useTheme } from '@/hooks/use-theme';

import LinkedDayLabel from './linked-day-label';

/** Opens the active Day to which `entry` is linked. Renders nothing without one. */
export default function LinkedDayButton({ entry }: { readonly entry: EntryLink }) {
  const { colors } = useTheme();
  const openItem = useOpenItem();
  const linkedDay = useLinkedDay(entry);
  if (!linkedDay) return null;
  return (
    <Touch
      aria-label={linkedDay.headline}
      onPress={() => openItem({ kind: 'day', id: linkedDay.day.id })}
      style={[styles.button, { borderBottomColor: colors.rule }]}
    >
      <View style={styles.label}>
        <LinkedDayLabel {...linkedDay} />
      </View>
      <Icon name="chevron-right" size={SIZE.smallIcon} tone="muted" />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: SIZE.line,
  },
  label: { flex: 1 },
});
